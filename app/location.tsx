import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useChangeLocation } from '@/hooks/counting/useChangeLocation';
import { useLeave } from '@/hooks/navigation/useLeave';
import { LocationPrompt } from '@/ui/screens/LocationPrompt';

export default function LocationRoute(): ReactNode {
  const leave = useLeave();
  const onStart = (): void => leave(() => router.replace('/scan'));
  return <LocationPrompt {...useChangeLocation({ onStart, onLeave: leave })} />;
}
