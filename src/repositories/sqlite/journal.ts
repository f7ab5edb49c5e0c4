import { barcodeKey } from '@/core/barcode/label';
import type { JournalCount, Version } from '@/core/records/journal';
import { isWellFormed } from '@/core/storage/wellFormed';
import { assertSound } from '@/db/integrity';
import type { Sql } from '@/db/sql';

/** The file has no column for `isListed`, and keeps it as the sign of the row's number. */
const rowNumber = ({ id, isListed }: JournalCount): number => (isListed ? id : -id);

const SELECT_COUNTS = `SELECT json_object('id', abs(id), 'isListed', json(iif(id > 0, 'true', 'false')),
  'barcode', barcode, 'format', format, 'changed', changed,
  'versions', json(versions), 'undone', json(undone)) AS count FROM journal`;

function isSound(count: JournalCount): boolean {
  const isValid = (version: Version): boolean =>
    isWellFormed({ ...count, ...version, updatedAt: version.at }) &&
    version.seq <= count.changed &&
    version.twin >= 0 &&
    version.times >= 1;
  const all = [count.versions, count.undone].flat();
  return all.length > 0 && all.every(isValid);
}

/** The counts of one item, or of all. Those that are listed come first, newest first. */
export async function selectCounts(sql: Sql, barcode?: string): Promise<JournalCount[]> {
  const [filter, bindings] = barcode ? ['WHERE barcode_key = ?', [barcodeKey(barcode)]] : ['', []];
  const rows = await sql.query<{ count: string }>(
    `${SELECT_COUNTS} ${filter} ORDER BY id DESC`,
    bindings,
  );
  const counts = rows.map((row): JournalCount => JSON.parse(row.count));
  assertSound(counts.every(isSound), 'A count in the journal is not well formed');
  return counts;
}

/** Stores the difference between two lists of counts. */
export async function replaceCounts(
  sql: Sql,
  before: JournalCount[],
  after: JournalCount[],
): Promise<void> {
  const kept = new Set(after.map(rowNumber));
  const gone = before.map(rowNumber).filter((row) => !kept.has(row));
  if (gone.length > 0) {
    const rows = JSON.stringify(gone);
    await sql.query('DELETE FROM journal WHERE id IN (SELECT value FROM json_each(?))', [rows]);
  }
  const changed = after.filter((count) => !before.includes(count));
  const rows = changed.map((count) => ({
    ...count,
    id: rowNumber(count),
    key: barcodeKey(count.barcode),
  }));
  await sql.query(
    `REPLACE INTO journal (id, barcode, barcode_key, format, changed, versions, undone)
     SELECT value ->> 'id', value ->> 'barcode', value ->> 'key', value ->> 'format',
       value ->> 'changed', value ->> 'versions', value ->> 'undone' FROM json_each(?)`,
    [JSON.stringify(rows)],
  );
}
