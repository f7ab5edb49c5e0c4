import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { corner, layout, space, usePalette, type Tone } from '@/ui/theme';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';
import { Words } from './Words';

const LOOKS = {
  main: { ground: 'accent', ink: 'onAccent' },
  plain: { ground: 'well', ink: 'ink' },
  link: { ground: null, ink: 'accent' },
  chosen: { ground: 'accentWash', ink: 'accent' },
  danger: { ground: 'danger', ink: 'onDanger' },
  risky: { ground: 'dangerWash', ink: 'danger' },
  disabled: { ground: 'well', ink: 'muted' },
} satisfies Record<string, { ground: Tone | null; ink: Tone }>;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  title: string;
  look?: keyof typeof LOOKS;
  icon?: IconName;
  busy?: boolean;
}

export function Button({
  title,
  look = 'main',
  icon,
  busy,
  style,
  ...rest
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const { ground, ink } = LOOKS[rest.disabled ? 'disabled' : look];
  return (
    <Touchable
      {...rest}
      aria-busy={busy}
      style={[styles.button, ground && { backgroundColor: palette[ground] }, style]}
    >
      {busy && <ActivityIndicator aria-hidden color={palette[ink]} />}
      {icon && !busy && <Icon name={icon} color={palette[ink]} size={20} />}
      <Words size="strong" tone={ink} style={[layout.shrink, layout.centredText]}>
        {title}
      </Words>
    </Touchable>
  );
}

interface IconButtonProps {
  name: string;
  icon: IconName;
  onPress(): void;
}

export function IconButton({ name, icon, onPress }: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={name} onPress={onPress} style={styles.icon}>
      <Icon name={icon} color={usePalette().ink} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...layout.row,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: corner.control,
    maxWidth: '100%',
  },
  icon: { alignItems: 'center' },
});
