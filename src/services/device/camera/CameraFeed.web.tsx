import { CameraView } from 'expo-camera';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { decodeVideo } from './decodeVideo.web';
import type { CameraFeedProps } from './feedProps';

export { loadDecoder } from './decodeVideo.web';

/** expo-camera ignores a zoom of exactly 0 here, and so would never zoom back out. */
const ZOOM = [Number.EPSILON, 0.15, 0.4] as const;

/** Only the part of the picture that is on the screen is decoded. */
export const isPictureCropped = (): boolean => false;

/** expo-camera gives the picture. Its own decoding is slow, blocks the page and misplaces codes. */
export function CameraFeed(props: CameraFeedProps): ReactNode {
  const { onRead, onFailure } = props;
  const holder = useRef<HTMLDivElement>(null);

  useEffect(() => {
    const video = holder.current?.querySelector('video');
    if (video) return decodeVideo(video, onRead, onFailure);
  }, [onRead, onFailure]);

  return (
    <div ref={holder}>
      <CameraView
        facing="back"
        enableTorch={props.torch}
        zoom={ZOOM[props.zoom]}
        onCameraReady={props.onReady}
        onMountError={onFailure}
        style={StyleSheet.absoluteFill}
      />
    </div>
  );
}
