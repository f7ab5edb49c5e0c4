import { cases as cells } from '@/testing/cases/csv.json';
import { cases as identities } from '@/testing/cases/identity.json';
import { cases as quantities } from '@/testing/cases/quantities.json';
import { cases as scans } from '@/testing/cases/scans.json';
import { cases as typedBarcodes } from '@/testing/cases/typed-barcodes.json';

import { strings } from '@/i18n/strings';

import { expect, expectRows, test } from './fixtures';
import { show, untilDecoded } from './support/camera';
import { databaseOf } from './support/storage';

test.describe.configure({ timeout: 400_000 });

/** What the screen says, for the cases that only describe it. */
const REFUSALS = {
  'names the character —': '“—”',
  'names the character ١': '“١”',
  'says that the scanner and the phone use different keyboard layouts':
    'different keyboard layouts',
};

test('typed barcodes', async ({ counter, page }) => {
  await counter.open();
  await counter.start();
  for (const { typed, barcode, hint, refused } of typedBarcodes) {
    await test.step(JSON.stringify(typed), async () => {
      if (/[\r\t]/.test(typed)) await counter.play([`scan ${typed.replace('\r\n', '⏎␊')}`], 0);
      else await counter.typeBarcode(typed);
      if (refused)
        await expect(page.getByRole('alert')).toContainText(REFUSALS[refused] ?? refused);
      else await expect(counter.sheet.getByRole('heading')).toHaveText(barcode);
      if (hint) await expect(counter.sheet).toContainText(hint);
      await counter.tap('Cancel');
    });
  }
});

test('quantities', async ({ counter }) => {
  await counter.open();
  await counter.start();
  const saved = [];
  for (const [n, { typed, quantity, refused }] of quantities.entries()) {
    await test.step(JSON.stringify(typed), async () => {
      await counter.typeBarcode(`ITEM-${n}`);
      await expect(counter.sheet).toContainText(`ITEM-${n}`);
      await counter.play([`keys ${typed}`], 0);
      await counter.look();
      await counter.tap('Done');
      if (refused) {
        await expect(counter.sheet.getByText(/^Enter a whole number/)).toBeVisible();
        await counter.tap('Cancel');
      } else saved.unshift([`ITEM-${n}`, 'No location', quantity]);
      await expect(counter.sheet).toBeHidden();
    });
  }
  await counter.review();
  await expectRows(counter, saved);
});

test('identity', async ({ counter }) => {
  const row = ([barcode, location], quantity) => [barcode, strings.place(location), quantity];
  await counter.open();
  for (const { first, second, oneRecord } of identities) {
    await test.step(JSON.stringify([first, second]), async () => {
      await counter.start(first[1] ?? '');
      await counter.count(first[0], 1);
      if (second[1] !== first[1]) await counter.moveOn(second[1]);
      await counter.count(second[0], 2);
      await counter.review();
      await expectRows(counter, oneRecord ? [row(first, 2)] : [row(second, 2), row(first, 1)]);
      await counter.clearAll();
    });
  }
});

test('cells of the CSV', async ({ counter, page }) => {
  const counts = cells.map(({ barcode }, quantity) => ({
    barcode,
    quantity,
    location: null,
    format: 'qr',
  }));
  await counter.open(await databaseOf(counts));
  await counter.goTo('Share');
  for (const kind of ['protected', 'unprotected']) {
    const { text } = await counter.export();
    for (const [n, cell] of cells.entries()) expect(text).toContain(`\r\n${cell[kind]},,${n},qr,`);
    await page.getByRole('switch', { name: 'Protect for spreadsheets' }).click();
  }
});

const SYMBOLOGIES = { itf14: 'interleaved2of5', qr: 'qrcode' };

/** No label makes this decoder give extended Code 39, or Android's word for no data. */
const isFromALabel = ({ event }) => event.type !== 'code_39_extended' && event.raw !== 'null';

/** The label behind a camera's event. Retail codes are as printed, whatever a phone pads them to. */
function printOf({ event, barcode, format = event.type }) {
  const isRetail = /ean|upc/.test(format);
  const text = isRetail ? barcode : (event.raw ?? event.data).replace(']C1', '\u001d');
  const isGs1 = text.includes('\u001d');
  const isTooWide = format === 'code128' && text.length > 19;
  return {
    bcid: SYMBOLOGIES[format] ?? format,
    text: text.replaceAll('\u001d', '^FNC1'),
    options: { ...(isGs1 && { parsefnc: true }), ...(isTooWide && { scale: 1 }) },
  };
}

test('labels, through the decoder', async ({ counter, page }) => {
  await counter.open();
  for (const scan of scans.filter(isFromALabel)) {
    await test.step(JSON.stringify(scan.event), async () => {
      await counter.start();
      await show(page, printOf(scan));
      if (scan.barcode) {
        await expect(counter.sheet.getByRole('heading')).toHaveText(scan.barcode);
        await expect(counter.sheet).toContainText(strings.format(scan.format));
      } else if (scan.refused) await expect(counter.text(new RegExp(scan.refused))).toBeVisible();
      else {
        await untilDecoded(page, 15);
        await expect(counter.sheet).toBeHidden();
      }
      await show(page);
      if (scan.barcode) await counter.tap('Cancel');
      // Leaving the Scanner makes it forget the label, which the next case may repeat.
      await counter.tap('Close');
    });
  }
});
