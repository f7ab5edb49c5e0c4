import { useCallback, useState } from 'react';

import { checkLocation } from '@/core/location';
import { checkQuantity } from '@/core/quantity';
import type { CountRecord } from '@/core/record';
import { useStocktake } from '@/providers/StocktakeProvider';
import type { Question, RecordDetailProps } from '@/ui/screens/RecordDetail';

import { useSingleFlight } from './useSingleFlight';
import { useStored } from './useStored';

export function useRecordEditor(id: string, onDone: () => void): RecordDetailProps {
  const { repository } = useStocktake();
  const stored = useStored(useCallback((source) => source.get(id), [id]));
  const [draft, setDraft] = useState<{ quantity?: string; location?: string }>({});
  const [tried, setTried] = useState(false);
  const [question, setQuestion] = useState<Question | null>(null);
  const [failure, setFailure] = useState<RecordDetailProps['failure']>(null);
  const { busy, run } = useSingleFlight();

  const record = stored.value;
  const quantityText = draft.quantity ?? String(record?.quantity ?? '');
  const locationText = draft.location ?? record?.location ?? '';
  const quantity = checkQuantity(quantityText);
  const location = checkLocation(locationText);

  function attempt(kind: 'save' | 'delete', write: () => Promise<void>): Promise<void> {
    return run(async () => {
      setQuestion(null);
      setFailure(null);
      await write().catch(() => setFailure(kind));
    });
  }

  function save(replacing?: CountRecord): Promise<void> {
    return attempt('save', async () => {
      setTried(true);
      if (!quantity.ok || !location.ok) return;
      const edit = { quantity: quantity.value, location: location.value };
      if (edit.quantity === record?.quantity && edit.location === record.location) return onDone();
      const outcome = await repository.edit(id, edit, replacing);
      if (outcome.status === 'saved') onDone();
      if (outcome.status === 'occupied') {
        setQuestion({ about: 'move', quantity: edit.quantity, other: outcome.by });
      }
    });
  }

  return {
    record,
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
    onConfirm: () =>
      question?.about === 'move'
        ? save(question.other)
        : attempt('delete', () => repository.delete(id).then(onDone)),
    onDecline: () => setQuestion(null),
    onBack: onDone,
  };
}
