import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';

/** Holds the screen open while `guarded`. The returned function leaves whatever the guard says. */
export function useGuardedExit(
  guarded: boolean,
  leave: () => void,
  onHeld = (): void => {},
): () => void {
  const [finished, setFinished] = useState(false);
  usePreventRemove(guarded && !finished, onHeld);

  // After the render that lifts the guard.
  useEffect(() => {
    if (finished) leave();
  }, [finished, leave]);

  return () => setFinished(true);
}
