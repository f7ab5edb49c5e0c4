import { sameLocation, type Location } from './location';
import type { StoredRecord } from './record';

/** A trigger holds the journal to this, so a change to it needs a migration. */
export const MAX_RECENT_COUNTS = 200;

/** The parts of a record that a save overwrites. */
export type Overwritten = Pick<StoredRecord, 'seq' | 'quantity' | 'updatedAt' | 'timesCounted'>;

/** One save: all that is needed to take it back. */
export interface JournalLine {
  id: number;
  /** The version of the record that this save wrote. */
  seq: number;
  location: Location;
  quantity: number;
  savedAt: string;
  replaced: Overwritten | null;
  /** Made with Count again, so it and the save that it replaced are one count. */
  correction: boolean;
}

/** A line, with its record as that stands now. */
export interface RecentCount extends JournalLine {
  record: StoredRecord;
}

/** The count that the Counter made last. It has no line if it is older than the journal. */
export interface LastCount {
  record: StoredRecord;
  line: RecentCount | null;
}

/** What Move from here does, in items. */
export interface MoveReport {
  moved: number;
  /** Of those moved, how many overwrite a count at the new location. */
  replaced: number;
  /** Counted at the new location since. They leave the old one, and the later count stands. */
  recounted: number;
  /** Edited since, and so left where they are. */
  edited: number;
}

/** A save can be taken back only while nothing has happened to its record since. */
export function isCurrent({ seq, record }: RecentCount): boolean {
  return seq === record.seq;
}

/** A line's record as it was before the save. Null if the save made it. */
export function before({ record, replaced }: RecentCount): StoredRecord | null {
  return replaced && { ...record, ...replaced };
}

/**
 * Those of `lines`, newest first, that can be taken back one after another, each with its record
 * as it will be when its turn comes.
 */
export function undoable(lines: RecentCount[]): RecentCount[] {
  const records = new Map<string, StoredRecord | null>();
  return lines.flatMap((line) => {
    const { id } = line.record;
    const record = records.has(id) ? records.get(id) : line.record;
    if (!record || !isCurrent({ ...line, record })) return [];
    records.set(id, before({ ...line, record }));
    return [{ ...line, record }];
  });
}

/** A save, and the later ones in the same location. */
export function fromHere(lines: RecentCount[], first: JournalLine): RecentCount[] {
  return lines.filter((line) => line.id >= first.id && sameLocation(line.location, first.location));
}

/** The saves that make up a record's present count: its last one, back through any corrections. */
export function presentCount(lines: RecentCount[], recordId: string): RecentCount[] {
  const saves = undoable(lines.filter((line) => line.record.id === recordId));
  const original = saves.findIndex((line) => !line.correction);
  return original === -1 ? saves : saves.slice(0, original + 1);
}

/** What last happened to a record. Only a count that came from a save in the journal can move. */
export type CountOrigin = 'save' | 'other' | 'undo';

export function originOf(record: StoredRecord, lines: RecentCount[]): CountOrigin {
  return lines.some((line) => line.record.id === record.id && isCurrent(line)) ? 'save' : 'other';
}
