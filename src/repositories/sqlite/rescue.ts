import { barcodeKey } from '@/core/barcode/label';
import { checkLocation, locationKey } from '@/core/records/location';
import type { CountRecord, StoredRecord } from '@/core/records/record';
import type { Place } from '@/core/records/totals';
import { lossSince, together, type Loss, type Witness } from '@/core/storage/loss';
import type { RescueReport } from '@/core/storage/outcomes';
import type { Database } from '@/db/database';
import { inTransaction, type Sql } from '@/db/sql';

import { putRecentLocation } from './places';
import { fillWith } from './records';
import { readIfSound, salvageRecords } from './salvage';

const TALLIES = 'SELECT location_key AS key, name, items, units FROM places ORDER BY location_key';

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

type KeyedPlace = Place & { key: string };

/** What is missing by the damaged file's own account of what it held. Schema 1 kept only a total. */
async function shortfall(damaged: Sql, fresh: Sql, rescued: number): Promise<Loss | null> {
  const tallies = await readIfSound<KeyedPlace>(damaged, TALLIES);
  if (!tallies) {
    const [total] =
      (await readIfSound<{ records: number }>(damaged, 'SELECT records FROM totals')) ?? [];
    return total?.records === rescued
      ? null
      : { records: Math.max(0, (total?.records ?? 0) - rescued), places: [] };
  }
  const found = new Map(
    (await fresh.query<KeyedPlace>(TALLIES)).map((tally) => [tally.key, tally]),
  );
  const short = tallies.filter(
    ({ key, items, units }) => found.get(key)?.items !== items || found.get(key)?.units !== units,
  );
  if (short.length === 0 && tallies.length === found.size) return null;
  return {
    records: Math.max(0, tallies.reduce((sum, { items }) => sum + items, 0) - rescued) || 0,
    places: short.flatMap(({ name }) => {
      const location = checkLocation(String(name ?? ''));
      return location.ok ? { name: location.value } : [];
    }),
  };
}

/** Copies what can be read from a damaged file into an empty database. The file is only read. */
export async function rescueInto(
  database: Database,
  damaged: Sql,
  witness: Witness | null,
): Promise<RescueReport> {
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
  const [ledger] =
    (await readIfSound<{ writes: number }>(damaged, 'SELECT writes FROM ledger')) ?? [];
  const rows = numbered(records);
  return database.run((sql) =>
    inTransaction(sql, async () => {
      await fillWith(sql, rows);
      for (const { name, usedAt } of recent ?? []) {
        const location = checkLocation(String(name));
        if (!location.ok || location.value === null) continue;
        await putRecentLocation(sql, location.value, String(usedAt));
      }
      const loss = together(
        await shortfall(damaged, sql, rows.length),
        hasGaps ? { records: 0, places: [] } : null,
      );
      const writes = ledger?.writes ?? (loss ? 0 : Infinity);
      const lostWrites = lossSince(witness, { writes, records: rows.length });
      await sql.query('UPDATE ledger SET writes = max(writes, ?)', [witness?.writes ?? 0]);
      return { records: rows.length, loss: together(loss, lostWrites) };
    }),
  );
}
