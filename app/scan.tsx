import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useLeave } from '@/hooks/useLeave';
import { useScanner } from '@/hooks/useScanner';
import { Scanner } from '@/ui/screens/Scanner';

export default function ScanRoute(): ReactNode {
  return (
    <Scanner
      {...useScanner()}
      onClose={useLeave()}
      onTypeBarcode={() => router.navigate('/type-barcode')}
      onChangeLocation={() => router.navigate('/location')}
    />
  );
}
