import type { Count } from '@/core/records/record';
import { createStore } from '@/core/store';

import type { CountRepository } from './countRepository';
import { lastCount, listRecentCounts, planMove, trimJournal } from './recentCounts';
import type { IdsAndTime, Tables, TableStore, Write } from './tables';
import {
  deleteRecord,
  editRecord,
  inOverwriteOrder,
  moveCount,
  readItem,
  redoChange,
  saveCount,
  undoChange,
  type ItemState,
} from './writes';

const WRITES_BETWEEN_TRIMS = 50;

/** The rules of storing counts, over any store of tables. */
export function createRepository(store: TableStore, { uuid, now }: IdsAndTime): CountRepository {
  const revision = createStore(0);
  const { read } = store;

  let trimmedAt = 0;
  /** What the last lookup read. It holds until the next write, so Done need not read it again. */
  let lookedUp: ItemState | undefined;

  function change<T>(work: (write: Write) => Promise<T>): Promise<T> {
    return store.write((tables, seq) =>
      work({ tables, seq, uuid, at: now() }).finally(() => (lookedUp = undefined)),
    );
  }

  /** A change to the counts, which readers are told of. */
  async function write<T>(work: (write: Write) => Promise<T>): Promise<T> {
    const [result, seq] = await change(async (turn) => [await work(turn), turn.seq] as const);
    revision.set(seq);
    if (seq - trimmedAt >= WRITES_BETWEEN_TRIMS) {
      trimmedAt = seq;
      // No save waits for this. If it fails, the next one does its work.
      change(({ tables }) => trimJournal(tables)).catch(() => {});
    }
    return result;
  }

  async function itemFor(tables: Tables, { barcode, location }: Count): Promise<ItemState> {
    const isLookedUp = lookedUp?.barcode === barcode && lookedUp.location === location;
    return isLookedUp ? lookedUp! : readItem(tables, barcode, location);
  }

  return {
    revision,
    get: (id) => read((tables) => tables.get(id)),
    summary: (location) => read((tables) => tables.summary(location)),
    place: (location) => read((tables) => tables.place(location)),
    spellings: (...barcodes) => read((tables) => tables.spellings(...barcodes)),
    hasCountedShape: (code) => read((tables) => tables.hasCountedShape(code)),
    recentPlaces: () => read((tables) => tables.recentPlaces()),
    lastCount: () => read(lastCount),
    planMove: (counts, to) => read((tables) => planMove(tables, counts, to)),
    page: (query, location, offset) => read((tables) => tables.page(query, location, offset)),
    locations: () => read((tables) => tables.locations()),
    exportRows: (location, take) => read((tables) => tables.exportRows(location, take)),
    recentLocations: () => read((tables) => tables.recentLocations()),
    recentCounts: () => read(listRecentCounts),
    ledger: () => read((tables) => tables.ledger()),
    isClearUnfinished: () => read((tables) => tables.isClearUnfinished()),
    find: (barcode, location) =>
      read(async (tables) => {
        lookedUp = await readItem(tables, barcode, location);
        return inOverwriteOrder(lookedUp.slot, barcode);
      }),

    upsert: (count, corrects) =>
      write(async (turn) => saveCount(turn, count, await itemFor(turn.tables, count), corrects)),
    undo: (count) => write((turn) => undoChange(turn, count)),
    redo: (count) => write((turn) => redoChange(turn, count)),
    move: (counts, to) =>
      write(async (turn) => {
        const receipts = [];
        for (const count of counts)
          receipts.push(await moveCount(turn, count, to, counts.length > 1));
        return receipts.filter((receipt) => receipt !== null);
      }),
    edit: (id, edit, replacing) => write((turn) => editRecord(turn, id, edit, replacing)),
    delete: (id) => write((turn) => deleteRecord(turn, id)),
    rememberLocation: (name) => change(({ tables, at }) => tables.putRecentLocation(name, at)),

    clearAll: () => write(({ tables }) => tables.removeEverything()),
    wipeDeleted: store.wipeDeleted,
    markClearFinished: () => change(({ tables }) => tables.markClearFinished()),
  };
}
