import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { typeScale, useLook, type Tone } from '@/ui/theme';

export interface AppTextProps extends TextProps {
  size?: keyof typeof typeScale;
  tone?: Tone;
}

/** All text, on the type scale and with digits that line up. */
export function AppText({ size = 'body', tone = 'ink', style, ...rest }: AppTextProps): ReactNode {
  const color = useLook().ink[tone];
  const level = rest.role === 'heading' ? 1 : undefined;
  return <Text aria-level={level} {...rest} style={[styles.base, styles[size], color, style]} />;
}

const styles = StyleSheet.create({
  base: { fontVariant: ['tabular-nums'], maxWidth: '100%' },
  ...typeScale,
});
