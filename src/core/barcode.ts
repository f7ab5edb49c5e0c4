import { hasWrongCheckDigit, isValidGtin, withoutEanPadding } from './gtin';
import { accept, refuse, type Checked } from './problem';
import { longerThan, printable } from './text';

export const MAX_BARCODE_LENGTH = 64;

/** A barcode as it is printed, and how it was read. */
export interface Label {
  barcode: string;
  format: string;
}

const TYPED_FORMAT = 'manual';

/** Some readers put this symbology identifier in front of a GS1-128 payload. */
const GS1_128_MARK = /^\]C1/;

/** The digit groups printed under an EAN-13 and a UPC-A. */
const PRINTED_GROUPS = /^(\d \d{6} \d{6}|\d \d{5} \d{5} \d)$/;

const HYPHENATED_ISBN = /^97[89]-[\d-]+$/;

/** What makes two barcodes the same item. Stored, so a change to it needs a migration. */
export function barcodeKey(barcode: string): string {
  return withoutEanPadding(barcode);
}

/** The rules that hold for a barcode from any source. */
export function checkBarcode(text: string): Checked<string> {
  const barcode = printable(printable(text).replace(GS1_128_MARK, ''));
  if (barcode === '') return refuse({ kind: 'barcode-empty' });
  if (longerThan(barcode, MAX_BARCODE_LENGTH)) return refuse({ kind: 'barcode-too-long' });
  return accept(barcode);
}

/** People copy a retail code with its printed gaps. In any other code a space is part of it. */
export function joinDigitGroups(text: string): string {
  const joined = text.replace(HYPHENATED_ISBN.test(text) ? /-/g : /\s/g, '');
  return isValidGtin(joined) || PRINTED_GROUPS.test(text) ? joined : text;
}

/** Text from the Barcode field or a hardware scanner. */
export function checkTypedLabel(text: string): Checked<Label> {
  const checked = checkBarcode(text);
  if (!checked.ok) return checked;
  const barcode = joinDigitGroups(checked.value);
  const character = /[^ -~]/u.exec(barcode)?.[0];
  if (character) return refuse({ kind: 'barcode-character', character });
  return accept({ barcode, format: TYPED_FORMAT });
}

/** Check digits are not enforced, but a typed one that is wrong is worth a note. */
export function looksMistyped({ barcode, format }: Label): boolean {
  return format === TYPED_FORMAT && hasWrongCheckDigit(barcode);
}
