import { useSyncExternalStore } from 'react';

import type { Watchable } from '@/core/store';

/** For a prop that changes with every key or item: only the part that shows it is drawn again. */
export function useWatchable<T>(source: Watchable<T>): T {
  return useSyncExternalStore(source.subscribe, source.get);
}
