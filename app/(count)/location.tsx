import type { ReactNode } from 'react';

import { useLocationPrompt } from '@/hooks/counting/useLocationPrompt';
import { useLeave } from '@/hooks/navigation/useLeave';
import { LocationPrompt } from '@/ui/screens/LocationPrompt';

export default function LocationRoute(): ReactNode {
  return <LocationPrompt {...useLocationPrompt(useLeave())} />;
}
