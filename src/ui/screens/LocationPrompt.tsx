import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Notice } from '@/core/counting/notice';
import type { Problem } from '@/core/problem';
import { strings } from '@/i18n/strings';
import { AppText } from '@/ui/components/AppText';
import { Button } from '@/ui/components/Button';
import { Field, type FieldBinding } from '@/ui/components/Field';
import { NoticeBanner } from '@/ui/components/Guidance';
import type { IconName } from '@/ui/components/Icon';
import { Message } from '@/ui/components/Message';
import { Option } from '@/ui/components/Option';
import { Prompt, PromptButtons } from '@/ui/components/Prompt';

type Offer = 'label' | 'next' | 'recent';

export interface LocationPromptProps {
  shown: boolean;
  purpose: 'count' | 'move';
  field: FieldBinding;
  problem: Problem | null;
  failure: Notice | null;
  /** Names to tap: the code on the sheet, the next in the series, and recent ones. */
  offers: Record<Offer, string[]>;
  onChoose(name: string): void;
  onUseAnyway(): void;
  onContinue(): void;
  onCancel(): void;
}

const words = strings.locationPrompt;

export function LocationPrompt({
  field,
  problem,
  offers,
  onChoose,
  ...props
}: LocationPromptProps): ReactNode {
  const isDoubt = problem?.kind === 'location-is-code' || problem?.kind === 'keyboard-layout';
  const explanation = problem && strings.explain(problem);
  const offer = (kind: Offer, icon: IconName): ReactNode =>
    offers[kind].length > 0 && (
      <View>
        <AppText size="label" tone="muted">
          {words.offers[kind]}
        </AppText>
        {offers[kind].map((name) => (
          <Option
            key={name}
            title={strings.place(name)}
            icon={icon}
            tone={kind === 'recent' ? 'ink' : 'accent'}
            onPress={() => onChoose(name)}
          />
        ))}
      </View>
    );
  return (
    <Prompt title={words.title[props.purpose]} closed={!props.shown}>
      <Field
        {...field.selected}
        name={strings.field.location}
        field={field}
        placeholder={words.example}
        autoFocus
        autoCapitalize="sentences"
        enterKeyHint="go"
        error={isDoubt ? null : explanation}
      />
      {isDoubt && (
        <Message text={explanation} action={{ title: words.anyway, onPress: props.onUseAnyway }} />
      )}
      <NoticeBanner notice={props.failure} />
      <PromptButtons onCancel={props.onCancel}>
        <Button title={strings.action.continue} onPress={props.onContinue} />
      </PromptButtons>
      {offer('label', 'scan')}
      {offer('next', 'next')}
      <Option title={strings.place(null)} icon="close" onPress={() => onChoose('')} />
      {offer('recent', 'recent')}
    </Prompt>
  );
}
