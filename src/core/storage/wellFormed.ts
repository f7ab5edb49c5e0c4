import { barcodeKey, MAX_BARCODE_LENGTH } from '@/core/barcode/label';
import { MAX_QUANTITY } from '@/core/records/quantity';
import type { ExportRow } from '@/core/records/record';
import { fold, longerThan, printable } from '@/core/text';

const isText = (value: unknown): value is string =>
  typeof value === 'string' && value !== '' && printable(value) === value;

export const isInstant = (value: unknown): boolean =>
  typeof value === 'string' && value.endsWith('Z') && !Number.isNaN(Date.parse(value));

/** Whether a row from a file that may be damaged holds values that the app could have written. */
export function isWellFormed(row: ExportRow): boolean {
  return (
    isText(row.barcode) &&
    !longerThan(row.barcode, MAX_BARCODE_LENGTH) &&
    (row.location === null || isText(row.location)) &&
    /^[a-z0-9]+$/.test(row.format) &&
    Number.isInteger(row.quantity) &&
    row.quantity >= 0 &&
    row.quantity <= MAX_QUANTITY &&
    isInstant(row.updatedAt)
  );
}

/**
 * A barcode is stored three ways, and stands unless the other two agree against it. A key that
 * other rules made is no sign of damage.
 */
export function isBarcodeIntact(barcode: string, key: string, folded: string): boolean {
  if (key === barcode) return true;
  return (fold(barcode) === folded && fold(String(key)) !== folded) || barcodeKey(barcode) === key;
}
