import type { Sql } from '@/db/sql';

export function journalByCount(sql: Sql): Promise<void> {
  return sql.script('CREATE INDEX records_spellings ON records (barcode_folded)');
}
