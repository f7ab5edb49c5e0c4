import type { Location } from '@/core/records/location';

/** What the file of counts says of itself. */
export interface Ledger {
  writes: number;
  records: number;
  /** Where its newest record lies. */
  lastPlace: Location;
}
