import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { corner, layout, space, useLook, usePalette } from '@/ui/theme';

import { AppText, type AppTextProps } from './AppText';

interface CardProps extends ViewProps {
  /** For a card of rows, which bring their own padding and are parted by a `Rule`. */
  divided?: boolean;
}

export function Card({ divided, style, ...rest }: CardProps): ReactNode {
  const { card, line } = usePalette();
  const colours = { backgroundColor: card, borderColor: line };
  return <View {...rest} style={[styles.card, !divided && styles.padded, colours, style]} />;
}

/** A thin line across a column, or down a row. */
export function Rule(): ReactNode {
  return <View style={[styles.rule, useLook().ground.line]} />;
}

interface FactProps extends Pick<AppTextProps, 'size'>, Pick<ViewProps, 'style'> {
  label: string;
  value: string;
}

/** A value under its label. */
export function Fact({ label, value, size, style }: FactProps): ReactNode {
  return (
    <View style={[layout.tight, style]}>
      <AppText size="label" tone="muted">
        {label}
      </AppText>
      <AppText size={size}>{value}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: corner.card },
  padded: { padding: space.lg, gap: space.lg },
  rule: { alignSelf: 'stretch', minWidth: 1, minHeight: 1 },
});
