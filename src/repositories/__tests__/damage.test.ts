import { copyFileSync, readFileSync, statSync, truncateSync } from 'node:fs';

import * as fc from 'fast-check';

import { locationKey } from '@/core/records/location';
import { checkInSteps } from '@/db/integrity';
import { rescueInto } from '@/repositories/sqlite/rescue';
import { leavesOf, PAGE_BYTES, rewrite, zeroLeaf } from '@/testing/damage';
import { openFile, rawSql } from '@/testing/nodeSql';
import { createScratch } from '@/testing/scratch';
import { variedCounts, writeFirstReleaseFile, writeStockFile } from '@/testing/stockFile';

const COUNTS = variedCounts(2000);
const scratch = createScratch();
const sound = scratch.file();
afterAll(scratch.remove);

beforeAll(async () => {
  await writeStockFile(sound, COUNTS.slice(0, -20));
  const { repository, database } = await openFile(sound);
  for (const count of COUNTS.slice(-20)) await repository.upsert(count);
  await repository.rememberLocation('Aisle 1');
  await database.close();
});

let file;
beforeEach(() => copyFileSync(sound, (file = scratch.file())));

const essence = (rows) =>
  rows.map((r) => `${r.barcode} ${locationKey(r.location)} ${r.quantity}`).sort();

const missing = (wanted, from) => wanted.filter((row) => !from.includes(row));

async function exported(repository) {
  const rows = [];
  await repository.exportRows('all', (batch) => rows.push(...batch));
  return essence(rows);
}

async function rescue() {
  const before = readFileSync(file);
  const { database, repository } = await openFile(':memory:');
  const damaged = rawSql(file);
  const report = await rescueInto(database, damaged, null);
  await damaged.close();
  expect(readFileSync(file).equals(before)).toBe(true);
  const result = {
    records: report.records,
    complete: report.loss === null,
    rows: await exported(repository),
    recent: await repository.recentLocations(),
  };
  await database.close();
  return result;
}

test.each(['records_identity', 'records_id', 'records_dates', 'records_spellings'])(
  'a zeroed page of %s is found in steps, and every record is rescued',
  async (index) => {
    await zeroLeaf(file, index, 3);
    const { database } = await openFile(file);
    await expect(checkInSteps(database.run)).rejects.toMatchObject({ fault: 'damaged' });
    await database.close();
    expect(await rescue()).toEqual({
      records: 2000,
      complete: true,
      rows: essence(COUNTS),
      recent: ['Aisle 1'],
    });
  },
);

test('zeroed pages of the table cost only their own rows', async () => {
  const leaves = await leavesOf(file, 'records');
  const lost = [leaves[0], leaves[20], leaves[22], leaves.at(-1)];
  const rowsLost = lost.reduce((sum, at) => sum + readFileSync(file).readUInt16BE(at + 3), 0);
  rewrite(file, (bytes) => lost.forEach((at) => bytes.fill(0, at, at + PAGE_BYTES)));
  const { records, complete, rows } = await rescue();
  expect([records, complete]).toEqual([2000 - rowsLost, false]);
  expect(missing(rows, essence(COUNTS))).toEqual([]);
});

test('a file that is cut short gives up its first rows', async () => {
  truncateSync(file, 60 * PAGE_BYTES);
  const { records, complete } = await rescue();
  expect([records > 300, complete]).toEqual([true, false]);
});

test('a file with nothing readable gives nothing, and says that counts may be missing', async () => {
  rewrite(file, (bytes) => bytes.fill(7));
  expect(await rescue()).toMatchObject({ records: 0, complete: false });
});

test('a damaged file of the first release is rescued, twins and all', async () => {
  await writeFirstReleaseFile(file, COUNTS);
  await zeroLeaf(file, 'records_identity', 3);
  await expect(openFile(file)).rejects.toMatchObject({ fault: 'damaged' });
  expect(await rescue()).toMatchObject({ records: 2010, complete: true });
});

test('a wrong row number in the identity index never leads to another item', async () => {
  const count = COUNTS[999];
  const entry = Buffer.from(locationKey(count.location) + count.barcode);
  const leaves = await leavesOf(file, 'records_identity');
  rewrite(file, (bytes) => {
    const page = leaves.find((at) => bytes.subarray(at, at + PAGE_BYTES).includes(entry));
    bytes[bytes.indexOf(entry, page) + entry.length + 1] ^= 1;
  });
  for (const use of [(r) => r.upsert({ ...count, quantity: 999 }), exported]) {
    const { repository, database } = await openFile(file);
    await expect(use(repository)).rejects.toMatchObject({ fault: 'damaged' });
    await expect(repository.upsert(COUNTS[0])).rejects.toMatchObject({ fault: 'damaged' });
    await database.close();
  }
  expect(await rescue()).toMatchObject({ complete: true, rows: essence(COUNTS) });
});

test('after random damage, counting and exporting are right, or the rescue is offered', async () => {
  const offset = fc.noBias(fc.nat(statSync(sound).size - 1));
  const harm = fc.tuple(offset, fc.noBias(fc.nat(9)), fc.noBias(fc.nat(COUNTS.length - 1)));
  let rescues = 0;
  for (const [at, kind, first] of fc.sample(harm, Number(process.env.DAMAGES ?? 60))) {
    copyFileSync(sound, file);
    const page = at - (at % PAGE_BYTES);
    rewrite(file, (bytes) => {
      if (kind < 8) bytes[at] ^= 1 << kind;
      else bytes.fill(kind === 8 ? 0 : at, kind === 8 ? page : at, page + PAGE_BYTES);
    });

    const expected = [...COUNTS];
    const outcome = await openFile(file)
      .then(async ({ repository, database }) => {
        try {
          for (let n = first % 100; n < COUNTS.length; n += 100) {
            await repository.upsert({ ...COUNTS[n], quantity: 777 });
            expected[n] = { ...COUNTS[n], quantity: 777 };
          }
          return await exported(repository);
        } finally {
          await database.close();
        }
      })
      .catch((error) => error.fault);

    if (outcome !== 'damaged') {
      expect([at, kind, outcome]).toEqual([at, kind, essence(expected)]);
      continue;
    }
    rescues += 1;
    const { complete, rows } = await rescue();
    if (complete) expect([at, kind, missing(essence(expected), rows)]).toEqual([at, kind, []]);
  }
  expect(rescues).toBeGreaterThan(20);
});
