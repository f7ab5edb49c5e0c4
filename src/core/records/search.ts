import { barcodeKey, joinDigitGroups, MAX_BARCODE_LENGTH } from '@/core/barcode/label';
import { accept, refuse, type Checked } from '@/core/problem';
import { fold, longerThan, printable } from '@/core/text';

import type { LocationFilter } from './location';
import type { CountRecord } from './record';

export const SEARCH_DELAY_MS = 250;
export const PAGE_SIZE = 50;

/** Nothing stored is longer than a barcode. */
export const MAX_SEARCH_LENGTH = MAX_BARCODE_LENGTH;

export function checkSearch(text: string): Checked<string> {
  const query = printable(text);
  return longerThan(query, MAX_SEARCH_LENGTH) ? refuse({ kind: 'search-too-long' }) : accept(query);
}

export interface SearchTerms {
  /** Found anywhere in a folded barcode or location. */
  part: string;
  /** Found anywhere in a folded barcode: the search without the gaps printed between digits. */
  joinedPart: string;
  /** Finds a product however it was spelled. */
  wholeBarcodeKey: string;
}

export function searchTerms(query: string): SearchTerms {
  const part = fold(query);
  return {
    part,
    joinedPart: /^\d[\d ]*$|^97[89]-[\d-]*$/.test(part) ? part.replace(/\D/g, '') : part,
    wholeBarcodeKey: barcodeKey(joinDigitGroups(query)),
  };
}

export interface Search {
  query: string;
  location: LocationFilter;
  /** Rises after each round of counting, which starts the list again from the top. */
  round: number;
}

/** The rows loaded so far for one search. */
export interface Listing {
  search: Search;
  rows: CountRecord[];
  hasMore: boolean;
}
