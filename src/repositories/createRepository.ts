import { createStore } from '@/core/store';

import type { CountRepository } from './countRepository';
import { listRecentCounts, trimJournal } from './recentCounts';
import type { IdsAndTime, TableStore, Write } from './tables';
import {
  deleteRecord,
  editRecord,
  inOverwriteOrder,
  moveCount,
  redoChange,
  saveCount,
  undoChange,
} from './writes';

const WRITES_BETWEEN_TRIMS = 50;

/** The rules of storing counts, over any store of tables. */
export function createRepository(store: TableStore, { uuid, now }: IdsAndTime): CountRepository {
  const revision = createStore(0);
  const { read } = store;

  async function write<T>(work: (write: Write) => Promise<T>): Promise<T> {
    let seq = 0;
    const result = await store.write(async (tables) => {
      seq = await tables.nextSeq();
      return work({ tables, seq, uuid, at: now() });
    });
    revision.set(seq);
    // No save waits for this. If it fails, the next one does its work.
    if (seq % WRITES_BETWEEN_TRIMS === 0) store.write(trimJournal).catch(() => {});
    return result;
  }

  return {
    revision,
    get: (id) => read((tables) => tables.get(id)),
    summary: (location) => read((tables) => tables.summary(location)),
    place: (location) => read((tables) => tables.place(location)),
    spellings: (barcode) => read((tables) => tables.spellings(barcode)),
    page: (query, location, offset) => read((tables) => tables.page(query, location, offset)),
    locations: () => read((tables) => tables.locations()),
    exportRows: (location, take) => read((tables) => tables.exportRows(location, take)),
    recentLocations: () => read((tables) => tables.recentLocations()),
    recentCounts: () => read(listRecentCounts),
    ledger: () => read((tables) => tables.ledger()),
    isClearUnfinished: () => read((tables) => tables.isClearUnfinished()),
    find: (barcode, location) =>
      read(async (tables) => inOverwriteOrder(await tables.slot(barcode, location), barcode)),

    upsert: (count, corrects) => write((turn) => saveCount(turn, count, corrects)),
    undo: (count) => write((turn) => undoChange(turn, count)),
    redo: (count) => write((turn) => redoChange(turn, count)),
    move: (counts, to) =>
      write(async (turn) => {
        const receipts = [];
        for (const count of counts) receipts.push(await moveCount(turn, count, to));
        return receipts.filter((receipt) => receipt !== null);
      }),
    edit: (id, edit, replacing) => write((turn) => editRecord(turn, id, edit, replacing)),
    delete: (id) => write((turn) => deleteRecord(turn, id)),
    rememberLocation: (name) => store.write((tables) => tables.putRecentLocation(name, now())),

    clearAll: () => write(({ tables }) => tables.removeEverything()),
    wipeDeleted: store.wipeDeleted,
    markClearFinished: () => store.write((tables) => tables.markClearFinished()),
  };
}
