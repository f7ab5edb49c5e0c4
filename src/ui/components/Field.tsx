import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import type { PadKey } from '@/core/input/keys';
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
  /** Events for a field that nobody sees, in place of the usual ones. */
  unseen: TextInputProps;
  /** Keeps the system's keyboard away. */
  noKeyboard: TextInputProps;
  /** For a keypad, or a button that does what Enter does. */
  tap(key: PadKey): void;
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
  const value = useWatchable(field.text);
  return (
    <>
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
    </>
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
    <View>
      <KeyInput
        aria-invalid={invalid}
        placeholderTextColor={palette.muted}
        {...rest}
        style={[styles.input, colours, style]}
      />
    </View>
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
  tabStop: { ...layout.unseen, right: 0 },
});
