import { inTransaction, withLargeCache, type Sql } from '@/db/sql';

import { addJournal } from './addJournal';
import { createRecords } from './createRecords';
import { keyByProduct } from './keyByProduct';

/** A step may run code as well as SQL, since only `core` can compute a key. */
export type Migration = (sql: Sql) => Promise<void>;

/** Append only. A database's `user_version` is the number of these that it has had. */
export const MIGRATIONS: readonly Migration[] = [createRecords, keyByProduct, addJournal];

/** One transaction for all steps, so an interrupted upgrade leaves the earlier version whole. */
export function migrate(sql: Sql, from: number, migrations: readonly Migration[]): Promise<void> {
  return withLargeCache(sql, () =>
    inTransaction(sql, async () => {
      for (const step of migrations.slice(from)) await step(sql);
      await sql.script(`PRAGMA user_version = ${migrations.length}`);
    }),
  );
}
