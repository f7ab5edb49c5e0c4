/** Tells the name of a place from the barcode of an item. */
import { isValidGtin } from '@/core/barcode/gtin';
import { looksLikeOtherLayout } from '@/core/barcode/keyboardLayout';
import { barcodeKey } from '@/core/barcode/label';
import type { Problem } from '@/core/problem';

import { locationKey, sameLocation, type Location } from './location';
import { sameShape } from './shape';

export interface KnownPlaces {
  current: Location;
  /** The keys of the recent locations, and of those on records. */
  keys: ReadonlySet<string>;
}

/** What the records say about a code. */
export interface Counted {
  code: boolean;
  shape: boolean;
}

export const isProductNumber = (text: string): boolean => isValidGtin(barcodeKey(text));

function isKnown(name: string, { current, keys }: KnownPlaces): boolean {
  return sameLocation(name, current) || keys.has(locationKey(name));
}

/** False settles it, with no need to ask the records. */
export function mayBeShelfLabel(code: string, places: KnownPlaces): boolean {
  if (isProductNumber(code)) return false;
  return isKnown(code, places) || (places.current !== null && sameShape(code, places.current));
}

/** Doubt goes to the shelf, because that mistake shows at once: no keypad opens. */
export function isShelfLabel(code: string, places: KnownPlaces, counted: Counted): boolean {
  if (counted.code || !mayBeShelfLabel(code, places)) return false;
  return isKnown(code, places) || !counted.shape;
}

/** Four or more capitals, digits and signs, not all letters. */
const CODE_LIKE = /^(?![A-Z]+$)[!-`{-~]{4,}$/;

/** Enter may be a scanner's suffix, so it is trusted less than Continue. */
function mayBeScannedStock(name: string, places: KnownPlaces): boolean {
  if (isKnown(name, places)) return false;
  // A scan that landed after other text.
  if (/\d{8}/.test(name)) return true;
  const names = [places.current ?? '', ...places.keys];
  return CODE_LIKE.test(name) && !names.some((place) => sameShape(name, place));
}

/** Why a name is more likely a scan gone astray than a place. The Counter may use it all the same. */
export function doubtAboutLocation(
  name: string,
  by: 'enter' | 'continue',
  places: KnownPlaces,
): Problem | null {
  if (looksLikeOtherLayout(name) && !isKnown(name, places)) return { kind: 'keyboard-layout' };
  const isCode = isProductNumber(name) || (by === 'enter' && mayBeScannedStock(name, places));
  return isCode ? { kind: 'location-is-code', typed: name } : null;
}
