import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Progress } from '@/core/counting/phase';
import { isCurrent, type RecentCount } from '@/core/records/journal';
import type { Watchable } from '@/core/store';
import { strings } from '@/i18n/strings';
import { layout, space } from '@/ui/theme';
import { useWatchable } from '@/ui/useWatchable';

import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { CountSummary } from './CountSummary';
import { useAnnouncement } from './Message';

interface LastSaveLineProps {
  progress: Watchable<Progress>;
  onUndo(line: RecentCount): void;
  onCountAgain(): void;
}

export const LastSaveLine = memo(function LastSaveLine(props: LastSaveLineProps): ReactNode {
  const { last, undone } = useWatchable(props.progress);
  const undoneText = undone && strings.scanner.undone(undone.restored);
  useAnnouncement(undoneText);
  const record = (undone ?? last)?.record;
  if (!record) return null;
  const line = !undone && last?.line && isCurrent(last.line) ? last.line : null;
  return (
    <Card testID="last-save" style={styles.card}>
      <CountSummary
        barcode={record.barcode}
        location={record.location}
        quantity={undone ? null : record.quantity}
        was={line?.replaced?.quantity}
      />
      <View style={layout.row}>
        <View role="status" style={layout.fill}>
          {undoneText && <AppText size="tag">{undoneText}</AppText>}
          {line && (
            <Button
              title={strings.scanner.undo}
              look="plain"
              surface={line}
              onPress={() => props.onUndo(line)}
            />
          )}
        </View>
        <View style={layout.fill}>
          <CountAgain onPress={props.onCountAgain} />
        </View>
      </View>
    </Card>
  );
});

const CountAgain = memo(function CountAgain({ onPress }: { onPress(): void }): ReactNode {
  return <Button title={strings.scanner.countAgain} look="plain" onPress={onPress} />;
});

const styles = StyleSheet.create({
  card: { padding: space.sm, paddingHorizontal: space.md, gap: space.xs },
});
