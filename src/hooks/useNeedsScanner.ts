import { router } from 'expo-router';
import { useEffect } from 'react';

import { useStocktake } from '@/providers/StocktakeProvider';

/** Sends a route that makes sense only over the Scanner to the home tab, if it was opened cold. */
export function useNeedsScanner(): void {
  const { session } = useStocktake().counting;
  useEffect(() => {
    if (!session.state.get().active) router.dismissTo('/');
  }, [session]);
}
