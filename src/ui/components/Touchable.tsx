import { createContext, use, useState, type ComponentProps, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { createTapGate, type Tap } from '@/core/input/taps';
import { PRESSED_OPACITY, target } from '@/ui/theme';

export const TapGateContext = createContext(createTapGate());

/** A press by keyboard or screen reader has no place, and so is no tap. */
export function tapOf(event: GestureResponderEvent | undefined, surface: unknown): Tap | undefined {
  const { pageX: x, pageY: y } =
    event?.nativeEvent?.changedTouches?.[0] ?? event?.nativeEvent ?? {};
  return event && x && y ? { at: event.timeStamp, x, y, surface } : undefined;
}

export interface TouchableProps extends Omit<
  ComponentProps<typeof Pressable>,
  'style' | 'onPress'
> {
  style?: StyleProp<ViewStyle>;
  /** For a control that stays in place while what it acts on changes. */
  surface?: unknown;
  onPress(): void;
  /** Takes the place of `onPress` for a press that is no tap, such as a scanner's Tab and Enter. */
  onPressByKey?(): void;
}

/** Anything that can be tapped: big enough for a thumb, visibly pressed, and safe from double taps. */
export function Touchable({
  style,
  surface,
  onPress,
  onPressByKey = onPress,
  ...rest
}: TouchableProps): ReactNode {
  const gate = use(TapGateContext);
  const [own] = useState(Symbol);

  function press(event: GestureResponderEvent): void {
    const tap = tapOf(event, surface ?? own);
    gate(tap ? onPress : onPressByKey, tap);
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
