import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { standing, withLater, type RecentCount } from '@/core/records/journal';
import { strings } from '@/i18n/strings';
import { layout, space } from '@/ui/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { CountSummary } from './CountSummary';
import type { CountActions } from './LastSaveLine';
import { Touchable } from './Touchable';

export interface RecentActions extends CountActions {
  openMove(counts: RecentCount[]): void;
}

interface RecentLineProps {
  count: RecentCount;
  all: RecentCount[];
  actions: RecentActions;
}

const words = strings.recent;

/** An undone count keeps its row, and only words take Undo's place, so a second tap does nothing. */
export function RecentLine({ count, all, actions }: RecentLineProps): ReactNode {
  const { barcode, shown, undone, replacedBy } = count;
  /** How much had been undone when the row was opened. One more Undo closes it. */
  const [openedAt, setOpenedAt] = useState(-1);
  const isLive = standing(count) !== undefined;
  const isOpen = isLive && undone.length <= openedAt;
  const moving = isOpen ? withLater(count, all) : [];

  const button = (title: string, onPress: () => void, style: object = styles.action): ReactNode => (
    <Button
      title={title}
      aria-label={words.actionOn(title, barcode)}
      look="plain"
      size="tag"
      onPress={onPress}
      style={style}
    />
  );
  return (
    <Card testID="recent-row" style={styles.card}>
      <View style={layout.wrap}>
        <Touchable
          aria-expanded={isOpen}
          onPress={() => setOpenedAt(undone.length)}
          style={styles.summary}
        >
          <CountSummary
            barcode={barcode}
            location={shown.location}
            quantity={isLive ? shown.quantity : null}
            was={isLive ? count.was : null}
            note={replacedBy === null ? strings.ago(shown.at) : words.replacedBy(replacedBy)}
          />
        </Touchable>
        {button(strings.scanner.countAgain, () => actions.countAgain(count), styles.again)}
      </View>
      {undone.length > 0 && (
        <View style={layout.row}>
          <AppText role="status" size="tag" style={layout.fill}>
            {strings.scanner.undone(count)}
          </AppText>
          {button(strings.scanner.redo, () => actions.redo(count), styles.again)}
        </View>
      )}
      {isOpen && (
        <View style={layout.wrap}>
          {button(strings.scanner.undo, () => actions.undo(count))}
          {button(words.move(moving.length - 1), () => actions.openMove(moving))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.sm, paddingLeft: space.md, gap: space.sm, marginBottom: space.sm },
  summary: { flexGrow: 1, flexShrink: 1, flexBasis: 190 },
  again: { paddingHorizontal: space.sm, minWidth: 92 },
  action: { flexGrow: 1, paddingHorizontal: space.sm },
});
