import type { ReactNode } from 'react';

import { useTypeBarcode } from '@/hooks/counting/useTypeBarcode';
import { TypeBarcode } from '@/ui/screens/TypeBarcode';

export default function TypeBarcodeRoute(): ReactNode {
  return <TypeBarcode {...useTypeBarcode()} />;
}
