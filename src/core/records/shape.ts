import { fold } from '@/core/text';

/** Stand for a digit and a letter in a shape. No folded text has a capital, so they match nothing else. */
export const ANY_DIGIT = 'D';
export const ANY_LETTER = 'L';
/** One or two digits, so that 9 may become 10. */
export const SHORT_NUMBER = 'N';

/**
 * What the labels of one row of shelves have in common: their numbers, and their runs of one or two
 * letters, may differ but keep their length. A-01-03 and B-02-01 both give `L-N-N`.
 */
export function shapeOf(code: string): string {
  return fold(code)
    .replace(/[a-z]+/g, (word) => (word.length <= 2 ? ANY_LETTER.repeat(word.length) : word))
    .replace(/\d+/g, (number) =>
      number.length <= 2 ? SHORT_NUMBER : ANY_DIGIT.repeat(number.length),
    );
}

export function sameShape(a: string, b: string): boolean {
  return shapeOf(a) === shapeOf(b);
}
