import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { PadKey } from '@/core/input/fieldText';
import { strings } from '@/i18n/strings';
import { space, target } from '@/ui/theme';

import { createFingers, type Fingers } from './fingers';
import { Key, type KeyProps } from './Key';

/** Keys grow on a tall phone, up to where the top row would leave the thumb's reach. */
const KEY_SHARE_OF_SCREEN = 0.078;
const TALLEST_KEY = 68;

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
  const share = useWindowDimensions().height * KEY_SHARE_OF_SCREEN;
  const keyHeight = Math.min(Math.max(target.key, share), TALLEST_KEY);
  const [fingers] = useState(createFingers);
  useEffect(() => fingers.surface.set(task), [fingers, task]);
  const { upper, lower, confirm } = words[types];
  return (
    <View testID="keypad" style={[styles.pad, { height: 4 * keyHeight + 3 * space.sm }]}>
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
          name={words.backspace}
          icon="backspace"
          onPress={() => onKey('backspace')}
          onLongPress={() => onKey('clear')}
        />
        <Digits fingers={fingers} digits="0" onKey={onKey} />
        <Key
          fingers={fingers}
          name={confirm}
          wash="accent"
          status={status}
          wide
          onPress={() => onKey('enter')}
        />
      </View>
    </View>
  );
}

interface DigitsProps extends Pick<KeypadProps, 'onKey'> {
  fingers: Fingers;
  digits: string;
}

function Digits({ fingers, digits, onKey }: DigitsProps): ReactNode {
  return [...digits].map((text) => (
    <Key key={text} fingers={fingers} name={text} onPress={() => onKey({ text })} />
  ));
}

const styles = StyleSheet.create({
  pad: { gap: space.sm },
  row: { flexGrow: 1, flexBasis: 0, flexDirection: 'row', gap: space.sm },
  column: { flexGrow: 1, flexBasis: 0, gap: space.sm },
  // Three keys across or down, with the gaps between them.
  three: { flexGrow: 3, flexBasis: 2 * space.sm },
});
