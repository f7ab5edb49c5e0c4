import { createContext, use, useEffect, useState, type ReactNode } from 'react';

import { entriesIn } from '@/core/counting/layers';
import type { RescueReport, Unsaved } from '@/core/storage/outcomes';
import { attempt, type StorageError } from '@/core/storage/storageError';
import { loadDecoder } from '@/services/device/camera/CameraFeed';
import { openStocktake, rescueStocktake, type Stocktake } from '@/services/stocktake';
import { TapGateContext } from '@/ui/components/Touchable';
import { Damaged, Opening, OpeningFailed, Rescued } from '@/ui/screens/Opening';

type Gate =
  | { status: 'opening' | 'rescuing' | 'rescue-failed' }
  | { status: 'ready'; stocktake: Stocktake }
  | { status: 'failed'; error: StorageError }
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

async function opened(): Promise<Gate> {
  const outcome = await attempt(openStocktake);
  if (!outcome.ok) return { status: 'failed', error: outcome.error };
  return { status: 'ready', stocktake: outcome.value };
}

async function rescued(): Promise<Gate> {
  const outcome = await attempt(rescueStocktake);
  return outcome.ok ? { status: 'rescued', report: outcome.value } : { status: 'rescue-failed' };
}

/** The one gate: no screen shows until storage is open, so a failure never looks like no counts. */
export function StocktakeProvider({ children }: { children: ReactNode }): ReactNode {
  const [gate, setGate] = useState<Gate>({ status: 'opening' });
  const [unsaved, setUnsaved] = useState<Unsaved[]>([]);
  useEffect(loadDecoder, []);
  useEffect(() => void opened().then(setGate), []);

  useEffect(() => {
    if (gate.status !== 'ready') return;
    const { database, session } = gate.stocktake;
    const stopOnDamage = (): void => {
      const error = database.lastFailure.get();
      if (error?.fault !== 'damaged') return;
      session.vibrate('warning');
      setUnsaved(unsavedIn(gate.stocktake));
      setGate({ status: 'failed', error });
    };
    stopOnDamage();
    return database.lastFailure.subscribe(stopOnDamage);
  }, [gate]);

  function open(): void {
    setGate({ status: 'opening' });
    void opened().then(setGate);
  }

  function rescue(): void {
    setGate({ status: 'rescuing' });
    void rescued().then(setGate);
  }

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
          <TapGateContext value={gate.stocktake.session.tapGate}>{children}</TapGateContext>
        </StocktakeContext>
      );
  }
}
