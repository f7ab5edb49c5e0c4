import { useState } from 'react';

import { CLEAR_WORD } from '@/core/storage/clearWord';
import { useSingleFlight } from '@/hooks/data/useSingleFlight';
import { useStoreValue } from '@/hooks/data/useStoreValue';
import { useSummary } from '@/hooks/data/useSummary';
import { useTextField } from '@/hooks/input/useTextField';
import { useGuardedExit } from '@/hooks/navigation/useGuardedExit';
import { useStocktake } from '@/providers/StocktakeProvider';
import { clearAllData } from '@/services/storage/clearAllData';
import type { ClearAllProps } from '@/ui/screens/ClearAll';

export function useClearAll(leave: () => void): ClearAllProps {
  const stocktake = useStocktake();
  const summary = useSummary();
  const [outcome, setOutcome] = useState<ClearAllProps['outcome']>(null);
  const { busy, run } = useSingleFlight();
  const finish = useGuardedExit(busy, leave);

  const { binding } = useTextField({
    focus: 'held',
    onSubmit: (typed) =>
      run(async () => {
        if (typed !== CLEAR_WORD) return;
        setOutcome(null);
        const ended = await clearAllData(stocktake);
        if (ended.status === 'cleared') finish();
        else setOutcome(ended);
      }),
  });

  return {
    records: summary.value?.records,
    field: binding,
    typed: useStoreValue(binding.text, (text) => text),
    busy,
    outcome,
    onCancel: () => run(async () => finish()),
  };
}
