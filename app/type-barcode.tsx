import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useLeave } from '@/hooks/useLeave';
import { useNeedsScanner } from '@/hooks/useNeedsScanner';
import { useTypeBarcode } from '@/hooks/useTypeBarcode';
import { TypeBarcode } from '@/ui/screens/TypeBarcode';

export default function TypeBarcodeRoute(): ReactNode {
  useNeedsScanner();
  const leave = useLeave();
  const prompt = useTypeBarcode(() => leave(() => router.replace('/quantity')));
  return <TypeBarcode {...prompt} onCancel={leave} />;
}
