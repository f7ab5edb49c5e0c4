import * as fc from 'fast-check';

import { editBetween, typedOnMissedText } from '@/core/input/fieldText';
import { createLineReader } from '@/core/input/lines';
import { createTapGate } from '@/core/input/taps';
import { createManualClock } from '@/testing/manualClock';

function setUp() {
  const clock = createManualClock();
  const lines = [];
  const taker = {
    textAfter: () => '',
    tapWaits: () => 'briefly',
    completesScan: () => false,
    take: (line) => lines.push(line),
  };
  return { clock, lines, taker, reader: createLineReader(clock, taker) };
}

test('keys under 600 ms apart are one line, at their median pace, however late they are heard', () => {
  const gaps = fc.array(fc.nat(599), { minLength: 7, maxLength: 7 });
  fc.assert(
    fc.property(gaps, fc.boolean(), (between, heardLate) => {
      const { clock, lines, reader } = setUp();
      if (heardLate) clock.advance(10_000);
      let at = 0;
      for (const [i, key] of [...'SKU-209\r'].entries()) {
        reader.add(key, at);
        at += between[i];
        if (!heardLate && i < 7) clock.advance(between[i]);
      }
      const pace = between.toSorted((a, b) => a - b)[3];
      expect(lines).toMatchObject([{ typed: 'SKU-209', ending: 'enter', pace }]);
    }),
  );
});

test('a timer that was held up waits for the keys that were held up with it', () => {
  const { clock, lines, taker } = setUp();
  const busyClock = {
    now: clock.now,
    after: (ms, task) => clock.after(Math.max(ms, 2000 - clock.now()), task),
  };
  const reader = createLineReader(busyClock, taker);
  [...'SKU'].forEach((key, i) => reader.add(key, i * 10));
  clock.advance(2000);
  [...'-77\r'].forEach((key, i) => reader.add(key, 30 + i * 10));
  expect(lines).toMatchObject([{ typed: 'SKU-77' }]);
});

test.each([
  [
    ['1', '2', 'SKU-77'],
    ['12', 'SKU-77'],
  ],
  [['A', 'B', 'SKU-77'], ['ABSKU-77']],
])('the changes %j, 200 ms apart, are the lines %j', (changes, typed) => {
  const { lines, reader } = setUp();
  changes.forEach((change, i) => reader.add(change, i * 200));
  reader.add('\r', 405);
  expect(lines.map((line) => line.typed)).toEqual(typed);
});

test.each([
  ['123', '12', ''],
  ['5', '', ''],
  ['52', '5', '5'],
  ['Bay 2', 'Bay 12', '1'],
  ['Bay 2', 'X', 'X'],
  ['Bay 2', 'Loft', 'Loft'],
])('from %j to %j, what was typed is %j', (from, to, typed) => {
  expect(editBetween(from, to)).toEqual({ from, to, typed });
});

test.each([
  ['', '12A', 100, 'A'],
  ['', '12A', 600, null],
  ['', '1', 0, null],
  ['1234', '123', 0, null],
  ['', '12SKU-7', 20, 'SKU-7'],
  ['', '12345', 200, null],
])(
  'a field given %j in place of "12", reporting %j after %d ms, missed it if %j was typed',
  (from, to, at, typed) => {
    expect(typedOnMissedText({ from, to }, [{ text: '12', until: 0 }], at)).toBe(typed);
  },
);

test.each([
  ['on what the first revealed', { at: 200, x: 105, surface: 'new' }, 1],
  ['there, but after a key', { at: 200, x: 105, surface: 'new', key: '5\r' }, 2],
  ['on the same surface', { at: 100, x: 100, surface: 'old' }, 2],
  ['at once, but elsewhere', { at: 50, x: 160, surface: 'new' }, 2],
  ['in the same place, but later', { at: 450, x: 100, surface: 'new' }, 2],
])('a second tap %s', (_, { key = '', ...second }, presses) => {
  const { reader } = setUp();
  const [gate, press] = [createTapGate(reader), jest.fn()];
  gate(press, { at: 0, x: 100, y: 9, surface: 'old' });
  reader.add(key, 100);
  gate(press, { y: 9, ...second });
  expect(press).toHaveBeenCalledTimes(presses);
});
