import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { strings } from '@/i18n/strings';
import { space } from '@/ui/theme';

import { CameraButton } from './CameraControls';

export interface Toggles {
  torch: boolean;
  zoomedIn: boolean;
  vibration: boolean;
  onTorch(on: boolean): void;
  onZoom(on: boolean): void;
  onVibration(on: boolean): void;
}

/** Torch and zoom need a camera. Vibration also serves typed and hardware scans. */
export const CameraToggles = memo(function CameraToggles(
  props: Toggles & { hasCamera: boolean },
): ReactNode {
  const { torch, zoomedIn, vibration } = props;
  const words = strings.scanner;
  const zoomLevel = words.zoomLevel(zoomedIn);
  return (
    <View style={styles.toggles}>
      {props.hasCamera && (
        <>
          <CameraButton
            name={words.torch}
            icon="torch"
            on={torch}
            onPress={() => props.onTorch(!torch)}
          />
          <CameraButton
            name={words.zoom(zoomLevel)}
            text={zoomLevel}
            onPress={() => props.onZoom(!zoomedIn)}
          />
        </>
      )}
      <CameraButton
        name={words.vibration}
        icon="vibration"
        on={vibration}
        onPress={() => props.onVibration(!vibration)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  toggles: { flexDirection: 'row', justifyContent: 'center', gap: space.lg },
});
