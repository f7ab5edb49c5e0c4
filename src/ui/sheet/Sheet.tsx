import { use, useMemo, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Pinned } from '@/ui/components/AppText';
import { dialogProps } from '@/ui/components/dialogProps';
import { TapGateContext } from '@/ui/components/Touchable';
import { BACKDROP, corner, layout, space, useLook } from '@/ui/theme';

const DISMISS_DISTANCE = 120;

interface SheetProps {
  name: string;
  open: boolean;
  onDismiss(): void;
  children: ReactNode;
}

/**
 * A bottom sheet that is in place at once, so that no key moves under the thumb. Dragging its
 * handle down dismisses it. A tap beside it does not, since that would lose typed digits.
 *
 * Closed, it waits off the screen at its full size. It covers nothing there, and its field keeps
 * the focus.
 */
export function Sheet({ name, open, onDismiss, children }: SheetProps): ReactNode {
  const { ground } = useLook();
  const gate = use(TapGateContext);
  const { height } = useSafeAreaFrame();
  const { top, bottom } = useSafeAreaInsets();
  const drop = useSharedValue(0);
  const dropped = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));
  const drag = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('Drag the sheet')
        .runOnJS(true)
        .onUpdate(({ translationY }) => drop.set(Math.max(0, translationY)))
        .onEnd(({ translationY }, completed) => {
          const dismisses = completed && translationY > DISMISS_DISTANCE;
          drop.set(dismisses ? 0 : withTiming(0));
          if (dismisses) gate(onDismiss);
        }),
    [drop, gate, onDismiss],
  );

  return (
    <>
      {open && <View testID="backdrop" style={styles.backdrop} />}
      <View
        testID="sheet"
        collapsable={false}
        {...(open && dialogProps(name, () => gate(onDismiss)))}
        style={[open ? styles.open : layout.offScreen, { maxHeight: height - top }]}
      >
        <Animated.View
          collapsable={false}
          style={[styles.sheet, ground.card, { paddingBottom: bottom + space.md }, dropped]}
        >
          <GestureHandlerRootView style={styles.gripArea}>
            <GestureDetector gesture={drag}>
              <View collapsable={false} style={styles.grip}>
                <View style={[styles.handle, ground.line]} />
              </View>
            </GestureDetector>
          </GestureHandlerRootView>
          <Pinned>{children}</Pinned>
        </Animated.View>
      </View>
    </>
  );
}

/** A part of the sheet that no screen reader, and no browser's Tab, finds while it is closed. */
export function SheetPart({ open, style, children }: ViewProps & { open: boolean }): ReactNode {
  return (
    <View collapsable={false} aria-hidden={!open} style={[style, !open && styles.closed]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: BACKDROP },
  open: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  sheet: {
    flexShrink: 1,
    paddingHorizontal: space.lg,
    borderTopLeftRadius: corner.sheet,
    borderTopRightRadius: corner.sheet,
  },
  gripArea: { height: space.lg },
  grip: { ...layout.fill, alignItems: 'center', paddingTop: space.sm },
  handle: { width: 40, height: 5, borderRadius: corner.round },
  closed: { visibility: 'hidden' } as ViewStyle,
});
