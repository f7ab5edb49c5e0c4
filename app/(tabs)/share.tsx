import type { ReactNode } from 'react';

import { useShare } from '@/hooks/share/useShare';
import { Share } from '@/ui/screens/Share';

export default function ShareRoute(): ReactNode {
  return <Share {...useShare()} />;
}
