import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { selectAll } from '@/services/device/keyFocus';
import type { FieldBinding } from '@/ui/components/Field';

interface TextFieldOptions {
  initial?: string;
  /** Typing, or a scan, replaces the text that the field has when it takes the focus. */
  selectsOnFocus?: boolean;
  /** The text is selected again whenever this changes to something. */
  selectsAfter?: unknown;
  /** State can lag a quick scanner, so this is given the field's own text. */
  onEnter?(text: string): void;
}

export interface TextField {
  text: string;
  binding: FieldBinding;
  clear(): void;
}

/** An ordinary text field. */
export function useTextField(options: TextFieldOptions = {}): TextField {
  const { initial = '', selectsOnFocus, selectsAfter, onEnter } = options;
  const input = useRef<TextInput>(null);
  const [text, setText] = useState(initial);
  const select = (): void => selectAll(input.current, text);

  const selectAgain = useEffectEvent(select);
  useEffect(() => {
    if (selectsAfter) selectAgain();
  }, [selectsAfter]);

  return {
    text,
    clear() {
      setText('');
      input.current?.focus();
    },
    binding: {
      ref: input,
      value: text,
      onChangeText: setText,
      onSubmitEditing: ({ nativeEvent }) => onEnter?.(nativeEvent.text),
      // Not `selectTextOnFocus`: iOS's `autoFocus` ignores it, and Android selects again if the
      // field changes its width, which would lose the first character typed.
      onFocus: selectsOnFocus ? select : undefined,
    },
  };
}
