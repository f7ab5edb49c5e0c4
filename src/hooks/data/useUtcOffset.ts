import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function onReturn(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Changes with the time zone, so that times which are already drawn are drawn again. */
export function useUtcOffset(): number {
  return useSyncExternalStore(onReturn, () => new Date().getTimezoneOffset());
}
