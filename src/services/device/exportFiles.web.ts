import type { FileBytes } from '@/services/export/buildCsv';

import type { SavedExport } from './exportFiles';

/** The address of each file, and when it was made. */
const heldFiles = new Map<string, number>();

/** A browser has no share sheet, so sharing is a download. */
export function saveExport(fileName: string, bytes: FileBytes): SavedExport {
  const href = URL.createObjectURL(new Blob([bytes], { type: 'text/csv;charset=utf-8' }));
  heldFiles.set(href, Date.now());
  return {
    share: async () =>
      Object.assign(document.createElement('a'), { href, download: fileName }).click(),
  };
}

export async function removeExports(madeBefore: number): Promise<void> {
  heldFiles.forEach((madeAt, href) => {
    if (madeAt < madeBefore && heldFiles.delete(href)) URL.revokeObjectURL(href);
  });
}

/** A download already goes to a folder. */
export function folderPicker(): null {
  return null;
}
