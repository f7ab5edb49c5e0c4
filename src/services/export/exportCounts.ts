import { exportFileName } from '@/core/export/csv';
import type { LocationFilter } from '@/core/records/location';
import type { ExportOutcome } from '@/core/storage/outcomes';
import { attempt, type StorageError } from '@/core/storage/storageError';
import { folderPicker, removeExports, saveExport } from '@/services/device/exportFiles';
import { noteFailure } from '@/services/settingsStore';
import type { Stocktake } from '@/services/stocktake';

import { buildCsv, type FileBytes } from './buildCsv';

/** The app that received an export may read it later, but not this much later. */
const EXPORT_IN_USE_MS = 24 * 60 * 60 * 1000;

export async function removeOldExports(): Promise<void> {
  await attempt(() => removeExports(Date.now() - EXPORT_IN_USE_MS));
}

function csvOf({ repository, settings }: Stocktake, location: LocationFilter): Promise<FileBytes> {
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
  const file = await attempt(async () =>
    saveExport(exportFileName(new Date()), await csvOf(stocktake, location)),
  );
  if (!file.ok) return notSaved(stocktake, file.error);
  const shared = await attempt(file.value.share);
  return shared.ok ? { status: 'shared' } : { status: 'not-shared', error: shared.error };
}

export async function exportToFolder(
  stocktake: Stocktake,
  location: LocationFilter,
): Promise<ExportOutcome> {
  const outcome = await attempt(async (): Promise<ExportOutcome> => {
    const folder = await folderPicker()?.();
    if (!folder) return { status: 'cancelled' };
    const fileName = folder.save(exportFileName(new Date()), await csvOf(stocktake, location));
    return { status: 'saved', fileName };
  });
  return outcome.ok ? outcome.value : notSaved(stocktake, outcome.error);
}
