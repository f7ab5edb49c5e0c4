import type { ReactNode } from 'react';

import { strings } from '@/i18n/strings';
import { TextPrompt, type Answering } from '@/ui/components/TextPrompt';

export type TypeBarcodeProps = Answering;

export function TypeBarcode(props: TypeBarcodeProps): ReactNode {
  return (
    <TextPrompt
      {...props}
      title={strings.typeBarcode.title}
      field={{ name: strings.field.barcode, keyboardType: 'ascii-capable' }}
    />
  );
}
