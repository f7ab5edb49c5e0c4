import type { Clock } from '@/core/clock';
import {
  CROSSING_MS,
  editBetween,
  typedOnMissedText,
  type ReplacedText,
} from '@/core/input/fieldText';
import type { Watchable } from '@/core/store';

import type { LoopKeys } from './counting/keys';

/** Works out which keys were pressed from the texts that the count loop's field reports. */
export interface KeyField {
  /** What the field is to show. */
  text: Watchable<string>;
  changed(text: string, at: number): void;
}

/** `mayMissText` is for a phone's field, which ignores the app's text while a key is on its way. */
export function createKeyField(keys: LoopKeys, clock: Clock, mayMissText: boolean): KeyField {
  let held = keys.text.get();
  let replaced: ReplacedText[] = [];

  function noteHeld(text: string): void {
    if (text === held || !mayMissText) return;
    const until = clock.now();
    const recent = replaced.filter((old) => until - old.until <= CROSSING_MS);
    replaced = [...recent, { text: held, until }];
    held = text;
  }

  return {
    text: {
      get: keys.text.get,
      subscribe: (listener) =>
        keys.text.subscribe(() => {
          noteHeld(keys.text.get());
          listener();
        }),
    },
    changed(text, at) {
      const edit = editBetween(keys.text.get(), text);
      const crossed = typedOnMissedText(edit, replaced, at);
      noteHeld(text);
      if (crossed) keys.add(crossed, at);
      else if (/[\r\n\t]/.test(edit.typed)) keys.add(edit.typed, at);
      else keys.edit(edit, at);
    },
  };
}
