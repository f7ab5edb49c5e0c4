import {
  asRecent,
  countBehind,
  sameSpot,
  standing,
  standingIn,
  timesIn,
  type JournalCount,
  type Spot,
} from '@/core/records/journal';
import { sameLocation } from '@/core/records/location';
import type { StoredRecord } from '@/core/records/record';
import type { Place } from '@/core/records/totals';

import type { Receipt } from './countRepository';
import type { Slot, Tables, Write } from './tables';

export async function replaceRecord(
  tables: Tables,
  place: Place,
  before: StoredRecord | undefined,
  after: StoredRecord | undefined,
): Promise<Place> {
  if (after) await tables.putRecord(after, before);
  else if (before) await tables.removeRecord(before);
  const items = place.items + (after ? 1 : 0) - (before ? 1 : 0);
  const units = place.units + (after?.quantity ?? 0) - (before?.quantity ?? 0);
  const changed = { name: after && items === 1 ? after.location : place.name, items, units };
  await tables.putPlace(changed);
  return changed;
}

interface Change {
  /** The journal's counts of the item. */
  counts: JournalCount[];
  from: JournalCount;
  to: Pick<JournalCount, 'versions' | 'undone'>;
  /** A slot that has been read already. */
  known?: Slot;
}

/**
 * The one way in which a count changes, be it a save, a correction, a move, Undo or Redo. The
 * record where it stood and the record where it now stands are worked out again from the counts.
 */
export async function changeCount(write: Write, change: Change): Promise<Receipt> {
  const { tables } = write;
  const { from, known } = change;
  const count = { ...from, ...change.to, changed: write.seq };
  const others = change.counts.filter((other) => other.id !== count.id);
  const written = [count];
  /** A record that moves keeps its id. */
  let vacated: StoredRecord | undefined;

  async function settle(spot: Spot): Promise<Place> {
    const isKnown = known && sameLocation(known.place.name, spot.location);
    const { records, place } = isKnown ? known : await tables.slot(count.barcode, spot.location);
    const before = records.find((record) => record.twin === spot.twin);
    const behind = before && countBehind(before, [from, ...others]);
    if (behind && behind !== from && !others.includes(behind)) {
      others.push(behind);
      written.push(behind);
    }

    const [last] = standingIn(spot, [count, ...others]);
    if (!last) {
      vacated = before;
      return replaceRecord(tables, place, before, undefined);
    }
    const isAlone = place.items === (before ? 1 : 0);
    const times = (before?.timesCounted ?? 0) + timesIn(spot, [count]) - timesIn(spot, [from]);
    const { barcode, format } = count;
    return replaceRecord(tables, place, before, {
      ...(before ?? vacated ?? { id: write.uuid(), barcode, format, createdAt: last.at }),
      // A place is spelled as on its records, so only its last record can respell it.
      location: isAlone ? last.location : (before?.location ?? place.name),
      twin: last.twin,
      quantity: last.quantity,
      seq: last.seq,
      updatedAt: last.at,
      timesCounted: Math.max(1, times),
    });
  }

  const [left, reached] = [standing(from), standing(count)];
  const places = [];
  if (left && !(reached && sameSpot(left, reached))) places.push(await settle(left));
  if (reached) places.push(await settle(reached));
  await tables.putCounts(written);
  return { count: asRecent(count, [count, ...others]), places };
}
