import {
  checkLocation,
  doubtAboutLocation,
  nextInSeries,
  sameLocation,
} from '@/core/records/location';
import { useQuery } from '@/hooks/data/useQuery';
import { useKeyField } from '@/hooks/input/useKeyField';
import { useStocktake } from '@/providers/StocktakeProvider';
import type { CountRepository } from '@/repositories/countRepository';
import type { LocationPromptProps } from '@/ui/screens/LocationPrompt';

import { useLayer, useNoticeIf } from './useLayer';

const readRecent = (repository: CountRepository): Promise<string[]> => repository.recentLocations();

/** `leave` closes the count loop, for a prompt that has no Scanner under it yet. */
export function useLocationPrompt(leave: () => void): LocationPromptProps {
  const { session } = useStocktake();
  const prompt = useLayer('location');
  const item = useLayer('quantity')?.open;
  const isFirst = (): boolean => session.layers.get()[0]?.name === 'location';
  const notice = useNoticeIf(prompt !== undefined);
  const recent = useQuery(readRecent).value ?? [];
  const field = useKeyField(session.keys, prompt ? 'held-with-keyboard' : 'free');

  const checked = checkLocation(prompt?.text ?? '');
  const next = nextInSeries(prompt?.from ?? recent[0] ?? '');
  const code = item && !item.corrects ? item.label.barcode : '';
  const mayBeShelfLabel = code !== '' && checkLocation(code).ok && !doubtAboutLocation(code);
  return {
    shown: prompt !== undefined,
    purpose: prompt?.moving.length || item?.corrects ? 'move' : 'count',
    field,
    problem: checked.ok ? (prompt?.problem ?? null) : checked.problem,
    failure: notice?.kind === 'move-failed' ? notice : null,
    offers: {
      label: mayBeShelfLabel ? [code] : [],
      next: next === null || sameLocation(next, code) ? [] : [next],
      recent: recent.filter((name) => !sameLocation(name, next)),
    },
    onChoose: session.chooseLocation,
    onUseAnyway: () => session.chooseLocation(session.keys.text.get()),
    onContinue: session.submit,
    onCancel: () => (isFirst() ? leave() : session.back('location')),
  };
}
