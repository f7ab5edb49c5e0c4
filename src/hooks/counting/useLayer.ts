import { layerNamed, type Layer, type LayerName } from '@/core/counting/layers';
import type { Notice } from '@/core/counting/notice';
import { useStocktake } from '@/providers/StocktakeProvider';
import type { Depth } from '@/ui/components/Veil';
import { useWatchable } from '@/ui/useWatchable';

export function useLayer<Name extends LayerName>(name: Name): Layer<Name> | undefined {
  return useWatchable(useStocktake().session.layers, (layers) => layerNamed(layers, name));
}

export function useDepthOf(name: LayerName): Depth {
  return useWatchable(useStocktake().session.layers, (layers) => {
    if (layers.at(-1)?.name === name) return 'front';
    return layerNamed(layers, name) ? 'behind' : 'hidden';
  });
}

/** Only the layer in front shows the notice, so that it is spoken once. */
export function useNoticeIf(isInFront: boolean): Notice | null {
  return useWatchable(useStocktake().session.notice, (notice) => (isInFront ? notice : null));
}
