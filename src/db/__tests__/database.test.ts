import { spawnSync } from 'node:child_process';
import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';

import { openDatabase } from '@/db/database';
import { MIGRATIONS } from '@/db/migrations';
import { readValue } from '@/db/sql';
import { connectInNode, openFile } from '@/testing/nodeSql';
import { programArguments } from '@/testing/processes/command';
import released from '@/testing/released/1.0.0.json';
import { createScratch } from '@/testing/scratch';
import { variedCount, variedCounts, writeStockFile } from '@/testing/stockFile';

const scratch = createScratch();
afterAll(scratch.remove);

let file;
beforeEach(async () => {
  file = scratch.file();
  await writeStockFile(file, variedCounts(2000));
  await (await openFile(file)).database.close();
});

async function contents() {
  const sql = connectInNode(file);
  const queries = ['SELECT * FROM records', 'SELECT sql FROM sqlite_schema', 'PRAGMA user_version'];
  const all = await Promise.all(queries.map((query) => sql.getAllAsync(query, [])));
  await sql.closeAsync();
  return all;
}

async function alter(source) {
  const sql = connectInNode(file);
  await sql.execAsync(source);
  await sql.closeAsync();
}

test('commits are durable', async () => {
  const { sql } = await openFile(file);
  expect(await readValue(sql, 'PRAGMA journal_mode')).toBe('wal');
  expect(await readValue(sql, 'PRAGMA synchronous')).toBe(2);
});

test('only the missing migrations run', async () => {
  const sql = connectInNode(file);
  await openDatabase(sql, [...MIGRATIONS, 'ALTER TABLE records ADD note TEXT']);
  expect(await readValue(sql, 'SELECT count(*) FROM records WHERE note IS NULL')).toBe(2000);
  expect(await readValue(sql, 'PRAGMA user_version')).toBe(MIGRATIONS.length + 1);
});

test('a migration that fails leaves the earlier version whole', async () => {
  const before = await contents();
  const steps = [...MIGRATIONS, 'DELETE FROM records', 'SELECT * FROM nowhere'];
  await expect(openDatabase(connectInNode(file), steps)).rejects.toMatchObject({
    fault: 'unavailable',
  });
  expect(await contents()).toEqual(before);
});

test('a migration that is killed leaves the earlier version whole', async () => {
  const before = await contents();
  expect(spawnSync(process.execPath, programArguments('dieMidMigration', file)).signal).toBe(
    'SIGKILL',
  );
  expect(readFileSync(`${file}-wal`).length).toBeGreaterThan(0);
  expect(await contents()).toEqual(before);
});

test.each([
  ['from a newer version', 'newer', () => alter('PRAGMA user_version = 99')],
  ['that has lost its version', 'damaged', () => alter('PRAGMA user_version = 0')],
  ['that is not a database', 'damaged', () => writeFileSync(file, 'barcode,location\n'.repeat(99))],
  [
    'that is cut short',
    'damaged',
    () => writeFileSync(file, readFileSync(file).subarray(0, 50_000)),
  ],
  [
    'damaged inside',
    'damaged',
    () => writeFileSync(file, readFileSync(file).fill(7, 200_000, 220_000)),
  ],
])('a file %s is refused as %s, and left untouched', async (_, fault, spoil) => {
  await spoil();
  const before = readFileSync(file);
  const save = openFile(file).then(({ repository, database }) =>
    repository.upsert(variedCount(0)).finally(database.close),
  );
  await expect(save).rejects.toMatchObject({ fault });
  expect(readFileSync(file).equals(before)).toBe(true);
});

test('a file written by 1.0.0 opens whole, and its records are still found', async () => {
  copyFileSync('src/testing/released/1.0.0.db', file);
  const { repository, database } = await openFile(file);
  await database.verify();
  expect(await repository.page('', 'all', 0)).toEqual(released.records);
  expect(await repository.recentLocations()).toEqual(released.recentLocations);
  for (const record of released.records) {
    expect(await repository.find(record.barcode, record.location)).toEqual(record);
    expect(await repository.page(record.barcode, 'all', 0)).toContainEqual(record);
  }
});
