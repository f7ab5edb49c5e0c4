import { readFileSync } from 'node:fs';
import { setTimeout } from 'node:timers/promises';

import {
  expect,
  type BrowserContext,
  type CDPSession,
  type Locator,
  type Page,
} from '@playwright/test';

import { DOUBLE_TAP_MS } from '@/core/input/taps';
import { readStep, STEP_GAP_MS, type ScriptKey } from '@/testing/keyScript';

import { show, stageCamera, type Print } from './camera';
import { replaceDatabase } from './storage';

export const PHONE = { width: 390, height: 844 };
export const SMALL_PHONE = { width: 360, height: 640 };

export const SMALL_PHONES = [
  { viewport: SMALL_PHONE, insets: { top: 24, bottom: 48 } },
  { viewport: { width: 375, height: 667 }, insets: { top: 20, bottom: 0 } },
] as const;

/** For a start or a rescue, which take long on a busy machine. */
export const SLOW_WORK = { timeout: 60_000 };

const KEY_NAMES: Record<string, [key: string, code: number]> = {
  '\r': ['Enter', 13],
  '\n': ['Enter', 13],
  '\t': ['Tab', 9],
  '\b': ['Backspace', 8],
};

export async function equip(context: BrowserContext): Promise<void> {
  // tsx names functions through a helper that pages do not have.
  await context.addInitScript('globalThis.__name = (f) => f');
  await context.addInitScript(stageCamera);
}

/** Works the app as a person does, through the names on its controls. */
export class Counter {
  private session?: Promise<CDPSession>;

  constructor(readonly page: Page) {}

