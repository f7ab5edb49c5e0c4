import { mkdirSync, readdirSync } from 'node:fs';
import { basename, join } from 'node:path';

import { exportAndShare, exportToFolder } from '@/services/export/exportCounts';
import { openStocktake } from '@/services/stocktake';
import * as app from '@/testing/app/counter';
import { phone } from '@/testing/app/phone';

const countsIn = (location, size) =>
  Array.from({ length: size }, (_, n) => ({
    barcode: `SKU-${n}`,
    format: 'code128',
    location,
    quantity: n,
  }));

beforeEach(() => app.seed([...countsIn('Aisle 1', 2500), ...countsIn('Backroom', 3)]));

test.each([
  ['all', 2503],
  [{ only: 'Backroom' }, 3],
])('an export of %j gives its file’s name and rows', async (location, rows) => {
  const outcome = await exportAndShare(await openStocktake(), location);
  const [{ uri, text }] = phone.shared;
  expect(outcome).toEqual({ status: 'shared', fileName: basename(uri), rows });
  expect(text.trim().split('\r\n')).toHaveLength(1 + rows);
});

app.on('android', () => {
  test('so does an export to a folder', async () => {
    phone.pickedFolder = join(phone.folder, 'Documents');
    mkdirSync(phone.pickedFolder);
    const outcome = await exportToFolder(await openStocktake(), { only: 'Backroom' });
    const [fileName] = readdirSync(phone.pickedFolder);
    expect(outcome).toEqual({ status: 'saved', fileName, rows: 3 });
  });
});
