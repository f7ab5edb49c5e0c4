import type { Label } from '@/core/barcode/label';
import type { Problem } from '@/core/problem';
import type { Location } from '@/core/records/location';
import type { WriteFailure } from '@/core/storage/outcomes';

/** A message that shows on whichever layer is in front. */
export type Notice =
  | Problem
  | WriteFailure
  | { kind: 'code-abandoned' | 'tapped-too-late' | 'not-counted' | 'rest-of-pull'; typed: string }
  | { kind: 'scanned-again' | 'scan-cut' | 'changed-since' | 'scan-first' }
  /** A code was taken as the name of a place. */
  | { kind: 'new-place'; label: Label; before: Location }
  /** The camera has seen another shelf's label. */
  | { kind: 'shelf-seen'; label: Label }
  | { kind: 'moved'; counts: number; to: Location };

/** What the Scanner says: a code that is being typed, or a notice. */
export type Caption = string | Notice | null;

/** What a vibration can say. `changed` is a new location, an Undo or a Redo. */
export type VibrationKind = 'new-item' | 'known-item' | 'changed' | 'warning';
