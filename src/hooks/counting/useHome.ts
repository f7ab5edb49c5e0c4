import { useQuery } from '@/hooks/data/useQuery';
import { useSetting } from '@/hooks/data/useSetting';
import { useStrayScan } from '@/hooks/input/useStrayScan';
import { useStocktake } from '@/providers/StocktakeProvider';
import type { CountRepository } from '@/repositories/countRepository';
import type { HomeProps, Overview } from '@/ui/screens/Home';

async function readOverview(repository: CountRepository): Promise<Overview> {
  const [summary, [last = null], recentPlaces] = await Promise.all([
    repository.summary('all'),
    repository.page('', 'all', 0),
    repository.recentPlaces(),
  ]);
  return { summary, last, recentPlaces };
}

export function useHome(openPrompt: () => void): HomeProps {
  const { session } = useStocktake();
  const [location] = useSetting('lastLocation');
  const [loss, setLoss] = useSetting('loss');
  const { value, failure, reload } = useQuery(readOverview);
  const { hasScanned, field } = useStrayScan();
  return {
    location,
    loss,
    overview: failure ? undefined : value,
    failed: failure !== null,
    scannedEarly: hasScanned,
    hardware: field,
    onDismissLoss: () => setLoss(null),
    onRetry: reload,
    onStart(name) {
      if (name !== undefined) session.proposeLocation(name);
      openPrompt();
    },
  };
}
