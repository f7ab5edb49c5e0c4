import { createContext, use, useEffect, useState, type ReactNode } from 'react';

import { faultOf, type StorageFault } from '@/core/storageError';
import { loadDecoder } from '@/services/device/camera';
import { closeStocktake, openStocktake, type Stocktake } from '@/services/stocktake';
import { Opening, OpeningFailed } from '@/ui/screens/Opening';

/** Lets the first screen draw before the whole file is checked. Writes do not wait for this. */
const CHECK_DELAY_MS = 200;

const StocktakeContext = createContext<Stocktake | null>(null);

export function useStocktake(): Stocktake {
  const stocktake = use(StocktakeContext);
  if (!stocktake) throw new Error('useStocktake needs a StocktakeProvider above it');
  return stocktake;
}

/** The one gate: no screen shows until storage is open, so a failure never looks like no counts. */
export function StocktakeProvider({ children }: { children: ReactNode }): ReactNode {
  const [stocktake, setStocktake] = useState<Stocktake | null>(null);
  const [fault, setFault] = useState<StorageFault | null>(null);

  useEffect(loadDecoder, []);

  useEffect(() => {
    if (!fault) openStocktake().then(setStocktake, (error: unknown) => setFault(faultOf(error)));
  }, [fault]);

  useEffect(() => {
    if (!stocktake) return;
    const timer = setTimeout(() => {
      stocktake.database.verify().catch(async (error: unknown) => {
        await closeStocktake();
        setStocktake(null);
        setFault(faultOf(error));
      });
    }, CHECK_DELAY_MS);
    return () => clearTimeout(timer);
  }, [stocktake]);

  if (fault) return <OpeningFailed fault={fault} onRetry={() => setFault(null)} />;
  if (!stocktake) return <Opening />;
  return <StocktakeContext value={stocktake}>{children}</StocktakeContext>;
}
