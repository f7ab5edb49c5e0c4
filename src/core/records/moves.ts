import { sameSpot, standing, standingIn, type JournalCount, type RecentCount } from './journal';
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

/** `moving` and `all` are counts of its item. Null if the record it leaves goes, or stays as it is. */
export function givenBack(
  count: RecentCount,
  moving: RecentCount[],
  all: JournalCount[],
): number | null {
  const leaving = moving.filter((other) => standing(other) && sameSpot(other.shown, count.shown));
  if (count.id !== Math.max(...leaving.map(({ id }) => id))) return null;
  const staying = all.filter(({ id }) => !leaving.some((other) => other.id === id));
  const [before] = standingIn(count.shown, all);
  const [after] = standingIn(count.shown, staying);
  return after && after !== before ? after.quantity : null;
}
