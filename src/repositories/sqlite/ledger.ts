import type { Ledger } from '@/core/storage/loss';
import { assertSound } from '@/db/integrity';
import type { Sql } from '@/db/sql';

export async function selectLedger(sql: Sql): Promise<Ledger> {
  const [ledger] = await sql.query<Ledger>(
    `SELECT max(writes, (SELECT coalesce(max(seq), 0) FROM records)) AS writes,
       (SELECT total(items) FROM places) AS records,
       (SELECT location FROM records ORDER BY seq DESC LIMIT 1) AS lastPlace FROM ledger`,
  );
  assertSound(ledger, 'The ledger is empty');
  return ledger;
}
