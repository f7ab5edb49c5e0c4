import type { TextInput, TextInputKeyPressEvent, TextInputProps } from 'react-native';

import { SLOWEST_SCANNER_MS } from '@/core/input/lines';

export const IS_NATIVE_FIELD: boolean = false;
export const NO_SYSTEM_KEYBOARD: TextInputProps = { inputMode: 'none' };

const isCharacter = (event: KeyboardEvent): boolean =>
  /^\S$/u.test(event.key) && !event.ctrlKey && !event.metaKey;

function listen(listeners: {
  [Name in keyof DocumentEventMap]?: (event: DocumentEventMap[Name]) => void;
}): () => void {
  const released = new AbortController();
  for (const [name, listener] of Object.entries(listeners)) {
    document.addEventListener(name, listener as EventListener, {
      capture: true,
      signal: released.signal,
    });
  }
  return () => released.abort();
}

/**
 * Keeps hardware keys going to a field, until the returned function is called. The focus leaves
 * only for a person's Tab, and the next character typed brings it back.
 */
export function holdKeyFocus(field: TextInput): () => void {
  field.focus();
  return listen({
    mousedown(event) {
      if (event.target instanceof HTMLInputElement) return;
      event.preventDefault();
      field.focus();
    },
    keydown: (event) => isCharacter(event) && field.focus(),
  });
}

/** In a browser a tapped button keeps the focus, and a scanner's Enter would press it again. */
export function shieldButtons(): () => void {
  let lastKeyAt = -Infinity;
  return listen({
    keydown(event) {
      const isSuffix =
        /^(Enter|Tab| )$/.test(event.key) && event.timeStamp - lastKeyAt <= SLOWEST_SCANNER_MS;
      if (isSuffix || isCharacter(event)) lastKeyAt = event.timeStamp;
      if (!isSuffix || event.target instanceof HTMLInputElement) return;
      event.preventDefault();
      event.stopPropagation();
    },
  });
}

/** The character that a key types, or \b for Backspace. The field does not get it. */
export function takeKey(event: TextInputKeyPressEvent): string | null {
  const press = event.nativeEvent as unknown as KeyboardEvent;
  const isEdit = isCharacter(press) || press.key === ' ' || press.key === 'Backspace';
  if (!isEdit || press.isComposing) return null;
  event.preventDefault();
  return press.key === 'Backspace' ? '\b' : press.key;
}

/** `selectTextOnFocus` is enough here. */
export function selectAll(_field: TextInput | null, _text: string): void {}

/** A browser follows the caret only for its own edits, so the keypad's would go out of view. */
export function scrollToEnd(field: TextInput | null): void {
  const input = field as unknown as HTMLInputElement | null;
  requestAnimationFrame(() => input?.scrollTo(input.scrollWidth, 0));
}
