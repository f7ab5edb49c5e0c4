import { useState } from 'react';

import { DOUBLE_TAP_MS } from '@/core/input/taps';
import { useLocationFilter } from '@/hooks/data/useLocationFilter';
import { useSetting } from '@/hooks/data/useSetting';
import { useSingleFlight } from '@/hooks/data/useSingleFlight';
import { useSummary } from '@/hooks/data/useSummary';
import { useStocktake } from '@/providers/StocktakeProvider';
import { folderPicker } from '@/services/device/exportFiles';
import { exportAndShare, exportToFolder } from '@/services/export/exportCounts';
import type { ShareProps } from '@/ui/screens/Share';

export function useShare(): ShareProps {
  const stocktake = useStocktake();
  const location = useLocationFilter();
  const chosen = useSummary(location.filter);
  const all = useSummary();
  const [delimiter, onDelimiter] = useSetting('csvDelimiter');
  const [protect, onProtect] = useSetting('protectForSpreadsheets');
  const [loss, setLoss] = useSetting('loss');
  const [outcome, setOutcome] = useState<ShareProps['outcome']>(null);
  const { busy, run } = useSingleFlight();

  const exportBy = (way: typeof exportAndShare) => (): Promise<void> =>
    run(async () => {
      setOutcome(null);
      // A small export would be over, and its button live again, before a double tap has ended.
      const pause = new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_MS));
      setOutcome(await way(stocktake, location.filter));
      await pause;
    });

  return {
    summary: chosen.failure ? undefined : chosen.value,
    outOf: location.filter === 'all' ? undefined : all.value?.records,
    failed: chosen.failure !== null,
    onRetry: () => [chosen, all].forEach((query) => query.reload()),
    location,
    loss,
    onDismissLoss: () => setLoss(null),
    delimiter,
    onDelimiter,
    protect,
    onProtect,
    busy,
    outcome,
    onExport: exportBy(exportAndShare),
    onSaveToFolder: folderPicker() && exportBy(exportToFolder),
  };
}
