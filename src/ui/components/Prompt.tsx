import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { strings } from '@/i18n/strings';
import { BACKDROP, layout, space } from '@/ui/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { dialogProps } from './dialogProps';
import { useAnnouncement } from './Message';
import { Touchable } from './Touchable';

interface PromptProps {
  title: string;
  /** For a dialog with no field, which no keyboard will cover. */
  low?: boolean;
  children: ReactNode;
}

function PromptCard({ title, children, low }: PromptProps): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
      <ScrollView
        keyboardShouldPersistTaps="always"
        contentContainerStyle={[
          styles.content,
          low && styles.low,
          { paddingTop: top + space.lg, paddingBottom: bottom + space.lg },
        ]}
      >
        <Card style={styles.card}>
          {/* The first stop for Tab, so a scanner's Tab and Enter reach Cancel and nothing after it. */}
          <View tabIndex={low ? 0 : undefined} collapsable={false}>
            <AppText role="heading" size="title">
              {title}
            </AppText>
          </View>
          {children}
        </Card>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

/** A route's dialog. It sits at the top, where the keyboard cannot cover its field or buttons. */
export function Prompt(props: PromptProps): ReactNode {
  useAnnouncement(props.title);
  return (
    <View {...dialogProps(props.title)} style={layout.fill}>
      <PromptCard {...props} />
    </View>
  );
}

interface PopupProps {
  name: string;
  onDismiss(): void;
  children: ReactNode;
}

/** A dialog that belongs to the screen under it. Android's Back closes just the dialog. */
export function Popup({ name, onDismiss, children }: PopupProps): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={name}
      onRequestClose={onDismiss}
    >
      {children}
    </Modal>
  );
}

/** The dimmed screen behind a menu. Tapping it closes the menu. */
export function Backdrop({ onPress }: { onPress(): void }): ReactNode {
  return <Touchable aria-label={strings.action.cancel} onPress={onPress} style={styles.dimmed} />;
}

interface PromptButtonsProps {
  onCancel(): void;
  /** While the work is under way, it is too late to cancel. */
  busy?: boolean;
  /** The button that goes ahead. */
  children: ReactNode;
}

export function PromptButtons({ onCancel, busy, children }: PromptButtonsProps): ReactNode {
  return (
    <View style={layout.wrap}>
      <Button
        title={strings.action.cancel}
        look="plain"
        disabled={busy}
        onPress={onCancel}
        style={styles.cancel}
      />
      <View style={styles.goAhead}>{children}</View>
    </View>
  );
}

interface ConfirmProps {
  title: string;
  help: string;
  action: string;
  onConfirm(): void;
  onDecline(): void;
}

export function Confirm({ title, help, action, onConfirm, onDecline }: ConfirmProps): ReactNode {
  return (
    <Popup name={title} onDismiss={onDecline}>
      <PromptCard title={title} low>
        <AppText>{help}</AppText>
        <PromptButtons onCancel={onDecline}>
          <Button title={action} look="danger" onPress={onConfirm} />
        </PromptButtons>
      </PromptCard>
    </Popup>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: BACKDROP },
  dimmed: { ...StyleSheet.absoluteFill, backgroundColor: BACKDROP, opacity: 1 },
  content: { paddingHorizontal: space.md },
  low: { flexGrow: 1, justifyContent: 'center' },
  card: { gap: space.md },
  cancel: { flexGrow: 1 },
  goAhead: { flexGrow: 3 },
});
