import { router } from 'expo-router';
import { useCallback, useRef } from 'react';

import { useScreenNavigation } from './useScreenNavigation';

/**
 * Leaves this screen once: two presses can land before it has gone, and the second must not close
 * the screen behind it. With no `way`, it goes back.
 */
export function useLeave(): (way?: () => void) => void {
  const navigation = useScreenNavigation();
  const left = useRef(false);
  return useCallback(
    (way) => {
      if (left.current) return;
      left.current = true;
      if (way) way();
      else if (navigation.canGoBack()) navigation.goBack();
      else router.replace('/');
    },
    [navigation],
  );
}
