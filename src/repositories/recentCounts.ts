import { barcodeKey } from '@/core/barcode/label';
import {
  asRecent,
  isListed,
  MAX_RECENT_COUNTS,
  stillNeeded,
  type JournalCount,
  type RecentCount,
} from '@/core/records/journal';

import type { Tables } from './tables';

function byItem(counts: JournalCount[]): JournalCount[][] {
  const items = new Map<string, JournalCount[]>();
  for (const count of counts) {
    const key = barcodeKey(count.barcode);
    items.set(key, [...(items.get(key) ?? []), count]);
  }
  return [...items.values()];
}

export async function listRecentCounts(tables: Tables): Promise<RecentCount[]> {
  return byItem(await tables.counts())
    .flatMap((counts) => counts.filter(isListed).map((count) => asRecent(count, counts)))
    .sort((a, b) => b.id - a.id)
    .slice(0, MAX_RECENT_COUNTS);
}

export async function trimJournal(tables: Tables): Promise<void> {
  const all = await tables.counts();
  const oldestId = all.filter(isListed)[MAX_RECENT_COUNTS - 1]?.id ?? 1;
  const needed = new Set(byItem(all).flatMap((counts) => stillNeeded(counts, oldestId)));
  await tables.removeCounts(all.filter((count) => !needed.has(count)));
  await tables.putCounts([...needed].filter((count) => !isListed(count)));
}
