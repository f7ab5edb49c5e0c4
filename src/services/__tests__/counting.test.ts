import { entryOf } from '@/core/counting/phase';
import { cases } from '@/testing/cases/keys.json';
import { cases as moreCases } from '@/testing/cases/more-keys.json';
import { createCountingRig } from '@/testing/countingRig';
import { createMemoryRepository } from '@/testing/memoryRepository';
import { realIdsAndTime } from '@/testing/nodeSql';

const A = '5012345678900';
const B = '4006381333931';

let repository, rig;
beforeEach(async () => {
  repository = createMemoryRepository(realIdsAndTime);
  rig = await createCountingRig(repository);
});

const entry = () => entryOf(rig.session.phase.get());
const stored = async () =>
  (await repository.page('', 'all', 0)).map((r) => [r.barcode, r.quantity]).reverse();

function slow(kind, ms) {
  repository.beforeWork = (work) =>
    new Promise((resume) => (work === kind ? rig.clock.after(ms, resume) : resume()));
}

async function storedInTheEnd() {
  await rig.wait(20_000);
  slow(null);
  return stored();
}

describe.each([
  ['quick', null],
  ['slow to look up', 'read'],
  ['slow to save', 'write'],
])('with storage that is %s', (_, kind) => {
  test.each([...cases, ...moreCases])('$name', async ({ steps, records, warns = false }) => {
    await rig.wait();
    slow(kind, 1700);
    await rig.play(steps);
    expect(await storedInTheEnd()).toEqual(records);
    if (warns || records.length > 0) expect(rig.vibrations.includes('warning')).toBe(warns);
  });
});

test('Done during a slow lookup is honoured, and later digits are reported, not joined', async () => {
  await rig.wait();
  slow('read', 3000);
  await rig.play([`scan ${A}⏎`, 'tap 1 2 Done', 'tap 7 Done'], 100);
  expect(entry()).toMatchObject({ typed: '12', saving: true });
  await rig.wait(3000);
  expect(rig.session.notice.get()).toEqual({ kind: 'tapped-too-late', typed: '7' });
  expect(await storedInTheEnd()).toEqual([[A, 12]]);
});

test('nothing changes or closes an entry while it is being saved', async () => {
  slow('write', 3000);
  await rig.play([`scan ${A}⏎`, 'tap 5 Done Cancel'], 100);
  rig.session.openLocation();
  rig.session.openTyping();
  expect(rig.session.phase.get()).toMatchObject({ name: 'quantity', entry: { saving: true } });
  expect(await storedInTheEnd()).toEqual([[A, 5]]);
});

test.each([`scan ${B}⏎`, 'keys 10'])(
  'after "%s" during a save that fails, the kept quantity is safe from further digits',
  async (next) => {
    slow('write', 1000);
    repository.throwOnWrite = true;
    await rig.play([`scan ${A}⏎`, 'tap 5 Done', next], 100);
    await rig.wait(1000);
    await rig.play(['keys 0', 'tap 7']);
    expect(entry()).toMatchObject({
      typed: '5',
      refusal: { kind: 'save-failed', error: { fault: 'full' } },
    });
    repository.throwOnWrite = false;
    await rig.play(['tap Done']);
    expect(await storedInTheEnd()).toEqual([[A, 5]]);
  },
);

test('a code typed with no Enter is dropped with a notice, which clears by itself', async () => {
  await rig.play(['keys 50'], 3200);
  expect(rig.session.notice.get()).toEqual({ kind: 'code-abandoned', typed: '50' });
  await rig.wait(5000);
  expect(rig.session.notice.get()).toBeNull();
});

test.each([
  ['a scan', `scan ${A.slice(0, 10)}`, `scan ${A.slice(10)}⏎`],
  ['a typed code', `keys ${A.slice(0, 10)}`, `keys ${A.slice(10)}⏎`],
])('a label in view during %s never turns the rest into a quantity', async (_, start, rest) => {
  await rig.play([start], 0);
  for (let n = 0; n < 3; n++) rig.camera.see({ type: 'ean13', data: B }, 'inside');
  await rig.play([rest]);
  expect([entry().typed, await stored()]).toEqual(['', []]);
});

test('a known item vibrates differently, and the toggle silences both', async () => {
  const count = [`scan ${A}⏎`, 'tap 1 Done'];
  await rig.play([...count, ...count]);
  expect(rig.vibrations).toEqual(['new-item', 'known-item']);
  await rig.settings.change({ vibrateOnScan: false });
  await rig.play(count);
  expect(rig.vibrations).toHaveLength(2);
});

test('a slow lookup for the old location never answers for the new one', async () => {
  await rig.play([`scan ${A}⏎`, 'tap 1 Done']);
  const old = await repository.find(A, null);
  let answer;
  jest.spyOn(repository, 'find').mockReturnValueOnce(new Promise((resolve) => (answer = resolve)));
  await rig.play([`scan ${A}⏎`]);
  rig.session.openLocation();
  rig.session.chooseLocation('Backroom');
  await rig.wait();
  answer(old);
  await rig.wait();
  expect(entry()).toMatchObject({ location: 'Backroom', lookup: { records: [] } });
});
