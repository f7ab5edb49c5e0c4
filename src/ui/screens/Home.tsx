import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Location } from '@/core/records/location';
import type { CountRecord } from '@/core/records/record';
import type { Place, Summary } from '@/core/records/totals';
import { strings } from '@/i18n/strings';
import { AppText } from '@/ui/components/AppText';
import { Button } from '@/ui/components/Button';
import { Card, Fact, Rule } from '@/ui/components/Card';
import type { FieldBinding } from '@/ui/components/Field';
import { Icon } from '@/ui/components/Icon';
import { KeyCatcher } from '@/ui/components/KeyCatcher';
import { Message } from '@/ui/components/Message';
import { Page } from '@/ui/components/Page';
import { RowList } from '@/ui/components/RowList';
import { ReadFailed, StatusPanel } from '@/ui/components/StatusPanel';
import { LossNote, SpanNote, type LossNoteProps } from '@/ui/components/StockNotes';
import { layout, space, textGrowth } from '@/ui/theme';

export interface Overview {
  summary: Summary;
  last: CountRecord | null;
  recentPlaces: Place[];
}

export interface HomeProps extends LossNoteProps {
  location: Location;
  overview: Overview | undefined;
  failed: boolean;
  /** A hardware scanner was used here, where it counts nothing. */
  scannedEarly: boolean;
  hardware: FieldBinding;
  onRetry(): void;
  /** With a name, the Location prompt opens with it. */
  onStart(name?: string): void;
}

const words = strings.home;

export function Home({ location, overview, onStart, ...props }: HomeProps): ReactNode {
  const footer = (
    <>
      <Message look="caution" text={props.scannedEarly ? words.scannedEarly : null} />
      <Button title={strings.action.start} icon="scan" tall onPress={() => onStart()} />
    </>
  );
  return (
    <View style={layout.fill}>
      <KeyCatcher field={props.hardware} />
      <Page footer={footer} keepsKeyboard>
        {props.failed && <ReadFailed onRetry={props.onRetry} />}
        <LossNote {...props} />
        {overview && (
          <>
            <SpanNote span={overview.summary.span} />
            <Standing location={location} overview={overview} />
            {overview.last ? (
              <RowList
                heading={words.recentLocations}
                icon="place"
                rows={overview.recentPlaces.map((place) => ({
                  title: strings.place(place.name),
                  detail: strings.tally(place),
                  onPress: () => onStart(place.name ?? ''),
                }))}
              />
            ) : (
              <NoCounts />
            )}
          </>
        )}
      </Page>
    </View>
  );
}

function Standing({ location, overview }: { location: Location; overview: Overview }): ReactNode {
  const { summary, last } = overview;
  // Large text would break its words in half a card.
  const sideBySide = useWindowDimensions().fontScale <= textGrowth.pinned;
  const half = [styles.half, sideBySide && layout.fill];
  return (
    <Card divided>
      <View style={sideBySide && styles.halves}>
        <Fact label={words.location} value={strings.place(location)} size="title" style={half} />
        <Rule />
        <Fact
          label={words.total}
          value={strings.records(summary.records)}
          size="title"
          style={half}
        />
      </View>
      {last && <Rule />}
      {last && (
        <View style={styles.last}>
          <View style={styles.lastItem}>
            <Fact label={words.lastSaved} value={last.barcode} size="strong" />
            <AppText size="note" tone="muted">
              {strings.time(last.updatedAt)}
            </AppText>
          </View>
          <AppText size="code">{last.quantity}</AppText>
        </View>
      )}
    </Card>
  );
}

function NoCounts(): ReactNode {
  return (
    <>
      <StatusPanel icon="scan" {...words.empty} />
      <View style={styles.promise}>
        <Icon name="lock" size={16} tone="muted" />
        <AppText size="note" tone="muted" style={layout.shrink}>
          {words.onDevice}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  halves: { flexDirection: 'row' },
  half: { padding: space.lg, paddingRight: space.sm },
  last: { ...layout.wrap, paddingHorizontal: space.lg, paddingVertical: space.md },
  lastItem: { flexGrow: 1, flexBasis: 170, gap: 2 },
  promise: { ...layout.row, justifyContent: 'center' },
});
