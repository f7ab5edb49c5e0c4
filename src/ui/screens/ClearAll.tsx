import type { ReactNode } from 'react';

import { CLEAR_WORD } from '@/core/record';
import { strings } from '@/i18n/strings';
import { Button } from '@/ui/components/Button';
import { Field } from '@/ui/components/Field';
import { Message } from '@/ui/components/Message';
import { Prompt, PromptButtons } from '@/ui/components/Prompt';
import { Words } from '@/ui/components/Words';

export interface ClearAllProps {
  records: number | undefined;
  typed: string;
  confirmed: boolean;
  busy: boolean;
  failure: keyof typeof strings.clear.failure | null;
  onType(text: string): void;
  onClear(): void;
  onCancel(): void;
}

export function ClearAll({ typed, failure, ...props }: ClearAllProps): ReactNode {
  const words = strings.clear;
  return (
    <Prompt title={words.title}>
      <Words>{words.warning(props.records)}</Words>
      <Field
        name={words.field}
        autoFocus
        autoCapitalize="characters"
        value={typed}
        error={CLEAR_WORD.startsWith(typed) ? null : words.mismatch}
        onChangeText={props.onType}
        onSubmitEditing={() => props.onClear()}
      />
      <Message text={failure && words.failure[failure]} />
      <PromptButtons onCancel={props.onCancel}>
        <Button
          title={words.confirm}
          look="danger"
          disabled={!props.confirmed}
          busy={props.busy}
          onPress={props.onClear}
        />
      </PromptButtons>
    </Prompt>
  );
}
