import type { Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

import type { Store } from '@/core/store';
import { createKeyField, type KeyField, type KeyFieldParts } from '@/services/keyField';

import {
  CHANGE_IS_STAMPED_LATE,
  FIELD_MAY_MISS_TEXT,
  NEEDS_TAB_STOP,
  NO_SYSTEM_KEYBOARD,
  scrollToEnd,
  takeCharacter,
} from './keyFocus';

interface NativeState {
  element: Store<TextInput | null>;
  /** As the native side last reported it. */
  focused: Store<boolean>;
}

interface BoundField extends Pick<KeyField, 'text' | 'tap'> {
  events: TextInputProps & { ref: Ref<TextInput> };
  tabStop: TextInputProps | null;
  unseen: TextInputProps;
  noKeyboard: TextInputProps;
}

/** Joins a text input's events to a key field. Each event is stamped when it happens, not when it is heard. */
export function bindField(
  parts: Omit<KeyFieldParts, 'mayMissText'>,
  { element, focused }: NativeState,
): BoundField {
  const { reader, clock } = parts;
  const field = createKeyField({ ...parts, mayMissText: FIELD_MAY_MISS_TEXT });
  const timeOf = (event?: { timeStamp: number }): number => event?.timeStamp ?? clock.now();
  const onSubmitEditing: TextInputProps['onSubmitEditing'] = (event) =>
    field.end('enter', timeOf(event));
  /** `onChangeText` has no time, so it takes that of the event which announced it. */
  let change: { timeStamp: number } | undefined;
  let strayed = '';

  const onKeyPress: TextInputProps['onKeyPress'] = (event) => {
    const { key } = event.nativeEvent;
    const isEdit = key.length === 1 || key === 'Backspace';
    if (CHANGE_IS_STAMPED_LATE) change = isEdit ? { timeStamp: event.timeStamp } : undefined;
    if (key !== 'Tab' || !reader.expectsSuffix(timeOf(event))) return;
    event.preventDefault();
    field.end('tab', timeOf(event));
  };

  return {
    text: field.text,
    tap(key) {
      field.tap(key);
      if (typeof key === 'object') scrollToEnd(element.get());
    },
    noKeyboard: NO_SYSTEM_KEYBOARD,
    events: {
      ref(input) {
        // React Native drops and sets the ref again after every key, with the focus where it was.
        if (!input || input === element.get()) return;
        focused.set(false);
        element.set(input);
      },
      onChange: (event) => void (change ??= { timeStamp: event.timeStamp }),
      onChangeText(text) {
        field.changed(text, timeOf(change));
        change = undefined;
      },
      onSubmitEditing,
      onKeyPress,
      onFocus: () => focused.set(true),
      onBlur: () => focused.set(false),
    },
    unseen: {
      onKeyPress(event) {
        const character = takeCharacter(event);
        if (character) field.add(character, timeOf(event), 'unseen');
        else onKeyPress(event);
      },
    },
    tabStop: !NEEDS_TAB_STOP
      ? null
      : {
          onFocus: (event) =>
            reader.expectsSuffix(timeOf(event)) && field.end('tab', timeOf(event)),
          onChange(event) {
            const { text } = event.nativeEvent;
            if (text.startsWith(strayed)) field.add(text.slice(strayed.length), timeOf(event));
            strayed = text;
          },
          onSubmitEditing,
        },
  };
}
