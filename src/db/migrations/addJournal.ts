import type { Sql } from '@/db/sql';

const ARRIVES = `INSERT INTO places VALUES (NEW.location_key, NEW.location, 1, NEW.quantity)
  ON CONFLICT DO UPDATE SET items = items + 1, units = units + NEW.quantity;`;

const LEAVES = `UPDATE places SET items = items - 1, units = units - OLD.quantity
  WHERE location_key = OLD.location_key;
  DELETE FROM places WHERE location_key = OLD.location_key AND items = 0;`;

/** The journal of recent saves, each place's spelling and tally, and the mark of a Clear begun. */
export function addJournal(sql: Sql): Promise<void> {
  return sql.script(
    `CREATE TABLE journal (
       id         INTEGER PRIMARY KEY,
       record_id  TEXT    NOT NULL,
       seq        INTEGER NOT NULL,
       location   TEXT,
       quantity   INTEGER NOT NULL,
       saved_at   TEXT    NOT NULL,
       correction INTEGER NOT NULL,
       replaced_seq           INTEGER,
       replaced_quantity      INTEGER,
       replaced_updated_at    TEXT,
       replaced_times_counted INTEGER
     ) STRICT;
     CREATE TRIGGER line_added AFTER INSERT ON journal BEGIN
       DELETE FROM journal
       WHERE id <= (SELECT id FROM journal ORDER BY id DESC LIMIT 1 OFFSET 200);
     END;

     -- Kept by triggers, so that no screen has to add up the records.
     CREATE TABLE places (
       location_key TEXT PRIMARY KEY,
       name         TEXT,
       items        INTEGER NOT NULL,
       units        INTEGER NOT NULL
     ) STRICT, WITHOUT ROWID;
     INSERT INTO places SELECT location_key, location, items, units FROM (
       SELECT location_key, location, min(created_at), count(*) AS items, sum(quantity) AS units
       FROM records GROUP BY location_key);
     CREATE TRIGGER record_added AFTER INSERT ON records BEGIN ${ARRIVES} END;
     CREATE TRIGGER record_removed AFTER DELETE ON records BEGIN ${LEAVES} END;
     CREATE TRIGGER record_changed AFTER UPDATE ON records BEGIN ${LEAVES} ${ARRIVES} END;

     CREATE TABLE unfinished_clear (begun INTEGER PRIMARY KEY) STRICT;`,
  );
}
