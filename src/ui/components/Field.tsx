import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { corner, layout, space, target, typeScale, usePalette } from '@/ui/theme';

import { Message } from './Message';
import { Words } from './Words';

/** What is typed is what is meant, and Enter keeps the focus. No `maxLength`: it cuts silently. */
export const LITERAL_INPUT = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
  smartInsertDelete: false,
  submitBehavior: 'submit',
  blurOnSubmit: false,
} satisfies TextInputProps;

interface InputProps extends TextInputProps {
  name: string;
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

export function Input({ name, invalid, style, ...rest }: InputProps): ReactNode {
  const palette = usePalette();
  const colours = {
    backgroundColor: palette.card,
    borderColor: invalid ? palette.danger : palette.fieldLine,
    color: palette.ink,
    outlineColor: invalid ? palette.danger : palette.accent,
  };
  return (
    <TextInput
      {...LITERAL_INPUT}
      aria-label={name}
      aria-invalid={invalid}
      placeholderTextColor={palette.muted}
      {...rest}
      style={[styles.input, colours, style]}
    />
  );
}

interface FieldProps extends Omit<InputProps, 'invalid'> {
  error?: string | null;
}

/** An input with its label above and its error below. */
export function Field({ error, ...input }: FieldProps): ReactNode {
  return (
    <View style={layout.tight}>
      <Words aria-hidden size="label" tone="muted">
        {input.name}
      </Words>
      <Input {...input} invalid={Boolean(error)} />
      <Message text={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    ...typeScale.body,
    minHeight: target.control,
    minWidth: 0,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: corner.control,
    fontVariant: ['tabular-nums'],
  },
});
