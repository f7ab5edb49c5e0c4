import type { Sql } from '@/db/sql';

interface Entered {
  seq: number;
  quantity: number;
  at: string;
  times: number;
}

/** A line of schema 3's journal: one save, what it replaced, and its record as that stands now. */
interface Line {
  saved: Entered;
  replaced: Entered | { seq: null };
  correction: number;
  record: Entered & Record<'id' | 'barcode' | 'key' | 'format', string>;
  address: { location: string | null; twin: number };
}

const LINES = `SELECT json_object(
    'saved', json_object('seq', j.seq, 'quantity', j.quantity, 'at', saved_at, 'times', 1),
    'replaced', json_object('seq', replaced_seq, 'quantity', replaced_quantity,
      'at', replaced_updated_at, 'times', replaced_times_counted),
    'correction', correction,
    'record', json_object('seq', r.seq, 'quantity', r.quantity, 'at', updated_at, 'id', r.id,
      'barcode', barcode, 'key', barcode_key, 'format', format),
    'address', json_object('location', r.location, 'twin', twin)) AS line
  FROM journal AS j JOIN records AS r ON r.id = record_id ORDER BY j.id`;

interface Count {
  id: number;
  line: Line;
  versions: Entered[];
}

/** Joins each save with its corrections. Schema 3 kept no line for an edit, which shows as a gap. */
function countsOf(lines: Line[]): Count[] {
  const counts: Count[] = [];
  const latestOf = ({ record }: Line): Count | undefined =>
    counts.findLast((count) => count.line.record.id === record.id);

  function correct(count: Count, { seq, quantity, at }: Entered, recounts: number): void {
    const last = count.versions.at(-1)!;
    if (last.seq !== seq) count.versions.push({ seq, quantity, at, times: last.times + recounts });
  }

  for (const line of lines) {
    const { saved, replaced } = line;
    const earlier = latestOf(line);
    if (replaced.seq !== null) {
      if (earlier) correct(earlier, replaced, 0);
      else counts.push({ id: -replaced.seq, line, versions: [replaced] });
    }
    if (earlier && line.correction) correct(earlier, saved, 1);
    else counts.push({ id: saved.seq, line, versions: [saved] });
  }
  for (const line of lines) correct(latestOf(line)!, line.record, 0);
  return counts;
}

/**
 * The journal lists counts in place of saves, and the ledger numbers every write. Tallies are
 * written with their records, with no triggers.
 */
export async function journalByCount(sql: Sql): Promise<void> {
  const lines = (await sql.query<{ line: string }>(LINES)).map((row): Line => JSON.parse(row.line));
  await sql.script(
    `DROP TABLE journal;
     DROP TRIGGER record_added;
     DROP TRIGGER record_removed;
     DROP TRIGGER record_changed;
     CREATE INDEX records_spellings ON records (barcode_folded);
     CREATE TABLE journal (
       id          INTEGER PRIMARY KEY,
       barcode     TEXT    NOT NULL,
       barcode_key TEXT    NOT NULL,
       format      TEXT    NOT NULL,
       changed     INTEGER NOT NULL,
       versions    TEXT    NOT NULL,
       undone      TEXT    NOT NULL
     ) STRICT;
     CREATE TABLE ledger (writes INTEGER NOT NULL, schema TEXT) STRICT;
     INSERT INTO ledger SELECT coalesce(max(seq), 0), NULL FROM records;`,
  );
  for (const { id, line, versions } of countsOf(lines)) {
    const { barcode, key, format } = line.record;
    const placed = JSON.stringify(versions.map((version) => ({ ...line.address, ...version })));
    const values = [id, barcode, key, format, versions.at(-1)!.seq, placed];
    await sql.query("INSERT INTO journal VALUES (?, ?, ?, ?, ?, ?, '[]')", values);
  }
}
