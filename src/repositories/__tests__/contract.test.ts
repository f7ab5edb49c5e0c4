import { checkLocation } from '@/core/records/location';
import { cases } from '@/testing/cases/identity.json';
import { createMemoryRepository } from '@/testing/memoryRepository';
import { realIdsAndTime } from '@/testing/nodeSql';

let time;
const source = { ...realIdsAndTime, now: () => new Date(time).toISOString() };

let repository;
beforeEach(() => {
  time = Date.UTC(2027, 0, 6);
  repository = createMemoryRepository(source);
});
afterEach(() => repository.close());

async function save(barcode, location, quantity = 1) {
  const { count } = await repository.upsert({ barcode, location, quantity, format: 'manual' });
  return { ...count, record: (await repository.find(barcode, location))[0] };
}
const search = async (query, location = 'all') =>
  (await repository.page(query, location, 0)).map((r) => r.barcode);
const everything = () => repository.page('', 'all', 0);

test('a save takes account of any write since its lookup', async () => {
  const count = { barcode: 'A', location: 'Aisle 3', quantity: 5, format: 'manual' };
  await repository.find('A', 'Aisle 3');
  await repository.upsert({ ...count, barcode: 'B' });
  await repository.upsert(count);
  expect(await repository.place('Aisle 3')).toEqual({ name: 'Aisle 3', items: 2, units: 10 });
});

test('a recount overwrites, and says what it replaced', async () => {
  const first = await save('A', 'Aisle 3', 12);
  expect(first.record.id).toMatch(/^[\da-f]{8}-[\da-f]{4}-4/);
  time += 1000;
  const second = await save('A', 'Aisle 3', 0);
  const record = {
    ...first.record,
    quantity: 0,
    timesCounted: 2,
    updatedAt: source.now(),
    seq: 2,
  };
  expect(second).toMatchObject({ record, was: 12 });
  expect(await everything()).toEqual([record]);
  expect(await repository.summary('all')).toEqual({
    records: 1,
    span: { first: source.now(), last: source.now() },
  });
});

test.each(cases)('identity of $first and $second', async ({ first, second, oneRecord }) => {
  await save(first[0], checkLocation(first[1] ?? '').value, 5);
  await save(second[0], checkLocation(second[1] ?? '').value, 7);
  const records = await everything();
  expect(records).toHaveLength(oneRecord ? 1 : 2);
  const merged = { barcode: first[0], location: first[1], quantity: 7, timesCounted: 2 };
  expect(records[0]).toMatchObject(oneRecord ? merged : { timesCounted: 1 });
});

test('undo restores the earlier record exactly, or removes a new one', async () => {
  const first = await save('A', null, 12);
  time += 1000;
  await repository.undo(await save('A', null, 9));
  expect(await everything()).toEqual([first.record]);
  await repository.undo(first);
  expect(await everything()).toEqual([]);
});

test.each([
  ['an edit', (id) => repository.edit(id, { quantity: 3, location: null })],
  ['a move', (id) => repository.edit(id, { quantity: 9, location: 'B' })],
  ['a delete', (id) => repository.delete(id)],
  ['a clear', () => repository.clearAll()],
])('undo after %s changes nothing', async (_name, change) => {
  await save('A', null, 12);
  const receipt = await save('A', null, 9);
  await change(receipt.record.id);
  const before = await everything();
  expect(await repository.undo(receipt)).toBeNull();
  expect(await everything()).toEqual(before);
});

test('an edit sets updatedAt, not timesCounted, and may respell a place that has no other record', async () => {
  const { record } = await save('A', 'aisle 3', 12);
  time += 1000;
  const edit = { quantity: 4, location: 'Aisle 3' };
  expect(await repository.edit(record.id, edit)).toMatchObject({ status: 'saved' });
  expect(await repository.get(record.id)).toEqual({
    ...record,
    ...edit,
    seq: 2,
    updatedAt: source.now(),
  });
  expect(await repository.edit('gone', edit)).toEqual({ status: 'missing' });
});

test('a move onto a record needs agreement to lose that very count, and never adds', async () => {
  const { record } = await save('A', 'Aisle 3', 12);
  const stale = (await save('A', 'Backroom', 3)).record;
  const other = (await save('A', 'Backroom', 4)).record;
  const edit = { quantity: 12, location: 'BACKROOM' };
  for (const agreed of [undefined, stale]) {
    expect(await repository.edit(record.id, edit, agreed)).toEqual({
      status: 'occupied',
      by: other,
    });
  }
  expect(await everything()).toHaveLength(2);
  await repository.edit(record.id, edit, other);
  expect(await everything()).toMatchObject([
    { id: other.id, location: 'Backroom', quantity: 12, timesCounted: 3 },
  ]);
});

