import { useLayoutEffect, useMemo } from 'react';
import type { TextInput } from 'react-native';

import type { KeyReceiver } from '@/core/input/keys';
import { createStore, type Watchable } from '@/core/store';
import { useScreenNavigation } from '@/hooks/navigation/useScreenNavigation';
import { useStocktake } from '@/providers/StocktakeProvider';
import { bindField } from '@/services/device/fieldEvents';
import { holdKeyFocus } from '@/services/device/keyFocus';
import type { FieldBinding } from '@/ui/components/Field';

/** Rises as a held field goes. The navigator tells the one beneath only after a paint, and keys would be lost. */
const departures = createStore(0);

/**
 * Every text field in the app. Its keys, and those of a keypad that feeds it, go to the one reader,
 * and reach `receiver` as runs. Both arguments must keep their identity between renders.
 */
export function useKeyField(
  value: Watchable<string>,
  receiver: KeyReceiver,
  focus: 'held' | 'free',
): FieldBinding {
  const { keyReader: reader, clock } = useStocktake();
  const navigation = useScreenNavigation();
  const { binding, element, focused } = useMemo(() => {
    const native = { element: createStore<TextInput | null>(null), focused: createStore(false) };
    return { ...native, binding: bindField({ reader, clock, value, receiver }, native) };
  }, [reader, clock, value, receiver]);

  // In the commit that shows the field, so that no key falls between it and the last one.
  useLayoutEffect(() => {
    if (focus === 'free') return;
    let release: (() => void) | undefined;
    function holdWhileInFront(): void {
      release?.();
      const field = element.get();
      release = field && navigation.isFocused() ? holdKeyFocus(field, focused) : undefined;
    }
    holdWhileInFront();
    const stops = [
      element.subscribe(holdWhileInFront),
      departures.subscribe(holdWhileInFront),
      navigation.addListener('focus', holdWhileInFront),
      navigation.addListener('blur', holdWhileInFront),
    ];
    return () => {
      [...stops, release].forEach((stop) => stop?.());
      departures.set(departures.get() + 1);
    };
  }, [focus, element, focused, navigation]);

  return binding;
}
