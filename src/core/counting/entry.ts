import type { Label } from '@/core/barcode/label';
import type { Problem } from '@/core/problem';
import type { RecentCount } from '@/core/records/journal';
import type { Location } from '@/core/records/location';
import { isSum } from '@/core/records/quantity';
import type { StoredRecord } from '@/core/records/record';
import type { WriteFailure } from '@/core/storage/outcomes';

export type Lookup =
  | { status: 'pending' | 'failed' }
  | {
      status: 'answered';
      /** The record that Done would overwrite, and then its twins. */
      records: StoredRecord[];
      /** For a new item: a barcode that has been counted, and differs only in case. */
      lookalike: string | null;
    };

/** An item on the Quantity Entry sheet. */
export interface Entry {
  /** Differs for each item that is opened. */
  serial: number;
  label: Label;
  location: Location;
  text: string;
  /** Whether the app's keypad wrote that text, and not a keyboard. */
  tapped: boolean;
  /** The count that Count again reopened. */
  corrects: RecentCount | null;
  lookup: Lookup;
  refusal: Problem | WriteFailure | null;
}

export const hasDigits = (entry: Entry): boolean => entry.text !== '';

/** A plain quantity starts afresh. A sum stays, since it can be mended. */
export function refused(entry: Entry, problem: Problem): Partial<Entry> {
  // A second Done must not replace the message that names the cause.
  if (!hasDigits(entry) && entry.refusal) return {};
  return { text: isSum(entry.text) ? entry.text : '', refusal: problem };
}
