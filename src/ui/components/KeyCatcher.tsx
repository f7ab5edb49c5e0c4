import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { strings } from '@/i18n/strings';
import { layout } from '@/ui/theme';

import { KeyInput, type FieldBinding } from './Field';

/** An unseen field, since only a focused field receives a hardware scanner's keys. */
export function KeyCatcher({ field }: { field: FieldBinding }): ReactNode {
  return (
    <View style={styles.corner}>
      <KeyInput
        {...field.noKeyboard}
        {...field.unseen}
        name={strings.scanner.hardware}
        field={field}
        caretHidden
        contextMenuHidden
        style={layout.unseen}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: 0, left: 0, width: 2, height: 1 },
});
