import { useStocktake } from '@/providers/StocktakeProvider';
import type { MoveCountsProps } from '@/ui/screens/MoveCounts';
import { useWatchable } from '@/ui/useWatchable';

import { useLayer, useNoticeIf } from './useLayer';

export function useMove(): MoveCountsProps | undefined {
  const { session } = useStocktake();
  const plan = useLayer('move');
  const notice = useNoticeIf(plan !== undefined);
  const busy = useWatchable(session.writing) === 'slowly';
  return (
    plan && { ...plan, notice, busy, onMove: session.move, onCancel: () => session.back('move') }
  );
}
