import type { ComponentProps, ReactNode } from 'react';

import type { Problem } from '@/core/problem';
import { strings } from '@/i18n/strings';

import { Button } from './Button';
import { Field } from './Field';
import { Prompt, PromptButtons } from './Prompt';

export interface Answering {
  text: string;
  problem: Problem | null;
  onType(text: string): void;
  /** Given the field's own text, which state may lag when keys come fast. */
  onContinue(text: string): void;
  onCancel(): void;
}

interface TextPromptProps extends Answering {
  title: string;
  field: ComponentProps<typeof Field>;
  children?: ReactNode;
}

/** Asks for one line of text. */
export function TextPrompt({
  title,
  field,
  text,
  problem,
  children,
  ...on
}: TextPromptProps): ReactNode {
  return (
    <Prompt title={title}>
      <Field
        {...field}
        autoFocus
        enterKeyHint="go"
        value={text}
        error={problem && strings.explain(problem)}
        onChangeText={on.onType}
        onSubmitEditing={({ nativeEvent }) => on.onContinue(nativeEvent.text)}
      />
      <PromptButtons onCancel={on.onCancel}>
        <Button title={strings.action.continue} onPress={() => on.onContinue(text)} />
      </PromptButtons>
      {children}
    </Prompt>
  );
}
