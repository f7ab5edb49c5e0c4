import type { Location } from './location';

/** What one location holds. */
export interface Tally {
  items: number;
  units: number;
}

/** A location as its records spell it. */
export interface Place extends Tally {
  name: Location;
}

export interface Summary {
  records: number;
  /** When the oldest and the newest of those counts were made. */
  span: { first: string; last: string } | null;
}
