import { useState } from 'react';

import { matchOfClearWord } from '@/core/storage/clearWord';
import { useSingleFlight } from '@/hooks/data/useSingleFlight';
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

  // While it works, the question goes on naming the records that it was asked about.
  const [records, setRecords] = useState<number>();
  if (records === undefined && summary.value) setRecords(summary.value.records);

  const { text, binding } = useTextField({ onEnter: clear });

  function clear(typed: string): void {
    if (matchOfClearWord(typed) !== 'whole') return;
    void run(async () => {
      setOutcome(null);
      const ended = await clearAllData(stocktake);
      if (ended.status === 'cleared') finish();
      else setOutcome(ended);
    });
  }

  return {
    records,
    field: binding,
    match: matchOfClearWord(text),
    onClear: () => clear(text),
    busy,
    outcome,
    onCancel: () => run(async () => finish()),
  };
}
