import { randomUUID } from 'node:crypto';

import BetterSqlite from 'better-sqlite3';

import type { Stamps } from '@/core/record';
import { openDatabase, type Database } from '@/db/database';
import type { Bindings, Sql } from '@/db/sql';
import type { CountRepository } from '@/repositories/countRepository';
import { createSqliteRepository } from '@/repositories/sqliteRepository';

/** Real SQLite behind the app's SQL type. Like expo-sqlite, it prepares each statement anew. */
export function connectInNode(file: string): Sql {
  const connection = new BetterSqlite(file, { timeout: 0 });
  return {
    execAsync: async (source) => void connection.exec(source),
    runAsync: async (source, bindings) => connection.prepare(source).run(bindings),
    getAllAsync: async <Row>(source: string, bindings: Bindings) =>
      connection.prepare<[Bindings], Row>(source).all(bindings),
    closeAsync: async () => void connection.close(),
  };
}

export const nodeStamps: Stamps = { uuid: randomUUID, now: () => new Date().toISOString() };

export interface OpenFile {
  sql: Sql;
  database: Database;
  repository: CountRepository;
}

/** The shipped database and repository code on a file. */
export async function openFile(file: string, stamps = nodeStamps): Promise<OpenFile> {
  const sql = connectInNode(file);
  const database = await openDatabase(sql);
  return { sql, database, repository: createSqliteRepository(database, stamps) };
}
