import { createCountingRig } from '@/testing/countingRig';
import { createMemoryRepository } from '@/testing/memoryRepository';
import { realIdsAndTime } from '@/testing/nodeSql';

const A = '5012345678900';

let repository, rig;
beforeEach(async () => {
  repository = createMemoryRepository(realIdsAndTime);
  await repository.upsert({ barcode: 'ABC-001', format: 'qr', location: 'Loft-9', quantity: 1 });
  rig = await createCountingRig(repository);
  await rig.play(['tap Change_Location', 'keys A-01-01⏎']);
});

const current = () => rig.settings.get().lastLocation;
const front = () => rig.session.layers.get().at(-1);
const counted = async () =>
  (await repository.page('', 'all', 0))
    .map((r) => `${r.barcode} ${r.location} ${r.quantity}`)
    .reverse()
    .slice(1);

test.each([
  ['next in the series', ['scan A-01-02⏎'], 'A-01-02'],
  ['current', ['scan A-01-01⏎'], 'A-01-01'],
  ['recent', ['scan A-01-02⏎', 'scan A-01-03⏎', 'scan A-01-01⏎'], 'A-01-01'],
  ['on a record', ['scan LOFT-9'], 'Loft-9'],
  ['sent by a slow scanner', ['scan@110 ]C0A-01-02⏎'], 'A-01-02'],
])('a label that is %s changes the location with no tap', async (_, steps, location) => {
  await rig.play(steps);
  expect(rig.vibrations.at(-1)).toBe('changed');
  await rig.play([`scan ${A}⏎`, 'tap 2 4 Done']);
  expect(await counted()).toEqual([`${A} ${location} 24`]);
});

test('the camera reads a label once, however long it stays in view', async () => {
  for (let n = 0; n < 60; n++) {
    rig.session.camera.see({ type: 'code128', data: 'A-01-02' }, 'inside');
    await rig.wait(50);
  }
  expect([current(), rig.vibrations]).toEqual(['A-01-02', ['changed']]);
});

test('digits stay with their own item and location, though the same item is on the next shelf', async () => {
  await rig.play([`scan ${A}⏎`, 'tap 3', 'scan A-01-02⏎', `scan ${A}⏎`, 'tap 4 Done']);
  expect(await counted()).toEqual([`${A} A-01-01 3`, `${A} A-01-02 4`]);
});

test('one tap counts a label as an item after all, and from then on it is one', async () => {
  await rig.play(['scan A-01-02⏎', 'scan A-01-02⏎']);
  rig.session.countShelfLabel();
  await rig.play(['tap 5 Done', 'scan A-01-02⏎', 'tap 6 Done']);
  expect([await counted(), current()]).toEqual([['A-01-02 A-01-01 6'], 'A-01-01']);
});

test('a product number is an item, even if a place has that name', async () => {
  await rig.play(['tap Change_Location']);
  rig.session.chooseLocation(A);
  await rig.play([`scan ${A}⏎`, 'tap 1 Done']);
  expect(await counted()).toEqual([`${A} ${A} 1`]);
});

describe('at the Location prompt', () => {
  beforeEach(() => rig.play(['tap Change_Location']));

  test.each([
    ['scan A-01-02⏎', 'A-01-02'],
    ['scan LOFT-9', 'Loft-9'],
    ['scan Cold store 2⏎␊', 'Cold store 2'],
  ])('"%s" is taken at once', async (step, location) => {
    await rig.play([step]);
    expect([front().name, current()]).toEqual(['scan', location]);
  });

  test.each([
    ['scan BAY-A-07⏎', 'BAY-A-07'],
    ['scan 96385074', '96385074'],
    [`scan@90 ${A}⇥⏎`, A],
    [`keys ${'⌫'.repeat(7)}ABC-001⏎`, 'ABC-001'],
  ])('"%s" is questioned, Enter does not take it, and typing replaces it', async (step, text) => {
    await rig.play([step, 'keys ⏎']);
    expect(front()).toMatchObject({ text, problem: { kind: 'location-is-code' } });
    await rig.play(['keys Ba{900}y⏎']);
    expect(current()).toBe('Bay');
  });
});
