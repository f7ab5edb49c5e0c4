import { readSettings, SETTING_NAMES, type Settings } from '@/core/settings';
import { createStore, type Watchable } from '@/core/store';

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface SettingsStore extends Watchable<Settings> {
  /** Takes effect at once. Resolves to whether it was also stored for the next launch. */
  change(change: Partial<Settings>): Promise<boolean>;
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
    async change(change) {
      store.set({ ...store.get(), ...change });
      const results = await Promise.allSettled(
        Object.entries(change).map(([name, value]) =>
          value === null
            ? storage.removeItem(KEY_PREFIX + name)
            : storage.setItem(KEY_PREFIX + name, String(value)),
        ),
      );
      return results.every(({ status }) => status === 'fulfilled');
    },
  };
}
