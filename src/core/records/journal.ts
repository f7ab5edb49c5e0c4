/**
 * The journal lists the Counter's counts, and the records follow from it: where several counts of
 * an item stand in one place, its record has the quantity that was entered last.
 */
import { sameLocation, type Location } from './location';
import type { StoredRecord } from './record';

export const MAX_RECENT_COUNTS = 200;

/** Where a record of an item lies. */
export type Spot = Pick<StoredRecord, 'location' | 'twin'>;

/** A count as one save, correction or move left it. */
export interface Version extends Spot {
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
  /** The write that first saved it. Negative if it is too old to list, and kept only to be given back. */
  id: number;
  barcode: string;
  format: string;
  /** Oldest first. Empty once the save itself has been undone. */
  versions: Version[];
  /** What Undo took off, for Redo. The last was taken off last. */
  undone: Version[];
  /** The write that last changed it. */
  changed: number;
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
  /** False for a record that is older than the journal. It can be shown, but not mended. */
  isListed: boolean;
}

export const isListed = (count: JournalCount): boolean => count.id > 0;

export const standing = (count: JournalCount): Version | undefined => count.versions.at(-1);

export function sameSpot(a: Spot, b: Spot): boolean {
  return a.twin === b.twin && sameLocation(a.location, b.location);
}

/** How the counts of one item stand in one spot, the last entered first. */
export function standingIn(spot: Spot, counts: JournalCount[]): Version[] {
  return counts
    .flatMap((count) => standing(count) ?? [])
    .filter((version) => sameSpot(version, spot))
    .sort((a, b) => b.seq - a.seq);
}

export function timesIn(spot: Spot, counts: JournalCount[]): number {
  return standingIn(spot, counts).reduce((sum, version) => sum + version.times, 0);
}

/** The count that gave a record its quantity. One that is older than the journal is made up from the record. */
export function countBehind(record: StoredRecord, counts: JournalCount[]): JournalCount {
  const known = counts.find((count) => standing(count)?.seq === record.seq);
  if (known) return known;
  const { barcode, format, location, twin, quantity, seq, updatedAt: at } = record;
  const times = Math.max(1, record.timesCounted - timesIn(record, counts));
  const versions = [{ location, twin, quantity, seq, at, times }];
  return { id: -seq, barcode, format, versions, undone: [], changed: seq };
}

export function canUndo(count: JournalCount): boolean {
  const now = standing(count);
  return isListed(count) && now !== undefined && !now.movedWithOthers;
}

/** The counts of one item, with one made up for each of its records that is older than them. */
export function withCountsBehind(records: StoredRecord[], counts: JournalCount[]): JournalCount[] {
  return [...new Set([...counts, ...records.map((record) => countBehind(record, counts))])];
}

export const shownOf = (count: JournalCount): Version => standing(count) ?? count.undone.at(-1)!;

/** `counts` are all those of its item. */
export function asRecent(count: JournalCount, counts: JournalCount[]): RecentCount {
  const shown = shownOf(count);
  const here = standingIn(shown, counts);
  const stored = here[0]?.quantity ?? null;
  const recent = { ...count, shown, stored, canUndo: canUndo(count), isListed: isListed(count) };
  if (!standing(count)) return { ...recent, was: stored, replacedBy: null };

  const corrected = count.versions.findLast((v) => v.seq < shown.seq && sameSpot(v, shown));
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

/** What is still needed of one item's counts: those from `oldestId` on, and each that one of them replaced. */
export function stillNeeded(counts: JournalCount[], oldestId: number): JournalCount[] {
  const recent = counts.filter((count) => count.id >= oldestId);
  const replaced = recent
    .flatMap((count) => standing(count) ?? [])
    .map((now) => standingIn(now, counts).find((other) => other.seq < now.seq));
  const beneath = counts.filter(
    (count) => count.id < oldestId && standing(count) && replaced.includes(standing(count)),
  );
  return [...recent, ...beneath.map((count) => ({ ...count, id: -Math.abs(count.id) }))];
}
