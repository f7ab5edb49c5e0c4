import type { Clock } from '@/core/clock';

export interface ManualClock extends Clock {
  advance(ms: number): void;
}

/** A clock that moves only when told to, running each task at its exact time. */
export function createManualClock(): ManualClock {
  let time = 0;
  const tasks = new Set<{ due: number; run: () => void }>();
  return {
    now: () => time,
    after(ms, run) {
      const task = { due: time + ms, run };
      tasks.add(task);
      return () => void tasks.delete(task);
    },
    advance(ms) {
      const end = time + ms;
      for (;;) {
        const next = [...tasks].sort((a, b) => a.due - b.due)[0];
        if (!next || next.due > end) break;
        tasks.delete(next);
        time = next.due;
        next.run();
      }
      time = end;
    },
  };
}
