import * as fc from 'fast-check';

import { checkQuantity } from '@/core/records/quantity';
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

test('a sum gives what arithmetic gives, or is refused for its size', () => {
  const terms = fc.array(fc.array(fc.nat(999), { minLength: 1, maxLength: 3 }), {
    minLength: 1,
    maxLength: 5,
  });
  fc.assert(
    fc.property(terms, fc.constantFrom('×', '*', ' × '), (sum, times) => {
      const value = sum.reduce((total, term) => total + term.reduce((a, b) => a * b), 0);
      const checked = checkQuantity(sum.map((term) => term.join(times)).join('+'));
      expect(checked.value ?? checked.problem.kind).toBe(value > 999_999 ? 'sum-too-large' : value);
    }),
  );
});

test('digits from another keyboard layout are refused with that cause', () => {
  expect(strings.explain(checkQuantity('&é').problem)).toMatch(/^Enter a whole.*keyboard layouts/);
});
