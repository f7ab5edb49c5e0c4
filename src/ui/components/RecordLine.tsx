import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CountRecord } from '@/core/records/record';
import { strings } from '@/i18n/strings';
import { corner, layout, space, usePalette } from '@/ui/theme';

import { AppText } from './AppText';
import { LocationPill, Pill } from './Pill';
import { Touchable } from './Touchable';

interface RecordLineProps {
  record: CountRecord;
  onOpen(id: string): void;
}

export function RecordLine({ record, onOpen }: RecordLineProps): ReactNode {
  const { card, line } = usePalette();
  return (
    <Touchable
      testID="record-row"
      onPress={() => onOpen(record.id)}
      style={[styles.line, { backgroundColor: card, borderColor: line }]}
    >
      <View style={styles.details}>
        <AppText size="strong">{record.barcode}</AppText>
        <View style={styles.place}>
          <LocationPill location={record.location} />
          <AppText size="note" tone="muted">
            {strings.time(record.updatedAt)}
          </AppText>
        </View>
      </View>
      <Pill size="title">{record.quantity}</Pill>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    ...layout.row,
    marginHorizontal: space.lg,
    marginBottom: space.sm,
    padding: space.md,
    borderWidth: 1,
    borderRadius: corner.card,
  },
  details: { flex: 1, gap: space.xs },
  place: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
});
