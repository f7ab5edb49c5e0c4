import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useEffect, useState } from 'react';

import { checkLocation } from '@/core/location';
import { checkQuantity } from '@/core/quantity';
import type { CountRecord } from '@/core/record';
import { useStocktake } from '@/providers/StocktakeProvider';
import type { Question, RecordDetailProps } from '@/ui/screens/RecordDetail';

import { useSingleFlight } from './useSingleFlight';
import { useStored } from './useStored';

export function useRecordEditor(id: string, leave: () => void): RecordDetailProps {
  const { repository } = useStocktake();
  const stored = useStored(useCallback((source) => source.get(id), [id]));
  const [draft, setDraft] = useState<{ quantity?: string; location?: string }>({});
  const [tried, setTried] = useState(false);
  const [question, setQuestion] = useState<Question | null>(null);
  const [failure, setFailure] = useState<RecordDetailProps['failure']>(null);
  const [finished, setFinished] = useState(false);
  const { busy, run } = useSingleFlight();

  const record = stored.value;
  const quantityText = draft.quantity ?? String(record?.quantity ?? '');
  const locationText = draft.location ?? record?.location ?? '';
  const quantity = checkQuantity(quantityText);
  const location = checkLocation(locationText);
  const edit = quantity.ok && location.ok && { quantity: quantity.value, location: location.value };
  const isSame = edit && edit.quantity === record?.quantity && edit.location === record.location;
  const unsaved = Boolean(record) && !isSame && !finished;

  const askToDiscard = (): void => setQuestion({ about: 'discard' });
  usePreventRemove(unsaved, askToDiscard);

  // After the render that lifts the guard above.
  useEffect(() => {
    if (finished) leave();
  }, [finished, leave]);

  /** `write` resolves to whether the screen's work is done. */
  function attempt(kind: 'save' | 'delete', write: () => Promise<boolean>): Promise<void> {
    return run(async () => {
      setQuestion(null);
      setFailure(null);
      await write().then(setFinished, () => setFailure(kind));
    });
  }

  function save(replacing?: CountRecord): Promise<void> {
    return attempt('save', async () => {
      setTried(true);
      if (!edit || isSame) return isSame;
      const outcome = await repository.edit(id, edit, replacing);
      if (outcome.status === 'occupied') {
        setQuestion({ about: 'move', quantity: edit.quantity, other: outcome.by });
      }
      return outcome.status === 'saved';
    });
  }

  function confirm(): void {
    if (question?.about === 'move') void save(question.other);
    else if (question?.about === 'discard') setFinished(true);
    else void attempt('delete', () => repository.delete(id).then(() => true));
  }

  return {
    record: finished ? undefined : record,
    readFailed: stored.failed,
    onRetry: stored.retry,
    quantity: quantityText,
    location: locationText,
    onChange: (change) => setDraft((earlier) => ({ ...earlier, ...change })),
    quantityProblem: quantity.ok || (!tried && quantityText === '') ? null : quantity.problem,
    locationProblem: location.ok ? null : location.problem,
    busy,
    failure,
    question,
    onSave: () => save(),
    onDelete: () => setQuestion({ about: 'delete' }),
    onConfirm: confirm,
    onDecline: () => setQuestion(null),
    onBack: unsaved ? askToDiscard : leave,
  };
}
