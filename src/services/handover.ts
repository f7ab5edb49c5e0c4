import { exportFileName } from '@/core/csv';
import type { LocationFilter } from '@/core/location';
import { faultOf } from '@/core/storageError';

import { buildCsv } from './buildCsv';
import { removeExports, saveExport } from './device/exportFiles';
import type { Stocktake } from './stocktake';

export type ExportOutcome = 'shared' | 'not-saved' | 'not-shared';
export type ClearOutcome = 'cleared' | 'nothing-deleted' | 'traces-remain';

/** The share sheet does not say whether it was cancelled, so that counts as shared too. */
export async function exportAndShare(
  { repository, settings }: Stocktake,
  location: LocationFilter,
): Promise<ExportOutcome> {
  const { csvDelimiter: delimiter, protectForSpreadsheets: protect } = settings.get();
  const file = await buildCsv(repository, location, { delimiter, protect })
    .then((bytes) => saveExport(exportFileName(new Date()), bytes))
    .catch(() => null);
  if (!file) return 'not-saved';
  return file.share().then(
    () => 'shared',
    () => 'not-shared',
  );
}

/** The database goes first: it is the step that can fail for lack of room, and it is atomic. */
export async function clearAllData(stocktake: Stocktake): Promise<ClearOutcome> {
  const fault = await stocktake.repository.clearAll().then(() => null, faultOf);
  if (fault && fault !== 'traces-remain') return 'nothing-deleted';
  const done = await Promise.all([
    stocktake.settings.change({ lastLocation: null }),
    removeExports().then(
      () => true,
      () => false,
    ),
  ]);
  await stocktake.counting.session.checkLastSave();
  return fault || done.includes(false) ? 'traces-remain' : 'cleared';
}
