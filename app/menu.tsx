import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useLeave } from '@/hooks/navigation/useLeave';
import { Menu } from '@/ui/screens/Menu';

export default function MenuRoute(): ReactNode {
  const leave = useLeave();
  return (
    <Menu
      onAbout={() => leave(() => router.replace('/about'))}
      onClearAll={() => leave(() => router.replace('/clear'))}
      onClose={leave}
    />
  );
}
