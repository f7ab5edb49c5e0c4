import { randomUUID } from 'node:crypto';
import { copyFileSync } from 'node:fs';

import { checkDigit, withoutEanPadding } from '@/core/barcode/gtin';
import { locationKey } from '@/core/records/location';
import type { Count, StoredRecord } from '@/core/records/record';
import { fold } from '@/core/text';
import { inTransaction } from '@/db/sql';
import { fillWith } from '@/repositories/sqlite/records';

import { openFile, rawSql } from './nodeSql';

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

/** Records a second apart, the last of them at `until`. */
function recordsOf(counts: Count[], until: number): StoredRecord[] {
  return counts.map((count, n) => {
    const at = new Date(until - (counts.length - 1 - n) * 1000).toISOString();
    return {
      ...count,
      id: randomUUID(),
      seq: n + 1,
      twin: 0,
      createdAt: at,
      updatedAt: at,
      timesCounted: 1,
    };
  });
}

/** Writes counts with the shipped SQL into a self-contained database file. Its journal is empty. */
export async function writeStockFile(
  file: string,
  counts: Count[],
  until = Date.now() - 1000,
): Promise<void> {
  const { sql } = await openFile(file);
  await inTransaction(sql, () => fillWith(sql, recordsOf(counts, until)));
  await sql.script('PRAGMA journal_mode = DELETE');
  await sql.close();
}

/** A file that release 1.0.0 wrote, with more counts added under that release's keys. */
export async function writeFirstReleaseFile(file: string, counts: Count[]): Promise<void> {
  copyFileSync('src/testing/released/1.0.0-spellings.db', file);
  const sql = rawSql(file);
  await inTransaction(sql, async () => {
    for (const { id, barcode, format, location, quantity, createdAt } of recordsOf(
      counts,
      Date.UTC(2027, 0, 1),
    )) {
      await sql.query('INSERT INTO records VALUES (NULL, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, 1)', [
        ...[id, barcode, withoutEanPadding(barcode), fold(barcode), format],
        ...[location, locationKey(location), quantity, createdAt, createdAt],
      ]);
    }
  });
  await sql.script('PRAGMA journal_mode = DELETE');
  await sql.close();
}

/** A file that release 1.1.0 wrote, with more counts added after those in its journal. */
export async function writeSecondReleaseFile(file: string, counts: Count[]): Promise<void> {
  await writeStockFile(`${file}-more`, counts);
  copyFileSync('src/testing/released/1.1.0-mended.db', file);
  const sql = rawSql(file);
  await sql.query('ATTACH ? AS more', [`${file}-more`]);
  await sql.script(
    `UPDATE more.records SET seq = seq + 1000000; INSERT INTO records SELECT * FROM more.records;
     PRAGMA journal_mode = DELETE`,
  );
  await sql.close();
}
