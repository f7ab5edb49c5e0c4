import { prepareZXingModule } from 'barcode-detector';
import { Asset } from 'expo-asset';
import decoderWasm from 'zxing-wasm/reader/zxing_reader.wasm';

import type { Box } from '@/core/placement';

/** expo-camera ignores a zoom of exactly 0 here, and so would never zoom back out. */
export const ZOOM = { normal: Number.EPSILON, close: 0.15 };

/**
 * Left alone, the decoder loads from a CDN at the first scan. This loads the app's own copy at
 * once, so that scanning works if the network then goes.
 */
export function loadDecoder(): void {
  const overrides = { locateFile: () => Asset.fromModule(decoderWasm).uri };
  prepareZXingModule({ overrides, fireImmediately: true }).catch(() => {});
}

/** The browser's bounds are scaled wrongly, so they are not used. */
export function boundsOf(): Box | undefined {
  return undefined;
}

/** A page cannot open the browser's settings. */
export async function openCameraSettings(): Promise<boolean> {
  return false;
}
