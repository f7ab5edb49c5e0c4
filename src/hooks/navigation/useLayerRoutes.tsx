import { Navigator, router } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';
import { Fragment, useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';

import type { Layer } from '@/core/counting/layers';
import { useStocktake } from '@/providers/StocktakeProvider';

import { useLeave } from './useLeave';

/** These routes draw their own layer, so they open at once. */
const DRAWN_BY_ROUTE = ['location', 'recent', 'move'];

/**
 * Any other change of route waits this long. The router's work then comes after the paint, and the
 * field of a prompt that has closed lives until its last keys have been heard.
 */
const ROUTE_LAG_MS = 150;

/**
 * Always two: the layer in front, and one for Back to fall onto. So an item adds nothing to a
 * browser's history, where going back takes time and can cross with the next scan.
 */
function routesFor(layers: Layer[]): string[] {
  const names = layers.map((layer) => layer.name);
  const front = names.pop();
  return front ? [names.includes('recent') ? 'recent' : 'scan', front] : [];
}

let routesMade = 0;
const newRoute = (name: string): { name: string; key: string } => ({
  name,
  key: `${name}-${++routesMade}`,
});

/**
 * Runs the count loop for as long as its screen is open, and keeps the routes in step with it. The
 * system's Back takes a route off, which is only a request to the loop.
 */
export function useLayerRoutes(): ReactNode {
  const { session } = useStocktake();
  const leave = useEffectEvent(useLeave());
  const { state, navigation, descriptors, NavigationContent } = Navigator.useContext();
  const [first] = useState(state.routes.at(-1)?.name);
  const routesBefore = useRef(0);

  useEffect(() => {
    if (first !== 'scan' && first !== 'location') return router.dismissTo('/');
    session.enter(first);
    return session.leave;
  }, [first, session]);

  useEffect(() => {
    const wentBack = state.routes.length < routesBefore.current;
    routesBefore.current = state.routes.length;
    if (wentBack && session.layers.get().length === 1) return leave();

    const open = state.routes.map((route) => route.name);
    const wanted = (): string[] => routesFor(session.layers.get());
    const isInStep = (): boolean => wanted().every((name, i) => name === open[i]);
    let timer: ReturnType<typeof setTimeout> | undefined;

    function follow(): void {
      timer = undefined;
      if (isInStep()) return;
      // A route that stays keeps what it drew: Recent counts its place in the list, a prompt its field.
      const unused = new Map(state.routes.map((route) => [route.name, route]));
      const routes = wanted().map((name) => {
        const route = unused.get(name) ?? newRoute(name);
        unused.delete(name);
        return route;
      });
      // The new state runs this effect again.
      stop();
      navigation.dispatch(CommonActions.reset({ ...state, index: 1, routes } as never));
    }

    function onChange(): void {
      const opensDrawn = wanted().some(
        (name) => DRAWN_BY_ROUTE.includes(name) && !open.includes(name),
      );
      if (opensDrawn) follow();
      else if (!isInStep()) timer = timer ?? setTimeout(follow, ROUTE_LAG_MS);
    }

    function stop(): void {
      clearTimeout(timer);
      unsubscribe();
    }

    const unsubscribe = session.layers.subscribe(onChange);
    // The router must first have seen the route go, or it adds no history entry for the next.
    if (wentBack) timer = setTimeout(() => [session.back, follow].forEach((step) => step()));
    else onChange();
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
