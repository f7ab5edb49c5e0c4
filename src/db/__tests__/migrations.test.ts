import { spawnSync } from 'node:child_process';
import { copyFileSync, readdirSync, readFileSync } from 'node:fs';

import { openDatabase } from '@/db/database';
import { MIGRATIONS } from '@/db/migrations';
import { rekey } from '@/db/rekey';
import { readValue } from '@/db/sql';
import { openFile, rawSql } from '@/testing/nodeSql';
import { programArguments } from '@/testing/processes/command';
import { createScratch } from '@/testing/scratch';
import {
  variedCounts,
  writeFirstReleaseFile,
  writeSecondReleaseFile,
  writeStockFile,
} from '@/testing/stockFile';

const RELEASED = 'src/testing/released';
const EAN = '5012345678900';

const scratch = createScratch();
afterAll(scratch.remove);

let file;
beforeEach(() => (file = scratch.file()));

async function read(...queries) {
  const sql = rawSql(file);
  const all = await Promise.all(queries.map((query) => sql.query(query)));
  await sql.close();
  return JSON.stringify(all);
}
const contents = () =>
  read('SELECT * FROM records', 'SELECT sql FROM sqlite_schema', 'PRAGMA user_version');
const values = () =>
  read(`SELECT id, barcode, format, location, quantity, created_at, updated_at, times_counted
        FROM records ORDER BY id`);

async function exported(repository) {
  const rows = [];
  await repository.exportRows('all', (batch) => rows.push(...batch));
  return rows;
}

test.each(readdirSync(RELEASED).filter((name) => name.endsWith('.db')))(
  '%s opens whole, and its records are still found',
  async (name) => {
    const released = JSON.parse(readFileSync(`${RELEASED}/${name.replace(/db$/, 'json')}`));
    copyFileSync(`${RELEASED}/${name}`, file);
    const { repository } = await openFile(file);
    const records = await repository.page('', 'all', 0);
    expect(records).toMatchObject(released.records);
    expect(await repository.recentLocations()).toEqual(released.recentLocations);
    const itemsOf = (counts = []) =>
      new Set(counts.map((count) => (count.record ?? count).barcode));
    expect(itemsOf(await repository.recentCounts())).toEqual(itemsOf(released.recentCounts));
    expect(await exported(repository)).toHaveLength(records.length);
    for (const record of records) {
      expect((await repository.find(record.barcode, record.location))[0]).toEqual(record);
      expect(await repository.page(record.barcode, 'all', 0)).toContainEqual(record);
    }
  },
);

test('records that now have one identity stay apart, and each can be edited', async () => {
  await writeFirstReleaseFile(file, []);
  const { repository } = await openFile(file);
  const quantities = async (...pair) => (await repository.find(...pair)).map((r) => r.quantity);
  expect(await quantities(EAN, 'Aisle 3')).toEqual([11, 2, 3, 4, 6]);
  expect(await quantities('04252614', null)).toEqual([5, 8]);

  const batch = (await repository.find(EAN, 'Aisle 3')).at(-1);
  await repository.edit(batch.id, { quantity: 60, location: 'Aisle 3' });
  await repository.upsert({ barcode: EAN, format: 'ean13', location: 'Aisle 3', quantity: 1 });
  expect(await quantities(EAN, 'Aisle 3')).toEqual([1, 60, 2, 3, 4]);

  await repository.upsert({ barcode: EAN, format: 'ean13', location: 'Backroom', quantity: 70 });
  expect(await repository.find(EAN, 'Backroom')).toMatchObject([{ quantity: 70, timesCounted: 2 }]);
});

test('of twins, a count replaces the one that is spelled as it is, or else the newest', async () => {
  await writeFirstReleaseFile(file, []);
  const { repository } = await openFile(file);
  const twins = () => repository.find(EAN, 'Aisle 3');
  const save = (barcode, quantity) =>
    repository.upsert({ barcode, format: 'qr', location: 'Aisle 3', quantity });
  expect((await save((await twins()).at(-1).barcode, 60)).count.was).toBe(6);
  expect((await save(`(01)0${EAN}(10)NEW`, 61)).count.was).toBe(60);
  expect((await twins()).map((r) => r.quantity)).toEqual([11, 61, 2, 3, 4]);
});

