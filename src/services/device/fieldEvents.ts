import type { Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

import type { Clock } from '@/core/clock';
import type { KeyOwner, LineReader } from '@/core/input/lines';
import { createStore, type Watchable } from '@/core/store';
import { createKeyField } from '@/services/keyField';

import { IS_NATIVE_FIELD, NO_SYSTEM_KEYBOARD, scrollToEnd, selectAll, takeKey } from './keyFocus';

interface BoundField {
  element: Watchable<TextInput | null>;
  /** As the native side last reported it. */
  focused: Watchable<boolean>;
  text: Watchable<string>;
  events: TextInputProps & { ref: Ref<TextInput> };
  tabStop: TextInputProps | null;
  unseen: TextInputProps;
  selected: TextInputProps;
  noKeyboard: TextInputProps;
  showEnd(): void;
}

/** Joins a text input's events to the reader. Each is stamped when it happens, not when it is heard. */
export function bindField(owner: KeyOwner, reader: LineReader, clock: Clock): BoundField {
  const field = createKeyField(owner, reader, clock, IS_NATIVE_FIELD);
  const element = createStore<TextInput | null>(null);
  const focused = createStore(false);
  const timeOf = (event?: { timeStamp: number }): number => event?.timeStamp ?? clock.now();
  /** `onChangeText` has no time, so it takes that of the event which announced it. */
  let changedAt: number | undefined;
  let strayed = '';

  const onSubmitEditing: TextInputProps['onSubmitEditing'] = (event) =>
    reader.add(owner, '\r', timeOf(event));

  const onKeyPress: TextInputProps['onKeyPress'] = (event) => {
    const { key } = event.nativeEvent;
    // A browser stamps a change when it gets round to it. Only the key press has the true time.
    changedAt = key.length === 1 || key === 'Backspace' ? event.timeStamp : undefined;
    if (key !== 'Tab' || !reader.expectsSuffix(timeOf(event))) return;
    event.preventDefault();
    reader.add(owner, '\t', timeOf(event));
  };

  /** On a phone a Tab moves the focus before the app hears of it, so a field must be there to take it. */
  const tabStop: TextInputProps = {
    onFocus(event) {
      if (reader.expectsSuffix(timeOf(event))) reader.add(owner, '\t', timeOf(event));
    },
    onChange(event) {
      const { text } = event.nativeEvent;
      if (text.startsWith(strayed)) reader.add(owner, text.slice(strayed.length), timeOf(event));
      strayed = text;
    },
    onSubmitEditing,
  };

  /** A browser can take a key before it spends an edit, a layout and a paint on it. */
  const takingKeys: TextInputProps = {
    value: '',
    onKeyPress(event) {
      const key = takeKey(event);
      if (key) reader.add(owner, key, timeOf(event));
      else onKeyPress(event);
    },
  };

  return {
    element,
    focused,
    text: field.text,
    noKeyboard: NO_SYSTEM_KEYBOARD,
    tabStop: IS_NATIVE_FIELD ? tabStop : null,
    unseen: IS_NATIVE_FIELD ? {} : takingKeys,
    showEnd: () => scrollToEnd(element.get()),
    events: {
      ref(input) {
        // React Native drops and sets the ref again after every key, with the focus where it was.
        if (input) element.set(input);
      },
      onChange: (event) => void (changedAt ??= event.timeStamp),
      onChangeText(text) {
        field.changed(text, changedAt ?? clock.now());
        changedAt = undefined;
      },
      onSubmitEditing,
      onKeyPress: IS_NATIVE_FIELD ? undefined : onKeyPress,
      onFocus: () => focused.set(true),
      onBlur: () => focused.set(false),
    },
    selected: {
      selectTextOnFocus: true,
      onFocus() {
        focused.set(true);
        field.noteSelected();
        selectAll(element.get(), field.text.get());
      },
    },
  };
}
