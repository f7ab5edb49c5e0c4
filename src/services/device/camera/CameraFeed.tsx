import {
  CameraView,
  type BarcodeScanningResult,
  type BarcodeSettings,
  type BarcodeType,
} from 'expo-camera';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState, Platform, StyleSheet } from 'react-native';

import type { CameraFeedProps } from './feedProps';

const TYPES: BarcodeType[] = [
  'ean13',
  'ean8',
  'upc_e',
  'code128',
  'code39',
  'itf14',
  'qr',
  'datamatrix',
];

/** To iOS a UPC-A is an EAN-13, and it sends each frame twice if it is asked for both. */
const FORMATS: BarcodeSettings = {
  barcodeTypes: Platform.OS === 'ios' ? TYPES : [...TYPES, 'upc_a'],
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

function useIsAppInFront(): boolean {
  const [isInFront, setInFront] = useState(true);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) =>
      setInFront(status === 'active'),
    );
    return () => subscription.remove();
  }, []);
  return isInFront;
}

/** Mounted once and never paused: unsetting the callback would rebind the camera. */
export function CameraFeed(props: CameraFeedProps): ReactNode {
  // Android loses the zoom whenever it opens the camera again, and sets it only if its value changes.
  const [nudge, setNudge] = useState(0);
  // iOS lights the torch only when the prop changes on a running camera, and puts it out behind
  // another app.
  const [isReady, setReady] = useState(false);
  const isInFront = useIsAppInFront();

  function passOnRead(result: BarcodeScanningResult): void {
    // Despite the types, there may be no bounds.
    const { bounds } = result as Partial<BarcodeScanningResult>;
    props.onRead(result, bounds && { ...bounds.origin, ...bounds.size });
  }

  return (
    <CameraView
      {...lens().picture}
      facing="back"
      enableTorch={props.torch && isReady && isInFront}
      zoom={lens().zoom[props.zoom] * (1 + nudge)}
      barcodeScannerSettings={FORMATS}
      onBarcodeScanned={passOnRead}
      onCameraReady={() => {
        setNudge((last) => (last ? 0 : 0.001));
        setReady(true);
        props.onReady();
      }}
      onMountError={props.onFailure}
      style={StyleSheet.absoluteFill}
    />
  );
}
