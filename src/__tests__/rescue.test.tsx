import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

import * as app from '@/testing/app/counter';
import { phone } from '@/testing/app/phone';
import { zeroLeaf } from '@/testing/damage';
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

test('a rescue that cannot read everything says so', async () => {
  await launchDamaged('records');
  await app.tap('Rescue counts');
  expect([app.shows(/^1,9\d\d records rescued/), app.shows(/may be missing/)]).toEqual([
    true,
    true,
  ]);
});

test('with nothing readable, the app says so and starts afresh', async () => {
  writeFileSync(app.databaseFile(), 'not a database'.repeat(999));
  await app.launch();
  await app.tap('Rescue counts');
  expect(app.shows('No counts could be read')).toBe(true);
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
  await app.wait(2000);
  await app.play(['tap Rescue_counts Continue']);
  expect([app.shows('2,000 records'), isUntouched()]).toEqual([true, true]);
});

test('a newer version’s file is not offered for rescue', async () => {
  await app.seed(variedCounts(3));
  writeFileSync(app.databaseFile(), readFileSync(app.databaseFile()).fill(99, 63, 64));
  await app.launch();
  expect([app.shows(/newer version/), app.shows('Rescue counts')]).toEqual([true, false]);
});

test('counting and Review do not wait for the check of the file', async () => {
  await app.seed(variedCounts(20_000));
  const statements = [];
  phone.beforeSql = async (source) => void statements.push(source);
  await app.launch();
  await app.start();
  await app.show(app.EAN);
  await app.finish(1);
  await app.review();
  const checks = () =>
    statements.filter((source) => /_check/.test(source) && /^PRAGMA/.test(source));
  expect([app.rows().length > 0, checks()]).toEqual([true, []]);
  await app.wait(10_000);
  expect(checks()).not.toEqual([]);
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
