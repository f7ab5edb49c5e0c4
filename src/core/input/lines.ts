/**
 * Gathers hardware keys into lines. No single gap tells a scanner from a person, since radios stall
 * and typists roll their keys, so a line is handed over whole, to be judged once.
 */
import { isValidGtin } from '@/core/barcode/gtin';
import type { Clock } from '@/core/clock';
import { createStore, type Watchable } from '@/core/store';

import { applyEdit, type Edit } from './fieldText';

/** Longer than a radio stalls. */
export const SILENCE_MS = 600;
/** No scanner takes longer than this for a key. */
export const SLOWEST_SCANNER_MS = 130;
/** The least pause that ends a code which is plainly whole. */
const WHOLE_PAUSE_MS = 150;
/** The least that a tap waits for another key. Radio packets come closer together than this. */
const TAP_PAUSE_MS = 40;

export type Suffix = 'enter' | 'tab';

export interface Line extends Edit {
  /** The median gap between its keys, the suffix included. Null for a lone key. */
  pace: number | null;
  /** Several of its characters came in one change, as from a paste or a handheld's own scanner. */
  pasted: boolean;
  ending: Suffix | 'tap' | 'silence';
  /** From the last key of the line before to its own first key. */
  sinceLast: number;
}

/** Whatever a field's text belongs to. */
export interface KeyOwner {
  text: Watchable<string>;
  /** Whether the start of a scan would spoil that text, so that a tap must wait out a stall. */
  needsWholeLine?(typed: string): boolean;
  /** Whether that text is a doubtful code, which the next key takes the place of. */
  typingReplacesText?(): boolean;
  take(line: Line): void;
}

export interface LineReader {
  /** An owner's text, with the keys that it has not been handed yet. */
  textOf(owner: KeyOwner): string;
  /** Tells of each key, and of the end of each line. */
  subscribe(listener: () => void): () => void;
  /** When the last key was pressed. `at` is always that, though a busy app hears of it later. */
  lastKeyAt(): number;
  isGathering(): boolean;
  edit(owner: KeyOwner, edit: Edit, at: number): void;
  /** Characters at the end of the text. Line breaks and tabs among them are suffixes, and \b is Backspace. */
  add(owner: KeyOwner, characters: string, at: number): void;
  /** Whether a Tab now would be a scanner's, and not a person's way to the next control. */
  expectsSuffix(at: number): boolean;
  /** Runs a tap's task once the keys before it have been handed over. */
  afterLine(task: () => void): void;
}

interface Gathering extends Edit, Pick<Line, 'pasted' | 'sinceLast'> {
  owner: KeyOwner;
  gaps: number[];
  /** Those that wait for this line to end. */
  taps: (() => void)[];
}

const SUFFIXES: Record<string, Suffix> = { '\r': 'enter', '\n': 'enter', '\t': 'tab' };

export const hasSuffix = ({ ending }: Line): boolean => ending === 'enter' || ending === 'tab';

function paceOf({ gaps, pasted }: Gathering): number | null {
  const median = [...gaps].sort((a, b) => a - b)[Math.floor((gaps.length - 1) / 2)];
  return median ?? (pasted ? 0 : null);
}

export function createLineReader(clock: Clock): LineReader {
  const gathering = createStore<Gathering | null>(null);
  let lastLine: Line | null = null;
  let lastKeyAt = -Infinity;
  let lastHeardAt = -Infinity;
  let cancelTimer: (() => void) | undefined;

  /** How long a pause ends the line. */
  function patience(line: Gathering): number {
    const pace = paceOf(line) ?? lastLine?.pace ?? 0;
    const isTapped = line.taps.length > 0;
    if (isTapped && line.pasted) return 0;
    if (isTapped && !line.owner.needsWholeLine?.(line.typed)) {
      return pace > SLOWEST_SCANNER_MS ? 0 : Math.max(TAP_PAUSE_MS, 1.5 * pace);
    }
    const cameAtOnce = line.pasted && line.gaps.length === 0;
    const isWhole = cameAtOnce || (line.typed.length === 13 && isValidGtin(line.typed));
    return isWhole ? Math.min(SILENCE_MS, Math.max(WHOLE_PAUSE_MS, 2.5 * pace)) : SILENCE_MS;
  }

  function finish(suffix?: Suffix): void {
    const line = gathering.get();
    if (!line) return;
    cancelTimer?.();
    const { owner, gaps, taps, ...keys } = line;
    const ending = suffix ?? (taps.length > 0 ? 'tap' : 'silence');
    lastLine = { ...keys, ending, pace: paceOf(line) };
    gathering.set(null);
    owner.take(lastLine);
    taps.forEach((task) => task());
  }

  function finishAt(due: number): void {
    cancelTimer?.();
    cancelTimer = clock.after(due - clock.now(), () => {
      // A timer that is late has been held up, and keys that were pressed in time may have been too.
      if (clock.now() - due > TAP_PAUSE_MS) finishAt(clock.now() + TAP_PAUSE_MS);
      else finish();
    });
  }

  function finishAfterPause(line: Gathering): void {
    const due = lastHeardAt + patience(line);
    if (due > clock.now()) finishAt(due);
    else finish();
  }

  function press(owner: KeyOwner, edit: Edit, at: number, suffix?: Suffix): void {
    const isDeletion = edit.typed === '' && !suffix;
    const earlier = gathering.get();
    if (earlier && (earlier.owner !== owner || isDeletion || at - lastKeyAt >= patience(earlier))) {
      finish();
    }

    const open = gathering.get();
    const gap = at - lastKeyAt;
    const replaces = edit.typed !== '' && owner.typingReplacesText?.();
    const line = open
      ? { ...open, to: edit.to, typed: open.typed + edit.typed, gaps: [...open.gaps, gap] }
      : {
          ...edit,
          to: replaces ? edit.typed : edit.to,
          owner,
          gaps: [],
          taps: [],
          pasted: false,
          sinceLast: gap,
        };
    line.pasted ||= edit.typed.length > 1;
    lastKeyAt = at;
    lastHeardAt = clock.now();
    gathering.set(line);
    if (suffix || isDeletion) finish(suffix);
    else finishAfterPause(line);
  }

  function textOf(owner: KeyOwner): string {
    const line = gathering.get();
    return line?.owner === owner ? applyEdit(owner.text.get(), line) : owner.text.get();
  }

  return {
    textOf,
    subscribe: gathering.subscribe,
    lastKeyAt: () => lastKeyAt,
    isGathering: () => gathering.get() !== null,
    edit: press,
    add(owner, characters, at) {
      if (characters === '\b') {
        const from = textOf(owner);
        return press(owner, { from, to: from.slice(0, -1), typed: '' }, at);
      }
      for (const piece of characters.match(/[^\r\n\t]+|[\r\n\t]/g) ?? []) {
        const suffix = piece.length === 1 ? SUFFIXES[piece] : undefined;
        const [from, typed] = [textOf(owner), suffix ? '' : piece];
        press(owner, { from, to: from + typed, typed }, at, suffix);
      }
    },
    expectsSuffix(at) {
      const line = gathering.get();
      const pace = line ? paceOf(line) : lastLine?.pace;
      return at - lastKeyAt < SILENCE_MS && (pace ?? at - lastKeyAt) <= SLOWEST_SCANNER_MS;
    },
    afterLine(task) {
      const line = gathering.get();
      if (line) {
        line.taps.push(task);
        return finishAfterPause(line);
      }
      // Whatever comes after a suffix and a tap has nothing to do with the line before.
      if (lastLine && hasSuffix(lastLine)) lastKeyAt = -Infinity;
      task();
    },
  };
}
