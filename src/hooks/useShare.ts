import { useState } from 'react';

import { useStocktake } from '@/providers/StocktakeProvider';
import { exportAndShare, type ExportOutcome } from '@/services/handover';
import type { ShareProps } from '@/ui/screens/Share';

import { useLocationFilter } from './useLocationFilter';
import { useSingleFlight } from './useSingleFlight';
import { useSummary } from './useSummary';
import { useSetting } from './useWatched';

/** A small export is over before the second tap of a double tap lands. */
const DOUBLE_TAP_MS = 400;

export function useShare(): ShareProps {
  const stocktake = useStocktake();
  const location = useLocationFilter();
  const summary = useSummary(location.filter);
  const [delimiter, onDelimiter] = useSetting('csvDelimiter');
  const [protect, onProtect] = useSetting('protectForSpreadsheets');
  const [outcome, setOutcome] = useState<ExportOutcome | null>(null);
  const { busy, run } = useSingleFlight();

  const onExport = (): Promise<void> =>
    run(async () => {
      setOutcome(null);
      const pause = new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_MS));
      setOutcome(await exportAndShare(stocktake, location.filter));
      await pause;
    });

  return {
    records: summary.value?.records,
    failed: summary.failed,
    onRetry: summary.retry,
    location,
    delimiter,
    onDelimiter,
    protect,
    onProtect,
    busy,
    failure: outcome === 'shared' ? null : outcome,
    onExport,
  };
}
