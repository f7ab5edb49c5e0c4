import type { ReactNode } from 'react';
import { View } from 'react-native';

import { strings } from '@/i18n/strings';
import { Card } from '@/ui/components/Card';
import { Page } from '@/ui/components/Page';
import { Words } from '@/ui/components/Words';
import { layout } from '@/ui/theme';

export function About({ version, onBack }: { version: string; onBack(): void }): ReactNode {
  return (
    <Page header={{ title: strings.about.title, onBack }}>
      <View>
        <Words size="figure">{strings.appName}</Words>
        <Words tone="muted">{strings.about.version(version)}</Words>
      </View>
      <Card>
        {strings.about.facts.map(({ title, help }) => (
          <View key={title} style={layout.tight}>
            <Words size="strong">{title}</Words>
            <Words tone="muted">{help}</Words>
          </View>
        ))}
      </Card>
    </Page>
  );
}
