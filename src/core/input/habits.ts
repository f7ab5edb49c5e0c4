/** How the hardware scanner's scans have come. Nothing that was typed is learnt from. */
import { isValidGtin } from '@/core/barcode/gtin';
import { barcodeKey } from '@/core/barcode/label';
import { sameShape } from '@/core/records/shape';

import { MACHINE_MS, SLOWEST_SCANNER_MS, type Line } from './line';

/** A short code says little about a scanner, so this many of its last gaps and codes count. */
const KEPT = 40;

export interface Habits extends Pick<Line, 'ending' | 'pasted' | 'gaps'> {
  /** A line at any slower pace is not this scanner's. */
  slowestPace: number;
  codes: string[];
}

export function learnFrom({ typed, ending, pasted, ...line }: Line, before: Habits | null): Habits {
  const unstalled = line.gaps.filter((gap) => gap <= SLOWEST_SCANNER_MS);
  const gaps = [...(before?.gaps ?? []), ...unstalled].slice(-KEPT);
  const slowGap = [...gaps].sort((a, b) => a - b)[Math.floor(0.9 * gaps.length)] ?? 0;
  const codes = [...(before?.codes ?? []), typed].slice(-KEPT);
  return { ending, pasted, gaps, codes, slowestPace: Math.max(MACHINE_MS, 1.12 * slowGap) };
}

/** Whether text looks like a whole code, going by the scans so far. */
export function isFamiliar(text: string, habits: Habits | null): boolean {
  return isValidGtin(barcodeKey(text)) || !!habits?.codes.some((code) => sameShape(code, text));
}
