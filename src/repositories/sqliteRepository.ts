import { locationKey, MAX_RECENT_LOCATIONS } from '@/core/location';
import { applyCount, isUnchanged, type Stamps } from '@/core/record';
import { StorageError } from '@/core/storageError';
import { createStore } from '@/core/store';
import type { Database } from '@/db/database';
import { emptyLog, inTransaction, type Sql } from '@/db/sql';

import type { CountRepository, EditOutcome } from './countRepository';
import {
  deleteAllRecords,
  deleteRecord,
  selectByIdentity,
  selectById,
  selectForExport,
  selectLocations,
  selectPage,
  selectSummary,
  updateRecord,
  upsertRecord,
} from './sqliteRecords';

async function wipe(sql: Sql): Promise<void> {
  // With the log emptied first, the steps after the commit need next to no free space.
  await emptyLog(sql);
  await inTransaction(sql, async () => {
    await deleteAllRecords(sql);
    await sql.execAsync('DELETE FROM recent_locations');
  });
  try {
    await emptyLog(sql);
    await sql.execAsync('VACUUM');
    await emptyLog(sql);
  } catch (error) {
    throw new StorageError('traces-remain', error);
  }
}

export function createSqliteRepository(database: Database, stamps: Stamps): CountRepository {
  const revision = createStore(0);
  const { read } = database;

  function write<T>(work: (sql: Sql) => Promise<T>): Promise<T> {
    return database.write(work).finally(() => revision.set(revision.get() + 1));
  }

  return {
    revision,
    find: (barcode, location) => read((sql) => selectByIdentity(sql, barcode, location)),
    get: (id) => read((sql) => selectById(sql, id)),
    summary: (location) => read((sql) => selectSummary(sql, location)),
    page: (query, location, offset) => read((sql) => selectPage(sql, query, location, offset)),
    locations: () => read(selectLocations),
    exportRows: (location, take) => read((sql) => selectForExport(sql, location, take)),

    upsert: (count) =>
      write(async (sql) => {
        const replaced = await selectByIdentity(sql, count.barcode, count.location);
        const record = applyCount(replaced, count, stamps);
        await upsertRecord(sql, record);
        return { record, replaced };
      }),

    undo: ({ record, replaced }) =>
      write(async (sql) => {
        if (!isUnchanged(await selectById(sql, record.id), record)) return false;
        await (replaced ? upsertRecord(sql, replaced) : deleteRecord(sql, record.id));
        return true;
      }),

    edit: (id, edit, replacing) =>
      write<EditOutcome>(async (sql) => {
        const record = await selectById(sql, id);
        if (!record) return { status: 'missing' };
        const there = await selectByIdentity(sql, record.barcode, edit.location);
        const other = there?.id === id ? null : there;
        if (other && !(replacing && isUnchanged(other, replacing))) {
          return { status: 'occupied', by: other };
        }
        await inTransaction(sql, async () => {
          if (other) await deleteRecord(sql, other.id);
          await updateRecord(sql, { ...record, ...edit, updatedAt: stamps.now() });
        });
        return { status: 'saved' };
      }),

    delete: (id) => write((sql) => deleteRecord(sql, id)),
    clearAll: () => write(wipe),

    recentLocations: () =>
      read(async (sql) => {
        const rows = await sql.getAllAsync<{ name: string }>(
          'SELECT name FROM recent_locations ORDER BY seq DESC',
          [],
        );
        return rows.map((row) => row.name);
      }),

    rememberLocation: (name) =>
      write((sql) =>
        inTransaction(sql, async () => {
          await sql.runAsync(
            'REPLACE INTO recent_locations (location_key, name, last_used_at) VALUES (?, ?, ?)',
            [locationKey(name), name, stamps.now()],
          );
          await sql.execAsync(
            `DELETE FROM recent_locations WHERE seq NOT IN
             (SELECT seq FROM recent_locations ORDER BY seq DESC LIMIT ${MAX_RECENT_LOCATIONS})`,
          );
        }),
      ),
  };
}
