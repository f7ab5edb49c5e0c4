import {
  canUndo,
  countBehind,
  standing,
  standingIn,
  type JournalCount,
  type Spot,
  type Version,
} from '@/core/records/journal';
import { sameLocation, type Location } from '@/core/records/location';
import type { Count, RecordEdit, StoredRecord } from '@/core/records/record';

import { changeCount, replaceRecord } from './changeCount';
import type { EditOutcome, Receipt } from './countRepository';
import type { Slot, Tables, Write } from './tables';

/** The records of one item in one place, led by the one that a count of `barcode` overwrites. */
export function inOverwriteOrder({ records }: Slot, barcode: string): StoredRecord[] {
  const isExact = (record: StoredRecord): number => Number(record.barcode === barcode);
  return [...records].sort((a, b) => isExact(b) - isExact(a));
}

/** Where a count comes to stand in a slot. `now` is where it stands already. */
function spotIn(slot: Slot, barcode: string, now?: Version): Spot {
  const stays = now && sameLocation(now.location, slot.place.name);
  const twin = stays ? now.twin : (inOverwriteOrder(slot, barcode)[0]?.twin ?? 0);
  return { location: slot.place.name, twin };
}

/** Once an item has been counted or edited again, a Redo could double it. */
async function endRedo(tables: Tables, counts: JournalCount[]): Promise<void> {
  for (const count of counts.filter(({ undone }) => undone.length > 0)) {
    if (standing(count)) await tables.putCounts([{ ...count, undone: [] }]);
    else await tables.removeCounts([count]);
  }
}

/** All that a save needs to know of its item and place. */
export interface ItemState {
  barcode: string;
  location: Location;
  slot: Slot;
  counts: JournalCount[];
}

export async function readItem(
  tables: Tables,
  barcode: string,
  location: Location,
): Promise<ItemState> {
  const [slot, counts] = await Promise.all([
    tables.slot(barcode, location),
    tables.counts(barcode),
  ]);
  return { barcode, location, slot, counts };
}

export async function saveCount(
  write: Write,
  entered: Count,
  { slot: known, counts }: ItemState,
  corrects?: number,
): Promise<Receipt> {
  const { tables, seq, at } = write;
  const { barcode, format, quantity } = entered;
  const fresh = { id: seq, barcode, format, versions: [], undone: [], changed: seq };
  const from = counts.find((count) => count.id === corrects) ?? fresh;
  const now = standing(from);
  const version = {
    ...spotIn(known, barcode, now),
    quantity,
    seq,
    at,
    times: (now?.times ?? 0) + 1,
  };
  await endRedo(tables, counts);
  const to = { versions: [...from.versions, version], undone: [] };
  return changeCount(write, { counts, from, to, known });
}

/** The counts of `shown`'s item. Null if `shown` has changed or gone since it was read. */
async function ifUnchanged(tables: Tables, shown: JournalCount): Promise<JournalCount[] | null> {
  const counts = await tables.counts(shown.barcode);
  const now = counts.find((count) => count.id === shown.id);
  return now?.changed === shown.changed && now.undone.length === shown.undone.length
    ? counts
    : null;
}

export async function undoChange(write: Write, from: JournalCount): Promise<Receipt | null> {
  const counts = await ifUnchanged(write.tables, from);
  const last = standing(from);
  if (!counts || !last || !canUndo(from)) return null;
  const to = { versions: from.versions.slice(0, -1), undone: [...from.undone, last] };
  return changeCount(write, { counts, from, to });
}

export async function redoChange(write: Write, from: JournalCount): Promise<Receipt | null> {
  const counts = await ifUnchanged(write.tables, from);
  const next = from.undone.at(-1);
  if (!counts || !next) return null;
  const to = { versions: [...from.versions, next], undone: from.undone.slice(0, -1) };
  return changeCount(write, { counts, from, to });
}

/** Leaves things as if the count had been made at `location` in the first place. */
export async function moveCount(
  write: Write,
  from: JournalCount,
  location: Location,
  movedWithOthers: boolean,
): Promise<Receipt | null> {
  const counts = await ifUnchanged(write.tables, from);
  const now = standing(from);
  if (!counts || !now || sameLocation(now.location, location)) return null;
  const known = await write.tables.slot(from.barcode, location);
  const to = {
    versions: [...from.versions, { ...now, ...spotIn(known, from.barcode), movedWithOthers }],
    undone: [],
  };
  return changeCount(write, { counts, from, to, known });
}

/** Corrects the count behind a record. It replaces another record only once the Counter has agreed. */
export async function editRecord(
  write: Write,
  id: string,
  { quantity, location }: RecordEdit,
  replacing?: StoredRecord,
): Promise<EditOutcome> {
  const { tables, seq, at } = write;
  const record = await tables.get(id);
  if (!record) return { status: 'missing' };
  const known = await tables.slot(record.barcode, location);
  const stays = sameLocation(record.location, location);
  const respells = stays && known.place.items === 1;
  if (stays && !respells && quantity === record.quantity) return { status: 'same-place' };
  const [other] = stays ? [] : inOverwriteOrder(known, record.barcode);
  if (other && other.seq !== replacing?.seq) return { status: 'occupied', by: other };

  const counts = await tables.counts(record.barcode);
  const from = countBehind(record, counts);
  const now = standing(from)!;
  const spot = respells ? { location } : spotIn(known, record.barcode, now);
  const version = { ...now, ...spot, quantity, seq, at, movedWithOthers: false };
  await endRedo(tables, counts);
  const to = { versions: [...from.versions, version], undone: [] };
  await changeCount(write, { counts, from, to, known });
  return { status: 'saved', count: { ...record, location: spot.location, quantity } };
}

/** The counts that stand in its place go with it, so that no Undo brings one of them back. */
export async function deleteRecord({ tables }: Write, id: string): Promise<void> {
  const record = await tables.get(id);
  if (!record) return;
  const counts = await tables.counts(record.barcode);
  await endRedo(tables, counts);
  await tables.removeCounts(counts.filter((count) => standingIn(record, [count]).length > 0));
  await replaceRecord(tables, await tables.place(record.location), record, undefined);
}
