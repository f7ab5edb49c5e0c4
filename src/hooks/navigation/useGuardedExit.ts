import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';

import { useScreenNavigation } from './useScreenNavigation';

/** Holds the screen open while `guarded`. The returned function leaves whatever the guard says. */
export function useGuardedExit(
  guarded: boolean,
  leave: () => void,
  onHeld = (): void => {},
): () => void {
  const [finished, setFinished] = useState(false);
  usePreventRemove(guarded && !finished, onHeld);

  // On iOS, a dialog that opens while a swipe back is being cancelled can freeze the app.
  const navigation = useScreenNavigation();
  useEffect(() => navigation.setOptions({ gestureEnabled: !guarded }), [navigation, guarded]);

  // After the render that lifts the guard.
  useEffect(() => {
    if (finished) leave();
  }, [finished, leave]);

  return () => setFinished(true);
}
