import { readFileSync } from 'node:fs';

import { variedCount, variedCounts } from '@/testing/stockFile';

import { EAN, expect, test } from './fixtures';
import { Counter, SLOW_WORK } from './support/counter';
import { damagedDatabase, databaseOf, releasedDatabase, storedText } from './support/storage';

test('a second tab says why it cannot open, and opens once the first has closed', async ({
  counter,
  context,
  page,
}) => {
  await counter.open(await databaseOf(variedCounts(3)));
  await expect(counter.text('3 records')).toBeVisible();
  const second = new Counter(await context.newPage());
  await second.page.goto('/');
  await expect(second.text(/already open in another tab/)).toBeVisible();
  await page.close();
  await second.tap('Try Again');
  await expect(second.text('3 records')).toBeVisible();
});

for (const release of ['1.0.0', '1.0.0-spellings', '1.1.0', '1.2.0']) {
  test(`a database from release ${release} opens whole`, async ({ counter }) => {
    const { records } = JSON.parse(readFileSync(`src/testing/released/${release}.json`, 'utf8'));
    await counter.open(releasedDatabase(release));
    await expect(counter.text(`${records.length} records`)).toBeVisible();
  });
}

test('a database that seems to be from a newer version says so, and can be rescued', async ({
  counter,
}) => {
  await counter.open((await databaseOf(variedCounts(3))).fill(9, 63, 64));
  await expect(counter.text(/newer version/)).toBeVisible();
  await counter.tap('Rescue counts');
  await expect(counter.text('3 records rescued')).toBeVisible();
});

test('a damaged database is rescued, and kept until Clear', async ({ counter, page }) => {
  await counter.open(await damagedDatabase(2000));
  await counter.tap('Rescue counts');
  await expect(counter.text('2,000 records rescued')).toBeVisible(SLOW_WORK);
  await counter.look();
  await counter.tap('Continue');
  await counter.start();
  await counter.count(EAN.text, 1);
  const { barcode } = variedCount(1000);
  const copies = async () => (await storedText(page)).split('SQLite format 3').length - 1;
  expect([await copies(), await storedText(page)]).toEqual([2, expect.stringContaining(barcode)]);

  await page.goto('/');
  await expect(counter.text('2,001 records')).toBeVisible();
  await counter.clearAll();
  expect((await storedText(page)).includes(barcode)).toBe(false);
});

test('with no room left a save fails visibly, and works on retry', async ({
  counter,
  context,
  page,
  server,
}) => {
  await counter.open();
  await counter.start();
  await counter.count('FIRST', 1);
  const devtools = await context.newCDPSession(page);
  const { origin } = server;
  await devtools.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: 1 });
  await counter.typeBarcode(EAN.text);
  await counter.press('12');
  await counter.tap('Done');
  await expect(counter.text('Save failed — storage full?')).toBeVisible();
  await expect(counter.field('Quantity')).toHaveValue('12');
  await devtools.send('Storage.overrideQuotaForOrigin', { origin });
  await counter.tap('Done');
  await expect(counter.sheet).toBeHidden();
  await page.goto('/');
  await expect(counter.text('2 records')).toBeVisible();
});

test('a megabyte pasted into any field is refused', async ({ counter, page }) => {
  const paste = (name) => counter.field(name).fill('9'.repeat(1_000_000));
  await counter.open();
  await counter.tap('Start Counting');
  await paste('Location');
  await counter.tap('Continue');
  await expect(counter.text(/too long.*40/)).toBeVisible();
  await counter.chooseLocation('Bay');
  await counter.tap('Type Barcode');
  await paste('Barcode');
  await counter.tap('Continue');
  await expect(counter.text(/too long.*64/)).toBeVisible();
  await counter.tap('Cancel');
  await counter.typeBarcode('A');
  await paste('Quantity');
  await counter.tap('Done');
  await expect(counter.text(/^Enter a whole number.*too long/)).toBeVisible();
  await counter.finish(1);

  await counter.review();
  await paste('Search');
  await expect(counter.text(/search is too long/)).toBeVisible();
  await counter.field('Search').fill('');
  await counter.rows.click();
  await paste('Quantity');
  await paste('Location');
  await counter.tap('Save');
  await expect(counter.text(/too long/)).toHaveCount(2);
  await page.goto('/clear');
  await paste('Type CLEAR to confirm');
  await expect(counter.text(/not CLEAR/)).toBeVisible();
  await expect(counter.button('Clear')).toBeDisabled();
});

for (const [url, action, landing] of [
  ['/quantity', null, '/'],
  ['/type-barcode', null, '/'],
  ['/recent', null, '/'],
  ['/move', null, '/'],
  ['/nowhere', null, '/'],
  ['/scan', 'Close', '/'],
  ['/location', 'Continue', '/scan'],
  ['/menu', 'About', '/about'],
  ['/about', 'Back', '/'],
  ['/clear', 'Cancel', '/'],
  ['/record/unknown', 'Back to Review', '/review'],
]) {
  test(`${url} opened cold leads to ${landing}`, async ({ counter, page }) => {
    await page.goto(url);
    if (action) await counter.tap(action);
    await expect(page).toHaveURL(landing);
    await expect(page.getByRole('heading').first()).toBeAttached();
  });
}

test('a reload while the database is busy still opens it', async ({ counter, page }) => {
  await counter.open(await databaseOf(variedCounts(50_000)));
  for (const busyFor of [250, 400, 550]) {
    await expect(counter.text('50,000 records')).toBeVisible(SLOW_WORK);
    await page.waitForTimeout(busyFor);
    await page.reload();
  }
  await expect(counter.text('50,000 records')).toBeVisible(SLOW_WORK);
});
