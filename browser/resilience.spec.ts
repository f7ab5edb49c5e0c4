import { readFileSync } from 'node:fs';

import released from '@/testing/released/1.0.0.json';
import { variedCounts } from '@/testing/stockFile';

import { EAN, expect, test } from './fixtures';
import { Counter } from './support/counter';
import { databaseOf } from './support/storage';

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

test('a database from the first release opens', async ({ counter }) => {
  const bytes = readFileSync('src/testing/released/1.0.0.db');
  // The browser's SQLite has no write-ahead log, and these header bytes ask for one.
  await counter.open(bytes.fill(1, 18, 20));
  await expect(counter.text(`${released.records.length} records`)).toBeVisible();
});

test('a database from a newer version, or damaged inside, is refused', async ({
  counter,
  page,
}) => {
  const bytes = await databaseOf(variedCounts(2000));
  await counter.open(Buffer.from(bytes).fill(9, 63, 64));
  await expect(counter.text(/newer version/)).toBeVisible();
  await counter.replace(bytes.fill(7, 200_000, 220_000));
  await expect(counter.text(/is damaged/)).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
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
    await expect(counter.text('50,000 records')).toBeVisible();
    await page.waitForTimeout(busyFor);
    await page.reload();
  }
  await expect(counter.text('50,000 records')).toBeVisible();
});
