import {
  AppState,
  type TextInput,
  type TextInputKeyPressEvent,
  type TextInputProps,
} from 'react-native';

import type { Watchable } from '@/core/store';

export const IS_NATIVE_FIELD: boolean = true;

/** `inputMode="none"` would force iOS's default keyboard, which turns a scanner's -- into a dash. */
export const NO_SYSTEM_KEYBOARD: TextInputProps = {
  showSoftInputOnFocus: false,
  keyboardType: 'ascii-capable',
};

/** The waits between requests. They stop, so that a dialog of the system is not fought for ever. */
const RETRY_MS = [120, 120, 250, 500, 1000, 2000];

/**
 * Keeps hardware keys going to a field, until the returned function is called. A request for the
 * focus can fail without a word, so only `focused`, which follows the native events, is believed.
 */
export function holdKeyFocus(field: TextInput, focused: Watchable<boolean>): () => void {
  let retry: ReturnType<typeof setTimeout> | undefined;

  function request(tries = 0): void {
    clearTimeout(retry);
    if (focused.get()) return;
    // After a failed request React Native takes the field to be focused, and ignores the next.
    field.blur();
    field.focus();
    if (tries < RETRY_MS.length) retry = setTimeout(() => request(tries + 1), RETRY_MS[tries]);
  }

  const stopWatching = focused.subscribe(request);
  const appState = AppState.addEventListener(
    'change',
    (status) => status === 'active' && request(),
  );
  request();
  return () => {
    clearTimeout(retry);
    stopWatching();
    appState.remove();
  };
}

/** A phone tells of a hardware key only through the text that it leaves in the field. */
export function takeKey(_event: TextInputKeyPressEvent): string | null {
  return null;
}

/** A phone's field follows its caret, whoever set the text. */
export function scrollToEnd(_field: TextInput | null): void {}

export function selectAll(field: TextInput | null, text: string): void {
  field?.setSelection(0, text.length);
}
