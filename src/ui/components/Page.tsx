import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { strings } from '@/i18n/strings';
import { layout, space, target, usePalette } from '@/ui/theme';

import { AppText } from './AppText';
import { IconButton } from './Button';

interface HeaderProps {
  title: string;
  onBack?(): void;
  onMenu?(): void;
}

export function Header({ title, onBack, onMenu }: HeaderProps): ReactNode {
  const { card, line } = usePalette();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { backgroundColor: card, borderColor: line, paddingTop: top }]}>
      {onBack && <IconButton name={strings.action.back} icon="back" onPress={onBack} />}
      <AppText role="heading" size="title" style={[styles.title, !onBack && styles.inset]}>
        {title}
      </AppText>
      {onMenu && <IconButton name={strings.action.menu} icon="menu" onPress={onMenu} />}
    </View>
  );
}

interface PageProps {
  /** For a page outside the tabs, which has no tab bar to keep it off the home bar. */
  header?: HeaderProps;
  /** The main action, pinned under the thumb. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Page({ header, footer, children }: PageProps): ReactNode {
  const { page, line } = usePalette();
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={[layout.fill, { backgroundColor: page }]}>
      {header && <Header {...header} />}
      <Scroller>{children}</Scroller>
      {footer && <View style={[styles.footer, { borderColor: line }]}>{footer}</View>}
      {header && <View style={{ height: bottom }} />}
    </KeyboardAvoidingView>
  );
}

function Scroller({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderBottomWidth: 1,
  },
  title: { flex: 1, minHeight: target.key, paddingVertical: space.lg - 1 },
  inset: { marginLeft: space.md },
  content: { flexGrow: 1, padding: space.lg, gap: space.md },
  footer: { padding: space.lg, gap: space.sm, borderTopWidth: 1 },
});
