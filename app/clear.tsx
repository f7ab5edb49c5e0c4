import type { ReactNode } from 'react';

import { useClearAll } from '@/hooks/useClearAll';
import { useLeave } from '@/hooks/useLeave';
import { ClearAll } from '@/ui/screens/ClearAll';

export default function ClearRoute(): ReactNode {
  const leave = useLeave();
  return <ClearAll {...useClearAll(leave)} onCancel={leave} />;
}
