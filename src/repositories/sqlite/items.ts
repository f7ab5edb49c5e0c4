import type { Item } from '@/core/records/item';
import { sameLocation, type Location } from '@/core/records/location';
import type { Sql } from '@/db/sql';

import { replaceCounts, selectCounts } from './journal';
import { putPlace } from './places';
import { putRecord, selectInPlace } from './records';

export async function readItem(sql: Sql, barcode: string, locations: Location[]): Promise<Item> {
  const distinct = locations.filter((a, i) => locations.findIndex((b) => sameLocation(a, b)) === i);
  const counts = await selectCounts(sql, barcode);
  const found = [];
  for (const location of distinct) found.push(await selectInPlace(sql, barcode, location));
  return {
    counts,
    places: found.map(({ place }) => place),
    records: found.flatMap(({ records }) => records),
  };
}

/** Stores what differs. The record that a count leaves comes first, and frees the count's `seq`. */
export async function writeItem(sql: Sql, before: Item, after: Item): Promise<void> {
  for (const { id, seq } of before.records) {
    const isGone = !after.records.some((record) => record.id === id);
    if (isGone) await sql.query('DELETE FROM records WHERE seq = ?', [seq]);
  }
  for (const record of after.records) {
    const earlier = before.records.find(({ id }) => id === record.id);
    if (record !== earlier) await putRecord(sql, record, earlier);
  }
  for (const place of after.places) await putPlace(sql, place);
  await replaceCounts(sql, before.counts, after.counts);
}
