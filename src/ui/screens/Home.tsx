import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Location } from '@/core/location';
import type { Summary } from '@/core/record';
import { strings } from '@/i18n/strings';
import { Button } from '@/ui/components/Button';
import { Card, Fact } from '@/ui/components/Card';
import { Icon } from '@/ui/components/Icon';
import { Page } from '@/ui/components/Page';
import { ReadFailed } from '@/ui/components/Signpost';
import { Words } from '@/ui/components/Words';
import { corner, layout, space, target, usePalette } from '@/ui/theme';

interface HomeProps {
  location: Location;
  summary: Summary | undefined;
  failed: boolean;
  onRetry(): void;
  onStart(): void;
}

export function Home({ location, summary, failed, onRetry, onStart }: HomeProps): ReactNode {
  const palette = usePalette();
  const words = strings.home;
  return (
    <Page
      footer={
        <Button title={strings.action.start} icon="scan" onPress={onStart} style={styles.start} />
      }
    >
      <Card style={styles.place}>
        <View style={[styles.badge, { backgroundColor: palette.accentWash }]}>
          <Icon name="place" color={palette.accent} />
        </View>
        <View style={layout.fill}>
          <Fact label={words.location} value={strings.place(location)} size="title" />
        </View>
      </Card>
      {failed && <ReadFailed onRetry={onRetry} />}
      {summary && (
        <Card>
          <Fact label={words.total} value={strings.records(summary.records)} size="figure" />
          <Fact
            label={words.lastSaved}
            value={summary.lastSavedAt ? strings.time(summary.lastSavedAt) : words.never}
          />
        </Card>
      )}
      <View style={styles.promise}>
        <Icon name="lock" size={18} color={palette.muted} />
        <Words size="note" tone="muted" style={layout.shrink}>
          {words.onDevice}
        </Words>
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  start: { minHeight: target.key },
  place: { flexDirection: 'row', alignItems: 'center' },
  badge: { padding: space.md, borderRadius: corner.control },
  promise: { ...layout.row, marginTop: 'auto', paddingHorizontal: space.xs },
});
