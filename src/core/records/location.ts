import { accept, refuse, type Checked } from '@/core/problem';
import { fold, longerThan, printable } from '@/core/text';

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

/** An ordinal, a signed or decimal number, or a measure: "1st floor", "Freezer -18C", "Bin 5kg". */
const NOT_A_SERIES = /\d\p{L}{2}|(^|\s)[-+−–]\d|\d[.,]\d+\s?\p{L}|\d\s?[°%℃℉'"]/u;

/** The name after this one: its last number plus one, or its last lone letter's successor. */
export function nextInSeries(name: string): string | null {
  // Only the words from the last number on can spoil it: "1st floor, bay 9" has a successor.
  if (NOT_A_SERIES.test(/\S*\d\D*$/.exec(name)?.[0] ?? '')) return null;
  const [, start = '', step, end = ''] =
    /^(.*[\d\s./-]|)([A-Ya-y])()$/.exec(name) ?? /^(.*?)(\d{1,6})( \D{2,}|\)|)$/.exec(name) ?? [];
  if (step === undefined) return null;
  const next = /\d/.test(step)
    ? String(Number(step) + 1).padStart(step.length, '0')
    : String.fromCharCode(step.charCodeAt(0) + 1);
  const checked = checkLocation(start + next + end);
  return checked.ok ? checked.value : null;
}
