import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/ui/components/AppText';
import { Icon, type IconName } from '@/ui/components/Icon';
import { Touchable } from '@/ui/components/Touchable';
import { corner, target, usePalette } from '@/ui/theme';

interface RoundButtonProps {
  name: string;
  icon: IconName;
  /** Makes the button a switch. */
  on?: boolean;
  /** Stands out, as a lamp that is on. */
  lit?: boolean;
  /** A few signs beside the icon. */
  mark?: string;
  large?: boolean;
  onPress(): void;
}

export function RoundButton(props: RoundButtonProps): ReactNode {
  const { name, icon, on, lit, mark, large, onPress } = props;
  const palette = usePalette();
  const tone = lit ? 'page' : 'ink';
  const colours = { backgroundColor: lit ? palette.ink : palette.card, borderColor: palette.line };
  return (
    <Touchable
      role={on === undefined ? 'button' : 'switch'}
      aria-label={name}
      aria-checked={on}
      onPress={onPress}
      style={[styles.button, large && styles.large, colours]}
    >
      <Icon name={icon} tone={tone} size={22} />
      {Boolean(mark) && (
        <AppText size="tag" tone={tone}>
          {mark}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: corner.round,
  },
  large: { minWidth: target.key, minHeight: target.key },
});
