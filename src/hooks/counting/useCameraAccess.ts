import { useCameraPermissions } from 'expo-camera';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useStocktake } from '@/providers/StocktakeProvider';
import { openSystemSettings } from '@/services/device/systemSettings';
import type { CameraAccess, CameraState } from '@/ui/scanner/CameraNotice';
import { useWatchable } from '@/ui/useWatchable';

/** Android reports no error for a camera that fails after binding. It just never gets ready. */
const READY_WITHIN_MS = 5000;

interface CameraControl {
  access: CameraAccess;
  /** Changes when the camera is to be mounted afresh. Null while it may not be mounted. */
  start: number | null;
  onReady(): void;
  onFailure(): void;
}

interface Feed {
  start: number;
  /** A camera that is `silent` has not got ready in time, but may yet. */
  status: 'starting' | 'ready' | 'silent' | 'failed';
}

const isWell = ({ status }: Feed): boolean => status === 'starting' || status === 'ready';
const restarted = (feed: Feed): Feed =>
  isWell(feed) ? feed : { start: feed.start + 1, status: 'starting' };

export function useCameraAccess(): CameraControl {
  const { session } = useStocktake();
  const isPaused = useWatchable(session.isCameraPaused);
  const [permission, request, reread] = useCameraPermissions();
  const [feed, setFeed] = useState<Feed>({ start: 0, status: 'starting' });
  const [isActive, setActive] = useState(true);
  const [noSettings, setNoSettings] = useState(false);
  const onReady = (): void =>
    setFeed((now) => (now.status === 'failed' ? now : { ...now, status: 'ready' }));
  const onFailure = (): void => setFeed((now) => ({ ...now, status: 'failed' }));

  // The permission may have been changed in Settings, and another app may have let the camera go.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      setActive(status === 'active');
      if (status !== 'active') return;
      setFeed(restarted);
      reread().catch(() => {});
    });
    return () => subscription.remove();
  }, [reread]);

  const isMounted = Boolean(permission?.granted) && !isPaused;
  const isAwaited = feed.status === 'starting' && isMounted && isActive;
  useEffect(() => {
    if (!isAwaited) return;
    const timer = setTimeout(
      () => setFeed((now) => ({ ...now, status: 'silent' })),
      READY_WITHIN_MS,
    );
    return () => clearTimeout(timer);
  }, [isAwaited]);

  function currentState(): CameraState {
    // A refused camera says so even while a scanner is in use, since it could not be resumed.
    if (permission?.granted && isPaused) return 'paused';
    if (!isWell(feed)) return 'failed';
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
    restart: async () => setFeed(restarted),
    async resume() {
      setFeed(({ start }) => ({ start: start + 1, status: 'starting' }));
      session.resumeCamera();
    },
  };
  return {
    access: { state: currentState(), onStep: (step) => void steps[step]().catch(onFailure) },
    start: isMounted ? feed.start : null,
    onReady,
    onFailure,
  };
}
