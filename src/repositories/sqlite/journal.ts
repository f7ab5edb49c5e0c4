import type { Overwritten, RecentCount } from '@/core/journal';
import type { StoredRecord } from '@/core/record';
import { assertSound } from '@/db/integrity';
import type { Sql } from '@/db/sql';

import { RECORD_COLUMNS, rowWithId } from './records';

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

export async function insertLine(sql: Sql, line: RecentCount): Promise<void> {
  const { replaced } = line;
  await sql.query('INSERT INTO journal VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)', [
    line.id,
    line.record.id,
    line.seq,
    line.location,
    line.quantity,
    line.savedAt,
    Number(line.correction),
    replaced && replaced.seq,
    replaced && replaced.quantity,
    replaced && replaced.updatedAt,
    replaced && replaced.timesCounted,
  ]);
}
