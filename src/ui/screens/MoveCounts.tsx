import type { ReactNode } from 'react';

import type { Notice } from '@/core/counting/phase';
import type { Problem } from '@/core/problem';
import type { MoveReport } from '@/core/records/journal';
import type { Location } from '@/core/records/location';
import type { WriteFailure } from '@/core/storage/outcomes';
import { strings } from '@/i18n/strings';
import { AppText } from '@/ui/components/AppText';
import { Button } from '@/ui/components/Button';
import type { FieldBinding } from '@/ui/components/Field';
import { NoticeBanner } from '@/ui/components/Guidance';
import { KeyCatcher } from '@/ui/components/KeyCatcher';
import { Message } from '@/ui/components/Message';
import { Prompt, PromptButtons } from '@/ui/components/Prompt';

import { LocationPrompt, type LocationChooser } from './LocationPrompt';

export interface MoveCountsProps {
  chooser: LocationChooser;
  /** Null until the new location has been chosen. */
  plan: { from: Location; to: Location; report: MoveReport } | null;
  setback: Problem | WriteFailure | null;
  /** Without it, a scan that began as the move ended would reach the Scanner with its start missing. */
  hardware: FieldBinding;
  notice: Notice | null;
  busy: boolean;
  onMove(): void;
  onCancel(): void;
}

const words = strings.move;

export function MoveCounts({
  chooser,
  plan,
  setback,
  hardware,
  notice,
  busy,
  onMove,
  onCancel,
}: MoveCountsProps): ReactNode {
  const failure = <Message text={setback && strings.explain(setback)} occasion={setback} />;
  if (!plan) {
    return (
      <LocationPrompt chooser={chooser} purpose="move" onCancel={onCancel}>
        {failure}
      </LocationPrompt>
    );
  }
  const { from, to, report } = plan;
  return (
    <Prompt title={words.title(report.moved, to)} low>
      <Message
        look={report.replaced > 0 ? 'caution' : 'note'}
        text={words.replaces(report.replaced, to)}
      />
      <AppText>{words.help(report, from, to)}</AppText>
      {failure}
      <NoticeBanner notice={notice} />
      <KeyCatcher field={hardware} />
      <PromptButtons onCancel={onCancel} busy={busy}>
        <Button
          title={words.confirm}
          busy={busy}
          disabled={report.moved + report.recounted === 0}
          onPress={onMove}
        />
      </PromptButtons>
    </Prompt>
  );
}
