import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { textGrowth, typeScale, useLook, type TextSize, type Tone } from '@/ui/theme';

const GrowthContext = createContext(textGrowth.usual);

/** Around controls that must keep their place on a small phone, so their text grows less. */
export function Pinned({ children }: { children: ReactNode }): ReactNode {
  return <GrowthContext value={textGrowth.pinned}>{children}</GrowthContext>;
}

/** The `maxFontSizeMultiplier` of all text and fields. Nothing outgrows the quantity. */
export function useGrowthLimit(size: TextSize): number {
  return Math.min(use(GrowthContext), typeScale.quantity.fontSize / typeScale[size].fontSize);
}

export interface AppTextProps extends TextProps {
  size?: TextSize;
  tone?: Tone;
}

/** All text, on the type scale and with digits that line up. */
export function AppText({ size = 'body', tone = 'ink', style, ...rest }: AppTextProps): ReactNode {
  const color = useLook().ink[tone];
  return (
    <Text
      aria-level={rest.role === 'heading' ? 1 : undefined}
      {...rest}
      maxFontSizeMultiplier={useGrowthLimit(size)}
      style={[styles.base, styles[size], color, style]}
    />
  );
}

const styles = StyleSheet.create({
  base: { fontVariant: ['tabular-nums'], maxWidth: '100%' },
  ...typeScale,
});
