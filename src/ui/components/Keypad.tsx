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

/** Text stays inside its key up to this size. */
const LARGEST_KEY_TEXT = 1.6;

interface KeypadProps {
  onEdit(change: (typed: string) => string): void;
  onDone(): void;
  /** False while Done would have no effect. It keeps its look, as that lasts only a moment. */
  ready: boolean;
}

export const Keypad = memo(function Keypad({ onEdit, onDone, ready }: KeypadProps): ReactNode {
  const { accent, ink, well } = usePalette();
  const { height } = useWindowDimensions();
  const minHeight = Math.min(Math.max(target.key, height * KEY_SHARE_OF_SCREEN), TALLEST_KEY);
  const row = [styles.row, { minHeight }];

  return (
    <View style={layout.stack}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits} style={row}>
          {[...digits].map((digit) => (
            <DigitKey key={digit} digit={digit} ground={well} onEdit={onEdit} />
          ))}
        </View>
      ))}
      <View style={row}>
        <Touchable
          aria-label={strings.entry.backspace}
          onPress={() => onEdit((typed) => typed.slice(0, -1))}
          onLongPress={() => onEdit(() => '')}
          style={[styles.key, { backgroundColor: well }]}
        >
          <Icon name="backspace" color={ink} />
        </Touchable>
        <DigitKey digit="0" ground={well} onEdit={onEdit} />
        <Touchable
          disabled={!ready}
          onPress={onDone}
          style={[styles.key, { backgroundColor: accent }]}
        >
          <Words size="title" tone="onAccent" maxFontSizeMultiplier={LARGEST_KEY_TEXT}>
            {strings.entry.done}
          </Words>
        </Touchable>
      </View>
    </View>
  );
});

interface DigitKeyProps extends Pick<KeypadProps, 'onEdit'> {
  digit: string;
  ground: string;
}

const DigitKey = memo(function DigitKey({ digit, ground, onEdit }: DigitKeyProps): ReactNode {
  return (
    <Touchable
      onPress={() => onEdit((typed) => typed + digit)}
      style={[styles.key, { backgroundColor: ground }]}
    >
      <Words size="key" maxFontSizeMultiplier={LARGEST_KEY_TEXT}>
        {digit}
      </Words>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  key: { flex: 1, alignItems: 'center', borderRadius: corner.control },
});
