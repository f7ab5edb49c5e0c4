import type { Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

import type { Clock } from '@/core/clock';
import { createStore, type Watchable } from '@/core/store';
import type { LoopKeys } from '@/services/counting/keys';
import { createKeyField } from '@/services/keyField';

import { IS_NATIVE_FIELD, NO_SYSTEM_KEYBOARD, scrollToEnd, takeKey } from './keyFocus';

interface BoundField {
  element: Watchable<TextInput | null>;
  /** As the native side last reported it. */
  focused: Watchable<boolean>;
  text: Watchable<string>;
  events: TextInputProps & { ref: Ref<TextInput> };
  tabStop: TextInputProps | null;
  whileUnseen: TextInputProps;
  showEnd(): void;
}

/** Joins the count loop's field to its keys. Each key is stamped when it happens, not when it is heard. */
export function bindField(keys: LoopKeys, clock: Clock): BoundField {
  const field = createKeyField(keys, clock, IS_NATIVE_FIELD);
  const element = createStore<TextInput | null>(null);
  const focused = createStore(false);
  const timeOf = (event?: { timeStamp: number }): number => event?.timeStamp ?? clock.now();
  /** `onChangeText` has no time, so it takes that of the event which announced it. */
  let changedAt: number | undefined;
  let strayed = '';

  const onSubmitEditing: TextInputProps['onSubmitEditing'] = (event) =>
    keys.add('\r', timeOf(event));

  const onKeyPress: TextInputProps['onKeyPress'] = (event) => {
    const { key } = event.nativeEvent;
    // A browser stamps a change when it gets round to it. Only the key press has the true time.
    changedAt = key.length === 1 || key === 'Backspace' ? event.timeStamp : undefined;
    if (key !== 'Tab' || !keys.expectsSuffix(timeOf(event))) return;
    event.preventDefault();
    keys.add('\t', timeOf(event));
  };

  /** On a phone a Tab moves the focus before the app hears of it, so a field must be there to take it. */
  const tabStop: TextInputProps = {
    ...NO_SYSTEM_KEYBOARD,
    onFocus(event) {
      if (keys.expectsSuffix(timeOf(event))) keys.add('\t', timeOf(event));
    },
    onChange(event) {
      const { text } = event.nativeEvent;
      if (text.startsWith(strayed)) keys.add(text.slice(strayed.length), timeOf(event));
      strayed = text;
    },
    onSubmitEditing,
  };

  /** A browser can take a key before it spends an edit, a layout and a paint on it. */
  const takingKeys: TextInputProps = {
    value: '',
    onKeyPress(event) {
      const key = takeKey(event);
      if (key) keys.add(key, timeOf(event));
      else onKeyPress(event);
    },
  };

  return {
    element,
    focused,
    text: field.text,
    tabStop: IS_NATIVE_FIELD ? tabStop : null,
    whileUnseen: IS_NATIVE_FIELD ? {} : takingKeys,
    showEnd: () => scrollToEnd(element.get()),
    events: {
      ...NO_SYSTEM_KEYBOARD,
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
  };
}
