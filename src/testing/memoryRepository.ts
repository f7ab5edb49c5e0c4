import { barcodeKey } from '@/core/barcode';
import {
  locationKey,
  MAX_RECENT_LOCATIONS,
  sameLocation,
  type Location,
  type LocationFilter,
} from '@/core/location';
import { applyCount, isUnchanged, type CountRecord, type Stamps } from '@/core/record';
import { PAGE_SIZE, searchTerms } from '@/core/search';
import { createStore } from '@/core/store';
import { fold } from '@/core/text';
import type { CountRepository, EditOutcome } from '@/repositories/countRepository';

export interface MemoryRepository extends CountRepository {
  throwOnWrite: boolean;
}

/** SQLite's order for text. */
function byBytes(a: string, b: string): number {
  return Buffer.compare(Buffer.from(a), Buffer.from(b));
}

/** The stand-in for tests. It passes the same contract suite as the SQLite repository. */
export function createMemoryRepository(stamps: Stamps): MemoryRepository {
  const records = new Map<string, CountRecord>();
  const revision = createStore(0);
  let recent: string[] = [];

  const within = (filter: LocationFilter): CountRecord[] =>
    [...records.values()].filter((r) => filter === 'all' || sameLocation(r.location, filter.only));

  const newestFirst = (filter: LocationFilter): CountRecord[] =>
    within(filter)
      .reverse()
      .sort((a, b) => byBytes(b.updatedAt, a.updatedAt));

  const byLocation = (a: CountRecord, b: CountRecord): number =>
    byBytes(locationKey(a.location), locationKey(b.location));

  const find = (barcode: string, only: Location): CountRecord | null =>
    within({ only }).find((r) => barcodeKey(r.barcode) === barcodeKey(barcode)) ?? null;

  async function write<T>(change: () => T): Promise<T> {
    if (repository.throwOnWrite) throw new Error('database or disk is full');
    const result = change();
    revision.set(revision.get() + 1);
    return result;
  }

  const repository: MemoryRepository = {
    throwOnWrite: false,
    revision,
    find: async (barcode, location) => find(barcode, location),
    get: async (id) => records.get(id) ?? null,
    async summary(location) {
      const all = newestFirst(location);
      return { records: all.length, lastSavedAt: all[0]?.updatedAt ?? null };
    },
    async page(query, location, offset) {
      const { part, wholeBarcodeKey } = searchTerms(query);
      const matches = (r: CountRecord): boolean =>
        fold(r.barcode).includes(part) ||
        locationKey(r.location).includes(part) ||
        barcodeKey(r.barcode) === wholeBarcodeKey;
      return newestFirst(location)
        .filter(matches)
        .slice(offset, offset + PAGE_SIZE);
    },
    locations: async () =>
      within('all')
        .sort(byLocation)
        .map((r) => r.location)
        .filter((name, i, all) => i === 0 || !sameLocation(name, all[i - 1] ?? null)),
    async exportRows(filter, take) {
      const rows = within(filter)
        .sort((a, b) => byLocation(a, b) || byBytes(a.barcode, b.barcode))
        .map(({ id, createdAt, timesCounted, ...row }) => row);
      if (rows.length > 0) take(rows);
    },
    upsert: (count) =>
      write(() => {
        const replaced = find(count.barcode, count.location);
        const record = applyCount(replaced, count, stamps);
        records.set(record.id, record);
        return { record, replaced };
      }),
    undo: ({ record, replaced }) =>
      write(() => {
        if (!isUnchanged(records.get(record.id) ?? null, record)) return false;
        if (replaced) records.set(record.id, replaced);
        else records.delete(record.id);
        return true;
      }),
    edit: (id, edit, replacing) =>
      write<EditOutcome>(() => {
        const record = records.get(id);
        if (!record) return { status: 'missing' };
        const other = find(record.barcode, edit.location);
        if (other && other !== record) {
          if (!replacing || !isUnchanged(other, replacing))
            return { status: 'occupied', by: other };
          records.delete(other.id);
        }
        records.set(id, { ...record, ...edit, updatedAt: stamps.now() });
        return { status: 'saved' };
      }),
    delete: (id) => write(() => void records.delete(id)),
    clearAll: () =>
      write(() => {
        records.clear();
        recent = [];
      }),
    recentLocations: async () => recent,
    rememberLocation: (name) =>
      write(() => {
        const others = recent.filter((other) => !sameLocation(other, name));
        recent = [name, ...others].slice(0, MAX_RECENT_LOCATIONS);
      }),
  };
  return repository;
}
