import type { ReactNode } from 'react';

import { useLeave } from '@/hooks/navigation/useLeave';
import { useClearAll } from '@/hooks/storage/useClearAll';
import { ClearAll } from '@/ui/screens/ClearAll';

export default function ClearRoute(): ReactNode {
  return <ClearAll {...useClearAll(useLeave())} />;
}
