import type { JournalLine, RecentCount } from '@/core/records/journal';
import type { Location } from '@/core/records/location';
import type { StoredRecord, Tally } from '@/core/records/record';

import type { CountQueries } from './countRepository';

export interface Place extends Tally {
  name: Location;
}

/** All that a save needs to know, from one read. */
export interface Slot {
  /** The item's records in this place, in any order. */
  records: StoredRecord[];
  place: Place | null;
  nextSeq: number;
  nextLineId: number;
}

/** Plain reads and writes, with no rules in them. SQLite and the tests' stand-in each supply them. */
export interface Tables extends Omit<CountQueries, 'tally'> {
  slot(barcode: string, location: Location): Promise<Slot>;
  place(location: Location): Promise<Place | null>;
  /** Writes a record in place of `over`. */
  put(record: StoredRecord, over: StoredRecord): Promise<void>;
  remove(record: StoredRecord): Promise<void>;

  /** Newest first. */
  lines(limit: number): Promise<RecentCount[]>;
  /** Writes a line, and its record in place of the version that it replaced, in one atomic step. */
  putSave(line: RecentCount): Promise<void>;
  removeLine(line: JournalLine): Promise<void>;
  removeLinesOf(record: StoredRecord): Promise<void>;

  putRecentLocation(name: string, usedAt: string): Promise<void>;
  /** Also marks a Clear as begun. */
  removeEverything(): Promise<void>;
  markClearFinished(): Promise<void>;
}

type Run = <T>(work: (tables: Tables) => Promise<T>) => Promise<T>;

/** Runs work on the tables, one piece at a time. */
export interface TableStore {
  read: Run;
  /** All or nothing. */
  write: Run;
  /** For work that makes a single write, which needs no transaction around it. */
  writeOnce: Run;
  /** Like `write`, but nothing is kept. */
  rehearse: Run;
  wipeDeleted(): Promise<void>;
}
