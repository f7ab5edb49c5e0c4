import type { Buzz } from '@/core/entry';
import type { CountRepository } from '@/repositories/countRepository';
import { createCounting, type Counting } from '@/services/counting/counting';
import { loadSettings, type KeyValueStorage, type SettingsStore } from '@/services/settingsStore';

import { createManualClock, type ManualClock } from './manualClock';

export function createKeyValueStorage(entries: Record<string, string> = {}): KeyValueStorage {
  const values = new Map(Object.entries(entries));
  return {
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null] as const),
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

export interface CountingRig extends Counting {
  clock: ManualClock;
  settings: SettingsStore;
  buzzes: Buzz[];
  /** Lets storage answer and the sheet draw, until nothing more happens. */
  settle(): Promise<void>;
}

/** The count loop with an open Scanner, and no screens. */
export async function createCountingRig(
  repository: CountRepository,
  storage = createKeyValueStorage(),
): Promise<CountingRig> {
  const clock = createManualClock();
  const buzzes: Buzz[] = [];
  const settings = await loadSettings(storage);
  const counting = createCounting({ repository, settings, clock, vibrate: (b) => buzzes.push(b) });
  counting.session.enter();
  counting.setWatching(true);

  async function settle(): Promise<void> {
    await new Promise((resolve) => setImmediate(resolve));
    if (counting.session.state.get().entry?.lookup !== 'answered') return;
    counting.session.lookupShown();
    await settle();
  }

  return { ...counting, clock, settings, buzzes, settle };
}
