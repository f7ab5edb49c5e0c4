import type { Label } from '@/core/barcode/label';
import type { Problem } from '@/core/problem';
import type { RecentCount } from '@/core/records/journal';
import type { Location } from '@/core/records/location';
import type { Tally } from '@/core/records/totals';
import type { WriteFailure } from '@/core/storage/outcomes';

/** A message that shows on whichever layer is in front. */
export type Notice =
  | Problem
  | WriteFailure
  | { kind: 'code-abandoned' | 'tapped-too-late' | 'not-counted' | 'rest-of-pull'; typed: string }
  | { kind: 'scanned-again' | 'scan-cut' | 'changed-since' | 'not-started' }
  /** A code was taken as the name of a place. */
  | { kind: 'new-place'; label: Label; before: Location }
  | { kind: 'moved'; counts: number; to: Location };

/** How far the count has come. */
export interface Progress {
  /** The count that changed last. */
  last: RecentCount | null;
  /** Of the current location. Null until it has been read. */
  tally: Tally | null;
  /** The last save since the Scanner was opened. */
  justSaved: RecentCount | null;
}

/** What the Scanner says: a code that is being typed, or a notice. */
export type Caption = string | Notice | null;

/** What a vibration can say. `changed` is a new location, an Undo or a Redo. */
export type VibrationKind = 'new-item' | 'known-item' | 'changed' | 'warning';
