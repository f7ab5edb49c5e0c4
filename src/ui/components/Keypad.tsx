import { memo, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, Text, useWindowDimensions, View } from 'react-native';

import type { PadKey } from '@/core/input/keys';
import { strings } from '@/i18n/strings';
import { corner, space, target, typeScale, useLook, type Tone } from '@/ui/theme';

import { Touchable, type TouchableProps } from './Touchable';

/** Keys grow on a tall phone, up to where the top row would leave the thumb's reach. */
const KEY_SHARE_OF_SCREEN = 0.08;
const TALLEST_KEY = 68;

/** Text stays inside its key up to this size. */
const LARGEST_KEY_TEXT = 1.6;

/** A key of the column beside the digits. It types its text, unless it has an action. */
export interface SideKey {
  name: string;
  text: string;
  onPress?(): void;
}

interface KeypadProps {
  onKey(key: PadKey): void;
  sideKeys: SideKey[];
  /** The title of the key that does what Enter does. */
  confirm: string;
  status?: 'ready' | 'busy' | 'blocked';
  /** Changes when the keypad starts on another item, which a double tap must not reach. */
  item?: number;
}

/** Mounted for every item, so each key is as few components as it can be, and none is an icon. */
export const Keypad = memo(function Keypad(props: KeypadProps): ReactNode {
  const { onKey, status = 'ready' } = props;
  const { ink, ground, palette } = useLook();
  const { height } = useWindowDimensions();
  const [own] = useState(Symbol);
  const tall = Math.min(Math.max(target.key, height * KEY_SHARE_OF_SCREEN), TALLEST_KEY);

  const key = (text: string, wash: Tone, more?: Partial<TouchableProps>): ReactNode => (
    <Touchable
      key={text}
      surface={props.item ?? own}
      onPress={() => onKey({ text })}
      {...more}
      style={[styles.key, ground[wash], more?.style]}
    >
      {more?.['aria-busy'] && <ActivityIndicator aria-hidden color={palette.onAccent} />}
      <Text
        maxFontSizeMultiplier={LARGEST_KEY_TEXT}
        style={[
          text.length > 1 ? styles.word : styles.sign,
          wash === 'accent' ? ink.onAccent : ink.ink,
        ]}
      >
        {text}
      </Text>
    </Touchable>
  );
  const digits = (row: string): ReactNode => (
    <View style={styles.row}>{[...row].map((d) => key(d, 'well'))}</View>
  );

  return (
    <View testID="keypad" style={[styles.pad, { height: 4 * tall + 3 * space.sm }]}>
      <View style={[styles.row, styles.three]}>
        <View style={[styles.pad, styles.three]}>
          {digits('123')}
          {digits('456')}
          {digits('789')}
        </View>
        <View style={styles.column}>
          {props.sideKeys.map(({ name, text, ...action }) =>
            key(text, 'accentWash', { 'aria-label': name, ...action }),
          )}
        </View>
      </View>
      <View style={styles.row}>
        {key(strings.keypad.backspaceSign, 'well', {
          'aria-label': strings.keypad.backspace,
          onPress: () => onKey('backspace'),
          onLongPress: () => onKey('clear'),
        })}
        {key('0', 'well')}
        {key(props.confirm, status === 'blocked' ? 'well' : 'accent', {
          'aria-busy': status === 'busy',
          disabled: status === 'blocked',
          onPress: () => onKey('enter'),
          style: styles.two,
        })}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  pad: { gap: space.sm },
  row: { flexGrow: 1, flexBasis: 0, flexDirection: 'row', gap: space.sm },
  column: { flexGrow: 1, flexBasis: 0, gap: space.sm },
  key: {
    flexGrow: 1,
    flexBasis: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    borderRadius: corner.control,
  },
  // Several keys across or down, with the gaps between them.
  two: { flexGrow: 2, flexBasis: space.sm },
  three: { flexGrow: 3, flexBasis: 2 * space.sm },
  sign: typeScale.key,
  word: typeScale.title,
});
