import { Directory, File } from 'expo-file-system';
import { defaultDatabaseDirectory } from 'expo-sqlite';

/** This folder is kept out of backups, and so is everything set aside in it. */
const folder = (): Directory => new Directory(encodeURI(`file://${defaultDatabaseDirectory}`));

export async function listMarkers(): Promise<string[]> {
  return folder().exists
    ? folder()
        .list()
        .map((entry) => entry.name)
    : [];
}

export async function addMarker(name: string): Promise<void> {
  new File(folder(), name).create();
}

/** expo-sqlite's own delete leaves the log behind, with counts in it. */
export async function removeDatabase(name: string): Promise<void> {
  for (const suffix of ['-wal', '-shm', '-journal', '']) {
    const file = new File(folder(), name + suffix);
    if (file.exists) file.delete();
  }
}
