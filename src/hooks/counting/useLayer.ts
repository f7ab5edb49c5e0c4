import { layerNamed, type Layer, type LayerName } from '@/core/counting/layers';
import type { Notice } from '@/core/counting/notice';
import { useStocktake } from '@/providers/StocktakeProvider';
import { useWatchable } from '@/ui/useWatchable';

export function useLayer<Name extends LayerName>(name: Name): Layer<Name> | undefined {
  return useWatchable(useStocktake().session.layers, (layers) => layerNamed(layers, name));
}

/** Whether a layer is in front, lies under another, or is not there. */
export function useDepthOf(name: LayerName): 'front' | 'covered' | 'closed' {
  return useWatchable(useStocktake().session.layers, (layers) => {
    if (layers.at(-1)?.name === name) return 'front';
    return layerNamed(layers, name) ? 'covered' : 'closed';
  });
}

/** Only the layer in front shows the notice, so that it is spoken once. */
export function useNoticeIf(isInFront: boolean): Notice | null {
  return useWatchable(useStocktake().session.notice, (notice) => (isInFront ? notice : null));
}

/** The layer in front, if it is a prompt that fills the screen. Type Barcode is one only with letters. */
export function usePageInFront(): Layer<'location' | 'move' | 'type-barcode'> | null {
  const { session } = useStocktake();
  const letters = useWatchable(session.typesLetters);
  return useWatchable(session.layers, (layers) => {
    const top = layers.at(-1);
    if (top?.name === 'location' || top?.name === 'move') return top;
    return top?.name === 'type-barcode' && letters ? top : null;
  });
}

/** Whether a whole page hides the Scanner. The sheet only dims it. */
export function useIsScannerHidden(): boolean {
  const isUnderRecent = useDepthOf('recent') !== 'closed';
  return usePageInFront() !== null || isUnderRecent;
}
