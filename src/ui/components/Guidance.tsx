import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { MAX_BARCODE_LENGTH, type Label } from '@/core/barcode/label';
import type { Notice } from '@/core/counting/phase';
import type { AimHint } from '@/core/labelPicker';
import type { Watchable } from '@/core/store';
import { strings } from '@/i18n/strings';
import { layout } from '@/ui/theme';
import { useWatchable } from '@/ui/useWatchable';

import { CameraButton, CameraCaption } from './CameraControls';
import { Message } from './Message';

export interface GuidanceSources {
  notice: Watchable<Notice | null>;
  hint: Watchable<AimHint | null>;
  /** What has been typed on the Scanner so far. */
  partialCode: Watchable<string>;
  onOpenLabel(label: Label): void;
}

export function NoticeBanner({ notice }: { notice: Notice | null }): ReactNode {
  const isGood = notice?.kind === 'moved' || notice?.kind === 'undone';
  return (
    <Message
      look={isGood ? 'note' : 'error'}
      text={notice && strings.explain(notice)}
      occasion={notice}
    />
  );
}

/** The one line above the frame: what happened, or what to do next. */
export const Guidance = memo(function Guidance(
  props: GuidanceSources & { aiming: boolean },
): ReactNode {
  const notice = useWatchable(props.notice);
  const hint = useWatchable(props.hint);
  const code = useWatchable(props.partialCode);
  if (code) return <CameraCaption text={code.slice(-MAX_BARCODE_LENGTH)} />;
  if (notice) return <NoticeBanner notice={notice} />;
  if (!props.aiming) return null;
  if (!hint || hint.kind === 'outside') {
    return <CameraCaption text={hint ? strings.scanner.outside : strings.scanner.aim} />;
  }
  const text = strings.scanner.held[hint.kind];
  return (
    <View style={layout.centred}>
      <CameraButton
        name={text}
        icon="scan"
        text={text}
        onPress={() => props.onOpenLabel(hint.label)}
      />
    </View>
  );
});
