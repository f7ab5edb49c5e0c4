import { useIsFocused } from 'expo-router';

import { useQuery } from '@/hooks/data/useQuery';
import { useSetting } from '@/hooks/data/useSetting';
import { useKeyField } from '@/hooks/input/useKeyField';
import { useStocktake } from '@/providers/StocktakeProvider';
import type { CountRepository } from '@/repositories/countRepository';
import type { HomeProps, Overview } from '@/ui/screens/Home';
import { useWatchable } from '@/ui/useWatchable';

async function readOverview(repository: CountRepository): Promise<Overview> {
  const [summary, [last = null]] = await Promise.all([
    repository.summary('all'),
    repository.page('', 'all', 0),
  ]);
  return { summary, last };
}

export function useHome(): Omit<HomeProps, 'onStart'> {
  const { session } = useStocktake();
  const [location] = useSetting('lastLocation');
  const [loss] = useSetting('loss');
  const { value, failure, reload } = useQuery(readOverview);
  return {
    location,
    loss,
    overview: failure ? undefined : value,
    failed: failure !== null,
    scannedEarly: useWatchable(session.notice, (notice) => notice?.kind === 'not-started'),
    hardware: useKeyField(session.keys, useIsFocused() ? 'held' : 'free'),
    onRetry: reload,
  };
}
