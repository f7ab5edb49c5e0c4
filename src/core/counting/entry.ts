import type { Label } from '@/core/barcode/label';
import type { Lookalike } from '@/core/barcode/lookalike';
import { applyEdit, type Edit } from '@/core/input/fieldText';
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
      /** The record that Done would overwrite, and then any others with its identity. */
      records: StoredRecord[];
      /** For a new item: a barcode that has been counted, and may well be the same product. */
      lookalike: Lookalike | null;
      /** For a correction whose location was changed: what the old place will go back to. */
      givesBack: number | null;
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
  /** A scan has come since that text was entered, so no digit may lengthen it. */
  interrupted: boolean;
  /** Why its scan was refused. Such an entry takes the digits meant for it, and is never saved. */
  badCode: Problem | null;
  /** The count that Count again reopened. */
  corrects: RecentCount | null;
  lookup: Lookup;
  refusal: Problem | WriteFailure | null;
}

export const hasDigits = (entry: Entry): boolean => entry.text !== '';

export function quantityAfter({ text, interrupted }: Entry, edit: Edit): string {
  const startsAgain = interrupted && /\p{Nd}$/u.test(text) && /^\p{Nd}/u.test(edit.typed);
  return startsAgain ? edit.typed : applyEdit(text, edit);
}

/** A plain quantity starts afresh. A sum stays, since it can be mended. */
export function refused(entry: Entry, problem: Problem): Partial<Entry> {
  // A second Done must not replace the message that names the cause.
  if (!hasDigits(entry) && entry.refusal) return {};
  return { text: isSum(entry.text) ? entry.text : '', refusal: problem };
}
