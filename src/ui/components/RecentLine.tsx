import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { isCurrent, type RecentCount } from '@/core/records/journal';
import { strings } from '@/i18n/strings';
import { layout, space } from '@/ui/theme';

import { Button } from './Button';
import { Card } from './Card';
import { CountSummary } from './CountSummary';

export interface RecentActions {
  onCountAgain(line: RecentCount): void;
  onUndo(line: RecentCount): void;
  onMove(line: RecentCount): void;
}

const words = strings.recent;

export const RecentLine = memo(function RecentLine({
  line,
  ...on
}: RecentActions & { line: RecentCount }): ReactNode {
  const { barcode } = line.record;
  const action = (
    title: string,
    onPress: (line: RecentCount) => void,
    disabled = false,
  ): ReactNode => (
    <Button
      {...{ title, disabled }}
      aria-label={words.actionOn(title, barcode)}
      look="plain"
      size="tag"
      onPress={() => onPress(line)}
      style={styles.action}
    />
  );
  return (
    <Card testID="recent-row" style={styles.card}>
      <CountSummary
        barcode={barcode}
        location={line.location}
        quantity={line.quantity}
        was={line.replaced?.quantity}
        note={
          isCurrent(line) ? strings.ago(line.savedAt) : words.changedSince(line.record.quantity)
        }
      />
      <View style={styles.actions}>
        {action(strings.scanner.countAgain, on.onCountAgain)}
        {action(strings.scanner.undo, on.onUndo, !isCurrent(line))}
        {action(words.move, on.onMove)}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: space.md, gap: space.sm, marginBottom: space.sm },
  actions: { ...layout.wrap, gap: space.sm - 2 },
  action: { flexGrow: 1, paddingHorizontal: space.sm },
});
