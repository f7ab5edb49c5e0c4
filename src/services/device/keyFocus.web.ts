import type { TextInput, TextInputKeyPressEvent, TextInputProps } from 'react-native';

import { PAUSE_MS } from '@/core/input/keys';

export const FIELD_MAY_MISS_TEXT: boolean = false;
/** A browser stamps a change when it gets round to it. Only the key press before has the true time. */
export const CHANGE_IS_STAMPED_LATE: boolean = true;
export const NEEDS_TAB_STOP: boolean = false;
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
      const isSuffix = /^(Enter|Tab| )$/.test(event.key) && event.timeStamp - lastKeyAt <= PAUSE_MS;
      if (isSuffix || isCharacter(event)) lastKeyAt = event.timeStamp;
      if (!isSuffix || event.target instanceof HTMLInputElement) return;
      event.preventDefault();
      event.stopPropagation();
    },
  });
}

/** Takes a key's character before the browser spends an edit, a layout and a paint on it. */
export function takeCharacter(event: TextInputKeyPressEvent): string | null {
  const key = event.nativeEvent as unknown as KeyboardEvent;
  if (!isCharacter(key) || key.isComposing) return null;
  event.preventDefault();
  return key.key;
}

/** A browser follows the caret only for its own edits, so the keypad's would go out of view. */
export function scrollToEnd(field: TextInput | null): void {
  const input = field as unknown as HTMLInputElement | null;
  requestAnimationFrame(() => input?.scrollTo(input.scrollWidth, 0));
}
