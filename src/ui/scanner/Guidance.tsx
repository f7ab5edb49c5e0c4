import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_BARCODE_LENGTH, type Label } from '@/core/barcode/label';
import type { Caption } from '@/core/counting/notice';
import type { AimHint } from '@/core/labelPicker';
import type { Watchable } from '@/core/store';
import { strings } from '@/i18n/strings';
import { AppText } from '@/ui/components/AppText';
import { Button, type ButtonProps } from '@/ui/components/Button';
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
  if (caption?.kind === 'shelf-seen') return <ShelfOffer label={caption.label} actions={actions} />;
  if (caption?.kind === 'new-place') {
    const asItem = { title: words.countLabel, onPress: actions.countShelfLabel };
    return <Message {...noticeMessage(caption)} action={asItem} />;
  }
  if (caption) return <Message {...noticeMessage(caption)} />;

  if (hint?.kind === 'outside') return <Hint text={words.outside} />;
  if (!hint) return teachesAim && <Hint text={words.aim} />;
  return (
    <Offers>
      <Offer
        title={words.held[hint.kind]}
        icon="scan"
        look="card"
        onPress={() => actions.openLabel(hint.label)}
      />
    </Offers>
  );
}

function Hint({ text }: { text: string }): ReactNode {
  return (
    <AppText size="tag" style={[styles.hint, useLook().ground.card]}>
      {text}
    </AppText>
  );
}

function ShelfOffer({ label, actions }: { label: Label; actions: GuidanceActions }): ReactNode {
  const title = words.goTo(label.barcode);
  useAnnouncement(title);
  return (
    <Offers>
      <Offer
        title={title}
        icon="place"
        look="soft"
        onPress={actions.goToShelf}
        style={styles.goTo}
      />
      <Offer title={words.countLabel} look="card" size="tag" onPress={actions.countShelfLabel} />
    </Offers>
  );
}

function Offers({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.offers}>{children}</View>;
}

function Offer({ style, ...button }: ButtonProps): ReactNode {
  return <Button {...button} style={[styles.offer, style]} />;
}

const styles = StyleSheet.create({
  hint: {
    alignSelf: 'center',
    textAlign: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: corner.card,
    overflow: 'hidden',
  },
  offers: { ...layout.row, justifyContent: 'center' },
  offer: { ...layout.shrink, gap: space.xs + 2, borderRadius: corner.sheet },
  goTo: { flexShrink: 0, maxWidth: '62%' },
});
