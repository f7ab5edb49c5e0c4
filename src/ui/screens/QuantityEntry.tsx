import { useRef, type ReactNode, type Ref } from 'react';
import { ScrollView, StyleSheet, View, type TextInput } from 'react-native';

import { noteOn } from '@/core/barcode';
import type { Entry } from '@/core/entry';
import { strings } from '@/i18n/strings';
import { Button } from '@/ui/components/Button';
import { Input } from '@/ui/components/Field';
import { Keypad } from '@/ui/components/Keypad';
import { Message } from '@/ui/components/Message';
import { LocationPill } from '@/ui/components/Pill';
import { Sheet } from '@/ui/components/Sheet';
import { Words } from '@/ui/components/Words';
import { layout, space, target, typeScale } from '@/ui/theme';

export interface QuantityEntryProps {
  entry: Entry;
  fieldRef: Ref<TextInput>;
  onType(text: string): void;
  onEnter(): void;
  onBlur(): void;
  onEdit(change: (typed: string) => string): void;
  onDone(): void;
  onCancel(): void;
  onChangeLocation(): void;
  onRetryLookup(): void;
}

/** Six digits at 34 points fit beside Cancel on a narrow phone up to this text size. */
const LARGEST_FIGURE = 1.4;

export function QuantityEntry({ entry, fieldRef, ...on }: QuantityEntryProps): ReactNode {
  const { label, trouble } = entry;
  const details = useRef<ScrollView>(null);
  return (
    <Sheet name={strings.entry.title} onDismiss={on.onCancel}>
      {/* When large text overflows, the warnings at the end are what stays in view. */}
      <ScrollView
        ref={details}
        keyboardShouldPersistTaps="always"
        onContentSizeChange={() => details.current?.scrollToEnd({ animated: false })}
        style={styles.details}
        contentContainerStyle={layout.stack}
      >
        <View style={styles.spread}>
          <Words role="heading" size="title">
            {label.barcode}
          </Words>
          <Words size="note" tone="muted">
            {strings.format(label.format)}
          </Words>
        </View>
        <View style={styles.spread}>
          <LocationPill location={entry.location} />
          <Button title={strings.action.changeLocation} look="link" onPress={on.onChangeLocation} />
        </View>
        <Message look="caution" text={noteOn(label) === 'check-digit' ? strings.entry.checkDigit : null} />
        <EarlierCount entry={entry} onRetry={on.onRetryLookup} />
        <Message text={trouble && strings.explain(trouble)} occasion={trouble} />
      </ScrollView>

      <View style={styles.typing}>
        <Button
          title={strings.action.cancel}
          look="link"
          onPress={on.onCancel}
          style={styles.cancel}
        />
        <Input
          ref={fieldRef}
          name={strings.field.quantity}
          placeholder={strings.field.quantity}
          invalid={trouble !== null}
          value={entry.typed}
          onChangeText={on.onType}
          onSubmitEditing={() => on.onEnter()}
          onBlur={on.onBlur}
          autoFocus
          inputMode="none"
          maxFontSizeMultiplier={LARGEST_FIGURE}
          style={[styles.quantity, entry.typed === '' && styles.blank]}
        />
      </View>
      <Keypad onEdit={on.onEdit} onDone={on.onDone} ready={entry.lookup === 'shown'} />
    </Sheet>
  );
}

function EarlierCount({ entry, onRetry }: { entry: Entry; onRetry(): void }): ReactNode {
  const { lookup, existing, label } = entry;
  if (lookup === 'failed') {
    return (
      <>
        <Message text={strings.entry.checkFailed} />
        <Button title={strings.action.retry} look="plain" onPress={onRetry} />
      </>
    );
  }
  if (existing) {
    return (
      <Message look="caution" text={strings.entry.existing(existing.quantity)} occasion={label} />
    );
  }
  return (
    <Message
      look="quiet"
      text={lookup === 'pending' ? strings.entry.checking : strings.entry.isNew}
    />
  );
}

const styles = StyleSheet.create({
  details: { flexGrow: 0 },
  spread: { ...layout.wrap, justifyContent: 'space-between', rowGap: 0 },
  typing: { ...layout.row, marginVertical: space.sm },
  cancel: { minWidth: '31.5%', minHeight: target.key },
  blank: { ...typeScale.body, fontWeight: '400' },
  quantity: {
    ...typeScale.figure,
    flex: 1,
    minHeight: target.key,
    paddingVertical: 0,
    textAlign: 'right',
  },
});
