import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_BARCODE_LENGTH, type Label } from '@/core/barcode/label';
import type { Caption } from '@/core/counting/notice';
import type { AimHint } from '@/core/labelPicker';
import type { Watchable } from '@/core/store';
import { strings } from '@/i18n/strings';
import { AppText } from '@/ui/components/AppText';
import { Button } from '@/ui/components/Button';
import { Message, useAnnouncement } from '@/ui/components/Message';
import { noticeMessage } from '@/ui/components/noticeMessage';
import { corner, layout, space, useLook } from '@/ui/theme';
import { useWatchable } from '@/ui/useWatchable';

export interface GuidanceActions {
  openLabel(label: Label): void;
  goToShelf(): void;
  countShelfLabel(): void;
}

interface GuidanceProps {
  caption: Watchable<Caption>;
  hint: Watchable<AimHint | null>;
  /** The camera runs, and nothing has been counted yet. */
  teachesAim: boolean;
  actions: GuidanceActions;
}

const words = strings.scanner;

/** One thing at a time: the code being typed, what has just happened, or why a code does not open. */
export function Guidance({ actions, teachesAim, ...props }: GuidanceProps): ReactNode {
  const caption = useWatchable(props.caption);
  const hint = useWatchable(props.hint);

  if (typeof caption === 'string') return <Hint text={caption.slice(-MAX_BARCODE_LENGTH)} />;
  if (caption?.kind === 'shelf-seen' || caption?.kind === 'new-place') {
    return <Shelf notice={caption} actions={actions} />;
  }
  if (caption) return <Message {...noticeMessage(caption)} />;

  if (hint?.kind === 'outside') return <Hint text={words.outside} />;
  if (!hint) return teachesAim && <Hint text={words.aim} />;
  return (
    <Button
      title={words.held[hint.kind]}
      icon="scan"
      look="card"
      onPress={() => actions.openLabel(hint.label)}
      style={[styles.offer, styles.alone]}
    />
  );
}

function Hint({ text }: { text: string }): ReactNode {
  return (
    <AppText size="tag" style={[styles.hint, styles.alone, useLook().ground.card]}>
      {text}
    </AppText>
  );
}

interface ShelfProps extends Pick<GuidanceProps, 'actions'> {
  notice: Extract<Caption, { kind: 'shelf-seen' | 'new-place' }>;
}

/** The shelf that the camera offers, or that a scanner has gone to. It is never more than two lines. */
function Shelf({ notice, actions }: ShelfProps): ReactNode {
  const { ground } = useLook();
  const text = strings.explain(notice);
  useAnnouncement(text, notice);
  return (
    <View style={styles.shelf}>
      {notice.kind === 'shelf-seen' ? (
        <Button
          title={text}
          icon="place"
          look="soft"
          lines={2}
          onPress={actions.goToShelf}
          style={[styles.offer, styles.first]}
        />
      ) : (
        <View role="status" style={[styles.news, styles.first, ground.success]}>
          <AppText size="strong" tone="onSuccess" numberOfLines={2}>
            {text}
          </AppText>
        </View>
      )}
      <Button
        title={words.countLabel}
        look="card"
        size="tag"
        onPress={actions.countShelfLabel}
        style={[styles.offer, layout.shrink]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  alone: { alignSelf: 'center' },
  hint: {
    textAlign: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: corner.card,
    overflow: 'hidden',
  },
  shelf: { flexDirection: 'row', justifyContent: 'center', gap: space.sm },
  first: { maxWidth: '60%' },
  offer: { gap: space.xs + 2, borderRadius: corner.sheet },
  news: { justifyContent: 'center', paddingHorizontal: space.lg, borderRadius: corner.sheet },
});
