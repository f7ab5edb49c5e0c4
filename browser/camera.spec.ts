import { EAN, expect, expectRows, OTHER_EAN, test } from './fixtures';
import { show } from './support/camera';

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

test('all seven formats are stored as printed, and survive a reload', async ({ counter, page }) => {
  const labels = [
    ['ean13', '5012345678900', 'EAN-13'],
    ['ean8', '96385074', 'EAN-8'],
    ['upca', '036000291452', 'UPC-A'],
    ['upce', '04252614', 'UPC-E'],
    ['code128', '00123', 'Code 128'],
    ['code39', 'PART-7', 'Code 39'],
    ['qrcode', 'A%41/b?c#d', 'QR'],
  ];
  for (const [n, [bcid, text, format]] of labels.entries()) {
    await counter.scan({ bcid, text });
    await expect(counter.sheet).toContainText(text + format);
    await counter.finish(n);
  }
  expect(await streams(page)).toEqual([true]);
  await page.goto('/review');
  await expectRows(counter, labels.map(([, text], n) => [text, 'Aisle 3', n]).reverse());
});

test('the product code wins over its marketing QR, and opens once', async ({ counter, page }) => {
  await show(page, { bcid: 'qrcode', text: 'https://example.com/win' }, EAN);
  await expect(counter.sheet).toContainText(EAN.text);
  await page.waitForTimeout(2000);
  await counter.finish(3);
  await page.waitForTimeout(3000);
  await expect(counter.sheet).toBeHidden();

  await counter.tap('Aisle 3, change');
  await counter.chooseLocation('Backroom');
  await expect(counter.sheet).toContainText(`${EAN.text}EAN-13Backroom`);
});

test('a code that is too long is refused, and the next is read', async ({ counter, page }) => {
  await show(page, { bcid: 'qrcode', text: 'x'.repeat(65) });
  await expect(counter.text(/too long/)).toBeVisible();
  await counter.scan(EAN);
  await counter.finish(1);
  await expect(counter.text(/too long/)).toBeHidden();
});

test('Count again and Undo mend a count without rescanning', async ({ counter }) => {
  await counter.scan(EAN);
  await counter.finish(12);
  await counter.tap('Count again');
  await counter.finish(9);
  await expect(counter.lastSave).toContainText('was 12');
  await counter.tap('Undo');
  await expect(counter.lastSave).toContainText('Undone: back to 12');
  await counter.scan(OTHER_EAN);
  await counter.finish(1);
  await counter.tap('Undo');
  await counter.review();
  await expectRows(counter, [[EAN.text, 'Aisle 3', 12]]);
});

test('a double tap on Done saves once, and presses nothing behind it', async ({
  counter,
  page,
}) => {
  await counter.scan(EAN);
  await counter.press('5');
  const { x, y, height } = await counter.button('Done').boundingBox();
  await page.mouse.click(x + 4, y + 4);
  await expect(counter.sheet).toBeHidden();
  for (const down of [4, height / 2]) await page.mouse.click(x + 4, y + down);
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(counter.text('1 count')).toBeVisible();
});

test('Change Location keeps the entry, and Back closes one thing at a time', async ({
  counter,
  page,
}) => {
  await counter.scan(EAN);
  await counter.finish(12);
  await counter.tap('Count again');
  await counter.press('4');
  await counter.tap('Change Location');
  await counter.chooseLocation('Backroom');
  await expect(counter.text('First count here')).toBeVisible();
  await counter.tap('Change Location');
  await page.goBack();
  await expect(counter.field('Quantity')).toHaveValue('4');
  await page.goBack();
  await expect(counter.sheet).toBeHidden();
  await counter.scan(OTHER_EAN);
  await counter.finish(2);
  expect(await streams(page)).toEqual([true]);
  await page.goBack();
  await expect(counter.text('2 records')).toBeVisible();
});

test('torch and zoom reach the camera, which is released on leaving', async ({ counter, page }) => {
  await page.getByRole('switch', { name: 'Torch' }).click();
  await counter.tap('Zoom 1x');
  await expect.poll(() => applied(page, 'torch')).toBe(true);
  await expect.poll(() => applied(page, 'zoom')).toBeCloseTo(2, 0);
  await counter.tap('Close');
  await expect.poll(() => streams(page)).toEqual([false]);

  await page.goto('/scan');
  await counter.tap('Zoom 2x');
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
