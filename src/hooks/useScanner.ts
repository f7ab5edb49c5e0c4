import type { BarcodeScanningResult } from 'expo-camera';
import { useKeepAwake } from 'expo-keep-awake';
import { useIsFocused, useNavigation } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';

import { placeInFrame, type Box } from '@/core/scan';
import { useStocktake } from '@/providers/StocktakeProvider';
import { boundsOf, ZOOM } from '@/services/device/camera';
import type { ScannerProps } from '@/ui/screens/Scanner';

import { useCameraAccess } from './useCameraAccess';
import { useKeyCatcher } from './useKeyCatcher';
import { useSetting, useWatched } from './useWatched';

type Exits = 'onClose' | 'onTypeBarcode' | 'onChangeLocation';

/** Runs the count for as long as the Scanner is open, and raises the sheet for each entry. */
export function useScanner(): Omit<ScannerProps, Exits> {
  const { counting } = useStocktake();
  const { session } = counting;
  const navigation = useNavigation<{ navigate(route: 'quantity'): void; isFocused(): boolean }>();
  const inFront = useIsFocused();
  const [location] = useSetting('lastLocation');
  const [vibration, onVibration] = useSetting('vibrateOnScan');
  const [zoomedIn, onZoom] = useSetting('zoomedIn');
  const [torch, onTorch] = useState(false);
  const frame = useRef<Box>(undefined);

  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  useEffect(() => {
    session.enter();
    return session.leave;
  }, [session]);

  useEffect(() => {
    counting.setWatching(inFront);
    return () => counting.setWatching(false);
  }, [counting, inFront]);

  useEffect(() => {
    if (!inFront) return;
    function raiseSheet(): void {
      if (session.state.get().entry && navigation.isFocused()) navigation.navigate('quantity');
    }
    raiseSheet();
    return session.state.subscribe(raiseSheet);
  }, [inFront, navigation, session]);

  // One callback for the camera's whole life: the browser keeps the first one it is given.
  const onScan = useCallback(
    (result: BarcodeScanningResult) =>
      counting.see(result, placeInFrame(boundsOf(result), frame.current)),
    [counting],
  );

  return {
    camera: useCameraAccess(),
    keyCatcher: useKeyCatcher(inFront),
    onScan,
    onFrame: useCallback((box: Box) => void (frame.current = box), []),
    location,
    toggles: { torch, onTorch, zoomedIn, onZoom, vibration, onVibration },
    zoom: zoomedIn ? ZOOM.close : ZOOM.normal,
    partialCode: counting.keys.partialCode,
    trouble: useWatched(session.state, (state) => state.trouble),
    lastSave: useWatched(session.state, (state) => state.lastSave),
    saves: useWatched(session.state, (state) => state.saves),
    onUndo: session.undo,
    onCountAgain: session.countAgain,
  };
}
