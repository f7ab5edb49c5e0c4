import { checkTypedLabel } from '@/core/barcode';
import type { Clock } from '@/core/clock';
import type { Entry } from '@/core/entry';
import { refuse } from '@/core/problem';
import { repeatsBarcode } from '@/core/quantity';
import { createStore, type Watchable } from '@/core/store';
import { printable } from '@/core/text';

import type { CountSession } from './countSession';

/** Keys this close together belong to one pull of a scanner's trigger. */
const BURST_MS = 300;
/** A code with no Enter is given up after this long, so it cannot join the next one. */
const UNFINISHED_MS = 2000;

const ENTER = '\n';

/**
 * Keys from a hardware scanner or keyboard. They arrive faster than screens change, so whichever
 * field has the focus sends them here, where they wait their turn and then mean what they would
 * have meant had the app kept up: a barcode when no entry is open, a quantity when one is.
 */
export interface KeyInput {
  /** The barcode typed so far. */
  partialCode: Watchable<string>;
  /** CR and LF in the text count as Enter. */
  type(text: string): void;
  enter(): void;
  backspace(): void;
}

function hasFailed(entry: Entry | null): boolean {
  return entry?.lookup === 'failed' || entry?.trouble?.kind === 'save-failed';
}

export function createKeyInput(session: CountSession, clock: Clock): KeyInput {
  const partialCode = createStore('');
  let waiting: string[] = [];
  let draining = false;
  let codeEndedAt = -Infinity;
  let deafUntil = -Infinity;
  let cancelTimeout: (() => void) | undefined;

  function setPartialCode(typed: string): void {
    cancelTimeout?.();
    partialCode.set(typed);
    if (typed === '') return;
    cancelTimeout = clock.after(UNFINISHED_MS, () => {
      partialCode.set('');
      if (printable(typed) !== '') session.offer(refuse({ kind: 'barcode-unfinished', typed }));
    });
  }

  function takeForBarcode(keys: string): void {
    const code = partialCode.get();
    setPartialCode(keys === ENTER ? '' : code + keys);
    if (keys !== ENTER || printable(code) === '') return;
    codeEndedAt = clock.now();
    session.offer(checkTypedLabel(code));
  }

  /** False if the keys must wait. */
  function takeForQuantity(keys: string, { typed, label, lookup, saving }: Entry): boolean {
    if (saving) return false;
    if (keys !== ENTER) session.setTyped(typed + keys);
    else if (typed === '' && clock.now() - codeEndedAt < BURST_MS) return true;
    else if (lookup !== 'shown') return lookup === 'failed';
    else if (!repeatsBarcode(typed, label.barcode)) void session.save();
    else session.refuseQuantity({ kind: 'quantity-is-barcode' });
    return true;
  }

  function drain(): void {
    if (draining) return;
    draining = true;
    for (let keys = waiting[0]; keys !== undefined; keys = waiting[0]) {
      const { entry } = session.state.get();
      if (!entry) takeForBarcode(keys);
      else if (!takeForQuantity(keys, entry)) break;
      waiting.shift();
    }
    draining = false;
  }

  function type(text: string): void {
    if (clock.now() < deafUntil) {
      deafUntil = clock.now() + BURST_MS;
      return;
    }
    const pieces = text.replace(/\t/g, '').split(/([\r\n])[\r\n]*/);
    waiting = waiting.concat(pieces.filter(Boolean).map((keys) => keys.replace('\r', ENTER)));
    drain();
  }

  session.state.subscribe(() => {
    const { entry, active } = session.state.get();
    if (entry || !active) setPartialCode('');
    if (!active) waiting = [];
    if (!draining && waiting.length > 0 && hasFailed(entry)) {
      // These keys, and the rest of their burst, were meant for the next item, not for this one.
      waiting = [];
      deafUntil = clock.now() + BURST_MS;
    }
    drain();
  });

  return {
    partialCode,
    type,
    enter: () => type(ENTER),
    backspace: () => setPartialCode(partialCode.get().slice(0, -1)),
  };
}
