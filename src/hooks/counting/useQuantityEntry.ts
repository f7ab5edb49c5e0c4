import { useEffect, useMemo, useState } from 'react';

import type { Entry } from '@/core/counting/entry';
import { entryOf } from '@/core/counting/phase';
import { partOf, type Watchable } from '@/core/store';
import { useStoreValue } from '@/hooks/data/useStoreValue';
import { useKeyField } from '@/hooks/input/useKeyField';
import { useStocktake } from '@/providers/StocktakeProvider';
import type { QuantityEntryProps } from '@/ui/screens/QuantityEntry';

import { usePhase } from './usePhase';

/** Most saves are over sooner than this, and showing the wait would only slow them. */
const NOTICEABLE_MS = 150;

const DETAILS = ['serial', 'label', 'location', 'lookup', 'refusal', 'interruption'] as const;

/** The entry as it was when its details last changed, so that a digit draws only the field. */
function detailsOf(open: Watchable<Entry | null>): Watchable<Entry | null> {
  let shown: Entry | null = null;
  return partOf(
    open,
    (entry) => (shown = DETAILS.every((key) => entry?.[key] === shown?.[key]) ? shown : entry),
  );
}

function useSlowSave(open: Watchable<Entry | null>): boolean {
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function check(): void {
      if (open.get()?.saving) return void (timer ??= setTimeout(setSlow, NOTICEABLE_MS, true));
      if (timer !== undefined) setSlow(false);
      clearTimeout(timer);
      timer = undefined;
    }
    check();
    const stop = open.subscribe(check);
    return () => {
      stop();
      clearTimeout(timer);
    };
  }, [open]);
  return isSlow;
}

export function useQuantityEntry(): QuantityEntryProps | null {
  const { session } = useStocktake();
  const open = usePhase(entryOf);
  const [typed, details] = useMemo(
    () => [partOf(open, (entry) => entry?.typed ?? ''), detailsOf(open)] as const,
    [open],
  );
  const field = useKeyField(typed, session.takeKeys, 'held');
  const entry = useStoreValue(details, (value) => value);
  const waiting = useSlowSave(open);
  const actions = useMemo(
    () => ({
      onCancel: session.back,
      onChangeLocation: session.openLocation,
      onEditBarcode: session.openTyping,
      onRetryLookup: session.retryLookup,
      onKeepEditing: session.keepEditing,
      onCountScanned: session.countScannedInstead,
    }),
    [session],
  );
  return entry && { entry, waiting, field, actions };
}
