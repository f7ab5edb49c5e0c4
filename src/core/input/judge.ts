/** Gives each line its verdict, in the light of the line before it. */
import { isValidGtin } from '@/core/barcode/gtin';

import { hasSuffix, SILENCE_MS, SLOWEST_SCANNER_MS, type Line } from './lines';
import {
  isLongProductNumber,
  isScan,
  MACHINE_MS,
  samePace,
  startsCode,
  type Target,
} from './scanOrTyping';

/** An imager sends every code in view in one pull of the trigger, this close together. */
const SAME_PULL_MS = 100;

export type Verdict =
  | { is: 'scan'; code: string }
  | { is: 'typing' }
  /** The LF of CR LF, or a suffix that a stall held back. */
  | { is: 'late-suffix' }
  | { is: 'rest-of-pull' }
  /** The end of a scan whose start was taken for a whole line. */
  | { is: 'tail'; head: string };

export interface Judge {
  verdictOn(line: Line, target: Target): Verdict;
  /** The Counter has confirmed what came so far, so no later line is a part of it. */
  startAfresh(): void;
}

interface Judged {
  line: Line;
  wasTyping: boolean;
}

/** With no suffix, two pulls of the trigger can make one line. */
function withoutRepeats(text: string): string {
  const once = /^(\d{8}|\d{12,14})\1+$/.exec(text)?.[1];
  return once && isValidGtin(once) ? once : text;
}

/** The verdict on a line that goes on from a suffix. */
function afterSuffix(line: Line, before: Judged): Verdict | null {
  if (line.typed === '') return { is: 'late-suffix' };
  const isSamePull = line.sinceLast <= Math.max(SAME_PULL_MS, 1.25 * (before.line.pace ?? 0));
  return isSamePull && !before.wasTyping ? { is: 'rest-of-pull' } : null;
}

/** The verdict on a line that goes on from one that a tap or a short pause ended. */
function afterCut(line: Line, { line: head, wasTyping }: Judged): Verdict | null {
  if (line.typed === '') return wasTyping ? null : { is: 'late-suffix' };
  if (isLongProductNumber(line.typed) || head.pasted) return null;
  const [pace, headPace] = [line.pace ?? head.pace ?? Infinity, head.pace ?? line.pace ?? Infinity];
  if (pace > SLOWEST_SCANNER_MS || !samePace(pace, headPace)) return null;
  const whole = head.typed + line.typed;
  if (isLongProductNumber(whole)) return { is: 'scan', code: whole };
  if (line.pace === null || head.pace === null) return null;
  const mayBeQuantity = isLongProductNumber(head.typed) && pace > MACHINE_MS;
  return mayBeQuantity ? null : { is: 'tail', head: head.typed };
}

export function createJudge(): Judge {
  let before: Judged | null = null;
  let lastScan: Line | null = null;

  function asContinuation(line: Line): Verdict | null {
    const isDeletion = line.typed === '' && !hasSuffix(line);
    if (!before || isDeletion || line.sinceLast >= SILENCE_MS) return null;
    return hasSuffix(before.line) ? afterSuffix(line, before) : afterCut(line, before);
  }

  /** A short code says little about a scanner's pace, so the one before it counts too. */
  function noteScan(line: Line): void {
    const [pace, lastPace] = [line.pace ?? Infinity, lastScan?.pace ?? Infinity];
    lastScan = { ...line, pace: samePace(pace, lastPace) ? (pace + lastPace) / 2 : pace };
  }

  function onItsOwn(line: Line, target: Target): Verdict {
    const isScanned = line.typed !== '' && isScan(line, target, lastScan);
    if (isScanned || startsCode(line, target)) noteScan(line);
    return isScanned ? { is: 'scan', code: withoutRepeats(line.typed) } : { is: 'typing' };
  }

  return {
    verdictOn(line, target) {
      const verdict = asContinuation(line) ?? onItsOwn(line, target);
      const wasTyping = verdict.is === 'late-suffix' ? before!.wasTyping : verdict.is === 'typing';
      before = { line, wasTyping };
      return verdict;
    },
    startAfresh() {
      // The second half of its suffix may still come.
      before = before && hasSuffix(before.line) ? { ...before, wasTyping: true } : null;
    },
  };
}
