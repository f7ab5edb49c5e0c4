import { SCHEMA_TEXT } from '@/db/integrity';
import { rekey } from '@/db/rekey';
import { inTransaction, type Sql } from '@/db/sql';

import { addJournal } from './addJournal';
import { addTwins } from './addTwins';
import { createRecords } from './createRecords';
import { journalByCount } from './journalByCount';

/** A step uses nothing from `core`, so it does the same in every later release. */
export type Migration = (sql: Sql) => Promise<void>;

/** Append only. A database's `user_version` is the number of these that it has had. */
export const MIGRATIONS: readonly Migration[] = [
  createRecords,
  addTwins,
  addJournal,
  journalByCount,
];

/** One transaction for all steps, so an interrupted upgrade leaves the earlier version whole. */
export function migrate(sql: Sql, from: number, migrations: readonly Migration[]): Promise<void> {
  return inTransaction(sql, async () => {
    for (const step of migrations.slice(from)) await step(sql);
    await rekey(sql);
    await sql.script(`UPDATE ledger SET schema = ${SCHEMA_TEXT}`);
    await sql.script(`PRAGMA user_version = ${migrations.length}`);
  });
}
