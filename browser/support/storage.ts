import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import type { Count } from '@/core/records/record';
import { zeroLeaf } from '@/testing/damage';
import { createScratch } from '@/testing/scratch';
import { variedCounts, writeStockFile } from '@/testing/stockFile';

export async function databaseOf(counts: Count[], write = writeStockFile): Promise<Buffer> {
  const scratch = createScratch();
  const file = scratch.file();
  await write(file, counts);
  const bytes = readFileSync(file);
  scratch.remove();
  return bytes;
}

/** A file as a release wrote it in a browser, where none before 1.3.0 had a write-ahead log. */
export function releasedDatabase(name: string): Buffer {
  return readFileSync(`src/testing/released/${name}.db`).fill(1, 18, 20);
}

/** A page on the app's origin that is not the app, so that the database is free. */
async function stepOutside(page: Page): Promise<void> {
  await page.goto(new URL('/metadata.json', page.url()).href);
}

/**
 * Swaps the database of an app that has run once, from outside the app. expo-sqlite keeps a pool
 * of files in the browser, each with a 4 KiB header that names the file it holds.
 */
export async function replaceDatabase(page: Page, bytes: Buffer): Promise<void> {
  await stepOutside(page);
  await page.evaluate(async (encoded) => {
    const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
    const data = await (await fetch(`data:;base64,${encoded}`)).blob();
    let isReplaced = false;
    for await (const handle of pool.values() as AsyncIterable<FileSystemFileHandle>) {
      const header = await (await handle.getFile()).slice(0, 4096).arrayBuffer();
      const name = /stocktake\.db(-wal)?\0/.exec(new TextDecoder().decode(header));
      if (!name) continue;
      let writer = null;
      // The app's worker can outlive its page by a moment.
      for (let tries = 0; tries < 100 && !writer; tries++) {
        writer = await handle.createWritable().catch(() => null);
        if (!writer) await new Promise((resolve) => setTimeout(resolve, 50));
      }
      if (!writer) throw new Error('The database file is in use');
      // The old file's log would be played over the new one, so it is emptied.
      const isLog = name[1] !== undefined;
      await new Blob(isLog ? [header] : [header, data]).stream().pipeTo(writer);
      isReplaced ||= !isLog;
    }
    if (!isReplaced) throw new Error('The app has made no database file');
  }, bytes.toString('base64'));
}

/** Every byte that the app keeps in the browser, as text. */
export async function storedText(page: Page): Promise<string> {
  await stepOutside(page);
  return page.evaluate(async () => {
    const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
    let text = JSON.stringify(localStorage);
    for await (const handle of pool.values() as AsyncIterable<FileSystemFileHandle>) {
      text += await (await handle.getFile()).text();
    }
    return text;
  });
}

/** A database with one page of its identity index zeroed. */
export function damagedDatabase(records: number): Promise<Buffer> {
  return databaseOf(variedCounts(records), async (file, counts) => {
    await writeStockFile(file, counts);
    await zeroLeaf(file, 'records_identity', 0);
  });
}
