import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space, usePalette } from '@/ui/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface Tab {
  title: string;
  icon: IconName;
}

interface TabBarProps<T extends Tab> {
  tabs: T[];
  current: number;
  onChoose(tab: T): void;
}

/** iOS has no role for a tab. There, a button in a tab bar is spoken as one. */
const roles =
  Platform.OS === 'ios'
    ? ({ bar: { accessibilityRole: 'tabbar' }, tab: 'button' } as const)
    : ({ bar: { role: 'tablist' }, tab: 'tab' } as const);

/** Unlike the router's own bar, whose height is fixed, this one grows with the text size. */
export function TabBar<T extends Tab>({ tabs, current, onChoose }: TabBarProps<T>): ReactNode {
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  const look = { backgroundColor: palette.card, borderColor: palette.line, paddingBottom: bottom };
  return (
    <View {...roles.bar} style={[styles.bar, look]}>
      {tabs.map((tab, i) => {
        const tone = i === current ? 'accent' : 'muted';
        return (
          <Touchable
            key={tab.title}
            role={roles.tab}
            aria-selected={i === current}
            onPress={() => onChoose(tab)}
            style={styles.tab}
          >
            <Icon name={tab.icon} tone={tone} />
            <AppText size={i === current ? 'tag' : 'note'} tone={tone}>
              {tab.title}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', paddingVertical: space.sm - 2, gap: 2 },
});
