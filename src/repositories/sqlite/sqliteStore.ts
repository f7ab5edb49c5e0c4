import type { Ledger } from '@/core/storage/loss';
import type { Database } from '@/db/database';
import { assertSound } from '@/db/integrity';
import { emptyLog, inTransaction, readColumn, readValue, type Sql } from '@/db/sql';
import type { Tables, TableStore } from '@/repositories/tables';

import { hasCountedShape, selectSpellings } from './barcodes';
import { deleteCounts, putCounts, selectCounts } from './journal';
import { selectForExport, selectPage, selectSummary } from './listings';
import { putPlace, putRecentLocation, selectPlace, selectRecentPlaces } from './places';
import { putRecord, selectById, selectSlot } from './records';

const LAST_WRITE =
  'SELECT max(writes, (SELECT coalesce(max(seq), 0) FROM records)) AS seq FROM ledger';

const LEDGER = `SELECT writes, (SELECT total(items) FROM places) AS records,
  (SELECT location FROM records ORDER BY seq DESC LIMIT 1) AS lastPlace FROM ledger`;

async function fromLedger<Row>(sql: Sql, source: string): Promise<Row> {
  const [row] = await sql.query<Row>(source);
  assertSound(row, 'The ledger is empty');
  return row;
}

/** `wipeDeleted` follows, and cuts these pages off the file, so they need not be zeroed first. */
async function removeEverything(sql: Sql): Promise<void> {
  try {
    await sql.script(
      `PRAGMA secure_delete = FAST;
       DELETE FROM records; DELETE FROM places; DELETE FROM journal; DELETE FROM recent_locations;
       REPLACE INTO unfinished_clear VALUES (1)`,
    );
  } finally {
    await sql.script('PRAGMA secure_delete = ON');
  }
}

function sqliteTables(sql: Sql): Tables {
  return {
    ledger: () => fromLedger<Ledger>(sql, LEDGER),

    get: (id) => selectById(sql, id),
    slot: (barcode, location) => selectSlot(sql, barcode, location),
    spellings: (...barcodes) => selectSpellings(sql, barcodes),
    hasCountedShape: (code) => hasCountedShape(sql, code),
    recentPlaces: () => selectRecentPlaces(sql),
    putRecord: (record, over) => putRecord(sql, record, over),
    removeRecord: async ({ seq }) =>
      void (await sql.query('DELETE FROM records WHERE seq = ?', [seq])),

    summary: (location) => selectSummary(sql, location),
    page: (query, location, offset) => selectPage(sql, query, location, offset),
    exportRows: (location, take) => selectForExport(sql, location, take),

    counts: (barcode) => selectCounts(sql, barcode),
    putCounts: (counts) => putCounts(sql, counts),
    removeCounts: (counts) => deleteCounts(sql, counts),

    place: (location) => selectPlace(sql, location),
    putPlace: (place) => putPlace(sql, place),
    locations: () => readColumn(sql, 'SELECT name FROM places ORDER BY location_key'),
    recentLocations: () => readColumn(sql, 'SELECT name FROM recent_locations ORDER BY seq DESC'),
    putRecentLocation: (name, usedAt) => putRecentLocation(sql, name, usedAt),

    removeEverything: () => removeEverything(sql),
    isClearUnfinished: async () =>
      0 < (await readValue<number>(sql, 'SELECT count(*) FROM unfinished_clear')),
    markClearFinished: () => sql.script('DELETE FROM unfinished_clear'),
  };
}

export function createSqliteStore({ run }: Database): TableStore {
  let lastWrite: { seq: number } | undefined;
  return {
    read: (work) => run((sql) => work(sqliteTables(sql))),
    write: (work) =>
      run(async (sql) => {
        lastWrite ??= await fromLedger<{ seq: number }>(sql, LAST_WRITE);
        const seq = ++lastWrite.seq;
        return inTransaction(
          sql,
          () => work(sqliteTables(sql), seq),
          `UPDATE ledger SET writes = ${seq}`,
        );
      }),
    wipeDeleted: () =>
      run(async (sql) => {
        await emptyLog(sql);
        await sql.script('VACUUM');
        await emptyLog(sql);
      }),
  };
}
