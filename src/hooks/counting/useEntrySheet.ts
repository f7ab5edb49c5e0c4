import { useDeferredValue, useState } from 'react';

import type { Entry } from '@/core/counting/entry';
import { layerNamed, type Layer } from '@/core/counting/layers';
import { partOf, type Watchable } from '@/core/store';
import { useKeyField } from '@/hooks/input/useKeyField';
import { useStocktake } from '@/providers/StocktakeProvider';
import type { EntrySheetProps } from '@/ui/screens/EntrySheet';
import { useWatchable } from '@/ui/useWatchable';

import { useNoticeIf } from './useLayer';

type Items = Layer<'quantity'> | null;

const DETAILS = ['serial', 'label', 'location', 'lookup', 'refusal'] satisfies (keyof Entry)[];

/** The items as they were when their details last changed, so that a digit draws only the field. */
function itemsInFront(layers: Watchable<Layer[]>): Watchable<Items> {
  let shown: Items = null;
  return partOf(layers, (all) => {
    const top = all.at(-1);
    const now = top?.name === 'quantity' ? top : null;
    const isSame =
      now?.waiting.length === shown?.waiting.length &&
      DETAILS.every((key) => now?.open[key] === shown?.open[key]);
    if (!isSame) shown = now;
    return shown;
  });
}

export function useEntrySheet(): EntrySheetProps {
  const { session } = useStocktake();
  const [watched] = useState(() => itemsInFront(session.layers));
  const items = useWatchable(watched);
  // A sheet that has closed is emptied later, so that the Scanner shows first.
  const lingering = useDeferredValue(items);
  const front = useWatchable(session.layers, (layers) => layers.at(-1)?.name);
  const letters = useWatchable(session.typesLetters);
  const hasOwnField = front === 'location' || (front === 'type-barcode' && letters);
  const asks = front === 'quantity' || (front === 'type-barcode' && !letters) ? front : null;
  return {
    asks,
    field: useKeyField(session.keys, front && !hasOwnField ? 'held' : 'free'),
    items: asks ? items : lingering,
    barcodeProblem: useWatchable(
      session.layers,
      (layers) => layerNamed(layers, 'type-barcode')?.problem ?? null,
    ),
    notice: useNoticeIf(asks !== null),
    busy: useWatchable(session.writing, (writing) => writing === 'slowly'),
    onKey: session.keys.press,
    actions: session,
  };
}
