import type { ReactNode } from 'react';

import { CLEAR_WORD } from '@/core/storage/clearWord';
import type { ClearOutcome } from '@/core/storage/outcomes';
import { strings } from '@/i18n/strings';
import { AppText } from '@/ui/components/AppText';
import { Button } from '@/ui/components/Button';
import { Field, type FieldBinding } from '@/ui/components/Field';
import { Message } from '@/ui/components/Message';
import { Prompt, PromptButtons } from '@/ui/components/Prompt';

export interface ClearAllProps {
  records: number | undefined;
  typed: string;
  field: FieldBinding;
  busy: boolean;
  outcome: Exclude<ClearOutcome, { status: 'cleared' }> | null;
  onCancel(): void;
}

export function ClearAll({ typed, field, outcome, ...props }: ClearAllProps): ReactNode {
  const words = strings.clear;
  return (
    <Prompt title={words.title}>
      <AppText>{words.warning(props.records)}</AppText>
      <Field
        name={words.field}
        autoCapitalize="characters"
        field={field}
        error={CLEAR_WORD.startsWith(typed) ? null : words.mismatch}
      />
      <Message text={outcome && words.failure[outcome.status]} />
      <PromptButtons onCancel={props.onCancel} busy={props.busy}>
        <Button
          title={words.confirm}
          look="danger"
          disabled={typed !== CLEAR_WORD}
          busy={props.busy}
          onPress={() => field.tap('enter')}
        />
      </PromptButtons>
    </Prompt>
  );
}
