import { useCameraPermissions } from 'expo-camera';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useStocktake } from '@/providers/StocktakeProvider';
import { openSystemSettings } from '@/services/device/systemSettings';
import type { CameraAccess, CameraState } from '@/ui/scanner/CameraNotice';
import { useWatchable } from '@/ui/useWatchable';

/** Android reports no error for a camera that fails after binding. It just never gets ready. */
const READY_WITHIN_MS = 5000;

/** On Android a camera view that goes closes every camera, so the next is mounted only after it. */
const RESTART_GAP_MS = 150;

interface CameraControl {
  access: CameraAccess;
  isMounted: boolean;
  onReady(): void;
  onFailure(): void;
}

/** A camera that is `silent` has not got ready in time, but may yet. */
type Feed = 'starting' | 'ready' | 'silent' | 'failed' | 'restarting';

const hasFailed = (feed: Feed): boolean => feed === 'silent' || feed === 'failed';

export function useCameraAccess(): CameraControl {
  const { session } = useStocktake();
  const isPaused = useWatchable(session.isCameraPaused);
  const [permission, request, reread] = useCameraPermissions();
  const [feed, setFeed] = useState<Feed>('starting');
  const [isActive, setActive] = useState(true);
  const [noSettings, setNoSettings] = useState(false);
  const onReady = (): void => setFeed((now) => (now === 'failed' ? now : 'ready'));
  const onFailure = (): void => setFeed('failed');

  // The permission may have been changed in Settings, and another app may have let the camera go.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      setActive(status === 'active');
      if (status !== 'active') return;
      setFeed((now) => (hasFailed(now) ? 'restarting' : now));
      reread().catch(() => {});
    });
    return () => subscription.remove();
  }, [reread]);

  const isWanted = Boolean(permission?.granted) && !isPaused;
  useEffect(() => {
    if (!isWanted || !isActive || (feed !== 'starting' && feed !== 'restarting')) return;
    const timer =
      feed === 'starting'
        ? setTimeout(() => setFeed('silent'), READY_WITHIN_MS)
        : setTimeout(() => setFeed('starting'), RESTART_GAP_MS);
    return () => clearTimeout(timer);
  }, [feed, isWanted, isActive]);

  function currentState(): CameraState {
    // A refused camera says so even while a scanner is in use, since it could not be resumed.
    if (permission?.granted && isPaused) return 'paused';
    if (hasFailed(feed)) return 'failed';
    if (!permission) return 'checking';
    if (permission.granted) return 'running';
    if (permission.status !== 'denied') return 'unasked';
    if (noSettings) return 'denied-no-settings';
    return permission.canAskAgain ? 'denied-can-ask' : 'denied';
  }

  const steps = {
    async ask() {
      session.resumeCamera();
      await request();
    },
    recheck: reread,
    settings: () => openSystemSettings().catch(() => setNoSettings(true)),
    restart: async () => setFeed('restarting'),
    async resume() {
      setFeed('starting');
      session.resumeCamera();
    },
  };
  return {
    access: { state: currentState(), onStep: (step) => void steps[step]().catch(onFailure) },
    isMounted: isWanted && feed !== 'restarting',
    onReady,
    onFailure,
  };
}
