/** Some products reach the app under two codes. Their keys stay apart, and the counted one is offered. */
import { checkDigit, isValidGtin } from './gtin';
import { barcodeKey } from './label';

export interface Lookalike {
  barcode: string;
  differs: 'case' | 'check-digit' | 'isbn' | 'stars';
}

const DIGITS = [...'0123456789'];

/** A product number as a phone or a scanner may have spelled it. Any other code has no such forms. */
function spellingsOf(code: string): string[] {
  if (!isValidGtin(code)) return [];
  const key = barcodeKey(code);
  return [code, key, ...[12, 13, 14].map((length) => key.padStart(length, '0'))];
}

function isbn10Of(nineDigits: string): string {
  const sum = [...nineDigits].reduce((total, digit, i) => total + Number(digit) * (i + 1), 0);
  return nineDigits + '0123456789X'.charAt(sum % 11);
}

/** The ISBN-13 of an ISBN-10, or the other way round. */
function otherIsbn(code: string): string[] {
  if (/^978\d{10}$/.test(code) && isValidGtin(code)) return [isbn10Of(code.slice(3, 12))];
  const plain = code.replaceAll('-', '').toUpperCase();
  if (!/^\d{9}[\dX]$/.test(plain) || isbn10Of(plain.slice(0, 9)) !== plain) return [];
  const body = `978${plain.slice(0, 9)}`;
  return [body + checkDigit(body)];
}

/** The codes to look for among those that have been counted, in any case. */
export function possibleLookalikes(code: string): Lookalike[] {
  const withCheckDigit = DIGITS.flatMap((digit) => spellingsOf(code + digit));
  const withoutIt = spellingsOf(code).map((spelling) => spelling.slice(0, -1));
  const hasCase = code.toLowerCase() !== code.toUpperCase();
  const marked = (differs: Lookalike['differs'], codes: string[]): Lookalike[] =>
    [...new Set(codes)].map((barcode) => ({ barcode, differs }));
  return [
    ...marked('case', hasCase ? [code] : []),
    ...marked('check-digit', [...withCheckDigit, ...withoutIt]),
    ...marked('isbn', otherIsbn(code)),
    // Records from before 1.3.0 kept the stars that a scanner sent around a Code 39.
    ...marked('stars', [`*${code}*`]),
  ];
}

/** The first of the counted barcodes that is another item, and looks like this one. */
export function lookalikeAmong(counted: string[], code: string): Lookalike | null {
  const others = counted.filter((other) => barcodeKey(other) !== barcodeKey(code));
  for (const { barcode, differs } of possibleLookalikes(code)) {
    const match = others.find((other) => other.toLowerCase() === barcode.toLowerCase());
    if (match) return { barcode: match, differs };
  }
  return null;
}
