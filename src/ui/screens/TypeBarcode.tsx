import { useMemo, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Problem } from '@/core/problem';
import { strings } from '@/i18n/strings';
import { Button } from '@/ui/components/Button';
import { Field, Input, type FieldBinding } from '@/ui/components/Field';
import { Keypad } from '@/ui/components/Keypad';
import { Message } from '@/ui/components/Message';
import { Prompt, PromptButtons } from '@/ui/components/Prompt';
import { Sheet, SheetTitle } from '@/ui/components/Sheet';
import { space, typeScale } from '@/ui/theme';

export interface TypeBarcodeProps {
  field: FieldBinding;
  problem: Problem | null;
  /** The system's keyboard, in place of the keypad. */
  letters: boolean;
  onLetters(on: boolean): void;
  onCancel(): void;
}

const words = strings.typeBarcode;

export function TypeBarcode({
  field,
  problem,
  letters,
  onLetters,
  onCancel,
}: TypeBarcodeProps): ReactNode {
  const error = problem && strings.explain(problem);
  const sideKeys = useMemo(
    () => [
      { name: words.letters, text: words.letters, onPress: () => onLetters(true) },
      { name: strings.keypad.hyphen, text: '-' },
    ],
    [onLetters],
  );

  if (letters) {
    return (
      <Prompt title={words.title}>
        <Field
          name={strings.field.barcode}
          field={field}
          keyboardType="ascii-capable"
          enterKeyHint="go"
          error={error}
        />
        <PromptButtons onCancel={onCancel}>
          <Button title={strings.action.continue} onPress={() => field.tap('enter')} />
        </PromptButtons>
        <Button title={words.digits} look="link" onPress={() => onLetters(false)} />
      </Prompt>
    );
  }
  return (
    <Sheet name={words.title} onDismiss={onCancel}>
      <ScrollView keyboardShouldPersistTaps="always" style={styles.details}>
        <SheetTitle title={words.title} action={strings.action.cancel} onAction={onCancel} />
        <Message text={error} />
      </ScrollView>
      <View style={styles.field}>
        <Input
          {...field.noKeyboard}
          name={strings.field.barcode}
          placeholder={strings.field.barcode}
          field={field}
          invalid={problem !== null}
          maxFontSizeMultiplier={1.3}
          style={styles.input}
        />
      </View>
      <Keypad onKey={field.tap} sideKeys={sideKeys} confirm={strings.action.continue} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  details: { flexGrow: 0 },
  field: { marginVertical: space.sm },
  input: { ...typeScale.key, minHeight: 64 },
});
