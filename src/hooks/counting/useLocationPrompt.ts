import { useState } from 'react';

import type { Layer } from '@/core/counting/layers';
import { checkLocation, nextInSeries, sameLocation } from '@/core/records/location';
import { isProductNumber } from '@/core/records/shelf';
import { useQuery } from '@/hooks/data/useQuery';
import { useTextField } from '@/hooks/input/useTextField';
import { useStocktake } from '@/providers/StocktakeProvider';
import type { CountRepository } from '@/repositories/countRepository';
import type { LocationPromptProps } from '@/ui/screens/LocationPrompt';

import { useDepthOf, useLayer, useNoticeIf } from './useLayer';

const readRecent = (repository: CountRepository): Promise<string[]> => repository.recentLocations();

/** `leave` closes the count loop, for a prompt that has no Scanner under it yet. */
export function useLocationPrompt(
  { from, moving, refusal }: Layer<'location'>,
  leave: () => void,
): LocationPromptProps {
  const { session } = useStocktake();
  const item = useLayer('quantity')?.open;
  const isFirst = useDepthOf('scan') === 'closed';
  const recent = useQuery(readRecent).value ?? [];
  const { text, binding, clear } = useTextField({
    initial: from ?? '',
    selectsOnFocus: true,
    // A browser's `autoFocus` comes before the field has its ref, so it selects nothing.
    selectsAfter: refusal ?? 'opening',
    onEnter(typed) {
      session.keys.notePromptEnter();
      session.submitLocation(typed, 'enter');
    },
  });

  // A refusal stands until the text changes.
  const [refused, setRefused] = useState({ refusal, text });
  if (refused.refusal !== refusal) setRefused({ refusal, text });
  const standing = refused.text === text ? refusal : null;

  const checked = checkLocation(text);
  const next = nextInSeries(from ?? recent[0] ?? '');
  const code = item && !item.corrects && !item.badCode ? item.label.barcode : '';
  const mayBeShelfLabel = code !== '' && checkLocation(code).ok && !isProductNumber(code);
  return {
    moving: item?.corrects ? 1 : moving.length,
    field: binding,
    problem: checked.ok ? (standing?.problem ?? null) : checked.problem,
    notice: useNoticeIf(true),
    offers: {
      label: mayBeShelfLabel ? [code] : [],
      next: next === null || sameLocation(next, code) ? [] : [next],
      recent: recent.filter((name) => !sameLocation(name, next)),
    },
    onChoose: session.chooseLocation,
    onClear: clear,
    onUseAnyway: () => standing && session.chooseLocation(standing.name),
    onContinue: (by) => session.submitLocation(text, by),
    onCancel: () => (isFirst ? leave() : session.back('location')),
  };
}
