import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { Layer, LayerName } from '@/core/counting/layers';
import type { Notice } from '@/core/counting/notice';
import type { PadKey } from '@/core/input/fieldText';
import type { Problem } from '@/core/problem';
import { startsWithSign } from '@/core/records/quantity';
import { strings } from '@/i18n/strings';
import { Message } from '@/ui/components/Message';
import { noticeMessage } from '@/ui/components/noticeMessage';
import { ItemHeading, TypingHeading, type HeadingActions } from '@/ui/sheet/ItemHeading';
import { ItemMessages } from '@/ui/sheet/ItemMessages';
import { Keypad } from '@/ui/sheet/Keypad';
import type { MessageActions } from '@/ui/sheet/mostUrgent';
import { Sheet, SheetPart } from '@/ui/sheet/Sheet';
import { SheetField, type LoopField } from '@/ui/sheet/SheetField';
import { layout } from '@/ui/theme';
import { useWatchable } from '@/ui/useWatchable';

export interface EntrySheetProps {
  /** Null while the sheet is closed. */
  asks: 'quantity' | 'barcode' | null;
  field: LoopField;
  items: Layer<'quantity'> | null;
  barcodeProblem: Problem | null;
  notice: Notice | null;
  /** Done has been pressed, and the save is taking long enough to notice. */
  busy: boolean;
  onKey(key: PadKey): void;
  onLetters(): void;
  actions: HeadingActions & MessageActions & { back(from?: LayerName): void };
}

/** Quantity Entry, and Type Barcode on the same keypad. It grows upwards, so no key ever moves. */
export function EntrySheet(props: EntrySheetProps): ReactNode {
  const { asks, field, items, barcodeProblem, notice, busy, actions } = props;
  const messages = useRef<ScrollView>(null);
  const isOpen = asks !== null;
  const isTyping = asks === 'barcode';
  const entry = isTyping ? undefined : items?.open;
  const signFirst = useWatchable(field.text, (text) => asks === 'quantity' && startsWithSign(text));
  const isRefused = Boolean(isTyping ? barcodeProblem : (entry?.refusal ?? entry?.badCode));

  return (
    <Sheet
      name={isTyping ? strings.typeBarcode.title : strings.entry.title}
      open={isOpen}
      onDismiss={actions.back}
    >
      <SheetPart open={isOpen} style={layout.shrink}>
        {isTyping ? (
          <TypingHeading onCancel={() => actions.back('type-barcode')} />
        ) : (
          <ItemHeading entry={entry} busy={busy} actions={actions} />
        )}
        {/* When these overflow, the most urgent is what stays in view. */}
        <ScrollView
          ref={messages}
          tabIndex={0}
          keyboardShouldPersistTaps="always"
          onContentSizeChange={() => messages.current?.scrollToEnd({ animated: false })}
          contentContainerStyle={layout.tight}
          style={styles.messages}
        >
          {isTyping && <Message {...noticeMessage(barcodeProblem ?? notice)} />}
          {items && entry && (
            <ItemMessages
              entry={entry}
              waiting={items.waiting}
              notice={notice}
              startsWithSign={signFirst}
              busy={busy}
              actions={actions}
            />
          )}
        </ScrollView>
      </SheetPart>
      <SheetField asks={asks} field={field} invalid={isRefused || signFirst} />
      <SheetPart open={isOpen}>
        <Keypad
          types={isTyping ? 'barcode' : 'quantity'}
          task={`${entry?.serial} ${items?.waiting.length}`}
          status={busy ? 'busy' : entry?.lookup.status === 'failed' ? 'blocked' : 'ready'}
          onKey={props.onKey}
          onLetters={props.onLetters}
        />
      </SheetPart>
    </Sheet>
  );
}

const styles = StyleSheet.create({ messages: { flexGrow: 0 } });
