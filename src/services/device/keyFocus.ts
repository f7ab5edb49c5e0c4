import { AppState, type TextInput } from 'react-native';

/** A phone drops a change of a field's text if a key press is on its way at that moment. */
export const FIELD_MAY_MISS_CHANGES: boolean = true;

/** Keeps hardware keys going to a field, until the returned function is called. */
export function holdKeyFocus(field: TextInput): () => void {
  field.focus();
  const subscription = AppState.addEventListener('change', (status) => {
    if (status === 'active') field.focus();
  });
  return () => subscription.remove();
}

/** On a phone, a scanner's Tab suffix moves the focus, and cannot be stopped beforehand. */
export function regainKeyFocus(field: TextInput): void {
  field.focus();
}
