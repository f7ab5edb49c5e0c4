import { useIsFocused, useNavigation } from 'expo-router';
import { useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';

import { addedKeys } from '@/core/fieldText';
import { useStocktake } from '@/providers/StocktakeProvider';
import { FIELD_MAY_MISS_CHANGES } from '@/services/device/keyFocus';
import type { QuantityEntryProps } from '@/ui/screens/QuantityEntry';

import { useHeldFocus } from './useHeldFocus';
import { useWatched } from './useWatched';

/** The sheet follows the session's entry: it closes when that ends, and Back cancels it. */
export function useQuantityEntry(): Omit<QuantityEntryProps, 'onChangeLocation'> | null {
  const { session, keys } = useStocktake().counting;
  const navigation = useNavigation();
  const inFront = useIsFocused();
  const entry = useWatched(session.state, (state) => state.entry);
  const focus = useHeldFocus(inFront);
  const reported = useRef('');
  const closing = useRef(false);

  // The field stays until the sheet goes, to pass on any keys that come in between.
  const [shown, setShown] = useState(entry);
  if (entry && entry !== shown) setShown(entry);

  // A sheet that goes without having closed itself was dismissed with Back.
  useEffect(() => () => void (closing.current || session.cancel()), [session]);

  useEffect(() => {
    const now = session.state.get();
    if (!inFront || !now.active || now.entry || closing.current) return;
    closing.current = true;
    navigation.goBack();
  }, [entry, inFront, navigation, session]);

  useLayoutEffect(() => {
    if (inFront && entry?.lookup === 'answered') session.lookupShown();
  }, [entry, inFront, session]);

  const edit = useCallback(
    (change: (typed: string) => string) =>
      session.setTyped(change(session.state.get().entry?.typed ?? '')),
    [session],
  );

  if (!shown) return null;

  function onType(text: string): void {
    const value = (session.state.get().entry ?? shown)?.typed ?? '';
    const added = addedKeys(text, FIELD_MAY_MISS_CHANGES ? [value, reported.current] : [value]);
    reported.current = text;
    if (added === null) session.setTyped(text);
    else keys.type(added);
  }

  return {
    entry: shown,
    ...focus,
    onType,
    onEnter: keys.enter,
    onEdit: edit,
    onDone: session.save,
    onCancel: session.cancel,
    onRetryLookup: session.retryLookup,
  };
}
