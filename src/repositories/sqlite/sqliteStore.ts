import { locationKey, MAX_RECENT_LOCATIONS, type Location } from '@/core/records/location';
import type { Database } from '@/db/database';
import { emptyLog, inTransaction, readValue, type Bindings, type Sql } from '@/db/sql';
import type { Place, Slot, Tables, TableStore } from '@/repositories/tables';

import { insertSave, SAVES_VIEW, selectLines } from './journal';
import { selectForExport, selectPage, selectSummary } from './listings';
import { deleteAllRecords, deleteRow, putRecord, selectById, selectSlot } from './records';

export function sqliteTables(sql: Sql): Tables {
  const run = async (source: string, bindings?: Bindings): Promise<void> =>
    void (await sql.query(source, bindings));
  const names = async <Name>(source: string): Promise<Name[]> =>
    (await sql.query<{ name: Name }>(source)).map((row) => row.name);

  return {
    get: (id) => selectById(sql, id),
    slot: (barcode, location) => selectSlot(sql, barcode, location),
    put: (record, over) => putRecord(sql, record, over),
    remove: (record) => deleteRow(sql, record),

    summary: (location) => selectSummary(sql, location),
    page: (query, location, offset) => selectPage(sql, query, location, offset),
    exportRows: (location, take) => selectForExport(sql, location, take),

    lines: (limit) => selectLines(sql, limit),
    putSave: (line) => insertSave(sql, line),
    removeLine: ({ id }) => run('DELETE FROM journal WHERE id = ?', [id]),
    removeLinesOf: ({ id }) => run('DELETE FROM journal WHERE record_id = ?', [id]),

    async place(location) {
      const source = 'SELECT name, items, units FROM places WHERE location_key = ?';
      return (await sql.query<Place>(source, [locationKey(location)]))[0] ?? null;
    },
    locations: () => names<Location>('SELECT name FROM places ORDER BY location_key'),
    recentLocations: () => names<string>('SELECT name FROM recent_locations ORDER BY seq DESC'),
    async putRecentLocation(name, usedAt) {
      await run(
        'REPLACE INTO recent_locations (location_key, name, last_used_at) VALUES (?, ?, ?)',
        [locationKey(name), name, usedAt],
      );
      await run(
        `DELETE FROM recent_locations WHERE seq NOT IN
         (SELECT seq FROM recent_locations ORDER BY seq DESC LIMIT ${MAX_RECENT_LOCATIONS})`,
      );
    },

    async removeEverything() {
      await deleteAllRecords(sql);
      await sql.script(
        'DELETE FROM journal; DELETE FROM recent_locations; REPLACE INTO unfinished_clear VALUES (1)',
      );
    },
    isClearUnfinished: async () =>
      0 < (await readValue<number>(sql, 'SELECT count(*) FROM unfinished_clear')),
    markClearFinished: () => run('DELETE FROM unfinished_clear'),
  };
}

export async function createSqliteStore({ run }: Database): Promise<TableStore> {
  const tables = await run((sql) => sql.script(SAVES_VIEW).then(() => sqliteTables(sql)));

  /** What the last lookup found. Until something is written, its save need not look again. */
  let known: { barcode: string; location: Location; slot: Slot } | undefined;
  const remembering: Tables = {
    ...tables,
    async slot(barcode, location) {
      if (known?.barcode !== barcode || known.location !== location) {
        known = { barcode, location, slot: await tables.slot(barcode, location) };
      }
      return known.slot;
    },
  };
  const writing = <T>(work: (sql: Sql) => Promise<T>): Promise<T> =>
    run((sql) => work(sql).finally(() => (known = undefined)));

  return {
    read: (work) => run(() => work(remembering)),
    writeOnce: (work) => writing(() => work(remembering)),
    write: (work) => writing((sql) => inTransaction(sql, () => work(tables))),
    rehearse: (work) => writing((sql) => inTransaction(sql, () => work(tables), 'ROLLBACK')),
    wipeDeleted: () =>
      run(async (sql) => {
        await emptyLog(sql);
        await sql.script('VACUUM');
        await emptyLog(sql);
      }),
  };
}
