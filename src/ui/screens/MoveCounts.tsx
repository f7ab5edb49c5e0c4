import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Layer } from '@/core/counting/layers';
import type { Notice } from '@/core/counting/notice';
import { replacesRecord, type PlannedMove } from '@/core/records/moves';
import { strings } from '@/i18n/strings';
import { AppText } from '@/ui/components/AppText';
import { Button } from '@/ui/components/Button';
import { Card, Rule } from '@/ui/components/Card';
import { Cover } from '@/ui/components/Cover';
import { Message } from '@/ui/components/Message';
import { noticeMessage } from '@/ui/components/noticeMessage';
import { Page } from '@/ui/components/Page';
import { CautionPill } from '@/ui/components/Pill';
import { layout, space } from '@/ui/theme';

export interface MoveCountsProps extends Pick<Layer<'move'>, 'moves' | 'to'> {
  notice: Notice | null;
  busy: boolean;
  onMove(): void;
  onCancel(): void;
}

const words = strings.move;

/** Says what a move will do, to both locations, before it is made. */
export function MoveCounts({ moves, to, notice, busy, ...props }: MoveCountsProps): ReactNode {
  const title = words.title(moves.length, to);
  const exit = { title: strings.action.cancel, disabled: busy, onPress: props.onCancel };
  const replaced = new Set(moves.filter(replacesRecord).map(({ meets }) => meets?.id)).size;
  const givenBack = moves.filter(({ givesBack }) => givesBack !== null).length;
  const footer = (
    <>
      <Message {...noticeMessage(notice)} />
      <Button title={words.confirm} tall busy={busy} onPress={props.onMove} />
    </>
  );
  return (
    <Cover name={title} onEscape={props.onCancel}>
      <Page header={{ title, exit }} footer={footer} keepsKeyboard>
        {replaced > 0 && <Message look="caution" text={words.replaces(replaced, to)} />}
        {givenBack > 0 && moves.length > 1 && (
          <Message look="caution" text={words.comeBack(givenBack)} />
        )}
        <Card divided>
          {moves.map((move, i) => (
            <Fragment key={move.count.id}>
              {i > 0 && <Rule />}
              <MoveLine move={move} />
            </Fragment>
          ))}
        </Card>
        {moves.length > 1 && (
          <AppText size="note" tone="muted">
            {words.noUndo}
          </AppText>
        )}
      </Page>
    </Cover>
  );
}

function MoveLine({ move }: { move: PlannedMove }): ReactNode {
  const { count, meets, givesBack } = move;
  const meeting = replacesRecord(move) ? words.replacesOne : words.laterStands;
  return (
    <View style={styles.line}>
      <AppText size="strong">{strings.times(count.barcode, count.shown.quantity)}</AppText>
      {meets && <CautionPill text={meeting(meets.quantity)} />}
      {givesBack !== null && (
        <CautionPill text={words.givesBack(count.shown.location, givesBack)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { ...layout.wrap, rowGap: space.xs, padding: space.lg },
});
