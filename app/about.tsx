import type { ReactNode } from 'react';

import { useSetting } from '@/hooks/data/useSetting';
import { useLeave } from '@/hooks/navigation/useLeave';
import { APP_VERSION } from '@/services/device/appIdentity';
import { About } from '@/ui/screens/About';

export default function AboutRoute(): ReactNode {
  const [fault] = useSetting('lastFault');
  const [at] = useSetting('lastFaultAt');
  return (
    <About
      version={APP_VERSION}
      lastFailure={fault && at ? { fault, at } : null}
      onBack={useLeave()}
    />
  );
}
