import type { ReactNode } from 'react';

import type { Problem } from '@/core/problem';
import type { CountRecord } from '@/core/record';
import { strings } from '@/i18n/strings';
import { Button } from '@/ui/components/Button';
import { Card, Fact } from '@/ui/components/Card';
import { Field } from '@/ui/components/Field';
import { Message } from '@/ui/components/Message';
import { Page } from '@/ui/components/Page';
import { Confirm } from '@/ui/components/Prompt';
import { ReadFailed, Signpost } from '@/ui/components/Signpost';
import { Words } from '@/ui/components/Words';

export type Question =
  { about: 'delete' | 'discard' } | { about: 'move'; quantity: number; other: CountRecord };

export interface RecordDetailProps {
  /** Undefined while loading, and null if there is no such record. */
  record: CountRecord | null | undefined;
  readFailed: boolean;
  quantity: string;
  location: string;
  quantityProblem: Problem | null;
  locationProblem: Problem | null;
  busy: boolean;
  failure: keyof typeof strings.detail.failure | null;
  question: Question | null;
  onChange(change: { quantity?: string; location?: string }): void;
  onSave(): void;
  onDelete(): void;
  onConfirm(): void;
  onDecline(): void;
  onRetry(): void;
  onBack(): void;
}

const words = strings.detail;

export function RecordDetail(props: RecordDetailProps): ReactNode {
  const { record, failure, question, quantityProblem, locationProblem, onBack } = props;
  const header = { title: words.title, onBack };

  if (!record) {
    return (
      <Page header={header}>
        {props.readFailed && <ReadFailed onRetry={props.onRetry} />}
        {record === null && (
          <Signpost
            icon="search"
            title={words.missing}
            action={{ title: words.toReview, onPress: onBack }}
          />
        )}
      </Page>
    );
  }

  const footer = (
    <>
      <Message text={failure && words.failure[failure]} />
      <Button title={words.save} busy={props.busy} onPress={props.onSave} />
    </>
  );
  return (
    <Page header={header} footer={footer}>
      <Words size="title" selectable>
        {record.barcode}
      </Words>
      <Field
        name={strings.field.quantity}
        inputMode="numeric"
        selectTextOnFocus
        value={props.quantity}
        error={quantityProblem && strings.explain(quantityProblem)}
        onChangeText={(quantity) => props.onChange({ quantity })}
        onSubmitEditing={() => props.onSave()}
      />
      <Field
        name={strings.field.location}
        placeholder={strings.place(null)}
        autoCapitalize="sentences"
        value={props.location}
        error={locationProblem && strings.explain(locationProblem)}
        onChangeText={(location) => props.onChange({ location })}
        onSubmitEditing={() => props.onSave()}
      />
      <Card>
        <Fact label={words.format} value={strings.format(record.format)} />
        <Fact label={words.timesCounted} value={String(record.timesCounted)} />
        <Fact label={words.created} value={strings.time(record.createdAt)} />
        <Fact label={words.updated} value={strings.time(record.updatedAt)} />
        <Fact label={words.id} value={record.id} size="note" />
      </Card>
      <Button title={strings.action.delete} look="risky" icon="delete" onPress={props.onDelete} />
      {question && (
        <Confirm
          {...wording(question, record)}
          onConfirm={props.onConfirm}
          onDecline={props.onDecline}
        />
      )}
    </Page>
  );
}

function wording(
  question: Question,
  record: CountRecord,
): Record<'title' | 'help' | 'action', string> {
  if (question.about === 'discard') {
    return { title: words.discardTitle, help: words.discardHelp, action: words.discard };
  }
  return question.about === 'move'
    ? {
        title: words.moveTitle,
        help: words.moveHelp(question.quantity, question.other),
        action: words.replace,
      }
    : { title: words.deleteTitle, help: words.deleteHelp(record), action: strings.action.delete };
}
