import { execFileSync, spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import * as fc from 'fast-check';

import { readValue } from '@/db/sql';
import { connectInNode, realIdsAndTime, openFile } from '@/testing/nodeSql';
import { programArguments } from '@/testing/processes/command';
import { createScratch } from '@/testing/scratch';
import { variedCount, variedCounts, writeStockFile } from '@/testing/stockFile';

let scratch, file;
beforeEach(() => {
  scratch = createScratch();
  file = scratch.file();
});
afterEach(() => scratch.remove());

test('a database at its page limit refuses a save, stays whole, and takes it later', async () => {
  const { sql, repository } = await openFile(file);
  await sql.script('PRAGMA max_page_count = 24');
  let saved = 0;
  while (await repository.upsert(variedCount(saved)).catch(() => null)) saved++;
  expect(saved).toBeGreaterThan(0);
  expect((await repository.summary('all')).records).toBe(saved);
  expect((await repository.recentCounts())[0].barcode).toBe(variedCount(saved - 1).barcode);
  expect(await readValue(sql, 'PRAGMA integrity_check')).toBe('ok');
  await sql.script('PRAGMA max_page_count = 1000');
  expect((await repository.upsert(variedCount(saved))).count.was).toBeNull();
});

const hasPrlimit = spawnSync('prlimit', ['--version']).status === 0;
(hasPrlimit ? test : test.skip).each([0, 5000])(
  'with %d bytes of room, save, move, undo, redo, edit and clear fail whole and work on retry',
  async (room) => {
    await writeStockFile(file, variedCounts(500));
    const output = execFileSync(process.execPath, programArguments('writeWithNoRoom', file, room));
    const each = { attempt: 'rejected', whole: true, retried: true };
    expect(JSON.parse(output)).toEqual({
      save: each,
      move: each,
      undo: each,
      redo: each,
      edit: each,
      clear: each,
    });
  },
);

test.each([
  [
    'Count again',
    (repository, count) => repository.upsert({ ...variedCount(0), location: 'B' }, count.id),
  ],
  ['Move', (repository, count) => repository.move([count], 'B')],
  ['Review', (repository, _, record) => repository.edit(record.id, { quantity: 1, location: 'B' })],
])('a move by %s that fails halfway changes nothing', async (_, move) => {
  const { sql, repository } = await openFile(file);
  const { count } = await repository.upsert({ ...variedCount(0), location: 'A' });
  const records = await repository.page('', 'all', 0);
  await sql.script(
    "CREATE TRIGGER fail BEFORE INSERT ON journal BEGIN SELECT raise(ABORT, 'no'); END",
  );
  await expect(move(repository, count, records[0])).rejects.toMatchObject({
    cause: { message: 'no' },
  });
  expect([await repository.recentCounts(), await repository.page('', 'all', 0)]).toEqual([
    [count],
    records,
  ]);
});

test('a trim leaves the 200 listed counts and what they replaced, and every record', async () => {
  const { sql, repository } = await openFile(file);
  await sql.script('PRAGMA synchronous = OFF');
  for (let n = 0; n < 300; n++) await repository.upsert(variedCount(n % 290));
  const before = [await repository.recentCounts(), await repository.summary('all')];
  await repository.trimJournal();
  expect(await readValue(sql, 'SELECT count(*) FROM journal')).toBe(210);
  expect([await repository.recentCounts(), await repository.summary('all')]).toEqual(before);
});

test('with no recent counts, the last count is the newest record, and cannot be mended', async () => {
  await writeStockFile(file, variedCounts(3));
  const { repository } = await openFile(file);
  const { barcode, quantity: stored } = variedCount(2);
  expect(await repository.lastCount()).toMatchObject({
    barcode,
    stored,
    isListed: false,
    canUndo: false,
  });
});

test.each([false, true])(
  'a deleted record cannot be read in the file (cleared before: %s)',
  async (wasCleared) => {
    const { repository, database } = await openFile(file);
    if (wasCleared) await repository.clearAll();
    const counts = variedCounts(9);
    for (const count of counts) await repository.upsert(count);
    const [record] = await repository.find(counts[5].barcode, counts[5].location);
    await repository.delete(record.id);
    await database.close();
    const isReadable = ({ barcode }) => readFileSync(file).includes(barcode);
    expect([isReadable(counts[2]), isReadable(counts[5])]).toEqual([true, false]);
  },
);

test('clearing leaves no barcode or location readable in any file', async () => {
  const { repository } = await openFile(file);
  const counts = variedCounts(600);
  for (const count of [...counts, ...counts.slice(0, 100)]) {
    await repository.upsert(count);
    const [record] = await repository.find(count.barcode, count.location);
    if (count.quantity % 5 === 0) await repository.delete(record.id);
  }
  await repository.rememberLocation('Backroom 1');
  const onDisk = () =>
    readdirSync(scratch.folder)
      .map((name) => readFileSync(join(scratch.folder, name), 'latin1').toLowerCase())
      .join();
  const words = [...counts.map((c) => c.barcode.toLowerCase()), 'backroom'];
  const readable = (text) => words.filter((word) => text.includes(word));

  expect(readable(onDisk()).length).toBeGreaterThan(400);
  await repository.clearAll();
  await repository.wipeDeleted();
  expect(readable(onDisk())).toEqual([]);
});

test('overlapping calls act as if made one after another', async () => {
  await writeStockFile(file, variedCounts(2500));
  const delays = fc.sample(fc.nat(2), 500);
  const slow = connectInNode(file, () => new Promise((go) => setTimeout(go, delays.pop())));
  const { repository } = await openFile(file, realIdsAndTime, slow);
  const save = (quantity) =>
    repository.upsert({ barcode: 'X', format: 'qr', location: null, quantity });
  const exported = async () => {
    const rows = [];
    await repository.exportRows('all', (batch) => rows.push(...batch));
    return [
      new Set(rows.map((r) => r.barcode)).size,
      rows.find((r) => r.barcode === 'X')?.quantity,
    ];
  };

  const [, second, before, , , empty, last, after] = await Promise.all([
    save(1),
    save(2),
    exported(),
    save(3),
    repository.clearAll(),
    repository.summary('all'),
    save(4),
    exported(),
  ]);
  expect(second.count.was).toBe(1);
  expect(before).toEqual([2501, 2]);
  expect(empty.records).toBe(0);
  expect(last.count.was).toBeNull();
  expect(after).toEqual([1, 4]);
});
