import { checkDigit } from '@/core/gtin';
import { applyCount, type Count } from '@/core/record';
import { inTransaction } from '@/db/sql';
import { upsertRecord } from '@/repositories/sqliteRecords';

import { nodeStamps, openFile } from './nodeSql';

const AREAS = ['Aisle', 'Backroom', 'Étagère', 'Склад', 'Cold store'];

/** The nth of an endless list of distinct counts, with scattered barcodes of mixed kinds. */
export function variedCount(n: number): Count {
  const scattered = String((n * 2_654_435_761) % 2 ** 32).padStart(10, '0');
  const gtin = (body: string): string => body + checkDigit(body);
  const labels = [
    { barcode: gtin(`50${scattered}`), format: 'ean13' },
    { barcode: gtin(`0${scattered}`), format: 'upca' },
    { barcode: `SKU-${Number(scattered).toString(36).toUpperCase()}`, format: 'code128' },
  ] as const;
  const place = Math.floor(n / 7) % 201;
  return {
    ...(labels[n % 3] ?? labels[0]),
    location: place === 200 ? null : `${AREAS[place % AREAS.length]} ${Math.floor(place / 5) + 1}`,
    quantity: (n * 37) % 240,
  };
}

export function variedCounts(size: number): Count[] {
  return Array.from({ length: size }, (_, n) => variedCount(n));
}

/** Writes counts with the shipped SQL, a second apart, into a self-contained database file. */
export async function writeStockFile(file: string, counts: Count[]): Promise<void> {
  const { sql } = await openFile(file);
  let time = Date.now() - counts.length * 1000;
  const stamps = { ...nodeStamps, now: () => new Date((time += 1000)).toISOString() };
  await inTransaction(sql, async () => {
    for (const count of counts) await upsertRecord(sql, applyCount(null, count, stamps));
  });
  await sql.execAsync('PRAGMA journal_mode = DELETE');
  await sql.closeAsync();
}
