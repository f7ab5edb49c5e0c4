import { barcodeKey } from '@/core/barcode/label';

import type { Sql } from './sql';

const ROWS_AT_ONCE = 5000;

/** Each stored barcode whose key is not the one that the present rules give. */
async function outdatedKeys(sql: Sql): Promise<[barcode: string, key: string][]> {
  const outdated = new Map<string, string>();
  for (let after = 0; ;) {
    const rows = await sql.query<{ seq: number; barcode: string; key: string }>(
      `SELECT seq, barcode, barcode_key AS key FROM records
       WHERE seq > ? ORDER BY seq LIMIT ${ROWS_AT_ONCE}`,
      [after],
    );
    if (rows.length === 0) return [...outdated];
    for (const { seq, barcode, key } of rows) {
      const present = barcodeKey(barcode);
      if (present !== key) outdated.set(barcode, present);
      after = seq;
    }
  }
}

const withTwinsShifted = (versions: string): string =>
  `(SELECT json_group_array(json_set(value, '$.twin', (value ->> 'twin') + shift))
    FROM json_each(${versions}))`;

/**
 * Gives each record the key that the present rules give its barcode. Records that then share an
 * identity are all kept, as twins. It runs after the last step of every upgrade, so no step needs
 * to know the rules.
 */
export async function rekey(sql: Sql): Promise<void> {
  await sql.script(
    'CREATE TEMP TABLE new_keys (barcode TEXT PRIMARY KEY, key TEXT, shift INTEGER)',
  );
  await sql.query(
    `INSERT INTO new_keys
     SELECT value ->> 0, value ->> 1, (key + 1) * (SELECT max(twin) + 1 FROM records)
     FROM json_each(?)`,
    [JSON.stringify(await outdatedKeys(sql))],
  );
  await sql.script(
    `UPDATE new_keys SET shift = 0 WHERE key NOT IN (SELECT barcode_key FROM records)
       AND key IN (SELECT key FROM new_keys GROUP BY key HAVING count(*) = 1);
     UPDATE records SET barcode_key = key, twin = twin + shift
     FROM new_keys WHERE new_keys.barcode = records.barcode;
     UPDATE journal SET barcode_key = new_keys.key,
       versions = ${withTwinsShifted('versions')}, undone = ${withTwinsShifted('undone')}
     FROM new_keys WHERE new_keys.barcode = journal.barcode;
     DROP TABLE new_keys`,
  );
}
