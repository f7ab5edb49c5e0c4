import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { StorageError } from '@/core/storage/storageError';
import type { FileBytes } from '@/services/export/buildCsv';

export interface SavedExport {
  share(): Promise<void>;
}

export interface PickedFolder {
  /** Gives the file's name, which the system changes if the one asked for is taken. Null if its address hides that. */
  save(fileName: string, bytes: FileBytes): string | null;
}

const CSV = 'text/csv';
const exportsFolder = (): Directory => new Directory(Paths.cache, 'exports');

/** Android ignores a short write, so on a nearly full disk only the size tells. */
function writeWhole(file: File, bytes: FileBytes): void {
  // In one call: on a full disk, appending raises an exception on iOS that cannot be caught.
  file.write(bytes);
  if (file.size !== bytes.length) throw new StorageError('full');
}

/**
 * Each export has a folder of its own, named by its time: the app that received an earlier one may
 * still be reading it, and two made in one minute have the same name.
 */
export function saveExport(fileName: string, bytes: FileBytes): SavedExport {
  const folder = new Directory(exportsFolder(), `${Date.now()}_${randomUUID()}`);
  const file = new File(folder, fileName);
  folder.create({ intermediates: true });
  try {
    file.create();
    writeWhole(file, bytes);
  } catch (error) {
    folder.delete();
    throw error;
  }
  return {
    share: () => shareAsync(file.uri, { mimeType: CSV, UTI: 'public.comma-separated-values-text' }),
  };
}

export async function removeExports(madeBefore: number): Promise<void> {
  if (!exportsFolder().exists) return;
  for (const entry of exportsFolder().list()) {
    const madeAt = Number(entry.name.split('_')[0]) || 0;
    if (madeAt < madeBefore) entry.delete();
  }
}

/** Null if the Counter backs out. The picker grants the folder, so no permission is needed. */
async function askForFolder(): Promise<PickedFolder | null> {
  const folder = await Directory.pickDirectoryAsync().catch((error: { code?: string }) => {
    if (error.code === 'ERR_PICKER_CANCELLED') return null;
    throw error;
  });
  return (
    folder && {
      save(fileName, bytes) {
        const file = folder.createFile(fileName, CSV);
        try {
          writeWhole(file, bytes);
          return /[^:]+\.csv$/.exec(file.name)?.[0] ?? null;
        } catch (error) {
          file.delete();
          throw error;
        }
      },
    }
  );
}

/** Only Android needs this: its share sheet has no way of its own to keep a file. */
export function folderPicker(): typeof askForFolder | null {
  return Platform.OS === 'android' ? askForFolder : null;
}
