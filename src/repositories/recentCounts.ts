import { barcodeKey } from '@/core/barcode/label';
import {
  asRecent,
  countBehind,
  MAX_RECENT_COUNTS,
  stillNeeded,
  type JournalCount,
  type RecentCount,
} from '@/core/records/journal';
import type { Location } from '@/core/records/location';
import { plannedMove, type PlannedMove } from '@/core/records/moves';
import { inTransaction, type Sql } from '@/db/sql';

import { readItem } from './sqlite/items';
import { replaceCounts, selectCounts } from './sqlite/journal';
import { selectPage } from './sqlite/listings';

/** Fewer are not worth a write. */
const FEWEST_TRIMMED = 50;

function byItem(counts: JournalCount[]): JournalCount[][] {
  const items = new Map<string, JournalCount[]>();
  for (const count of counts) {
    const key = barcodeKey(count.barcode);
    items.set(key, [...(items.get(key) ?? []), count]);
  }
  return [...items.values()];
}

export async function listRecentCounts(sql: Sql): Promise<RecentCount[]> {
  return byItem(await selectCounts(sql))
    .flatMap((counts) =>
      counts.filter((count) => count.isListed).map((count) => asRecent(count, counts)),
    )
    .sort((a, b) => b.id - a.id)
    .slice(0, MAX_RECENT_COUNTS);
}

export async function lastCount(sql: Sql): Promise<RecentCount | null> {
  const [last] = (await listRecentCounts(sql)).sort((a, b) => b.changed - a.changed);
  if (last) return last;
  const [record] = await selectPage(sql, '', 'all', 0);
  const behind = record && countBehind(record, []);
  return behind ? asRecent(behind, [behind]) : null;
}

export async function planMove(
  sql: Sql,
  counts: RecentCount[],
  to: Location,
): Promise<PlannedMove[]> {
  const moves = [];
  for (const count of counts) {
    const item = await readItem(sql, count.barcode, [count.shown.location, to]);
    moves.push(plannedMove(item, count, counts, to));
  }
  return moves;
}

/** Gives whether it changed anything. */
export async function trimJournal(sql: Sql): Promise<boolean> {
  const all = await selectCounts(sql);
  const oldestId = all.filter((count) => count.isListed)[MAX_RECENT_COUNTS - 1]?.id ?? 0;
  const needed = byItem(all).flatMap((counts) => stillNeeded(counts, oldestId));
  if (all.length - needed.length < FEWEST_TRIMMED) return false;
  await inTransaction(sql, () => replaceCounts(sql, all, needed));
  return true;
}
