import { useCallback } from 'react';

import type { Phase } from '@/core/counting/phase';
import { originOf, type RecentCount } from '@/core/records/journal';
import { useQuery } from '@/hooks/data/useQuery';
import { useStoreValue } from '@/hooks/data/useStoreValue';
import { useKeyField } from '@/hooks/input/useKeyField';
import { useStocktake } from '@/providers/StocktakeProvider';
import type { CountRepository } from '@/repositories/countRepository';
import type { RecentCountsProps } from '@/ui/screens/RecentCounts';

import { usePhase } from './usePhase';

const readLines = (repository: CountRepository): Promise<RecentCount[]> =>
  repository.recentCounts();
const nameOf = (phase: Phase): Phase['name'] => phase.name;

export function useRecentCounts(): RecentCountsProps {
  const { session } = useStocktake();
  const { value: lines, failure, reload } = useQuery(readLines);
  usePhase(nameOf);
  return {
    lines,
    failed: failure !== null,
    notice: useStoreValue(session.notice, (notice) => notice),
    hardware: useKeyField(session.partialCode, session.takeKeys, 'held'),
    onCountAgain: useCallback(
      ({ record }: RecentCount) => session.countAgain(record, originOf(record, lines ?? [])),
      [session, lines],
    ),
    onUndo: session.undo,
    onMove: session.openMove,
    onRetry: reload,
    onClose: session.back,
  };
}
