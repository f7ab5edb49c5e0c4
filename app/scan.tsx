import type { ReactNode } from 'react';

import { useScanner } from '@/hooks/counting/useScanner';
import { useLeave } from '@/hooks/navigation/useLeave';
import { usePhaseRoutes } from '@/hooks/navigation/usePhaseRoutes';
import { Scanner } from '@/ui/screens/Scanner';

export default function ScanRoute(): ReactNode {
  usePhaseRoutes();
  return <Scanner {...useScanner()} onClose={useLeave()} />;
}
