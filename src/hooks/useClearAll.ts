import { useState } from 'react';

import { CLEAR_WORD } from '@/core/record';
import { useStocktake } from '@/providers/StocktakeProvider';
import { clearAllData } from '@/services/handover';
import type { ClearAllProps } from '@/ui/screens/ClearAll';

import { useSingleFlight } from './useSingleFlight';
import { useSummary } from './useSummary';

export function useClearAll(onCleared: () => void): Omit<ClearAllProps, 'onCancel'> {
  const stocktake = useStocktake();
  const summary = useSummary();
  const [typed, setTyped] = useState('');
  const [failure, setFailure] = useState<ClearAllProps['failure']>(null);
  const { busy, run } = useSingleFlight();
  const confirmed = typed === CLEAR_WORD;

  return {
    records: summary.value?.records,
    typed,
    onType: setTyped,
    confirmed,
    busy,
    failure,
    onClear: () =>
      run(async () => {
        if (!confirmed) return;
        setFailure(null);
        const outcome = await clearAllData(stocktake);
        if (outcome === 'cleared') onCleared();
        else setFailure(outcome);
      }),
  };
}
