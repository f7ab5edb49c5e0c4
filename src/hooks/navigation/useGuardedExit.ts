import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useState } from 'react';

import { holdBrowserBack } from '@/services/device/browserBack';

import { useScreenNavigation } from './useScreenNavigation';

/** Holds the screen open while `guarded`. The returned function leaves whatever the guard says. */
export function useGuardedExit(
  guarded: boolean,
  leave: () => void,
  onHeld = (): void => {},
): () => void {
  const [finished, setFinished] = useState(false);
  const holds = guarded && !finished;
  usePreventRemove(holds, onHeld);

  const onBrowserBack = useEffectEvent(onHeld);
  useEffect(() => (holds ? holdBrowserBack(() => onBrowserBack()) : undefined), [holds]);

  // On iOS, a dialog that opens while a swipe back is being cancelled can freeze the app.
  const navigation = useScreenNavigation();
  useEffect(() => navigation.setOptions({ gestureEnabled: !guarded }), [navigation, guarded]);

  // After the render that lifts the guard.
  useEffect(() => {
    if (finished) leave();
  }, [finished, leave]);

  return () => setFinished(true);
}
