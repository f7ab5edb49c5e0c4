import { looksLikeOtherLayout } from '@/core/barcode/keyboardLayout';
import { MAX_BARCODE_LENGTH } from '@/core/barcode/label';
import { accept, refuse, type Checked } from '@/core/problem';
import { printable } from '@/core/text';

export const MAX_QUANTITY = 999_999;

const MAX_DIGITS = String(MAX_QUANTITY).length;
const SHORTEST_RETAIL_CODE = 8;

export const MAX_SUM_LENGTH = 100;

const PLUS = /[+＋]/;
const TIMES = /[×*＊]/;

/** The zero of each script whose digits a phone keyboard types. Its 1 to 9 follow it. */
const ZEROS = [
  0x30, 0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50, 0xed0,
  0xf20, 0x1040, 0x17e0, 0xff10,
];

function digitValue(character: string): number {
  const code = character.charCodeAt(0);
  return code - (ZEROS.find((zero) => code >= zero && code <= zero + 9) ?? NaN);
}

function checkNumber(typed: string): Checked<number> {
  if (/\P{Nd}/u.test(typed)) return refuse({ kind: 'quantity-not-whole', typed });
  // Length, not value: a barcode such as 00012348 is small enough to pass for a quantity.
  if (typed.length >= SHORTEST_RETAIL_CODE && typed.length <= MAX_BARCODE_LENGTH)
    return refuse({ kind: 'quantity-is-barcode', typed });
  if (typed.length > MAX_DIGITS) return refuse({ kind: 'quantity-too-large', typed });
  const quantity = [...typed].reduce((total, digit) => total * 10 + digitValue(digit), 0);
  return Number.isNaN(quantity) ? refuse({ kind: 'quantity-not-whole', typed }) : accept(quantity);
}

/** Made of numbers and signs, whether or not they are in working order. */
export function isSum(text: string): boolean {
  return (PLUS.test(text) || TIMES.test(text)) && /\p{Nd}/u.test(text) && !/\p{L}/u.test(text);
}

/** As if it added to the stored count, which nothing does. */
export function startsWithSign(text: string): boolean {
  const first = text.trimStart().charAt(0);
  return PLUS.test(first) || TIMES.test(first);
}

function checkSum(typed: string): Checked<number> {
  if (typed.length > MAX_SUM_LENGTH) return refuse({ kind: 'sum-too-long' });
  let total = 0;
  for (const [i, term] of typed.split(PLUS).entries()) {
    let product = 1;
    for (const [j, factor] of term.split(TIMES).entries()) {
      if (factor.trim() === '')
        return refuse({ kind: i + j === 0 ? 'sum-unstarted' : 'sum-unfinished' });
      const number = checkNumber(factor.trim());
      if (!number.ok) return number;
      product *= number.value;
    }
    total += product;
  }
  return total <= MAX_QUANTITY ? accept(total) : refuse({ kind: 'sum-too-large' });
}

/** A whole number, or whole numbers joined by + and ×, with × worked out first. */
export function checkQuantity(text: string): Checked<number> {
  const typed = printable(text);
  if (typed === '') return refuse({ kind: 'quantity-blank' });
  if (looksLikeOtherLayout(typed, 1)) return refuse({ kind: 'quantity-keyboard-layout' });
  return isSum(typed) ? checkSum(typed) : checkNumber(typed);
}
