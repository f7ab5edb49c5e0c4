import { CameraView, type BarcodeScanningResult, type BarcodeSettings } from 'expo-camera';
import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { CameraFeedProps } from './feedProps';

const FORMATS: BarcodeSettings = {
  barcodeTypes: [
    'ean13',
    'ean8',
    'upc_a',
    'upc_e',
    'code128',
    'code39',
    'itf14',
    'qr',
    'datamatrix',
  ],
};

/**
 * Both phones decode the whole picture, which is wider than a tall screen. Android's bounds are
 * wrong when it is held sideways, so it shows all of the picture. iOS fills the screen, and its
 * bounds bar what lies beyond.
 *
 * Zoom is a share of a maximum that expo-camera does not tell. Android multiplies the two and never
 * goes below 1x, so the last step is over a half, to show on any lens. iOS takes it as a power.
 */
const ANDROID = { cropped: false, picture: { ratio: '4:3' }, zoom: [0, 0.3, 0.6] } as const;
const IOS = {
  cropped: true,
  picture: { pictureSize: '1920x1080' },
  zoom: [0, 0.15, 0.28],
} as const;
const lens = (): typeof ANDROID | typeof IOS => (Platform.OS === 'android' ? ANDROID : IOS);

export const isPictureCropped = (): boolean => lens().cropped;

/** The decoder is part of the phone app, so there is nothing to load. */
export function loadDecoder(): void {}

/** Mounted once and never paused: unsetting the callback would rebind the camera. */
export function CameraFeed(props: CameraFeedProps): ReactNode {
  // Android loses the zoom whenever it opens the camera again, and sets it only if its value changes.
  const [nudge, setNudge] = useState(0);

  function passOnRead(result: BarcodeScanningResult): void {
    // Despite the types, there may be no bounds.
    const { bounds } = result as Partial<BarcodeScanningResult>;
    props.onRead(result, bounds && { ...bounds.origin, ...bounds.size });
  }

  return (
    <CameraView
      {...lens().picture}
      facing="back"
      enableTorch={props.torch}
      zoom={lens().zoom[props.zoom] * (1 + nudge)}
      barcodeScannerSettings={FORMATS}
      onBarcodeScanned={passOnRead}
      onCameraReady={() => {
        setNudge((last) => (last ? 0 : 0.001));
        props.onReady();
      }}
      onMountError={props.onFailure}
      style={StyleSheet.absoluteFill}
    />
  );
}
