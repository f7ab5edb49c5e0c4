import { checkTypedLabel, sameItem, type Label } from '@/core/barcode/label';
import { applyRun, isBurst, isScan, type KeyRun } from '@/core/input/keys';
import type { Checked, Problem } from '@/core/problem';
import type { Location } from '@/core/records/location';
import { isSum } from '@/core/records/quantity';
import type { StoredRecord } from '@/core/records/record';
import type { WriteFailure } from '@/core/storage/outcomes';
import type { StorageError } from '@/core/storage/storageError';
import { printable } from '@/core/text';

export type Lookup =
  | { status: 'pending' }
  | { status: 'failed'; error: StorageError }
  /** The record that Done would overwrite, and then its twins. */
  | { status: 'answered'; records: StoredRecord[] };

/** Keys that reached the sheet, but were not the Counter's quantity for this item. */
export type Interruption =
  | { kind: 'scan'; code: string; reading: Checked<Label> }
  /** What followed a line break in a scanned code. */
  | { kind: 'rest-of-scan'; code: string }
  /** Digits that came too fast to be typed. They are in the field, since they may be a paste. */
  | { kind: 'burst'; code: string; reading: Checked<Label> };

/** The record that Count again reopened. */
export interface Correction {
  recordId: string;
  /** Whether its count can still be taken back, and so be moved. */
  movable: boolean;
}

/** The item on the Quantity Entry sheet. */
export interface Entry {
  /** Differs for each item that is opened. */
  serial: number;
  label: Label;
  location: Location;
  typed: string;
  corrects: Correction | null;
  lookup: Lookup;
  /** From Done until the save ends, which includes any wait for the lookup. */
  saving: boolean;
  refusal: Problem | WriteFailure | null;
  interruption: Interruption | null;
}

/** After a scan, further digits may be meant for the scanned item, so the Counter must choose. */
export function isHoldingDigits({ typed, interruption }: Entry): boolean {
  return typed !== '' && interruption?.kind === 'scan';
}

/** The other item that was scanned into this entry, if any. */
export function scannedItem({ label, interruption }: Entry): Label | null {
  if (!interruption || interruption.kind === 'rest-of-scan' || !interruption.reading.ok)
    return null;
  return sameItem(interruption.reading.value, label) ? null : interruption.reading.value;
}

export function interrupted(entry: Entry, run: KeyRun): Entry {
  const code = printable(run.text);
  return { ...entry, interruption: { kind: 'scan', code, reading: checkTypedLabel(code) } };
}

/** A plain quantity starts afresh. A sum stays, since it can be mended. */
export function refused(entry: Entry, problem: Problem): Entry {
  // A second Done must not replace the message that names the cause.
  if (entry.typed === '' && (entry.refusal ?? entry.interruption)) return { ...entry };
  return {
    ...entry,
    typed: isSum(entry.typed) ? entry.typed : '',
    refusal: problem,
    interruption: null,
  };
}

interface Reaction {
  entry: Entry;
  then: 'confirm' | 'warn' | null;
}

/** What a run of keys does to an entry that is not being saved. */
export function reactToKeys(entry: Entry, run: KeyRun): Reaction {
  const pasted = entry.interruption?.kind === 'burst';
  if (run.isRestOfScan) {
    const rest = { kind: 'rest-of-scan', code: printable(run.text) } as const;
    return { entry: { ...entry, interruption: entry.interruption ?? rest }, then: 'warn' };
  }
  if (isScan(run, entry)) {
    return {
      entry: interrupted({ ...entry, typed: pasted ? '' : entry.typed }, run),
      then: 'warn',
    };
  }

  const then = run.ending === 'enter' ? 'confirm' : null;
  if (run.added === '') return { entry, then };
  if (isHoldingDigits(entry)) {
    // Backspace goes back to editing. It deletes nothing yet, as the last digit tapped was held off.
    if (run.added === null) return { entry: { ...entry, interruption: null }, then: null };
    return { entry, then: 'warn' };
  }

  // Digits that may have been a scan are not built on.
  const typed = applyRun(pasted && /^\d/.test(run.added ?? '') ? '' : entry.typed, run);
  const edited = { ...entry, typed, refusal: null, interruption: null };
  if (!isBurst(run) || !/^\d+$/.test(typed)) return { entry: edited, then };
  const burst = { kind: 'burst', code: typed, reading: checkTypedLabel(typed) } as const;
  return { entry: { ...edited, interruption: burst }, then: 'warn' };
}
