import { router } from 'expo-router';
import { useEffect, useMemo } from 'react';

import type { Phase } from '@/core/counting/phase';
import type { Watchable } from '@/core/store';
import { useStocktake } from '@/providers/StocktakeProvider';

function lastKnown<Part>(
  phase: Watchable<Phase>,
  pick: (phase: Phase) => Part | null,
): Watchable<Part | null> {
  let last: Part | null = null;
  return { get: () => (last = pick(phase.get()) ?? last), subscribe: phase.subscribe };
}

/**
 * What a route over the Scanner shows. It keeps its last value while the route is going, so that
 * the route's field can still pass keys on. A route that was opened cold leads to the home tab.
 */
export function usePhase<Part>(pick: (phase: Phase) => Part | null): Watchable<Part | null> {
  const { phase } = useStocktake().session;
  useEffect(() => {
    if (phase.get().name === 'closed') router.dismissTo('/');
  }, [phase]);
  return useMemo(() => lastKnown(phase, pick), [phase, pick]);
}
