import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { corner, layout, space, target, typeScale, usePalette, type TextSize } from '@/ui/theme';

import { AppText, useGrowthLimit } from './AppText';
import { Icon, type IconName } from './Icon';
import { Message } from './Message';

/** What joins a field to its text. */
export type FieldBinding = TextInputProps & { ref?: Ref<TextInput> };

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

interface BareInputProps extends FieldBinding {
  name?: string;
  size?: TextSize;
}

/** Every text input in the app, with no box around it. */
export function BareInput({ name, size = 'body', style, ...rest }: BareInputProps): ReactNode {
  const { ink, muted } = usePalette();
  return (
    <TextInput
      {...LITERAL_INPUT}
      aria-label={name}
      placeholderTextColor={muted}
      {...rest}
      maxFontSizeMultiplier={useGrowthLimit(size)}
      style={[styles.input, styles[size], { color: ink }, style]}
    />
  );
}

interface FieldBoxProps {
  focused: boolean;
  invalid: boolean | undefined;
  children: ReactNode;
}

/** The border around an input, and whatever stands beside it. */
export function FieldBox({ focused, invalid, children }: FieldBoxProps): ReactNode {
  const palette = usePalette();
  const line = invalid ? 'danger' : focused ? 'accent' : 'fieldLine';
  const colours = { backgroundColor: palette.card, borderColor: palette[line] };
  return <View style={[styles.box, line === 'fieldLine' && styles.calm, colours]}>{children}</View>;
}

interface InputProps extends BareInputProps {
  name: string;
  invalid?: boolean;
  icon?: IconName;
  /** A control at the field's end. */
  after?: ReactNode;
}

export function Input({ invalid, icon, after, ...input }: InputProps): ReactNode {
  const [focused, setFocused] = useState(false);
  return (
    <FieldBox focused={focused} invalid={invalid}>
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} tone="muted" size={20} />
        </View>
      )}
      <BareInput
        {...input}
        aria-invalid={invalid}
        onFocus={(event) => {
          setFocused(true);
          input.onFocus?.(event);
        }}
        onBlur={() => setFocused(false)}
      />
      {after}
    </FieldBox>
  );
}

interface FieldProps extends InputProps {
  help?: string;
  /** Takes the place of the help. */
  error?: string | null;
}

/** An input with its label above, and its help or its error below. */
export function Field({ help, error, ...input }: FieldProps): ReactNode {
  return (
    <View style={styles.field}>
      <AppText aria-hidden size="label" tone="muted" style={styles.words}>
        {input.name}
      </AppText>
      <Input {...input} invalid={Boolean(error)} />
      <Message text={error} />
      {help && !error && (
        <AppText size="note" tone="muted" style={styles.words}>
          {help}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ...typeScale,
  input: {
    ...layout.fill,
    minHeight: target.control,
    paddingHorizontal: space.md,
    paddingVertical: 0,
    // iOS reuses a field's view, and would keep the alignment of the last one.
    textAlign: 'left',
    fontVariant: ['tabular-nums'],
    // The box shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  box: { flexDirection: 'row', alignItems: 'center', borderWidth: 2, borderRadius: corner.control },
  calm: { borderWidth: 1, padding: 1 },
  icon: { marginLeft: space.md, marginRight: -space.xs },
  field: { gap: space.xs + 2 },
  words: { paddingHorizontal: space.xs },
});
