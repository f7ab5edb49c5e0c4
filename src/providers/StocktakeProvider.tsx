import { createContext, use, useEffect, useState, type ReactNode } from 'react';

import { entriesIn } from '@/core/counting/layers';
import type { RescueReport, Unsaved } from '@/core/storage/outcomes';
import { attempt, type StorageError } from '@/core/storage/storageError';
import { loadDecoder } from '@/services/device/camera/CameraFeed';
import { shieldButtons } from '@/services/device/keyFocus';
import { openStocktake, rescueStocktake, type Stocktake } from '@/services/stocktake';
import { startUpkeep } from '@/services/storage/upkeep';
import { TapGateContext } from '@/ui/components/Touchable';
import { Damaged, Opening, OpeningFailed, Rescued } from '@/ui/screens/Opening';

type Gate =
  | { status: 'opening' | 'rescuing' }
  | { status: 'ready'; stocktake: Stocktake }
  | { status: 'failed' | 'rescue-failed'; error: StorageError }
  | { status: 'rescued'; report: RescueReport };

const StocktakeContext = createContext<Stocktake | null>(null);

export function useStocktake(): Stocktake {
  const stocktake = use(StocktakeContext);
  if (!stocktake) throw new Error('useStocktake needs a StocktakeProvider above it');
  return stocktake;
}

function unsavedIn({ session, lastEdit }: Stocktake): Unsaved[] {
  const edit = lastEdit.get();
  if (edit && !edit.saved) return [edit];
  return entriesIn(session.layers.get()).map(({ label, location, text }) => ({
    ...label,
    location,
    quantity: text,
  }));
}

/** Does what a state of the gate calls for, and returns the way to stop. */
function proceed(
  gate: Gate,
  next: (gate: Gate) => void,
  noteUnsaved: (counts: Unsaved[]) => void,
): (() => void) | undefined {
  if (gate.status === 'opening') {
    void attempt(openStocktake).then((opened) =>
      next(
        opened.ok
          ? { status: 'ready', stocktake: opened.value }
          : { status: 'failed', error: opened.error },
      ),
    );
  } else if (gate.status === 'rescuing') {
    void attempt(rescueStocktake).then((rescue) =>
      next(
        rescue.ok
          ? { status: 'rescued', report: rescue.value }
          : { status: 'rescue-failed', error: rescue.error },
      ),
    );
  } else if (gate.status === 'ready') {
    const { lastFailure } = gate.stocktake.database;
    const stopOnDamage = (): void => {
      const error = lastFailure.get();
      if (error?.fault !== 'damaged') return;
      gate.stocktake.session.vibrate('warning');
      noteUnsaved(unsavedIn(gate.stocktake));
      next({ status: 'failed', error });
    };
    stopOnDamage();
    const stops = [lastFailure.subscribe(stopOnDamage), startUpkeep(gate.stocktake)];
    return () => stops.forEach((stop) => stop());
  }
}

/** The one gate: no screen shows until storage is open, so a failure never looks like no counts. */
export function StocktakeProvider({ children }: { children: ReactNode }): ReactNode {
  const [gate, setGate] = useState<Gate>({ status: 'opening' });
  const [unsaved, setUnsaved] = useState<Unsaved[]>([]);
  useEffect(loadDecoder, []);
  useEffect(shieldButtons, []);
  useEffect(() => proceed(gate, setGate, setUnsaved), [gate]);

  const open = (): void => setGate({ status: 'opening' });
  const rescue = (): void => setGate((now) => (now === gate ? { status: 'rescuing' } : now));
  switch (gate.status) {
    case 'opening':
    case 'rescuing':
      return <Opening rescuing={gate.status === 'rescuing'} />;
    case 'failed':
      if (gate.error.fault === 'damaged')
        return <Damaged failedBefore={false} unsaved={unsaved} onRescue={rescue} />;
      return <OpeningFailed fault={gate.error.fault} onRetry={open} onRescue={rescue} />;
    case 'rescue-failed':
      return <Damaged failedBefore unsaved={unsaved} onRescue={rescue} />;
    case 'rescued':
      return <Rescued report={gate.report} unsaved={unsaved} onContinue={open} />;
    case 'ready':
      return (
        <StocktakeContext value={gate.stocktake}>
          <TapGateContext value={gate.stocktake.tapGate}>{children}</TapGateContext>
        </StocktakeContext>
      );
  }
}
