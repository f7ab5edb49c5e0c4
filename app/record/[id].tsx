import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useLeave } from '@/hooks/useLeave';
import { useRecordEditor } from '@/hooks/useRecordEditor';
import { RecordDetail } from '@/ui/screens/RecordDetail';

export default function RecordRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const leave = useLeave();
  return <RecordDetail {...useRecordEditor(id, () => leave(() => router.dismissTo('/review')))} />;
}
