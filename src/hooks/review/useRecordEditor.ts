import { useState } from 'react';

import { checkLocation } from '@/core/records/location';
import { checkQuantity } from '@/core/records/quantity';
import type { StoredRecord } from '@/core/records/record';
import { attempt } from '@/core/storage/storageError';
import { useSingleFlight } from '@/hooks/data/useSingleFlight';
import { useTextField } from '@/hooks/input/useTextField';
import { useGuardedExit } from '@/hooks/navigation/useGuardedExit';
import { useStocktake } from '@/providers/StocktakeProvider';
import type { Question, RecordDetailProps } from '@/ui/screens/RecordDetail';

export function useRecordEditor(record: StoredRecord, leave: () => void): RecordDetailProps {
  const { repository, lastEdit } = useStocktake();
  const [tried, setTried] = useState(false);
  const [question, setQuestion] = useState<Question | null>(null);
  const [setback, setSetback] = useState<RecordDetailProps['setback']>(null);
  const { busy, run } = useSingleFlight();

  // Only Save saves. A scan is typed into these like any text, and its Enter does nothing.
  const quantity = useTextField({ initial: String(record.quantity), selectsOnFocus: true });
  const location = useTextField({ initial: record.location ?? '' });
  const quantityCheck = checkQuantity(quantity.text);
  const locationCheck = checkLocation(location.text);
  const edit =
    quantityCheck.ok && locationCheck.ok
      ? { quantity: quantityCheck.value, location: locationCheck.value }
      : null;
  const isUnchanged = edit?.quantity === record.quantity && edit.location === record.location;

  const askToDiscard = (): Promise<void> => run(async () => setQuestion({ about: 'discard' }));
  const finish = useGuardedExit(busy || !isUnchanged, leave, askToDiscard);

  function save(replacing?: StoredRecord): Promise<void> {
    return run(async () => {
      setQuestion(null);
      setSetback(null);
      setTried(true);
      if (!edit) return;
      if (isUnchanged) return finish();
      lastEdit.set({ ...record, ...edit, saved: false });
      const outcome = await attempt(() => repository.edit(record.id, edit, replacing));
      lastEdit.set(null);
      if (!outcome.ok) return setSetback({ kind: 'save-failed', error: outcome.error });
      if (outcome.value.status === 'occupied') {
        return setQuestion({ about: 'move', quantity: edit.quantity, other: outcome.value.by });
      }
      if (outcome.value.status === 'same-place') {
        return setSetback({ kind: 'location-respelled', name: record.location ?? '' });
      }
      if (outcome.value.status === 'saved') lastEdit.set({ ...outcome.value.count, saved: true });
      finish();
    });
  }

  const remove = (): Promise<void> =>
    run(async () => {
      setQuestion(null);
      const outcome = await attempt(() => repository.delete(record.id));
      if (outcome.ok) finish();
      else setSetback({ kind: 'delete-failed', error: outcome.error });
    });

  return {
    record,
    quantity: quantity.binding,
    location: location.binding,
    quantityProblem:
      quantityCheck.ok || (!tried && quantity.text === '') ? null : quantityCheck.problem,
    locationProblem: locationCheck.ok ? null : locationCheck.problem,
    busy,
    setback,
    question,
    onSave: () => void save(),
    onDelete: () => setQuestion({ about: 'delete' }),
    onConfirm() {
      if (question?.about === 'move') void save(question.other);
      else if (question?.about === 'delete') void remove();
      else void run(async () => finish());
    },
    onDecline: () => setQuestion(null),
    onBack: () => void (isUnchanged ? run(async () => finish()) : askToDiscard()),
  };
}
