import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LastSave } from '@/core/entry';
import { strings } from '@/i18n/strings';
import { layout, space } from '@/ui/theme';

import { Button } from './Button';
import { Card } from './Card';
import { useAnnouncement } from './Message';
import { LocationPill, Pill } from './Pill';
import { Words } from './Words';

interface LastSaveLineProps {
  lastSave: LastSave;
  onUndo(): void;
  onCountAgain(): void;
}

export const LastSaveLine = memo(function LastSaveLine(props: LastSaveLineProps): ReactNode {
  const { record, replaced, undone } = props.lastSave;
  const undoneText = undone ? strings.scanner.undone(replaced) : null;
  useAnnouncement(undoneText);
  return (
    <Card testID="last-save" style={styles.card}>
      <View style={layout.wrap}>
        <View style={styles.item}>
          <Words size="strong">{record.barcode}</Words>
          <LocationPill location={record.location} />
        </View>
        {!undone && replaced && (
          <Pill ground="caution" tone="onCaution">
            {strings.scanner.was(replaced.quantity)}
          </Pill>
        )}
        {!undone && <Words size="figure">{record.quantity}</Words>}
      </View>
      <View style={layout.row}>
        <View role="status" style={layout.fill}>
          {undone ? (
            <Words size="tag">{undoneText}</Words>
          ) : (
            <Button title={strings.scanner.undo} look="plain" onPress={props.onUndo} />
          )}
        </View>
        <Button
          title={strings.scanner.countAgain}
          look="plain"
          onPress={props.onCountAgain}
          style={layout.fill}
        />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: space.md, gap: space.sm },
  item: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-start', gap: space.xs },
});
