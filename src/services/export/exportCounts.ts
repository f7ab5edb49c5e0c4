import { exportFileName } from '@/core/export/csv';
import type { ExportOutcome } from '@/core/export/outcome';
import type { LocationFilter } from '@/core/records/location';
import { attempt, type StorageError } from '@/core/storage/storageError';
import { folderPicker, removeExports, saveExport } from '@/services/device/exportFiles';
import { noteFailure } from '@/services/settingsStore';
import type { Stocktake } from '@/services/stocktake';

import { buildCsv, type CsvFile } from './buildCsv';

/** The app that received an export may read it later, but not this much later. */
const EXPORT_IN_USE_MS = 24 * 60 * 60 * 1000;

export async function removeOldExports(): Promise<void> {
  await attempt(() => removeExports(Date.now() - EXPORT_IN_USE_MS));
}

function csvOf({ repository, settings }: Stocktake, location: LocationFilter): Promise<CsvFile> {
  const { csvDelimiter: delimiter, protectForSpreadsheets: protect } = settings.get();
  return buildCsv(repository, location, { delimiter, protect });
}

function notSaved({ settings }: Stocktake, error: StorageError): ExportOutcome {
  noteFailure(settings, error);
  return { status: 'not-saved', error };
}

export async function exportAndShare(
  stocktake: Stocktake,
  location: LocationFilter,
): Promise<ExportOutcome> {
  await removeOldExports();
  const fileName = exportFileName(new Date());
  const saved = await attempt(async () => {
    const { bytes, rows } = await csvOf(stocktake, location);
    return { file: saveExport(fileName, bytes), rows };
  });
  if (!saved.ok) return notSaved(stocktake, saved.error);

  const { file, rows } = saved.value;
  const shared = await attempt(file.share);
  if (!shared.ok) return { status: 'not-shared', error: shared.error };
  return { status: 'shared', fileName, rows };
}

export async function exportToFolder(
  stocktake: Stocktake,
  location: LocationFilter,
): Promise<ExportOutcome> {
  const outcome = await attempt(async (): Promise<ExportOutcome> => {
    const folder = await folderPicker()?.();
    if (!folder) return { status: 'cancelled' };
    const { bytes, rows } = await csvOf(stocktake, location);
    const fileName = folder.save(exportFileName(new Date()), bytes);
    return { status: 'saved', fileName, rows };
  });
  return outcome.ok ? outcome.value : notSaved(stocktake, outcome.error);
}
