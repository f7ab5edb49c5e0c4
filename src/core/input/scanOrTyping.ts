/** The one place where a line is told to be a scanner's or a person's, by its content and its pace. */
import { isValidGtin } from '@/core/barcode/gtin';
import { isLongProductNumber } from '@/core/barcode/label';
import { isSum } from '@/core/records/quantity';
import { sameShape } from '@/core/records/shape';

import type { Habits } from './habits';
import { hasSuffix, MACHINE_MS, SHORTEST_CODE, SLOWEST_SCANNER_MS, type Line } from './line';

/** Few people keep up this pace. */
const QUICK_SCANNER_MS = 60;

/** Where a line arrives, and the text that is there already. */
export interface Target {
  kind: 'scanner' | 'type-barcode' | 'quantity' | 'tapped-quantity';
  text: string;
  /** The open item's barcode, if the camera read it. */
  cameraCode?: string;
}

interface Signs {
  pace: number;
  /** It has the pace and the suffix of the scans so far. */
  likeLastScan: boolean;
  /** It is too long, or has a letter, so it is not the one or two digits of most quantities. */
  couldBeCode: boolean;
}

/** Too many digits for a quantity, after any prefix, or letters and digits with no space. */
function looksLikeCode(text: string): boolean {
  const isMixed = /^\S{5,}$/.test(text) && /\d/.test(text) && /[a-z]/i.test(text);
  return isMixed || /^[*+]?\d{8,64}$/.test(text);
}

/** Whatever is typed here is a barcode too, so a scan differs mainly in needing no Enter. */
function isScanOnScanner(line: Line, { text }: Target, signs: Signs): boolean {
  if (signs.likeLastScan || isLongProductNumber(line.typed)) return true;
  if (hasSuffix(line) && text === '') return signs.couldBeCode || signs.pace <= MACHINE_MS;
  const hasPrefix = /^[*+\]]/.test(line.typed);
  return line.typed.length >= SHORTEST_CODE && (hasPrefix || signs.pace <= QUICK_SCANNER_MS);
}

/** A first scan is known only by a product number that would spoil the text before it. */
function isScanInTypeBarcode({ typed, to }: Line, signs: Signs): boolean {
  if (signs.likeLastScan && signs.couldBeCode) return true;
  const isProduct = isLongProductNumber(typed) || (isValidGtin(typed) && signs.pace <= MACHINE_MS);
  return isProduct && to !== typed;
}

function isScanInQuantity(line: Line, { kind, cameraCode }: Target, signs: Signs): boolean {
  if (looksLikeCode(line.typed) || (signs.likeLastScan && signs.couldBeCode)) return true;
  const isMachine = hasSuffix(line) && signs.pace <= MACHINE_MS;
  // Until its first scan pauses it, the camera can open the very label that a scanner is aimed at.
  if (isMachine && signs.couldBeCode && sameShape(line.typed, cameraCode ?? '')) return true;
  // Nobody starts a number on the keypad and then hurries on with it at a keyboard.
  if (kind !== 'tapped-quantity') return false;
  return isMachine || (signs.couldBeCode && !isSum(line.typed));
}

export function isScan(line: Line, target: Target, habits: Habits | null): boolean {
  const { typed, to, ending, pasted } = line;
  const pace = line.pace ?? Infinity;
  if (typed === '' || pace > SLOWEST_SCANNER_MS) return false;
  // People type a product number in groups, and may roll the last one.
  if (pace > MACHINE_MS && isLongProductNumber(to) && !isLongProductNumber(typed)) return false;

  const signs = {
    pace,
    likeLastScan:
      ending === habits?.ending && pace <= habits.slowestPace && (habits.pasted || !pasted),
    couldBeCode: typed.length >= SHORTEST_CODE || /[a-z]/i.test(typed),
  };
  if (target.kind === 'scanner') return isScanOnScanner(line, target, signs);
  if (target.kind === 'type-barcode') return isScanInTypeBarcode(line, signs);
  return isScanInQuantity(line, target, signs);
}
