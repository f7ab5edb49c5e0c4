import type { TextInput, TextInputKeyPressEvent, TextInputProps } from 'react-native';

export const IS_NATIVE_FIELD: boolean = false;
export const NO_SYSTEM_KEYBOARD: TextInputProps = { inputMode: 'none' };

const isCharacter = (event: KeyboardEvent): boolean =>
  /^\S$/u.test(event.key) && !event.ctrlKey && !event.metaKey;

/**
 * Keeps hardware keys going to a field, until the returned function is called. The focus leaves
 * only for a person's Tab, and the next character typed brings it back.
 */
export function holdKeyFocus(field: TextInput): () => void {
  const released = new AbortController();
  const options = { capture: true, signal: released.signal };

  function keepOnClick(event: MouseEvent): void {
    if (event.target instanceof HTMLInputElement) return;
    event.preventDefault();
    field.focus();
  }

  field.focus();
  document.addEventListener('mousedown', keepOnClick, options);
  document.addEventListener('keydown', (event) => isCharacter(event) && field.focus(), options);
  return () => released.abort();
}

/** The character that a key types, or \b for Backspace. The field does not get it. */
export function takeKey(event: TextInputKeyPressEvent): string | null {
  const press = event.nativeEvent as unknown as KeyboardEvent;
  const isEdit = isCharacter(press) || press.key === ' ' || press.key === 'Backspace';
  if (!isEdit || press.isComposing) return null;
  event.preventDefault();
  return press.key === 'Backspace' ? '\b' : press.key;
}

export function selectAll(field: TextInput | null): void {
  (field as unknown as HTMLInputElement | null)?.select();
}

/** A browser follows the caret only for its own edits, so the keypad's would go out of view. */
export function scrollToEnd(field: TextInput | null): void {
  const input = field as unknown as HTMLInputElement | null;
  requestAnimationFrame(() => input?.scrollTo(input.scrollWidth, 0));
}
