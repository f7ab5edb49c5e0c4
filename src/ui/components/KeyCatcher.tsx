import type { ReactNode, Ref } from 'react';
import { Platform, StyleSheet, TextInput } from 'react-native';

import { strings } from '@/i18n/strings';

import { LITERAL_INPUT } from './Field';

export interface KeyCatcherProps {
  /** A new number gives a new, empty field. */
  generation: number;
  fieldRef: Ref<TextInput>;
  onType(text: string): void;
  onEnter(): void;
  onBlur(): void;
}

/** An unseen field, since only a focused field receives a hardware scanner's keys. */
export function KeyCatcher({
  generation,
  fieldRef,
  onType,
  onEnter,
  onBlur,
}: KeyCatcherProps): ReactNode {
  const unseen = {
    ...LITERAL_INPUT,
    inputMode: 'none',
    caretHidden: true,
    contextMenuHidden: true,
    onSubmitEditing: () => onEnter(),
  } as const;
  return (
    <>
      <TextInput
        {...unseen}
        key={generation}
        ref={fieldRef}
        aria-label={strings.scanner.hardware}
        onChangeText={onType}
        onBlur={onBlur}
        style={styles.unseen}
      />
      {/* A Tab moves Android's focus on. The Enter after it lands here, and not on Close. */}
      {Platform.OS === 'android' && (
        <TextInput {...unseen} aria-hidden style={[styles.unseen, styles.next]} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', top: 0, left: 0, width: 1, height: 1, padding: 0, opacity: 0 },
  next: { left: 1 },
});
