import { readFileSync, writeFileSync } from 'node:fs';

import { readValue } from '@/db/sql';
import { openFile, rawSql } from '@/testing/nodeSql';
import { createScratch } from '@/testing/scratch';
import { variedCounts, writeStockFile } from '@/testing/stockFile';

const scratch = createScratch();
afterAll(scratch.remove);

let file;
beforeEach(async () => {
  file = scratch.file();
  await writeStockFile(file, variedCounts(2000));
  await (await openFile(file)).database.close();
});

async function alter(source) {
  const sql = rawSql(file);
  await sql.script(source);
  await sql.close();
}

test('commits are durable', async () => {
  const { sql } = await openFile(file);
  expect(await readValue(sql, 'PRAGMA journal_mode')).toBe('wal');
  expect(await readValue(sql, 'PRAGMA synchronous')).toBe(2);
  expect(await readValue(sql, 'PRAGMA fullfsync')).toBe(1);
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
])('a file %s is refused as %s, and left untouched', async (_, fault, spoil) => {
  await spoil();
  const before = readFileSync(file);
  await expect(openFile(file)).rejects.toMatchObject({ fault });
  expect(readFileSync(file).equals(before)).toBe(true);
});

test.each(['SELECT nothing FROM records', 'INSERT INTO records SELECT * FROM records'])(
  'the mistake "%s" is not taken for damage',
  async (source) => {
    const { database, repository } = await openFile(file);
    await expect(database.run((sql) => sql.query(source))).rejects.toMatchObject({
      fault: 'unknown',
    });
    expect((await repository.summary('all')).records).toBe(2000);
  },
);

test('a column whose name has changed is', async () => {
  await alter('ALTER TABLE records RENAME created_at TO bReated_at');
  const { repository } = await openFile(file);
  await expect(repository.page('', 'all', 0)).rejects.toMatchObject({ fault: 'damaged' });
});
