import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import type { Progress } from '@/core/counting/notice';
import type { Watchable } from '@/core/store';
import { strings } from '@/i18n/strings';
import { corner, space, useLook } from '@/ui/theme';
import { useWatchable } from '@/ui/useWatchable';

import { AppText } from './AppText';
import { useAnnouncement } from './Message';

const SHOWN_MS = 1000;

/** A CSS transition, which runs with no JavaScript in each frame. */
const POP = { transitionProperty: 'transform', transitionDuration: 120 } as const;

/** Shows for a second after each save. It takes its own room, so it covers nothing. */
export function SavedToast({ progress }: { progress: Watchable<Progress> }): ReactNode {
  const { ground } = useLook();
  const isStill = useReducedMotion();
  const justSaved = useWatchable(progress, (now) => now.justSaved);
  const [expired, setExpired] = useState(justSaved);
  const current = justSaved === expired ? null : justSaved;
  useAnnouncement(current && strings.scanner.savedAloud(current), current);

  useEffect(() => {
    if (!current) return;
    const timer = setTimeout(() => setExpired(current), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [current]);

  return (
    <Animated.View
      role="status"
      style={[current ? styles.toast : styles.gone, ground.success, !isStill && POP]}
    >
      {current && (
        <AppText size="title" tone="onSuccess">
          {strings.scanner.saved}
        </AppText>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  gone: { transform: [{ scale: 0.85 }] },
  toast: {
    alignSelf: 'center',
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
    borderRadius: corner.round,
  },
});
