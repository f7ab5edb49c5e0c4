import type { ReactNode } from 'react';

import type { Problem } from '@/core/problem';
import type { CountRecord, StoredRecord } from '@/core/records/record';
import type { WriteFailure } from '@/core/storage/outcomes';
import { strings } from '@/i18n/strings';
import { AppText } from '@/ui/components/AppText';
import { Button } from '@/ui/components/Button';
import { Card, Fact } from '@/ui/components/Card';
import { Field, type FieldBinding } from '@/ui/components/Field';
import { Message } from '@/ui/components/Message';
import { Page } from '@/ui/components/Page';
import { Confirm } from '@/ui/components/Prompt';
import { ReadFailed, StatusPanel } from '@/ui/components/StatusPanel';

export type Question =
  { about: 'delete' | 'discard' } | { about: 'move'; quantity: number; other: StoredRecord };

export interface RecordDetailProps {
  record: CountRecord;
  quantity: FieldBinding;
  location: FieldBinding;
  quantityProblem: Problem | null;
  locationProblem: Problem | null;
  busy: boolean;
  setback: Problem | WriteFailure | null;
  question: Question | null;
  onSave(): void;
  onDelete(): void;
  onConfirm(): void;
  onDecline(): void;
  onBack(): void;
}

const words = strings.detail;

interface NoRecordProps {
  missing: boolean;
  failed: boolean;
  onRetry(): void;
  onBack(): void;
}

/** While a record is being read, or if it cannot be. */
export function NoRecord({ missing, failed, onRetry, onBack }: NoRecordProps): ReactNode {
  return (
    <Page header={{ title: words.title, onBack }}>
      {failed && <ReadFailed onRetry={onRetry} />}
      {missing && (
        <StatusPanel
          icon="search"
          title={words.missing}
          action={{ title: words.toReview, onPress: onBack }}
        />
      )}
    </Page>
  );
}

export function RecordDetail(props: RecordDetailProps): ReactNode {
  const { record, setback, question, quantityProblem, locationProblem, onBack } = props;
  const header = { title: words.title, onBack };
  const footer = (
    <>
      <Message text={setback && strings.explain(setback)} occasion={setback} />
      <Button title={words.save} tall busy={props.busy} onPress={props.onSave} />
    </>
  );
  return (
    <Page header={header} footer={footer}>
      <AppText size="title" selectable>
        {record.barcode}
      </AppText>
      <Field
        name={strings.field.quantity}
        inputMode="numeric"
        {...props.quantity}
        error={quantityProblem && strings.explain(quantityProblem)}
      />
      <Field
        name={strings.field.location}
        placeholder={strings.place(null)}
        autoCapitalize="sentences"
        {...props.location}
        error={locationProblem && strings.explain(locationProblem)}
      />
      {/* A scanner's Tab and Enter stop here, short of Delete. */}
      <Card tabIndex={0} collapsable={false}>
        <Fact label={words.format} value={strings.format(record.format)} />
        <Fact label={words.timesCounted} value={String(record.timesCounted)} />
        <Fact label={words.created} value={strings.time(record.createdAt)} />
        <Fact label={words.updated} value={strings.time(record.updatedAt)} />
        <Fact label={words.id} value={record.id} size="note" />
      </Card>
      <Button
        title={strings.action.delete}
        look="risky"
        icon="delete"
        disabled={props.busy}
        onPress={props.onDelete}
      />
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
