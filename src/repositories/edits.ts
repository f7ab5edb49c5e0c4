import { sameLocation } from '@/core/records/location';
import { applyCount, type RecordEdit, type StoredRecord } from '@/core/records/record';

import type { EditOutcome } from './countRepository';
import { targetOf, type IdsAndTime } from './saves';
import type { Tables } from './tables';

export async function deleteRecord(tables: Tables, record: StoredRecord): Promise<void> {
  await tables.remove(record);
  await tables.removeLinesOf(record);
}

/** A move onto another record overwrites it as a recount would, once the Counter has agreed. */
export async function editRecord(
  tables: Tables,
  source: IdsAndTime,
  id: string,
  edit: RecordEdit,
  replacing?: StoredRecord,
): Promise<EditOutcome> {
  const earlier = await tables.get(id);
  if (!earlier) return { status: 'missing' };
  const target = await targetOf(tables, earlier.barcode, edit.location);
  const stays = sameLocation(earlier.location, edit.location);
  const other = stays ? undefined : target.existing;
  if (other && (other.id !== replacing?.id || other.seq !== replacing.seq)) {
    return { status: 'occupied', by: other };
  }

  // A place is spelled as on its records, so only its last record can respell it.
  const location = stays && target.place?.items === 1 ? edit.location : target.location;
  const writing = { id, at: source.now(), seq: target.nextSeq };
  const edited = { ...earlier, ...edit, location, seq: writing.seq, updatedAt: writing.at };
  const record = other ? applyCount(other, edited, writing) : edited;
  if (other) await deleteRecord(tables, earlier);
  await tables.put(record, other ?? earlier);
  return { status: 'saved', record };
}
