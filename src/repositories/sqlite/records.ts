import { barcodeKey } from '@/core/barcode/label';
import { locationKey, sameLocation, type Location } from '@/core/records/location';
import { isOfItem, type StoredRecord } from '@/core/records/record';
import { fold } from '@/core/text';
import { assertSound } from '@/db/integrity';
import { readValue, type Bindings, type Sql } from '@/db/sql';
import type { Place, Slot } from '@/repositories/tables';

export const RECORD_COLUMNS = `records.seq, records.id, barcode, twin, format, records.location,
  records.quantity, created_at AS createdAt, updated_at AS updatedAt, times_counted AS timesCounted`;

/**
 * An index only says where to look, and a damaged one can point at any row. So a row's own values
 * are read from the table and compared with what was asked for, and writes go by row number.
 */
export const rowWithId = (id: string): string => `(SELECT seq FROM records WHERE id = ${id})`;

export async function selectById(sql: Sql, id: string): Promise<StoredRecord | null> {
  const [record = null] = await sql.query<StoredRecord>(
    `SELECT ${RECORD_COLUMNS} FROM records WHERE seq = ${rowWithId('?')}`,
    [id],
  );
  assertSound(!record || record.id === id, 'The id index leads to another record');
  return record;
}

type SlotRow = StoredRecord & Omit<Slot, 'records' | 'place'> & Place;

export async function selectSlot(sql: Sql, barcode: string, location: Location): Promise<Slot> {
  const key = barcodeKey(barcode);
  const rows = await sql.query<SlotRow>(
    `SELECT ${RECORD_COLUMNS}, name, items, units, nextSeq, nextLineId
     FROM (SELECT (SELECT coalesce(max(seq), 0) + 1 FROM records) AS nextSeq,
                  (SELECT coalesce(max(id), 0) + 1 FROM journal) AS nextLineId)
     LEFT JOIN places ON places.location_key = ?
     LEFT JOIN records ON records.location_key = ? AND barcode_key = ?`,
    [locationKey(location), locationKey(location), key],
  );
  const records = rows
    .filter((row) => row.seq !== null)
    .map(({ name, items, units, nextSeq, nextLineId, ...record }) => record);
  const [first] = rows;
  assertSound(
    first && records.every((r) => isOfItem(r, key) && sameLocation(r.location, location)),
    'The identity index leads to another record',
  );
  const { name, items, units, nextSeq, nextLineId } = first;
  assertSound(items === null || sameLocation(name, location), 'A place has another name');
  return { records, place: items === null ? null : { name, items, units }, nextSeq, nextLineId };
}

export const STORED_COLUMNS = `seq, id, barcode, barcode_key, twin, barcode_folded, format, location,
  location_key, quantity, created_at, updated_at, times_counted`;

export const storedValues = (record: StoredRecord): Bindings => [
  record.seq,
  record.id,
  record.barcode,
  barcodeKey(record.barcode),
  record.twin,
  fold(record.barcode),
  record.format,
  record.location,
  locationKey(record.location),
  record.quantity,
  record.createdAt,
  record.updatedAt,
  record.timesCounted,
];

const VALUES = STORED_COLUMNS.replace(/\w+/g, '?');
const JSON_VALUES = STORED_COLUMNS.split(',').map((_, i) => `value ->> ${i}`);

export async function putRecord(sql: Sql, record: StoredRecord, over: StoredRecord): Promise<void> {
  await sql.query(`UPDATE records SET (${STORED_COLUMNS}) = (${VALUES}) WHERE seq = ?`, [
    ...storedValues(record),
    over.seq,
  ]);
}

/** Many new records in one statement. */
export async function insertRecords(sql: Sql, records: StoredRecord[]): Promise<void> {
  await sql.query(
    `INSERT INTO records (${STORED_COLUMNS}) SELECT ${JSON_VALUES.join()} FROM json_each(?)`,
    [JSON.stringify(records.map(storedValues))],
  );
}

export async function deleteRow(sql: Sql, { seq }: StoredRecord): Promise<void> {
  await sql.query('DELETE FROM records WHERE seq = ?', [seq]);
}

/** Needs a transaction around it. With the trigger in place, SQLite would delete row by row. */
export async function deleteAllRecords(sql: Sql): Promise<void> {
  const trigger = await readValue<string>(
    sql,
    "SELECT sql FROM sqlite_schema WHERE name = 'record_removed'",
  );
  await sql.script(
    `DROP TRIGGER record_removed; DELETE FROM records; DELETE FROM places; ${trigger}`,
  );
}
