import type { ClearOutcome } from '@/core/storage/outcomes';
import { attempt } from '@/core/storage/storageError';
import type { Store } from '@/core/store';
import type { CountRepository } from '@/repositories/countRepository';
import { removeExports } from '@/services/device/exportFiles';
import { noteFailure, type SettingsStore } from '@/services/settingsStore';

import { removeDamagedFiles } from './databaseFile';

interface ClearParts {
  repository: CountRepository;
  settings: SettingsStore;
  clearings: Store<number>;
}

/** Everything after the delete. It runs again at each launch until it has worked. */
export async function finishClear({ repository, settings }: ClearParts): Promise<ClearOutcome> {
  const steps = await Promise.all([
    attempt(async () => {
      // A location that has been chosen since the delete belongs to the next stocktake.
      if ((await repository.recentLocations()).length > 0) return;
      const stored = await settings.change({
        lastLocation: null,
        lastFault: null,
        lastFaultAt: null,
        witness: null,
        loss: null,
      });
      if (!stored.ok) throw stored.error;
    }),
    attempt(() => removeExports(Infinity)),
    attempt(removeDamagedFiles),
    attempt(repository.wipeDeleted),
  ]);
  const last = steps.find((step) => !step.ok) ?? (await attempt(repository.markClearFinished));
  if (last.ok) return { status: 'cleared' };
  noteFailure(settings, last.error);
  return { status: 'traces-remain', error: last.error };
}

/** The database goes first: it is the step that can fail for lack of room, and it is atomic. */
export async function clearAllData(stocktake: ClearParts): Promise<ClearOutcome> {
  const deleted = await attempt(stocktake.repository.clearAll);
  if (!deleted.ok) return { status: 'nothing-deleted', error: deleted.error };
  stocktake.clearings.set(stocktake.clearings.get() + 1);
  return finishClear(stocktake);
}
