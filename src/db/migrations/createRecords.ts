import type { Sql } from '@/db/sql';

export function createRecords(sql: Sql): Promise<void> {
  return sql.script(
    `CREATE TABLE records (
     seq            INTEGER PRIMARY KEY,
     id             TEXT    NOT NULL UNIQUE,
     barcode        TEXT    NOT NULL,
     barcode_key    TEXT    NOT NULL,
     barcode_folded TEXT    NOT NULL,
     format         TEXT    NOT NULL,
     location       TEXT,
     location_key   TEXT    NOT NULL,
     quantity       INTEGER NOT NULL CHECK (quantity >= 0),
     created_at     TEXT    NOT NULL,
     updated_at     TEXT    NOT NULL,
     times_counted  INTEGER NOT NULL CHECK (times_counted >= 1)
   ) STRICT;
   CREATE UNIQUE INDEX records_identity ON records (location_key, barcode_key);
   CREATE INDEX records_recency ON records (updated_at);

   -- count(*) reads a whole index, and the home tab needs the total at every launch.
   CREATE TABLE totals (records INTEGER NOT NULL) STRICT;
   INSERT INTO totals VALUES (0);
   CREATE TRIGGER record_added AFTER INSERT ON records
     BEGIN UPDATE totals SET records = records + 1; END;
   CREATE TRIGGER record_removed AFTER DELETE ON records
     BEGIN UPDATE totals SET records = records - 1; END;

   CREATE TABLE recent_locations (
     seq          INTEGER PRIMARY KEY,
     location_key TEXT NOT NULL UNIQUE,
     name         TEXT NOT NULL,
     last_used_at TEXT NOT NULL
   ) STRICT;`,
  );
}
