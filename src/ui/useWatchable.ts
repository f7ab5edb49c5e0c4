import { useSyncExternalStore } from 'react';

import type { Watchable } from '@/core/store';

/** Renders again when a value changes, or with `pick`, only when that part of it does. */
export function useWatchable<T, Part = T>(source: Watchable<T>, pick?: (value: T) => Part): Part {
  return useSyncExternalStore(
    source.subscribe,
    () => (pick ? pick(source.get()) : source.get()) as Part,
  );
}
