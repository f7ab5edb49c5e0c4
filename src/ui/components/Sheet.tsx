import { use, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BACKDROP, corner, layout, space, useLook } from '@/ui/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { dialogProps } from './dialogProps';
import { TapGateContext } from './Touchable';

const DISMISS_DISTANCE = 120;

interface SheetProps {
  name: string;
  /** For a list, which takes most of the screen however long it is. */
  tall?: boolean;
  /** A closed sheet is unseen and lets taps through, but a field in it can keep the focus. */
  closed: boolean;
  onDismiss(): void;
  children: ReactNode;
}

/**
 * A bottom sheet that is in place at once, so that no key moves under the thumb. Dragging its
 * handle down dismisses it. A tap beside it does not, since that would lose typed digits.
 */
export function Sheet({ name, tall, closed, onDismiss, children }: SheetProps): ReactNode {
  const { ground } = useLook();
  const gate = use(TapGateContext);
  const { top, bottom } = useSafeAreaInsets();
  const drop = useSharedValue(0);
  const dropped = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));
  const drag = useMemo(
    () =>
      Gesture.Pan()
        .withTestId(`Drag ${name}`)
        .runOnJS(true)
        .onUpdate(({ translationY }) => drop.set(Math.max(0, translationY)))
        .onEnd(({ translationY }, completed) => {
          if (completed && translationY > DISMISS_DISTANCE) gate(onDismiss);
          drop.set(withTiming(0));
        }),
    [drop, gate, name, onDismiss],
  );

  return (
    <View
      collapsable={false}
      style={closed ? styles.closed : [styles.backdrop, { paddingTop: top }]}
    >
      <Animated.View
        collapsable={false}
        {...(!closed && dialogProps(name))}
        pointerEvents={closed ? 'box-none' : 'auto'}
        style={[
          styles.sheet,
          tall && styles.tall,
          ground.card,
          { paddingBottom: bottom + space.md },
          dropped,
        ]}
      >
        <View collapsable={false} style={closed && styles.untouchable}>
          {/* Android ignores `pointerEvents` on this, so it holds only the grip. */}
          <GestureHandlerRootView style={styles.gestures}>
            <GestureDetector gesture={drag}>
              <View collapsable={false} style={styles.grip}>
                <View style={[styles.handle, ground.line]} />
              </View>
            </GestureDetector>
          </GestureHandlerRootView>
        </View>
        {children}
      </Animated.View>
    </View>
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
  // One point high, since a field with no room around it can lose the focus.
  closed: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: 1,
    overflow: 'hidden',
    opacity: 0,
    pointerEvents: 'box-none',
  },
  gestures: { flexGrow: 0 },
  untouchable: { pointerEvents: 'none' },
  backdrop: { ...StyleSheet.absoluteFill, justifyContent: 'flex-end', backgroundColor: BACKDROP },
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
