import type { ReactNode } from 'react';

import type { ZoomStep } from '@/core/storage/settings';
import { strings } from '@/i18n/strings';

import { CameraButton } from './CameraControls';

export interface Toggles {
  torch: boolean;
  zoom: ZoomStep;
  vibration: boolean;
  onTorch(on: boolean): void;
  onZoom(): void;
  onVibration(on: boolean): void;
}

const words = strings.scanner;

/** Torch and zoom need a camera. Vibration also serves typed and hardware scans. */
export function CameraToggles(props: Toggles & { hasCamera: boolean }): ReactNode {
  const { torch, zoom, vibration } = props;
  return (
    <>
      {props.hasCamera && (
        <>
          <CameraButton
            name={words.torch}
            icon="torch"
            on={torch}
            onPress={() => props.onTorch(!torch)}
          />
          <CameraButton
            name={words.zoom[zoom]}
            icon="zoom"
            text={words.zoomMark[zoom]}
            lit={zoom > 0}
            onPress={props.onZoom}
          />
        </>
      )}
      <CameraButton
        name={words.vibration}
        icon="vibration"
        on={vibration}
        onPress={() => props.onVibration(!vibration)}
      />
    </>
  );
}
