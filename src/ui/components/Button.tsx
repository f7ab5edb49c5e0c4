import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { corner, layout, space, useLook, usePalette, type Tone } from '@/ui/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const LOOKS = {
  main: { ground: 'accent', ink: 'onAccent' },
  plain: { ground: 'well', ink: 'ink' },
  link: { ground: null, ink: 'accent' },
  card: { ground: 'card', ink: 'ink' },
  chosen: { ground: 'accentWash', ink: 'accent' },
  danger: { ground: 'danger', ink: 'onDanger' },
  risky: { ground: 'dangerWash', ink: 'danger' },
} satisfies Record<string, { ground: Tone | null; ink: Tone }>;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  title: string;
  look?: keyof typeof LOOKS;
  icon?: IconName;
  size?: 'strong' | 'tag';
  busy?: boolean;
}

export function Button({
  title,
  look = 'main',
  icon,
  size = 'strong',
  busy,
  style,
  ...rest
}: ButtonProps): ReactNode {
  const { palette, ground: grounds } = useLook();
  const ground = LOOKS[look].ground && (rest.disabled ? 'well' : LOOKS[look].ground);
  const ink = rest.disabled ? 'muted' : LOOKS[look].ink;
  return (
    <Touchable {...rest} aria-busy={busy} style={[styles.button, ground && grounds[ground], style]}>
      {busy && <ActivityIndicator aria-hidden color={palette[ink]} />}
      {icon && !busy && <Icon name={icon} color={palette[ink]} size={20} />}
      <AppText size={size} tone={ink} style={[layout.shrink, layout.centredText]}>
        {title}
      </AppText>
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
