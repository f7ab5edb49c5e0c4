import * as fc from 'fast-check';

import { checkQuantity } from '@/core/quantity';
import { strings } from '@/i18n/strings';
import { cases } from '@/testing/cases/quantities.json';

test.each(cases)('typed "$typed"', ({ typed, quantity, refused }) => {
  const checked = checkQuantity(typed);
  if (refused) expect(strings.explain(checked.problem)).toMatch(/^Enter a whole number/);
  else expect(checked).toEqual({ ok: true, value: quantity });
});

test('every quantity reads back, in the digits of any keyboard', () => {
  const systems = [
    'latn',
    'arab',
    'arabext',
    'deva',
    'beng',
    'tamldec',
    'thai',
    'mymr',
    'fullwide',
  ];
  fc.assert(
    fc.property(fc.nat(999_999), fc.constantFrom(...systems), (value, numberingSystem) => {
      const typed = value.toLocaleString('en', { numberingSystem, useGrouping: false });
      expect(checkQuantity(typed)).toEqual({ ok: true, value });
    }),
  );
});

test('no run of seven or more digits is a quantity, however small its value', () => {
  fc.assert(fc.property(fc.stringMatching(/^0{0,12}\d{7,9}$/), (code) => !checkQuantity(code).ok));
});

test.each(['1 2', '²', '½', '𝟏'])('%s is refused rather than guessed at', (typed) => {
  expect(checkQuantity(typed).ok).toBe(false);
});
