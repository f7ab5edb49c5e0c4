import type { Clock } from '@/core/clock';
import { appending, editBehind, splitAtEndings } from '@/core/input/fieldText';
import {
  CROSSING_MS,
  type Edit,
  type Ending,
  type KeyReader,
  type KeyReceiver,
  type KeySource,
  type PadKey,
} from '@/core/input/keys';
import { createStore, type Watchable } from '@/core/store';

/** Turns what happens in one text field into keys for the reader. */
export interface KeyField {
  /** The owner's value, or what is being typed over it until that has been handed to the owner. */
  text: Watchable<string>;
  changed(text: string, at: number): void;
  /** Keys that did not come through the field's text. If `unseen`, they are not put into it either. */
  add(text: string, at: number, echo?: 'unseen'): void;
  end(ending: Ending, at: number): void;
  tap(key: PadKey): void;
}

export interface KeyFieldParts {
  reader: KeyReader;
  clock: Clock;
  value: Watchable<string>;
  receiver: KeyReceiver;
  /** Whether the platform can ignore a field's new text. */
  mayMissText: boolean;
}

export function createKeyField(parts: KeyFieldParts): KeyField {
  const { reader, clock, value, receiver } = parts;
  const draft = createStore<string | null>(null);
  const shown = (): string => draft.get() ?? value.get();
  let reported = { text: '', at: -Infinity };

  function press(
    edit: Edit,
    at: number,
    ending: Ending | null = null,
    source: KeySource = 'keyboard',
  ): void {
    reader.press({ ...edit, source, at, ending }, receiver, () => draft.set(null));
  }

  function type(edit: Edit, at: number): void {
    draft.set(edit.after);
    press(edit, at);
  }

  function end(ending: Ending, at: number): void {
    reader.settle(at, receiver);
    press(appending(shown(), ''), at, ending);
  }

  function add(added: string, at: number, echo?: 'unseen'): void {
    for (const piece of splitAtEndings(added)) {
      reader.settle(at, receiver);
      if ('ending' in piece) end(piece.ending, at);
      else (echo ? press : type)(appending(shown(), piece.text), at);
    }
  }

  return {
    text: {
      get: shown,
      subscribe(listener) {
        const stops = [draft.subscribe(listener), value.subscribe(listener)];
        return () => stops.forEach((stop) => stop());
      },
    },
    add,
    end,
    changed(text, at) {
      const mayHaveMissed = parts.mayMissText && at - reported.at <= CROSSING_MS;
      const edit = editBehind(text, shown(), mayHaveMissed ? reported.text : null);
      reported = { text, at };
      reader.settle(at, receiver);
      const isIntact = edit.before === shown() && !/[\r\n\t]/.test(edit.added ?? '');
      if (isIntact || edit.added === null) type(edit, at);
      else add(edit.added, at);
    },
    tap: (key) =>
      reader.afterKeys(() => {
        const before = shown();
        const edit =
          key === 'backspace' || key === 'clear'
            ? { before, after: key === 'clear' ? '' : before.slice(0, -1), added: null }
            : appending(before, key === 'enter' ? '' : key.text);
        press(edit, clock.now(), key === 'enter' ? 'enter' : null, 'keypad');
      }),
  };
}
