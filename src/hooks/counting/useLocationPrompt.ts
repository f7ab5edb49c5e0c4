import { useState } from 'react';

import {
  checkLocation,
  doubtAboutLocation,
  nextInSeries,
  sameLocation,
  type Location,
} from '@/core/records/location';
import { useQuery } from '@/hooks/data/useQuery';
import { useTextField } from '@/hooks/input/useTextField';
import { useStocktake } from '@/providers/StocktakeProvider';
import type { CountRepository } from '@/repositories/countRepository';
import type { LocationChooser } from '@/ui/screens/LocationPrompt';

const readRecent = (repository: CountRepository): Promise<string[]> => repository.recentLocations();

/** Asks for a location, starting from `from`. */
export function useLocationPrompt(
  from: Location,
  onChosen: (location: Location) => void,
): LocationChooser {
  const { session } = useStocktake();
  const recent = useQuery(readRecent).value ?? [];
  /** The text that Continue was refused for. */
  const [doubted, setDoubted] = useState<string | null>(null);

  function choose(text: string): void {
    const location = checkLocation(text);
    if (location.ok) onChosen(location.value);
  }

  const { binding, text } = useTextField({
    initial: from ?? '',
    focus: 'held',
    onSubmit(typed) {
      const isKnown = [from, ...recent].some((name) => sameLocation(name, typed));
      if (isKnown || !checkLocation(typed).ok || !doubtAboutLocation(typed)) return choose(typed);
      session.vibrate('warning');
      setDoubted(typed);
    },
  });
  const checked = checkLocation(text);
  const next = nextInSeries(from ?? recent[0] ?? '');

  return {
    field: binding,
    problem: checked.ok ? null : checked.problem,
    doubt: doubted === text ? doubtAboutLocation(text) : null,
    next,
    recent: recent.filter((name) => next === null || !sameLocation(name, next)),
    onChoose: choose,
    onUseAnyway: () => choose(text),
  };
}
