import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { checkQuantity, isSum } from '@/core/records/quantity';
import { strings } from '@/i18n/strings';
import { layout, space, typeScale } from '@/ui/theme';
import { useWatchable } from '@/ui/useWatchable';

import { AppText } from './AppText';
import { Input, type FieldBinding } from './Field';

/** Six digits fit across a narrow phone up to this text size. */
const LARGEST_FIGURE = 1.5;

interface QuantityFieldProps {
  field: FieldBinding;
  invalid: boolean;
}

/** The largest thing on the sheet is what Done will save: the digits, or the result of their sum. */
export const QuantityField = memo(function QuantityField({
  field,
  invalid,
}: QuantityFieldProps): ReactNode {
  const typed = useWatchable(field.text);
  const sum = isSum(typed) ? checkQuantity(typed) : null;
  return (
    <View style={styles.row}>
      <View style={layout.fill}>
        <Input
          {...field.noKeyboard}
          name={strings.field.quantity}
          placeholder={strings.field.quantity}
          field={field}
          invalid={invalid}
          autoFocus
          maxFontSizeMultiplier={LARGEST_FIGURE}
          style={[styles.input, typed === '' ? styles.blank : sum ? styles.sum : styles.figure]}
        />
      </View>
      {sum && (
        <AppText
          role="status"
          size="quantity"
          tone={sum.ok ? 'ink' : 'muted'}
          maxFontSizeMultiplier={1}
          testID="sum-result"
        >
          {strings.entry.result(sum.ok ? sum.value : null)}
        </AppText>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { ...layout.row, marginVertical: space.sm },
  input: { minHeight: 64, paddingVertical: 0, textAlign: 'right' },
  blank: { ...typeScale.title, fontWeight: '400' },
  sum: typeScale.title,
  figure: typeScale.quantity,
});
