import { useRef, useState } from 'react';

export interface SingleFlight {
  busy: boolean;
  /** Does nothing while an earlier task runs. State lags a double tap, so a ref holds the latch. */
  run(task: () => Promise<void>): Promise<void>;
}

export function useSingleFlight(): SingleFlight {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  async function run(task: () => Promise<void>): Promise<void> {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    await task().finally(() => {
      running.current = false;
      setBusy(false);
    });
  }

  return { busy, run };
}
