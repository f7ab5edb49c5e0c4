/**
 * Gathers hardware keys into lines. No single gap tells a scanner from a person, since radios stall
 * and typists roll their keys, so a line is handed over whole, to be judged once.
 */
import { isValidGtin } from '@/core/barcode/gtin';
import type { Clock } from '@/core/clock';
import { createStore } from '@/core/store';

import type { Edit } from './fieldText';
import { hasSuffix, lineOf, linesIn, SLOWEST_SCANNER_MS, WHOLE_PAUSE_MS } from './line';
import type { Key, Line, Suffix } from './line';

/** The pause that ends a line. */
export const SILENCE_MS = 600;
/** The least that a tap waits for another key. Radio packets come closer together than this. */
const TAP_PAUSE_MS = 40;

const SUFFIXES: Record<string, Suffix> = { '\r': 'enter', '\n': 'enter', '\t': 'tab' };

/** What the lines are for. */
export interface LineTaker {
  /** Its text, as an edit would leave it. */
  textAfter(edit: Edit | null): string;
  /** How long a tap waits for the rest of a scan that may be under way. */
  tapWaits(): 'never' | 'briefly' | 'for-silence';
  completesScan(line: Line): boolean;
  take(line: Line): void;
}

export interface LineReader {
  /** The taker's text, with the keys that it has not been handed yet. */
  text(): string;
  /** Tells of each key, and of the end of each line. */
  subscribe(listener: () => void): () => void;
  /** When the last key was pressed. `at` is always that, though a busy app hears of it later. */
  lastKeyAt(): number;
  isGathering(): boolean;
  edit(edit: Edit, at: number): void;
  /** Characters at the end of the text. Line breaks and tabs among them are suffixes, and \b is Backspace. */
  add(characters: string, at: number): void;
  /** Whether a Tab now would be a scanner's, and not a person's way to the next control. */
  expectsSuffix(at: number): boolean;
  /** Runs a tap's task once the keys before it have been handed over. */
  afterLine(task: () => void): void;
}

export function createLineReader(clock: Clock, taker: LineTaker): LineReader {
  const gathering = createStore<Line | null>(null);
  const waitingTaps: (() => void)[] = [];
  let lastLine: Line | undefined;
  let lastKeyAt = -Infinity;
  let lastHeardAt = -Infinity;
  let cancelTimer: (() => void) | undefined;

  /** How long a pause ends the line. */
  function patience(line: Line): number {
    const pace = line.pace ?? lastLine?.pace ?? 0;
    if (waitingTaps.length > 0) {
      const wait = line.pasted ? 'never' : taker.tapWaits();
      if (wait === 'never' || (wait === 'briefly' && pace > SLOWEST_SCANNER_MS)) return 0;
      if (wait === 'briefly') return Math.max(TAP_PAUSE_MS, 1.5 * pace);
    }
    const isEan13 = line.typed.length === 13 && isValidGtin(line.typed);
    const isWhole = line.pasted || isEan13 || taker.completesScan(line);
    return isWhole ? Math.min(SILENCE_MS, Math.max(WHOLE_PAUSE_MS, 2.5 * pace)) : SILENCE_MS;
  }

  function finish(suffix?: Suffix): void {
    const gathered = gathering.get();
    if (!gathered) return;
    cancelTimer?.();
    const lines = linesIn(gathered.keys, suffix ?? 'pause');
    lastLine = lines.at(-1);
    gathering.set(null);
    lines.forEach(taker.take);
    waitingTaps.splice(0).forEach((task) => task());
  }

  function finishAt(due: number): void {
    cancelTimer?.();
    if (due <= clock.now()) return finish();
    cancelTimer = clock.after(due - clock.now(), () => {
      // A timer that is late has been held up, and keys that were pressed in time may have been too.
      if (clock.now() - due > TAP_PAUSE_MS) finishAt(clock.now() + TAP_PAUSE_MS);
      else finish();
    });
  }

  function press(edit: Edit, at: number, suffix?: Suffix): void {
    const key: Key = { ...edit, gap: at - lastKeyAt };
    const isDeletion = edit.typed === '' && !suffix;
    const earlier = gathering.get();
    if (earlier && (isDeletion || key.gap >= patience(earlier))) finish();

    const line = lineOf([...(gathering.get()?.keys ?? []), key]);
    lastKeyAt = at;
    lastHeardAt = clock.now();
    gathering.set(line);
    if (suffix || isDeletion) finish(suffix);
    else finishAt(lastHeardAt + patience(line));
  }

  const text = (): string => taker.textAfter(gathering.get());

  return {
    text,
    subscribe: gathering.subscribe,
    lastKeyAt: () => lastKeyAt,
    isGathering: () => gathering.get() !== null,
    edit: (edit, at) => press(edit, at),
    add(characters, at) {
      if (characters === '\b')
        return press({ from: text(), to: text().slice(0, -1), typed: '' }, at);
      for (const piece of characters.match(/[^\r\n\t]+|[\r\n\t]/g) ?? []) {
        const suffix = piece.length === 1 ? SUFFIXES[piece] : undefined;
        const [from, typed] = [text(), suffix ? '' : piece];
        press({ from, to: from + typed, typed }, at, suffix);
      }
    },
    expectsSuffix(at) {
      const pace = (gathering.get() ?? lastLine)?.pace;
      return at - lastKeyAt < SILENCE_MS && (pace ?? at - lastKeyAt) <= SLOWEST_SCANNER_MS;
    },
    afterLine(task) {
      const line = gathering.get();
      if (line) {
        waitingTaps.push(task);
        return finishAt(lastHeardAt + patience(line));
      }
      // Whatever comes after a suffix and a tap has nothing to do with the line before.
      if (lastLine && hasSuffix(lastLine)) lastKeyAt = -Infinity;
      task();
    },
  };
}
