import type { JournalLine, LastCount, MoveReport, RecentCount } from '@/core/records/journal';
import type { Location, LocationFilter } from '@/core/records/location';
import type {
  Count,
  ExportRow,
  RecordEdit,
  StoredRecord,
  Summary,
  Tally,
} from '@/core/records/record';
import type { Watchable } from '@/core/store';

/** What a save wrote, and what its location now holds. */
export interface SaveReceipt {
  line: RecentCount;
  tally: Tally;
}

export type EditOutcome =
  | { status: 'saved'; record: StoredRecord }
  | { status: 'missing' }
  /** The new location already has this barcode, and nothing was changed. */
  | { status: 'occupied'; by: StoredRecord };

export type UndoOutcome =
  | { status: 'undone'; restored: StoredRecord | null }
  /** The record has changed or gone since, and was left alone. */
  | { status: 'too-late' };

/** The calls that only read. */
export interface CountQueries {
  get(id: string): Promise<StoredRecord | null>;
  summary(location: LocationFilter): Promise<Summary>;
  tally(location: Location): Promise<Tally>;
  /** One page of matches, last written first. */
  page(query: string, location: LocationFilter, offset: number): Promise<StoredRecord[]>;
  /** Each location that has records, once, in its own spelling. */
  locations(): Promise<Location[]>;
  /** Checks the file, then hands over one state of it in batches, by location and then barcode. */
  exportRows(location: LocationFilter, take: (batch: ExportRow[]) => void): Promise<void>;
  /** Most recent first. */
  recentLocations(): Promise<string[]>;
  /** Whether a Clear has deleted the records, but has not been marked as finished. */
  isClearUnfinished(): Promise<boolean>;
}

/**
 * Everything stored about a stocktake. Calls take effect in the order they are made. A write is
 * atomic, and resolves only once it is durable. Values have passed the checks in `core`.
 */
export interface CountRepository extends CountQueries {
  /** Rises with every write, so that readers know to read again. */
  revision: Watchable<number>;

  /** The record that a save would overwrite, followed by its twins. Empty for a new item. */
  find(barcode: string, location: Location): Promise<StoredRecord[]>;
  /** Newest first. */
  recentCounts(): Promise<RecentCount[]>;
  lastCount(): Promise<LastCount | null>;

  /** `corrects` is the record opened with Count again. If it lies elsewhere, its count moves. */
  upsert(count: Count, corrects?: string): Promise<SaveReceipt>;
  undo(line: JournalLine): Promise<UndoOutcome>;
  /** What `move` would do. */
  previewMove(first: JournalLine, to: Location): Promise<MoveReport>;
  move(first: JournalLine, to: Location): Promise<MoveReport>;
  /** `replacing` is the record in the way of a move, once the Counter has agreed to lose it. */
  edit(id: string, edit: RecordEdit, replacing?: StoredRecord): Promise<EditOutcome>;
  delete(id: string): Promise<void>;

  /** Resolves to the place's own spelling. */
  rememberLocation(name: string): Promise<string>;

  /** Deletes everything, and marks a Clear as begun. */
  clearAll(): Promise<void>;
  /** Makes what has been deleted unreadable in the files. */
  wipeDeleted(): Promise<void>;
  markClearFinished(): Promise<void>;
}
