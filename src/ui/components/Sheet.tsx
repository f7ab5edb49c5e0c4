import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BACKDROP, corner, space, usePalette } from '@/ui/theme';

const DISMISS_DISTANCE = 120;

interface SheetProps {
  name: string;
  onDismiss(): void;
  children: ReactNode;
}

/**
 * A bottom sheet that is in place at once, so that no key moves under the thumb. Dragging its
 * handle down dismisses it. A tap beside it does not, since that would lose typed digits.
 */
export function Sheet({ name, onDismiss, children }: SheetProps): ReactNode {
  const { card, line } = usePalette();
  const { top, bottom } = useSafeAreaInsets();
  const drop = useSharedValue(0);
  const dropped = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));
  const drag = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('sheet-drag')
        .runOnJS(true)
        .onUpdate(({ translationY }) => drop.set(Math.max(0, translationY)))
        .onEnd(({ translationY }, completed) => {
          if (completed && translationY > DISMISS_DISTANCE) onDismiss();
          drop.set(withTiming(0));
        }),
    [drop, onDismiss],
  );

  return (
    <GestureHandlerRootView style={[styles.backdrop, { paddingTop: top }]}>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={name}
        style={[styles.sheet, { backgroundColor: card, paddingBottom: bottom + space.md }, dropped]}
      >
        <GestureDetector gesture={drag}>
          <View collapsable={false} style={styles.grip}>
            <View style={[styles.handle, { backgroundColor: line }]} />
          </View>
        </GestureDetector>
        {children}
      </Animated.View>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: BACKDROP },
  sheet: {
    flexShrink: 1,
    paddingHorizontal: space.md,
    borderTopLeftRadius: corner.sheet,
    borderTopRightRadius: corner.sheet,
  },
  grip: { alignItems: 'center', paddingVertical: space.sm },
  handle: { width: 40, height: 5, borderRadius: corner.round },
});
