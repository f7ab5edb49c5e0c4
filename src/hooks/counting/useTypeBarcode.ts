import { useMemo } from 'react';

import type { Phase } from '@/core/counting/phase';
import { partOf } from '@/core/store';
import { useStoreValue } from '@/hooks/data/useStoreValue';
import { useKeyField } from '@/hooks/input/useKeyField';
import { useStocktake } from '@/providers/StocktakeProvider';
import type { TypeBarcodeProps } from '@/ui/screens/TypeBarcode';

import { usePhase } from './usePhase';

const whileTyping = (phase: Phase): Extract<Phase, { name: 'typing' }> | null =>
  phase.name === 'typing' ? phase : null;

export function useTypeBarcode(): TypeBarcodeProps {
  const { session } = useStocktake();
  const typing = usePhase(whileTyping);
  const text = useMemo(() => partOf(typing, (now) => now?.text ?? ''), [typing]);
  return {
    field: useKeyField(text, session.takeKeys, 'held'),
    problem: useStoreValue(typing, (now) => now?.problem ?? null),
    letters: useStoreValue(session.typesLetters, (on) => on),
    onLetters: session.typesLetters.set,
    onCancel: session.back,
  };
}
