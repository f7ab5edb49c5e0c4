import { barcodeKey } from '@/core/barcode/label';
import { checkLocation, locationKey } from '@/core/records/location';
import type { CountRecord, StoredRecord } from '@/core/records/record';
import type { RescueReport } from '@/core/storage/outcomes';
import type { Database } from '@/db/database';
import { inTransaction, withLargeCache, type Sql } from '@/db/sql';

import { putRecentLocation } from './places';
import { fillWith } from './records';
import { readIfSound, salvageRecords } from './salvage';

const TALLIES = 'SELECT location_key, items, units FROM places ORDER BY location_key';

/** Records of one item in one place are all kept, as twins. */
function numbered(records: CountRecord[]): StoredRecord[] {
  const twins = new Map<string, number>();
  return records.map((record, i) => {
    const identity = `${locationKey(record.location)}\n${barcodeKey(record.barcode)}`;
    const twin = twins.get(identity) ?? 0;
    twins.set(identity, twin + 1);
    return { ...record, seq: i + 1, twin };
  });
}

/** The damaged file's own account of what it held. Schema 1 kept only a total. */
async function addsUp(damaged: Sql, fresh: Sql, rescued: number): Promise<boolean> {
  const tallies = await readIfSound(damaged, TALLIES);
  if (tallies) return JSON.stringify(tallies) === JSON.stringify(await fresh.query(TALLIES));
  const totals = await readIfSound<{ records: number }>(damaged, 'SELECT records FROM totals');
  return totals?.[0]?.records === rescued;
}

/** Copies what can be read from a damaged file into an empty database. The file is only read. */
export async function rescueInto(database: Database, damaged: Sql): Promise<RescueReport> {
  // `writable_schema` has SQLite put up with a bad schema row, and with a file that is cut short.
  await damaged.script('PRAGMA query_only = ON; PRAGMA writable_schema = ON');
  const { records, hasGaps } = await salvageRecords(damaged);
  const recent = await readIfSound<{ name: unknown; usedAt: unknown }>(
    damaged,
    'SELECT name, last_used_at AS usedAt FROM recent_locations ORDER BY seq',
  );

  // The rows of schema 1, which has no twins, are in order of first count.
  if (!(await readIfSound(damaged, 'SELECT twin FROM records LIMIT 0'))) {
    records.sort((a, b) => Date.parse(a.updatedAt) - Date.parse(b.updatedAt));
  }
  const rows = numbered(records);
  return database.run((sql) =>
    withLargeCache(sql, () =>
      inTransaction(sql, async () => {
        await fillWith(sql, rows);
        for (const { name, usedAt } of recent ?? []) {
          const location = checkLocation(String(name));
          if (!location.ok || location.value === null) continue;
          await putRecentLocation(sql, location.value, String(usedAt));
        }
        const complete = !hasGaps && (await addsUp(damaged, sql, rows.length));
        return { records: rows.length, complete };
      }),
    ),
  );
}
