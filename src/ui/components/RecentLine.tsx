import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { standing, withLater, type RecentCount } from '@/core/records/journal';
import { strings } from '@/i18n/strings';
import { corner, layout, space, usePalette } from '@/ui/theme';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Icon } from './Icon';
import { CautionPill, LocationPill } from './Pill';
import { Touchable } from './Touchable';

export interface RecentActions {
  countAgain(count: RecentCount): void;
  undo(count: RecentCount): void;
  redo(count: RecentCount): void;
  openMove(counts: RecentCount[]): void;
}

interface RecentLineProps {
  count: RecentCount;
  all: RecentCount[];
  actions: RecentActions;
  /** The row has opened, and its end may now lie beyond the list's. */
  onOpened(row: View): void;
}

const words = strings.recent;

/** After Undo the row closes, and only words take the button's place. */
export function RecentLine({ count, all, actions, onOpened }: RecentLineProps): ReactNode {
  const { card, line } = usePalette();
  const row = useRef<View>(null);
  const [isOpen, setOpen] = useState(false);
  const { barcode } = count;

  function undo(): void {
    setOpen(false);
    actions.undo(count);
  }

  return (
    <View
      ref={row}
      testID="recent-row"
      style={[
        styles.row,
        count === all[0] && styles.first,
        count === all.at(-1) && styles.last,
        { backgroundColor: card, borderColor: line },
      ]}
    >
      <Touchable
        aria-expanded={isOpen}
        surface={`${count.id} ${isOpen}`}
        onPress={() => setOpen(!isOpen)}
        style={styles.summary}
      >
        <Summary count={count} />
        <Icon name={isOpen ? 'collapse' : 'expand'} tone="muted" size={20} />
      </Touchable>
      {count.undone.length > 0 && (
        <View style={styles.undone}>
          <AppText role="status" size="tag" style={layout.fill}>
            {strings.count.undone(count)}
          </AppText>
          <Action title={strings.count.redo} on={barcode} onPress={() => actions.redo(count)} />
        </View>
      )}
      {isOpen && (
        <View onLayout={() => row.current && onOpened(row.current)} style={styles.actions}>
          <Action
            title={strings.count.again}
            on={barcode}
            onPress={() => actions.countAgain(count)}
            style={layout.grow}
          />
          {count.canUndo && (
            <Action title={strings.count.undo} on={barcode} onPress={undo} style={layout.grow} />
          )}
          {standing(count) && <Move counts={withLater(count, all)} actions={actions} />}
        </View>
      )}
    </View>
  );
}

function Summary({ count }: { count: RecentCount }): ReactNode {
  const { barcode, shown, was, replacedBy } = count;
  return (
    <View style={styles.facts}>
      <View style={styles.item}>
        <AppText size="strong">{barcode}</AppText>
        <View style={styles.place}>
          <LocationPill location={shown.location} />
          <AppText size="note" tone="muted">
            {replacedBy === null ? strings.ago(shown.at) : words.replacedBy(replacedBy)}
          </AppText>
        </View>
      </View>
      {standing(count) && (
        <View style={styles.quantity}>
          {was !== null && <CautionPill text={strings.count.was(was)} />}
          <AppText size="code" tone={replacedBy === null ? 'ink' : 'muted'}>
            {shown.quantity}
          </AppText>
        </View>
      )}
    </View>
  );
}

function Action({ on, ...button }: ButtonProps & { on: string }): ReactNode {
  return <Button aria-label={words.actionOn(button.title, on)} look="plain" {...button} />;
}

/** `counts` are the row's own, which is the last of them, and those made after it in its location. */
function Move({ counts, actions }: { counts: RecentCount[]; actions: RecentActions }): ReactNode {
  return (
    <Button
      title={words.move}
      aria-label={words.actionOn(words.moveAloud(counts.length - 1), counts.at(-1)?.barcode ?? '')}
      look="plain"
      onPress={() => actions.openMove(counts)}
      style={layout.grow}
    />
  );
}

const styles = StyleSheet.create({
  row: { borderWidth: 1, borderTopWidth: 0 },
  first: { borderTopWidth: 1, borderTopLeftRadius: corner.card, borderTopRightRadius: corner.card },
  last: { borderBottomLeftRadius: corner.card, borderBottomRightRadius: corner.card },
  summary: { ...layout.row, padding: space.md, paddingLeft: space.lg },
  facts: { ...layout.wrap, flex: 1, rowGap: space.xs },
  item: { flexGrow: 1, flexBasis: 140, gap: space.xs },
  place: { ...layout.wrap, rowGap: 2 },
  quantity: { ...layout.wrap, rowGap: 0, maxWidth: '100%' },
  undone: { ...layout.row, paddingHorizontal: space.lg, paddingBottom: space.md },
  actions: { ...layout.wrap, paddingHorizontal: space.lg, paddingBottom: space.md },
});
