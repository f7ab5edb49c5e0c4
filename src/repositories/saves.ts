import {
  before,
  fromHere,
  isCurrent,
  MAX_RECENT_COUNTS,
  presentCount,
  undoable,
  type JournalLine,
  type MoveReport,
  type RecentCount,
} from '@/core/records/journal';
import { sameLocation, type Location } from '@/core/records/location';
import {
  applyCount,
  inOverwriteOrder,
  type Count,
  type StoredRecord,
  type Writing,
} from '@/core/records/record';

import type { SaveReceipt, UndoOutcome } from './countRepository';
import type { Slot, Tables } from './tables';

/** Where new records get their id, and writes their time. */
export interface IdsAndTime {
  uuid(): string;
  now(): string;
}

export interface Target extends Slot {
  /** The record that a count would overwrite. */
  existing: StoredRecord | undefined;
  /** The location, as its place is spelled. */
  location: Location;
}

export async function targetOf(tables: Tables, barcode: string, typed: Location): Promise<Target> {
  const slot = await tables.slot(barcode, typed);
  const records = inOverwriteOrder(slot.records, barcode);
  return { ...slot, records, existing: records[0], location: slot.place?.name ?? typed };
}

/** Writes a count and its journal line. */
async function record(
  tables: Tables,
  { existing, location, place }: Target,
  count: Count,
  writing: Writing,
  { id, correction }: Pick<JournalLine, 'id' | 'correction'>,
): Promise<SaveReceipt> {
  const written = applyCount(existing, { ...count, location }, writing);
  const line: RecentCount = {
    id,
    correction,
    record: written,
    seq: written.seq,
    location: written.location,
    quantity: written.quantity,
    savedAt: written.updatedAt,
    replaced: existing
      ? {
          seq: existing.seq,
          quantity: existing.quantity,
          updatedAt: existing.updatedAt,
          timesCounted: existing.timesCounted,
        }
      : null,
  };
  await tables.putSave(line);
  const items = (place?.items ?? 0) + (existing ? 0 : 1);
  const units = (place?.units ?? 0) + count.quantity - (existing?.quantity ?? 0);
  return { line, tally: { items, units } };
}

async function takeBack(tables: Tables, lines: RecentCount[]): Promise<void> {
  for (const line of lines) {
    const restored = before(line);
    await (restored ? tables.put(restored, line.record) : tables.remove(line.record));
    await tables.removeLine(line);
  }
}

export async function saveCount(
  tables: Tables,
  source: IdsAndTime,
  count: Count,
  corrects?: string,
): Promise<SaveReceipt> {
  const target = await targetOf(tables, count.barcode, count.location);
  const correction = corrects !== undefined && corrects === target.existing?.id;
  if (corrects !== undefined && !correction) {
    await takeBack(tables, presentCount(await tables.lines(MAX_RECENT_COUNTS), corrects));
  }
  const writing = { id: source.uuid(), at: source.now(), seq: target.nextSeq };
  return record(tables, target, count, writing, { id: target.nextLineId, correction });
}

/** Ids are used again once their lines have gone, so the rest of a line must match too. */
const isSameSave = (a: JournalLine, b: JournalLine): boolean =>
  a.id === b.id && a.seq === b.seq && a.savedAt === b.savedAt;

export async function undoSave(tables: Tables, shown: JournalLine): Promise<UndoOutcome> {
  const line = (await tables.lines(MAX_RECENT_COUNTS)).find((l) => isSameSave(l, shown));
  if (!line || !isCurrent(line)) return { status: 'too-late' };
  await takeBack(tables, [line]);
  return { status: 'undone', restored: before(line) };
}

/**
 * Leaves things as if the saves had been made at `to` in the first place: each is taken back, then
 * made again there with its own time and its own turn.
 */
export async function moveSaves(
  tables: Tables,
  source: IdsAndTime,
  first: JournalLine,
  to: Location,
): Promise<MoveReport> {
  const journal = await tables.lines(MAX_RECENT_COUNTS);
  const isPossible = journal.some((l) => isSameSave(l, first)) && !sameLocation(first.location, to);
  const asked = isPossible ? fromHere(journal, first) : [];
  const lines = undoable(asked);
  await takeBack(tables, lines);

  const fates = new Map(asked.map((line) => [line.record.id, 'edited']));
  const replaced = new Set<string>();
  for (const line of lines.reverse()) {
    const { id, barcode } = line.record;
    const target = await targetOf(tables, barcode, to);
    if (target.existing && target.existing.seq > line.seq) {
      fates.set(id, 'recounted');
      continue;
    }
    const correction = line.correction && fates.get(id) === 'moved';
    if (target.existing && fates.get(id) !== 'moved') replaced.add(id);
    fates.set(id, 'moved');
    const writing = { id: source.uuid(), at: line.savedAt, seq: line.seq };
    await record(tables, target, line.record, writing, { id: line.id, correction });
  }
  const all = (fate: string): number => [...fates.values()].filter((f) => f === fate).length;
  return {
    moved: all('moved'),
    replaced: replaced.size,
    recounted: all('recounted'),
    edited: all('edited'),
  };
}
