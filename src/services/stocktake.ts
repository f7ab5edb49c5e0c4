import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';

import type { Clock } from '@/core/clock';
import { openDatabase, type Database } from '@/db/database';
import type { CountRepository } from '@/repositories/countRepository';
import { createSqliteRepository } from '@/repositories/sqliteRepository';

import { createCounting, type Counting } from './counting/counting';
import { claimStorage } from './device/storageClaim';
import { vibrate } from './device/vibration';
import { loadSettings, type SettingsStore } from './settingsStore';

const DATABASE_FILE = 'stocktake.db';

/** The running app, without its screens. */
export interface Stocktake {
  database: Database;
  repository: CountRepository;
  settings: SettingsStore;
  counting: Counting;
}

const clock: Clock = {
  now: () => performance.now(),
  after(ms, task) {
    const timer = setTimeout(task, ms);
    return () => clearTimeout(timer);
  },
};

async function assemble(): Promise<Stocktake> {
  await claimStorage();
  const [database, settings] = await Promise.all([
    // Without its own connection, Android shares a handle that garbage collection can close.
    openDatabaseAsync(DATABASE_FILE, { useNewConnection: true }).then((sql) => openDatabase(sql)),
    loadSettings(AsyncStorage),
  ]);
  const repository = createSqliteRepository(database, {
    uuid: randomUUID,
    now: () => new Date().toISOString(),
  });
  const counting = createCounting({ repository, settings, clock, vibrate });
  return { database, repository, settings, counting };
}

let running: Promise<Stocktake> | undefined;

/** Opens once for the life of the process, however often the screens are mounted. */
export function openStocktake(): Promise<Stocktake> {
  running ??= assemble().catch((error: unknown) => {
    running = undefined;
    throw error;
  });
  return running;
}

/** Lets go of the file, so that the next `openStocktake` starts afresh. */
export async function closeStocktake(): Promise<void> {
  const closing = running;
  running = undefined;
  await closing?.then(({ database }) => database.close()).catch(() => {});
}
