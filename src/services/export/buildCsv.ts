import { csvHeader, csvLines, type CsvOptions } from '@/core/export/csv';
import type { LocationFilter } from '@/core/records/location';
import type { CountRepository } from '@/repositories/countRepository';

export type FileBytes = Uint8Array<ArrayBuffer>;

export interface CsvFile {
  bytes: FileBytes;
  /** Without the header. */
  rows: number;
}

/** Encoded a batch at a time so that the screen stays responsive. */
export async function buildCsv(
  repository: CountRepository,
  location: LocationFilter,
  options: CsvOptions,
): Promise<CsvFile> {
  const encoder = new TextEncoder();
  const parts = [encoder.encode(csvHeader(options))];
  let rows = 0;
  await repository.exportRows(location, (batch) => {
    parts.push(encoder.encode(csvLines(batch, options)));
    rows += batch.length;
  });

  const bytes = new Uint8Array(parts.reduce((size, part) => size + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return { bytes, rows };
}
