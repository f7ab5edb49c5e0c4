import { StorageError } from '@/core/storage/storageError';

/** Long enough for the page that a reload replaces to let go. */
const LOCK_WAIT_MS = 1500;

/**
 * Only a worker can ask whether expo-sqlite's files are free. This one answers when they are, or
 * after five seconds. Any error but "held" is left for the database itself to report.
 */
const WAIT_FOR_FILES = `(async () => {
  for (let tries = 0; tries < 50; tries++) {
    try {
      const root = await navigator.storage.getDirectory();
      for await (const file of (await root.getDirectoryHandle('expo-sqlite')).values()) {
        (await file.createSyncAccessHandle()).close();
      }
      return true;
    } catch (error) {
      if (error.name !== 'NoModificationAllowedError') return true;
      await new Promise((resolve) => setTimeout(resolve, 100));
    }
  }
  return false;
})().then((free) => postMessage(free))`;

let locked = false;
let claimed = false;

/** The lock is held until the page closes. */
function lockOutOtherTabs(): Promise<boolean> {
  return new Promise((resolve) => {
    navigator.locks
      .request('stocktake', { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, () => {
        resolve(true);
        return new Promise(() => {});
      })
      .catch(() => resolve(false));
  });
}

/** A database worker that is busy when its page goes keeps the files for up to two seconds. */
function filesAreFree(): Promise<boolean> {
  const source = URL.createObjectURL(new Blob([WAIT_FOR_FILES], { type: 'text/javascript' }));
  const worker = new Worker(source);
  return new Promise<boolean>((resolve) => {
    worker.onmessage = ({ data }: MessageEvent<boolean>) => resolve(data);
    worker.onerror = () => resolve(true);
  }).finally(() => worker.terminate());
}

/**
 * Only one page can hold the database, and expo-sqlite cannot try again after losing that race.
 * So the race is settled before it starts.
 */
export async function claimStorage(): Promise<void> {
  if (!isSecureContext) throw new StorageError('insecure');
  locked ||= await lockOutOtherTabs();
  claimed ||= locked && (await filesAreFree());
  if (!claimed) throw new StorageError('in-use');
}
