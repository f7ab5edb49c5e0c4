import { memo, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Entry } from '@/core/counting/entry';
import { strings } from '@/i18n/strings';
import { AppText } from '@/ui/components/AppText';
import { Button } from '@/ui/components/Button';
import { EarlierCount, Interrupted, LabelNote } from '@/ui/components/EntryMessages';
import type { FieldBinding } from '@/ui/components/Field';
import { Keypad, type SideKey } from '@/ui/components/Keypad';
import { Message } from '@/ui/components/Message';
import { LocationPill } from '@/ui/components/Pill';
import { QuantityField } from '@/ui/components/QuantityField';
import { Sheet } from '@/ui/components/Sheet';
import { layout, space } from '@/ui/theme';

interface EntryActions {
  onCancel(): void;
  onChangeLocation(): void;
  onEditBarcode(): void;
  onRetryLookup(): void;
  onKeepEditing(): void;
  onCountScanned(): void;
}

export interface QuantityEntryProps {
  entry: Entry;
  /** Done has been pressed, and the save is taking long enough to notice. */
  waiting: boolean;
  field: FieldBinding;
  actions: EntryActions;
}

const SIGNS: SideKey[] = [
  { name: strings.keypad.times, text: '×' },
  { name: strings.keypad.plus, text: '+' },
];

/** A longer barcode is set smaller, to leave room for what is said about it. */
const LONGEST_TITLE = 20;

export function QuantityEntry({ entry, waiting, field, actions }: QuantityEntryProps): ReactNode {
  const { label, location, corrects, lookup, refusal } = entry;
  const details = useRef<ScrollView>(null);
  return (
    <Sheet name={strings.entry.title} onDismiss={actions.onCancel}>
      {/* When these overflow, the ones at the end are what stays in view. */}
      <ScrollView
        ref={details}
        keyboardShouldPersistTaps="always"
        onContentSizeChange={() => details.current?.scrollToEnd({ animated: false })}
        style={styles.details}
        contentContainerStyle={layout.tight}
      >
        <Heading {...{ label, location, corrects, waiting, actions }} />
        <LabelNote label={label} onEdit={corrects ? undefined : actions.onEditBarcode} />
        <EarlierCount lookup={lookup} onRetry={actions.onRetryLookup} />
        <Message text={refusal && strings.explain(refusal)} occasion={refusal} />
        {!waiting && <Interrupted entry={entry} {...actions} />}
      </ScrollView>
      <QuantityField field={field} invalid={refusal !== null} />
      <Keypad
        onKey={field.tap}
        sideKeys={SIGNS}
        confirm={strings.entry.done}
        status={waiting ? 'busy' : lookup.status === 'failed' ? 'blocked' : 'ready'}
        item={entry.serial}
      />
    </Sheet>
  );
}

type HeadingProps = Pick<Entry, 'label' | 'location' | 'corrects'> &
  Pick<QuantityEntryProps, 'waiting' | 'actions'>;

const Heading = memo(function Heading({
  label,
  waiting,
  actions,
  ...entry
}: HeadingProps): ReactNode {
  return (
    <View>
      <View style={styles.spread}>
        <LocationPill location={entry.location} />
        {entry.corrects?.movable !== false && (
          <Button
            title={strings.action.changeLocation}
            look="link"
            disabled={waiting}
            onPress={actions.onChangeLocation}
          />
        )}
      </View>
      <View style={layout.row}>
        <View style={styles.code}>
          <AppText role="heading" size={label.barcode.length > LONGEST_TITLE ? 'strong' : 'title'}>
            {label.barcode}
          </AppText>
          <AppText size="note" tone="muted">
            {strings.format(label.format)}
          </AppText>
        </View>
        <Button
          title={strings.action.cancel}
          look="link"
          disabled={waiting}
          onPress={actions.onCancel}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  details: { flexGrow: 0 },
  spread: { ...layout.wrap, justifyContent: 'space-between', rowGap: 0 },
  code: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.sm,
  },
});
