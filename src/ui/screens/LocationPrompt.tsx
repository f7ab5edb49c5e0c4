import type { ReactNode } from 'react';

import type { Notice } from '@/core/counting/notice';
import type { Problem } from '@/core/problem';
import { strings } from '@/i18n/strings';
import { Button, IconButton } from '@/ui/components/Button';
import { Cover } from '@/ui/components/Cover';
import { Field, type FieldBinding } from '@/ui/components/Field';
import type { IconName } from '@/ui/components/Icon';
import { Message } from '@/ui/components/Message';
import { noticeMessage } from '@/ui/components/noticeMessage';
import { Page } from '@/ui/components/Page';
import { RowList } from '@/ui/components/RowList';

type Offer = 'label' | 'next' | 'recent';

export interface LocationPromptProps {
  /** How many counts it asks a new place for. With none, it asks where to count. */
  moving: number;
  field: FieldBinding;
  problem: Problem | null;
  notice: Notice | null;
  /** Names to tap: the code on the sheet, the next in the series, and recent ones. */
  offers: Record<Offer, string[]>;
  onChoose(name: string): void;
  onClear(): void;
  onUseAnyway(): void;
  onContinue(by: 'enter' | 'continue'): void;
  onCancel(): void;
}

const words = strings.locationPrompt;

const OFFERS: [Offer, IconName][] = [
  ['label', 'scan'],
  ['next', 'next'],
  ['recent', 'recent'],
];

export function LocationPrompt({
  field,
  problem,
  offers,
  ...props
}: LocationPromptProps): ReactNode {
  const title = words.title(props.moving);
  const isDoubt = problem?.kind === 'location-is-code' || problem?.kind === 'keyboard-layout';
  const explanation = problem && strings.explain(problem);
  const exit = { title: strings.action.cancel, onPress: props.onCancel };
  // A scanner's Tab passes it by.
  const clear = Boolean(field.value) && (
    <IconButton
      name={words.clear}
      icon="clear"
      tone="muted"
      focusable={false}
      tabIndex={-1}
      onPress={props.onClear}
    />
  );
  return (
    <Cover name={title} onEscape={props.onCancel}>
      <Page header={{ title, exit }} keepsKeyboard>
        <Field
          {...field}
          name={strings.field.location}
          autoFocus
          autoCapitalize="sentences"
          enterKeyHint="go"
          after={clear}
          help={isDoubt ? undefined : words.help}
          error={isDoubt ? null : explanation}
        />
        {isDoubt && (
          <Message
            look="caution"
            text={words.question}
            detail={explanation ?? []}
            action={{ title: words.anyway, onPress: props.onUseAnyway }}
            occasion={problem}
          />
        )}
        <Button
          title={strings.action.continue}
          tall
          onPress={() => props.onContinue('continue')}
          onPressByKey={() => props.onContinue('enter')}
        />
        <Message {...noticeMessage(props.notice)} />
        {OFFERS.map(([offer, icon]) => (
          <RowList
            key={offer}
            heading={words.offers[offer]}
            icon={icon}
            rows={offers[offer].map((name) => ({
              title: strings.place(name),
              onPress: () => props.onChoose(name),
            }))}
          />
        ))}
      </Page>
    </Cover>
  );
}
