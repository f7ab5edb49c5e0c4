import { barcodeKey, sameItem } from '@/core/barcode/label';
import {
  asRecent,
  countBehind,
  isListed,
  MAX_RECENT_COUNTS,
  stillNeeded,
  withCountsBehind,
  type JournalCount,
  type RecentCount,
} from '@/core/records/journal';
import { sameLocation, type Location } from '@/core/records/location';
import { givenBack, type PlannedMove } from '@/core/records/moves';

import type { Tables } from './tables';
import { inOverwriteOrder } from './writes';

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

export async function lastCount(tables: Tables): Promise<RecentCount | null> {
  const [last] = (await listRecentCounts(tables)).sort((a, b) => b.changed - a.changed);
  if (last) return last;
  const [record] = await tables.page('', 'all', 0);
  const behind = record && countBehind(record, []);
  return behind ? asRecent(behind, [behind]) : null;
}

export async function planMove(
  tables: Tables,
  counts: RecentCount[],
  to: Location,
): Promise<PlannedMove[]> {
  const moves = [];
  for (const count of counts) {
    const { barcode, shown } = count;
    if (sameLocation(shown.location, to)) {
      moves.push({ count, meets: undefined, givesBack: null });
      continue;
    }
    const { records } = await tables.slot(barcode, shown.location);
    const all = withCountsBehind(records, await tables.counts(barcode));
    const moving = counts.filter((other) => sameItem(other, count));
    const [meets] = inOverwriteOrder(await tables.slot(barcode, to), barcode);
    moves.push({ count, meets, givesBack: givenBack(count, moving, all) });
  }
  return moves;
}

export async function trimJournal(tables: Tables): Promise<void> {
  const all = await tables.counts();
  const oldestId = all.filter(isListed)[MAX_RECENT_COUNTS - 1]?.id ?? 1;
  const needed = new Set(byItem(all).flatMap((counts) => stillNeeded(counts, oldestId)));
  await tables.removeCounts(all.filter((count) => !needed.has(count)));
  await tables.putCounts([...needed].filter((count) => !isListed(count)));
}
