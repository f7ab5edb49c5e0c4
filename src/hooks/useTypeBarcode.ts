import { useRef, useState } from 'react';

import { checkTypedLabel } from '@/core/barcode';
import { addedKeys } from '@/core/fieldText';
import { useStocktake } from '@/providers/StocktakeProvider';
import type { TypeBarcodeProps } from '@/ui/screens/TypeBarcode';

export function useTypeBarcode(onOpened: () => void): Omit<TypeBarcodeProps, 'onCancel'> {
  const { session, keys } = useStocktake().counting;
  const [text, setText] = useState('');
  const [tried, setTried] = useState(false);
  /** The field's text since the barcode was accepted. What is added to it belongs to the sheet. */
  const accepted = useRef<string | null>(null);
  const checked = checkTypedLabel(text);

  return {
    text,
    problem:
      checked.ok || (!tried && checked.problem.kind === 'barcode-empty') ? null : checked.problem,
    onType(next) {
      setText(next);
      if (accepted.current === null) return;
      keys.type(addedKeys(next, [accepted.current]) ?? '');
      accepted.current = next;
    },
    onContinue(submitted) {
      if (accepted.current !== null) {
        if (session.state.get().entry?.typed) keys.enter();
        return;
      }
      const label = checkTypedLabel(submitted);
      setTried(true);
      if (!label.ok) return;
      accepted.current = submitted;
      session.offer(label);
      onOpened();
    },
  };
}
