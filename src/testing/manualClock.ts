import type { Clock } from '@/core/clock';

export interface ManualClock extends Clock {
  advance(ms: number): void;
  /** Runs the next task that is due by then. If there is none, it moves to that time and gives false. */
  runNextBy(time: number): boolean;
}

/** A clock that moves only when told to, running each task at its exact time. */
export function createManualClock(): ManualClock {
  let time = 0;
  const tasks = new Set<{ due: number; run: () => void }>();

  function runNextBy(end: number): boolean {
    const [next] = [...tasks].filter(({ due }) => due <= end).sort((a, b) => a.due - b.due);
    time = next?.due ?? end;
    if (!next) return false;
    tasks.delete(next);
    next.run();
    return true;
  }

  return {
    now: () => time,
    runNextBy,
    after(ms, run) {
      const task = { due: time + ms, run };
      tasks.add(task);
      return () => void tasks.delete(task);
    },
    advance(ms) {
      const end = time + ms;
      while (runNextBy(end));
    },
  };
}
