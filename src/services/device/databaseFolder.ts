import { Directory, File } from 'expo-file-system';
import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';

import { StorageError } from '@/core/storage/storageError';
import type { Connection } from '@/db/sql';

/** This folder is kept out of backups, and so is everything set aside in it. */
const folder = (): Directory => new Directory(encodeURI(`file://${defaultDatabaseDirectory}`));

/** Without its own connection, Android shares a handle that garbage collection can close. */
export const connectTo = (name: string): Promise<Connection> =>
  openDatabaseAsync(name, { useNewConnection: true });

export async function listMarkers(): Promise<string[]> {
  return folder().exists
    ? folder()
        .list()
        .map((entry) => entry.name)
    : [];
}

export async function addMarker(name: string): Promise<void> {
  const marker = new File(folder(), name);
  marker.create();
  // iOS says nothing when it cannot make a file.
  if (!marker.exists) throw new StorageError('io');
}

/** expo-sqlite's own delete leaves the log behind, with counts in it. */
export async function removeDatabase(name: string): Promise<void> {
  for (const suffix of ['-wal', '-shm', '-journal', '']) {
    const file = new File(folder(), name + suffix);
    if (file.exists) file.delete();
  }
}
