import { CameraView, type BarcodeScanningResult, type BarcodeSettings } from 'expo-camera';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const FORMATS: BarcodeSettings = {
  barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e', 'code128', 'code39', 'qr'],
};

interface CameraPreviewProps {
  torch: boolean;
  zoom: number;
  onScan(result: BarcodeScanningResult): void;
  onFailure(): void;
}

/** Mounted once and never paused: unsetting the callback would rebind the camera. */
export const CameraPreview = memo(function CameraPreview(props: CameraPreviewProps): ReactNode {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <CameraView
        facing="back"
        enableTorch={props.torch}
        zoom={props.zoom}
        barcodeScannerSettings={FORMATS}
        onBarcodeScanned={props.onScan}
        onMountError={props.onFailure}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
});