  button(name: string): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  field(name: string): Locator {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  text(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  get sheet(): Locator {
    return this.page.getByRole('dialog', { name: 'Count this item' });
  }

  get lastSave(): Locator {
    return this.page.getByTestId('last-save');
  }

  get rows(): Locator {
    return this.page.getByTestId('record-row');
  }

  get recentRows(): Locator {
    return this.page.getByTestId('recent-row');
  }

  /** The part of the nth recent count that opens it. */
  recentSummary(n: number): Locator {
    return this.recentRows.nth(n).getByRole('button').first();
  }

  /** A button in the nth recent count, once that is open. */
  inRecent(n: number, name: string): Locator {
    return this.recentRows.nth(n).getByRole('button', { name });
  }

  devtools(): Promise<CDPSession> {
    this.session ??= this.page.context().newCDPSession(this.page);
    return this.session;
  }

  /** A status bar, and a home bar or navigation buttons. */
  async setInsets(insets: { top: number; bottom: number }): Promise<void> {
    const devtools = await this.devtools();
    await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  }

  async slowDown(rate: number): Promise<void> {
    const devtools = await this.devtools();
    await devtools.send('Emulation.setCPUThrottlingRate', { rate });
  }

  /** Like real hardware, it keeps its pace and stamps each key, however busy the page is. */
  async sendKeys(keys: ScriptKey[]): Promise<void> {
    const devtools = await this.devtools();
    let at = Date.now();
    const sent = [];
    for (const { key: character, afterMs } of keys) {
      at += afterMs;
      await setTimeout(at - Date.now());
      const [key, windowsVirtualKeyCode] = KEY_NAMES[character] ?? [character, 0];
      const text = key === 'Enter' ? '\r' : key === character ? key : '';
      const event = { key, windowsVirtualKeyCode, timestamp: at / 1000 };
      sent.push(devtools.send('Input.dispatchKeyEvent', { ...event, type: 'keyDown', text }));
      sent.push(devtools.send('Input.dispatchKeyEvent', { ...event, type: 'keyUp' }));
    }
    await Promise.all(sent);
  }

  /** Plays lines of a key script, each followed by `restMs`. */
  async play(steps: string[], restMs = STEP_GAP_MS): Promise<void> {
    for (const step of steps.map(readStep)) {
      if (step.keys.length > 0) await this.sendKeys(step.keys);
      for (const name of step.taps) await this.tap(name);
      await setTimeout(restMs);
    }
  }

  /** For a tap that a person would make in the same place as their last, once they had looked. */
  look(): Promise<void> {
    return setTimeout(DOUBLE_TAP_MS);
  }

  /** Notes each vibration from now on. The function that is returned gives their numbers of pulses. */
  async feel(): Promise<() => Promise<number[]>> {
    const pulses = await this.page.evaluateHandle(() => {
      const felt: number[] = [];
      navigator.vibrate = (pattern) => felt.push(Math.ceil([pattern].flat().length / 2)) > 0;
      return felt;
    });
    return () => pulses.jsonValue();
  }

  async tap(name: string): Promise<void> {
    await this.button(name).click();
  }

  async centreOf(name: string): Promise<{ x: number; y: number }> {
    const { x, y, width, height } = (await this.button(name).boundingBox())!;
    return { x: x + width / 2, y: y + height / 2 };
  }

  /** The taps are stamped 200 ms apart, and the second is sent once the page has dealt with the first. */
  async doubleTap(control: Locator): Promise<void> {
    await control.click({ trial: true });
    const { x, y, width, height } = (await control.boundingBox())!;
    const devtools = await this.devtools();
    const start = Date.now();
    for (const after of [0, 200]) {
      await setTimeout(after);
      for (const type of ['mousePressed', 'mouseReleased'] as const) {
        await devtools.send('Input.dispatchMouseEvent', {
          ...{ type, x: x + width / 2, y: y + height / 2, button: 'left', clickCount: 1 },
          timestamp: (start + after) / 1000,
        });
      }
    }
  }

  async goTo(tab: string): Promise<void> {
    await this.page.getByRole('tab', { name: tab }).click();
  }

  async open(database?: Buffer): Promise<void> {
    await this.page.goto('/');
    await expect(this.text(/^[\d,]+ records?$/)).toBeVisible(SLOW_WORK);
    if (database) await this.replace(database);
  }

  async replace(database: Buffer): Promise<void> {
    await replaceDatabase(this.page, database);
    await this.page.goto('/');
  }

  async chooseLocation(location: string): Promise<void> {
    await this.field('Location').fill(location);
    await this.tap('Continue');
  }

  async start(location = ''): Promise<void> {
    await this.tap('Start Counting');
    await this.chooseLocation(location);
    await expect(this.button('Type Barcode')).toBeVisible();
  }

  /** Changes the location from the Scanner. */
  async moveOn(location: string): Promise<void> {
    await this.page.getByRole('button', { name: /, change$/ }).click();
    await this.chooseLocation(location);
  }

  /** Shows a label until the sheet opens, then takes it away. */
  async scan(print: Print): Promise<void> {
    await show(this.page, print);
    await expect(this.sheet).toBeVisible();
    await show(this.page);
  }

  async typeBarcode(barcode: string): Promise<void> {
    await this.tap('Type Barcode');
    await this.field('Barcode').fill(barcode);
    await this.tap('Continue');
  }

  async press(digits: string): Promise<void> {
    for (const digit of digits) await this.tap(digit);
  }

  async finish(quantity: number): Promise<void> {
    await this.press(String(quantity));
    await this.tap('Done');
    await expect(this.sheet).toBeHidden();
  }

  async count(barcode: string, quantity: number): Promise<void> {
    await this.typeBarcode(barcode);
    await this.finish(quantity);
  }

  /** Leaves the Scanner for Review. */
  async review(): Promise<void> {
    await this.tap('Close');
    await this.goTo('Review');
  }

  async export(): Promise<{ name: string; text: string }> {
    await expect(this.button('Export & Share')).not.toHaveAttribute('aria-busy', 'true');
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      this.tap('Export & Share'),
    ]);
    return {
      name: download.suggestedFilename(),
      text: readFileSync(await download.path(), 'utf8'),
    };
  }

  async clearAll(): Promise<void> {
    await this.tap('Menu');
    await this.tap('Clear All Data');
    await this.field('Type CLEAR to confirm').fill('CLEAR');
    await this.tap('Clear');
    await expect(this.page.getByRole('dialog')).toBeHidden();
  }
}
