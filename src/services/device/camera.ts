import type { BarcodeScanningResult } from 'expo-camera';
import { Linking, Platform } from 'react-native';

import type { Box } from '@/core/placement';

/**
 * expo-camera takes zoom as a share of the lens's maximum, which it does not tell: linear on
 * Android, logarithmic on iOS. These give about 2x on common phones.
 */
export const ZOOM = { normal: 0, close: Platform.OS === 'ios' ? 0.15 : 0.25 };

/** The decoder is part of the phone app, so there is nothing to load. */
export function loadDecoder(): void {}

/** Despite the types, iOS sends no bounds for Code 39. */
export function boundsOf({ bounds }: Partial<BarcodeScanningResult>): Box | undefined {
  return bounds && { ...bounds.origin, ...bounds.size };
}

/** Resolves to whether the system's settings could be opened. */
export function openCameraSettings(): Promise<boolean> {
  return Linking.openSettings().then(
    () => true,
    () => false,
  );
}
