import { parse } from 'csv-parse/sync';

import { records as earlier } from '@/testing/released/1.1.0.json';
import { variedCounts } from '@/testing/stockFile';

import { expect, test } from './fixtures';
import { releasedDatabase } from './support/storage';

const SHELF = 30;
const shelfOf = (n) => `Shelf ${1 + Math.floor(n / SHELF)}`;

test('a whole stocktake: upgraded, 150 mixed items with slips and a restart, exported and cleared', async ({
  counter,
  page,
}) => {
  test.setTimeout(600_000);
  const items = variedCounts(150).map((count, n) => ({ ...count, location: shelfOf(n) }));
  const lookAndTap = (control) => counter.look().then(() => control.click());
  await counter.open(releasedDatabase('1.1.0'));
  await counter.start(shelfOf(0));

  for (const [n, { barcode, format, location, quantity }] of items.entries()) {
    if (n === 75) {
      await page.goto('/');
      await expect(counter.text(items[n - 1].barcode)).toBeVisible();
      await counter.tap('Start Counting');
      await lookAndTap(counter.button('Continue'));
    }
    // The second shelf is forgotten, and its first five counts are moved afterwards.
    if (n === SHELF + 5) {
      await counter.tap('Recent counts');
      await lookAndTap(counter.recentSummary(4));
      await lookAndTap(counter.inRecent(4, 'Move this'));
      await lookAndTap(counter.button(location));
      await lookAndTap(counter.button('Move'));
      await expect(counter.text(`Moved 5 counts to ${location}`)).toBeVisible();
    } else if (n % SHELF === 0 && n > SHELF) {
      await counter.tap(`${shelfOf(n - 1)}, change`);
      await counter.tap(location);
    }

    if (n % 4 === 0 && n > 0) await counter.tap('Use the camera');
    if (n % 4 === 0) await counter.scan({ bcid: format, text: barcode });
    else if (n % 4 === 1) await counter.typeBarcode(barcode);
    else await counter.play([`scan ${barcode}${['⏎', '⇥', '⏎␊', ''][(n >> 2) % 4]}`], 0);

    if (n % 20 === 7) {
      await counter.finish(999);
      await lookAndTap(counter.button('Count again'));
      await counter.look();
    }
    await counter.press(String(quantity));
    // A second pull of the trigger. Any sooner, it could be the rest of a scan that stalled.
    if (n % 20 === 14) await counter.play([`scan {1200}${barcode}⏎`], 0);
    await counter.tap('Done');
    await expect(counter.lastSave).toContainText(barcode);
    await expect(counter.sheet).toBeHidden();
  }

  await counter.review();
  await counter.field('Search').fill(items[1].barcode);
  await expect(counter.rows).toHaveCount(1);
  await counter.rows.click();
  items[1].quantity = 77;
  await counter.field('Quantity').fill('77');
  await counter.tap('Save');

  await lookAndTap(page.getByRole('tab', { name: 'Share' }));
  await page.getByRole('switch', { name: 'Protect for spreadsheets' }).click();
  const exported = parse((await counter.export()).text, { bom: true, columns: true });
  const lines = (rows) => rows.map((r) => `${r.location ?? ''} ${r.barcode} ${r.quantity}`).sort();
  expect(lines(exported)).toEqual(lines([...earlier, ...items]));

  await counter.clearAll();
  await expect(counter.text('Nothing to export')).toBeVisible();
});
