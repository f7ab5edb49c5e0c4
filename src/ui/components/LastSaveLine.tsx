import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Progress } from '@/core/counting/notice';
import { isListed, standing, type RecentCount } from '@/core/records/journal';
import { sameLocation, type Location } from '@/core/records/location';
import type { Watchable } from '@/core/store';
import { strings } from '@/i18n/strings';
import { layout, space } from '@/ui/theme';
import { useWatchable } from '@/ui/useWatchable';

import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { useAnnouncement } from './Message';
import { LocationPill, WasPill } from './Pill';

export type CountActions = Record<'undo' | 'redo' | 'countAgain', (count: RecentCount) => void>;

interface LastSaveLineProps {
  progress: Watchable<Progress>;
  /** The current one. A count's own is named if it differs, or is short enough to fit. */
  location: Location;
  actions: CountActions;
}

const SHORT_NAME = 12;

const words = strings.scanner;

/** After Undo, only words take its place, so a second tap does nothing. */
export function LastSaveLine({ progress, location, actions }: LastSaveLineProps): ReactNode {
  const count = useWatchable(progress, ({ last }) => last);
  const undone = count?.undone.length ? words.undone(count) : null;
  useAnnouncement(undone);
  if (!count) return null;
  const place = count.shown.location;
  const namesPlace = strings.place(place).length <= SHORT_NAME || !sameLocation(place, location);
  return (
    <Card testID="last-save" style={styles.card}>
      <View style={layout.wrap}>
        <AppText size="strong" style={styles.barcode}>
          {count.barcode}
        </AppText>
        {!undone && <WasPill quantity={count.was} />}
        <AppText size="title">{standing(count)?.quantity}</AppText>
      </View>
      <View style={layout.wrap}>
        {undone && <Action name="redo" progress={progress} actions={actions} />}
        <View role="status" style={styles.words}>
          {undone && <AppText size="tag">{undone}</AppText>}
          {!undone && namesPlace && <LocationPill location={place} />}
        </View>
        {isListed(count) && !undone && <Action name="undo" progress={progress} actions={actions} />}
        {isListed(count) && <Action name="countAgain" progress={progress} actions={actions} />}
      </View>
    </Card>
  );
}

function Action({
  name,
  progress,
  actions,
}: Omit<LastSaveLineProps, 'location'> & { name: keyof CountActions }): ReactNode {
  return (
    <Button title={words[name]} look="plain" onPress={() => actions[name](progress.get().last!)} />
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.sm - 2, paddingHorizontal: space.md, gap: 2 },
  barcode: { flexGrow: 1 },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 100, alignItems: 'flex-start' },
});
