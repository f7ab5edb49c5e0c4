import type { ReactNode } from 'react';

import { useRecentCounts } from '@/hooks/counting/useRecentCounts';
import { RecentCounts } from '@/ui/screens/RecentCounts';

export default function RecentRoute(): ReactNode {
  return <RecentCounts {...useRecentCounts()} />;
}
