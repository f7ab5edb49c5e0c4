import { asStorageError, attempt, StorageError } from '@/core/storage/storageError';
import { createStore, type Watchable } from '@/core/store';

import { checkPages, checkWholeFile } from './integrity';
import { migrate, MIGRATIONS, type Migration } from './migrations';
import { readValue, type Sql } from './sql';

/** expo-sqlite runs calls concurrently on one connection, so all work is queued here. */
export interface Database {
  /** Rejects with a StorageError. Once damage has been found, no more work is run. */
  run<T>(work: (sql: Sql) => Promise<T>): Promise<T>;
  /** How many pieces of work have been asked for. */
  uses(): number;
  lastFailure: Watchable<StorageError | null>;
  close(): Promise<void>;
}

/**
 * `fullfsync` makes Apple's systems really flush. `secure_delete` zeroes deleted rows, and
 * `temp_store` keeps sorted copies of them off the disk. The cache may grow to 32 MB, which holds
 * 50,000 records: checks and exports visit the whole file out of order.
 */
const CONNECTION_SETUP = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA fullfsync = ON;
  PRAGMA secure_delete = ON;
  PRAGMA cell_size_check = ON;
  PRAGMA temp_store = MEMORY;
  PRAGMA cache_size = -32000;`;

async function prepare(sql: Sql, migrations: readonly Migration[]): Promise<void> {
  // Only reads, until the file is known to be one that this release may write to.
  const version = await readValue<number>(sql, 'PRAGMA user_version');
  if (version > migrations.length) throw new StorageError('newer');
  const objects = await readValue<number>(sql, 'SELECT count(*) FROM sqlite_schema');
  if (version > 0 !== objects > 0 || version < 0) throw new StorageError('damaged');
  const isOutdated = version < migrations.length;
  if (isOutdated) await checkPages(sql, 'quick_check(1)');

  await sql.script(CONNECTION_SETUP);
  if (isOutdated) await migrate(sql, version, migrations);
  // This writes nothing, but fails if the file's header says that it is read-only.
  await sql.script('UPDATE ledger SET writes = 0 WHERE false');
}

/** An error that only suggests damage may be a mistake in a statement, so the file is checked first. */
async function causeOf(error: unknown, check: () => Promise<void>): Promise<StorageError> {
  const failure = asStorageError(error);
  if (failure.fault !== 'damaged' || failure === error) return failure;
  const checked = await attempt(check);
  return checked.ok ? new StorageError('unknown', error) : checked.error;
}

/** Brings a file's schema up to date, or says why not. */
export async function openDatabase(sql: Sql, migrations = MIGRATIONS): Promise<Database> {
  try {
    await prepare(sql, migrations);
  } catch (error) {
    throw await causeOf(error, () => checkPages(sql, 'integrity_check(1)'));
  }

  const lastFailure = createStore<StorageError | null>(null);
  let queue: Promise<unknown> = Promise.resolve();
  let uses = 0;

  function queued<T>(work: () => Promise<T>): Promise<T> {
    uses += 1;
    const result = queue.then(work);
    queue = result.catch(() => {});
    return result;
  }

  return {
    lastFailure,
    uses: () => uses,
    run: (work) =>
      queued(async () => {
        const earlier = lastFailure.get();
        if (earlier?.fault === 'damaged') throw earlier;
        return work(sql).catch(async (error: unknown) => {
          const failure = await causeOf(error, () => checkWholeFile(sql));
          lastFailure.set(failure);
          throw failure;
        });
      }),
    close: () => queued(sql.close),
  };
}
