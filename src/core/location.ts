import { accept, refuse, type Checked } from './problem';
import { fold, longerThan, printable } from './text';

export const MAX_LOCATION_LENGTH = 40;
export const MAX_RECENT_LOCATIONS = 10;

/** A place's name as typed, or null for no location. */
export type Location = string | null;

/** Every location, or just one. */
export type LocationFilter = 'all' | { only: Location };

export function checkLocation(text: string): Checked<Location> {
  const name = printable(text.replace(/[\t\r\n]+/g, ' '));
  if (longerThan(name.normalize('NFC'), MAX_LOCATION_LENGTH)) {
    return refuse({ kind: 'location-too-long' });
  }
  return accept(locationKey(name) === '' ? null : name);
}

/** What makes two names the same place. No location is the empty key. */
export function locationKey(location: Location): string {
  return fold(location ?? '');
}

export function sameLocation(a: Location, b: Location): boolean {
  return locationKey(a) === locationKey(b);
}
