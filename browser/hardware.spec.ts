import { setTimeout } from 'node:timers/promises';

import { strings } from '@/i18n/strings';
import { cases } from '@/testing/cases/keys.json';
import { cases as moreCases } from '@/testing/cases/more-keys.json';
import { variedCounts } from '@/testing/stockFile';

import { EAN, expect, expectRows, OTHER_EAN, test, WARNING_PULSES } from './fixtures';
import { SLOW_WORK } from './support/counter';

test.beforeEach(async ({ counter }) => {
  await counter.open();
  await counter.start('Bay');
});

const CASES = [...cases, ...moreCases];
/** A busy page could blur a stall, so these are played on a slow CPU too. */
const STALLS = CASES.filter(({ steps }) => steps.join().includes('{'));
const CASES_PER_PAGE = 13;

async function playCase(counter, { name, steps, records, warns }, slowdown) {
  const pulses = await counter.feel();
  await counter.slowDown(slowdown);
  await counter.play(steps);
  if (warns) await expect.poll(pulses, name).toContain(WARNING_PULSES);
  // A slow page may still be saving, and loading it again would cut that short.
  const units = records.reduce((sum, [, quantity]) => sum + quantity, 0);
  const tally = counter.page.getByText(strings.tally({ items: records.length, units })).first();
  await expect(tally).toBeAttached(SLOW_WORK);
  await counter.slowDown(1);

  // Loading the page again also makes the app forget this case's scanner.
  await counter.page.goto('/review');
  const content = counter.rows.first().or(counter.text(/^No counts yet/));
  await expect(content).toBeVisible(SLOW_WORK);
  await expectRows(counter, records.map(([code, n]) => [code, 'Bay', n]).reverse());
  if (records.length > 0) await counter.clearAll();
  await counter.start('Bay');
}

for (const [slowdown, played] of [
  [1, CASES],
  [6, STALLS],
]) {
  for (let first = 0; first < played.length; first += CASES_PER_PAGE) {
    const batch = played.slice(first, first + CASES_PER_PAGE);
    test(`key cases ${first + 1} to ${first + batch.length}, CPU slowed ${slowdown}x`, async ({
      counter,
    }) => {
      test.setTimeout(400_000);
      for (const each of batch) await test.step(each.name, () => playCase(counter, each, slowdown));
    });
  }

  test(`a scan that comes as the sheet closes loses no key, CPU slowed ${slowdown}x`, async ({
    counter,
  }) => {
    const counts = variedCounts(20);
    await counter.slowDown(slowdown);
    for (const [n, { barcode, quantity }] of counts.entries()) {
      await counter.play([`scan ${barcode}⏎`], 0);
      await expect(counter.sheet).toContainText(barcode);
      await counter.press(String(quantity));
      await counter.tap('Done');
      await setTimeout(n * slowdown * 2);
    }
    await expect(counter.text(/^20 items/)).toBeVisible();
    await counter.review();
    await expectRows(counter, counts.map((c) => [c.barcode, 'Bay', c.quantity]).reverse());
  });
}

test('the sheet takes keys without calling up a keyboard', async ({ counter }) => {
  await counter.play([`scan ${EAN.text}⏎`], 0);
  await expect(counter.field('Quantity')).toBeFocused();
  await expect(counter.field('Quantity')).toHaveAttribute('inputmode', 'none');
});

test('tapping a button does not take the keys away', async ({ counter, page }) => {
  const vibration = page.getByRole('switch', { name: 'Vibration' });
  await vibration.click();
  await counter.play(['keys ⏎', `scan ${OTHER_EAN.text}⏎`]);
  await expect(counter.sheet).toContainText(OTHER_EAN.text);
  await counter.tap('Cancel');
  await expect(vibration).not.toBeChecked();
});

test('scans with a Tab and an Enter change no record', async ({ counter, page }) => {
  const scan = () => counter.play([`scan ${OTHER_EAN.text}⇥⏎`], 600);
  await counter.count(EAN.text, 12);
  await counter.tap('Close');
  await scan();
  await expect(counter.text(/Tap Start Counting first/)).toBeVisible();
  await counter.goTo('Review');
  await counter.rows.click();
  for (const name of ['Quantity', 'Location']) {
    await counter.field(name).click();
    await scan();
    await expect(counter.field(name)).toHaveValue(new RegExp(OTHER_EAN.text));
  }
  const question = counter.text('Delete this record?');
  await expect(question).toBeHidden();
  await scan();
  await expect(question).toBeVisible();
  await scan();
  await expect(question).toBeHidden();
  await page.goto('/review');
  await expectRows(counter, [[EAN.text, 'Bay', 12]]);
});

test('a scan replaces what is in Search', async ({ counter }) => {
  await counter.count(EAN.text, 12);
  await counter.count(OTHER_EAN.text, 3);
  await counter.review();
  await counter.field('Search').click();
  await counter.play([`scan ${OTHER_EAN.text}⏎`, `scan ${EAN.text}⇥`]);
  await expectRows(counter, [[EAN.text, 'Bay', 12]]);
});

test('quick deliberate taps all count', async ({ counter }) => {
  await counter.play(['tap Type_Barcode 0 3 6 Continue', 'keys@20 12', 'tap Done'], 0);
  await expect(counter.lastSave).toContainText('03612');
});

test('a scan over a selected location that it starts with is whole', async ({ counter }) => {
  await counter.play(['tap Bay,_change', 'keys 5⏎', 'tap 5,_change', `scan ${EAN.text}⏎`]);
  await expect(counter.field('Location')).toHaveValue(EAN.text);
});
