import { emptyLog, readValue, type Sql } from '@/db/sql';

/** `wipeDeleted` follows, and cuts these pages off the file, so they need not be zeroed first. */
export async function deleteEverything(sql: Sql): Promise<void> {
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

export async function wipeDeleted(sql: Sql): Promise<void> {
  await emptyLog(sql);
  await sql.script('VACUUM');
  await emptyLog(sql);
}

export async function isClearUnfinished(sql: Sql): Promise<boolean> {
  return (await readValue<number>(sql, 'SELECT count(*) FROM unfinished_clear')) > 0;
}

export const markClearFinished = (sql: Sql): Promise<void> =>
  sql.script('DELETE FROM unfinished_clear');
