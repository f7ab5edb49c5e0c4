import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Entry } from '@/core/counting/entry';
import { strings } from '@/i18n/strings';
import { AppText } from '@/ui/components/AppText';
import { Icon } from '@/ui/components/Icon';
import { Message, useAnnouncement } from '@/ui/components/Message';
import { layout, space } from '@/ui/theme';

import { mostUrgent, type Situation } from './mostUrgent';

const words = strings.entry;

/** The items that wait, the count that Done would replace, and the most urgent of all the rest. */
export function ItemMessages({
  waiting,
  ...situation
}: Situation & { waiting: Entry[] }): ReactNode {
  const { lookup, location } = situation.entry;
  const [existing, ...twins] = lookup.status === 'answered' ? lookup.records : [];
  return (
    <>
      {waiting.length > 0 && <Waiting text={words.waiting(waiting, location)} />}
      {existing && (
        <Message
          look="caution"
          text={words.existing(existing.quantity)}
          detail={words.existingHelp(existing, twins.length)}
          occasion={lookup}
        />
      )}
      <Message {...mostUrgent(situation)} />
    </>
  );
}

function Waiting({ text }: { text: string }): ReactNode {
  useAnnouncement(text);
  return (
    <View role="status" style={styles.waiting}>
      <Icon name="waiting" tone="muted" size={18} />
      <AppText size="tag" style={layout.fill}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ waiting: { ...layout.row, paddingVertical: space.xs } });
