import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { Connection } from '@/db/sql';

/** The browser's SQLite has no shared memory, so it can only use a log under an exclusive lock. */
export async function connectTo(name: string): Promise<Connection> {
  const connection = await openDatabaseAsync(name, { useNewConnection: true });
  await connection.execAsync('PRAGMA locking_mode = EXCLUSIVE');
  return connection;
}

export async function listMarkers(): Promise<string[]> {
  const names: string[] = [];
  for await (const name of (await navigator.storage.getDirectory()).keys()) names.push(name);
  return names;
}

export async function addMarker(name: string): Promise<void> {
  await (await navigator.storage.getDirectory()).getFileHandle(name, { create: true });
}

export async function removeDatabase(name: string): Promise<void> {
  for (const suffix of ['-wal', '-journal', '']) await deleteDatabaseAsync(name + suffix);
}
