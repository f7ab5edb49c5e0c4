import * as fc from 'fast-check';

import { createCountingRig } from '@/testing/countingRig';
import { createMemoryRepository } from '@/testing/memoryRepository';
import { realIdsAndTime } from '@/testing/nodeSql';

const A = '5012345678900';
const B = '4006381333931';

let repository, rig;
async function start() {
  repository = createMemoryRepository(realIdsAndTime);
  rig = await createCountingRig(repository);
}
beforeEach(start);

const state = () => rig.session.state.get();
const stored = async () =>
  Object.fromEntries((await repository.page('', 'all', 0)).map((r) => [r.barcode, r.quantity]));

async function type(text) {
  for (const key of text) rig.keys.type(key);
  await rig.settle();
}

test('nothing is saved until the sheet has shown whether a record exists', async () => {
  rig.keys.type(`${A}\n12\n`);
  await rig.session.save();
  await new Promise((resolve) => setImmediate(resolve));
  await rig.session.save();
  expect([state().entry.lookup, await stored()]).toEqual(['answered', {}]);
  await rig.settle();
  expect(await stored()).toEqual({ [A]: 12 });
});

test('keys give the same counts however they are split and timed', async () => {
  const item = fc.tuple(fc.constantFrom(A, B, 'ABC-001'), fc.nat(999_999));
  const ending = fc.constantFrom('\r', '\n', '\r\n', '\t\r', '\r\t', '\n\n');
  const pauses = fc.infiniteStream(fc.nat(3));
  await fc.assert(
    fc.asyncProperty(
      fc.array(item, { maxLength: 6 }),
      ending,
      pauses,
      async (items, end, waits) => {
        await start();
        for (const key of items.map(([code, n]) => code + end + n + end).join('')) {
          rig.keys.type(key);
          if (waits.next().value === 0) await rig.settle();
        }
        await rig.settle();
        expect(await stored()).toEqual(Object.fromEntries(items));
        expect(state()).toMatchObject({ entry: null, trouble: null, saves: items.length });
        expect(rig.buzzes).not.toContain('warning');
      },
    ),
  );
});

test.each([
  ['a retail code', A, `12${B}\r\n`],
  ['the same short code again', '00123', '00123\r\n'],
])('%s scanned into the quantity is refused, with a warning', async (_, code, keys) => {
  await type(`${code}\n`);
  await type(keys);
  expect(state().entry).toMatchObject({ typed: '', trouble: { kind: 'quantity-is-barcode' } });
  expect(rig.buzzes).toContain('warning');
  await type('7\n');
  expect(await stored()).toEqual({ [code]: 7 });
});

test('after a failed save, the tail of the next scan cannot join the quantity', async () => {
  await type(`${A}\n`);
  repository.throwOnWrite = true;
  await type('5\n40063813339');
  repository.throwOnWrite = false;
  await type('31\n');
  expect(state().entry).toMatchObject({ typed: '5', trouble: { kind: 'save-failed' } });
  rig.clock.advance(1000);
  await type('\n');
  expect(await stored()).toEqual({ [A]: 5 });
});

test('a code with no Enter is reported, and does not merge with the next', async () => {
  await type('50123');
  rig.clock.advance(2000);
  expect(state().trouble).toEqual({ kind: 'barcode-unfinished', typed: '50123' });
  await type(`${B}\n`);
  expect(state().entry.label.barcode).toBe(B);
});

test('the camera cannot open the sheet in the middle of a hardware scan', async () => {
  await type(A.slice(0, 10));
  rig.see({ type: 'ean13', data: B }, 'inside');
  rig.clock.advance(150);
  await type(`${A.slice(10)}\n`);
  expect(state().entry).toMatchObject({ label: { barcode: A }, typed: '' });
});

test('a known item vibrates differently, and the toggle silences both', async () => {
  await type(`${A}\n1\n${A}\n2\n`);
  expect(rig.buzzes).toEqual(['new-item', 'known-item']);
  await rig.settings.change({ vibrateOnScan: false });
  await type(`${A}\n1\n`);
  expect(rig.buzzes).toHaveLength(2);
});

test('a slow lookup for the old location never answers for the new one', async () => {
  await type(`${A}\n12\n`);
  const old = await repository.find(A, null);
  let answer;
  jest.spyOn(repository, 'find').mockReturnValueOnce(new Promise((resolve) => (answer = resolve)));
  await type(`${A}\n`);
  rig.changeLocation('Backroom');
  await rig.settle();
  answer(old);
  await rig.settle();
  expect(state().entry).toMatchObject({ location: 'Backroom', existing: null });
});

test('Count again reopens the record on the line, wherever the Counter has moved to', async () => {
  await type(`${A}\n12\n`);
  rig.changeLocation('Backroom');
  rig.session.countAgain();
  await rig.settle();
  expect(state().entry).toMatchObject({ location: null, existing: { quantity: 12 } });
});
