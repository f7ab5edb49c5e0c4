import type { Label } from './barcode';
import type { Location } from './location';

/** One quantity, as the Counter confirmed it. */
export interface Count extends Label {
  location: Location;
  quantity: number;
}

export interface CountRecord extends Count {
  id: string;
  createdAt: string;
  updatedAt: string;
  timesCounted: number;
}

/** What a save wrote and what it overwrote: all that is needed to take it back. */
export interface SaveReceipt {
  record: CountRecord;
  replaced: CountRecord | null;
}

export type RecordEdit = Pick<Count, 'quantity' | 'location'>;

export type ExportRow = Count & Pick<CountRecord, 'updatedAt'>;

export interface Summary {
  records: number;
  lastSavedAt: string | null;
}

/** Where new records get their id and their time. */
export interface Stamps {
  uuid(): string;
  now(): string;
}

/** A recount replaces the quantity, and keeps the spellings and format of the first count. */
export function applyCount(
  existing: CountRecord | null,
  count: Count,
  stamps: Stamps,
): CountRecord {
  const now = stamps.now();
  if (!existing) {
    return { ...count, id: stamps.uuid(), createdAt: now, updatedAt: now, timesCounted: 1 };
  }
  return {
    ...existing,
    quantity: count.quantity,
    updatedAt: now,
    timesCounted: existing.timesCounted + 1,
  };
}

/** Whether nothing has happened to a record since `earlier` was read. */
export function isUnchanged(current: CountRecord | null, earlier: CountRecord): boolean {
  const fields = ['id', 'quantity', 'location', 'updatedAt', 'timesCounted'] as const;
  return current !== null && fields.every((field) => current[field] === earlier[field]);
}

export const CLEAR_WORD = 'CLEAR';
