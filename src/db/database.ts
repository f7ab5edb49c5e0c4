import { StorageError } from '@/core/storageError';

import { migrate, MIGRATIONS } from './migrations';
import { emptyLog, readValue, type Sql } from './sql';

type Work<T> = (sql: Sql) => Promise<T>;

/** expo-sqlite runs calls concurrently on one connection, so all work takes its turn here. */
export interface Database {
  read<T>(work: Work<T>): Promise<T>;
  /** Runs only once the file has passed its check, so a damaged one is never written to. */
  write<T>(work: Work<T>): Promise<T>;
  /** Checks the whole file, once. It takes time in step with its size, so opening does not wait. */
  verify(): Promise<void>;
  close(): Promise<void>;
}

/**
 * `fullfsync` makes Apple's systems really flush. `secure_delete` zeroes deleted rows, and
 * `temp_store` keeps sorted copies of them off the disk.
 */
const CONNECTION_SETUP = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA fullfsync = ON;
  PRAGMA secure_delete = ON;
  PRAGMA temp_store = MEMORY;`;

function asStorageError(error: unknown): StorageError {
  if (error instanceof StorageError) return error;
  const damaged = /not a database|malformed|corrupt/i.test(String(error));
  return new StorageError(damaged ? 'damaged' : 'unavailable', error);
}

async function checkIntegrity(sql: Sql): Promise<void> {
  const verdict = await readValue<string>(sql, 'PRAGMA quick_check(1)').catch(String);
  if (verdict !== 'ok') throw new StorageError('damaged', verdict);
}

async function prepare(sql: Sql, migrations: readonly string[]): Promise<void> {
  // Only reads, until the file is known to be one that this release may write to.
  // The first goes through `execAsync`, the one call that keeps SQLite's own error in a browser.
  await sql.execAsync('SELECT 1 FROM sqlite_schema');
  const version = await readValue<number>(sql, 'PRAGMA user_version');
  if (version > migrations.length) throw new StorageError('newer');
  const objects = await readValue<number>(sql, 'SELECT count(*) FROM sqlite_schema');
  if (version > 0 !== objects > 0) throw new StorageError('damaged');
  if (version < migrations.length) await checkIntegrity(sql);

  await sql.execAsync(CONNECTION_SETUP);
  await migrate(sql, version, migrations);
}

/** Takes over a connection and brings its schema up to date, or closes it and says why not. */
export async function openDatabase(sql: Sql, migrations = MIGRATIONS): Promise<Database> {
  try {
    await prepare(sql, migrations);
  } catch (error) {
    await sql.closeAsync().catch(() => {});
    throw asStorageError(error);
  }

  let lastTurn: Promise<unknown> = Promise.resolve();
  let verified = false;

  function read<T>(work: Work<T>): Promise<T> {
    const turn = lastTurn.then(() => work(sql));
    lastTurn = turn.catch(() => {});
    return turn;
  }

  function write<T>(work: Work<T>): Promise<T> {
    return read(async () => {
      if (!verified) {
        await checkIntegrity(sql);
        verified = true;
        // Finishes the wiping of a Clear that was cut short. A full disk must not stop the work.
        await emptyLog(sql).catch(() => {});
      }
      return work(sql);
    });
  }

  return {
    read,
    write,
    verify: () => write(async () => {}),
    close: () => read(() => sql.closeAsync()),
  };
}
