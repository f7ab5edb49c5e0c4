import type { JournalCount } from '@/core/records/journal';
import type { Location } from '@/core/records/location';
import type { StoredRecord } from '@/core/records/record';
import type { Place } from '@/core/records/totals';

import type { CountQueries } from './countRepository';

/** One item in one place. */
export interface Slot {
  /** Its records there, the newest first. */
  records: StoredRecord[];
  place: Place;
}

/** Plain reads and writes, with no rules in them. SQLite and the tests' stand-in each supply them. */
export interface Tables extends CountQueries {
  slot(barcode: string, location: Location): Promise<Slot>;
  /** Writes a record, in place of `over` if that is given. */
  putRecord(record: StoredRecord, over?: StoredRecord): Promise<void>;
  removeRecord(record: StoredRecord): Promise<void>;
  /** A place with no items is removed. */
  putPlace(place: Place): Promise<void>;

  /** The journal's counts of one item, or of all. Newest first. */
  counts(barcode?: string): Promise<JournalCount[]>;
  putCounts(counts: JournalCount[]): Promise<void>;
  removeCounts(counts: JournalCount[]): Promise<void>;

  putRecentLocation(name: string, usedAt: string): Promise<void>;
  /** Also marks a Clear as begun. */
  removeEverything(): Promise<void>;
  markClearFinished(): Promise<void>;
}

/** Runs work on the tables, one piece at a time. */
export interface TableStore {
  read<T>(work: (tables: Tables) => Promise<T>): Promise<T>;
  /** All or nothing. `seq` numbers the write, and no number is given twice. */
  write<T>(work: (tables: Tables, seq: number) => Promise<T>): Promise<T>;
  wipeDeleted(): Promise<void>;
}

/** Where new records get their id, and writes their time. */
export interface IdsAndTime {
  uuid(): string;
  now(): string;
}

/** One transaction that changes counts. */
export interface Write extends Pick<IdsAndTime, 'uuid'> {
  tables: Tables;
  seq: number;
  at: string;
}
