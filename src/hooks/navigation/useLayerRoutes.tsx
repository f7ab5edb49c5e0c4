import { Navigator, router } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';
import { Fragment, useEffect, useRef, useState, type ReactNode } from 'react';

import { useStocktake } from '@/providers/StocktakeProvider';

/** These routes draw their own layer, so they open at once. */
const DRAWN_BY_ROUTE = ['location', 'recent', 'move'];

/**
 * Any other change of route waits this long. The router's work then comes after the paint, and the
 * field of a prompt that has closed lives until its last keys have been heard.
 */
const ROUTE_LAG_MS = 60;

/**
 * Runs the count loop for as long as its screen is open, and keeps one route for each of its layers.
 * The system's Back takes a route off, which is only a request to the loop.
 */
export function useLayerRoutes(): ReactNode {
  const { session } = useStocktake();
  const { state, navigation, descriptors, NavigationContent } = Navigator.useContext();
  const [first] = useState(state.routes.at(-1)?.name);
  const routesWanted = useRef(0);

  useEffect(() => {
    if (first !== 'scan' && first !== 'location') return router.dismissTo('/');
    session.enter(first);
    return session.leave;
  }, [first, session]);

  useEffect(() => {
    if (state.routes.length < routesWanted.current) session.back();
    routesWanted.current = state.routes.length;
    const open = state.routes.map((route) => route.name);
    const wanted = (): string[] => session.layers.get().map((layer) => layer.name);
    let timer: ReturnType<typeof setTimeout> | undefined;

    function follow(): void {
      timer = undefined;
      if (wanted().length === 0 || String(wanted()) === String(open)) return;
      const routes = wanted().map((name) => state.routes[open.indexOf(name)] ?? { name });
      routesWanted.current = routes.length;
      // The new state runs this effect again.
      stop();
      navigation.dispatch(CommonActions.reset({ index: routes.length - 1, routes } as never));
    }

    function onChange(): void {
      if (wanted().some((name) => DRAWN_BY_ROUTE.includes(name) && !open.includes(name))) follow();
      else if (String(wanted()) !== String(open)) timer = timer ?? setTimeout(follow, ROUTE_LAG_MS);
    }

    function stop(): void {
      clearTimeout(timer);
      unsubscribe();
    }

    const unsubscribe = session.layers.subscribe(onChange);
    onChange();
    return stop;
  }, [state, navigation, session]);

  return (
    <NavigationContent>
      {state.routes.map(({ key }) => (
        <Fragment key={key}>{descriptors[key]?.render()}</Fragment>
      ))}
    </NavigationContent>
  );
}
