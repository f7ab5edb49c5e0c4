import { barcodeKey } from '@/core/barcode/label';
import type { JournalCount } from '@/core/records/journal';
import {
  locationKey,
  MAX_RECENT_LOCATIONS,
  sameLocation,
  type Location,
  type LocationFilter,
} from '@/core/records/location';
import type { StoredRecord } from '@/core/records/record';
import { PAGE_SIZE, searchTerms } from '@/core/records/search';
import { sameShape } from '@/core/records/shape';
import type { Place } from '@/core/records/totals';
import { StorageError } from '@/core/storage/storageError';
import { fold } from '@/core/text';
import type { CountRepository } from '@/repositories/countRepository';
import { createRepository } from '@/repositories/createRepository';
import type { IdsAndTime, Tables, TableStore } from '@/repositories/tables';

export interface MemoryRepository extends CountRepository {
  throwOnWrite: boolean;
  /** Awaited before each piece of work, to delay or fail it. */
  beforeWork(kind: 'read' | 'write'): Promise<void>;
}

interface Contents {
  /** Last written first. */
  records: StoredRecord[];
  counts: JournalCount[];
  writes: number;
  recent: string[];
  clearing: boolean;
}

const EMPTY: Contents = { records: [], counts: [], writes: 0, recent: [], clearing: false };

/** SQLite's order for text. */
const byBytes = (a: string, b: string): number => Buffer.compare(Buffer.from(a), Buffer.from(b));
const byLocation = (a: StoredRecord, b: StoredRecord): number =>
  byBytes(locationKey(a.location), locationKey(b.location));

const isOfItem = (r: { barcode: string }, key: string): boolean => barcodeKey(r.barcode) === key;

/** Replaces each part of `held` rather than changing it, so that a shallow copy is a snapshot. */
function memoryTables(held: Contents): Tables {
  const within = (filter: LocationFilter): StoredRecord[] =>
    held.records.filter((r) => filter === 'all' || sameLocation(r.location, filter.only));
  const get = (id: string): StoredRecord | null => held.records.find((r) => r.id === id) ?? null;
  const change = async (parts: Partial<Contents>): Promise<void> => void Object.assign(held, parts);

  function place(only: Location): Place {
    const records = within({ only });
    const units = records.reduce((sum, r) => sum + r.quantity, 0);
    return { name: records[0]?.location ?? only, items: records.length, units };
  }

  const without = (counts: JournalCount[]): JournalCount[] =>
    held.counts.filter(({ id }) => !counts.some((count) => count.id === id));

  return {
    ledger: async () => ({
      writes: held.writes,
      records: held.records.length,
      lastPlace: held.records[0]?.location ?? null,
    }),
    get: async (id) => get(id),
    place: async (location) => place(location),
    // A place is worked out from its records.
    putPlace: async () => {},
    slot: async (barcode, only) => ({
      records: within({ only }).filter((r) => isOfItem(r, barcodeKey(barcode))),
      place: place(only),
    }),
    spellings: async (...barcodes) =>
      [...new Set(held.records.map((r) => r.barcode))].filter((b) =>
        barcodes.map(fold).includes(fold(b)),
      ),
    hasCountedShape: async (code) => held.records.some((r) => sameShape(r.barcode, code)),
    recentPlaces: async () => held.recent.map(place),
    putRecord(record, over) {
      const others = held.records.filter((r) => r.seq !== over?.seq);
      return change({ records: [record, ...others].sort((a, b) => b.seq - a.seq) });
    },
    removeRecord: ({ seq }) => change({ records: held.records.filter((r) => r.seq !== seq) }),
    async summary(location) {
      const times = within(location)
        .map((r) => r.updatedAt)
        .sort();
      const [first, last = first] = [times[0], times.at(-1)];
      return { records: times.length, span: first && last ? { first, last } : null };
    },
    async page(query, location, offset) {
      const { part, joinedPart, wholeBarcodeKey } = searchTerms(query);
      const matches = (r: StoredRecord): boolean =>
        [part, joinedPart].some((term) => fold(r.barcode).includes(term)) ||
        locationKey(r.location).includes(part) ||
        isOfItem(r, wholeBarcodeKey);
      return within(location)
        .filter(matches)
        .slice(offset, offset + PAGE_SIZE);
    },
    locations: async () => [
      ...new Set(
        within('all')
          .sort(byLocation)
          .map((r) => r.location),
      ),
    ],
    async exportRows(filter, take) {
      const rows = within(filter)
        .sort((a, b) => byLocation(a, b) || byBytes(a.barcode, b.barcode))
        .map(({ id, createdAt, timesCounted, seq, twin, ...row }) => row);
      if (rows.length > 0) take(rows);
    },
    counts: async (barcode) =>
      held.counts.filter((c) => !barcode || isOfItem(c, barcodeKey(barcode))),
    putCounts: (counts) =>
      change({ counts: [...counts, ...without(counts)].sort((a, b) => b.id - a.id) }),
    removeCounts: (counts) => change({ counts: without(counts) }),
    recentLocations: async () => held.recent,
    putRecentLocation(name) {
      const others = held.recent.filter((other) => !sameLocation(other, name));
      return change({ recent: [name, ...others].slice(0, MAX_RECENT_LOCATIONS) });
    },
    removeEverything: () => change({ ...EMPTY, writes: held.writes, clearing: true }),
    isClearUnfinished: async () => held.clearing,
    markClearFinished: () => change({ clearing: false }),
  };
}

/** The stand-in for tests. It passes the same contract suite as the repository on SQLite. */
export function createMemoryRepository(source: IdsAndTime): MemoryRepository {
  let contents = EMPTY;
  let lastTurn: Promise<unknown> = Promise.resolve();

  const runner =
    (kind: 'read' | 'write'): TableStore['write'] =>
    (work) => {
      const turn = lastTurn.then(async () => {
        await repository.beforeWork(kind);
        if (kind === 'write' && repository.throwOnWrite) throw new StorageError('full');
        const draft = { ...contents, writes: contents.writes + (kind === 'write' ? 1 : 0) };
        const result = await work(memoryTables(draft), draft.writes);
        contents = draft;
        return result;
      });
      lastTurn = turn.catch(() => {});
      return turn;
    };

  const store: TableStore = {
    read: runner('read'),
    write: runner('write'),
    wipeDeleted: () => store.write(async () => {}),
  };
  const repository: MemoryRepository = {
    ...createRepository(store, source),
    throwOnWrite: false,
    beforeWork: async () => {},
  };
  return repository;
}
