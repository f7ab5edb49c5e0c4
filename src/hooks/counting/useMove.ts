import type { Layer } from '@/core/counting/layers';
import { useStocktake } from '@/providers/StocktakeProvider';
import type { MoveCountsProps } from '@/ui/screens/MoveCounts';
import { useWatchable } from '@/ui/useWatchable';

import { useNoticeIf } from './useLayer';

export function useMove({ moves, to }: Layer<'move'>): MoveCountsProps {
  const { session } = useStocktake();
  return {
    moves,
    to,
    notice: useNoticeIf(true),
    busy: useWatchable(session.writing) === 'slowly',
    onMove: session.move,
    onCancel: () => session.back('move'),
  };
}
