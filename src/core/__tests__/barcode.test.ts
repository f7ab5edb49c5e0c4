import * as fc from 'fast-check';

import { checkDigit } from '@/core/barcode/gtin';
import { barcodeKey, checkTypedLabel, noteOn } from '@/core/barcode/label';
import { strings } from '@/i18n/strings';
import { cases } from '@/testing/cases/typed-barcodes.json';

const labelOf = (barcode) => ({ ok: true, value: { barcode, format: 'manual' } });

test.each(cases.filter((c) => c.barcode))(
  'typed $typed is $barcode',
  ({ typed, barcode, hint }) => {
    const checked = checkTypedLabel(typed);
    expect(checked).toMatchObject(labelOf(barcode));
    expect(noteOn(checked.value) === 'check-digit').toBe(Boolean(hint));
  },
);

test.each(cases.filter((c) => c.refused))('typed $typed is refused: $refused', (c) => {
  const { problem } = checkTypedLabel(c.typed);
  expect(strings.explain(problem)).toContain(
    c.refused.replace(/^(names the character|says that) /, ''),
  );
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
  [']C1010501234567890010AB\u001d2177', '5012345678900'],
  [`010501234567890010${'B'.repeat(20)}21${'7'.repeat(20)}`, '5012345678900'],
  ['01050123456789001727', '01050123456789001727'],
  ['0105012345678901', '0105012345678901'],
  ['https://a.example/01/05012345678900/news', 'https://a.example/01/05012345678900/news'],
  ['----', '----'],
])('typed %j is %j', (typed, barcode) => {
  expect(checkTypedLabel(typed)).toMatchObject(labelOf(barcode));
});

test('an unseen character is named by its code point', () => {
  expect(strings.explain(checkTypedLabel('A\u00a0B').problem)).toContain('U+00A0');
});

test.each([
  ['04252614', null],
  ['(01)05012345678900(10)7K', 'gs1'],
  ['(01)15012345678907', 'case'],
  ['15012345678907', 'case'],
  ['https://example.com/win', 'web-link'],
])('the note on %s is %s', (typed, note) => {
  expect(noteOn(checkTypedLabel(typed).value)).toBe(note);
});

test.each(['&é"\'(', '"\'(&&', 'ř+ěščřžýá'])('%s is digits from another layout', (typed) => {
  expect(checkTypedLabel(typed).problem).toEqual({ kind: 'keyboard-layout' });
});

test('whatever is accepted is printable ASCII within the limit, and is accepted unchanged', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string({ maxLength: 70 }), fc.string({ unit: 'binary' })), (text) => {
      const checked = checkTypedLabel(text);
      fc.pre(checked.ok);
      expect(checked.value.barcode).toMatch(/^[ -~]{1,64}$/);
      expect(checkTypedLabel(` ${checked.value.barcode}\t\r\n`)).toMatchObject(
        labelOf(checked.value.barcode),
      );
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
