import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { checkQuantity, isSum } from '@/core/records/quantity';
import { strings } from '@/i18n/strings';
import { layout, space, typeScale } from '@/ui/theme';
import { useWatchable } from '@/ui/useWatchable';

import { AppText } from './AppText';
import { Input, type FieldBinding } from './Field';

/** Thirteen digits fit across a narrow phone up to this text size. */
const LARGEST_FIGURE = 1.3;
const HEIGHT = 64;

const NAMES = { quantity: strings.field.quantity, 'type-barcode': strings.field.barcode };

interface SheetFieldProps {
  /** Null while the sheet is closed. The field is then unseen, and takes a scanner's keys. */
  asks: keyof typeof NAMES | null;
  field: FieldBinding;
  invalid: boolean;
}

/** The largest thing on the sheet is what Done will save: the digits, or the result of their sum. */
export function SheetField({ asks, field, invalid }: SheetFieldProps): ReactNode {
  const sum = useWatchable(field.text, (text) => (asks === 'quantity' && isSum(text) ? text : ''));
  const result = sum ? checkQuantity(sum) : null;
  useEffect(() => void (sum && field.showEnd()), [sum, field]);
  return (
    <View style={styles.row}>
      <View style={styles.box}>
        <Input
          {...field.noKeyboard}
          {...(!asks && field.unseen)}
          name={asks ? NAMES[asks] : strings.scanner.hardware}
          placeholder={asks === 'type-barcode' ? NAMES[asks] : undefined}
          field={field}
          invalid={invalid}
          caretHidden={!asks}
          maxFontSizeMultiplier={LARGEST_FIGURE}
          style={asks ? [styles.input, styles[sum ? 'sum' : asks]] : styles.unseen}
        />
        <View aria-hidden style={styles.label}>
          <AppText tone="muted" maxFontSizeMultiplier={LARGEST_FIGURE}>
            {asks !== 'type-barcode' && !sum && NAMES.quantity}
          </AppText>
        </View>
      </View>
      {result && (
        <AppText
          role="status"
          size="quantity"
          tone={result.ok ? 'ink' : 'muted'}
          maxFontSizeMultiplier={1}
          testID="sum-result"
        >
          {strings.entry.result(result.ok ? result.value : null)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...layout.row, minHeight: HEIGHT, marginVertical: space.sm, pointerEvents: 'box-none' },
  box: { flex: 1, pointerEvents: 'box-none' },
  input: { minHeight: HEIGHT, paddingVertical: 0 },
  unseen: {
    ...layout.unseen,
    minHeight: 1,
    paddingHorizontal: 0,
    paddingVertical: 0,
    borderWidth: 0,
  },
  'type-barcode': typeScale.key,
  label: {
    ...StyleSheet.absoluteFill,
    left: space.md,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  sum: { ...typeScale.title, textAlign: 'right' },
  quantity: { ...typeScale.quantity, textAlign: 'right' },
});
