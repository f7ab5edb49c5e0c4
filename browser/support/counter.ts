import { readFileSync } from 'node:fs';

import { expect, type BrowserContext, type Locator, type Page } from '@playwright/test';

import { show, stageCamera, type Print } from './camera';
import { replaceDatabase } from './storage';

export const PHONE = { width: 390, height: 844 };
export const SMALL_PHONE = { width: 360, height: 640 };

export async function equip(context: BrowserContext): Promise<void> {
  // tsx names functions through a helper that pages do not have.
  await context.addInitScript('globalThis.__name = (f) => f');
  await context.addInitScript(stageCamera);
}

/** Works the app as a person does, through the names on its controls. */
export class Counter {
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

  async tap(name: string): Promise<void> {
    await this.button(name).click();
  }

  async goTo(tab: string): Promise<void> {
    await this.page.getByRole('tab', { name: tab }).click();
  }

  async open(database?: Buffer): Promise<void> {
    await this.page.goto('/');
    await expect(this.text(/^[\d,]+ records?$/)).toBeVisible();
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
