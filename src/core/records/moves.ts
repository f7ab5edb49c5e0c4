import { allCounts, inOverwriteOrder, type Item } from './item';
import { sameAddress, standing, standingAt, type RecentCount } from './journal';
import { sameLocation, type Location } from './location';
import type { StoredRecord } from './record';

/** A count that is to move, and what else that changes. */
export interface PlannedMove {
  count: RecentCount;
  /** The record that its item has at the new location. */
  meets: StoredRecord | undefined;
  /** The overwritten quantity that the old place goes back to. Only an item's newest moving count has it. */
  givesBack: number | null;
}

/** Otherwise the count that is there was made later, and stands. */
export function replacesRecord({ count, meets }: PlannedMove): boolean {
  return meets !== undefined && meets.seq < count.shown.seq;
}

/** `moving` are all the counts that move, of any item. */
export function plannedMove(
  item: Item,
  count: RecentCount,
  moving: RecentCount[],
  to: Location,
): PlannedMove {
  const { barcode, shown } = count;
  if (sameLocation(shown.location, to)) return { count, meets: undefined, givesBack: null };

  const here = allCounts(item).filter((other) => sameAddress(shown, standing(other)));
  const leaving = here.filter((other) => moving.some(({ id }) => id === other.id));
  const staying = here.filter((other) => !leaving.includes(other));
  const [[before], [after]] = [standingAt(shown, here), standingAt(shown, staying)];
  const isNewest = count.id === Math.max(...leaving.map(({ id }) => id));
  const givesBack = isNewest && after && after !== before ? after.quantity : null;
  return { count, meets: inOverwriteOrder(item, barcode, to)[0], givesBack };
}
