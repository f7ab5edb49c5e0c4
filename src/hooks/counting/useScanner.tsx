import { useKeepAwake } from 'expo-keep-awake';
import { useRef, useState } from 'react';

import { offCentre, placeCode, type Box, type Size } from '@/core/labelPicker/placement';
import type { ScanEvent } from '@/core/scan';
import { nextZoom } from '@/core/storage/settings';
import { useSetting } from '@/hooks/data/useSetting';
import { useStocktake } from '@/providers/StocktakeProvider';
import { CameraFeed, isPictureCropped } from '@/services/device/camera/CameraFeed';
import type { ScannerProps } from '@/ui/screens/Scanner';

import { useCameraAccess } from './useCameraAccess';

/** What changes with each item is handed over as watchables, so an item redraws only those parts. */
export function useScanner(): Omit<ScannerProps, 'onClose'> {
  const { session } = useStocktake();
  const { access, isMounted, onReady, onFailure } = useCameraAccess();
  const [location] = useSetting('lastLocation');
  const [vibration, onVibration] = useSetting('vibrateOnScan');
  const [zoom, setZoom] = useSetting('zoom');
  const [torch, onTorch] = useState(false);
  const view = useRef<Size>({ width: 0, height: 0 });

  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  function onRead(event: ScanEvent, bounds: Box | undefined): void {
    const placement = placeCode(bounds, { view: view.current, cropped: isPictureCropped() });
    session.camera.see(event, placement, offCentre(bounds, view.current));
  }

  return {
    access,
    feed: isMounted && (
      <CameraFeed
        torch={torch}
        zoom={zoom}
        onRead={onRead}
        onReady={onReady}
        onFailure={onFailure}
      />
    ),
    onResize: (size) => void (view.current = size),
    location,
    vibration,
    onVibration,
    lens: { torch, onTorch, zoom, onZoom: () => setZoom(nextZoom(zoom)) },
    hint: session.camera.hint,
    caption: session.caption,
    progress: session.progress,
    actions: session,
  };
}
