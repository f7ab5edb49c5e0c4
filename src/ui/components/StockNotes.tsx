import type { ReactNode } from 'react';

import type { Summary } from '@/core/records/totals';
import type { Loss } from '@/core/storage/loss';
import { strings } from '@/i18n/strings';

import { Message } from './Message';

/** Records from more than one day may hold a stocktake that was never cleared. */
export function SpanNote({ span }: Pick<Summary, 'span'>): ReactNode {
  if (!span || strings.date(span.first) === strings.date(span.last)) return null;
  return (
    <Message
      look="caution"
      text={strings.span.dates(span.first, span.last)}
      detail={strings.span.help}
    />
  );
}

export interface LossNoteProps {
  loss: Loss | null;
  onDismissLoss(): void;
}

export function LossNote({ loss, onDismissLoss }: LossNoteProps): ReactNode {
  if (!loss) return null;
  return (
    <Message
      text={strings.loss.missing(loss)}
      detail={strings.loss.help(loss)}
      action={{ title: strings.loss.dismiss, onPress: onDismissLoss }}
    />
  );
}
