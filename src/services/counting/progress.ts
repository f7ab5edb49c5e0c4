import type { Progress } from '@/core/counting/phase';
import type { RecentCount } from '@/core/records/journal';
import { sameLocation } from '@/core/records/location';
import { attempt } from '@/core/storage/storageError';
import { createStore, type Watchable } from '@/core/store';
import type { SaveReceipt } from '@/repositories/countRepository';

import type { SessionParts } from './parts';

/** The last line and the location's tally. A save brings both, so it costs no further read. */
export interface ProgressTracker {
  progress: Watchable<Progress>;
  reset(): void;
  reload(): Promise<void>;
  noteSave(receipt: SaveReceipt): void;
  undo(line: RecentCount): Promise<void>;
}

const UNKNOWN: Progress = { last: null, undone: null, tally: null, justSaved: null };

export function trackProgress({
  repository,
  settings,
  phase,
  tell,
  warn,
}: SessionParts): ProgressTracker {
  const progress = createStore(UNKNOWN);
  const update = (change: Partial<Progress>): void =>
    progress.set({ ...progress.get(), ...change });
  const undoing = new Set<number>();

  /** Storage answers in order, so a later save's receipt always lands after this. */
  async function reload(): Promise<void> {
    const [tally, last] = await Promise.all([
      attempt(() => repository.tally(settings.get().lastLocation)),
      attempt(repository.lastCount),
    ]);
    update({ tally: tally.ok ? tally.value : null, last: last.ok ? last.value : null });
  }

  return {
    progress,
    reload,
    reset: () => progress.set(UNKNOWN),
    noteSave({ line, tally }) {
      const { record } = line;
      const isHere = sameLocation(line.location, settings.get().lastLocation);
      update({ last: { record, line }, undone: null, justSaved: record, ...(isHere && { tally }) });
    },
    async undo(line) {
      if (undoing.has(line.seq)) return;
      undoing.add(line.seq);
      const outcome = await attempt(() => repository.undo(line));
      undoing.delete(line.seq);
      if (!outcome.ok) return warn({ kind: 'undo-failed', error: outcome.error });
      if (outcome.value.status === 'too-late') {
        warn({ kind: 'undo-too-late' });
      } else {
        const undone = { record: line.record, restored: outcome.value.restored };
        const isListed = phase.get().name === 'recent';
        update({ undone: isListed ? null : undone, justSaved: null });
        tell(isListed ? { kind: 'undone', ...undone } : null);
      }
      await reload();
    },
  };
}
