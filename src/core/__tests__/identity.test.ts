import * as fc from 'fast-check';

import { checkDigit, compressUpcA, expandUpcE } from '@/core/barcode/gtin';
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
    `(10)A1(17)280131(01)${number}`,
    `1728013101${number}10L7`,
    `10L7~01${number}2199|17280131`,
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

test('no two eight-digit codes share a key', () => {
  const keys = new Set();
  let renamed = 0;
  // A UPC-E starts with 0 or 1, and ends with the check digit of its long form.
  for (let n = 0; n < 2_000_000; n++) {
    const body = `${n}`.padStart(7, '0');
    const code = body + checkDigit(expandUpcE(`${body}0`).slice(0, -1));
    const key = barcodeKey(code);
    if (key === code) continue;
    renamed += 1;
    if (key.length > 8) keys.add(key);
  }
  expect([renamed > 1_000_000, keys.size]).toEqual([true, renamed]);

  // Every other code is its own key.
  fc.assert(
    fc.property(fc.stringMatching(/^[0-2]\d{7}$/), (code) => {
      fc.pre(code[0] > '1' || checkDigit(expandUpcE(code).slice(0, -1)) !== Number(code[7]));
      return barcodeKey(code) === code;
    }),
    { numRuns: 20_000 },
  );
});
