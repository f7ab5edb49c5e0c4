import type { Problem } from '@/core/problem';
import type { JournalLine, LastCount, MoveReport } from '@/core/records/journal';
import type { Location } from '@/core/records/location';
import type { StoredRecord, Tally } from '@/core/records/record';
import type { WriteFailure } from '@/core/storage/outcomes';

import type { Entry } from './entry';

/** What the Counter is doing. Routes, the camera and keys all follow from this. */
export type Phase =
  | { name: 'closed' }
  | { name: 'scanning' }
  /** `quantity` holds the digits of an entry whose barcode is being corrected. */
  | { name: 'typing'; text: string; problem: Problem | null; quantity: string }
  | { name: 'quantity'; entry: Entry }
  /** The Location prompt, over the sheet if there is an entry. */
  | { name: 'locating'; entry: Entry | null }
  | { name: 'recent' }
  | { name: 'moving'; first: JournalLine; busy: boolean };

export function entryOf(phase: Phase): Entry | null {
  return 'entry' in phase ? phase.entry : null;
}

export interface Undone {
  /** As it was when the save was taken back. */
  record: StoredRecord;
  restored: StoredRecord | null;
}

/** A message on the Scanner or over the recent counts. */
export type Notice =
  | Problem
  | { kind: 'code-abandoned'; typed: string }
  | { kind: 'tapped-too-late'; typed: string }
  | WriteFailure
  | { kind: 'undo-too-late' }
  | ({ kind: 'undone' } & Undone)
  | { kind: 'moved'; report: MoveReport; to: Location };

/** How far the count has come. */
export interface Progress {
  last: LastCount | null;
  /** Shown in place of `last`, after that was taken back. */
  undone: Undone | null;
  /** Of the current location. Null until it has been read. */
  tally: Tally | null;
  /** The last save since the Scanner was opened. */
  justSaved: StoredRecord | null;
}

/** The three things a vibration can say. */
export type VibrationKind = 'new-item' | 'known-item' | 'warning';
