import { useKeepAwake } from 'expo-keep-awake';
import { useCallback, useRef, useState } from 'react';

import { offCentre, placeCode, type Box, type Size } from '@/core/labelPicker/placement';
import { originOf } from '@/core/records/journal';
import type { ScanEvent } from '@/core/scan';
import { nextZoom, zoomStep } from '@/core/storage/settings';
import { useSetting, useStoreValue } from '@/hooks/data/useStoreValue';
import { useKeyField } from '@/hooks/input/useKeyField';
import { useStocktake } from '@/providers/StocktakeProvider';
import { CameraFeed, isPictureCropped } from '@/services/device/camera/CameraFeed';
import type { ScannerProps } from '@/ui/screens/Scanner';

import { useCameraAccess } from './useCameraAccess';

/** What changes with each item is handed over as watchables, so an item redraws only those parts. */
export function useScanner(): Omit<ScannerProps, 'onClose'> {
  const { session, camera, settings } = useStocktake();
  const { onReady, onFailure, ...access } = useCameraAccess();
  const [location] = useSetting('lastLocation');
  const [vibration, onVibration] = useSetting('vibrateOnScan');
  const zoom = useStoreValue(settings, zoomStep);
  const [torch, onTorch] = useState(false);
  const view = useRef<Size>({ width: 0, height: 0 });

  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  const onRead = useCallback(
    (event: ScanEvent, bounds: Box | undefined) =>
      camera.see(
        event,
        placeCode(bounds, { view: view.current, cropped: isPictureCropped() }),
        offCentre(bounds, view.current),
      ),
    [camera],
  );

  return {
    access,
    feed: <CameraFeed {...{ torch, zoom, onRead, onReady, onFailure }} />,
    onResize: (size) => void (view.current = size),
    hardware: useKeyField(session.partialCode, session.takeKeys, 'held'),
    location,
    toggles: {
      ...{ torch, onTorch, vibration, onVibration, zoom },
      onZoom: () => void settings.change(nextZoom(settings.get())),
    },
    hint: camera.hint,
    partialCode: session.partialCode,
    notice: session.notice,
    progress: session.progress,
    onOpenLabel: (label) => session.offer({ ok: true, value: label }),
    onUndo: session.undo,
    onCountAgain() {
      const { last, undone } = session.progress.get();
      if (undone) session.countAgain(undone.record, 'undo');
      else if (last)
        session.countAgain(last.record, originOf(last.record, last.line ? [last.line] : []));
    },
    onTypeBarcode: session.openTyping,
    onChangeLocation: session.openLocation,
    onRecent: session.openRecent,
  };
}
