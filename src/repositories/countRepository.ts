import type { JournalCount, RecentCount } from '@/core/records/journal';
import type { Location, LocationFilter } from '@/core/records/location';
import type { PlannedMove } from '@/core/records/moves';
import type { Count, ExportRow, RecordEdit, StoredRecord } from '@/core/records/record';
import type { Place, Summary } from '@/core/records/totals';
import type { Ledger } from '@/core/storage/loss';
import type { Watchable } from '@/core/store';

/** A count as a write left it, and the places that it touched. */
export interface Receipt {
  count: RecentCount;
  places: Place[];
}

export type EditOutcome =
  | { status: 'saved'; count: Count }
  | { status: 'missing' }
  /** The edit only spells the location another way, and other records spell it as it is. */
  | { status: 'same-place' }
  /** The new location already has this barcode, and nothing was changed. */
  | { status: 'occupied'; by: StoredRecord };

/**
 * Everything stored about a stocktake. Calls take effect in the order they are made. A write is
 * atomic, and resolves only once it is durable. Values have passed the checks in `core`.
 */
export interface CountRepository {
  /** Rises with every write, so that readers know to read again. */
  revision: Watchable<number>;

  get(id: string): Promise<StoredRecord | null>;
  summary(location: LocationFilter): Promise<Summary>;
  /** A location with no records has no items, and is spelled as it is given. */
  place(location: Location): Promise<Place>;
  /** The barcodes on any record that differ from one of these in case at most. */
  spellings(...barcodes: string[]): Promise<string[]>;
  /** Whether any record's barcode has the shape of this code. */
  hasCountedShape(code: string): Promise<boolean>;
  /** One page of matches, last written first. */
  page(query: string, location: LocationFilter, offset: number): Promise<StoredRecord[]>;
  /** Each location that has records, once, in its own spelling. */
  locations(): Promise<Location[]>;
  /** Checks the file, then hands over one state of it in batches, by location and then barcode. */
  exportRows(location: LocationFilter, take: (batch: ExportRow[]) => void): Promise<void>;
  /** Most recent first. */
  recentLocations(): Promise<string[]>;
  /** The recent locations with their tallies, spelled as on their records. */
  recentPlaces(): Promise<Place[]>;

  /** The record that a save would overwrite, followed by its twins. Empty for a new item. */
  find(barcode: string, location: Location): Promise<StoredRecord[]>;
  /** By when they were first saved, newest first. */
  recentCounts(): Promise<RecentCount[]>;
  /** The count that changed last. With no recent counts, it is that of the newest record. */
  lastCount(): Promise<RecentCount | null>;
  /** What moving these counts would do, in their order. It holds for a correction that moves one, too. */
  planMove(counts: RecentCount[], to: Location): Promise<PlannedMove[]>;

  /** Saves a new count, or corrects the one with the id `corrects`, which moves if it lay elsewhere. */
  upsert(count: Count, corrects?: number): Promise<Receipt>;
  /** These three leave alone a count that has changed since it was read, and give no receipt for it. */
  undo(count: JournalCount): Promise<Receipt | null>;
  redo(count: JournalCount): Promise<Receipt | null>;
  move(counts: JournalCount[], to: Location): Promise<Receipt[]>;
  /** `replacing` is the record in the way of a move, once the Counter has agreed to lose it. */
  edit(id: string, edit: RecordEdit, replacing?: StoredRecord): Promise<EditOutcome>;
  delete(id: string): Promise<void>;

  rememberLocation(name: string): Promise<void>;

  /** Deletes everything, and marks a Clear as begun. */
  clearAll(): Promise<void>;
  /** Makes what has been deleted unreadable in the files. */
  wipeDeleted(): Promise<void>;
  markClearFinished(): Promise<void>;
  /** Whether a Clear has deleted the records, but has not been marked as finished. */
  isClearUnfinished(): Promise<boolean>;

  ledger(): Promise<Ledger>;
  /** Drops counts that are too old to list. Their records stay. */
  trimJournal(): Promise<void>;
  /** Makes every check that any other call makes, on the whole file. */
  checkEverything(): Promise<void>;
}
