import { readSettings, SETTING_NAMES, type Settings } from '@/core/storage/settings';
import { attempt, type Attempt, type StorageError } from '@/core/storage/storageError';
import { createStore, type Watchable } from '@/core/store';

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface SettingsStore extends Watchable<Settings> {
  /** Takes effect at once. Resolves to how storing it for the next launch went. */
  change(change: Partial<Settings>): Promise<Attempt<unknown>>;
}

const KEY_PREFIX = 'stocktake.';

/** Never fails: settings must not stand in the way of counting. */
export async function loadSettings(storage: KeyValueStorage): Promise<SettingsStore> {
  const pairs = await storage.multiGet(SETTING_NAMES.map((n) => KEY_PREFIX + n)).catch(() => []);
  const stored = pairs.map(([key, value]) => [key.slice(KEY_PREFIX.length), value]);
  const store = createStore(readSettings(Object.fromEntries(stored)));

  return {
    get: store.get,
    subscribe: store.subscribe,
    change(change) {
      store.set({ ...store.get(), ...change });
      return attempt(() =>
        Promise.all(
          Object.entries(change).map(([name, value]) =>
            value === null
              ? storage.removeItem(KEY_PREFIX + name)
              : storage.setItem(
                  KEY_PREFIX + name,
                  typeof value === 'string' ? value : JSON.stringify(value),
                ),
          ),
        ),
      );
    },
  };
}

/** Keeps the kind and time of a failure, for About, and damage for the next launch. */
export function noteFailure(settings: SettingsStore, { fault }: StorageError): void {
  void settings.change({ lastFault: fault, lastFaultAt: new Date().toISOString() });
  if (fault === 'damaged') void settings.change({ mayBeDamaged: true });
}
