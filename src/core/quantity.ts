import { MAX_BARCODE_LENGTH } from './barcode';
import { accept, refuse, type Checked } from './problem';
import { printable } from './text';

export const MAX_QUANTITY = 999_999;

const MAX_DIGITS = String(MAX_QUANTITY).length;
const SHORTEST_RETAIL_CODE = 8;

/** Below this many characters, a quantity may well equal its item's barcode by chance. */
const SHORTEST_TELLTALE_CODE = 3;

/** The zero of each script whose digits a phone keyboard types. Its 1 to 9 follow it. */
const ZEROS = [
  0x30, 0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50, 0xed0,
  0xf20, 0x1040, 0x17e0, 0xff10,
];

function digitValue(character: string): number {
  const code = character.charCodeAt(0);
  return code - (ZEROS.find((zero) => code >= zero && code <= zero + 9) ?? NaN);
}

export function checkQuantity(text: string): Checked<number> {
  const typed = printable(text);
  if (typed === '') return refuse({ kind: 'quantity-blank' });
  if (/\P{Nd}/u.test(typed)) return refuse({ kind: 'quantity-not-whole', typed });
  // Length, not value: a barcode such as 00012348 is small enough to pass for a quantity.
  if (typed.length >= SHORTEST_RETAIL_CODE && typed.length <= MAX_BARCODE_LENGTH)
    return refuse({ kind: 'quantity-is-barcode' });
  if (typed.length > MAX_DIGITS) return refuse({ kind: 'quantity-too-large', typed });
  const quantity = [...typed].reduce((total, digit) => total * 10 + digitValue(digit), 0);
  return Number.isNaN(quantity) ? refuse({ kind: 'quantity-not-whole', typed }) : accept(quantity);
}

/** A second pull of a scanner's trigger, which a short numeric code would otherwise get past. */
export function repeatsBarcode(typed: string, barcode: string): boolean {
  return barcode.length >= SHORTEST_TELLTALE_CODE && typed.endsWith(barcode);
}
