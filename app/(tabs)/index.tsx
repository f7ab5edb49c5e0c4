import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useHome } from '@/hooks/counting/useHome';
import { Home } from '@/ui/screens/Home';

export default function CountRoute(): ReactNode {
  return <Home {...useHome(() => router.navigate('/location'))} />;
}
