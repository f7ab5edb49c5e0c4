import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import type { StoredRecord } from '@/core/records/record';
import { useLeave } from '@/hooks/navigation/useLeave';
import { useRecord } from '@/hooks/review/useRecord';
import { useRecordEditor } from '@/hooks/review/useRecordEditor';
import { NoRecord, RecordDetail } from '@/ui/screens/RecordDetail';

function Editor({ record, onLeave }: { record: StoredRecord; onLeave(): void }): ReactNode {
  return <RecordDetail {...useRecordEditor(record, onLeave)} />;
}

export default function RecordRoute(): ReactNode {
  const { record, ...reading } = useRecord(useLocalSearchParams<{ id: string }>().id);
  const leave = useLeave();
  const toReview = (): void => leave(() => router.dismissTo('/review'));
  if (record) return <Editor key={record.id} record={record} onLeave={toReview} />;
  return <NoRecord {...reading} missing={record === null} onBack={toReview} />;
}
