import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useSummary } from '@/hooks/useSummary';
import { useSetting } from '@/hooks/useWatched';
import { Home } from '@/ui/screens/Home';

export default function CountRoute(): ReactNode {
  const [location] = useSetting('lastLocation');
  const { value, failed, retry } = useSummary();
  return (
    <Home
      location={location}
      summary={value}
      failed={failed}
      onRetry={retry}
      onStart={() => router.navigate('/location')}
    />
  );
}
