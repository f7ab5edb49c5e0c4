import { StackActions } from 'expo-router/react-navigation';
import { useEffect } from 'react';

import type { Phase } from '@/core/counting/phase';
import { useStocktake } from '@/providers/StocktakeProvider';

import { useScreenNavigation } from './useScreenNavigation';

/** The routes that lie over the Scanner, from the bottom up. */
function routesOf(phase: Phase): string[] {
  switch (phase.name) {
    case 'closed':
    case 'scanning':
      return [];
    case 'typing':
      return ['type-barcode'];
    case 'quantity':
      return ['quantity'];
    case 'locating':
      return phase.entry ? ['quantity', 'location'] : ['location'];
    case 'recent':
      return ['recent'];
    case 'moving':
      return ['recent', 'move'];
  }
}

/**
 * Runs the session for as long as the Scanner is open, and keeps the routes over it in step with
 * the phase. Nothing else opens or closes them: the system's Back is only a request to the session.
 */
export function usePhaseRoutes(): void {
  const { session } = useStocktake();
  const navigation = useScreenNavigation();

  useEffect(() => {
    let raised = 0;

    function present(): string[] | null {
      // `getState` can be as old as the last render. A dispatch is given the latest, and may do nothing.
      let names: string[] = [];
      navigation.dispatch((state) => {
        names = state.routes.map((route) => route.name);
        return undefined as never;
      });
      return names.includes('scan') ? names.slice(names.indexOf('scan') + 1) : null;
    }

    function follow(): void {
      const open = present();
      if (!open) return;
      const wanted = routesOf(session.phase.get());
      raised = wanted.length;
      const kept = open.filter((name, i) => name === wanted[i]).length;
      const [next, ...above] = wanted.slice(kept);
      const replacing = next !== undefined && open.length > kept;
      const surplus = open.length - kept - Number(replacing);
      if (surplus > 0) navigation.dispatch(StackActions.pop(surplus));
      if (next) navigation.dispatch(StackActions[replacing ? 'replace' : 'push'](next));
      for (const name of above) navigation.dispatch(StackActions.push(name));
    }

    session.enter();
    const stops = [
      session.phase.subscribe(follow),
      navigation.addListener('state', () => {
        if ((present()?.length ?? Infinity) < raised) session.back();
        follow();
      }),
    ];
    return () => {
      stops.forEach((stop) => stop());
      session.leave();
    };
  }, [navigation, session]);
}
