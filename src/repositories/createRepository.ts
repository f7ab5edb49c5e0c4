import { MAX_RECENT_COUNTS } from '@/core/records/journal';
import { createStore } from '@/core/store';

import type { CountRepository } from './countRepository';
import { deleteRecord, editRecord } from './edits';
import { moveSaves, saveCount, targetOf, undoSave, type IdsAndTime } from './saves';
import type { TableStore } from './tables';

/** The rules of storing counts, over any store of tables. */
export function createRepository(store: TableStore, source: IdsAndTime): CountRepository {
  const revision = createStore(0);
  const { read } = store;
  const notifying =
    (run: TableStore['write']): TableStore['write'] =>
    (work) =>
      run(work).finally(() => revision.set(revision.get() + 1));
  const [write, writeOnce] = [notifying(store.write), notifying(store.writeOnce)];

  return {
    revision,
    get: (id) => read((tables) => tables.get(id)),
    summary: (location) => read((tables) => tables.summary(location)),
    page: (query, location, offset) => read((tables) => tables.page(query, location, offset)),
    locations: () => read((tables) => tables.locations()),
    exportRows: (location, take) => read((tables) => tables.exportRows(location, take)),
    recentLocations: () => read((tables) => tables.recentLocations()),
    recentCounts: () => read((tables) => tables.lines(MAX_RECENT_COUNTS)),
    isClearUnfinished: () => read((tables) => tables.isClearUnfinished()),

    find: (barcode, location) =>
      read(async (tables) => (await targetOf(tables, barcode, location)).records),
    tally: (location) =>
      read(async (tables) => {
        const place = await tables.place(location);
        return { items: place?.items ?? 0, units: place?.units ?? 0 };
      }),
    lastCount: () =>
      read(async (tables) => {
        const [line = null] = await tables.lines(1);
        const record = line?.record ?? (await tables.page('', 'all', 0))[0];
        return record ? { record, line } : null;
      }),

    upsert: (count, corrects) =>
      (corrects === undefined ? writeOnce : write)((tables) =>
        saveCount(tables, source, count, corrects),
      ),
    undo: (line) => write((tables) => undoSave(tables, line)),
    previewMove: (first, to) => store.rehearse((tables) => moveSaves(tables, source, first, to)),
    move: (first, to) => write((tables) => moveSaves(tables, source, first, to)),
    edit: (id, edit, replacing) =>
      write((tables) => editRecord(tables, source, id, edit, replacing)),
    delete: (id) =>
      write(async (tables) => {
        const record = await tables.get(id);
        if (record) await deleteRecord(tables, record);
      }),
    rememberLocation: (typed) =>
      write(async (tables) => {
        const name = (await tables.place(typed))?.name ?? typed;
        await tables.putRecentLocation(name, source.now());
        return name;
      }),

    clearAll: () => write((tables) => tables.removeEverything()),
    wipeDeleted: store.wipeDeleted,
    markClearFinished: () => write((tables) => tables.markClearFinished()),
  };
}
