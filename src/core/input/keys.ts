import type { Clock } from '@/core/clock';

/** Scanners send a key every few milliseconds. The quickest typists need about 80. */
const MACHINE_GAP_MS = 60;
/** Keys further apart than this do not belong together. */
export const PAUSE_MS = 100;
/** A scan under way is given longer, so that a stutter does not cut its code in two. */
const SCAN_PAUSE_MS = 180;
/** The second half of a suffix, such as the LF of CR LF, comes within this long. */
const SUFFIX_MS = 500;
/** A scanner keeps its pace through a line break, give or take this much. */
const PACE_SLACK_MS = 5;
/** A code typed by hand on the Scanner is given up after this long without a key. */
export const ABANDONED_MS = 3000;
/** A phone ignores a field's new text if a key is on its way, which is possible for this long. */
export const CROSSING_MS = 500;

const SHORTEST_SCAN = 4;

export type KeySource = 'keypad' | 'keyboard';
export type Ending = 'enter' | 'tab';

/** A key of the app's own keypad. */
export type PadKey = { text: string } | 'backspace' | 'clear' | 'enter';

/** A change to a field's text. */
export interface Edit {
  before: string;
  after: string;
  /** What was put in. Null if anything was taken out. */
  added: string | null;
}

/** One press: an edit, or an ending that leaves the text as it is. */
export interface Key extends Edit {
  source: KeySource;
  /** When it was pressed, which can be long before a busy app hears of it. */
  at: number;
  ending: Ending | null;
}

/** Keys that came together, up to an Enter, a Tab or a pause. A person's are mostly single. */
export interface KeyRun extends Omit<Key, 'at'> {
  /** The characters typed: what was added, or the whole text if it was typed over. */
  text: string;
  atMachineSpeed: boolean;
  /** The rest of a scanned code, after a line break in it. */
  isRestOfScan: boolean;
}

export type KeyReceiver = (run: KeyRun) => void;

/** The one owner of input: every field hands its keys here, and gets them back as runs. */
export interface KeyReader {
  /** `onHandedOver` is called once the receiver has had the key. */
  press(key: Key, receiver: KeyReceiver, onHandedOver?: () => void): void;
  /** Hands over any keys that a key pressed `at` this time would not join. */
  settle(at: number, receiver: KeyReceiver): void;
  /** Runs a tap's `task` once the keys before it have been handed over, so that it cuts no scan in two. */
  afterKeys(task: () => void): void;
  /** Whether an Enter or Tab pressed now would be a scanner's. */
  expectsSuffix(at: number): boolean;
}

/** Where a run arrived: on the Scanner, in a visible field, or in a quantity that holds `typed`. */
type Place = 'scanner' | 'field' | { typed: string };

export function isBurst(run: KeyRun): boolean {
  return run.atMachineSpeed && run.text.length >= SHORTEST_SCAN;
}

/**
 * Pastes and keyboard suggestions come at machine speed too, so in a visible field a scan needs its
 * own ending. Where it would join what is already there, less is enough.
 */
export function isScan(run: KeyRun, place: Place): boolean {
  if (isBurst(run) && run.ending) return true;
  if (place === 'field' || run.added === null) return false;
  const isShortScan = run.atMachineSpeed && run.ending !== null && run.text.length > 1;
  if (place === 'scanner') return isBurst(run) || isShortScan;
  return (place.typed !== '' && isBurst(run)) || (/\d$/.test(place.typed) && isShortScan);
}

/** `text` after a run. Keys can reach a field that is about to go, and then only additions count. */
export function applyRun(text: string, run: KeyRun): string {
  const { before, after, added } = run;
  const isOfOneField = added === null || after.length === before.length + added.length;
  return before === text && isOfOneField ? after : text + (added ?? '');
}

interface Gathering {
  receiver: KeyReceiver;
  /** A run can cross from one field to the next. */
  waiting: (() => void)[];
  first: Key;
  last: Key;
  added: string | null;
  /** Characters that came at machine speed, less those that did not. */
  haste: number;
  isRestOfScan: boolean;
}

