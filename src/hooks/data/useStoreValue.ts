import { useCallback, useSyncExternalStore } from 'react';

import type { Settings } from '@/core/storage/settings';
import type { Watchable } from '@/core/store';
import { useStocktake } from '@/providers/StocktakeProvider';

/** Renders again only when the picked part changes. */
export function useStoreValue<T, Part>(source: Watchable<T>, pick: (value: T) => Part): Part {
  return useSyncExternalStore(source.subscribe, () => pick(source.get()));
}

export function useSetting<Name extends keyof Settings>(
  name: Name,
): [Settings[Name], (value: Settings[Name]) => void] {
  const { settings } = useStocktake();
  const value = useStoreValue(settings, (all) => all[name]);
  const change = useCallback(
    (next: Settings[Name]) => void settings.change({ [name]: next }),
    [settings, name],
  );
  return [value, change];
}
