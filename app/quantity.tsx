import type { ReactNode } from 'react';

import { useQuantityEntry } from '@/hooks/counting/useQuantityEntry';
import { QuantityEntry } from '@/ui/screens/QuantityEntry';

export default function QuantityRoute(): ReactNode {
  const sheet = useQuantityEntry();
  return sheet && <QuantityEntry {...sheet} />;
}
