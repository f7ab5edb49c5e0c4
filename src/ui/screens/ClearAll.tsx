import type { ReactNode } from 'react';

import type { ClearOutcome } from '@/core/storage/outcomes';
import { strings } from '@/i18n/strings';
import { AppText } from '@/ui/components/AppText';
import { Button } from '@/ui/components/Button';
import { Field, type FieldBinding } from '@/ui/components/Field';
import { Message } from '@/ui/components/Message';
import { Prompt, PromptButtons } from '@/ui/components/Prompt';

export interface ClearAllProps {
  records: number | undefined;
  /** How far the text is the word that confirms. */
  match: 'whole' | 'begun' | 'wrong';
  field: FieldBinding;
  busy: boolean;
  outcome: Exclude<ClearOutcome, { status: 'cleared' }> | null;
  onClear(): void;
  onCancel(): void;
}

export function ClearAll({ match, field, outcome, ...props }: ClearAllProps): ReactNode {
  const words = strings.clear;
  return (
    <Prompt title={words.title}>
      <AppText>{words.warning(props.records)}</AppText>
      <Field
        {...field}
        name={words.field}
        autoFocus
        autoCapitalize="characters"
        error={match === 'wrong' ? words.mismatch : null}
      />
      <Message text={outcome && words.failure[outcome.status]} />
      <PromptButtons onCancel={props.onCancel} busy={props.busy}>
        <Button
          title={words.confirm}
          look="danger"
          disabled={match !== 'whole'}
          busy={props.busy}
          onPress={props.onClear}
        />
      </PromptButtons>
    </Prompt>
  );
}
