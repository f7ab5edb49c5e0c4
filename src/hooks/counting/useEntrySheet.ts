import { useEffect, useState } from 'react';

import type { Entry } from '@/core/counting/entry';
import { layerNamed, type Layer } from '@/core/counting/layers';
import { partOf, type Watchable } from '@/core/store';
import { useLoopField } from '@/hooks/input/useLoopField';
import { useStocktake } from '@/providers/StocktakeProvider';
import type { EntrySheetProps } from '@/ui/screens/EntrySheet';
import { useWatchable } from '@/ui/useWatchable';

import { useNoticeIf, usePageInFront } from './useLayer';

type Items = Layer<'quantity'> | null;

/** A sheet that has closed is emptied this much later, so that the Scanner is painted first. */
const EMPTYING_LAG_MS = 100;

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

function useLingering(items: Items): Items {
  const [last, setLast] = useState(items);
  if (items && items !== last) setLast(items);
  useEffect(() => {
    if (items) return;
    const timer = setTimeout(() => setLast(null), EMPTYING_LAG_MS);
    return () => clearTimeout(timer);
  }, [items]);
  return items ?? last;
}

export function useEntrySheet(): EntrySheetProps {
  const { session } = useStocktake();
  const [watched] = useState(() => itemsInFront(session.layers));
  const items = useLingering(useWatchable(watched));
  const front = useWatchable(session.layers, (layers) => layers.at(-1)?.name);
  const page = usePageInFront();
  const pageHasField = page !== null && page.name !== 'move';
  const typesDigits = front === 'type-barcode' && !page;
  const asks = front === 'quantity' ? 'quantity' : typesDigits ? 'barcode' : null;
  return {
    asks,
    field: useLoopField(front !== undefined && !pageHasField),
    items,
    barcodeProblem: useWatchable(
      session.layers,
      (layers) => layerNamed(layers, 'type-barcode')?.problem ?? null,
    ),
    notice: useNoticeIf(asks !== null),
    busy: useWatchable(session.writing, (writing) => writing === 'slowly'),
    onKey: session.keys.press,
    onLetters: session.showLetters,
    actions: session,
  };
}
