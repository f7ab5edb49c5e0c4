/** Works out an item's records and tallies from a change to its counts. Nothing here is stored. */
import {
  countBehind,
  sameAddress,
  standing,
  standingAt,
  timesAt,
  type Address,
  type JournalCount,
} from './journal';
import { sameLocation, type Location } from './location';
import type { StoredRecord } from './record';
import type { Place } from './totals';

/** What is stored about one item: all of its counts, and its records in the places that a write touches. */
export interface Item {
  counts: JournalCount[];
  places: Place[];
  /** The newest first, in each place. */
  records: StoredRecord[];
}

export const placeOf = ({ places }: Item, location: Location): Place =>
  places.find((place) => sameLocation(place.name, location))!;

const lyingIn = (location: Location, records: StoredRecord[]): StoredRecord[] =>
  records.filter((record) => sameLocation(record.location, location));

/** The item's records in one place, led by the one that a count of `barcode` overwrites. */
export function inOverwriteOrder(item: Item, barcode: string, location: Location): StoredRecord[] {
  const isExact = (record: StoredRecord): number => Number(record.barcode === barcode);
  return lyingIn(location, item.records).sort((a, b) => isExact(b) - isExact(a));
}

/** Where a count comes to stand in a location. */
export function addressIn(item: Item, count: JournalCount, location: Location): Address {
  const now = standing(count);
  const stays = now && sameLocation(now.location, location);
  const over = stays ? now : inOverwriteOrder(item, count.barcode, location)[0];
  return { location: placeOf(item, location).name, twin: over?.twin ?? 0 };
}

/** The item's counts, and those behind any of its records that are older than the journal. */
export function allCounts({ counts, records }: Item): JournalCount[] {
  return [...new Set([...counts, ...records.map((record) => countBehind(record, counts))])];
}

/** Once an item has been counted or edited again, a Redo could double it. */
export function withoutRedo(item: Item): Item {
  const counts = item.counts
    .filter((count) => standing(count))
    .map((count) => (count.undone.length > 0 ? { ...count, undone: [] } : count));
  return { ...item, counts };
}

/** Forgets the counts that stand at an address, so that no Undo or move brings one of them back. */
export function withoutCountsAt(item: Item, address: Address, kept?: JournalCount): Item {
  const isKept = (count: JournalCount): boolean =>
    count.id === kept?.id || !sameAddress(address, standing(count));
  return { ...item, counts: item.counts.filter(isKept) };
}

/** The item with other records, and its places tallied again. */
export function withRecords(item: Item, records: StoredRecord[]): Item {
  const units = (some: StoredRecord[]): number => some.reduce((sum, r) => sum + r.quantity, 0);
  const places = item.places.map((place) => {
    const [before, after] = [lyingIn(place.name, item.records), lyingIn(place.name, records)];
    const items = place.items + after.length - before.length;
    const name = items === 1 && after[0] ? after[0].location : place.name;
    return { name, items, units: place.units + units(after) - units(before) };
  });
  return { ...item, places, records };
}

/** The item once a count has changed, be it by a save, a correction, a move, Undo or Redo. */
export function withCount(item: Item, count: JournalCount, uuid: () => string): Item {
  const before = allCounts(item);
  const earlier = before.find(({ id }) => id === count.id);
  const counts = [count, ...before.filter((other) => other !== earlier)];

  /** A record as the counts now have it. Undefined if none is left at its address. */
  function settled(record: StoredRecord): StoredRecord | undefined {
    const [last] = standingAt(record, counts);
    if (!last) return undefined;
    const isAlone = placeOf(item, record.location).items === Number(item.records.includes(record));
    const times = record.timesCounted + timesAt(record, counts) - timesAt(record, before);
    return {
      ...record,
      // A place is spelled as on its records, so only its last record can respell it.
      location: isAlone ? last.location : record.location,
      quantity: last.quantity,
      seq: last.seq,
      updatedAt: last.at,
      timesCounted: Math.max(1, times),
    };
  }

  const [from, to] = [earlier && standing(earlier), standing(count)];
  const reached = item.records.find((record) => sameAddress(record, to));
  const left = item.records.find((record) => record !== reached && sameAddress(record, from));
  const untouched = item.records.filter((record) => record !== reached && record !== left);
  const remains = left && settled(left);
  // A record that moves keeps its id.
  const moved = remains ? undefined : left;
  const arrived = to && settled(reached ?? blankRecord(item, count, moved, uuid));
  const records = [...untouched, remains, arrived].filter((record) => record !== undefined);
  return withRecords({ ...item, counts }, records);
}

/** A record for a count that comes to an empty address, before that count is added to it. */
function blankRecord(
  item: Item,
  count: JournalCount,
  moved: StoredRecord | undefined,
  uuid: () => string,
): StoredRecord {
  const { location, twin, seq, at } = standing(count)!;
  return {
    ...(moved ?? { id: uuid(), barcode: count.barcode, format: count.format, createdAt: at }),
    location: placeOf(item, location).name,
    twin,
    seq,
    quantity: 0,
    updatedAt: at,
    timesCounted: 0,
  };
}
