export type Bindings = (string | number | null)[];

interface Statement {
  executeAsync<Row>(bindings: Bindings): Promise<{ getAllAsync(): Promise<Row[]> }>;
  finalizeAsync(): Promise<void>;
}

/** The part of expo-sqlite that the app uses. Tests supply it on real SQLite in Node. */
export interface Connection {
  execAsync(source: string): Promise<void>;
  prepareAsync(source: string): Promise<Statement>;
  closeAsync(): Promise<void>;
}

export interface Sql {
  /** Any number of statements, with no bindings. */
  script(source: string): Promise<void>;
  /** One statement, run to its end. A write gives no rows. */
  query<Row>(source: string, bindings?: Bindings): Promise<Row[]>;
  close(): Promise<void>;
}

/**
 * Prepares each statement once: every call crosses to another thread, and expo-sqlite's own
 * shortcuts add two to each statement. They also hide SQLite's error in a browser.
 */
export function withPreparedStatements(connection: Connection): Sql {
  const prepared = new Map<string, Statement>();
  return {
    script: (source) => connection.execAsync(source),
    async query<Row>(source: string, bindings: Bindings = []) {
      const statement = prepared.get(source) ?? (await connection.prepareAsync(source));
      prepared.delete(source);
      try {
        const rows = await (await statement.executeAsync<Row>(bindings)).getAllAsync();
        // Some pragmas do their work while they are being prepared.
        if (!source.startsWith('PRAGMA')) prepared.set(source, statement);
        return rows;
      } finally {
        // Finalizing a statement that failed only repeats its error.
        if (!prepared.has(source)) await statement.finalizeAsync().catch(() => {});
      }
    },
    async close() {
      for (const statement of prepared.values()) await statement.finalizeAsync();
      prepared.clear();
      await connection.closeAsync();
    },
  };
}

/** The first column of each row. */
export async function readColumn<T>(sql: Sql, source: string, bindings?: Bindings): Promise<T[]> {
  const rows = await sql.query<Record<string, T>>(source, bindings);
  return rows.map((row) => Object.values(row)[0] as T);
}

export async function readValue<T>(sql: Sql, source: string): Promise<T> {
  return (await readColumn<T>(sql, source))[0] as T;
}

/** `opening` is a statement that goes along with BEGIN, which saves it a trip. */
export async function inTransaction<T>(sql: Sql, work: () => Promise<T>, opening = ''): Promise<T> {
  try {
    await sql.script(`BEGIN IMMEDIATE; ${opening}`);
    const result = await work();
    await sql.script('COMMIT');
    return result;
  } catch (error) {
    // SQLite has already rolled back after some errors, a full disk among them.
    await sql.script('ROLLBACK').catch(() => {});
    throw error;
  }
}

/** Moves the write-ahead log into the main file and empties it. */
export async function emptyLog(sql: Sql): Promise<void> {
  const busy = await readValue<number>(sql, 'PRAGMA wal_checkpoint(TRUNCATE)');
  if (busy) throw new Error('The write-ahead log is locked');
}
