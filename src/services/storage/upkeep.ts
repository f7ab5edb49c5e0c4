import { attempt } from '@/core/storage/storageError';
import { checkInSteps } from '@/db/integrity';
import { emptyLog, type Sql } from '@/db/sql';
import { removeOldExports } from '@/services/export/exportCounts';
import type { Stocktake } from '@/services/stocktake';

/** The rest between steps. */
const REST_MS = 50;
/** Once anything else has used storage, a step waits until it has been left alone this long. */
const QUIET_MS = 600;

/**
 * Checks the file and tidies up, a little at a time, until the returned function is called.
 * Damage is reported through the database's `lastFailure`.
 */
export function startUpkeep({ database, repository, clock }: Stocktake): () => void {
  let stopped = false;
  let turnsSeen = -1;
  let ownTurns = 0;
  let isEmptying = false;
  const othersTurns = (): number => database.turns() - ownTurns;

  const rest = (ms: number): Promise<void> =>
    new Promise((resume) => clock.after(ms, () => stopped || resume()));

  async function whenIdle<T>(work: (sql: Sql) => Promise<T>): Promise<T> {
    await rest(REST_MS);
    for (let seen = turnsSeen; seen !== othersTurns();) {
      seen = othersTurns();
      await rest(QUIET_MS);
    }
    turnsSeen = othersTurns();
    ownTurns += 1;
    return database.run(work);
  }

  /** One bad bit in the log loses every save after it, so saves do not stay there. */
  async function emptyLogSoon(): Promise<void> {
    if (isEmptying) return;
    isEmptying = true;
    await attempt(() => whenIdle(emptyLog));
    isEmptying = false;
  }

  void attempt(() => checkInSteps(whenIdle))
    .then(removeOldExports)
    .then(emptyLogSoon);
  const unsubscribe = repository.revision.subscribe(emptyLogSoon);
  return () => {
    stopped = true;
    unsubscribe();
  };
}
