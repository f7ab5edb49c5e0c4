/** Gives each line its verdict, in the light of the line before it. */
import { isLongProductNumber } from '@/core/barcode/label';

import { areApart, hasSuffix, lineOf, MACHINE_MS, SLOWEST_SCANNER_MS, type Line } from './line';
import { SILENCE_MS } from './lines';
import { isScan, learnFrom, type Habits, type Target } from './scanOrTyping';

/** An imager sends every code in view in one pull of the trigger, this close together. */
const SAME_PULL_MS = 100;
/** Longer than a radio stalls. */
const STALL_MS = 1100;

/** A line that has had its verdict, and how things stood before it. */
export interface Judged {
  line: Line;
  target: Target;
  habits: Habits | null;
  wasTyping: boolean;
}

export type Verdict =
  /** `head` is its start, if a stall or a tap made that pass for a line of its own. */
  | { is: 'scan'; line: Line; head?: Judged }
  /** A late suffix is the LF of CR LF, or one that a stall held back. */
  | { is: 'typing' | 'late-suffix' | 'rest-of-pull' };

export interface Judge {
  verdictOn(line: Line, target: Target): Verdict;
  hasSeenScanner(): boolean;
  /** The Counter has confirmed what came so far, so no later line is a part of it. */
  startAfresh(): void;
}

const gapBefore = (line: Line): number => line.keys[0]!.gap;

/** The verdict on a line that goes on from a suffix. */
function afterSuffix(line: Line, before: Judged): Verdict | null {
  if (line.typed === '') return gapBefore(line) < SILENCE_MS ? { is: 'late-suffix' } : null;
  const isSamePull = gapBefore(line) <= Math.max(SAME_PULL_MS, 1.25 * (before.line.pace ?? 0));
  return isSamePull && !before.wasTyping ? { is: 'rest-of-pull' } : null;
}

function mayBeTailOf({ line: head, habits, wasTyping }: Judged, tail: Line): boolean {
  if (head.pasted || areApart(head, tail)) return false;
  if (habits && tail.ending !== habits.ending) return false;
  if (isLongProductNumber(head.typed) && !isLongProductNumber(head.typed + tail.typed)) {
    // The start of a longer code can add up by chance.
    return hasSuffix(tail) && gapBefore(tail) < SILENCE_MS && (tail.pace ?? 0) <= MACHINE_MS;
  }
  const lacksItsSuffix = !wasTyping && hasSuffix(tail);
  const slowest = habits && !lacksItsSuffix ? habits.slowestPace : SLOWEST_SCANNER_MS;
  return Math.max(head.pace ?? 0, tail.pace ?? 0) <= slowest;
}

/** The verdict on a line that goes on from one that a tap or a pause ended. */
function afterPause(line: Line, head: Judged): Verdict | null {
  const whole = lineOf([...head.line.keys, ...line.keys], line.ending);
  if (gapBefore(line) >= STALL_MS) {
    // A slow scanner with no suffix makes itself known once the Counter confirms one of its codes.
    const confirms = line.typed === '' && head.wasTyping && head.target.kind === 'scanner';
    return confirms && isScan(whole, head.target, null) ? { is: 'scan', line: head.line } : null;
  }
  if (line.typed === '' && !head.wasTyping) return { is: 'late-suffix' };
  const isOneScan = mayBeTailOf(head, line) && isScan(whole, head.target, head.habits);
  return isOneScan ? { is: 'scan', line: whole, head } : null;
}

export function createJudge(): Judge {
  let before: Judged | null = null;
  let habits: Habits | null = null;

  function judge(line: Line, target: Target): Verdict {
    const isDeletion = line.typed === '' && !hasSuffix(line);
    const goesOn = before && !isDeletion && (hasSuffix(before.line) ? afterSuffix : afterPause);
    const verdict = before && goesOn && goesOn(line, before);
    if (verdict) return verdict;
    return isScan(line, target, habits) ? { is: 'scan', line } : { is: 'typing' };
  }

  return {
    verdictOn(line, target) {
      const verdict = judge(line, target);
      const isLate = verdict.is === 'late-suffix';
      const isFirstSuffix = isLate && !hasSuffix(before!.line);
      const wasTyping = isLate ? before!.wasTyping : verdict.is === 'typing';
      before = { line, target, habits, wasTyping };
      if (verdict.is === 'scan') habits = learnFrom(verdict.line, (verdict.head ?? before).habits);
      if (isFirstSuffix && habits) habits = { ...habits, ending: line.ending };
      return verdict;
    },
    hasSeenScanner: () => habits !== null,
    startAfresh() {
      // The second half of its suffix may still come.
      before = before && hasSuffix(before.line) ? { ...before, wasTyping: true } : null;
    },
  };
}
