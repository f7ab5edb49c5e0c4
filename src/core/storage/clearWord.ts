/** What the Counter types to confirm Clear All Data. */
export const CLEAR_WORD = 'CLEAR';
