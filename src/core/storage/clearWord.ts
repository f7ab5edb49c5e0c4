import { printable } from '@/core/text';

/** What the Counter types to confirm Clear All Data. */
export const CLEAR_WORD = 'CLEAR';

/** A keyboard's suggestion comes with a space after it. */
export function matchOfClearWord(text: string): 'whole' | 'begun' | 'wrong' {
  const typed = printable(text);
  if (typed === CLEAR_WORD) return 'whole';
  return CLEAR_WORD.startsWith(typed) ? 'begun' : 'wrong';
}
