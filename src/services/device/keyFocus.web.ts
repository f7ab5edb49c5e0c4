import type { TextInput } from 'react-native';

export const FIELD_MAY_MISS_CHANGES: boolean = false;

/** A Tab this soon after another key is a scanner's suffix, not a person moving on. */
const SUFFIX_MS = 500;

let lastKeyAt = -Infinity;

/**
 * Keeps hardware keys going to a field, until the returned function is called. In a browser a
 * tapped button takes the focus, and a scanner's Enter would then press it again.
 */
export function holdKeyFocus(field: TextInput): () => void {
  const released = new AbortController();
  const options = { capture: true, signal: released.signal };

  function onMouseDown(event: MouseEvent): void {
    if (event.target instanceof HTMLInputElement) return;
    event.preventDefault();
    field.focus();
  }

  function onKeyDown(event: KeyboardEvent): void {
    if (event.key === 'Tab') {
      if (event.timeStamp - lastKeyAt < SUFFIX_MS) event.preventDefault();
    } else if (/^(\S|Enter)$/.test(event.key)) {
      lastKeyAt = event.timeStamp;
      if (event.key !== 'Enter') field.focus();
    }
  }

  document.addEventListener('mousedown', onMouseDown, options);
  document.addEventListener('keydown', onKeyDown, options);
  field.focus();
  return () => released.abort();
}

/** Here the focus leaves only for a person's Tab, and the next key typed brings it back. */
export function regainKeyFocus(): void {}
