/** A line is a run of hardware keys, which is judged as a whole. */
import { isLongProductNumber } from '@/core/barcode/label';

import type { Edit } from './fieldText';

/** No scanner takes longer than this for a key. */
export const SLOWEST_SCANNER_MS = 130;
/** No person keeps up this pace. */
export const MACHINE_MS = 35;
/** The least pause beside a code that is plainly whole. */
export const WHOLE_PAUSE_MS = 150;
export const SHORTEST_CODE = 3;

export type Suffix = 'enter' | 'tab';

export interface Key extends Edit {
  /** Since the key before it. */
  gap: number;
}

export interface Line extends Edit {
  keys: Key[];
  /** Between its keys, the suffix included. */
  gaps: number[];
  /** The median of those gaps. Null for a lone key. */
  pace: number | null;
  /** Its characters came in one change, as from a paste or a handheld's own scanner. */
  pasted: boolean;
  ending: Suffix | 'pause';
}

export const hasSuffix = ({ ending }: Line): boolean => ending !== 'pause';

export function lineOf(keys: Key[], ending: Line['ending'] = 'pause'): Line {
  const typed = keys.map((key) => key.typed).join('');
  const gaps = keys.slice(1).map((key) => key.gap);
  const median = [...gaps].sort((a, b) => a - b)[Math.floor((gaps.length - 1) / 2)];
  const pasted = typed.length > 1 && keys[0]!.typed === typed;
  const pace = median ?? (pasted ? 0 : null);
  return { from: keys[0]!.from, to: keys.at(-1)!.to, typed, keys, gaps, pace, pasted, ending };
}

function isWholeCode({ typed, pasted, pace }: Line): boolean {
  if (pasted) return typed.length >= SHORTEST_CODE;
  return (pace ?? Infinity) <= SLOWEST_SCANNER_MS && isLongProductNumber(typed);
}

/** Whether a whole code lies beside another, or beside digits that its scanner did not send. */
export function areApart(first: Line, second: Line): boolean {
  const [code, other] = isWholeCode(first) ? [first, second] : [second, first];
  if (!isWholeCode(code)) return false;
  if (isWholeCode(other)) return true;
  if (!/^\d[\d+*]*$/.test(other.typed)) return false;
  if (other.pace === null) return !isLongProductNumber(first.typed + second.typed);
  return other.pace > Math.max(MACHINE_MS, 2 * (code.pace ?? 0));
}

/** Each way of cutting some keys in two at a pause. */
function cutsIn(keys: Key[], ending: Line['ending']): [Line, Line][] {
  const pauses = [...keys.keys()].filter((i) => i > 0 && keys[i]!.gap >= WHOLE_PAUSE_MS);
  return pauses.map((i) => [lineOf(keys.slice(0, i)), lineOf(keys.slice(i), ending)]);
}

/** The lines in some keys. They are cut only where that is certain. */
export function linesIn(keys: Key[], ending: Line['ending']): Line[] {
  const cut = cutsIn(keys, ending).find(([first, rest]) => areApart(first, rest));
  return cut ? [cut[0], ...linesIn(cut[1].keys, ending)] : [lineOf(keys, ending)];
}

/** With no suffix, two pulls of the trigger run together. Only a scan may be halved so. */
export function withoutRepeat(scan: Line): Line {
  if (hasSuffix(scan) || scan.typed.length < 2 * SHORTEST_CODE) return scan;
  const twice = cutsIn(scan.keys, 'pause').find(([first, rest]) => first.typed === rest.typed);
  return twice?.[0] ?? scan;
}
