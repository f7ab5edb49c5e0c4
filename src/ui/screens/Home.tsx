import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Location } from '@/core/records/location';
import type { CountRecord } from '@/core/records/record';
import type { Summary } from '@/core/records/totals';
import type { Loss } from '@/core/storage/loss';
import { strings } from '@/i18n/strings';
import { AppText } from '@/ui/components/AppText';
import { Button } from '@/ui/components/Button';
import { Card, Fact } from '@/ui/components/Card';
import { CountSummary } from '@/ui/components/CountSummary';
import type { FieldBinding } from '@/ui/components/Field';
import { Icon, type IconName } from '@/ui/components/Icon';
import { KeyCatcher } from '@/ui/components/KeyCatcher';
import { Message } from '@/ui/components/Message';
import { Page } from '@/ui/components/Page';
import { ReadFailed } from '@/ui/components/StatusPanel';
import { LossNote, SpanNote } from '@/ui/components/StockNotes';
import { corner, layout, space, target, usePalette } from '@/ui/theme';

export interface Overview {
  summary: Summary;
  last: CountRecord | null;
}

export interface HomeProps {
  location: Location;
  overview: Overview | undefined;
  failed: boolean;
  loss: Loss | null;
  /** A hardware scanner was used here, where it counts nothing. */
  scannedEarly: boolean;
  hardware: FieldBinding;
  onRetry(): void;
  onStart(): void;
}

const words = strings.home;

export function Home({ location, overview, ...props }: HomeProps): ReactNode {
  const { muted } = usePalette();
  const footer = (
    <>
      <Message
        look="caution"
        text={props.scannedEarly ? strings.explain({ kind: 'not-started' }) : null}
      />
      <Button
        title={strings.action.start}
        icon="scan"
        onPress={props.onStart}
        style={styles.start}
      />
    </>
  );
  return (
    <View style={layout.fill}>
      <Page footer={footer}>
        {props.failed && <ReadFailed onRetry={props.onRetry} />}
        <LossNote loss={props.loss} />
        {overview && (
          <>
            <SpanNote span={overview.summary.span} />
            <Card style={styles.total}>
              <Badge icon="list" />
              <AppText size="quantity" maxFontSizeMultiplier={1.2} style={layout.centredText}>
                {strings.records(overview.summary.records)}
              </AppText>
              <AppText tone="muted" style={layout.centredText}>
                {words.total}
              </AppText>
            </Card>
          </>
        )}
        {overview?.last && (
          <Card style={styles.last}>
            <AppText size="label" tone="muted">
              {words.lastSaved}
            </AppText>
            <CountSummary {...overview.last} note={strings.time(overview.last.updatedAt)} />
          </Card>
        )}
        {overview && !overview.last && <HowTo />}
        <Card style={styles.place}>
          <Badge icon="place" />
          <View style={layout.fill}>
            <Fact label={words.location} value={strings.place(location)} size="title" />
          </View>
        </Card>
        <View style={styles.promise}>
          <Icon name="lock" size={18} color={muted} />
          <AppText size="note" tone="muted" style={layout.shrink}>
            {words.onDevice}
          </AppText>
        </View>
      </Page>
      <KeyCatcher field={props.hardware} />
    </View>
  );
}

function HowTo(): ReactNode {
  return (
    <Card style={styles.steps}>
      {(['place', 'scan', 'check'] as const).map((step) => (
        <View key={step} style={styles.step}>
          <Badge icon={step} />
          <AppText style={layout.shrink}>{words.howTo[step]}</AppText>
        </View>
      ))}
    </Card>
  );
}

function Badge({ icon }: { icon: IconName }): ReactNode {
  const { accent, accentWash } = usePalette();
  return (
    <View style={[styles.badge, { backgroundColor: accentWash }]}>
      <Icon name={icon} color={accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  start: { minHeight: target.key },
  total: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.md,
  },
  last: { gap: space.xs, paddingVertical: space.md },
  place: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.md },
  steps: { gap: space.sm, paddingVertical: space.md },
  step: { ...layout.row, gap: space.md },
  badge: { padding: space.md, borderRadius: corner.control },
  promise: { ...layout.row, paddingHorizontal: space.xs },
});
