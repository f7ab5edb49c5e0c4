/** From the end of one tap to the end of the next. Reading a new screen takes longer. */
export const DOUBLE_TAP_MS = 400;
/** How far a thumb strays between the two taps, in points. Less than half of any control. */
const DOUBLE_TAP_REACH = 22;

export interface Tap {
  at: number;
  x: number;
  y: number;
  /** The same for taps on one control, or on controls that are all in view together. */
  surface: unknown;
}

/**
 * Gives a check that is false for the second tap of a double tap, when it lands on something that
 * the first one revealed. Any tap elsewhere goes through, however soon it comes.
 */
export function createTapGuard(): (tap: Tap) => boolean {
  let last: Tap | undefined;
  return (tap) => {
    const isEcho =
      last !== undefined &&
      tap.surface !== last.surface &&
      Math.abs(tap.at - last.at) <= DOUBLE_TAP_MS &&
      Math.hypot(tap.x - last.x, tap.y - last.y) <= DOUBLE_TAP_REACH;
    if (!isEcho) last = tap;
    return !isEcho;
  };
}
