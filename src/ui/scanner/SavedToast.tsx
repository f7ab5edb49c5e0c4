import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import type { Progress } from '@/core/counting/progress';
import type { Watchable } from '@/core/store';
import { strings } from '@/i18n/strings';
import { AppText } from '@/ui/components/AppText';
import { Icon } from '@/ui/components/Icon';
import { useAnnouncement } from '@/ui/components/Message';
import { corner, layout, space, useLook } from '@/ui/theme';
import { useWatchable } from '@/ui/useWatchable';

const SHOWN_MS = 1000;

/** A CSS transition, which runs with no JavaScript in each frame. */
const POP = { transitionProperty: 'transform', transitionDuration: 120 } as const;

/** Shows for a second after each save. It has room of its own, so it covers and moves nothing. */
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
      style={[styles.toast, !current && styles.gone, ground.success, !isStill && POP]}
    >
      <Icon name="check" tone="onSuccess" size={20} />
      <AppText size="strong" tone="onSuccess">
        {current && strings.scanner.saved}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    ...layout.row,
    alignSelf: 'center',
    height: 40,
    paddingLeft: space.lg,
    paddingRight: space.lg + space.xs,
    borderRadius: corner.round,
  },
  gone: { opacity: 0, transform: [{ scale: 0.85 }] },
});
