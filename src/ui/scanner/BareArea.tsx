import { use, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  useWindowDimensions,
  type GestureResponderEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { TapGateContext, tapOf } from '@/ui/components/Touchable';

interface BareAreaProps {
  testID?: string;
  style?: StyleProp<ViewStyle>;
  /** A tap in the lower half of the screen has met no control. */
  onMiss(): void;
  children: ReactNode;
}

/** The ground between the Scanner's controls, where a quantity lands after a scan that missed. */
export function BareArea({ testID, style, onMiss, children }: BareAreaProps): ReactNode {
  const gate = use(TapGateContext);
  const { height } = useWindowDimensions();

  function press(event: GestureResponderEvent): void {
    const tap = tapOf(event, BareArea);
    if (tap && tap.y > height / 2) gate(onMiss, tap);
  }

  return (
    <Pressable
      testID={testID}
      accessible={false}
      focusable={false}
      tabIndex={-1}
      android_disableSound
      onPress={press}
      style={[styles.area, style]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({ area: { cursor: 'auto' } });
