import { NavigationContext, type NavigationProp } from 'expo-router/react-navigation';
import { use } from 'react';

/** Unlike the router's `useNavigation`, this does not draw the screen again at every change of route. */
export function useScreenNavigation(): NavigationProp<Record<string, undefined>> {
  const navigation = use(NavigationContext);
  if (!navigation) throw new Error('useScreenNavigation needs a route around it');
  return navigation as NavigationProp<Record<string, undefined>>;
}
