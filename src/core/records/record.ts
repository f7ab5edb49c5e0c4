import { barcodeKey } from '@/core/barcode/label';

import type { Location } from './location';

/** One quantity, as the Counter confirmed it. */
export interface Count {
  barcode: string;
  format: string;
  location: Location;
  quantity: number;
}

export interface CountRecord extends Count {
  id: string;
  createdAt: string;
  updatedAt: string;
  timesCounted: number;
}

export interface StoredRecord extends CountRecord {
  /** Rises with every write, whatever the clock says. It orders records, and names a version. */
  seq: number;
  /** Tells apart records that were stored separately before they had one identity. Usually 0. */
  twin: number;
}

export type RecordEdit = Pick<Count, 'quantity' | 'location'>;

export type ExportRow = Count & Pick<CountRecord, 'updatedAt'>;

/** What one location holds. */
export interface Tally {
  items: number;
  units: number;
}

export interface Summary {
  records: number;
  /** When the oldest and the newest of those counts were made. */
  span: { first: string; last: string } | null;
}

/** Where and when a count is written. `id` is used only if its record is new. */
export interface Writing {
  id: string;
  at: string;
  seq: number;
}

/** A recount replaces the quantity, and keeps the spellings and format of the first count. */
export function applyCount(
  existing: StoredRecord | undefined,
  { barcode, format, location, quantity }: Count,
  { id, at, seq }: Writing,
): StoredRecord {
  const first = { id, barcode, format, location, createdAt: at, twin: 0, timesCounted: 0 };
  const base = existing ?? first;
  return { ...base, quantity, seq, updatedAt: at, timesCounted: base.timesCounted + 1 };
}

/** The records of one item in one place, led by the one that a count of `barcode` overwrites. */
export function inOverwriteOrder(records: StoredRecord[], barcode: string): StoredRecord[] {
  const isExact = (record: StoredRecord): number => Number(record.barcode === barcode);
  return [...records].sort((a, b) => isExact(b) - isExact(a) || b.seq - a.seq);
}

export function isOfItem(record: Pick<Count, 'barcode'>, key: string): boolean {
  return barcodeKey(record.barcode) === key;
}
