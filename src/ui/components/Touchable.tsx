import { useState, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { createTapGuard } from '@/core/input/taps';
import { PRESSED_OPACITY, target } from '@/ui/theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  /** Shared by neighbours that may be tapped in quick succession, such as the keys of one keypad. */
  surface?: unknown;
  onPress(): void;
}

const isMeant = createTapGuard();

/** Anything that can be tapped: big enough for a thumb, visibly pressed, and safe from double taps. */
export function Touchable({ style, surface, onPress, ...rest }: TouchableProps): ReactNode {
  const [own] = useState(Symbol);

  function press(event?: GestureResponderEvent): void {
    const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
    // A press by keyboard or screen reader has no place.
    if (!event || !x || !y || isMeant({ at: event.timeStamp, x, y, surface: surface ?? own }))
      onPress();
  }

  return (
    <Pressable
      role="button"
      {...rest}
      onPress={press}
      style={({ pressed }) => [styles.base, pressed && styles.pressed, style]}
    />
  );
}

const styles = StyleSheet.create({
  base: { minHeight: target.control, minWidth: target.control, justifyContent: 'center' },
  pressed: { opacity: PRESSED_OPACITY },
});