test('pages of 50 hold each row once, newest first, even with equal times', async () => {
  for (let n = 0; n < 120; n++) await save(`N${n}`, null);
  const pages = await Promise.all([0, 50, 100].map((at) => repository.page('', 'all', at)));
  expect(pages.map((page) => page.length)).toEqual([50, 50, 20]);
  expect(pages.flat().map((r) => r.barcode)).toEqual(
    [...Array(120).keys()].map((n) => `N${119 - n}`),
  );
  expect(await search('n0')).toEqual(['N0']);
});

test.each([
  ['%', ['5%']],
  ['_', ['a_b']],
  ['\\', ['c\\d']],
  ['GRÖSSE', ['Größe-42']],
  ['склад', ['a_b']],
  ['ΟΔΟΣ', ['c\\d']],
  ["' OR 1 --", []],
  ['0036000291452', ['036000291452']],
  ['0 36000 29145 2', ['036000291452']],
  ['0 36000', ['036000291452']],
  ['(01)00036000291452', ['036000291452']],
])('a search for %s', async (query, found) => {
  await save('5%', null);
  await save('a_b', 'СКЛАД 2');
  await save('c\\d', 'οδόστρωμα');
  await save('Größe-42', 'Aisle');
  await save('036000291452', 'Aisle');
  expect(await search(query)).toEqual(found);
});

test('locations are listed once, and filter in any spelling', async () => {
  await save('A', 'Aisle 3');
  await save('B', 'AISLE 3');
  await save('C', null);
  await save('D', 'No location');
  expect(await repository.locations()).toEqual([null, 'Aisle 3', 'No location']);
  expect(await search('', { only: 'aisle 3' })).toEqual(['B', 'A']);
  expect(await search('', { only: null })).toEqual(['C']);
  expect((await repository.summary({ only: 'Aisle 3' })).records).toBe(2);
});

test('export is by location, then barcode', async () => {
  const sorted = [
    ['Z', null],
    ['0036000291452', 'Aisle'],
    ['01', 'Aisle'],
    ['A', 'Back'],
  ];
  for (const pair of sorted.toReversed()) await save(...pair);
  const exported = async (filter) => {
    const rows = [];
    await repository.exportRows(filter, (batch) => rows.push(...batch));
    return rows.map((r) => [r.barcode, r.location]);
  };
  expect(await exported('all')).toEqual(sorted);
  expect(await exported({ only: 'BACK' })).toEqual([['A', 'Back']]);
});

test('a place keeps one spelling, however it is typed for a save or a move', async () => {
  await save('A', 'Aisle 3');
  await save('B', 'aisle 3');
  const { record } = await save('C', 'Bay');
  await repository.edit(record.id, { quantity: 1, location: 'AISLE 3' });
  await repository.move([await save('D', 'Bay')], 'AISLE  3');
  expect(new Set((await everything()).map((r) => r.location))).toEqual(new Set(['Aisle 3']));
  expect(await repository.edit(record.id, { quantity: 1, location: 'aisle 3' })).toEqual({
    status: 'same-place',
  });
});

test('the newest count comes first, even with the clock set back', async () => {
  await save('A', null);
  await save('B', null);
  time -= 86_400_000;
  await save('C', null);
  await save('A', null);
  expect(await search('')).toEqual(['A', 'C', 'B']);
});

test('the journal lists the last 200 counts, and each can give back what it replaced', async () => {
  for (let n = 0; n < 500; n++) await save(`N${n % 150}`, null, n);
  await repository.trimJournal();
  const counts = await repository.recentCounts();
  expect(counts.map((c) => c.shown.quantity)).toEqual([...Array(200).keys()].map((n) => 499 - n));
  for (const count of counts) await repository.undo(count);
  expect(await repository.place(null)).toMatchObject({ items: 150, units: (150 + 299) * 75 });
});

test('barcodes that differ only in case are found from any place', async () => {
  await save('ABC-001', 'Bay');
  await save('ABC-002', 'Bay');
  expect(await repository.spellings('abc-001')).toEqual(['ABC-001']);
  const both = await repository.spellings('x', 'abc-001', 'ABC-002');
  expect(both.sort()).toEqual(['ABC-001', 'ABC-002']);
});

test.each([
  ['B-9-10', true],
  ['B-9-100', false],
  ['BC-9-10', false],
  ['Mug-07', true],
  ['Cup-07', false],
  ['999', true],
  ['99', false],
  ['[*]7', true],
  ['[?]7', false],
  ['red', true],
  ['tan', false],
  ['Y-1/1', true],
  ['Y-1.1', false],
])('whether a code shaped like %s has been counted', async (code, expected) => {
  for (const barcode of ['A-01-03', 'MUG-1', '101', '[*]12', 'RED', 'Z-1/2'])
    await save(barcode, null);
  for (let n = 100; n < 220; n++) await save(`A-${n}/1`, null);
  await save('A-123.1', null);
  expect(await repository.hasCountedShape(code)).toBe(expected);
});

test('recent places have their tallies, and the spelling of their records', async () => {
  await save('A', 'Bay', 5);
  await save('B', 'Bay', 2);
  await repository.rememberLocation('BAY');
  await repository.rememberLocation('Dock');
  expect(await repository.recentPlaces()).toEqual([
    { name: 'Dock', items: 0, units: 0 },
    { name: 'Bay', items: 2, units: 7 },
  ]);
});

