import * as fc from 'fast-check';

import { barcodeKey, checkTypedLabel, looksMistyped } from '@/core/barcode';
import { checkDigit } from '@/core/gtin';
import { strings } from '@/i18n/strings';
import { cases } from '@/testing/cases/typed-barcodes.json';

const labelOf = (barcode) => ({ ok: true, value: { barcode, format: 'manual' } });

test.each(cases.filter((c) => c.barcode))(
  'typed $typed is $barcode',
  ({ typed, barcode, hint }) => {
    const checked = checkTypedLabel(typed);
    expect(checked).toEqual(labelOf(barcode));
    expect(looksMistyped(checked.value)).toBe(Boolean(hint));
  },
);

test.each(cases.filter((c) => c.refused))('typed $typed is refused: $refused', (c) => {
  const { problem } = checkTypedLabel(c.typed);
  expect(strings.explain(problem)).toContain(c.refused.replace('names the character ', ''));
});

test.each([
  ['0 36000 29145 2', '036000291452'],
  ['9638 5074', '96385074'],
  ['0 425261 4', '04252614'],
  ['5\u00a0012345\u00a0678900', '5012345678900'],
  ['5 012345 678901', '5012345678901'],
  ['978-0-306-40615-7', '9780306406157'],
  ['978-1', '978-1'],
  ['1234 5678', '1234 5678'],
  ['\ufeffABC\u200b-001\u200e', 'ABC-001'],
  [']C1010501234567890010AB\u001d2177', '010501234567890010AB2177'],
])('typed %j is %j', (typed, barcode) => {
  expect(checkTypedLabel(typed)).toEqual(labelOf(barcode));
});

test('an unseen character is named by its code point', () => {
  expect(strings.explain(checkTypedLabel('A\u00a0B').problem)).toContain('U+00A0');
});

test('a valid UPC-E gets no check digit note', () => {
  expect(looksMistyped({ barcode: '04252614', format: 'manual' })).toBe(false);
});

test('whatever is accepted is printable ASCII within the limit, and is accepted unchanged', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string({ maxLength: 70 }), fc.string({ unit: 'binary' })), (text) => {
      const checked = checkTypedLabel(text);
      fc.pre(checked.ok);
      expect(checked.value.barcode).toMatch(/^[ -~]{1,64}$/);
      expect(checkTypedLabel(` ${checked.value.barcode}\t\r\n`)).toEqual(checked);
    }),
  );
});

test('a leading zero is padding only on a valid EAN-13', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^\d{11}$/), fc.nat(9), (body, last) => {
      const same = barcodeKey(`0${body}${last}`) === barcodeKey(`${body}${last}`);
      expect(same).toBe(last === checkDigit(body));
    }),
  );
});
