/** The one place where a line is told to be a scanner's or a person's, by its content and its pace. */
import { isValidGtin } from '@/core/barcode/gtin';
import { barcodeKey } from '@/core/barcode/label';
import { isSum } from '@/core/records/quantity';

import { hasSuffix, SLOWEST_SCANNER_MS, type Line } from './lines';

/** No person keeps up this pace. */
export const MACHINE_MS = 35;
/** Few do this one. */
const QUICK_SCANNER_MS = 60;
const SHORTEST_CODE = 3;

/** Where a line arrives, and the text that is there already. */
export interface Target {
  kind: 'scanner' | 'field' | 'quantity' | 'tapped-quantity';
  text: string;
}

/** One in ten runs of eight digits adds up by chance, which is too many to go by. */
export function isLongProductNumber(text: string): boolean {
  return text.length >= 12 && isValidGtin(barcodeKey(text));
}

/** Too many digits for a quantity, or letters and digits with no space. */
function looksLikeCode(text: string): boolean {
  const isMixed = /^\S{5,64}$/.test(text) && /\d/.test(text) && /[a-z]/i.test(text);
  return isMixed || /^\d{8,64}$/.test(text);
}

export function samePace(a: number, b: number): boolean {
  return Math.max(a, b) <= Math.max(MACHINE_MS, 1.5 * Math.min(a, b));
}

/** What a line shows of where it came from. */
interface Signs {
  pace: number;
  atMachinePace: boolean;
  /** It has the pace and the suffix of the last scan. */
  likeLastScan: boolean;
  /** It has that scan's length, and a scanner's pace. */
  twinOfLastScan: boolean;
}

function signsOf(line: Line, last: Line | null): Signs {
  const pace = line.pace ?? Infinity;
  const lastPace = last?.pace ?? Infinity;
  const likeLastScan =
    last !== null &&
    samePace(pace, lastPace) &&
    line.pasted === last.pasted &&
    (hasSuffix(last) ? line.ending === last.ending : !hasSuffix(line));
  const isQuickScanner = likeLastScan && lastPace <= QUICK_SCANNER_MS && pace <= 1.25 * lastPace;
  const isAsLong = line.typed.length >= SHORTEST_CODE && line.typed.length === last?.typed.length;
  return {
    pace,
    likeLastScan,
    atMachinePace: pace <= MACHINE_MS || isQuickScanner,
    twinOfLastScan: isAsLong && (likeLastScan || (pace <= MACHINE_MS && hasSuffix(line))),
  };
}

/** It may be a slow scanner's whole code. */
export function startsCode({ typed, pace }: Line, { kind, text }: Target): boolean {
  const isQuick = (pace ?? Infinity) <= SLOWEST_SCANNER_MS;
  return kind === 'scanner' && text === '' && isQuick && typed.length >= SHORTEST_CODE;
}

/** Whatever is typed here is a barcode too, so a scan differs mainly in needing no Enter. */
function isScanOnScanner(line: Line, target: Target, signs: Signs): boolean {
  if (isLongProductNumber(line.typed)) return true;
  if (signs.likeLastScan && isValidGtin(line.typed)) return true;
  if (hasSuffix(line) && startsCode(line, target)) return true;
  return line.typed.length >= SHORTEST_CODE && signs.pace <= QUICK_SCANNER_MS;
}

/** The more a line would spoil, and the less a person could have typed it, the shorter a scan may be. */
function shortestScanInQuantity(line: Line, { kind, text }: Target, signs: Signs): number {
  const { atMachinePace, likeLastScan } = signs;
  const isTapped = kind === 'tapped-quantity';
  const joinsDigits = /\d$/.test(text);
  if (isTapped && atMachinePace && hasSuffix(line)) return 1;
  if (isTapped && joinsDigits) return SHORTEST_CODE;
  if (!atMachinePace && !likeLastScan) return joinsDigits ? 4 : Infinity;
  if (isTapped || joinsDigits) return SHORTEST_CODE;
  // Pastes and scripts are quick too, but send no suffix.
  if (!hasSuffix(line) && !likeLastScan) return Infinity;
  return atMachinePace ? 4 : 5;
}

function isScanInQuantity(line: Line, target: Target, signs: Signs): boolean {
  if (looksLikeCode(line.typed)) return true;
  if (isSum(line.typed)) return false;
  return signs.twinOfLastScan || line.typed.length >= shortestScanInQuantity(line, target, signs);
}

function isScanInField(line: Line, signs: Signs): boolean {
  const { typed } = line;
  const isScanners =
    (signs.pace <= MACHINE_MS && typed.length >= (hasSuffix(line) ? SHORTEST_CODE : 4)) ||
    (signs.likeLastScan && looksLikeCode(typed)) ||
    (signs.twinOfLastScan && /^\d+$/.test(typed)) ||
    isValidGtin(typed);
  if (!isScanners) return false;
  if (hasSuffix(line) || signs.likeLastScan) return true;
  // With no suffix it may be a paste or a script, which does no harm unless it joins other text.
  const joinsText = line.to !== typed;
  return line.pasted ? joinsText && looksLikeCode(typed) : joinsText || line.ending === 'silence';
}

/** People type a product number in groups, and may roll the last one. */
function completesProductNumber({ typed, to }: Line): boolean {
  return isLongProductNumber(to) && !isLongProductNumber(typed);
}

export function isScan(line: Line, target: Target, lastScan: Line | null): boolean {
  const signs = signsOf(line, lastScan);
  const isRolled = signs.pace > MACHINE_MS && completesProductNumber(line);
  if (target.kind === 'scanner') return !isRolled && isScanOnScanner(line, target, signs);
  if (signs.pace > SLOWEST_SCANNER_MS) return false;
  if (target.kind === 'field') return !isRolled && isScanInField(line, signs);
  return isScanInQuantity(line, target, signs);
}
