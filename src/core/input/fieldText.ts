import type { Edit, Ending } from './keys';

/** What was put into `before` to make `after`, wherever the caret was. */
function inserted(before: string, after: string): string | null {
  if (after.length <= before.length) return null;
  let start = 0;
  while (start < before.length && before[start] === after[start]) start++;
  const rest = before.slice(start);
  return after.endsWith(rest) ? after.slice(start, after.length - rest.length) : null;
}

/**
 * The edit behind a field's new text. `shown` is the text that the app gave the field, and `missed`
 * is the field's earlier text, if it may not have taken `shown` yet.
 */
export function editBehind(text: string, shown: string, missed: string | null): Edit {
  const isBackspace = text === shown.slice(0, -1);
  const crossed =
    !isBackspace && missed && text.length === missed.length + 1 && text.startsWith(missed);
  const after = crossed ? shown + text.slice(-1) : text;
  return { before: shown, after, added: inserted(shown, after) };
}

export function appending(before: string, added: string): Edit {
  return { before, after: before + added, added };
}

/** Some scanners add a whole code at once, with its endings in it as characters. */
export function splitAtEndings(added: string): ({ text: string } | { ending: Ending })[] {
  return (added.match(/[^\r\n\t]+|[\r\n\t]/g) ?? []).map((piece) => {
    if (piece === '\t') return { ending: 'tab' };
    return piece === '\r' || piece === '\n' ? { ending: 'enter' } : { text: piece };
  });
}
