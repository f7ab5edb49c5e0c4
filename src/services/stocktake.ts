import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { Clock } from '@/core/clock';
import type { Count } from '@/core/records/record';
import type { RescueReport } from '@/core/storage/outcomes';
import { attempt } from '@/core/storage/storageError';
import { createStore, type Store } from '@/core/store';
import type { Database } from '@/db/database';
import { createRepository } from '@/repositories/createRepository';

import { createCountSession, type CountSession } from './counting/countSession';
import type { LoopParts } from './counting/loop';
import { claimStorage } from './device/storageClaim';
import { vibrate } from './device/vibration';
import { loadSettings, noteFailure } from './settingsStore';
import { finishClear } from './storage/clearAllData';
import { closeFiles, openCurrentDatabase, rescueDatabase } from './storage/databaseFile';
import { keepUp } from './storage/upkeep';
import { watchForLoss } from './storage/watchForLoss';

/** The running app, without its screens. */
export interface Stocktake extends Omit<LoopParts, 'vibrate'> {
  session: CountSession;
  database: Database;
  /** Rises with each Clear, so that screens drop what they held about the last stocktake. */
  clearings: Store<number>;
  /** What Record Detail is saving or has saved, for Review to confirm. */
  lastEdit: Store<(Count & { saved: boolean }) | null>;
}

const clock: Clock = {
  now: () => performance.now(),
  after(ms, task) {
    const timer = setTimeout(task, ms);
    return () => clearTimeout(timer);
  },
};

let running: Promise<Stocktake> | undefined;
let rescuing: Promise<RescueReport> | undefined;

/** A clock whose tasks are dropped once the file that is open now has been let go. */
function whileRunning(): Clock {
  const own = running;
  return { ...clock, after: (ms, task) => clock.after(ms, () => own === running && task()) };
}

async function assemble(): Promise<Stocktake> {
  await claimStorage();
  const [opened, settings] = await Promise.all([
    attempt(openCurrentDatabase),
    loadSettings(AsyncStorage),
  ]);
  if (!opened.ok) {
    noteFailure(settings, opened.error);
    throw opened.error;
  }
  const database = opened.value;
  database.lastFailure.subscribe(() => {
    const failure = database.lastFailure.get();
    if (failure) noteFailure(settings, failure);
  });
  const repository = createRepository(database, {
    uuid: randomUUID,
    now: () => new Date().toISOString(),
  });
  await watchForLoss(repository, settings, whileRunning());
  if (settings.get().mayBeDamaged) {
    const checked = await attempt(repository.checkEverything);
    if (checked.ok) void settings.change({ mayBeDamaged: false });
    else if (checked.error.fault === 'damaged') throw checked.error;
  }

  const parts: LoopParts = { repository, settings, clock, vibrate };
  const stocktake: Stocktake = {
    ...parts,
    session: createCountSession(parts),
    database,
    clearings: createStore(0),
    lastEdit: createStore<(Count & { saved: boolean }) | null>(null),
  };
  const unfinished = await attempt(repository.isClearUnfinished);
  if (unfinished.ok && unfinished.value) await finishClear(stocktake);
  void keepUp(database, repository, whileRunning());
  return stocktake;
}

/** Opens once for the life of the process, however often the screens are mounted. */
export function openStocktake(): Promise<Stocktake> {
  running ??= assemble().catch((error: unknown) => {
    running = undefined;
    throw error;
  });
  return running;
}

/** Once this has worked, `openStocktake` opens the rescued counts. */
export function rescueStocktake(): Promise<RescueReport> {
  running = undefined;
  rescuing ??= loadSettings(AsyncStorage)
    .then(rescueDatabase)
    .finally(() => (rescuing = undefined));
  return rescuing;
}

/** Lets go of every file, as the end of the process does. */
export function closeStocktake(): Promise<void> {
  running = rescuing = undefined;
  return closeFiles();
}
