/**
 * The native half of expo-sqlite, under its own wrappers: real SQLite on a real file.
 *
 * Android: SQLiteModule.kt. iOS: SQLiteModule.swift.
 */
import { mkdirSync } from 'node:fs';
import { dirname, join } from 'node:path';

import BetterSqlite from 'better-sqlite3';

import { phone } from '../phone';

const NEEDS_ROOM =
  /^\s*(INSERT(?! INTO export_order)|UPDATE(?!.*WHERE false)|DELETE|REPLACE|COMMIT|VACUUM)/;

async function before(source, bindings) {
  await phone.beforeSql(source, bindings);
  if (phone.diskFull && NEEDS_ROOM.test(source)) throw new Error('database or disk is full');
}

class NativeDatabase {
  constructor(path) {
    this.connection = new BetterSqlite(path, { timeout: 0 }).unsafeMode();
  }
  async initAsync() {}
  async execAsync(source) {
    await before(source, []);
    this.connection.exec(source);
  }
  async prepareAsync(native, source) {
    native.statement = this.connection.prepare(source);
  }
  async closeAsync() {
    this.connection.close();
  }
}

class NativeStatement {
  /** Gives the first row. `getAllAsync` gives the rest. */
  async runAsync(_database, parameters) {
    const { statement } = this;
    const bindings = Object.values(parameters);
    await before(statement.source, bindings);
    if (!statement.reader) return { ...statement.run(bindings), firstRowValues: [] };
    this.rows = statement.raw().all(bindings);
    return { changes: 0, firstRowValues: this.rows.shift() ?? [] };
  }
  async getAllAsync() {
    return this.rows;
  }
  async getColumnNamesAsync() {
    return this.statement.columns().map((column) => column.name);
  }
  async finalizeAsync() {
    this.statement = null;
  }
}

export const sqliteModule = {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: join(phone.folder, 'SQLite'),
  ensureDatabasePathExistsAsync: async (path) => void mkdirSync(dirname(path), { recursive: true }),
};
