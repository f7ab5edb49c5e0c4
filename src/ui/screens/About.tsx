import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { StorageFault } from '@/core/storage/storageError';
import { strings } from '@/i18n/strings';
import { AppText } from '@/ui/components/AppText';
import { Card, Fact } from '@/ui/components/Card';
import { Page } from '@/ui/components/Page';
import { layout } from '@/ui/theme';

interface AboutProps {
  version: string;
  lastFailure: { fault: StorageFault; at: string } | null;
  onBack(): void;
}

export function About({ version, lastFailure, onBack }: AboutProps): ReactNode {
  return (
    <Page header={{ title: strings.about.title, onBack }}>
      <View>
        <AppText size="figure">{strings.appName}</AppText>
        <AppText tone="muted">{strings.about.version(version)}</AppText>
      </View>
      <Card>
        {strings.about.facts.map(({ title, help }) => (
          <View key={title} style={layout.tight}>
            <AppText size="strong">{title}</AppText>
            <AppText tone="muted">{help}</AppText>
          </View>
        ))}
      </Card>
      {lastFailure && (
        <Card>
          <Fact
            label={strings.about.lastFailure}
            value={strings.about.failure(lastFailure.fault, lastFailure.at)}
          />
        </Card>
      )}
    </Page>
  );
}
