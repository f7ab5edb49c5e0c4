import type { Label } from './barcode';
import type { Location } from './location';
import type { Problem } from './problem';
import type { CountRecord, SaveReceipt } from './record';

/** What went wrong while counting: the input, or the storage. */
export type Trouble = Problem | { kind: 'save-failed' | 'undo-failed' | 'undo-too-late' };

/** The item on the Quantity Entry sheet. */
export interface Entry {
  label: Label;
  location: Location;
  typed: string;
  /** The search for an existing record. Saving waits until its answer has been `shown`. */
  lookup: 'pending' | 'failed' | 'answered' | 'shown';
  existing: CountRecord | null;
  saving: boolean;
  trouble: Trouble | null;
}

export interface LastSave extends SaveReceipt {
  undone: boolean;
}

/** The three things a vibration can say. */
export type Buzz = 'new-item' | 'known-item' | 'warning';
