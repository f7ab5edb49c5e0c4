import { EAN, expect, OTHER_EAN, test } from './fixtures';

const streams = (page) => page.evaluate(() => stagedCamera.streams.map((stream) => stream.active));
const applied = (page, name) =>
  page.evaluate(
    (key) => stagedCamera.constraints.findLast((c) => c[key] !== undefined)?.[key],
    name,
  );

test.beforeEach(async ({ counter }) => {
  await counter.open();
  await counter.start('Aisle 3');
});

test('Change Location keeps the entry, and Back closes one thing at a time', async ({
  counter,
  page,
}) => {
  await counter.scan(EAN);
  await counter.press('4');
  await counter.tap('Change Location');
  await counter.chooseLocation('Backroom');
  await expect(counter.sheet).toContainText('Backroom');
  await counter.tap('Change Location');
  await page.goBack();
  await expect(counter.field('Quantity')).toHaveValue('4');
  await page.goBack();
  await expect(counter.sheet).toBeHidden();
  await counter.scan(OTHER_EAN);
  await counter.finish(2);
  expect(await streams(page)).toEqual([true]);
  await page.goBack();
  await expect(counter.text('1 record')).toBeVisible();
});

test("the browser's Back closes only the topmost layer, time after time", async ({
  counter,
  page,
}) => {
  async function backFrom(address, revealed) {
    await expect(page).toHaveURL(address);
    await page.goBack();
    await expect(revealed).toBeVisible();
  }
  await counter.count(EAN.text, 1);
  for (let round = 0; round < 3; round++) {
    await counter.play(['tap Recent_counts'], 500);
    await counter.recentSummary(0).click();
    await counter.inRecent(0, 'Count again').click();
    await counter.play(['tap 4', 'tap Change_Location'], 500);
    await backFrom('/location', counter.sheet);
    await expect(counter.field('Quantity')).toHaveValue('4');
    await backFrom('/quantity', counter.inRecent(0, 'Count again'));
    await backFrom('/recent', counter.button('Type Barcode'));
    await counter.tap('Type Barcode');
    await backFrom('/type-barcode', counter.button('Close'));
  }
  await backFrom('/scan', counter.text('1 record'));
});

test('torch and zoom reach the camera, which is released on leaving', async ({ counter, page }) => {
  await page.getByRole('switch', { name: 'Torch' }).click();
  await counter.tap('Zoom off');
  await expect.poll(() => applied(page, 'torch')).toBe(true);
  await expect.poll(() => applied(page, 'zoom')).toBeGreaterThan(1.5);
  await counter.tap('Close');
  await expect.poll(() => streams(page)).toEqual([false]);

  await page.goto('/scan');
  await counter.tap('Zoom closer');
  await expect.poll(() => applied(page, 'zoom')).toBeGreaterThan(2.5);
  await counter.tap('Zoom closest');
  await expect.poll(() => applied(page, 'zoom')).toBeCloseTo(1);
});

test('a camera that fails can be tried again', async ({ counter, page }) => {
  await counter.tap('Close');
  await page.evaluate(() => (stagedCamera.broken = true));
  await counter.start();
  await expect(counter.text('The camera could not start')).toBeVisible();
  await page.evaluate(() => (stagedCamera.broken = false));
  await counter.tap('Try Again');
  await counter.scan(EAN);
  await expect(counter.sheet).toContainText(EAN.text);
});

test('permission given while away is picked up, and an entry outlasts the absence', async ({
  counter,
  context,
  page,
}) => {
  const comeBack = () => page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await context.clearPermissions();
  await page.goto('/scan');
  await counter.tap('Allow Camera');
  await expect(counter.button('Open Settings')).toBeVisible();
  await context.grantPermissions(['camera']);
  await comeBack();
  await counter.scan(EAN);
  await counter.press('8');
  await comeBack();
  await expect(counter.field('Quantity')).toHaveValue('8');
});

test('a known item vibrates differently, and what happens is announced', async ({
  counter,
  page,
}) => {
  await page.evaluate(() => {
    window.pulses = [];
    navigator.vibrate = (pattern) => window.pulses.push(String(pattern));
  });
  await counter.scan(EAN);
  await counter.press('1');
  const toast = page.getByRole('status').filter({ hasText: 'Saved' });
  await Promise.all([toast.waitFor(), counter.tap('Done')]);
  await counter.tap('Count again');
  await counter.tap('Done');
  await expect(page.getByRole('alert')).toHaveText([/^Existing: 1/, 'Enter a whole number']);
  expect(new Set(await page.evaluate(() => window.pulses)).size).toBe(3);
});

test('the screen stays awake only on the Scanner', async ({ counter, page }) => {
  await page.addInitScript(() => {
    window.locks = 0;
    navigator.wakeLock.request = async () => {
      window.locks += 1;
      return { release: async () => void (window.locks -= 1) };
    };
  });
  const locks = () => page.evaluate(() => window.locks);
  await counter.open();
  expect(await locks()).toBe(0);
  await counter.start();
  await expect.poll(locks).toBe(1);
  await counter.tap('Close');
  await expect.poll(locks).toBe(0);
});
