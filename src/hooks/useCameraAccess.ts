import { useCameraPermissions } from 'expo-camera';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { openCameraSettings } from '@/services/device/camera';
import type { CameraState } from '@/ui/components/CameraNotice';

export interface CameraAccess {
  state: CameraState;
  /** The next step from this state: ask, open Settings or try again. */
  onAction(): void;
  onFailure(): void;
}

export function useCameraAccess(): CameraAccess {
  const [permission, request, reread] = useCameraPermissions();
  const [failed, setFailed] = useState(false);
  const [noSettings, setNoSettings] = useState(false);

  // The permission may have been changed in Settings, and another app may have let the camera go.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status !== 'active') return;
      setFailed(false);
      reread().catch(() => {});
    });
    return () => subscription.remove();
  }, [reread]);

  function currentState(): CameraState {
    if (failed) return 'failed';
    if (!permission) return 'checking';
    if (permission.granted) return 'running';
    if (permission.status !== 'denied') return 'unasked';
    return noSettings ? 'denied-no-settings' : 'denied';
  }
  const state = currentState();
  const onFailure = useCallback(() => setFailed(true), []);

  async function act(): Promise<void> {
    if (state === 'failed') setFailed(false);
    else if (state === 'unasked') await request();
    else if (!(await openCameraSettings())) {
      setNoSettings(true);
      await reread();
    }
  }

  return { state, onFailure, onAction: () => void act().catch(onFailure) };
}
