import type { Sql } from '@/db/sql';

/**
 * Lets records that come to share an identity all be kept, as twins. The table is rebuilt in order
 * of time, so that from here on `seq` is the order of writes.
 */
export function addTwins(sql: Sql): Promise<void> {
  return sql.script(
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
       SELECT NULL, id, barcode, barcode_key, 0, barcode_folded, format, location, location_key,
         quantity, created_at, updated_at, times_counted
       FROM records NOT INDEXED ORDER BY updated_at, seq;
     DROP TABLE records;
     DROP TABLE totals;
     ALTER TABLE rekeyed RENAME TO records;
     CREATE UNIQUE INDEX records_id ON records (id);
     CREATE UNIQUE INDEX records_identity ON records (location_key, barcode_key, twin);
     CREATE INDEX records_dates ON records (updated_at);`,
  );
}
