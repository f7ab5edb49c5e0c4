import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { space, usePalette } from '@/ui/theme';

import { AppText } from './AppText';

/** The name is on the view around it, since a phone ignores `aria-label` on the indicator itself. */
export function Spinner({ name, captioned }: { name: string; captioned?: boolean }): ReactNode {
  return (
    <View accessible role="progressbar" aria-label={name} style={styles.spinner}>
      <ActivityIndicator aria-hidden color={usePalette().accent} />
      {captioned && <AppText tone="muted">{name}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  spinner: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.md,
    gap: space.md,
  },
});
