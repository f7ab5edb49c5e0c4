import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { replacesRecord, type Layer } from '@/core/counting/layers';
import type { Notice } from '@/core/counting/notice';
import { strings } from '@/i18n/strings';
import { AppText } from '@/ui/components/AppText';
import { Button } from '@/ui/components/Button';
import { NoticeBanner } from '@/ui/components/Guidance';
import { Message } from '@/ui/components/Message';
import { Pill } from '@/ui/components/Pill';
import { Prompt, PromptButtons } from '@/ui/components/Prompt';
import { layout } from '@/ui/theme';

export interface MoveCountsProps extends Pick<Layer<'move'>, 'moves' | 'to'> {
  notice: Notice | null;
  busy: boolean;
  onMove(): void;
  onCancel(): void;
}

const words = strings.move;

export function MoveCounts({
  moves,
  to,
  notice,
  busy,
  onMove,
  onCancel,
}: MoveCountsProps): ReactNode {
  const replaced = new Set(moves.filter(replacesRecord).map(({ meets }) => meets?.id)).size;
  return (
    <Prompt title={words.title(moves.length, to)} low>
      <ScrollView
        tabIndex={0}
        nestedScrollEnabled
        style={styles.list}
        contentContainerStyle={layout.tight}
      >
        {moves.map(({ count, meets }) => (
          <View key={count.id} style={layout.wrap}>
            <AppText>{strings.times(count.barcode, count.shown.quantity)}</AppText>
            {meets && (
              <Pill ground="caution" tone="onCaution">
                {replacesRecord({ count, meets })
                  ? words.replacesOne(meets.quantity)
                  : words.laterStands(meets.quantity)}
              </Pill>
            )}
          </View>
        ))}
      </ScrollView>
      {replaced > 0 && <Message look="caution" text={words.replaces(replaced, to)} />}
      <NoticeBanner notice={notice} />
      <PromptButtons onCancel={onCancel} busy={busy}>
        <Button title={words.confirm} busy={busy} onPress={onMove} />
      </PromptButtons>
    </Prompt>
  );
}

const styles = StyleSheet.create({ list: { maxHeight: 240 } });
