import { readFileSync, writeFileSync } from 'node:fs';

import { rawSql } from './nodeSql';

export const PAGE_BYTES = 4096;

export function rewrite(file: string, change: (bytes: Buffer) => unknown): void {
  const bytes = readFileSync(file);
  change(bytes);
  writeFileSync(file, bytes);
}

/** Where each leaf page of a table or index starts in the file. */
export async function leavesOf(file: string, name: string): Promise<number[]> {
  const sql = rawSql(file);
  const pages = await sql.query<{ pageno: number }>(
    "SELECT pageno FROM dbstat WHERE name = ? AND pagetype = 'leaf' ORDER BY path",
    [name],
  );
  await sql.close();
  return pages.map(({ pageno }) => (pageno - 1) * PAGE_BYTES);
}

/** Zeroes the nth leaf page of a table or index. */
export async function zeroLeaf(file: string, name: string, n: number): Promise<void> {
  const start = (await leavesOf(file, name))[n] ?? NaN;
  rewrite(file, (bytes) => bytes.fill(0, start, start + PAGE_BYTES));
}