test('counts follow their records when new keys make twins of those', async () => {
  await writeStockFile(file, []);
  const { repository: earlier, sql } = await openFile(file);
  const save = (barcode, quantity) =>
    earlier.upsert({ barcode, format: 'qr', location: 'A', quantity });
  await save(EAN, 1);
  await save('OTHER', 2);
  const { count } = await save('OTHER', 3);
  await earlier.undo(count);
  await sql.script(`UPDATE records SET barcode = '0${EAN}', barcode_folded = '0${EAN}' WHERE barcode = 'OTHER';
    UPDATE journal SET barcode = '0${EAN}' WHERE barcode = 'OTHER'`);
  await rekey(sql);

  const { repository } = await openFile(file);
  const quantities = async () => (await repository.find(EAN, 'A')).map((r) => r.quantity);
  const [undone, second] = await repository.recentCounts();
  expect([await quantities(), second.was, second.stored]).toEqual([[1, 2], null, 2]);
  await repository.redo(undone);
  expect(await quantities()).toEqual([1, 3]);
});

test('50,000 records from the first release keep every value', async () => {
  const counts = variedCounts(50_000).map((count, n) =>
    n % 6 === 0 ? { ...count, barcode: `010${count.barcode}10L${n}` } : count,
  );
  await writeFirstReleaseFile(file, counts);
  const before = await values();
  const { repository, database } = await openFile(file);
  expect(await exported(repository)).toHaveLength(50_010);
  const { barcode, location } = variedCounts(49_999)[49_998];
  expect(await repository.find(barcode, location)).toHaveLength(1);
  await database.close();
  expect((await values()) === before).toBe(true);
});

test('the saves of 1.1.0 become counts that can be undone, among 50,000 records', async () => {
  await writeSecondReleaseFile(file, variedCounts(50_000));
  const before = await values();
  await (await openFile(file)).database.close();
  expect((await values()) === before).toBe(true);

  const { repository } = await openFile(file);
  async function undoAll(barcode) {
    const isLive = (count) => count.barcode === barcode && count.versions.length > 0;
    const count = (await repository.recentCounts()).find(isLive);
    if (!count) return [];
    await repository.undo(count);
    return [(await repository.find(barcode, 'A'))[0]?.quantity, ...(await undoAll(barcode))];
  }
  expect((await repository.recentCounts()).map((count) => count.shown.quantity)).toEqual([
    4, 8, 3, 7, 2, 9,
  ]);
  expect(await undoAll('KEPT')).toEqual([30, 7, undefined]);
  expect(await undoAll('EDITED')).toEqual([6, 5, undefined]);
  expect(await repository.find('10004809', 'A')).toEqual([]);
  expect(await undoAll('10004839')).toEqual([undefined]);
  expect(await exported(repository)).toHaveLength(50_002);
});

test('the counts of 1.2.0 keep their corrections, and an undone one can be redone', async () => {
  const released = JSON.parse(readFileSync(`${RELEASED}/1.2.0.json`));
  copyFileSync(`${RELEASED}/1.2.0.db`, file);
  const { repository } = await openFile(file);
  const counts = await repository.recentCounts();
  expect(counts).toMatchObject(released.recentCounts);
  await repository.redo(counts.find((count) => count.barcode === 'UNDONE'));
  expect(await repository.find('UNDONE', 'A-01-01')).toMatchObject([{ quantity: 8 }]);
  await repository.undo(counts.find((count) => count.barcode === EAN));
  expect((await repository.find(EAN, 'Aisle 3'))[0]).toMatchObject({
    quantity: 11,
    timesCounted: 2,
  });
});

test('only the missing steps run', async () => {
  await writeFirstReleaseFile(file, []);
  await (await openFile(file)).database.close();
  const step = jest.fn(async () => {});
  const database = await openDatabase(rawSql(file), [...MIGRATIONS.map(() => null), step]);
  expect(step).toHaveBeenCalledTimes(1);
  expect(await database.run((sql) => readValue(sql, 'PRAGMA user_version'))).toBe(
    MIGRATIONS.length + 1,
  );
});

test('an upgrade that fails leaves the earlier version whole', async () => {
  await writeFirstReleaseFile(file, variedCounts(200));
  const before = await contents();
  const steps = [...MIGRATIONS, () => Promise.reject(new Error('database or disk is full'))];
  await expect(openDatabase(rawSql(file), steps)).rejects.toMatchObject({ fault: 'full' });
  expect(await contents()).toEqual(before);
});

test.each([
  ['CREATE TABLE journal', writeFirstReleaseFile],
  ['COMMIT', writeFirstReleaseFile],
  ['COMMIT', writeSecondReleaseFile],
])(
  'an upgrade that is killed before %s leaves the earlier version whole, and runs again',
  async (fatal, write) => {
    await write(file, variedCounts(2000));
    const before = [await contents(), await values()];
    const child = spawnSync(process.execPath, programArguments('dieMidMigration', file, fatal));
    expect(child.signal).toBe('SIGKILL');
    expect(readFileSync(`${file}-wal`).length).toBeGreaterThan(0);
    expect(await contents()).toEqual(before[0]);
    await (await openFile(file)).database.close();
    expect(await values()).toEqual(before[1]);
  },
);
