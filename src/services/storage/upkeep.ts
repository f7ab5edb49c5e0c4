import type { Clock } from '@/core/clock';
import { attempt } from '@/core/storage/storageError';
import type { Database } from '@/db/database';
import { checkInSteps } from '@/db/integrity';
import { emptyLog, type Sql } from '@/db/sql';
import type { CountRepository } from '@/repositories/countRepository';
import { removeOldExports } from '@/services/export/exportCounts';

/** The rest between two steps of the check. */
const REST_MS = 50;
/** A gap in the use of storage, such as that between two items. */
const LULL_MS = 600;
/** With storage left alone this long, counting has paused. */
const PAUSE_MS = 5 * LULL_MS;
/** After this many changes, tidying waits only for a lull. */
const ENOUGH_CHANGES = 50;

/**
 * Checks the file a little at a time, and then tidies up whenever counting pauses. It runs until its
 * clock stops. Damage is reported through the database's `lastFailure`.
 */
export async function keepUp(
  database: Database,
  repository: CountRepository,
  clock: Clock,
): Promise<void> {
  const { revision } = repository;
  const rest = (ms: number): Promise<void> => new Promise((resume) => clock.after(ms, resume));

  async function quietFor(neededMs: () => number): Promise<void> {
    for (let quietMs = 0; quietMs < neededMs();) {
      const uses = database.uses();
      await rest(LULL_MS);
      quietMs = uses === database.uses() ? quietMs + LULL_MS : 0;
    }
  }

  function changeSince(seen: number): Promise<void> {
    return new Promise((resume) => {
      if (revision.get() !== seen) return resume();
      const stop = revision.subscribe(() => {
        stop();
        resume();
      });
    });
  }

  let usesAfterStep = -1;
  async function step<T>(work: (sql: Sql) => Promise<T>): Promise<T> {
    await rest(REST_MS);
    if (database.uses() !== usesAfterStep) await quietFor(() => LULL_MS);
    usesAfterStep = database.uses() + 1;
    return database.run(work);
  }

  await attempt(() => checkInSteps(step));
  await removeOldExports();
  for (let tidied = 0; ;) {
    await quietFor(() => (revision.get() - tidied < ENOUGH_CHANGES ? PAUSE_MS : LULL_MS));
    tidied = revision.get();
    await attempt(repository.trimJournal);
    // One bad bit in the log loses every save after it, so saves do not stay there.
    await attempt(() => database.run(emptyLog));
    await changeSince(tidied);
  }
}
