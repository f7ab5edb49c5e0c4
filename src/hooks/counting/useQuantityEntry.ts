import { useMemo } from 'react';

import { entryOf } from '@/core/phase';
import { partOf } from '@/core/store';
import { useStoreValue } from '@/hooks/data/useStoreValue';
import { useKeyField } from '@/hooks/input/useKeyField';
import { useStocktake } from '@/providers/StocktakeProvider';
import type { QuantityEntryProps } from '@/ui/screens/QuantityEntry';

import { usePhase } from './usePhase';

export function useQuantityEntry(): QuantityEntryProps | null {
  const { session } = useStocktake();
  const open = usePhase(entryOf);
  const typed = useMemo(() => partOf(open, (entry) => entry?.typed ?? ''), [open]);
  const field = useKeyField(typed, session.takeKeys, 'held');
  const entry = useStoreValue(open, (value) => value);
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
  return entry && { entry, field, actions };
}
