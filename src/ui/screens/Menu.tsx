import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { strings } from '@/i18n/strings';
import { Card } from '@/ui/components/Card';
import { dialogProps } from '@/ui/components/dialogProps';
import { Option } from '@/ui/components/Option';
import { Backdrop } from '@/ui/components/Prompt';
import { space, target } from '@/ui/theme';

interface MenuProps {
  onAbout(): void;
  onClearAll(): void;
  onClose(): void;
}

export function Menu({ onAbout, onClearAll, onClose }: MenuProps): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <View
      {...dialogProps(strings.action.menu)}
      style={[styles.menu, { paddingTop: top + target.key }]}
    >
      <Backdrop onPress={onClose} />
      <Card style={styles.card}>
        <Option title={strings.about.title} icon="about" onPress={onAbout} />
        <Option title={strings.clear.open} icon="delete" tone="danger" onPress={onClearAll} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  menu: { flex: 1, alignItems: 'flex-end', paddingHorizontal: space.sm },
  card: { minWidth: 220, maxWidth: '100%', paddingVertical: space.sm, gap: 0 },
});
