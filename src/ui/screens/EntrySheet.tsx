import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { hasDigits } from '@/core/counting/entry';
import type { Layer, LayerName } from '@/core/counting/layers';
import type { Notice } from '@/core/counting/notice';
import type { PadKey } from '@/core/input/fieldText';
import type { Problem } from '@/core/problem';
import type { Store } from '@/core/store';
import { strings } from '@/i18n/strings';
import type { FieldBinding } from '@/ui/components/Field';
import { NoticeBanner } from '@/ui/components/Guidance';
import { ItemDetails, type ItemActions } from '@/ui/components/ItemDetails';
import { Keypad } from '@/ui/components/Keypad';
import { Message, useAnnouncement } from '@/ui/components/Message';
import { Sheet, SheetTitle } from '@/ui/components/Sheet';
import { SheetField } from '@/ui/components/SheetField';
import { Veil } from '@/ui/components/Veil';
import { layout } from '@/ui/theme';

export interface EntrySheetProps {
  /** Null while the sheet is closed. */
  asks: 'quantity' | 'type-barcode' | null;
  field: FieldBinding;
  items: Layer<'quantity'> | null;
  barcodeProblem: Problem | null;
  notice: Notice | null;
  /** Done has been pressed, and the save is taking long enough to notice. */
  busy: boolean;
  onKey(key: PadKey): void;
  actions: ItemActions & {
    back(from?: LayerName): void;
    countShelfLabel(): void;
    typesLetters: Store<boolean>;
  };
}

/** Quantity Entry, and Type Barcode on the same keypad. */
export function EntrySheet({
  asks,
  field,
  items,
  barcodeProblem,
  notice,
  busy,
  onKey,
  actions,
}: EntrySheetProps): ReactNode {
  const details = useRef<ScrollView>(null);
  const isTyping = asks === 'type-barcode';
  const problem = (isTyping ? barcodeProblem : items?.open.refusal) ?? null;
  const waiting = items?.waiting.filter(hasDigits) ?? [];
  useAnnouncement(isTyping ? strings.typeBarcode.title : null);
  return (
    <Sheet
      name={isTyping ? strings.typeBarcode.title : strings.entry.title}
      closed={!asks}
      onDismiss={actions.back}
    >
      <Veil depth={asks ? 'front' : 'hidden'} style={layout.shrink}>
        {/* When these overflow, the ones at the end are what stays in view. */}
        <ScrollView
          ref={details}
          keyboardShouldPersistTaps="always"
          onContentSizeChange={() => details.current?.scrollToEnd({ animated: false })}
          contentContainerStyle={layout.tight}
        >
          <Veil depth={isTyping ? 'front' : 'hidden'} style={!isTyping && styles.aside}>
            <SheetTitle
              title={strings.typeBarcode.title}
              action={strings.action.cancel}
              onAction={() => actions.back('type-barcode')}
            />
          </Veil>
          <Veil
            depth={isTyping ? 'hidden' : 'front'}
            style={isTyping ? styles.aside : layout.tight}
          >
            <ItemDetails entry={items?.open} busy={busy} actions={actions} />
          </Veil>
          {waiting.length > 0 && <Message look="caution" text={strings.entry.waiting(waiting)} />}
          <NoticeBanner notice={notice} onCountShelfLabel={actions.countShelfLabel} />
          <Message text={problem && strings.explain(problem)} occasion={problem} />
        </ScrollView>
      </Veil>
      <SheetField asks={asks} field={field} invalid={problem !== null} />
      <Veil depth={asks ? 'front' : 'hidden'}>
        <Keypad
          types={isTyping ? 'barcode' : 'quantity'}
          task={`${items?.open.serial} ${waiting.length}`}
          status={busy ? 'busy' : items?.open.lookup.status === 'failed' ? 'blocked' : 'ready'}
          onKey={onKey}
          onLetters={() => actions.typesLetters.set(true)}
        />
      </Veil>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  aside: { position: 'absolute', left: 0, right: 0, height: 0, overflow: 'hidden' },
});
