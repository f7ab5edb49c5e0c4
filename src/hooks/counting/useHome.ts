import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { isScan, type KeyRun } from '@/core/input/keys';
import { createStore } from '@/core/store';
import { useQuery } from '@/hooks/data/useQuery';
import { useSetting } from '@/hooks/data/useStoreValue';
import { useUtcOffset } from '@/hooks/data/useUtcOffset';
import { useKeyField } from '@/hooks/input/useKeyField';
import { useStocktake } from '@/providers/StocktakeProvider';
import type { CountRepository } from '@/repositories/countRepository';
import type { HomeProps, Overview } from '@/ui/screens/Home';

const NO_TEXT = createStore('');

async function readOverview(repository: CountRepository): Promise<Overview> {
  const [summary, last] = await Promise.all([repository.summary('all'), repository.lastCount()]);
  return { summary, last: last?.record ?? null };
}

export function useHome(): Omit<HomeProps, 'onStart'> {
  const { session } = useStocktake();
  const [location] = useSetting('lastLocation');
  const { value, failure, reload } = useQuery(readOverview);
  const [scannedEarly, setScannedEarly] = useState(false);
  useUtcOffset();
  useFocusEffect(useCallback(() => () => setScannedEarly(false), []));

  const onKeys = useCallback(
    (run: KeyRun) => {
      if (!isScan(run, 'scanner')) return;
      session.vibrate('warning');
      setScannedEarly(true);
    },
    [session],
  );

  return {
    location,
    overview: failure ? undefined : value,
    failed: failure !== null,
    scannedEarly,
    hardware: useKeyField(NO_TEXT, onKeys, 'held'),
    onRetry: reload,
  };
}
