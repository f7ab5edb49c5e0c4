import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { strings } from '@/i18n/strings';
import { corner, layout, space, target, usePalette } from '@/ui/theme';

import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Words } from './Words';

const DIGIT_ROWS = ['123', '456', '789'];

/** Keys grow on a tall phone, up to where the top row would leave the thumb's reach. */
const KEY_SHARE_OF_SCREEN = 0.08;
const TALLEST_KEY = 68;

/** A digit at 26 points stays inside its key up to this text size. */
const LARGEST_KEY_TEXT = 1.6;

interface KeypadProps {
  onEdit(change: (typed: string) => string): void;
  onDone(): void;
  /** False while Done would have no effect. It keeps its look, as that lasts only a moment. */
  ready: boolean;
}

export const Keypad = memo(function Keypad({ onEdit, onDone, ready }: KeypadProps): ReactNode {
  const palette = usePalette();
  const { height } = useWindowDimensions();
  const minHeight = Math.min(Math.max(target.key, height * KEY_SHARE_OF_SCREEN), TALLEST_KEY);
  const key = [styles.key, { minHeight, backgroundColor: palette.well }];

  const digitKey = (digit: string): ReactNode => (
    <Touchable key={digit} onPress={() => onEdit((typed) => typed + digit)} style={key}>
      <Words size="key" maxFontSizeMultiplier={LARGEST_KEY_TEXT}>
        {digit}
      </Words>
    </Touchable>
  );

  return (
    <View style={layout.stack}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits} style={styles.row}>
          {[...digits].map(digitKey)}
        </View>
      ))}
      <View style={styles.row}>
        <Touchable
          aria-label={strings.entry.backspace}
          onPress={() => onEdit((typed) => typed.slice(0, -1))}
          onLongPress={() => onEdit(() => '')}
          style={key}
        >
          <Icon name="backspace" color={palette.ink} />
        </Touchable>
        {digitKey('0')}
        <Touchable
          disabled={!ready}
          onPress={onDone}
          style={[key, { backgroundColor: palette.accent }]}
        >
          <Words size="title" tone="onAccent" maxFontSizeMultiplier={LARGEST_KEY_TEXT}>
            {strings.entry.done}
          </Words>
        </Touchable>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  key: { flex: 1, alignItems: 'center', borderRadius: corner.control },
});
