import { StorageError } from '@/core/storage/storageError';

import { readValue, type Sql } from './sql';

/** Few enough rows that a lookup which arrives meanwhile does not feel the wait. */
const SLICE_SIZE = 250;

/** Checking `sqlite_schema` checks the list of free pages too. */
const SMALL_TABLES = [
  'sqlite_schema',
  'places',
  'journal',
  'ledger',
  'recent_locations',
  'unfinished_clear',
];

const isIndexed = (index: string, ...columns: string[]): string =>
  `EXISTS (SELECT 1 FROM records AS entry INDEXED BY ${index}
     WHERE ${[...columns, 'seq'].map((name) => `entry.${name} = slice.${name}`).join(' AND ')})`;

const CHECK_SLICE = `
  SELECT count(*) AS size, max(seq) AS last, total(
    ${isIndexed('records_identity', 'location_key', 'barcode_key', 'twin')}
    AND ${isIndexed('records_spellings', 'barcode_folded')}
    AND ${isIndexed('records_id', 'id')} AND ${isIndexed('records_dates', 'updated_at')}) AS found
  FROM (SELECT * FROM records WHERE seq > ? ORDER BY seq LIMIT ${SLICE_SIZE}) AS slice`;

/** The ledger keeps a copy of this, since SQLite cannot tell that a column's name has changed. */
export const SCHEMA_TEXT = '(SELECT group_concat(sql ORDER BY name) FROM sqlite_schema)';

const TALLIES = 'SELECT location_key, items, units FROM places';
const TRUE_TALLIES = 'SELECT location_key, count(*), sum(quantity) FROM records GROUP BY 1';

export function assertSound(holds: unknown, what: string): asserts holds {
  if (!holds) throw new StorageError('damaged', what);
}

export async function checkPages(sql: Sql, pragma: string): Promise<void> {
  const verdict = await readValue<string>(sql, `PRAGMA ${pragma}`);
  assertSound(verdict === 'ok', verdict);
}

/** Every page, every index against its table, every tally against its records, and the schema. */
export async function checkWholeFile(sql: Sql): Promise<void> {
  await checkPages(sql, 'integrity_check(1)');
  const disagreements = await readValue<number>(
    sql,
    `SELECT count(*) FROM (SELECT 1 FROM (${TALLIES} UNION ALL ${TRUE_TALLIES})
       GROUP BY location_key, items, units HAVING count(*) <> 2)`,
  );
  assertSound(disagreements === 0, 'A tally disagrees with its records');
  const isIntact = await readValue<number>(
    sql,
    `SELECT schema = ${SCHEMA_TEXT} AND NOT EXISTS
       (SELECT 1 FROM journal WHERE NOT (json_valid(versions) AND json_valid(undone))) FROM ledger`,
  );
  assertSound(isIntact, 'The schema or the journal has changed');
}

/**
 * Checks the file in small steps, each handed to `step`, so that other work can run between them.
 * SQLite's own checks take the whole file at once, and the quick one misses damage to indexes.
 */
export async function checkInSteps(
  step: <T>(work: (sql: Sql) => Promise<T>) => Promise<T>,
): Promise<void> {
  for (let after: number | null = 0; after !== null;) {
    const from: number = after;
    after = await step(async (sql) => {
      const [slice] = await sql.query<Record<'size' | 'last' | 'found', number>>(CHECK_SLICE, [
        from,
      ]);
      assertSound(slice && slice.found === slice.size, 'A record is missing from an index');
      return slice.size < SLICE_SIZE ? null : slice.last;
    });
  }
  await step(async (sql) => {
    for (const table of SMALL_TABLES) await checkPages(sql, `integrity_check(${table})`);
  });
}
