import type { FileBytes } from '@/services/buildCsv';

import type { SavedExport } from './exportFiles';

const heldFiles: string[] = [];

/** A browser has no share sheet, so sharing is a download. */
export function saveExport(fileName: string, bytes: FileBytes): SavedExport {
  const href = URL.createObjectURL(new Blob([bytes], { type: 'text/csv;charset=utf-8' }));
  heldFiles.push(href);
  return {
    share: async () =>
      Object.assign(document.createElement('a'), { href, download: fileName }).click(),
  };
}

export async function removeExports(): Promise<void> {
  heldFiles.splice(0).forEach((href) => URL.revokeObjectURL(href));
}
