/** Each write reads its item, works out what the item becomes, and stores that. */
import {
  addressIn,
  inOverwriteOrder,
  placeOf,
  withCount,
  withoutCountsAt,
  withoutRedo,
  withRecords,
  type Item,
} from '@/core/records/item';
import {
  asRecent,
  canUndo,
  countBehind,
  standing,
  type JournalCount,
  type Version,
} from '@/core/records/journal';
import { sameLocation, type Location } from '@/core/records/location';
import type { Count, RecordEdit, StoredRecord } from '@/core/records/record';
import type { Sql } from '@/db/sql';

import type { EditOutcome, Receipt } from './countRepository';
import { readItem, writeItem } from './sqlite/items';
import { selectById } from './sqlite/records';

/** One transaction, with its number and time. */
export interface Write {
  sql: Sql;
  seq: number;
  at: string;
  uuid(): string;
}

function withVersion(count: JournalCount, version: Version, { seq }: Write): JournalCount {
  return { ...count, versions: [...count.versions, version], undone: [], changed: seq };
}

function receiptFor(count: JournalCount, { counts, places }: Item): Receipt {
  return { count: asRecent(count, counts), places };
}

/** `lookedUp` is the item in the count's location. */
export async function saveCount(
  write: Write,
  { barcode, format, location, quantity }: Count,
  lookedUp: Item,
  corrects?: number,
): Promise<Receipt> {
  const { sql, seq, at } = write;
  const fresh = {
    id: seq,
    barcode,
    format,
    versions: [],
    undone: [],
    changed: seq,
    isListed: true,
  };
  const earlier = lookedUp.counts.find(({ id }) => id === corrects) ?? fresh;
  const now = standing(earlier);
  const item = now ? await readItem(sql, barcode, [now.location, location]) : lookedUp;

  const times = (now?.times ?? 0) + 1;
  const version = { ...addressIn(item, earlier, location), quantity, seq, at, times };
  const count = withVersion(earlier, version, write);
  const after = withCount(withoutRedo(item), count, write.uuid);
  await writeItem(sql, item, after);
  return receiptFor(count, after);
}

/** Does nothing if the count has changed since it was shown, or if `change` gives null. */
async function mend(
  write: Write,
  shown: JournalCount,
  alsoIn: Location[],
  change: (count: JournalCount, item: Item) => JournalCount | null,
): Promise<Receipt | null> {
  const nearest = [...shown.versions.slice(-2), ...shown.undone.slice(-1)];
  const locations = [...nearest.map(({ location }) => location), ...alsoIn];
  const item = await readItem(write.sql, shown.barcode, locations);
  const stored = item.counts.find(
    ({ id, changed }) => id === shown.id && changed === shown.changed,
  );
  const count = stored && change({ ...stored, changed: write.seq }, item);
  if (!count) return null;

  const after = withCount(item, count, write.uuid);
  await writeItem(write.sql, item, after);
  return receiptFor(count, after);
}

export function undoChange(write: Write, shown: JournalCount): Promise<Receipt | null> {
  return mend(write, shown, [], (count) => {
    if (!canUndo(count)) return null;
    const { versions, undone } = count;
    return { ...count, versions: versions.slice(0, -1), undone: [...undone, versions.at(-1)!] };
  });
}

export function redoChange(write: Write, shown: JournalCount): Promise<Receipt | null> {
  return mend(write, shown, [], (count) => {
    const { versions, undone } = count;
    if (undone.length === 0) return null;
    return { ...count, versions: [...versions, undone.at(-1)!], undone: undone.slice(0, -1) };
  });
}

/** Leaves things as if the counts had been made in `to` in the first place. */
export async function moveCounts(
  write: Write,
  counts: JournalCount[],
  to: Location,
): Promise<Receipt[]> {
  const movedWithOthers = counts.length > 1;
  const receipts = [];
  for (const shown of counts) {
    const receipt = await mend(write, shown, [to], (count, item) => {
      const now = standing(count);
      if (!now || sameLocation(now.location, to)) return null;
      return withVersion(count, { ...now, ...addressIn(item, count, to), movedWithOthers }, write);
    });
    if (receipt) receipts.push(receipt);
  }
  return receipts;
}

/** Corrects the count behind a record. A record that moves leaves nothing behind. */
export async function editRecord(
  write: Write,
  id: string,
  { quantity, location }: RecordEdit,
  replacing?: StoredRecord,
): Promise<EditOutcome> {
  const { sql, seq, at } = write;
  const record = await selectById(sql, id);
  if (!record) return { status: 'missing' };
  const item = await readItem(sql, record.barcode, [record.location, location]);
  const stays = sameLocation(record.location, location);
  const respells = stays && placeOf(item, location).items === 1;
  if (stays && !respells && quantity === record.quantity) return { status: 'same-place' };
  const [other] = stays ? [] : inOverwriteOrder(item, record.barcode, location);
  if (other && other.seq !== replacing?.seq) return { status: 'occupied', by: other };

  const earlier = countBehind(record, item.counts);
  const address = respells ? { location, twin: record.twin } : addressIn(item, earlier, location);
  const times = stays ? standing(earlier)!.times : record.timesCounted;
  const count = withVersion(earlier, { ...address, quantity, seq, at, times }, write);
  const cleared = stays ? item : withoutCountsAt(item, record, earlier);
  await writeItem(sql, item, withCount(withoutRedo(cleared), count, write.uuid));
  return { status: 'saved', count: { ...record, location: address.location, quantity } };
}

export async function deleteRecord({ sql }: Write, id: string): Promise<void> {
  const record = await selectById(sql, id);
  if (!record) return;
  const item = await readItem(sql, record.barcode, [record.location]);
  const twins = item.records.filter((other) => other.id !== id);
  await writeItem(sql, item, withRecords(withoutRedo(withoutCountsAt(item, record)), twins));
}
