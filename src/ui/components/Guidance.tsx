import type { ReactNode } from 'react';

import { MAX_BARCODE_LENGTH, type Label } from '@/core/barcode/label';
import type { Caption, Notice } from '@/core/counting/notice';
import type { AimHint } from '@/core/labelPicker';
import type { Watchable } from '@/core/store';
import { strings } from '@/i18n/strings';
import { useWatchable } from '@/ui/useWatchable';

import { CameraButton, CameraCaption } from './CameraControls';
import { Message } from './Message';

const words = strings.scanner;

const LOOKS: Partial<Record<Notice['kind'], 'note' | 'headline'>> = {
  'new-place': 'headline',
  'rest-of-pull': 'note',
  moved: 'note',
};

export function NoticeBanner({
  notice,
  onCountShelfLabel,
}: {
  notice: Notice | null;
  onCountShelfLabel?(): void;
}): ReactNode {
  if (!notice) return null;
  const onPress = notice.kind === 'new-place' ? onCountShelfLabel : undefined;
  return (
    <Message
      look={LOOKS[notice.kind] ?? 'error'}
      text={strings.explain(notice)}
      action={onPress && { title: words.countLabel, onPress }}
      occasion={notice}
    />
  );
}

/** The code that is being typed on the Scanner, or what has just happened there. */
export function ScannerCaption({ caption }: { caption: Watchable<Caption> }): ReactNode {
  const now = useWatchable(caption);
  return typeof now === 'string' ? (
    <CameraCaption text={now.slice(-MAX_BARCODE_LENGTH)} />
  ) : (
    <NoticeBanner notice={now} />
  );
}

export interface GuidanceProps {
  caption: Watchable<Caption>;
  hint: Watchable<AimHint | null>;
  actions: { openLabel(label: Label): void; countShelfLabel(): void };
}

/** The one line above the frame: how to aim, or a way to open a code that did not open by itself. */
export function Guidance({
  caption,
  actions,
  aiming,
  ...props
}: GuidanceProps & { aiming: boolean }): ReactNode {
  const hint = useWatchable(props.hint);
  const tookLabel = useWatchable(
    caption,
    (now) => typeof now === 'object' && now?.kind === 'new-place',
  );
  if (tookLabel) {
    return (
      <CameraButton
        name={words.countLabel}
        icon="scan"
        text={words.countLabel}
        onPress={actions.countShelfLabel}
      />
    );
  }
  if (!aiming) return null;
  if (!hint || hint.kind === 'outside')
    return <CameraCaption text={hint ? words.outside : words.aim} />;
  const text = words.held[hint.kind];
  return (
    <CameraButton
      name={text}
      icon="scan"
      text={text}
      onPress={() => actions.openLabel(hint.label)}
    />
  );
}
