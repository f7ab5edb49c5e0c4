import type { ReactNode } from 'react';

import { useTypeBarcode } from '@/hooks/counting/useTypeBarcode';
import { TypeBarcode } from '@/ui/screens/TypeBarcode';

/** This draws the prompt for letters. Digits are typed on the layout's sheet. */
export default function TypeBarcodeRoute(): ReactNode {
  const prompt = useTypeBarcode();
  return prompt && <TypeBarcode {...prompt} />;
}
