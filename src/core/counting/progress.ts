import type { RecentCount } from '@/core/records/journal';
import type { Tally } from '@/core/records/totals';

/** How far the count has come. */
export interface Progress {
  /** The count that changed last. */
  last: RecentCount | null;
  /** Of the current location. Null until it has been read. */
  tally: Tally | null;
  /** The last save since the Scanner was opened. */
  justSaved: RecentCount | null;
}
