import { useCameraPermissions } from 'expo-camera';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { openSystemSettings } from '@/services/device/systemSettings';
import type { CameraAccess, CameraState } from '@/ui/components/CameraNotice';

/** Android reports no error for a camera that fails after binding. It just never gets ready. */
const READY_WITHIN_MS = 5000;

interface CameraControl extends CameraAccess {
  onReady(): void;
  onFailure(): void;
}

export function useCameraAccess(): CameraControl {
  const [permission, request, reread] = useCameraPermissions();
  const [feed, setFeed] = useState<'starting' | 'ready' | 'failed'>('starting');
  const [noSettings, setNoSettings] = useState(false);
  const onReady = useCallback(() => setFeed((now) => (now === 'starting' ? 'ready' : now)), []);
  const onFailure = useCallback(() => setFeed('failed'), []);

  // The permission may have been changed in Settings, and another app may have let the camera go.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status !== 'active') return;
      setFeed((now) => (now === 'failed' ? 'starting' : now));
      reread().catch(() => {});
    });
    return () => subscription.remove();
  }, [reread]);

  const isStarting = feed === 'starting' && permission?.granted;
  useEffect(() => {
    if (!isStarting) return;
    const timer = setTimeout(onFailure, READY_WITHIN_MS);
    return () => clearTimeout(timer);
  }, [isStarting, onFailure]);

  function currentState(): CameraState {
    if (feed === 'failed') return 'failed';
    if (!permission) return 'checking';
    if (permission.granted) return 'running';
    if (permission.status !== 'denied') return 'unasked';
    if (noSettings) return 'denied-no-settings';
    return permission.canAskAgain ? 'denied-can-ask' : 'denied';
  }

  const steps = {
    ask: request,
    recheck: reread,
    settings: () => openSystemSettings().catch(() => setNoSettings(true)),
    restart: async () => setFeed('starting'),
  };
  return {
    state: currentState(),
    onReady,
    onFailure,
    onStep: (step) => void steps[step]().catch(onFailure),
  };
}
