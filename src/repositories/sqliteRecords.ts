import { barcodeKey } from '@/core/barcode';
import { locationKey, type Location, type LocationFilter } from '@/core/location';
import type { CountRecord, ExportRow, Summary } from '@/core/record';
import { PAGE_SIZE, searchTerms } from '@/core/search';
import { fold } from '@/core/text';
import { readValue, type Bindings, type Sql } from '@/db/sql';

const EXPORT_BATCH_SIZE = 1000;

const EXPORT_COLUMNS = 'barcode, location, quantity, format, updated_at AS updatedAt';
const SELECT_RECORDS = `SELECT id, ${EXPORT_COLUMNS}, created_at AS createdAt,
  times_counted AS timesCounted FROM records`;

type Condition = [clause: string, bindings: Bindings];
const ALWAYS: Condition = ['1', []];

function within(filter: LocationFilter): Condition {
  return filter === 'all' ? ALWAYS : ['location_key = ?', [locationKey(filter.only)]];
}

function matching(query: string): Condition {
  const { part, wholeBarcodeKey } = searchTerms(query);
  if (part === '') return ALWAYS;
  const pattern = `%${part.replace(/[%_\\]/g, '\\$&')}%`;
  return [
    `(barcode_folded LIKE ? ESCAPE '\\' OR location_key LIKE ? ESCAPE '\\' OR barcode_key = ?)`,
    [pattern, pattern, wholeBarcodeKey],
  ];
}

async function selectOne(sql: Sql, [clause, bindings]: Condition): Promise<CountRecord | null> {
  const rows = await sql.getAllAsync<CountRecord>(`${SELECT_RECORDS} WHERE ${clause}`, bindings);
  return rows[0] ?? null;
}

export function selectById(sql: Sql, id: string): Promise<CountRecord | null> {
  return selectOne(sql, ['id = ?', [id]]);
}

export function selectByIdentity(
  sql: Sql,
  barcode: string,
  location: Location,
): Promise<CountRecord | null> {
  const keys = [locationKey(location), barcodeKey(barcode)];
  return selectOne(sql, ['location_key = ? AND barcode_key = ?', keys]);
}

export function selectPage(
  sql: Sql,
  query: string,
  location: LocationFilter,
  offset: number,
): Promise<CountRecord[]> {
  const [place, placeBindings] = within(location);
  const [match, matchBindings] = matching(query);
  return sql.getAllAsync(
    `${SELECT_RECORDS} WHERE ${place} AND ${match}
     ORDER BY updated_at DESC, seq DESC LIMIT ${PAGE_SIZE} OFFSET ?`,
    [...placeBindings, ...matchBindings, offset],
  );
}

export async function selectSummary(sql: Sql, location: LocationFilter): Promise<Summary> {
  const [clause, bindings] = within(location);
  const from = `FROM records WHERE ${clause}`;
  const total = location === 'all' ? 'SELECT records FROM totals' : `SELECT count(*) ${from}`;
  return {
    records: await readValue(sql, total, bindings),
    lastSavedAt: await readValue(sql, `SELECT max(updated_at) ${from}`, bindings),
  };
}

export async function selectLocations(sql: Sql): Promise<Location[]> {
  const rows = await sql.getAllAsync<{ location: Location }>(
    `SELECT location FROM records
     WHERE seq IN (SELECT min(seq) FROM records GROUP BY location_key) ORDER BY location_key`,
    [],
  );
  return rows.map((row) => row.location);
}

/** Sorts once, then fetches in batches, so that no single step holds up the screen. */
export async function selectForExport(
  sql: Sql,
  location: LocationFilter,
  take: (batch: ExportRow[]) => void,
): Promise<void> {
  const [clause, bindings] = within(location);
  await sql.execAsync('DROP TABLE IF EXISTS temp.export_order');
  await sql.runAsync(
    `CREATE TEMP TABLE export_order AS
     SELECT seq FROM records WHERE ${clause} ORDER BY location_key, barcode`,
    bindings,
  );
  for (let done = 0; ; done += EXPORT_BATCH_SIZE) {
    const batch = await sql.getAllAsync<ExportRow>(
      `SELECT ${EXPORT_COLUMNS} FROM export_order CROSS JOIN records USING (seq)
       WHERE export_order.rowid > ? ORDER BY export_order.rowid LIMIT ${EXPORT_BATCH_SIZE}`,
      [done],
    );
    if (batch.length === 0) return;
    take(batch);
  }
}

/** One statement, and so one commit, whether the record is new or not. */
export async function upsertRecord(sql: Sql, record: CountRecord): Promise<void> {
  await sql.runAsync(
    `INSERT INTO records (id, barcode, barcode_key, barcode_folded, format, location,
       location_key, quantity, created_at, updated_at, times_counted)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (location_key, barcode_key) DO UPDATE SET quantity = excluded.quantity,
       updated_at = excluded.updated_at, times_counted = excluded.times_counted`,
    [
      record.id,
      record.barcode,
      barcodeKey(record.barcode),
      fold(record.barcode),
      record.format,
      record.location,
      locationKey(record.location),
      record.quantity,
      record.createdAt,
      record.updatedAt,
      record.timesCounted,
    ],
  );
}

export async function updateRecord(sql: Sql, record: CountRecord): Promise<void> {
  await sql.runAsync(
    `UPDATE records SET quantity = ?, location = ?, location_key = ?, updated_at = ?
     WHERE id = ?`,
    [record.quantity, record.location, locationKey(record.location), record.updatedAt, record.id],
  );
}

export async function deleteRecord(sql: Sql, id: string): Promise<void> {
  await sql.runAsync('DELETE FROM records WHERE id = ?', [id]);
}

/** Needs a transaction around it. With the trigger in place, SQLite would delete row by row. */
export async function deleteAllRecords(sql: Sql): Promise<void> {
  const trigger = await readValue<string>(
    sql,
    "SELECT sql FROM sqlite_schema WHERE name = 'record_removed'",
  );
  await sql.execAsync(
    `DROP TRIGGER record_removed; DELETE FROM records; UPDATE totals SET records = 0; ${trigger}`,
  );
}
