import type { Layer } from '@/core/counting/layers';
import { useTextField } from '@/hooks/input/useTextField';
import { useStocktake } from '@/providers/StocktakeProvider';
import type { TypeBarcodeProps } from '@/ui/screens/TypeBarcode';

/** Type Barcode with letters. Its field starts with what was typed on the keypad. */
export function useTypeBarcode(layer: Layer<'type-barcode'>): TypeBarcodeProps {
  const { session } = useStocktake();
  const { text, binding } = useTextField({
    initial: layer.text,
    onEnter(typed) {
      session.keys.notePromptEnter();
      session.submitBarcode(typed);
    },
  });
  return {
    field: binding,
    problem: text === layer.text ? layer.problem : null,
    onContinue: () => session.submitBarcode(text),
    onUseKeypad: () => session.showKeypad(text),
    onCancel: () => session.back('type-barcode'),
  };
}
