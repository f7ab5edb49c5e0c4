import type { Progress } from '@/core/counting/progress';
import { sameLocation } from '@/core/records/location';
import type { Place } from '@/core/records/totals';
import { attempt } from '@/core/storage/storageError';
import { createStore, type Watchable } from '@/core/store';
import type { Receipt } from '@/repositories/countRepository';

import type { Loop } from './loop';

/** The last count and the location's tally. A write brings both, so it costs no further read. */
export interface ProgressTracker extends Watchable<Progress> {
  /** Forgets everything, and reads the last count again. */
  restart(): Promise<void>;
  notePlace(place: Place): void;
  note(receipt: Receipt, kind: 'saved' | 'mended'): void;
}

const UNKNOWN: Progress = { last: null, tally: null, justSaved: null };

export function trackProgress({ repository, settings }: Loop): ProgressTracker {
  const progress = createStore(UNKNOWN);
  const update = (change: Partial<Progress>): void =>
    progress.set({ ...progress.get(), ...change });

  function notePlace({ name, ...tally }: Place): void {
    if (sameLocation(name, settings.get().lastLocation)) update({ tally });
  }

  return {
    ...progress,
    notePlace,
    async restart() {
      progress.set(UNKNOWN);
      // Storage answers in order, so a later write's receipt always lands after this.
      const last = await attempt(repository.lastCount);
      if (last.ok) update({ last: last.value });
    },
    note({ count, places }, kind) {
      places.forEach(notePlace);
      update({ last: count, justSaved: kind === 'saved' ? count : null });
    },
  };
}
