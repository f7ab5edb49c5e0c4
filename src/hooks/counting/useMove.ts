import { useState } from 'react';

import type { Phase } from '@/core/counting/phase';
import { sameLocation, type Location } from '@/core/records/location';
import { attempt } from '@/core/storage/storageError';
import { useSingleFlight } from '@/hooks/data/useSingleFlight';
import { useStoreValue } from '@/hooks/data/useStoreValue';
import { useKeyField } from '@/hooks/input/useKeyField';
import { useStocktake } from '@/providers/StocktakeProvider';
import type { MoveCountsProps } from '@/ui/screens/MoveCounts';

import { useLocationPrompt } from './useLocationPrompt';
import { usePhase } from './usePhase';

const whileMoving = (phase: Phase): Extract<Phase, { name: 'moving' }> | null =>
  phase.name === 'moving' ? phase : null;

/** Move from here: asks where to, says what that would do, and only then does it. */
export function useMove(): MoveCountsProps | null {
  const { session, repository } = useStocktake();
  const moving = useStoreValue(usePhase(whileMoving), (now) => now);
  const [plan, setPlan] = useState<MoveCountsProps['plan']>(null);
  const [setback, setSetback] = useState<MoveCountsProps['setback']>(null);
  const { run } = useSingleFlight();
  const from = moving?.first.location ?? null;

  const preview = (to: Location): Promise<void> =>
    run(async () => {
      if (!moving) return;
      if (sameLocation(from, to)) return setSetback({ kind: 'location-unchanged' });
      const report = await attempt(() => repository.previewMove(moving.first, to));
      setSetback(report.ok ? null : { kind: 'move-failed', error: report.error });
      if (report.ok) setPlan({ from, to, report: report.value });
    });
  const chooser = useLocationPrompt(from, preview);
  const hardware = useKeyField(session.partialCode, session.takeKeys, 'held');
  const notice = useStoreValue(session.notice, (now) => now);

  return (
    moving && {
      chooser,
      plan,
      setback,
      hardware,
      notice,
      busy: moving.busy,
      onCancel: session.back,
      onMove: () =>
        run(async () => {
          const moved = plan && (await session.move(moving.first, plan.to));
          if (moved && !moved.ok) setSetback({ kind: 'move-failed', error: moved.error });
        }),
    }
  );
}
