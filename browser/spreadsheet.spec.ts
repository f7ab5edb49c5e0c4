import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { parse } from 'csv-parse/sync';

import { cases } from '@/testing/cases/csv.json';
import { createScratch } from '@/testing/scratch';

import { expect, test } from './fixtures';
import { databaseOf } from './support/storage';

const FORMULAS = [
  '=6*7',
  'x;=6*7;y',
  'x,=6*7,y',
  'x; =6*7;',
  'x;"=6*7";y',
  '";=6*7;"',
  '"&6*7&"',
  '0,+6*7,',
];
const VALUES = [
  '123456789012345',
  '1e5',
  '2027-01-06',
  '1/2',
  '12:30',
  '5%',
  'TRUE',
  '1,000',
  "'7",
  'MAR1',
];
const TEXTS = [...cases.map((c) => c.barcode), ...FORMULAS, ...VALUES];

/** The import dialog's defaults, up to its last box, "Evaluate formulas". */
const DIALOG = '44,34,76,1,,0,false,false,false,false,false,0';

/** The cells that LibreOffice shows, having opened a file as comma-separated. */
function openInCalc(text, evaluate = true) {
  const scratch = createScratch();
  const file = join(scratch.folder, 'export.csv');
  writeFileSync(file, text);
  execFileSync('soffice', [
    `-env:UserInstallation=${pathToFileURL(scratch.folder)}/profile`,
    '--headless',
    `--infilter=Text - txt - csv (StarCalc):${DIALOG},${evaluate}`,
    '--convert-to',
    'csv:Text - txt - csv (StarCalc):44,34,76',
    '--outdir',
    join(scratch.folder, 'shown'),
    file,
  ]);
  const shown = readFileSync(join(scratch.folder, 'shown', 'export.csv'));
  scratch.remove();
  return parse(shown, { bom: true }).slice(1);
}

test.beforeEach(async ({ counter }) => {
  const counts = TEXTS.map((text, quantity) => ({
    barcode: text,
    location: text,
    format: 'qr',
    quantity,
  }));
  await counter.open(await databaseOf(counts));
  await counter.goTo('Share');
});

test('with Evaluate formulas, Calc shows every barcode and location exactly', async ({
  counter,
}) => {
  const rows = openInCalc((await counter.export()).text).sort((a, b) => a[2] - b[2]);
  expect(rows.map((row) => row.slice(0, 2))).toEqual(TEXTS.map((text) => [text, text]));
});

test('without it, Calc shows the wrapper, but runs nothing and loses no zero', async ({
  counter,
}) => {
  const { text } = await counter.export();
  const texts = (rows) => rows.map((row) => row.slice(0, 2));
  const shown = texts(openInCalc(text, false));
  expect(shown).toEqual(texts(parse(text, { bom: true }).slice(1)));
  expect(shown.flat()).toContain('="036000291452"');
});

test('nothing runs when the file is opened with the other delimiter', async ({ counter, page }) => {
  await page.getByRole('radio', { name: 'Semicolon' }).click();
  const { text } = await counter.export();
  for (const evaluate of [true, false]) {
    const cells = openInCalc(text, evaluate).flat();
    expect(cells.length).toBeGreaterThanOrEqual(TEXTS.length);
    expect(cells).not.toContain('42');
  }
});

test('without protection the same spreadsheet does drop zeros and run formulas', async ({
  counter,
  page,
}) => {
  await page.getByRole('switch', { name: 'Protect for spreadsheets' }).click();
  const cells = openInCalc((await counter.export()).text).map(([barcode]) => barcode);
  expect(cells).toEqual(expect.arrayContaining(['36000291452', '42']));
});
