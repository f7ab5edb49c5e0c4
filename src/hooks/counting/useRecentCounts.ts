import type { RecentCount } from '@/core/records/journal';
import { useQuery } from '@/hooks/data/useQuery';
import { useStocktake } from '@/providers/StocktakeProvider';
import type { CountRepository } from '@/repositories/countRepository';
import type { RecentCountsProps } from '@/ui/screens/RecentCounts';

import { useDepthOf, useNoticeIf } from './useLayer';

const readCounts = (repository: CountRepository): Promise<RecentCount[]> =>
  repository.recentCounts();

export function useRecentCounts(): RecentCountsProps {
  const { session } = useStocktake();
  const { value: counts, failure, reload } = useQuery(readCounts);
  return {
    counts,
    failed: failure !== null,
    notice: useNoticeIf(useDepthOf('recent') === 'front'),
    actions: session,
    onRetry: reload,
    onClose: () => session.back('recent'),
  };
}
