import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { strings } from '@/i18n/strings';
import { layout, space, target, usePalette } from '@/ui/theme';

import { AppText, Pinned } from './AppText';
import { Button, IconButton, type ButtonProps } from './Button';

export interface HeaderProps {
  title: string;
  onBack?(): void;
  onMenu?(): void;
  /** The way out, in words. */
  exit?: Pick<ButtonProps, 'title' | 'disabled' | 'onPress'>;
}

export function Header({ title, onBack, onMenu, exit }: HeaderProps): ReactNode {
  const { card, line } = usePalette();
  const { top } = useSafeAreaInsets();
  return (
    <View
      testID="header"
      style={[styles.header, { backgroundColor: card, borderColor: line, paddingTop: top }]}
    >
      <Pinned>
        {onBack && <IconButton name={strings.action.back} icon="back" onPress={onBack} />}
        <AppText role="heading" size="title" style={[styles.title, !onBack && styles.inset]}>
          {title}
        </AppText>
        {onMenu && <IconButton name={strings.action.menu} icon="menu" onPress={onMenu} />}
        {exit && <Button {...exit} look="link" />}
      </Pinned>
    </View>
  );
}

interface PageProps {
  /** For a page outside the tabs, which has no tab bar to keep it off the home bar. */
  header?: HeaderProps;
  /** The main action, pinned under the thumb. */
  footer?: ReactNode;
  /** For a prompt, whose field must keep the focus for a scanner. Elsewhere a stray tap ends typing. */
  keepsKeyboard?: boolean;
  children: ReactNode;
}

export function Page({ header, footer, keepsKeyboard, children }: PageProps): ReactNode {
  const { page } = usePalette();
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={[layout.fill, { backgroundColor: page }]}>
      {header && <Header {...header} />}
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps={keepsKeyboard ? 'always' : 'handled'}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
      {header && <View style={{ height: bottom }} />}
    </KeyboardAvoidingView>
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
  footer: { paddingHorizontal: space.lg, paddingVertical: space.md, gap: space.sm },
});
