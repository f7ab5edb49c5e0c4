import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { checkQuantity, isSum } from '@/core/records/quantity';
import type { Watchable } from '@/core/store';
import { strings } from '@/i18n/strings';
import { AppText } from '@/ui/components/AppText';
import { BareInput, FieldBox, type FieldBinding } from '@/ui/components/Field';
import { layout, space } from '@/ui/theme';
import { useWatchable } from '@/ui/useWatchable';

/** Joins the count loop's one field to the loop's keys. */
export interface LoopField {
  text: Watchable<string>;
  events: FieldBinding;
  /** More of them, for while nobody sees the field. */
  whileUnseen: FieldBinding;
  /** The events of a second field, for platforms where a Tab cannot be stopped. */
  tabStop: FieldBinding | null;
  showEnd(): void;
}

const NAMES = { quantity: strings.field.quantity, barcode: strings.field.barcode };

interface SheetFieldProps {
  /** Null while the sheet is closed. The field then takes a scanner's keys. */
  asks: keyof typeof NAMES | null;
  field: LoopField;
  invalid: boolean;
}

/** The largest thing on the sheet is what Done will save: the digits, or the result of their sum. */
export function SheetField({ asks, field, invalid }: SheetFieldProps): ReactNode {
  const sum = useWatchable(field.text, (text) => (asks === 'quantity' && isSum(text) ? text : ''));
  useEffect(() => void (sum && field.showEnd()), [sum, field]);
  const shows = asks === 'barcode' ? 'barcode' : sum ? 'sum' : 'quantity';
  return (
    <View style={styles.field}>
      <FieldBox focused invalid={invalid}>
        {asks === 'quantity' && !sum && (
          <AppText aria-hidden size="prompt" tone="muted" style={styles.label}>
            {NAMES.quantity}
          </AppText>
        )}
        <Inputs asks={asks} shows={shows} field={field} invalid={invalid} />
        {sum !== '' && <Result sum={sum} />}
      </FieldBox>
    </View>
  );
}

const SIZES = { barcode: 'key', quantity: 'quantity', sum: 'prompt' } as const;

function Inputs(props: SheetFieldProps & { shows: keyof typeof SIZES }): ReactNode {
  const { asks, shows, field, invalid } = props;
  const own = asks ? {} : field.whileUnseen;
  const value = useWatchable(field.text, (text) => own.value ?? text);
  return (
    // A Tab is sure to reach the next field only if the two are in one native view.
    <View collapsable={false} style={styles.inputs}>
      <BareInput
        {...field.events}
        {...own}
        name={asks ? NAMES[asks] : strings.scanner.hardware}
        aria-invalid={invalid}
        value={value}
        placeholder={asks === 'barcode' ? NAMES.barcode : undefined}
        size={SIZES[shows]}
        style={styles[shows]}
      />
      {/* A scanner's Tab, and any Enter after it, land here and not on a button. */}
      {field.tabStop && (
        <BareInput {...field.tabStop} aria-hidden caretHidden style={styles.tabStop} />
      )}
    </View>
  );
}

function Result({ sum }: { sum: string }): ReactNode {
  const result = checkQuantity(sum);
  return (
    <View role="status" testID="sum-result" style={styles.result}>
      <AppText size="prompt" tone="muted">
        {strings.entry.equals}
      </AppText>
      <AppText size="quantity" tone={result.ok ? 'ink' : 'muted'}>
        {result.ok ? result.value : strings.entry.noResult}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { marginVertical: space.sm },
  inputs: { flex: 1, height: 60, flexDirection: 'row' },
  label: { paddingLeft: space.md },
  quantity: { textAlign: 'right' },
  barcode: {},
  sum: { letterSpacing: 2 },
  tabStop: { flex: 0, width: 1, paddingHorizontal: 0, color: 'transparent' },
  result: { ...layout.row, gap: space.xs, paddingRight: space.md },
});
