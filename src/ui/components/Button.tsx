import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { corner, layout, space, target, useLook, type TextSize, type Tone } from '@/ui/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const LOOKS = {
  main: { ground: 'accent', ink: 'onAccent' },
  plain: { ground: 'well', ink: 'ink' },
  link: { ground: null, ink: 'link' },
  card: { ground: 'card', ink: 'ink' },
  soft: { ground: 'accentWash', ink: 'accent' },
  danger: { ground: 'danger', ink: 'onDanger' },
  risky: { ground: 'dangerWash', ink: 'danger' },
} satisfies Record<string, { ground: Tone | null; ink: Tone }>;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  title: string;
  look?: keyof typeof LOOKS;
  icon?: IconName;
  size?: TextSize;
  /** For the main action of a screen. */
  tall?: boolean;
  busy?: boolean;
  /** The most that the title takes. The rest is cut. */
  lines?: number;
}

export function Button({
  title,
  look = 'main',
  icon,
  size = 'strong',
  tall,
  busy,
  lines,
  style,
  ...rest
}: ButtonProps): ReactNode {
  const { palette, ground: grounds } = useLook();
  const ground = LOOKS[look].ground && (rest.disabled ? 'well' : LOOKS[look].ground);
  const ink = rest.disabled ? 'muted' : LOOKS[look].ink;
  return (
    <Touchable
      // With no label of its own, Android calls a button "busy" for good once it has been.
      aria-label={title}
      aria-busy={busy}
      {...rest}
      style={[styles.button, tall && styles.tall, ground && grounds[ground], style]}
    >
      {busy && <ActivityIndicator aria-hidden color={palette[ink]} />}
      {icon && !busy && <Icon name={icon} tone={ink} size={20} />}
      <AppText
        size={size}
        tone={ink}
        numberOfLines={lines}
        style={[layout.shrink, layout.centredText]}
      >
        {title}
      </AppText>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  name: string;
  icon: IconName;
  tone?: Tone;
}

export function IconButton({ name, icon, tone, style, ...rest }: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={name} {...rest} style={[layout.centred, style]}>
      <Icon name={icon} tone={tone} />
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
  tall: { minHeight: target.key },
});
