import { use, useEffect, useRef, useState, type ReactNode } from 'react';
import {
  ActivityIndicator,
  Pressable,
  StyleSheet,
  Text,
  useWindowDimensions,
  View,
  type GestureResponderEvent,
} from 'react-native';

import type { PadKey } from '@/core/input/fieldText';
import type { Size } from '@/core/labelPicker/placement';
import { strings } from '@/i18n/strings';
import { corner, PRESSED_OPACITY, space, target, typeScale, useLook, type Tone } from '@/ui/theme';

import { createFingers, type Fingers } from './fingers';
import { TapGateContext, tapOf } from './Touchable';

/** Keys grow on a tall phone, up to where the top row would leave the thumb's reach. */
const KEY_SHARE_OF_SCREEN = 0.08;
const TALLEST_KEY = 68;

/** Text stays inside its key up to this size. */
const LARGEST_KEY_TEXT = 1.6;

/** The size of a digit key, and the height of a key in the column beside the digits. */
export function useKeySize(): Size & { sideHeight: number } {
  const screen = useWindowDimensions();
  const height = Math.min(Math.max(target.key, screen.height * KEY_SHARE_OF_SCREEN), TALLEST_KEY);
  const width = (screen.width - 2 * space.md - 3 * space.sm) / 4;
  return { width, height, sideHeight: (3 * height + space.sm) / 2 };
}

interface KeyProps {
  fingers: Fingers;
  text: string;
  name?: string;
  wash?: Tone;
  status?: 'ready' | 'busy' | 'blocked';
  wide?: boolean;
  onPress(): void;
  onLongPress?(): void;
}

function Key({
  fingers,
  text,
  name,
  wash = 'well',
  status,
  wide,
  onPress,
  onLongPress,
}: KeyProps): ReactNode {
  const { ink, ground, palette } = useLook();
  const gate = use(TapGateContext);
  const view = useRef<View>(null);
  const disabled = status === 'blocked';

  function press(event: GestureResponderEvent): void {
    if (!disabled) gate(onPress, tapOf(event, fingers.surface.get()));
  }
  useEffect(() => fingers.add(view, press));

  return (
    <Pressable
      ref={view}
      role="button"
      aria-label={name}
      aria-busy={status === 'busy'}
      disabled={disabled}
      onTouchStart={(event) => fingers.down(view, event)}
      onTouchEnd={fingers.up}
      onTouchCancel={fingers.up}
      onPress={(event) => fingers.areDown() || press(event)}
      onLongPress={onLongPress}
      style={({ pressed }) => [
        styles.key,
        ground[disabled ? 'well' : wash],
        wide && styles.two,
        pressed && styles.pressed,
      ]}
    >
      {status === 'busy' && <ActivityIndicator aria-hidden color={palette.onAccent} />}
      <Text
        maxFontSizeMultiplier={LARGEST_KEY_TEXT}
        style={[
          text.length > 1 ? styles.word : styles.sign,
          disabled ? ink.muted : wash === 'accent' ? ink.onAccent : ink.ink,
        ]}
      >
        {text}
      </Text>
    </Pressable>
  );
}

interface DigitsProps extends Pick<KeypadProps, 'onKey'> {
  fingers: Fingers;
  digits: string;
}

function Digits({ fingers, digits, onKey }: DigitsProps): ReactNode {
  return [...digits].map((text) => (
    <Key key={text} fingers={fingers} text={text} onPress={() => onKey({ text })} />
  ));
}

interface KeypadProps extends Pick<KeyProps, 'status'> {
  /** A quantity has × and + and Done. A barcode has ABC, a hyphen and Continue. */
  types: 'quantity' | 'barcode';
  /** Changes when the keypad starts on something else, which a double tap must not reach. */
  task: string;
  onKey(key: PadKey): void;
  onLetters(): void;
}

const words = strings.keypad;

export function Keypad({ types, task, status, onKey, onLetters }: KeypadProps): ReactNode {
  const { height } = useKeySize();
  const [fingers] = useState(createFingers);
  useEffect(() => fingers.surface.set(task), [fingers, task]);
  const { upper, lower, confirm } = words[types];
  return (
    <View testID="keypad" style={[styles.pad, { height: 4 * height + 3 * space.sm }]}>
      <View style={[styles.row, styles.three]}>
        <View style={[styles.pad, styles.three]}>
          {['123', '456', '789'].map((digits) => (
            <View key={digits} style={styles.row}>
              <Digits fingers={fingers} digits={digits} onKey={onKey} />
            </View>
          ))}
        </View>
        <View style={styles.column}>
          <Key
            fingers={fingers}
            {...upper}
            wash="accentWash"
            onPress={types === 'barcode' ? onLetters : () => onKey(upper)}
          />
          <Key fingers={fingers} {...lower} wash="accentWash" onPress={() => onKey(lower)} />
        </View>
      </View>
      <View style={styles.row}>
        <Key
          fingers={fingers}
          {...words.backspace}
          onPress={() => onKey('backspace')}
          onLongPress={() => onKey('clear')}
        />
        <Digits fingers={fingers} digits="0" onKey={onKey} />
        <Key
          fingers={fingers}
          text={confirm}
          wash="accent"
          status={status}
          wide
          onPress={() => onKey('enter')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { gap: space.sm },
  row: { flexGrow: 1, flexBasis: 0, flexDirection: 'row', gap: space.sm },
  column: { flexGrow: 1, flexBasis: 0, gap: space.sm },
  key: {
    flexGrow: 1,
    flexBasis: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: corner.control,
  },
  pressed: { opacity: PRESSED_OPACITY },
  // Several keys across or down, with the gaps between them.
  two: { flexGrow: 2, flexBasis: space.sm },
  three: { flexGrow: 3, flexBasis: 2 * space.sm },
  sign: typeScale.key,
  word: typeScale.title,
});
