import { useState } from 'react';

import { checkLocation } from '@/core/location';
import { useStocktake } from '@/providers/StocktakeProvider';
import type { CountRepository } from '@/repositories/countRepository';
import type { LocationPromptProps } from '@/ui/screens/LocationPrompt';

import { useStored } from './useStored';

const readRecent = (repository: CountRepository): Promise<string[]> => repository.recentLocations();

/** `onChosen` is told whether the Scanner is already open behind the prompt. */
export function useLocationPrompt(
  onChosen: (scanning: boolean) => void,
): Omit<LocationPromptProps, 'onCancel'> {
  const { counting, settings } = useStocktake();
  const recent = useStored(readRecent);
  const [text, setText] = useState(() => {
    const { entry } = counting.session.state.get();
    return (entry ? entry.location : settings.get().lastLocation) ?? '';
  });
  const checked = checkLocation(text);

  return {
    text,
    onType: setText,
    problem: checked.ok ? null : checked.problem,
    recent: recent.value ?? [],
    onContinue(submitted) {
      const location = checkLocation(submitted);
      if (!location.ok) return;
      counting.changeLocation(location.value);
      onChosen(counting.session.state.get().active);
    },
  };
}
