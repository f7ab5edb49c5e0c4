import type { CountRecord } from '@/core/records/record';
import { asStorageError } from '@/core/storage/storageError';
import { isBarcodeIntact, isInstant, isWellFormed } from '@/core/storage/wellFormed';
import type { Bindings, Sql } from '@/db/sql';

const ROWS_AT_ONCE = 500;

/** The stride over damage grows by one part in this many, so that few good pages are skipped. */
const STRIDE_GROWTH = 16;
const LAST_POSSIBLE_SEQ = 2 ** 32;

/** Only columns that every released schema has. */
const SELECT_ROWS = `SELECT seq, id, barcode, barcode_key AS key, barcode_folded AS folded, format,
  location, quantity, created_at AS createdAt, updated_at AS updatedAt,
  times_counted AS timesCounted FROM records NOT INDEXED WHERE seq >= ? ORDER BY seq`;

type Row = CountRecord & { seq: number; key: string; folded: string };

export interface Salvage {
  /** In the order of the file's rows. */
  records: CountRecord[];
  /** Whether part of the table could not be read, or held a row that is not a valid record. */
  hasGaps: boolean;
}

/** The rows, or null if damage is in the way. Any other failure may pass, so it is not a gap. */
export async function readIfSound<T>(
  sql: Sql,
  source: string,
  bindings?: Bindings,
): Promise<T[] | null> {
  try {
    return await sql.query<T>(source, bindings);
  } catch (error) {
    if (asStorageError(error).fault === 'damaged') return null;
    throw error;
  }
}

function isValid({ key, folded, ...record }: Row): boolean {
  return (
    isWellFormed(record) &&
    typeof record.id === 'string' &&
    isInstant(record.createdAt) &&
    Number.isInteger(record.timesCounted) &&
    record.timesCounted >= 1 &&
    isBarcodeIntact(record.barcode, key, folded)
  );
}

/** Reads every valid record that can be reached in a damaged file, stepping over what cannot. */
export async function salvageRecords(sql: Sql): Promise<Salvage> {
  /** Null where damage is in the way, or leads back to rows that come earlier. */
  async function rowsFrom(seq: number, limit: number): Promise<Row[] | null> {
    const rows = await readIfSound<Row>(sql, `${SELECT_ROWS} LIMIT ${limit}`, [seq]);
    return rows?.every((row) => row.seq >= seq) ? rows : null;
  }

  /** The first row number past some damage from which reading works again. */
  async function pastDamage(start: number): Promise<number> {
    let bad = start;
    let good = start + 1;
    while (good < LAST_POSSIBLE_SEQ && !(await rowsFrom(good, 1))) {
      bad = good;
      good += Math.ceil((good - start) / STRIDE_GROWTH);
    }
    while (good < LAST_POSSIBLE_SEQ && good - bad > 1) {
      const middle = Math.floor((bad + good) / 2);
      if (await rowsFrom(middle, 1)) good = middle;
      else bad = middle;
    }
    return good;
  }

  const records = new Map<string, CountRecord>();
  let hasGaps = false;
  let limit = ROWS_AT_ONCE;
  for (let from = 0; from < LAST_POSSIBLE_SEQ;) {
    const rows = await rowsFrom(from, limit);
    if (!rows && limit > 1) {
      limit = 1;
    } else if (!rows) {
      hasGaps = true;
      from = await pastDamage(from);
      limit = ROWS_AT_ONCE;
    } else {
      for (const row of rows) {
        const { seq, key, folded, ...record } = row;
        if (isValid(row)) records.set(record.id, record);
        else hasGaps = true;
      }
      if (rows.length < limit) break;
      // The lower of the last two, in case damage has given the last a number far ahead.
      from = 1 + Math.min(...rows.slice(-2).map((row) => row.seq));
    }
  }
  return { records: [...records.values()], hasGaps };
}
