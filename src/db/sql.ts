export type Bindings = (string | number | null)[];

/** The part of expo-sqlite that the app uses. Tests supply it on real SQLite in Node. */
export interface Sql {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, bindings: Bindings): Promise<unknown>;
  getAllAsync<Row>(source: string, bindings: Bindings): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

/** The first column of the first row. */
export async function readValue<T>(sql: Sql, source: string, bindings: Bindings = []): Promise<T> {
  const [row] = await sql.getAllAsync<Record<string, T>>(source, bindings);
  return Object.values(row ?? {})[0] as T;
}

export async function inTransaction(sql: Sql, work: () => Promise<unknown>): Promise<void> {
  await sql.execAsync('BEGIN IMMEDIATE');
  try {
    await work();
    await sql.execAsync('COMMIT');
  } catch (error) {
    // SQLite has already rolled back after some errors, a full disk among them.
    await sql.execAsync('ROLLBACK').catch(() => {});
    throw error;
  }
}

/** Moves the write-ahead log into the main file and empties it. */
export async function emptyLog(sql: Sql): Promise<void> {
  const busy = await readValue<number>(sql, 'PRAGMA wal_checkpoint(TRUNCATE)');
  if (busy) throw new Error('The write-ahead log is in use');
}
