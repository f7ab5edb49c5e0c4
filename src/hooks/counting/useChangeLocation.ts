import { useState } from 'react';

import { entryOf } from '@/core/counting/phase';
import { useStocktake } from '@/providers/StocktakeProvider';
import type { LocationPromptProps } from '@/ui/screens/LocationPrompt';

import { useLocationPrompt } from './useLocationPrompt';

interface Exits {
  onStart(): void;
  onLeave(): void;
}

/** Over the Scanner the session closes the prompt. Before the Scanner is open, `exits` do. */
export function useChangeLocation(exits: Exits): LocationPromptProps {
  const { session, settings } = useStocktake();
  const [{ from, isStarting }] = useState(() => {
    const phase = session.phase.get();
    const entry = entryOf(phase);
    return {
      from: entry ? entry.location : settings.get().lastLocation,
      isStarting: phase.name === 'closed',
    };
  });
  const chooser = useLocationPrompt(from, (location) => {
    session.chooseLocation(location);
    if (isStarting) exits.onStart();
  });
  return { chooser, purpose: 'count', onCancel: isStarting ? exits.onLeave : session.back };
}
