/** The start of a formula, an error value or a text marker. */
const SPECIAL_START = /^(["\s]*[=+\-@＝＋－＠]|['#])/;

/** Where a formula would start if the file were split on the other delimiter. */
const BEFORE_HIDDEN_FORMULA = /([,;])(?=["\s]*[=+\-@＝＋－＠])/g;

/** Spreadsheets hold 15 digits exactly. */
const SAFE_INTEGER = /^(0|[1-9]\d{0,14})$/;

const MONTH =
  'jan(uary)?|feb(ruary)?|mar(ch)?|apr(il)?|may|june?|july?|aug(ust)?|sep(t|tember)?|oct(ober)?|nov(ember)?|dec(ember)?';

/** The letters that may appear in a number, date or time: 12E3, 1T10, 3 pm, 3 a, MAR1. */
const NUMERIC_LETTERS = new RegExp(
  `[\\d.]e(?=[+-]?\\d)|\\dt(?=\\d)|\\d( ?[ap]m| [ap])$|${MONTH}`,
  'gi',
);

function readsAsValue(text: string): boolean {
  if (SAFE_INTEGER.test(text)) return false;
  if (/^(true|false)$/i.test(text)) return true;
  return /\p{Nd}/u.test(text) && !/\p{L}/u.test(text.replace(NUMERIC_LETTERS, ''));
}

/**
 * Text that a spreadsheet would change or run becomes a formula that only spells it out, such as
 * ="007". Other text comes back unchanged.
 */
export function protectCell(text: string): string {
  const literal = text.replace(/"/g, '""');
  const defused = literal.replace(BEFORE_HIDDEN_FORMULA, '$1"&"');
  const atRisk = defused !== literal || SPECIAL_START.test(text) || readsAsValue(text);
  return atRisk ? `="${defused}"` : text;
}
