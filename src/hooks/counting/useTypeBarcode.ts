import { useState } from 'react';

import { useKeyField } from '@/hooks/input/useKeyField';
import { useStocktake } from '@/providers/StocktakeProvider';
import type { TypeBarcodeProps } from '@/ui/screens/TypeBarcode';
import { useWatchable } from '@/ui/useWatchable';

import { useLayer } from './useLayer';

/** Null until the Counter asks for letters. */
export function useTypeBarcode(): TypeBarcodeProps | null {
  const { session } = useStocktake();
  const layer = useLayer('type-barcode');
  const shown = useWatchable(session.typesLetters) && layer !== undefined;
  const field = useKeyField(session.keys, shown ? 'held-with-keyboard' : 'free');
  const [wasShown, setWasShown] = useState(false);
  if (shown && !wasShown) setWasShown(true);
  if (!wasShown) return null;
  return {
    shown,
    field,
    problem: layer?.problem ?? null,
    onContinue: session.submit,
    onUseKeypad: () => session.typesLetters.set(false),
    onCancel: () => session.back('type-barcode'),
  };
}
