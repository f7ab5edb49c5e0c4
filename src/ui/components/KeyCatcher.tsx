import type { ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { strings } from '@/i18n/strings';

import { LITERAL_INPUT } from './Field';

export interface KeyCatcherProps {
  /** A new number gives a new, empty field. */
  generation: number;
  fieldRef(field: TextInput | null): void;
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
  return (
    <TextInput
      {...LITERAL_INPUT}
      key={generation}
      ref={fieldRef}
      aria-label={strings.scanner.hardware}
      inputMode="none"
      caretHidden
      contextMenuHidden
      onChangeText={onType}
      onSubmitEditing={() => onEnter()}
      onBlur={onBlur}
      style={styles.unseen}
    />
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', top: 0, width: 1, height: 1, opacity: 0 },
});
