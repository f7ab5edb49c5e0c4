import type { Settings } from '@/core/storage/settings';
import { useStocktake } from '@/providers/StocktakeProvider';
import { useWatchable } from '@/ui/useWatchable';

export function useSetting<Name extends keyof Settings>(
  name: Name,
): [Settings[Name], (value: Settings[Name]) => void] {
  const { settings } = useStocktake();
  const value = useWatchable(settings, (all) => all[name]);
  return [value, (next) => void settings.change({ [name]: next })];
}
