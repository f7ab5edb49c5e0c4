import { isWebLink, type Label } from '@/core/barcode/label';
import type { Checked } from '@/core/problem';

import type { Placement } from './placement';

/** One code's stay in view. */
export interface Track {
  reading: Checked<Label>;
  /** As the camera's decoder names it. */
  format: string;
  placement: Exclude<Placement, 'off-screen'>;
  offCentre: number;
  /** It turned up while a label was being counted, and so may be a misread of that label. */
  cameUnderSheet: boolean;
  firstSeen: number;
  lastSeen: number;
  /** Since scanning last resumed. */
  reads: number;
  /** When this code was chosen. It is then ignored until it leaves the view. */
  chosenAt?: number;
  /** A lesser code on the pack of a chosen one, such as its web link. It is ignored likewise. */
  onChosenPack?: boolean;
}

/** 2D codes correct their own errors. Code 39 has no check character at all. */
const AGREEING_READS: Record<string, number> = { qr: 1, datamatrix: 1, code39: 3 };
const USUAL_AGREEING_READS = 2;

/** A contested code must win most of this many reads. */
const CONTEST_READS = 6;

/** Bounds shake by about this many points from one picture to the next. */
const SHAKE = 6;

const PLACEMENT_RANK = { inside: 2, unknown: 1, outside: 0 };

/** An item's code is worth most, then a web link, then a code that is refused. */
export function worth({ reading }: Track): 0 | 1 | 2 {
  return !reading.ok ? 0 : isWebLink(reading.value.barcode) ? 1 : 2;
}

/** By worth, and then inside the frame first. */
export function rank(track: Track): number {
  return worth(track) * 3 + PLACEMENT_RANK[track.placement];
}

/** Whether `track` is the one aimed at, of two codes inside the frame. */
export function isNearerCentre(track: Track, other: Track): boolean {
  return track.placement === 'inside' && track.offCentre + SHAKE < other.offCentre;
}

const readsNeeded = ({ format }: Track): number => AGREEING_READS[format] ?? USUAL_AGREEING_READS;

/**
 * Whether enough reads agree on a code. Another 1D code in the same place is a rival, since either
 * may be a misread of the other: one that has been seen lately costs a further read, and one that
 * is still in view must be outvoted. `log` has the track of each recent read, in order.
 */
export function isAgreedOn(track: Track, log: Track[], inView: Track[]): boolean {
  const needed = readsNeeded(track);
  if (needed === 1) return true;
  const isRival = (other: Track): boolean =>
    other !== track && readsNeeded(other) > 1 && rank(other) >= rank(track);
  const doubt = track.cameUnderSheet ? 2 : Number(log.some(isRival));
  if (track.reads < needed + doubt) return false;

  const contest = log
    .filter((read) => read === track || (isRival(read) && inView.includes(read)))
    .filter((read) => !isNearerCentre(track, read))
    .slice(-CONTEST_READS);
  const against = contest.filter(isRival);
  const lead = contest.length - 2 * against.length;
  // Two real labels can tie for ever. Either will do, unless one has just been counted.
  const winsTies = track.reads >= CONTEST_READS && against.every((t) => t.chosenAt === undefined);
  return lead > 0 || (lead === 0 && winsTies);
}