test('the last count is the one that changed last, and says what is stored', async () => {
  expect(await repository.lastCount()).toBeNull();
  const first = await save('A', 'Bay', 5);
  await save('A', 'Bay', 9);
  const undone = { id: first.id, stored: 9, canUndo: false, isListed: true };
  expect((await repository.undo(first)).count).toMatchObject(undone);
  expect(await repository.lastCount()).toMatchObject(undone);
});

test('a move of several counts cannot be undone, and a move of one can', async () => {
  const counts = [await save('A', 'Bay'), await save('B', 'Bay')];
  const [{ count }] = await repository.move(counts, 'Dock');
  expect(count.canUndo).toBe(false);
  expect(await repository.undo(count)).toBeNull();
  const [alone] = await repository.move([count], 'Yard');
  expect((await repository.undo(alone.count)).count.shown.location).toBe('Dock');
});

test('a plan says once what the old place goes back to, and what is in the way', async () => {
  await save('A', 'Bay', 10);
  const { record } = await save('A', 'Dock', 3);
  const counts = [await save('A', 'Bay', 15), await save('A', 'Bay', 16)].reverse();
  expect(await repository.planMove(counts, 'Dock')).toMatchObject([
    { meets: record, givesBack: 10 },
    { meets: record, givesBack: null },
  ]);
});

test('ten recent locations are kept, each once, latest first', async () => {
  for (let n = 1; n <= 12; n++) await repository.rememberLocation(`Bay ${n}`);
  await repository.rememberLocation('BAY 5');
  const others = [12, 11, 10, 9, 8, 7, 6, 4, 3].map((n) => `Bay ${n}`);
  expect(await repository.recentLocations()).toEqual(['BAY 5', ...others]);
});

test('clearing removes records and recent locations, and tells readers', async () => {
  await save('A', 'Bay');
  await repository.rememberLocation('Bay');
  const told = jest.fn();
  repository.revision.subscribe(told);
  await repository.clearAll();
  expect(await repository.summary('all')).toEqual({ records: 0, span: null });
  expect(await repository.recentLocations()).toEqual([]);
  expect(await repository.recentCounts()).toEqual([]);
  expect(told).toHaveBeenCalledTimes(1);

  await save('A', null);
  await repository.undo(await save('B', null));
  expect((await repository.summary('all')).records).toBe(1);
});

test('a failed write rejects, changes nothing and can be retried', async () => {
  const receipt = await save('A', null, 12);
  const { id } = receipt.record;
  repository.throwOnWrite = true;
  const results = await Promise.allSettled([
    save('A', null, 9),
    repository.undo(receipt),
    repository.edit(id, { quantity: 1, location: 'B' }),
    repository.move([receipt], 'B'),
    repository.delete(id),
    repository.clearAll(),
  ]);
  expect(results.map((r) => r.status)).toEqual(Array(6).fill('rejected'));
  expect(await everything()).toEqual([receipt.record]);
  repository.throwOnWrite = false;
  expect((await save('A', null, 9)).record.timesCounted).toBe(2);
});

test('a record that moves in Review leaves nothing behind, now or later', async () => {
  const stock = async () => (await everything()).map((r) => `${r.location} ${r.quantity}`);
  const first = await save('A', 'Bay', 10);
  const { record } = await save('A', 'Bay', 15);
  await repository.edit(record.id, { quantity: 15, location: 'Dock' });
  expect(await everything()).toMatchObject([
    { id: record.id, location: 'Dock', quantity: 15, timesCounted: 2 },
  ]);
  expect(await repository.move([first], 'Yard')).toEqual([]);
  const { count } = await repository.undo(await repository.lastCount());
  expect(await stock()).toEqual(['Bay 15']);
  await repository.move([count], 'Yard');
  expect(await stock()).toEqual(['Yard 15']);
});

test('a Redo that was offered before the item was counted again does nothing', async () => {
  const { id } = await save('A', 'Bay', 1);
  const count = { barcode: 'A', format: 'manual', location: 'Dock', quantity: 2 };
  const undone = await repository.undo((await repository.upsert(count, id)).count);
  await save('A', 'Yard', 3);
  expect(await repository.redo(undone.count)).toBeNull();
  expect(await repository.find('A', 'Dock')).toEqual([]);
});

test('an old count that has replaced a recent one is still what is stored, after a trim', async () => {
  const old = await save('A', 'Bay', 1);
  for (let n = 0; n < 260; n++) await save(`N${n}`, null);
  await save('A', 'Bay', 2);
  await repository.upsert({ barcode: 'A', format: 'manual', location: 'Bay', quantity: 3 }, old.id);
  await repository.trimJournal();
  expect((await repository.recentCounts())[0]).toMatchObject({ shown: { quantity: 2 }, stored: 3 });
});
