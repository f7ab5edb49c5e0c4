import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { corner, layout, space, usePalette } from '@/ui/theme';

import { AppText, type AppTextProps } from './AppText';

export function Card({ style, ...rest }: ViewProps): ReactNode {
  const { card, line } = usePalette();
  return (
    <View {...rest} style={[styles.card, { backgroundColor: card, borderColor: line }, style]} />
  );
}

interface FactProps extends Pick<AppTextProps, 'size'> {
  label: string;
  value: string;
}

/** A value under its label. */
export function Fact({ label, value, size }: FactProps): ReactNode {
  return (
    <View style={layout.tight}>
      <AppText size="label" tone="muted">
        {label}
      </AppText>
      <AppText size={size}>{value}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: corner.card, padding: space.lg, gap: space.lg },
});
