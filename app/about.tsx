import type { ReactNode } from 'react';

import { useLeave } from '@/hooks/useLeave';
import { APP_VERSION } from '@/services/device/appIdentity';
import { About } from '@/ui/screens/About';

export default function AboutRoute(): ReactNode {
  return <About version={APP_VERSION} onBack={useLeave()} />;
}
