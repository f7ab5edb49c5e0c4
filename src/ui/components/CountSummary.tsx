import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Count } from '@/core/records/record';
import { layout, space } from '@/ui/theme';

import { AppText } from './AppText';
import { LocationPill, WasPill } from './Pill';

interface CountSummaryProps extends Pick<Count, 'barcode' | 'location'> {
  /** Null for a count that is no longer there. */
  quantity: number | null;
  /** The quantity that it replaced. */
  was?: number | null;
  note?: string;
}

/** One count, as Recent counts and the home tab show it. */
export function CountSummary({
  barcode,
  location,
  quantity,
  was = null,
  note,
}: CountSummaryProps): ReactNode {
  return (
    <View style={layout.row}>
      <View style={styles.item}>
        <AppText size="strong">{barcode}</AppText>
        <View style={styles.facts}>
          <LocationPill location={location} />
          <WasPill quantity={was} />
          {note && (
            <AppText size="note" tone="muted">
              {note}
            </AppText>
          )}
        </View>
      </View>
      {quantity !== null && (
        <AppText size="key" maxFontSizeMultiplier={1.2} style={styles.quantity}>
          {quantity}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flex: 1, gap: 2 },
  facts: { ...layout.wrap, columnGap: space.sm, rowGap: 2 },
  quantity: { flexShrink: 0 },
});
