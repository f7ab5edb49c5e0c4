import { accept, refuse, type Checked } from '@/core/problem';
import { longerThan, printable } from '@/core/text';

import { gs1ProductNumber } from './gs1';
import { hasWrongCheckDigit, isCaseNumber, isValidGtin, shortestGtin } from './gtin';
import { looksLikeOtherLayout } from './keyboardLayout';

export const MAX_BARCODE_LENGTH = 64;

/** A barcode as it is printed, and how it was read. */
export interface Label {
  barcode: string;
  format: string;
  /** The label held more, and `barcode` is the product number in it. */
  fromGs1?: true;
}

/** What is worth telling the Counter about a label. None of it blocks a count. */
export type LabelNote = 'check-digit' | 'case' | 'gs1' | 'web-link';

export const TYPED_FORMAT = 'manual';

/** Readers can be set to name the symbology before the payload: ]E0, ]C1, ]d2. */
const SYMBOLOGY_PREFIX = /^(\][A-Za-z]\d\s*)+(?=.)/;

/** The digit groups printed under an EAN-13 and a UPC-A. */
const PRINTED_GROUPS = /^(\d \d{6} \d{6}|\d \d{5} \d{5} \d)$/;

const HYPHENATED_ISBN = /^97[89]-[\d-]+$/;
const ISBN_HEADING = /^ISBN(-13)?:?\s*(?=97[89])/i;

/** Code 39 starts and stops with a star, which some scanners send and many labels print. */
const BETWEEN_STARS = /^\*([^*]+)\*$/;

/** The part of a label's text that names the item. */
function itemNamedBy(text: string): Omit<Label, 'format'> {
  const payload = text.replace(SYMBOLOGY_PREFIX, '');
  const product = gs1ProductNumber(payload);
  return product ? { barcode: product, fromGs1: true } : { barcode: payload };
}

/** What makes two barcodes the same item. Stored, so a change to it needs a migration. */
export function barcodeKey(text: string): string {
  const { barcode } = itemNamedBy(text);
  return shortestGtin(barcode) ?? barcode;
}

/** One in ten runs of eight digits adds up by chance, which is too many to go by. */
export function isLongProductNumber(text: string): boolean {
  return text.length >= 12 && isValidGtin(barcodeKey(text));
}

/** Text without what a scanner puts around a code. */
export function withoutScannerMarks(text: string): string {
  return text.replace(SYMBOLOGY_PREFIX, '').replace(BETWEEN_STARS, '$1');
}

export function sameItem(a: Label, b: Label): boolean {
  return barcodeKey(a.barcode) === barcodeKey(b.barcode);
}

/** The rules that hold for a barcode from any source. */
export function checkLabel(text: string, format: string): Checked<Label> {
  // GS1's separator is a control character, so it is made printable for as long as it is needed.
  const asGs1 = itemNamedBy(printable(text.replaceAll('\u001d', '|')));
  const item = asGs1.fromGs1 ? asGs1 : itemNamedBy(printable(text));
  if (item.barcode === '') return refuse({ kind: 'barcode-empty' });
  if (longerThan(item.barcode, MAX_BARCODE_LENGTH)) return refuse({ kind: 'barcode-too-long' });
  return accept({ ...item, format });
}

/** People copy a retail code with its printed gaps. In any other code a space is part of it. */
export function joinDigitGroups(text: string): string {
  const number = text.replace(ISBN_HEADING, '');
  const joined = number.replace(HYPHENATED_ISBN.test(number) ? /-/g : /\s/g, '');
  return isValidGtin(joined) || PRINTED_GROUPS.test(text) ? joined : text;
}

/** Text from the Barcode field or a hardware scanner. */
export function checkTypedLabel(text: string): Checked<Label> {
  const checked = checkLabel(withoutScannerMarks(text.trim()), TYPED_FORMAT);
  if (!checked.ok) return checked;
  const barcode = joinDigitGroups(checked.value.barcode);
  if (looksLikeOtherLayout(barcode)) return refuse({ kind: 'keyboard-layout' });
  const character = /[^ -~]/u.exec(barcode)?.[0];
  if (character) return refuse({ kind: 'barcode-character', character });
  return accept({ ...checked.value, barcode });
}

/** Stands for a scan that was refused, in a length that can be shown. */
export function refusedLabel(text: string): Label {
  const shown = printable(text).slice(0, 2 * MAX_BARCODE_LENGTH);
  const cut = [...shown].slice(0, MAX_BARCODE_LENGTH - 1).join('');
  return { barcode: cut === shown ? shown : `${cut}…`, format: TYPED_FORMAT };
}

export function isWebLink(barcode: string): boolean {
  return /^(https?:\/\/|www\.)/i.test(barcode);
}

export function noteOn({ barcode, format, fromGs1 }: Label): LabelNote | null {
  if (format === TYPED_FORMAT && hasWrongCheckDigit(barcode)) return 'check-digit';
  if (isCaseNumber(barcode)) return 'case';
  if (fromGs1) return 'gs1';
  return isWebLink(barcodeKey(barcode)) ? 'web-link' : null;
}
