import type { ReactNode } from 'react';
import { View } from 'react-native';

import { strings } from '@/i18n/strings';
import { Option } from '@/ui/components/Option';
import { TextPrompt, type Answering } from '@/ui/components/TextPrompt';
import { Words } from '@/ui/components/Words';

export interface LocationPromptProps extends Answering {
  recent: string[];
}

export function LocationPrompt({ recent, ...answering }: LocationPromptProps): ReactNode {
  return (
    <TextPrompt
      {...answering}
      title={strings.locationPrompt.title}
      field={{
        name: strings.field.location,
        placeholder: strings.locationPrompt.example,
        autoCapitalize: 'sentences',
        selectTextOnFocus: true,
      }}
    >
      {recent.length > 0 && (
        <View>
          <Words size="label" tone="muted">
            {strings.locationPrompt.recent}
          </Words>
          {recent.map((name) => (
            <Option key={name} title={name} icon="recent" onPress={() => answering.onType(name)} />
          ))}
        </View>
      )}
    </TextPrompt>
  );
}
