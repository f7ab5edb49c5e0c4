import type { Count } from '@/core/records/record';

import type { Loss } from './loss';
import type { StorageError } from './storageError';

export type ClearOutcome =
  { status: 'cleared' } | { status: 'nothing-deleted' | 'traces-remain'; error: StorageError };

/** What was copied out of a damaged file. */
export interface RescueReport {
  records: number;
  /** Null if every row was read, they add up to the file's own tallies, and no earlier loss is noted. */
  loss: Loss | null;
}

/** A count that was being entered, with its quantity as far as that had come. */
export type Unsaved = Pick<Count, 'barcode' | 'location'> & { quantity: number | string };

/** A write that did not happen. */
export interface WriteFailure {
  kind: 'save-failed' | 'undo-failed' | 'redo-failed' | 'move-failed' | 'delete-failed';
  error: StorageError;
}