function runOf({ first, last, added, haste, isRestOfScan }: Gathering): KeyRun {
  const { source, after, ending } = last;
  const text = added ?? after;
  return {
    source,
    before: first.before,
    after,
    added,
    text,
    ending,
    atMachineSpeed: haste > 0,
    isRestOfScan,
  };
}

/** Characters that arrive in one change have no time between them. */
function hasteWithin({ added, before, after }: Key): number {
  const typed = added ?? (before.startsWith(after) ? '' : after);
  return Math.max(0, typed.length - 1);
}

/** Keys that come one by one may have more behind them. A paste is whole. */
const isUnderWay = (keys: Gathering | null): keys is Gathering => keys?.last.added?.length === 1;

const pauseAfter = (keys: Gathering): number => (isBurst(runOf(keys)) ? SCAN_PAUSE_MS : PAUSE_MS);

export function createKeyReader(clock: Clock): KeyReader {
  let gathering: Gathering | null = null;
  let cancelPause: (() => void) | undefined;
  const taps: (() => void)[] = [];
  /** The last run, if more of its scan may follow. */
  let ended: { at: number; restBy: number } | null = null;

  function flush(): void {
    if (!gathering) return;
    const { receiver, waiting, first, last } = gathering;
    const run = runOf(gathering);
    cancelPause?.();
    gathering = null;
    const pace = (last.at - first.at) / run.text.length;
    const mayGoOn = isBurst(run) || run.isRestOfScan;
    const restBy = mayGoOn ? 2 * pace + PACE_SLACK_MS : -Infinity;
    ended = run.atMachineSpeed && run.ending ? { at: last.at, restBy } : null;
    receiver(run);
    waiting.forEach((onHandedOver) => onHandedOver());
    taps.splice(0).forEach((task) => task());
  }

  function flushAfter(ms: number): void {
    const due = clock.now() + ms;
    cancelPause?.();
    // A timer that is late has been held up, and keys that were pressed in time may have been too.
    cancelPause = clock.after(ms, () => (clock.now() - due > PAUSE_MS ? flushAfter(0) : flush()));
  }

  const isSuffix = (at: number): boolean => ended !== null && at - ended.at <= SUFFIX_MS;

  const joins = (at: number): boolean =>
    gathering !== null && at - gathering.last.at <= pauseAfter(gathering);

  function settle(at: number, receiver: KeyReceiver): void {
    if (joins(at) && gathering?.receiver === receiver) return;
    // What is left of a scan when the screen changes under it is no code of its own.
    const cut = joins(at) && isUnderWay(gathering) ? gathering.last.at : null;
    flush();
    if (cut !== null) ended = { at: cut, restBy: MACHINE_GAP_MS };
  }

  function press(key: Key, receiver: KeyReceiver, onHandedOver?: () => void): void {
    if (key.source === 'keypad') flush();
    else settle(key.at, receiver);

    if (gathering) {
      const isQuick = key.at - gathering.last.at <= MACHINE_GAP_MS && key.added !== null;
      gathering.haste += hasteWithin(key) + (isQuick ? 1 : -1);
      gathering.added =
        gathering.added === null || key.added === null ? null : gathering.added + key.added;
      gathering.last = key;
    } else if (key.source === 'keyboard' && key.ending && ended && isSuffix(key.at)) {
      ended.at = key.at;
      return;
    } else {
      const isRestOfScan =
        key.source === 'keyboard' && ended !== null && key.at - ended.at <= ended.restBy;
      gathering = {
        receiver,
        waiting: [],
        first: key,
        last: key,
        added: key.added,
        haste: hasteWithin(key),
        isRestOfScan,
      };
    }

    if (onHandedOver) gathering.waiting.push(onHandedOver);
    if (key.ending || key.source === 'keypad') flush();
    else flushAfter(pauseAfter(gathering));
  }

  return {
    press,
    settle,
    afterKeys(task) {
      if (isUnderWay(gathering)) return void taps.push(task);
      flush();
      task();
    },
    expectsSuffix: (at) => (gathering ? joins(at) : isSuffix(at)),
  };
}
