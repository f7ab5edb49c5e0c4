import { memo, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { PadKey } from '@/core/keys';
import { strings } from '@/i18n/strings';
import { corner, layout, space, target, usePalette } from '@/ui/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const DIGIT_ROWS = ['123', '456', '789'];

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

export const Keypad = memo(function Keypad(props: KeypadProps): ReactNode {
  const { onKey, status = 'ready' } = props;
  const palette = usePalette();
  const { height } = useWindowDimensions();
  const [own] = useState(Symbol);
  const surface = props.item ?? own;
  const minHeight = Math.min(Math.max(target.key, height * KEY_SHARE_OF_SCREEN), TALLEST_KEY);
  const row = [styles.row, { minHeight }];
  const digit = (text: string): ReactNode => (
    <TextKey key={text} name={text} text={text} {...{ surface, onKey }} ground={palette.well} />
  );

  return (
    <View style={styles.pad}>
      <View style={styles.row}>
        <View style={styles.digits}>
          {DIGIT_ROWS.map((digits) => (
            <View key={digits} style={row}>
              {[...digits].map(digit)}
            </View>
          ))}
        </View>
        <View style={styles.side}>
          {props.sideKeys.map((key) => (
            <TextKey key={key.name} {...key} {...{ surface, onKey }} ground={palette.accentWash} />
          ))}
        </View>
      </View>
      <View style={row}>
        <View style={styles.half}>
          <Touchable
            aria-label={strings.keypad.backspace}
            surface={surface}
            onPress={() => onKey('backspace')}
            onLongPress={() => onKey('clear')}
            style={[styles.key, { backgroundColor: palette.well }]}
          >
            <Icon name="backspace" color={palette.ink} />
          </Touchable>
          {digit('0')}
        </View>
        <Touchable
          surface={surface}
          disabled={status === 'blocked'}
          aria-busy={status === 'busy'}
          onPress={() => onKey('enter')}
          style={[
            styles.key,
            styles.confirm,
            { backgroundColor: status === 'blocked' ? palette.well : palette.accent },
          ]}
        >
          {status === 'busy' && <ActivityIndicator aria-hidden color={palette.onAccent} />}
          <AppText
            size="title"
            tone={status === 'blocked' ? 'muted' : 'onAccent'}
            maxFontSizeMultiplier={LARGEST_KEY_TEXT}
          >
            {props.confirm}
          </AppText>
        </Touchable>
      </View>
    </View>
  );
});

interface TextKeyProps extends SideKey, Pick<KeypadProps, 'onKey'> {
  surface: unknown;
  ground: string;
}

const TextKey = memo(function TextKey({ name, text, ...props }: TextKeyProps): ReactNode {
  return (
    <Touchable
      aria-label={name}
      surface={props.surface}
      onPress={props.onPress ?? (() => props.onKey({ text }))}
      style={[styles.key, { backgroundColor: props.ground }]}
    >
      <AppText size={text.length > 1 ? 'strong' : 'key'} maxFontSizeMultiplier={LARGEST_KEY_TEXT}>
        {text}
      </AppText>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  pad: layout.stack,
  row: { flexDirection: 'row', gap: space.sm },
  // Three keys and the two gaps between them.
  digits: { flexGrow: 3, flexBasis: 2 * space.sm, gap: space.sm },
  side: { flex: 1, gap: space.sm },
  half: { flex: 1, flexDirection: 'row', gap: space.sm },
  key: { flex: 1, alignItems: 'center', borderRadius: corner.control },
  confirm: { flexDirection: 'row', gap: space.sm },
});
