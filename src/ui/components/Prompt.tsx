import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { strings } from '@/i18n/strings';
import { BACKDROP, layout, space } from '@/ui/theme';

import { Button } from './Button';
import { Card } from './Card';
import { Words } from './Words';

interface PromptProps {
  title: string;
  children: ReactNode;
}

function PromptCard({ title, children, low }: PromptProps & { low?: boolean }): ReactNode {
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
          <Words role="heading" size="title">
            {title}
          </Words>
          {children}
        </Card>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

/** A route's dialog. It sits at the top, where the keyboard cannot cover its field or buttons. */
export function Prompt(props: PromptProps): ReactNode {
  return (
    <View role="dialog" aria-modal aria-label={props.title} style={layout.fill}>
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
  return (
    <Pressable
      role="button"
      aria-label={strings.action.cancel}
      onPress={() => onPress()}
      style={styles.dimmed}
    />
  );
}

interface PromptButtonsProps {
  onCancel(): void;
  /** The button that goes ahead. */
  children: ReactNode;
}

export function PromptButtons({ onCancel, children }: PromptButtonsProps): ReactNode {
  return (
    <View style={layout.wrap}>
      <Button title={strings.action.cancel} look="plain" onPress={onCancel} style={styles.cancel} />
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
        <Words>{help}</Words>
        <PromptButtons onCancel={onDecline}>
          <Button title={action} look="danger" onPress={onConfirm} />
        </PromptButtons>
      </PromptCard>
    </Popup>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: BACKDROP },
  dimmed: { ...StyleSheet.absoluteFill, backgroundColor: BACKDROP },
  content: { paddingHorizontal: space.md },
  low: { flexGrow: 1, justifyContent: 'center' },
  card: { gap: space.md },
  cancel: { flexGrow: 1 },
  goAhead: { flexGrow: 3 },
});
