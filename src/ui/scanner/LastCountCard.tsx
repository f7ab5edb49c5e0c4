import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Progress } from '@/core/counting/progress';
import type { RecentCount } from '@/core/records/journal';
import { sameLocation, type Location } from '@/core/records/location';
import type { Watchable } from '@/core/store';
import { strings } from '@/i18n/strings';
import { AppText } from '@/ui/components/AppText';
import { Button, type ButtonProps } from '@/ui/components/Button';
import { Card, Rule } from '@/ui/components/Card';
import { useAnnouncement } from '@/ui/components/Message';
import { CautionPill } from '@/ui/components/Pill';
import { layout, space, target } from '@/ui/theme';
import { useWatchable } from '@/ui/useWatchable';

export interface CountActions {
  undo(count: RecentCount): void;
  redo(count: RecentCount): void;
  countAgain(count: RecentCount): void;
  openRecent(): void;
}

interface LastCountCardProps {
  progress: Watchable<Progress>;
  /** The current one. The count's own is named only if it is another. */
  location: Location;
  actions: CountActions;
}

const words = strings.count;

/** What the card must say besides the barcode and what is stored. */
function remarkOn(count: RecentCount, location: Location): string | null {
  if (count.undone.length > 0) return words.undone(count);
  const remarks = [
    !sameLocation(count.shown.location, location) && words.elsewhere(count.shown.location),
    count.replacedBy !== null && words.replaced(count.shown.quantity),
  ];
  return remarks.filter(Boolean).join(' · ') || null;
}

/** The count that changed last, with the quantity that is stored for it. */
export function LastCountCard({ progress, location, actions }: LastCountCardProps): ReactNode {
  const count = useWatchable(progress, ({ last }) => last);
  const isUndone = Boolean(count?.undone.length);
  const remark = count && remarkOn(count, location);
  useAnnouncement(isUndone ? remark : null);
  if (!count) return null;
  const was = isUndone || count.replacedBy !== null ? null : count.was;
  return (
    <Card divided testID="last-save">
      <View style={styles.count}>
        <View role="status" style={styles.words}>
          <View style={styles.item}>
            <AppText size="strong" numberOfLines={remark || was !== null ? 1 : 2}>
              {count.barcode}
            </AppText>
            {was !== null && <CautionPill text={words.was(was)} />}
          </View>
          {remark && (
            <AppText size="small" tone="muted" numberOfLines={2}>
              {remark}
            </AppText>
          )}
        </View>
        <AppText size="code">{count.stored}</AppText>
        {isUndone && (
          <Action title={words.redo} onPress={() => actions.redo(count)} style={styles.redo} />
        )}
      </View>
      <Rule />
      <Actions
        progress={progress}
        actions={actions}
        offersUndo={count.canUndo && !isUndone}
        offersAgain={count.isListed}
      />
    </Card>
  );
}

interface ActionsProps extends Omit<LastCountCardProps, 'location'> {
  offersUndo: boolean;
  offersAgain: boolean;
}

/** Each button keeps its place, so nothing slides under a second tap on Undo. */
function Actions({ progress, actions, offersUndo, offersAgain }: ActionsProps): ReactNode {
  const onLast = (action: (count: RecentCount) => void) => (): void => {
    const { last } = progress.get();
    if (last) action(last);
  };
  return (
    <View style={styles.actions}>
      <View style={styles.undo}>
        {offersUndo && <Action title={words.undo} icon="undo" onPress={onLast(actions.undo)} />}
      </View>
      <View style={styles.again}>
        {offersAgain && (
          <Action title={words.again} icon="edit" onPress={onLast(actions.countAgain)} />
        )}
      </View>
      <View style={styles.recent}>
        <Action
          title={strings.recent.short}
          aria-label={strings.recent.title}
          icon="recent"
          onPress={actions.openRecent}
        />
      </View>
    </View>
  );
}

function Action({ style, ...button }: ButtonProps): ReactNode {
  return <Button look="link" size="message" {...button} style={[styles.action, style]} />;
}

const styles = StyleSheet.create({
  count: { ...layout.row, minHeight: target.control, paddingHorizontal: space.lg },
  words: { ...layout.fill, paddingVertical: space.xs },
  item: { ...layout.wrap, justifyContent: 'space-between', rowGap: 0 },
  actions: { flexDirection: 'row' },
  action: { paddingHorizontal: 0, gap: space.xs + 2 },
  redo: { paddingHorizontal: space.md, marginRight: -space.md },
  // Shares of the width, by the length of each label.
  undo: { flex: 4 },
  again: { flex: 7 },
  recent: { flex: 5 },
});
