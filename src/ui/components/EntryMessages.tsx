import { memo, type ReactNode } from 'react';

import { noteOn, type Label } from '@/core/barcode/label';
import { isHoldingDigits, scannedItem, type Entry, type Lookup } from '@/core/counting/entry';
import { strings } from '@/i18n/strings';

import { AppText } from './AppText';
import { Message } from './Message';

const words = strings.entry;

export const LabelNote = memo(function LabelNote({
  label,
  onEdit,
}: {
  label: Label;
  onEdit?(): void;
}): ReactNode {
  const note = noteOn(label);
  if (!note) return null;
  const action =
    note === 'check-digit' && onEdit ? { title: words.editBarcode, onPress: onEdit } : undefined;
  return (
    <Message look={note === 'gs1' ? 'note' : 'caution'} text={words.notes[note]} action={action} />
  );
});

export const EarlierCount = memo(function EarlierCount({
  lookup,
  onRetry,
}: {
  lookup: Lookup;
  onRetry(): void;
}): ReactNode {
  if (lookup.status === 'failed') {
    return (
      <Message
        text={words.checkFailed}
        action={{ title: strings.action.retry, onPress: onRetry }}
      />
    );
  }
  const [existing, ...twins] = lookup.status === 'answered' ? lookup.records : [];
  if (existing) {
    return (
      <Message
        look="caution"
        text={words.existing(existing.quantity)}
        detail={words.countedAgo(existing.updatedAt, twins.length)}
        occasion={lookup}
      />
    );
  }
  const isNew = lookup.status === 'answered';
  return (
    <AppText size="strong" tone={isNew ? 'success' : 'muted'}>
      {isNew ? words.isNew : words.checking}
    </AppText>
  );
});

interface InterruptedProps {
  entry: Entry;
  onKeepEditing(): void;
  onCountScanned(): void;
}

/** Keys that were not this item's quantity, and the choice that they leave. */
export function Interrupted({ entry, ...on }: InterruptedProps): ReactNode {
  const { interruption } = entry;
  if (!interruption) return null;
  const other = scannedItem(entry);
  const holding = isHoldingDigits(entry);
  const instead = other ? { title: words.countInstead, onPress: on.onCountScanned } : undefined;
  return (
    <Message
      look={interruption.kind === 'scan' ? 'error' : 'caution'}
      text={words.interruption(interruption)}
      detail={holding ? words.held(entry.typed, other) : undefined}
      action={holding ? { title: words.keepEditing, onPress: on.onKeepEditing } : instead}
      occasion={interruption}
    />
  );
}
