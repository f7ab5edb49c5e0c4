import { locationKey, type LocationFilter } from '@/core/records/location';
import type { ExportRow, StoredRecord } from '@/core/records/record';
import { PAGE_SIZE, searchTerms } from '@/core/records/search';
import type { Summary } from '@/core/records/totals';
import { isBarcodeIntact, isWellFormed } from '@/core/storage/wellFormed';
import { assertSound, checkWholeFile } from '@/db/integrity';
import { type Bindings, type Sql } from '@/db/sql';

import { RECORD_COLUMNS } from './records';

const EXPORT_BATCH_SIZE = 1000;

type Condition = [clause: string, bindings: Bindings];
const ALWAYS: Condition = ['1', []];

function within(filter: LocationFilter): Condition {
  return filter === 'all' ? ALWAYS : ['location_key = ?', [locationKey(filter.only)]];
}

const containing = (part: string): string => `%${part.replace(/[%_\\]/g, '\\$&')}%`;

function matching(query: string): Condition {
  const { part, joinedPart, wholeBarcodeKey } = searchTerms(query);
  if (part === '') return ALWAYS;
  const inBarcode = [...new Set([part, joinedPart])];
  const likes = ['location_key', ...inBarcode.map(() => 'barcode_folded')];
  return [
    `(${likes.map((column) => `${column} LIKE ? ESCAPE '\\' OR `).join('')}barcode_key = ?)`,
    [...[part, ...inBarcode].map(containing), wholeBarcodeKey],
  ];
}

export function selectPage(
  sql: Sql,
  query: string,
  location: LocationFilter,
  offset: number,
): Promise<StoredRecord[]> {
  const [place, placeBindings] = within(location);
  const [match, matchBindings] = matching(query);
  return sql.query(
    `SELECT ${RECORD_COLUMNS} FROM records WHERE ${place} AND ${match}
     ORDER BY seq DESC LIMIT ${PAGE_SIZE} OFFSET ?`,
    [...placeBindings, ...matchBindings, offset],
  );
}

export async function selectSummary(sql: Sql, location: LocationFilter): Promise<Summary> {
  const [clause, bindings] = within(location);
  const [row] = await sql.query<{ records: number; first: string | null; last: string }>(
    `SELECT (SELECT total(items) FROM places WHERE ${clause}) AS records,
       (SELECT min(updated_at) FROM records WHERE ${clause}) AS first,
       (SELECT max(updated_at) FROM records WHERE ${clause}) AS last`,
    [...bindings, ...bindings, ...bindings],
  );
  return {
    records: row?.records ?? 0,
    span: row?.first ? { first: row.first, last: row.last } : null,
  };
}

type KeyedRow = ExportRow & { itemKey: string; folded: string; placeKey: string };

/** A value that no longer fits its own key has been changed by damage. */
function withoutKeys(rows: KeyedRow[]): ExportRow[] {
  let place: Pick<KeyedRow, 'location' | 'placeKey'> | undefined;
  return rows.map(({ itemKey, folded, placeKey, ...row }) => {
    assertSound(
      isWellFormed(row) && isBarcodeIntact(row.barcode, itemKey, folded),
      'A record is not well formed',
    );
    if (place?.location !== row.location) {
      place = { location: row.location, placeKey: locationKey(row.location) };
    }
    assertSound(place.placeKey === placeKey, 'A location does not fit its key');
    return row;
  });
}

/** Sorts once, then fetches in batches, so that no single step holds up the screen. */
export async function selectForExport(
  sql: Sql,
  location: LocationFilter,
  take: (batch: ExportRow[]) => void,
): Promise<void> {
  const [clause, bindings] = within(location);
  await checkWholeFile(sql);
  await sql.script('DROP TABLE IF EXISTS temp.export_order; CREATE TEMP TABLE export_order (seq)');
  await sql.query(
    `INSERT INTO export_order SELECT seq FROM records WHERE ${clause}
       ORDER BY location_key, barcode`,
    bindings,
  );
  for (let done = 0; ; done += EXPORT_BATCH_SIZE) {
    const batch = await sql.query<KeyedRow>(
      `SELECT barcode, location, quantity, format, updated_at AS updatedAt,
           barcode_key AS itemKey, barcode_folded AS folded, location_key AS placeKey
         FROM export_order CROSS JOIN records USING (seq)
         WHERE export_order.rowid > ? ORDER BY export_order.rowid LIMIT ${EXPORT_BATCH_SIZE}`,
      [done],
    );
    if (batch.length === 0) return;
    take(withoutKeys(batch));
  }
}
