import { StorageError } from '@/core/storageError';

/** Long enough for the page that a reload replaces to let go. */
const WAIT_MS = 1500;

let claimed = false;

/**
 * Only one tab can hold the database, and expo-sqlite cannot try again after losing that race.
 * So tabs settle it first, with a lock that is held until the page closes.
 */
export async function claimStorage(): Promise<void> {
  if (claimed) return;
  await new Promise<void>((granted, refused) => {
    navigator.locks
      .request('stocktake', { signal: AbortSignal.timeout(WAIT_MS) }, () => {
        granted();
        return new Promise(() => {});
      })
      .catch((error: unknown) => refused(new StorageError('in-use', error)));
  });
  claimed = true;
}
