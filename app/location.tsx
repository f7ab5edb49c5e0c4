import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useLeave } from '@/hooks/useLeave';
import { useLocationPrompt } from '@/hooks/useLocationPrompt';
import { LocationPrompt } from '@/ui/screens/LocationPrompt';

export default function LocationRoute(): ReactNode {
  const leave = useLeave();
  const prompt = useLocationPrompt((scanning) =>
    scanning ? leave() : leave(() => router.replace('/scan')),
  );
  return <LocationPrompt {...prompt} onCancel={leave} />;
}
