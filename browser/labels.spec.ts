import { EAN, expect, expectRows, OTHER_EAN, test } from './fixtures';
import { show, untilDecoded } from './support/camera';
import { PHONE, SMALL_PHONE } from './support/counter';

/** They outlast every wait of the label picker, of which the longest is 1.5 s for a repeat. */
const ENOUGH_PICTURES = 50;

const TOO_LONG = { bcid: 'qrcode', text: 'x'.repeat(65) };

test.beforeEach(async ({ counter }) => {
  await counter.open();
  await counter.start('Aisle 3');
});

test('all nine formats are stored as printed, and survive a reload', async ({ counter, page }) => {
  const labels = [
    ['ean13', '5012345678900', 'EAN-13'],
    ['ean8', '96385074', 'EAN-8'],
    ['upca', '036000291452', 'UPC-A'],
    ['upce', '04252614', 'UPC-E'],
    ['code128', '00123', 'Code 128'],
    ['code39', 'AB/CD', 'Code 39'],
    ['itf14', '15012345678907', 'ITF-14'],
    ['qrcode', 'A%41/b?c#d', 'QR'],
    ['datamatrix', 'BIN-7', 'Data Matrix'],
  ];
  for (const [n, [bcid, text, format]] of labels.entries()) {
    await counter.scan({ bcid, text });
    await expect(counter.sheet).toContainText(text);
    await expect(counter.sheet).toContainText(format);
    await counter.finish(n);
  }
  expect(await page.evaluate(() => stagedCamera.streams.length)).toBe(1);
  await page.goto('/review');
  await expectRows(counter, labels.map(([, text], n) => [text, 'Aisle 3', n]).reverse());
});

test('every label of one product counts into one record', async ({ counter, page }) => {
  const prints = [
    EAN,
    { bcid: 'gs1-128', text: '(01)05012345678900(10)B7' },
    { bcid: 'gs1datamatrix', text: '(01)05012345678900(17)271231(10)LOT9(21)42' },
    { bcid: 'qrcode', text: 'https://id.example.com/01/05012345678900/10/BATCH-2027-01?17=271231' },
    { bcid: 'itf14', text: '05012345678900' },
  ];
  for (const [n, print] of prints.entries()) {
    await counter.scan(print);
    await expect(counter.sheet).toContainText(n > 0 ? `Existing: ${n} ` : EAN.text);
    await counter.finish(n + 1);
    await untilDecoded(page, ENOUGH_PICTURES);
  }
  await counter.review();
  await expectRows(counter, [[EAN.text, 'Aisle 3', prints.length]]);
});

test('the product code wins over its marketing QR, and opens once', async ({ counter, page }) => {
  await show(page, { bcid: 'qrcode', text: 'https://example.com/win' }, EAN);
  await expect(counter.sheet).toContainText(EAN.text);
  await untilDecoded(page, ENOUGH_PICTURES);
  await counter.finish(3);
  await untilDecoded(page, ENOUGH_PICTURES);
  await expect(counter.sheet).toBeHidden();

  await counter.tap('Aisle 3, change');
  await counter.chooseLocation('Backroom');
  await expect(counter.sheet).toContainText(EAN.text);
  await expect(counter.sheet).toContainText('Backroom');
});

test('what the camera sees under the sheet opens only if it is a new item, and still there', async ({
  counter,
  page,
}) => {
  const hold = async (...prints) => {
    await show(page, ...prints);
    await untilDecoded(page, ENOUGH_PICTURES);
  };
  const opened = counter.sheet.getByRole('heading');
  await counter.scan(EAN);
  await hold(OTHER_EAN);
  await hold();
  await expect(opened).toHaveText(EAN.text);
  await counter.finish(1);
  await hold();
  await expect(counter.sheet).toBeHidden();

  await counter.scan(EAN);
  await hold(OTHER_EAN);
  await counter.play(['tap 2 Done'], 0);
  await expect(opened).toHaveText(OTHER_EAN.text);
});

test('a neighbour opens once the frame moves on to it', async ({ counter, page }) => {
  await show(page, { ...EAN, top: 390 }, { ...OTHER_EAN, top: 680 });
  await expect(counter.sheet).toContainText(EAN.text);
  await counter.finish(1);
  await untilDecoded(page, ENOUGH_PICTURES);
  await expect(counter.sheet).toBeHidden();
  await show(page, { ...EAN, top: 120 }, { ...OTHER_EAN, top: 390 });
  await expect(counter.sheet).toContainText(OTHER_EAN.text);
});

test('a label that was just read says so, and one tap opens it', async ({ counter, page }) => {
  await show(page, EAN);
  await counter.tap('Cancel');
  await counter.look();
  await page.getByRole('button', { name: /Just read/ }).click();
  await expect(counter.sheet).toContainText(EAN.text);
});

for (const top of [120, 680]) {
  test(`the code in the frame wins over one at ${top}`, async ({ counter, page }) => {
    await show(page, { ...OTHER_EAN, top }, { ...EAN, top: 390 });
    await expect(counter.sheet).toContainText(EAN.text);
  });
}

for (const [aimed, other] of [
  [420, 335],
  [385, 470],
]) {
  test(`of two labels in the frame, the one at ${aimed} beats the one at ${other}`, async ({
    counter,
    page,
  }) => {
    await show(page, { ...OTHER_EAN, top: other, height: 5 }, { ...EAN, top: aimed, height: 5 });
    await expect(counter.sheet).toContainText(EAN.text);
  });
}

test('a code outside the frame gets a hint, and counts once it has stayed', async ({
  counter,
  page,
}) => {
  const hint = counter.text('Move the barcode into the frame');
  await Promise.all([hint.waitFor(), show(page, { ...EAN, top: 660 })]);
  await expect(counter.sheet).toContainText(EAN.text);
});

test('a label that the camera sees beyond the screen is not counted', async ({ counter, page }) => {
  await page.setViewportSize({ width: 480, height: 600 });
  await show(page, { ...EAN, top: 10 });
  await untilDecoded(page, ENOUGH_PICTURES);
  await expect(counter.sheet).toBeHidden();
  await page.setViewportSize({ width: 480, height: 900 });
  await expect(counter.sheet).toContainText(EAN.text);
});

test('a code that is too long is refused, and the refusal clears by itself', async ({
  counter,
  page,
}) => {
  await show(page, TOO_LONG);
  await expect(counter.text(/too long/)).toBeVisible();
  await show(page);
  await expect(counter.text(/too long/)).toBeHidden();
});

for (const size of [PHONE, SMALL_PHONE]) {
  test(`the frame stays on the centre at ${size.width}x${size.height}`, async ({
    counter,
    page,
  }) => {
    const offCentre = async () => {
      const { x, y, width, height } = await page.getByTestId('scan-frame').boundingBox();
      return Math.hypot(x + (width - size.width) / 2, y + (height - size.height) / 2);
    };
    await page.setViewportSize(size);
    for (const step of [
      () => page.getByTestId('scan-frame').waitFor(),
      () => counter.count('W'.repeat(64), 1),
      () => counter.tap('Undo'),
      () => show(page, TOO_LONG).then(() => counter.text(/too long/).waitFor()),
    ]) {
      await step();
      await expect.poll(offCentre).toBeLessThan(1);
    }
  });
}
