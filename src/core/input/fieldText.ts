/** A change to a field's text. */
export interface Edit {
  from: string;
  to: string;
  /** The characters that were put in. Empty for a deletion. */
  typed: string;
}

/** A key of the app's own keypad, or a button that does what Enter does. */
export type PadKey = { text: string } | 'backspace' | 'clear' | 'enter';

/** `text` after an edit. If it has changed since the edit began, the edit is made at its end. */
export function applyEdit(text: string, { from, to, typed }: Edit): string {
  if (text === from) return to;
  return typed === '' && to.length < from.length ? text.slice(0, -1) : text + typed;
}

export function editByPadKey(from: string, key: PadKey): Edit {
  if (typeof key !== 'string') return { from, to: from + key.text, typed: key.text };
  return { from, to: { enter: from, clear: '', backspace: from.slice(0, -1) }[key], typed: '' };
}

/** What was put into `shorter` to make `longer`, wherever the caret was. */
function inserted(shorter: string, longer: string): string | null {
  if (longer.length <= shorter.length) return null;
  let start = 0;
  while (start < shorter.length && shorter[start] === longer[start]) start++;
  const rest = shorter.slice(start);
  return longer.endsWith(rest) ? longer.slice(start, longer.length - rest.length) : null;
}

/** The edit behind a field's new text. */
export function editBetween(from: string, to: string): Edit {
  // "5" typed over a selected "52" looks like a deletion, and may be the start of a scan.
  const isDeletion = to.length > 1 && inserted(to, from) !== null;
  return { from, to, typed: isDeletion ? '' : (inserted(from, to) ?? to) };
}

/** A text that a field held until the app gave it another. */
export interface ReplacedText {
  text: string;
  until: number;
}

/** How long after the app's text was sent a key may still have crossed it. */
export const CROSSING_MS = 500;
/** A whole code can start with the old text by chance, so it is given only the usual delay. */
const PASTE_CROSSING_MS = 50;

/**
 * A phone ignores the app's text if a key is on its way, and then reports that key on the end of
 * the text it had before. This finds what was typed in such a report.
 */
export function typedOnMissedText(
  { from, to }: Edit,
  replaced: ReplacedText[],
  at: number,
): string | null {
  if (to === from.slice(0, -1) || from === to.slice(0, -1)) return null;
  const typed = replaced.flatMap(({ text, until }) => {
    if (text === from || text === to || !to.startsWith(text)) return [];
    const isOneKey = to.length === text.length + 1;
    return at - until <= (isOneKey ? CROSSING_MS : PASTE_CROSSING_MS) ? to.slice(text.length) : [];
  });
  return typed.sort((a, b) => a.length - b.length)[0] ?? null;
}
