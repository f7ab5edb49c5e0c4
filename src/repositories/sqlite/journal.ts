import type { Overwritten, RecentCount } from '@/core/records/journal';
import type { StoredRecord } from '@/core/records/record';
import { assertSound } from '@/db/integrity';
import type { Sql } from '@/db/sql';

import { RECORD_COLUMNS, rowWithId, STORED_COLUMNS, storedValues } from './records';

interface LineRow extends StoredRecord {
  lineId: number;
  recordId: string;
  lineSeq: number;
  lineLocation: string | null;
  lineQuantity: number;
  savedAt: string;
  correction: number;
  /** An `Overwritten`, as JSON. */
  replaced: string | null;
}

export async function selectLines(sql: Sql, limit: number): Promise<RecentCount[]> {
  const rows = await sql.query<LineRow>(
    `SELECT ${RECORD_COLUMNS}, journal.id AS lineId, record_id AS recordId,
       journal.seq AS lineSeq, journal.location AS lineLocation,
       journal.quantity AS lineQuantity, saved_at AS savedAt, correction,
       iif(replaced_seq IS NULL, NULL, json_object('seq', replaced_seq,
         'quantity', replaced_quantity, 'updatedAt', replaced_updated_at,
         'timesCounted', replaced_times_counted)) AS replaced
     FROM journal LEFT JOIN records ON records.seq = ${rowWithId('record_id')}
     ORDER BY journal.id DESC LIMIT CAST(? AS INTEGER)`,
    [limit],
  );
  return rows.map((row) => {
    const { lineId, recordId, lineSeq, lineLocation, lineQuantity, ...rest } = row;
    const { savedAt, correction, replaced, ...record } = rest;
    assertSound(record.id === recordId, 'A journal line has lost its record');
    return {
      id: lineId,
      seq: lineSeq,
      location: lineLocation,
      quantity: lineQuantity,
      savedAt,
      correction: correction === 1,
      replaced: replaced === null ? null : (JSON.parse(replaced) as Overwritten),
      record,
    };
  });
}

const SAVE_COLUMNS = `${STORED_COLUMNS}, line_id, correction,
  replaced_seq, replaced_quantity, replaced_updated_at, replaced_times_counted`;

const NEW_VALUES = STORED_COLUMNS.replace(/\w+/g, 'NEW.$&');

/**
 * Lets one statement write a record and its line, which makes a save one trip to the database's
 * thread and one commit. It belongs to the connection, and is not in the file.
 */
export const SAVES_VIEW = `
  CREATE TEMP VIEW IF NOT EXISTS saves (${SAVE_COLUMNS}) AS SELECT ${SAVE_COLUMNS.replace(/\w+/g, 'NULL')};
  CREATE TEMP TRIGGER IF NOT EXISTS save_added INSTEAD OF INSERT ON saves BEGIN
    UPDATE records SET (${STORED_COLUMNS}) = (${NEW_VALUES}) WHERE seq = NEW.replaced_seq;
    INSERT INTO records (${STORED_COLUMNS}) SELECT ${NEW_VALUES} WHERE NEW.replaced_seq IS NULL;
    INSERT INTO journal VALUES (NEW.line_id, NEW.id, NEW.seq, NEW.location, NEW.quantity,
      NEW.updated_at, NEW.correction, NEW.replaced_seq, NEW.replaced_quantity,
      NEW.replaced_updated_at, NEW.replaced_times_counted);
  END`;

const INSERT_SAVE = `INSERT INTO saves VALUES (${SAVE_COLUMNS.replace(/\w+/g, '?')})`;

export async function insertSave(
  sql: Sql,
  { id, correction, record, replaced }: RecentCount,
): Promise<void> {
  await sql.query(INSERT_SAVE, [
    ...storedValues(record),
    id,
    Number(correction),
    replaced && replaced.seq,
    replaced && replaced.quantity,
    replaced && replaced.updatedAt,
    replaced && replaced.timesCounted,
  ]);
}
