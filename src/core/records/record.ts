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
  /** The number of the write that gave it its quantity. It orders records, whatever the clock says. */
  seq: number;
  /** Tells apart records that were stored separately before they had one identity. Usually 0. */
  twin: number;
}

export type RecordEdit = Pick<Count, 'quantity' | 'location'>;

export type ExportRow = Count & Pick<CountRecord, 'updatedAt'>;
