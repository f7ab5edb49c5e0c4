import type { LineReader } from './lines';

/** From one tap to the next. Reading a new screen takes longer. */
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

/** Every tap goes through this. A press by keyboard or screen reader has no `tap`. */
export type TapGate = (task: () => void, tap?: Tap) => void;

/** The second tap of a double tap, when it lands on something that the first one revealed. */
function isEcho(tap: Tap, last: Tap): boolean {
  return (
    tap.surface !== last.surface &&
    Math.abs(tap.at - last.at) <= DOUBLE_TAP_MS &&
    Math.hypot(tap.x - last.x, tap.y - last.y) <= DOUBLE_TAP_REACH
  );
}

/** Drops echoes, and has every other tap wait for a scan that is under way. */
export function createTapGate(reader?: LineReader): TapGate {
  let last: Tap | undefined;
  // Two taps with a key between them are not a double tap.
  reader?.subscribe(() => {
    if (last && reader.lastKeyAt() >= last.at) last = undefined;
  });
  return (task, tap) => {
    if (tap && last && isEcho(tap, last)) return;
    last = tap;
    if (reader) reader.afterLine(task);
    else task();
  };
}
