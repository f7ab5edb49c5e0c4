import { router, useNavigation } from 'expo-router';
import { useRef } from 'react';

/**
 * Leaves this screen once: a double tap must not also close the screen behind it. With no `way`,
 * it goes back.
 */
export function useLeave(): (way?: () => void) => void {
  const navigation = useNavigation();
  const left = useRef(false);
  return (way) => {
    if (left.current) return;
    left.current = true;
    if (way) way();
    else if (navigation.canGoBack()) navigation.goBack();
    else router.replace('/');
  };
}
