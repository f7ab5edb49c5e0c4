import * as fc from 'fast-check';

import { checkDigit, compressUpcA } from '@/core/barcode/gtin';
import { barcodeKey, checkTypedLabel } from '@/core/barcode/label';
import { readScan } from '@/core/scan';

/** Fourteen digits. Runs of zeros make the short forms, where spellings could collide, common. */
const product = fc
  .oneof(
    fc.stringMatching(/^\d{13}$/),
    fc.stringMatching(/^0\d{12}$/),
    fc.stringMatching(/^00\d{11}$/),
    fc.stringMatching(/^000[12]{5}0000[5-9]$/),
    fc.stringMatching(/^000\d\d[0-2]0000\d{3}$/),
    fc.stringMatching(/^0{6}[01][12]{5}[5-9]$/),
    fc.stringMatching(/^0{6}[1-9]\d{6}$/),
  )
  .map((body) => body + checkDigit(body));

function printedForms(number) {
  const forms = [14, 13, 12].filter((n) => /^0*$/.test(number.slice(0, 14 - n)));
  const upcE = number.startsWith('000') && compressUpcA(number.slice(2));
  return [
    ...forms.map((length) => number.slice(-length)),
    ...(/^0{6}[1-9]/.test(number) ? [number.slice(6)] : []),
    ...(upcE ? [upcE] : []),
  ];
}

const spellings = (number) =>
  [
    ...printedForms(number),
    `01${number}`,
    `01${number}1727030110L7\u001d2199`,
    `(01) ${number} (10) A1`,
    `https://id.example.com/01/${number}/10/AB?17=280131`,
  ].flatMap((text) => [text, `]C1${text}`]);

const keysOf = (number) =>
  new Set(
    spellings(number).flatMap((text) => [
      barcodeKey(checkTypedLabel(text).value.barcode),
      barcodeKey(readScan({ type: 'code128', data: text }).value.barcode),
      barcodeKey(text.replace('\u001d', '')),
    ]),
  );

test('every spelling of a product number, from any source, has one key', () => {
  fc.assert(
    fc.property(product, (number) => keysOf(number).size === 1),
    { numRuns: 500 },
  );
});

test('two products never share a key', () => {
  const numbers = new Set(fc.sample(product, 5000));
  expect(new Set([...numbers].map(barcodeKey)).size).toBe(numbers.size);
});
