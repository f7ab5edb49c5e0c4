import { parse } from 'csv-parse/sync';

import { variedCounts } from '@/testing/stockFile';

import { expect, test } from './fixtures';

const LOCATIONS = ['Aisle 3', 'Backroom', 'Étagère'];

test('a whole stocktake: 100 mixed items in three places, mended, exported and cleared', async ({
  counter,
  page,
}) => {
  test.setTimeout(400_000);
  const items = variedCounts(100).map((count, n) => ({
    ...count,
    location: LOCATIONS[Math.floor(n / 34)],
  }));
  await counter.open();
  await counter.start(LOCATIONS[0]);

  for (const [n, { barcode, format, location, quantity }] of items.entries()) {
    if (n % 4 === 0) await counter.scan({ bcid: format, text: barcode });
    else if (n % 4 === 1) await counter.typeBarcode(barcode);
    else await page.keyboard.type(`${barcode}\n`);
    if (n > 0 && location !== items[n - 1].location) {
      await counter.tap('Change Location');
      await counter.chooseLocation(location);
      await counter.finish(quantity + 1);
      await counter.tap('Undo');
      await expect(counter.lastSave).toContainText('record removed');
      await counter.tap('Count again');
    }
    if (n % 10 === 5) {
      await counter.finish(999);
      await counter.tap('Count again');
    }
    await counter.finish(quantity);
  }

  await counter.review();
  await counter.field('Search').fill(items[0].barcode);
  await expect(counter.rows).toHaveCount(1);
  await counter.rows.click();
  items[0].quantity = 77;
  await counter.field('Quantity').fill('77');
  await counter.tap('Save');

  await counter.goTo('Share');
  await page.getByRole('switch', { name: 'Protect for spreadsheets' }).click();
  const exported = parse((await counter.export()).text, { bom: true, columns: true });
  const lines = (rows) => rows.map((r) => `${r.location} ${r.barcode} ${r.quantity}`);
  expect(lines(exported)).toEqual(lines(items).sort());

  await counter.clearAll();
  await expect(counter.text('Nothing to export')).toBeVisible();
});
