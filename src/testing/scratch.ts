import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export interface Scratch {
  folder: string;
  /** A path in the folder that has not been handed out before. */
  file(extension?: string): string;
  remove(): void;
}

export function createScratch(): Scratch {
  const folder = mkdtempSync(join(tmpdir(), 'stocktake-'));
  let files = 0;
  return {
    folder,
    file: (extension = 'db') => join(folder, `${++files}.${extension}`),
    remove: () => rmSync(folder, { recursive: true, force: true }),
  };
}
