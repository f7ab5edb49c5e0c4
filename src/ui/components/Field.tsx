import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import type { Watchable } from '@/core/store';
import { corner, layout, space, target, typeScale, usePalette } from '@/ui/theme';
import { useWatchable } from '@/ui/useWatchable';

import { AppText } from './AppText';
import { Message } from './Message';

/** Joins a text input to the app's one reader of keys. */
export interface FieldBinding {
  text: Watchable<string>;
  events: TextInputProps & { ref: Ref<TextInput> };
  /** The events of an unseen field that follows this one, where a Tab cannot be stopped. */
  tabStop: TextInputProps | null;
  /** For a field that nobody sees. */
  unseen: TextInputProps;
  /** Keeps the system's keyboard away. */
  noKeyboard: TextInputProps;
  /** Has the text selected whenever the field takes the focus. */
  selected: TextInputProps;
  showEnd(): void;
}

/** What is typed is what is meant, and Enter keeps the focus. No `maxLength`: it cuts silently. */
const LITERAL_INPUT = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
  smartInsertDelete: false,
  submitBehavior: 'submit',
  blurOnSubmit: false,
} satisfies TextInputProps;

interface KeyInputProps extends TextInputProps {
  name: string;
  field: FieldBinding;
}

export function KeyInput({ name, field, ...rest }: KeyInputProps): ReactNode {
  const value = useWatchable(field.text, (text) => rest.value ?? text);
  return (
    // A Tab is sure to reach the next field only if the two are in one native view.
    <View collapsable={false} style={styles.pair}>
      <TextInput {...LITERAL_INPUT} aria-label={name} {...field.events} {...rest} value={value} />
      {/* A scanner's Tab, and any Enter after it, land here and not on a button. */}
      {field.tabStop && (
        <TextInput
          {...LITERAL_INPUT}
          {...field.noKeyboard}
          {...field.tabStop}
          aria-hidden
          style={styles.tabStop}
        />
      )}
    </View>
  );
}

interface InputProps extends KeyInputProps {
  invalid?: boolean;
}

export function Input({ invalid, style, ...rest }: InputProps): ReactNode {
  const palette = usePalette();
  const colours = {
    backgroundColor: palette.card,
    borderColor: invalid ? palette.danger : palette.fieldLine,
    color: palette.ink,
    outlineColor: invalid ? palette.danger : palette.accent,
  };
  return (
    <KeyInput
      aria-invalid={invalid}
      placeholderTextColor={palette.muted}
      {...rest}
      style={[styles.input, colours, style]}
    />
  );
}

interface FieldProps extends KeyInputProps {
  error?: string | null;
}

/** An input with its label above and its error below. */
export function Field({ error, ...input }: FieldProps): ReactNode {
  return (
    <View style={layout.tight}>
      <AppText aria-hidden size="label" tone="muted">
        {input.name}
      </AppText>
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
  pair: { pointerEvents: 'box-none' },
  tabStop: { ...layout.unseen, right: 0 },
});
