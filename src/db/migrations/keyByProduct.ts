import { barcodeKey } from '@/core/barcode/label';
import type { Sql } from '@/db/sql';

const ROWS_AT_ONCE = 5000;

async function findNewKeys(sql: Sql): Promise<void> {
  await sql.script('CREATE TEMP TABLE new_keys (seq INTEGER PRIMARY KEY, key TEXT NOT NULL)');
  for (let after = 0; ;) {
    const rows = await sql.query<{ seq: number; barcode: string; key: string }>(
      `SELECT seq, barcode, barcode_key AS key FROM records
       WHERE seq > ? ORDER BY seq LIMIT ${ROWS_AT_ONCE}`,
      [after],
    );
    const changed = rows.flatMap(({ seq, barcode, key }) => {
      const newKey = barcodeKey(barcode);
      return newKey === key ? [] : [[seq, newKey]];
    });
    await sql.query('INSERT INTO new_keys SELECT value ->> 0, value ->> 1 FROM json_each(?)', [
      JSON.stringify(changed),
    ]);
    if (rows.length < ROWS_AT_ONCE) return;
    after = rows[ROWS_AT_ONCE - 1]?.seq ?? Infinity;
  }
}

/**
 * Gives every spelling of a product one key. Records that now share an identity are all kept, as
 * twins. The table is rebuilt in order of time, so that from here on `seq` is the order of writes.
 */
export async function keyByProduct(sql: Sql): Promise<void> {
  await findNewKeys(sql);
  await sql.script(
    `CREATE TABLE rekeyed (
       seq            INTEGER PRIMARY KEY,
       id             TEXT    NOT NULL,
       barcode        TEXT    NOT NULL,
       barcode_key    TEXT    NOT NULL,
       twin           INTEGER NOT NULL,
       barcode_folded TEXT    NOT NULL,
       format         TEXT    NOT NULL,
       location       TEXT,
       location_key   TEXT    NOT NULL,
       quantity       INTEGER NOT NULL CHECK (quantity >= 0),
       created_at     TEXT    NOT NULL,
       updated_at     TEXT    NOT NULL,
       times_counted  INTEGER NOT NULL CHECK (times_counted >= 1)
     ) STRICT;
     INSERT INTO rekeyed
       SELECT NULL, id, barcode, coalesce(key, barcode_key), iif(key IS NULL, 0, seq),
         barcode_folded, format, location, location_key, quantity, created_at, updated_at,
         times_counted
       FROM records NOT INDEXED LEFT JOIN new_keys USING (seq) ORDER BY updated_at, seq;
     DROP TABLE new_keys;
     DROP TABLE records;
     DROP TABLE totals;
     ALTER TABLE rekeyed RENAME TO records;
     CREATE UNIQUE INDEX records_id ON records (id);
     CREATE UNIQUE INDEX records_identity ON records (location_key, barcode_key, twin);
     CREATE INDEX records_dates ON records (updated_at);`,
  );
}
