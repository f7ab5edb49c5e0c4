import type { Clock } from '@/core/clock';
import {
  CROSSING_MS,
  editBetween,
  typedOnMissedText,
  type ReplacedText,
} from '@/core/input/fieldText';
import type { KeyOwner, LineReader } from '@/core/input/lines';
import type { Watchable } from '@/core/store';

/** Works out which keys were pressed from the texts that one field reports. */
export interface KeyField {
  /** What the field is to show. */
  text: Watchable<string>;
  changed(text: string, at: number): void;
  /** All of its text has been selected. */
  noteSelected(): void;
}

export function createKeyField(
  owner: KeyOwner,
  reader: LineReader,
  clock: Clock,
  mayMissText: boolean,
): KeyField {
  const shown = (): string => reader.textOf(owner);
  let held = shown();
  let replaced: ReplacedText[] = [];
  let isSelected = false;

  function noteHeld(text: string): void {
    if (text === held || !mayMissText) return;
    const until = clock.now();
    replaced = [
      ...replaced.filter((old) => until - old.until <= CROSSING_MS),
      { text: held, until },
    ];
    held = text;
  }

  return {
    text: {
      get: shown,
      subscribe(listener) {
        const onChange = (): void => {
          noteHeld(shown());
          listener();
        };
        const stops = [reader.subscribe(onChange), owner.text.subscribe(onChange)];
        return () => stops.forEach((stop) => stop());
      },
    },
    noteSelected: () => void (isSelected = true),
    changed(text, at) {
      const edit = editBetween(shown(), text);
      const crossed = typedOnMissedText(edit, replaced, at);
      // "5" typed over a selected "5" is no change, so the first that is heard of is "50".
      const missedFirstKey = isSelected && text.length === 2 && text[0] === edit.from;
      if (missedFirstKey) reader.edit(owner, editBetween(edit.from, edit.from), at);

      noteHeld(text);
      if (crossed && !isSelected) reader.add(owner, crossed, at);
      else if (/[\r\n\t]/.test(edit.typed)) reader.add(owner, edit.typed, at);
      else reader.edit(owner, edit, at);
      isSelected = false;
    },
  };
}
