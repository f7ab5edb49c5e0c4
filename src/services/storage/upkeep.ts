import { attempt } from '@/core/storage/storageError';
import { checkInSteps } from '@/db/integrity';
import type { Sql } from '@/db/sql';
import { removeOldExports } from '@/services/export/exportCounts';
import type { Stocktake } from '@/services/stocktake';

/** The rest between steps of the check. */
const REST_MS = 50;
/** Once anything else has used storage, the check waits until it has been left alone this long. */
const QUIET_MS = 600;

/**
 * Checks the file and tidies up, a little at a time, until the returned function is called.
 * Damage is reported through the database's `lastFailure`.
 */
export function startUpkeep({
  database,
  clock,
}: Pick<Stocktake, 'database' | 'clock'>): () => void {
  let cancelRest: (() => void) | undefined;
  let stopped = false;
  let turnsSeen = -1;

  const rest = (ms: number): Promise<void> =>
    new Promise((resume) => (cancelRest = stopped ? undefined : clock.after(ms, resume)));

  async function whenIdle<T>(work: (sql: Sql) => Promise<T>): Promise<T> {
    await rest(REST_MS);
    while (turnsSeen !== database.turns()) {
      turnsSeen = database.turns();
      await rest(QUIET_MS);
    }
    turnsSeen += 1;
    return database.run(work);
  }

  void attempt(() => checkInSteps(whenIdle)).then(removeOldExports);
  return () => {
    stopped = true;
    cancelRest?.();
  };
}
