import { variedCounts } from '@/testing/stockFile';

import { EAN, expect, expectRows, OTHER_EAN, test } from './fixtures';
import { databaseOf, storedText } from './support/storage';

const count = (location, quantity, barcode = EAN.text) => ({
  barcode,
  format: 'ean13',
  location,
  quantity,
});

test('1. Fresh install', async ({ counter }) => {
  await counter.open();
  await counter.goTo('Review');
  await expect(counter.text('No counts yet — tap Start Counting')).toBeVisible();
  await counter.goTo('Share');
  await expect(counter.button('Export & Share')).toBeDisabled();
});

test('2. First scan', async ({ counter }) => {
  await counter.open();
  await counter.start('Aisle 3');
  await counter.scan(EAN);
  await counter.press('12');
  await Promise.all([counter.text('Saved').waitFor(), counter.tap('Done')]);
  await counter.review();
  await expectRows(counter, [[EAN.text, 'Aisle 3', 12]]);
});

test('3. Overwrite', async ({ counter }) => {
  await counter.open(await databaseOf([count('Aisle 3', 12)]));
  await counter.start('Aisle 3');
  await counter.scan(EAN);
  await expect(counter.text('Existing: 12 — will be replaced')).toBeVisible();
  await counter.finish(9);
  await counter.review();
  await expectRows(counter, [[EAN.text, 'Aisle 3', 9]]);
  await counter.rows.click();
  await expect(counter.text('Times counted').locator('..')).toHaveText('Times counted2');
});

test('4. Same barcode, different location', async ({ counter }) => {
  await counter.open(await databaseOf([count('Aisle 3', 9)]));
  await counter.start('Backroom');
  await counter.scan(EAN);
  await counter.finish(4);
  await counter.review();
  await expectRows(counter, [
    [EAN.text, 'Backroom', 4],
    [EAN.text, 'Aisle 3', 9],
  ]);
});

test('5. Manual entry', async ({ counter, context }) => {
  await context.clearPermissions();
  await counter.open();
  await counter.start();
  await counter.tap('Allow Camera');
  await counter.count('ABC-001', 5);
  await expect(counter.text('Camera permission is denied')).toBeVisible();
  await expect(counter.button('Open Settings')).toBeVisible();
  await counter.tap('Close');
  await counter.goTo('Share');
  expect((await counter.export()).text).toContain('\r\n"ABC-001",,5,manual,');
});

test('6. Quantity validation', async ({ counter }) => {
  await counter.open();
  await counter.start();
  await counter.scan(EAN);
  for (const typed of ['abc', '-1']) {
    await counter.play([`keys ${typed}⏎`], 0);
    await expect(counter.text(`Enter a whole number, not “${typed}”`)).toBeVisible();
  }
  await counter.tap('Cancel');
  await counter.review();
  await expect(counter.text(/^No counts yet/)).toBeVisible();
});

test('7. Offline', async ({ counter, context, page }) => {
  await counter.open();
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);
  await counter.start('Aisle 3');
  await counter.scan(EAN);
  await counter.finish(1);
  await counter.scan(OTHER_EAN);
  await counter.finish(2);
  await counter.count('ABC-001', 3);
  await counter.tap('Close');
  await counter.goTo('Share');
  expect((await counter.export()).text.split('\r\n')).toHaveLength(5);
  // A browser needs its server to load the page again. A phone has the app installed.
  await context.setOffline(false);
  await page.goto('/review');
  await expectRows(counter, [
    ['ABC-001', 'Aisle 3', 3],
    [OTHER_EAN.text, 'Aisle 3', 2],
    [EAN.text, 'Aisle 3', 1],
  ]);
});

test('8. Paging and search', async ({ counter, page }) => {
  const counts = variedCounts(120).reverse();
  await counter.open(await databaseOf(counts.toReversed()));
  await counter.goTo('Review');
  await expect(counter.rows).toHaveCount(50);
  const seen = new Set();
  await expect
    .poll(
      async () => {
        await page.getByTestId('record-list').evaluate((list) => list.scrollBy(0, 600));
        for (const text of await counter.rows.allInnerTexts()) seen.add(text.split('\n')[0]);
        return [...seen];
      },
      { intervals: [100] },
    )
    .toEqual(counts.map((c) => c.barcode));
  await counter.field('Search').fill('aisle');
  const inAisles = counts.filter((c) => c.location.startsWith('Aisle'));
  await expectRows(
    counter,
    inAisles.map((c) => [c.barcode, c.location, c.quantity]),
  );
});

test('9. Export', async ({ counter }) => {
  await counter.open(
    await databaseOf([count('Backroom', 4, '036000291452'), count('Aisle 3', 12)]),
  );
  await counter.goTo('Share');
  const { name, text } = await counter.export();
  expect(name).toMatch(/^stocktake_\d{8}_\d{4}\.csv$/);
  expect(text.replace(/,[^,]+Z\r\n/g, '|')).toBe(
    `\ufeffbarcode,location,quantity,format,updated_at\r\n"${EAN.text}",Aisle 3,12,ean13|"=""036000291452""",Backroom,4,ean13|`,
  );
  expect((await counter.export()).text).toBe(text);
});

test('10. Clear all', async ({ counter, page }) => {
  await counter.open();
  await counter.start('Aisle 3');
  await counter.count(EAN.text, 12);
  expect(await storedText(page)).toContain(EAN.text);
  await page.goto('/review');
  await counter.tap('Menu');
  await counter.tap('Clear All Data');
  await counter.field('Type CLEAR to confirm').fill('clear');
  await expect(counter.button('Clear')).toBeDisabled();
  await counter.field('Type CLEAR to confirm').fill('CLEAR');
  await counter.tap('Clear');
  await expect(counter.text(/^No counts yet/)).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await storedText(page)).not.toMatch(/5012345678900|aisle/i);
});

test('11. Delete one record', async ({ counter, page }) => {
  await counter.open(await databaseOf([count('Aisle 3', 12), count('Backroom', 4)]));
  await counter.goTo('Review');
  await counter.rows.first().click();
  await counter.tap('Delete');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(page).toHaveURL('/review');
  await expectRows(counter, [[EAN.text, 'Aisle 3', 12]]);
});
