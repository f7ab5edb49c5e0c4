import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Problem } from '@/core/problem';
import { strings } from '@/i18n/strings';
import { AppText } from '@/ui/components/AppText';
import { Button } from '@/ui/components/Button';
import { Field, type FieldBinding } from '@/ui/components/Field';
import { Message } from '@/ui/components/Message';
import { Option } from '@/ui/components/Option';
import { Prompt, PromptButtons } from '@/ui/components/Prompt';

export interface LocationChooser {
  field: FieldBinding;
  problem: Problem | null;
  /** Why Continue was refused, for a name that may be used all the same. */
  doubt: Problem | null;
  /** The next name in the series. */
  next: string | null;
  recent: string[];
  onChoose(name: string): void;
  onUseAnyway(): void;
}

export interface LocationPromptProps {
  chooser: LocationChooser;
  purpose: 'count' | 'move';
  children?: ReactNode;
  onCancel(): void;
}

const words = strings.locationPrompt;

export function LocationPrompt({
  chooser,
  purpose,
  children,
  onCancel,
}: LocationPromptProps): ReactNode {
  const { field, problem, doubt, next, recent, onChoose } = chooser;
  const heading = (text: string): ReactNode => (
    <AppText size="label" tone="muted">
      {text}
    </AppText>
  );
  return (
    <Prompt title={words.title[purpose]}>
      <Field
        name={strings.field.location}
        field={field}
        placeholder={words.example}
        autoCapitalize="sentences"
        enterKeyHint="go"
        selectTextOnFocus
        error={problem && strings.explain(problem)}
      />
      <Message
        text={doubt && strings.explain(doubt)}
        action={{ title: words.useAnyway, onPress: chooser.onUseAnyway }}
      />
      {children}
      <PromptButtons onCancel={onCancel}>
        <Button title={strings.action.continue} onPress={() => field.tap('enter')} />
      </PromptButtons>
      {next !== null && (
        <View>
          {heading(words.next)}
          <Option
            title={strings.place(next)}
            icon="next"
            tone="accent"
            onPress={() => onChoose(next)}
          />
        </View>
      )}
      {recent.length > 0 && (
        <View>
          {heading(words.recent)}
          {recent.map((name) => (
            <Option
              key={name}
              title={strings.place(name)}
              icon="recent"
              onPress={() => onChoose(name)}
            />
          ))}
        </View>
      )}
    </Prompt>
  );
}
