import { use, useEffect, useRef, type ReactNode } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, type View } from 'react-native';

import type { Tap } from '@/core/input/taps';
import { AppText } from '@/ui/components/AppText';
import { Icon, type IconName } from '@/ui/components/Icon';
import { TapGateContext, tapOf } from '@/ui/components/Touchable';
import { corner, PRESSED_OPACITY, space, useLook, type Tone } from '@/ui/theme';

import { KEY_REACH, type Fingers } from './fingers';

export interface KeyProps {
  fingers: Fingers;
  name: string;
  /** What the key shows, if that is not its name. */
  text?: string;
  icon?: IconName;
  wash?: Tone;
  status?: 'ready' | 'busy' | 'blocked';
  wide?: boolean;
  onPress(): void;
  onLongPress?(): void;
}

/** A finger presses it through `fingers`. A mouse, a keyboard or a screen reader, through Pressable. */
export function Key(props: KeyProps): ReactNode {
  const { fingers, name, text = name, icon, wash = 'well', status, onPress, onLongPress } = props;
  const { ground, palette } = useLook();
  const gate = use(TapGateContext);
  const view = useRef<View>(null);
  const disabled = status === 'blocked';
  const tone = disabled ? 'muted' : wash === 'accent' ? 'onAccent' : 'ink';

  function press(tap: Tap | undefined): void {
    if (!disabled) gate(onPress, tap);
  }
  useEffect(() => fingers.add(view, press));

  return (
    <Pressable
      ref={view}
      role="button"
      aria-label={name}
      aria-busy={status === 'busy'}
      disabled={disabled}
      hitSlop={KEY_REACH}
      onTouchStart={(event) => fingers.land(view, event)}
      onTouchEnd={fingers.lift}
      onTouchCancel={fingers.cancel}
      onPress={(event) => fingers.areDown() || press(tapOf(event, fingers.surface.get()))}
      onLongPress={onLongPress && (() => fingers.hasLetGoOf(view) || onLongPress())}
      style={({ pressed }) => [
        styles.key,
        ground[disabled ? 'well' : wash],
        props.wide && styles.wide,
        pressed && styles.pressed,
      ]}
    >
      {status === 'busy' && <ActivityIndicator aria-hidden color={palette.onAccent} />}
      {icon ? (
        <Icon name={icon} size={26} />
      ) : (
        <AppText size={text.length > 1 ? 'title' : 'key'} tone={tone}>
          {text}
        </AppText>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  key: {
    flexGrow: 1,
    flexBasis: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: corner.control,
  },
  // Two keys across, with the gap between them.
  wide: { flexGrow: 2, flexBasis: space.sm },
  pressed: { opacity: PRESSED_OPACITY },
});
