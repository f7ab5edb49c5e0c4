import type { Notice } from '@/core/counting/notice';
import { strings } from '@/i18n/strings';

import type { MessageProps } from './Message';

/** These only tell. Every other notice is a warning. */
const PLAIN_NEWS: Notice['kind'][] = ['new-place', 'rest-of-pull', 'moved'];

export function noticeMessage(notice: Notice | null): MessageProps {
  if (!notice) return { text: null };
  const look = PLAIN_NEWS.includes(notice.kind) ? 'note' : 'error';
  return { text: strings.explain(notice), look, occasion: notice };
}
