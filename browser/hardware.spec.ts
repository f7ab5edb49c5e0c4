import { variedCounts } from '@/testing/stockFile';

import { EAN, expect, expectRows, OTHER_EAN, test } from './fixtures';

test.use({ permissions: [] });

test.beforeEach(async ({ counter }) => {
  await counter.open();
  await counter.start('Bay');
});

async function send(page, text) {
  for (const key of text) await page.keyboard.press({ '\t': 'Tab', '\n': 'Enter' }[key] ?? key);
}

for (const [name, ending] of Object.entries({
  Enter: '\n',
  'CR LF': '\n\n',
  'Tab, Enter': '\t\n',
  'Enter, Tab': '\n\t',
})) {
  test(`a code ended by ${name} opens the sheet with no tap`, async ({ counter, page }) => {
    await send(page, EAN.text + ending);
    await expect(counter.field('Quantity')).toBeFocused();
    await expect(counter.field('Quantity')).toHaveAttribute('inputmode', 'none');
    await send(page, '12\n\n');
    await expect(counter.text('1 count')).toBeVisible();
    await counter.review();
    await expectRows(counter, [[EAN.text, 'Bay', 12]]);
  });
}

test('forty items typed without a pause all arrive', async ({ counter, page }) => {
  const counts = variedCounts(40);
  await page.keyboard.type(counts.map((c) => `${c.barcode}\n${c.quantity}\n`).join(''));
  await expect(counter.text('40 counts')).toBeVisible();
  await counter.review();
  await expectRows(counter, counts.map((c) => [c.barcode, 'Bay', c.quantity]).reverse());
});

test('a barcode scanned into the quantity is refused', async ({ counter, page }) => {
  await send(page, `${EAN.text}\n3${OTHER_EAN.text}\n\n`);
  await expect(counter.text(/^Enter a whole number.*barcode/)).toBeVisible();
  await counter.finish(3);
  await counter.review();
  await expectRows(counter, [[EAN.text, 'Bay', 3]]);
});

test('tapping a button does not take the keys away', async ({ counter, page }) => {
  await send(page, `${EAN.text}\n`);
  await counter.press('4');
  await send(page, '2\n');
  await expect(counter.lastSave).toContainText('42');
  await page.getByRole('switch', { name: 'Vibration' }).click();
  await send(page, `\n${OTHER_EAN.text}\n`);
  await expect(counter.sheet).toContainText(OTHER_EAN.text);
  await counter.tap('Cancel');
  await expect(page.getByRole('switch', { name: 'Vibration' })).not.toBeChecked();
});

test('keys typed straight after Type Barcode reach the quantity', async ({ counter, page }) => {
  await counter.tap('Type Barcode');
  await expect(counter.field('Barcode')).toBeFocused();
  await page.keyboard.type('ABC-001\n25\nABC-002\n7\n');
  await expect(counter.text('2 counts')).toBeVisible();
  await counter.review();
  await expectRows(counter, [
    ['ABC-002', 'Bay', 7],
    ['ABC-001', 'Bay', 25],
  ]);
});
