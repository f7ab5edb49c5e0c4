import { randomUUID } from 'node:crypto';

import BetterSqlite from 'better-sqlite3';

import { openDatabase, type Database } from '@/db/database';
import { withPreparedStatements, type Bindings, type Connection, type Sql } from '@/db/sql';
import type { CountRepository } from '@/repositories/countRepository';
import { createRepository, type IdsAndTime } from '@/repositories/createRepository';

/**
 * Real SQLite behind the part of expo-sqlite that the app uses. `before` is awaited ahead of each
 * statement, to delay or fail it. Like iOS, better-sqlite3 binds every number as a REAL.
 */
export function connectInNode(
  file: string,
  before?: (source: string, bindings: Bindings) => Promise<void>,
): Connection {
  // Unlike expo-sqlite, better-sqlite3 is otherwise in SQLite's defensive mode.
  const connection = new BetterSqlite(file, { timeout: 0 }).unsafeMode();
  return {
    async execAsync(source) {
      if (before) await before(source, []);
      connection.exec(source);
    },
    async prepareAsync(source) {
      const statement = connection.prepare<[Bindings]>(source);
      return {
        async executeAsync<Row>(bindings: Bindings) {
          if (before) await before(source, bindings);
          const rows = statement.reader ? statement.all(bindings) : (statement.run(bindings), []);
          return { getAllAsync: async () => rows as Row[] };
        },
        finalizeAsync: async () => {},
      };
    },
    closeAsync: async () => void connection.close(),
  };
}

/** A file as it is, with no checks or migrations. */
export function rawSql(file: string): Sql {
  return withPreparedStatements(connectInNode(file));
}

export const realIdsAndTime: IdsAndTime = { uuid: randomUUID, now: () => new Date().toISOString() };

export interface OpenFile {
  sql: Sql;
  database: Database;
  repository: CountRepository;
}

/** The shipped database and repository code on a file. */
export async function openFile(
  file: string,
  source = realIdsAndTime,
  connection = connectInNode(file),
): Promise<OpenFile> {
  const sql = withPreparedStatements(connection);
  const database = await openDatabase(sql).catch(async (error: unknown) => {
    await sql.close();
    throw error;
  });
  return { sql, database, repository: createRepository(database, source) };
}
