import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useNeedsScanner } from '@/hooks/useNeedsScanner';
import { useQuantityEntry } from '@/hooks/useQuantityEntry';
import { QuantityEntry } from '@/ui/screens/QuantityEntry';

export default function QuantityRoute(): ReactNode {
  useNeedsScanner();
  const sheet = useQuantityEntry();
  return (
    sheet && <QuantityEntry {...sheet} onChangeLocation={() => router.navigate('/location')} />
  );
}
