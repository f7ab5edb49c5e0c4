import * as fc from 'fast-check';

import { checkLocation, nextInSeries, sameLocation } from '@/core/records/location';
import { fold } from '@/core/text';

test.each([
  ['  Aisle 3 ', 'Aisle 3'],
  ['Aisle\t3\n', 'Aisle 3'],
  ['', null],
  [' \u00a0\u200b\u200d', null],
  ['é'.normalize('NFD').repeat(40), 'é'.normalize('NFD').repeat(40)],
])('%j is %j', (typed, value) => {
  expect(checkLocation(typed)).toEqual({ ok: true, value });
});

test('41 characters are refused, not cut', () => {
  expect(checkLocation('x'.repeat(41)).problem).toEqual({ kind: 'location-too-long' });
});

test.each([
  ['Αποθήκη', 'ΑΠΟΘΗΚΗ'],
  ['İzmir', 'izmir'],
  ['STRAẞE', 'strasse'],
  ['Ａ１', 'a1'],
  ['A–1', 'A-1'],
])('%s and %s are one place', (a, b) => {
  expect(sameLocation(a, b)).toBe(true);
});

test('case and composition never make a second place', () => {
  const name = fc.stringMatching(/^[a-zA-Z0-9À-ɏΆ-ώЀ-џ '-]{1,12}$/);
  fc.assert(
    fc.property(name, (text) => {
      const spellings = [text.toUpperCase(), text.toLowerCase(), text.normalize('NFD'), fold(text)];
      for (const spelling of spellings) expect(fold(spelling)).toBe(fold(text));
    }),
    { numRuns: 2000 },
  );
});

test.each([
  ['Bay 9', 'Bay 10'],
  ['A-01-09', 'A-01-10'],
  ['A-099', 'A-100'],
  ['Aisle 3 left', 'Aisle 4 left'],
  ['Shelf 2B', 'Shelf 2C'],
  ['Rack A', 'Rack B'],
  ['Backroom', null],
  ['1st floor, bay 9', '1st floor, bay 10'],
  ['1st floor', null],
  ['Freezer -18C', null],
  ['Chiller 4°C', null],
  ['Bottles 1.5L', null],
  ['Bin 5kg', null],
  ['Shelf 2Z', null],
  [`${'x'.repeat(39)}9`, null],
])('after %s comes %s', (name, next) => expect(nextInSeries(name)).toBe(next));
