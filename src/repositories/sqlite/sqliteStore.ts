import { locationKey, MAX_RECENT_LOCATIONS, type Location } from '@/core/location';
import type { Database } from '@/db/database';
import { emptyLog, inTransaction, readValue, type Bindings, type Sql } from '@/db/sql';
import type { Place, Tables, TableStore } from '@/repositories/tables';

import { insertLine, selectLines } from './journal';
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
    addLine: (line) => insertLine(sql, line),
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

export function createSqliteStore({ run }: Database): TableStore {
  return {
    read: (work) => run((sql) => work(sqliteTables(sql))),
    write: (work) => run((sql) => inTransaction(sql, () => work(sqliteTables(sql)))),
    rehearse: (work) => run((sql) => inTransaction(sql, () => work(sqliteTables(sql)), 'ROLLBACK')),
    wipeDeleted: () =>
      run(async (sql) => {
        await emptyLog(sql);
        await sql.script('VACUUM');
        await emptyLog(sql);
      }),
  };
}
