/** What the keys 0 to 9 type where digits need Shift: French, Belgian, Czech and Slovak layouts. */
const DIGIT_ROWS = ['à&é"\'(-è_ç', 'à&é"\'(§è!ç', 'é+ěščřžýáí', 'é+ľščťžýáí'];

const PATTERNS = DIGIT_ROWS.map((row) => new RegExp(`^[${row.replace('-', '\\-')}]+$`));

/**
 * Whether these are digits from a scanner that is set to another keyboard layout. Fewer than
 * `fewest` characters, or only dashes and plus signs, could well be meant.
 */
export function looksLikeOtherLayout(text: string, fewest = 4): boolean {
  return text.length >= fewest && /[^-_+]/.test(text) && PATTERNS.some((row) => row.test(text));
}
