import type { Location, LocationFilter } from '@/core/location';
import type {
  Count,
  CountRecord,
  ExportRow,
  RecordEdit,
  SaveReceipt,
  Summary,
} from '@/core/record';
import type { Watchable } from '@/core/store';

export type EditOutcome =
  | { status: 'saved' }
  | { status: 'missing' }
  /** The new location already has this barcode, and nothing was changed. */
  | { status: 'occupied'; by: CountRecord };

/**
 * Everything stored about a stocktake. Calls take effect in the order they are made, and a write
 * resolves only once it is durable. Values are expected to have passed the checks in `core`.
 */
export interface CountRepository {
  /** Rises with every write, so that readers know to read again. */
  revision: Watchable<number>;

  find(barcode: string, location: Location): Promise<CountRecord | null>;
  get(id: string): Promise<CountRecord | null>;
  summary(location: LocationFilter): Promise<Summary>;
  /** One page of matches, newest first. */
  page(query: string, location: LocationFilter, offset: number): Promise<CountRecord[]>;
  /** Each location that has records, once, in its first spelling. */
  locations(): Promise<Location[]>;
  /** Hands over one consistent state in batches, by location and then barcode. */
  exportRows(location: LocationFilter, take: (batch: ExportRow[]) => void): Promise<void>;

  upsert(count: Count): Promise<SaveReceipt>;
  /** Takes a save back. False, with nothing changed, if its record has changed or gone since. */
  undo(receipt: SaveReceipt): Promise<boolean>;
  /** `replacing` is the record in the way of a move, once the Counter has agreed to lose it. */
  edit(id: string, edit: RecordEdit, replacing?: CountRecord): Promise<EditOutcome>;
  delete(id: string): Promise<void>;
  clearAll(): Promise<void>;

  /** Most recent first. */
  recentLocations(): Promise<string[]>;
  rememberLocation(name: string): Promise<void>;
}
