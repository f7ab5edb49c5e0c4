/**
 * The journal lists the Counter's counts, and the records follow from it: where several counts of
 * an item stand at one address, its record has the quantity that was entered last.
 */
import { sameLocation, type Location } from './location';
import type { StoredRecord } from './record';

export const MAX_RECENT_COUNTS = 200;

/** Which of an item's records is meant. */
export type Address = Pick<StoredRecord, 'location' | 'twin'>;

/** A count as one save, correction or move left it. */
export interface Version extends Address {
  quantity: number;
  /** The write that entered the quantity, and its time. A move changes neither. */
  seq: number;
  at: string;
  /** What the count adds to its record's `timesCounted`. */
  times: number;
  /** Undo takes back one count's change, so it would leave such a move half made. */
  movedWithOthers?: boolean;
}

/** A save together with its later corrections. */
export interface JournalCount {
  /** The write that first saved it. */
  id: number;
  barcode: string;
  format: string;
  /** Oldest first. Empty once the save itself has been undone. */
  versions: Version[];
  /** What Undo took off, for Redo. The last was taken off last. */
  undone: Version[];
  /** The write that last changed it. */
  changed: number;
  /** False if it is too old for Recent counts. It can be shown and given back, but not mended. */
  isListed: boolean;
}

/** A count as the Counter is shown it. */
export interface RecentCount extends JournalCount {
  /** How it stands, or how it stood before it was undone. */
  shown: Version;
  /** The quantity that it replaced. */
  was: number | null;
  /** The quantity of a later count that has replaced it. */
  replacedBy: number | null;
  /** What its item's record holds now, where it is shown. Null if there is no record. */
  stored: number | null;
  canUndo: boolean;
}

export const standing = (count: JournalCount): Version | undefined => count.versions.at(-1);

const shownOf = (count: JournalCount): Version => standing(count) ?? count.undone.at(-1)!;

export const canUndo = (count: JournalCount): boolean =>
  count.isListed && count.versions.length > 0 && !shownOf(count).movedWithOthers;

export function sameAddress(a: Address, b: Address | undefined): boolean {
  return a.twin === b?.twin && sameLocation(a.location, b.location);
}

/** How the counts of one item stand at one address, the last entered first. */
export function standingAt(address: Address, counts: JournalCount[]): Version[] {
  return counts
    .flatMap((count) => standing(count) ?? [])
    .filter((version) => sameAddress(version, address))
    .sort((a, b) => b.seq - a.seq);
}

export function timesAt(address: Address, counts: JournalCount[]): number {
  return standingAt(address, counts).reduce((sum, version) => sum + version.times, 0);
}

/** The count that gave a record its quantity. If the journal no longer has it, the record tells it. */
export function countBehind(record: StoredRecord, counts: JournalCount[]): JournalCount {
  const known = counts.find((count) => standing(count)?.seq === record.seq);
  if (known) return known;
  const { barcode, format, location, twin, quantity, seq, updatedAt: at } = record;
  const times = Math.max(1, record.timesCounted - timesAt(record, counts));
  const versions = [{ location, twin, quantity, seq, at, times }];
  return { id: seq, barcode, format, versions, undone: [], changed: seq, isListed: false };
}

/** `counts` are all those of its item. */
export function asRecent(count: JournalCount, counts: JournalCount[]): RecentCount {
  const shown = shownOf(count);
  const here = standingAt(shown, counts);
  const stored = here[0]?.quantity ?? null;
  const recent = { ...count, shown, stored, canUndo: canUndo(count) };
  if (!standing(count)) return { ...recent, was: stored, replacedBy: null };

  const corrected = count.versions.findLast((v) => v.seq < shown.seq && sameAddress(v, shown));
  const was = corrected ?? here.find((other) => other.seq < shown.seq);
  const isReplaced = here.some((other) => other.seq > shown.seq);
  return { ...recent, was: was?.quantity ?? null, replacedBy: isReplaced ? stored : null };
}

/** A count, and those made after it that stand in the same location. */
export function withLater(first: RecentCount, counts: RecentCount[]): RecentCount[] {
  return countsIn(first.shown.location, counts).filter((count) => count.id >= first.id);
}

export function countsIn(location: Location, counts: RecentCount[]): RecentCount[] {
  return counts.filter((count) => standing(count) && sameLocation(count.shown.location, location));
}

/** Of one item's counts: those from `oldestId` on, what each replaced, and what is stored in its stead. */
export function stillNeeded(counts: JournalCount[], oldestId: number): JournalCount[] {
  const recent = counts.filter((count) => count.isListed && count.id >= oldestId);
  const needed = recent.map(shownOf).flatMap((shown) => {
    const here = standingAt(shown, counts);
    return [here[0], here.find((other) => other.seq < shown.seq)];
  });
  const older = counts.filter(
    (count) => !recent.includes(count) && needed.includes(shownOf(count)),
  );
  return [...recent, ...older.map((count) => ({ ...count, isListed: false }))];
}
