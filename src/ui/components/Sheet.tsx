import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BACKDROP, corner, layout, space, useLook } from '@/ui/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { dialogProps } from './dialogProps';

const DISMISS_DISTANCE = 120;

interface SheetProps {
  name: string;
  /** For a list, which takes most of the screen however long it is. */
  tall?: boolean;
  onDismiss(): void;
  children: ReactNode;
}

/**
 * A bottom sheet that is in place at once, so that no key moves under the thumb. Dragging its
 * handle down dismisses it. A tap beside it does not, since that would lose typed digits.
 */
export function Sheet({ name, tall, onDismiss, children }: SheetProps): ReactNode {
  const { ground } = useLook();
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

  // The gesture is slow to attach, and nobody drags a sheet that they have yet to see.
  const isDrawn = useDeferredValue(true, false);
  const grip = (
    <View collapsable={false} style={styles.grip}>
      <View style={[styles.handle, ground.line]} />
    </View>
  );

  return (
    <GestureHandlerRootView style={[styles.backdrop, { paddingTop: top }]}>
      <Animated.View
        {...dialogProps(name)}
        style={[
          styles.sheet,
          tall && styles.tall,
          ground.card,
          { paddingBottom: bottom + space.md },
          dropped,
        ]}
      >
        {isDrawn ? <GestureDetector gesture={drag}>{grip}</GestureDetector> : grip}
        {children}
      </Animated.View>
    </GestureHandlerRootView>
  );
}

interface SheetTitleProps {
  title: string;
  action: string;
  onAction(): void;
}

export function SheetTitle({ title, action, onAction }: SheetTitleProps): ReactNode {
  return (
    <View style={styles.title}>
      <AppText role="heading" size="title" style={layout.shrink}>
        {title}
      </AppText>
      <Button title={action} look="link" onPress={onAction} />
    </View>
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
  tall: { height: '88%' },
  title: { ...layout.row, justifyContent: 'space-between' },
  grip: { alignItems: 'center', paddingVertical: space.sm },
  handle: { width: 40, height: 5, borderRadius: corner.round },
});
