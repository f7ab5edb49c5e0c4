import { barcodeKey } from '@/core/barcode/label';
import { locationKey, sameLocation, type Location } from '@/core/records/location';
import type { StoredRecord } from '@/core/records/record';
import type { Place } from '@/core/records/totals';
import { fold } from '@/core/text';
import { assertSound } from '@/db/integrity';
import type { Bindings, Sql } from '@/db/sql';

export const RECORD_COLUMNS = `seq, id, barcode, twin, format, location, quantity,
  created_at AS createdAt, updated_at AS updatedAt, times_counted AS timesCounted`;

/**
 * An index only says where to look, and a damaged one can point at any row. So a row's own values
 * are read from the table and compared with what was asked for, and writes go by row number.
 */
export async function selectById(sql: Sql, id: string): Promise<StoredRecord | null> {
  const [record = null] = await sql.query<StoredRecord>(
    `SELECT ${RECORD_COLUMNS} FROM records WHERE seq = (SELECT seq FROM records WHERE id = ?)`,
    [id],
  );
  assertSound(!record || record.id === id, 'The id index leads to another record');
  return record;
}

/** A place, and an item's records in it, the newest first. */
export async function selectInPlace(
  sql: Sql,
  barcode: string,
  location: Location,
): Promise<{ place: Place; records: StoredRecord[] }> {
  const key = barcodeKey(barcode);
  const rows = await sql.query<StoredRecord & Place>(
    `SELECT ${RECORD_COLUMNS}, name, items, units FROM places
     LEFT JOIN records ON records.location_key = places.location_key AND barcode_key = ?
     WHERE places.location_key = ?`,
    [key, locationKey(location)],
  );
  const { name, items, units } = rows[0] ?? { name: location, items: 0, units: 0 };
  const records = rows
    .filter((row) => row.seq !== null)
    .map(({ name, items, units, ...record }) => record)
    .sort((a, b) => b.seq - a.seq);
  assertSound(sameLocation(name, location), 'A place has another name');
  assertSound(
    records.every((r) => barcodeKey(r.barcode) === key && sameLocation(r.location, location)),
    'The identity index leads to another record',
  );
  return { records, place: { name, items, units } };
}

const STORED_COLUMNS = `seq, id, barcode, barcode_key, twin, barcode_folded, format, location,
  location_key, quantity, created_at, updated_at, times_counted`;
const VALUES = '?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?';

const storedValues = (record: StoredRecord): Bindings => [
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

export async function putRecord(
  sql: Sql,
  record: StoredRecord,
  over?: StoredRecord,
): Promise<void> {
  const values = storedValues(record);
  if (over) {
    const update = `UPDATE records SET (${STORED_COLUMNS}) = (${VALUES}) WHERE seq = ?`;
    await sql.query(update, [...values, over.seq]);
  } else {
    await sql.query(`INSERT INTO records (${STORED_COLUMNS}) VALUES (${VALUES})`, values);
  }
}

const ROWS_AT_ONCE = 1000;

/** Fills a database that has no records. */
export async function fillWith(sql: Sql, records: StoredRecord[]): Promise<void> {
  const values = VALUES.split(',').map((_, i) => `value ->> ${i}`);
  for (let done = 0; done < records.length; done += ROWS_AT_ONCE) {
    await sql.query(
      `INSERT INTO records (${STORED_COLUMNS}) SELECT ${values.join()} FROM json_each(?)`,
      [JSON.stringify(records.slice(done, done + ROWS_AT_ONCE).map(storedValues))],
    );
  }
  await sql.script(
    `INSERT INTO places SELECT location_key, location, count(*), sum(quantity) FROM records GROUP BY 1;
     UPDATE ledger SET writes = (SELECT coalesce(max(seq), 0) FROM records)`,
  );
}
