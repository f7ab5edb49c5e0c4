/** Gives each line its verdict, in the light of the line before it. */
import { isLongProductNumber } from '@/core/barcode/label';

import { isFamiliar, learnFrom, type Habits } from './habits';
import {
  areApart,
  hasSuffix,
  lineOf,
  MACHINE_MS,
  SLOWEST_SCANNER_MS,
  withoutRepeat,
  type Line,
} from './line';
import { SILENCE_MS } from './lines';
import { isScan, type Target } from './scanOrTyping';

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
  /** Whether a line that is still being gathered is the rest of a scan that stalled. */
  completesScan(line: Line): boolean;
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

function mayBeTailOf({ line: head, target, habits, wasTyping }: Judged, tail: Line): boolean {
  const whole = head.typed + tail.typed;
  const pace = Math.max(head.pace ?? 0, tail.pace ?? 0);
  if (head.pasted || areApart(head, tail)) return false;
  if (habits && tail.ending !== habits.ending) return false;
  if (isLongProductNumber(head.typed) && !isLongProductNumber(whole)) {
    // The start of a longer code can add up by chance.
    return hasSuffix(tail) && gapBefore(tail) < SILENCE_MS && pace <= MACHINE_MS;
  }
  const isUnfinished = wasTyping ? target.kind === 'scanner' : habits && hasSuffix(tail);
  if (isUnfinished) return pace <= SLOWEST_SCANNER_MS;
  // The head may be a quantity, or a whole code from a scanner with no suffix.
  const startsAfterNumber = /\d$/.test(head.typed) && /^[a-z*+\]]/i.test(tail.typed);
  const startsAnotherCode = startsAfterNumber || isFamiliar(tail.typed, habits);
  if (startsAnotherCode && !isFamiliar(whole, habits)) return false;
  return pace <= (wasTyping && habits ? habits.slowestPace : SLOWEST_SCANNER_MS);
}

/** The verdict on a line that goes on from one that a tap or a pause ended. */
function afterPause(line: Line, head: Judged): Verdict | null {
  const keys = [...head.line.keys, ...line.keys];
  const whole = { ...lineOf(keys, line.ending), to: head.line.to + line.typed };
  if (gapBefore(line) >= STALL_MS) {
    // A slow scanner with no suffix makes itself known once the Counter confirms one of its codes.
    const confirms = line.typed === '' && head.wasTyping && head.target.kind === 'scanner';
    return confirms && isScan(whole, head.target, null) ? { is: 'scan', line: head.line } : null;
  }
  if (line.typed === '' && !head.wasTyping) return { is: 'late-suffix' };
  // The stall can make the whole seem slower than either part.
  const hasScanPace = [head.line, line, whole].some((l) => isScan(l, head.target, head.habits));
  return hasScanPace && mayBeTailOf(head, line) ? { is: 'scan', line: whole, head } : null;
}

export function createJudge(): Judge {
  let before: Judged | null = null;
  let habits: Habits | null = null;

  function asContinuation(line: Line): Verdict | null {
    const isDeletion = line.typed === '' && !hasSuffix(line);
    if (!before || isDeletion) return null;
    return hasSuffix(before.line) ? afterSuffix(line, before) : afterPause(line, before);
  }

  function remember(line: Line, target: Target, verdict: Verdict): void {
    if (verdict.is === 'late-suffix' && before) {
      if (habits && !hasSuffix(before.line)) habits = { ...habits, ending: line.ending };
      before = { ...before, line };
    } else before = { line, target, habits, wasTyping: verdict.is === 'typing' };
    if (verdict.is !== 'scan') return;
    habits = learnFrom(verdict.line, (verdict.head ?? before).habits);
    // A scan does not stall twice.
    if (verdict.head && !hasSuffix(line)) before = null;
  }

  return {
    verdictOn(line, target) {
      const onItsOwn: Verdict = isScan(line, target, habits)
        ? { is: 'scan', line: withoutRepeat(line) }
        : { is: 'typing' };
      const verdict = asContinuation(line) ?? onItsOwn;
      remember(line, target, verdict);
      return verdict;
    },
    hasSeenScanner: () => habits !== null,
    completesScan(line) {
      if (!before || hasSuffix(before.line) || gapBefore(line) >= STALL_MS) return false;
      const head = before.line.typed;
      // A lone key after a whole code is more likely the start of its quantity.
      if (line.pace === null && isFamiliar(head, before.habits)) return false;
      return isFamiliar(head + line.typed, before.habits) && afterPause(line, before) !== null;
    },
    startAfresh() {
      // The second half of its suffix may still come.
      before = before && hasSuffix(before.line) ? { ...before, wasTyping: true } : null;
    },
  };
}
