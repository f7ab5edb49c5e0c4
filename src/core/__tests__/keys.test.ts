import * as fc from 'fast-check';

import { appending, editBehind } from '@/core/input/fieldText';
import { createKeyReader, isScan } from '@/core/input/keys';
import { createTapGuard } from '@/core/input/taps';
import { createManualClock } from '@/testing/manualClock';

/** Keys pressed `gaps` apart. With `heardLate`, the app is busy until the last has been pressed. */
function runsOf(keys, gaps, heardLate = false) {
  const clock = createManualClock();
  const reader = createKeyReader(clock);
  const runs = [];
  const receiver = (run) => runs.push(run);
  let at = 0;
  if (heardLate) clock.advance(10_000);
  for (const [i, key] of [...keys].entries()) {
    at += gaps[i];
    if (!heardLate) clock.advance(gaps[i]);
    const ending = { '\n': 'enter', '\t': 'tab' }[key] ?? null;
    reader.press({ ...appending('', ending ? '' : key), ending, at, source: 'keyboard' }, receiver);
  }
  clock.advance(1000);
  return runs;
}

const code = fc.stringMatching(/^[0-9A-Z-]{4,20}$/);
const gapsOf = (min, max) => fc.array(fc.integer({ min, max }), { minLength: 24, maxLength: 24 });
const suffix = fc.constantFrom('\n', '\n\n', '\t', '\t\n', '');

test('a code at machine speed is one scan, whatever its suffix and however late it is heard', () => {
  fc.assert(
    fc.property(code, suffix, gapsOf(0, 50), fc.boolean(), (text, end, gaps, late) => {
      const runs = runsOf(text + end, gaps, late);
      expect(runs.map((run) => [run.text, isScan(run, 'scanner')])).toEqual([[text, true]]);
    }),
  );
});

test('a person is never a scan and loses no key, even if the keys are all heard at once', () => {
  fc.assert(
    fc.property(code, gapsOf(70, 400), fc.boolean(), (text, gaps, late) => {
      const runs = runsOf(`${text}\n`, gaps, late);
      expect(runs.filter((run) => isScan(run, 'scanner') || isScan(run, { typed: '1' }))).toEqual(
        [],
      );
      expect([runs.map((run) => run.text).join(''), runs.at(-1).ending]).toEqual([text, 'enter']);
    }),
  );
});

test('a stutter in a scan does not cut its code', () => {
  expect(runsOf('12345678\n', [0, 10, 10, 10, 10, 170, 10, 10, 10])).toMatchObject([
    { text: '12345678' },
  ]);
});

test.each([
  ['1', '12', '', { after: '1', added: null }],
  ['12', '123', '1', { after: '12', added: null }],
  ['5A', '', '5', { after: 'A', added: 'A' }],
  ['5A', '', null, { after: '5A', added: '5A' }],
  ['5', '', '5', { after: '5', added: '5' }],
  ['Bay 12', 'Bay 2', null, { after: 'Bay 12', added: '1' }],
  ['X', 'Bay 2', null, { after: 'X', added: null }],
])('the text %j in a field given %j, which may still hold %j', (text, shown, missed, edit) => {
  expect(editBehind(text, shown, missed)).toMatchObject(edit);
});

test.each([
  ['on what the first revealed', { at: 200, x: 105, surface: 'new' }, false],
  ['on the same surface', { at: 100, x: 100, surface: 'old' }, true],
  ['at once, but elsewhere', { at: 50, x: 160, surface: 'new' }, true],
  ['in the same place, but later', { at: 450, x: 100, surface: 'new' }, true],
])('a second tap %s', (_, second, isMeant) => {
  const guard = createTapGuard();
  guard({ at: 0, x: 100, y: 9, surface: 'old' });
  expect(guard({ y: 9, ...second })).toBe(isMeant);
});
