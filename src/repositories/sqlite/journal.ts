import { barcodeKey } from '@/core/barcode/label';
import type { JournalCount, Version } from '@/core/records/journal';
import { isWellFormed } from '@/core/storage/wellFormed';
import { assertSound } from '@/db/integrity';
import type { Sql } from '@/db/sql';

const SELECT_COUNTS = `SELECT json_object('id', id, 'barcode', barcode, 'format', format,
  'changed', changed, 'versions', json(versions), 'undone', json(undone)) AS count FROM journal`;

function isSound(count: JournalCount): boolean {
  const isValid = (version: Version): boolean =>
    isWellFormed({ ...count, ...version, updatedAt: version.at }) &&
    version.seq <= count.changed &&
    version.twin >= 0 &&
    version.times >= 1;
  const all = [count.versions, count.undone].flat();
  return all.length > 0 && all.every(isValid);
}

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

export async function putCounts(sql: Sql, counts: JournalCount[]): Promise<void> {
  const rows = counts.map(({ id, barcode, format, changed, versions, undone }) => {
    return [id, barcode, barcodeKey(barcode), format, changed, versions, undone];
  });
  await sql.query(
    `REPLACE INTO journal (id, barcode, barcode_key, format, changed, versions, undone)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5, value ->> 6
     FROM json_each(?)`,
    [JSON.stringify(rows)],
  );
}

export async function deleteCounts(sql: Sql, counts: JournalCount[]): Promise<void> {
  await sql.query('DELETE FROM journal WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(counts.map((count) => count.id)),
  ]);
}
