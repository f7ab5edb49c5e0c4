import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { layout, space, usePalette } from '@/ui/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  title: string;
  help: string;
  on: boolean;
  onChange(on: boolean): void;
}

/** Browsers take these two: the colour of a thumb that is on, and leaving a control out of reach. */
const thumb = (color: string): object => ({ thumbColor: color, activeThumbColor: color });
const INERT: object = { inert: true };

/** The control is the touchable over the row, which has a name and the guard. The switch only shows. */
export function SwitchRow({ title, help, on, onChange }: SwitchRowProps): ReactNode {
  const palette = usePalette();
  return (
    <View style={layout.row}>
      <View style={styles.words}>
        <AppText aria-hidden size="strong">
          {title}
        </AppText>
        <AppText size="note" tone="muted">
          {help}
        </AppText>
      </View>
      <View aria-hidden {...INERT}>
        <Switch
          value={on}
          trackColor={{ false: palette.fieldLine, true: palette.accent }}
          {...thumb(palette.knob)}
        />
      </View>
      <Touchable
        role="switch"
        aria-label={title}
        aria-checked={on}
        onPress={() => onChange(!on)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({ words: { flex: 1, gap: space.xs } });
