/** What the keys 0 to 9 type where digits need Shift: French, Belgian, Czech and Slovak layouts. */
const DIGIT_ROWS = ['à&é"\'(-è_ç', 'à&é"\'(§è!ç', 'é+ěščřžýáí', 'é+ľščťžýáí'];

/** A shorter run, or one of a single plain symbol, could well be meant. */
const FEWEST_DIGITS = 4;

/** Whether this is a row of digits from a scanner that is set to another keyboard layout. */
export function looksLikeOtherLayout(text: string): boolean {
  return (
    text.length >= FEWEST_DIGITS &&
    /[^-_+ ]/.test(text) &&
    DIGIT_ROWS.some((row) => new RegExp(`^[${row.replace('-', '\\-')}]+$`).test(text))
  );
}
