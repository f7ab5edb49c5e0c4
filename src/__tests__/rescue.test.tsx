import { existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

import { act } from '@testing-library/react-native';

import { StorageError } from '@/core/storage/storageError';
import { noteFailure } from '@/services/settingsStore';
import { openStocktake, rescueStocktake } from '@/services/stocktake';
import * as app from '@/testing/app/counter';
import { phone } from '@/testing/app/phone';
import { leavesOf, zeroLeaf } from '@/testing/damage';
import { variedCounts } from '@/testing/stockFile';

async function launchDamaged(name = 'records_identity') {
  await app.seed(variedCounts(2000));
  await app.launch();
  await app.restart(() => zeroLeaf(app.databaseFile(), name, 3));
  const bytes = readFileSync(app.databaseFile());
  await app.wait(2000);
  return () => readFileSync(app.databaseFile()).equals(bytes);
}

test('a damaged index is rescued whole, and its file is kept untouched until Clear', async () => {
  const isUntouched = await launchDamaged();
  await app.tap('Rescue counts');
  expect([app.shows('2,000 records rescued'), app.shows(/^None is missing/)]).toEqual([true, true]);
  await app.tap('Continue');
  await app.start();
  await app.play(['scan ABCD⏎', 'tap 1 Done']);
  await app.restart();
  await app.wait(2000);
  expect([app.shows('2,001 records'), isUntouched()]).toEqual([true, true]);

  await app.play(['tap Menu About']);
  expect(app.shows(/^The file of counts was damaged/)).toBe(true);
  await app.play(['tap Back Menu Clear_All_Data', 'keys CLEAR⏎']);
  expect(existsSync(app.databaseFile())).toBe(false);
  const folder = dirname(app.databaseFile());
  const left = readdirSync(folder).map((name) => readFileSync(`${folder}/${name}`, 'latin1'));
  expect(left.join()).not.toMatch(/SKU-|ABCD/);
  await app.restart();
  expect(app.shows('0 records')).toBe(true);
});

test('a rescue that cannot read everything says so, on Count and Share, until Clear', async () => {
  await launchDamaged('records');
  await app.tap('Rescue counts');
  expect(app.shows(/^1,9\d\d records rescued/)).toBe(true);
  await app.tap('Continue');
  await app.restart();
  const lost = 2000 - (await (await openStocktake()).repository.summary('all')).records;
  const saysSo = () =>
    app.shows(`At least ${lost} counts are missing`) && app.shows(/^Check Aisle \d/);
  expect(saysSo()).toBe(true);
  await app.goTo('Share');
  expect(saysSo()).toBe(true);
  await app.play(['tap Menu Clear_All_Data', 'keys CLEAR⏎']);
  expect(app.shows(/missing/)).toBe(false);
  await app.play(['tap Menu About']);
  expect(app.shows('Last storage failure')).toBe(false);
});

test('with nothing readable, the app says so and starts afresh', async () => {
  writeFileSync(app.databaseFile(), 'not a database'.repeat(999));
  await app.launch();
  await app.tap('Rescue counts');
  expect([app.shows('No counts could be read'), app.shows(/file is kept/)]).toEqual([true, true]);
  await app.tap('Continue');
  expect(app.shows('0 records')).toBe(true);
});

test.each([
  [
    'runs out of room',
    /^INSERT INTO records/,
    () => Promise.reject(new Error('database or disk is full')),
  ],
  ['is interrupted', /FROM places ORDER BY/, () => new Promise(() => {})],
])('a rescue that %s loses nothing', async (_, statement, halt) => {
  const isUntouched = await launchDamaged();
  phone.beforeSql = (source) => statement.test(source) && halt();
  await app.tap('Rescue counts');
  expect(app.shows(/rescued$/)).toBe(false);
  await app.restart(() => (phone.beforeSql = async () => {}));
  await app.play(['tap Rescue_counts Continue']);
  expect([app.shows('2,000 records'), isUntouched()]).toEqual([true, true]);
});

test('a rescue whose marker cannot be made says that it did not finish', async () => {
  await launchDamaged();
  phone.cannotCreateFiles = true;
  await app.tap('Rescue counts');
  phone.cannotCreateFiles = false;
  expect(app.shows('The rescue did not finish')).toBe(true);
  await app.play(['tap Rescue_counts Continue']);
  expect(app.shows('2,000 records')).toBe(true);
});

test('two requests at once make one rescue', async () => {
  await launchDamaged();
  const reports = await Promise.all([rescueStocktake(), rescueStocktake()]);
  expect(reports).toEqual(Array(2).fill({ records: 2000, loss: null }));
});

test('a rescue repeats an earlier loss, and does not say that none is missing', async () => {
  await app.seed(variedCounts(2003));
  await app.launch();
  await app.restart(async () => {
    rmSync(app.databaseFile());
    await app.seed(variedCounts(2000));
    await zeroLeaf(app.databaseFile(), 'records_identity', 3);
  });
  await app.wait(2000);
  await app.tap('Rescue counts');
  expect([app.shows(/^At least 3 counts/), app.shows(/None is missing/)]).toEqual([true, false]);
});

test.each([
  ['a record', "UPDATE records SET format = '?' WHERE seq = 2"],
  ['a count', "INSERT INTO journal VALUES (9, 'A', 'A', 'qr', 9, '[]', '[]')"],
  ['a place', "UPDATE places SET name = 'Other'"],
])('damage found in %s is offered for rescue straight after a restart', async (_, harm) => {
  await app.seed(variedCounts(3));
  await app.launch();
  const { database, settings } = await openStocktake();
  await database.run((sql) => sql.script(harm));
  await act(async () => noteFailure(settings, new StorageError('damaged')));
  await app.restart();
  expect([app.shows('Rescue counts'), app.shows('Start Counting')]).toEqual([true, false]);
});

test('a note of damage does not lock out a file that is sound', async () => {
  await launchDamaged();
  await app.restart(async () => {
    rmSync(app.databaseFile());
    await app.seed(variedCounts(2000));
  });
  expect(app.shows('2,000 records')).toBe(true);
  expect((await openStocktake()).settings.get().mayBeDamaged).toBe(false);
});

test.each([
  [60, /Update the app/],
  [18, /Nothing has been deleted/],
])(
  'with byte %d of the header wrong, Rescue comes second, and leaves the file as it is',
  async (at, advice) => {
    await app.seed(variedCounts(3));
    await app.launch();
    let bytes;
    await app.restart(() =>
      writeFileSync(
        app.databaseFile(),
        (bytes = readFileSync(app.databaseFile()).fill(9, at, at + 1)),
      ),
    );
    expect([app.shows(advice), app.shows('Try Again')]).toEqual([true, true]);
    await app.play(['tap Rescue_counts Continue']);
    expect([app.shows('3 records'), app.shows(/missing/)]).toEqual([true, false]);
    expect(readFileSync(app.databaseFile()).equals(bytes)).toBe(true);
  },
);

test('a recount that meets damage is named', async () => {
  await app.launch();
  await app.start('Bay');
  await app.play(['scan ABCD⏎', 'tap 1 Done', 'scan ABCD⏎']);
  await (
    await openStocktake()
  ).database.run((sql) => sql.script('ALTER TABLE journal RENAME undone TO undona'));
  await app.play(['tap 7 Done Rescue_counts']);
  expect([app.shows('ABCD × 7 in Bay'), app.shows(/None is missing/)]).toEqual([true, false]);
});

describe('killed with three saves still in the log', () => {
  const log = () => app.databaseFile('stocktake.db-wal');
  const readFiles = () => [readFileSync(app.databaseFile()), readFileSync(log())];

  async function relaunch(spoil) {
    await app.seed(variedCounts(2000));
    await app.launch();
    await app.start('Bay');
    for (const code of ['AAAA', 'BBBB', 'CCCC'])
      await app.play([`scan ${code}⏎`, 'tap 1 Done'], 500);
    const files = readFiles();
    await app.restart(async () => {
      await spoil(files);
      writeFileSync(app.databaseFile(), files[0]);
      writeFileSync(log(), files[1]);
    });
    return files;
  }

  test.each([
    ['one bit of the log is wrong', (files) => (files[1][100] ^= 1), '3'],
    ['the file is emptied', (files) => files.fill(Buffer.alloc(0)), '2,003'],
  ])('if %s, the loss is named', async (_, spoil, lost) => {
    await relaunch(spoil);
    expect([app.shows(`At least ${lost} counts are missing`), app.shows(/^Check Bay/)]).toEqual([
      true,
      true,
    ]);
    await app.tap('Dismiss');
    await app.restart();
    expect([app.shows(/records?$/), app.shows(/missing/)]).toEqual([true, false]);
  });

  test('a rescue reads them, and rewrites neither file', async () => {
    const files = await relaunch(async ([bytes]) => {
      const [start] = await leavesOf(app.databaseFile(), 'records_dates');
      bytes.fill(0, start, start + 100);
    });
    await app.wait(2000);
    await app.play(['tap Rescue_counts Continue']);
    expect([app.shows('2,003 records'), app.shows(/missing/)]).toEqual([true, false]);
    expect(readFiles().map((bytes, i) => bytes.equals(files[i]))).toEqual([true, true]);
  });
});

test('the file is checked, and the log emptied, only while storage is quiet', async () => {
  await app.seed(variedCounts(20_000));
  await app.launch();
  await app.start();
  const statements = [];
  phone.beforeSql = async (source) => void statements.push(source);
  const upkeep = () => [/INDEXED BY/, /wal_checkpoint/].map((sign) => sign.test(statements.join()));
  for (let n = 0; n < 8; n++) await app.play([`scan SKU-${n}⏎`, 'tap 1 Done'], 100);
  expect(upkeep()).toEqual([false, false]);
  await app.wait(12_000);
  expect([upkeep(), readFileSync(app.databaseFile('stocktake.db-wal')).length]).toEqual([
    [true, true],
    0,
  ]);
});

test('About names the cause of a file that would not open', async () => {
  phone.beforeSql = () => Promise.reject(new Error('Could not open database'));
  await app.launch();
  await app.restart(() => (phone.beforeSql = async () => {}));
  await app.play(['tap Menu About']);
  expect(app.shows(/^The device could not read or write/)).toBe(true);
});

test('About names the cause of a failed save, and nothing that was counted', async () => {
  await app.launch();
  await app.start('Aisle 3');
  phone.beforeSql = (source, bindings) =>
    /^INSERT/.test(source) && Promise.reject(new Error(`disk I/O error: ${bindings}`));
  await app.play([`scan ${app.EAN}⏎`, 'tap 1 Done']);
  await app.restart();
  await app.play(['tap Menu About']);
  expect([app.shows(/^The device could not read or write/), app.shows(/50123|Aisle/)]).toEqual([
    true,
    false,
  ]);
});
