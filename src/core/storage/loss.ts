/**
 * SQLite opens an emptied file, or one whose log is spoiled, as if nothing were wrong. So what the
 * app has written is also noted outside the file, and the two are compared at each launch.
 */
import { sameLocation, type Location } from '@/core/records/location';

const PLACES_NOTED = 20;

/** What the file of counts says of itself. */
export interface Ledger {
  writes: number;
  records: number;
  /** Where its newest record lies. */
  lastPlace: Location;
}

/** The ledger as it was last seen, with the latest places and the last write in each. */
export interface Witness extends Omit<Ledger, 'lastPlace'> {
  places: { name: Location; write: number }[];
}

export interface Loss {
  /** At least this many. 0 if the number is not known. */
  records: number;
  places: { name: Location }[];
}

export function witnessed(
  { writes, records, lastPlace }: Ledger,
  earlier: Witness | null,
): Witness {
  const others = earlier?.places.filter(({ name }) => !sameLocation(name, lastPlace)) ?? [];
  const places = records === 0 ? [] : [{ name: lastPlace, write: writes }, ...others];
  return { writes, records, places: places.slice(0, PLACES_NOTED) };
}

export function lossSince(witness: Witness | null, file: Omit<Ledger, 'lastPlace'>): Loss | null {
  if (!witness || witness.records === 0 || file.writes >= witness.writes) return null;
  return {
    records: Math.max(0, witness.records - file.records),
    places: witness.places.filter(({ write }) => write > file.writes),
  };
}

/** Two accounts may be of the same counts, so their numbers are not added. */
export function together(a: Loss | null, b: Loss | null): Loss | null {
  if (!a || !b) return a ?? b;
  const more = b.places.filter(({ name }) => !a.places.some((p) => sameLocation(p.name, name)));
  return { records: Math.max(a.records, b.records), places: [...a.places, ...more] };
}

/** A new loss gives its own number and places first, so that an older note never hides it. */
export function noteAfter(lost: Loss | null, note: Loss | null): Loss | null {
  return lost ? together(lost, note && { ...note, records: 0 }) : note;
}
