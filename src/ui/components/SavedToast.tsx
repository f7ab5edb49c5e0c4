import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import type { CountRecord } from '@/core/record';
import { strings } from '@/i18n/strings';
import { corner, layout, space, usePalette } from '@/ui/theme';

import { Icon } from './Icon';
import { useAnnouncement } from './Message';
import { Words } from './Words';

const SHOWN_MS = 1000;
const POP_MS = 120;
const POP_FROM = 0.85;

/** Shows for a second after each new `record`. Touches pass through it. */
export function SavedToast({ record }: { record: CountRecord | undefined }): ReactNode {
  const palette = usePalette();
  const [expired, setExpired] = useState(record);
  const current = record === expired ? undefined : record;
  const scale = useSharedValue(1);
  const popped = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useAnnouncement(current && strings.scanner.savedAloud(current), current);

  useEffect(() => {
    if (!current) return;
    // With reduced motion on, Reanimated skips to the end.
    scale.set(POP_FROM);
    scale.set(withTiming(1, { duration: POP_MS }));
    const timer = setTimeout(() => setExpired(current), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [current, scale]);

  return (
    <View role="status" style={styles.place}>
      <Animated.View style={popped}>
        {current && (
          <View style={[styles.toast, { backgroundColor: palette.success }]}>
            <Icon name="check" color={palette.onSuccess} />
            <Words size="title" tone="onSuccess">
              {strings.scanner.saved}
            </Words>
          </View>
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', top: space.xs, alignSelf: 'center', pointerEvents: 'none' },
  toast: {
    ...layout.row,
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
    borderRadius: corner.round,
  },
});
