import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileBytes } from '@/services/buildCsv';

export interface SavedExport {
  share(): Promise<void>;
}

const EXPORTS_FOLDER = 'exports';

/**
 * Each export has a folder of its own: the app that received an earlier one may still be reading
 * it, and two made in one minute have the same name.
 */
export function saveExport(fileName: string, bytes: FileBytes): SavedExport {
  const folder = new Directory(Paths.cache, EXPORTS_FOLDER, randomUUID());
  const file = new File(folder, fileName);
  folder.create({ intermediates: true });
  try {
    file.create();
    // In one call: on a full disk, appending raises an exception on iOS that cannot be caught.
    file.write(bytes);
  } catch (error) {
    folder.delete();
    throw error;
  }
  return {
    share: () =>
      shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' }),
  };
}

export async function removeExports(): Promise<void> {
  const folder = new Directory(Paths.cache, EXPORTS_FOLDER);
  if (folder.exists) folder.delete();
}
