import { SCANNER } from '@/core/counting/layers';
import type { RecentCount } from '@/core/records/journal';

import type { Loop } from './loop';
import type { Places } from './places';
import type { ProgressTracker } from './progress';

export interface Mending {
  undo(count: RecentCount): Promise<void>;
  redo(count: RecentCount): Promise<void>;
  /** Makes the move that is being asked about. */
  move(): Promise<void>;
}

export function createMending(loop: Loop, places: Places, progress: ProgressTracker): Mending {
  const { repository } = loop;

  async function undoOrRedo(way: 'undo' | 'redo', count: RecentCount): Promise<void> {
    const outcome = await loop.write(() => repository[way](count));
    if (!outcome.ok) return loop.warn({ kind: `${way}-failed`, error: outcome.error });
    if (!outcome.value) return loop.warn({ kind: 'changed-since' });
    loop.vibrate('changed');
    loop.tell(null);
    progress.note(outcome.value, 'mended');
    await places.follow(count, outcome.value.count.shown.location);
  }

  return {
    undo: (count) => undoOrRedo('undo', count),
    redo: (count) => undoOrRedo('redo', count),
    async move() {
      const plan = loop.inFront('move');
      if (!plan) return;
      const { to } = plan;
      const oldestFirst = plan.moves.map(({ count }) => count).reverse();
      const moved = await loop.write(() => repository.move(oldestFirst, to));
      if (!moved.ok) return loop.warn({ kind: 'move-failed', error: moved.error });
      moved.value.forEach((receipt) => progress.note(receipt, 'mended'));
      if (loop.inFront('move')) loop.show(SCANNER);
      loop.tell({ kind: 'moved', counts: moved.value.length, to });
      if (oldestFirst[0]) await places.follow(oldestFirst[0], to);
    },
  };
}
