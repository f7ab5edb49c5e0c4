import { inOverwriteOrder, type Item } from '@/core/records/item';
import type { Count } from '@/core/records/record';
import { createStore } from '@/core/store';
import type { Database } from '@/db/database';
import { inTransaction, type Sql } from '@/db/sql';

import type { CountRepository } from './countRepository';
import { lastCount, listRecentCounts, planMove, trimJournal } from './recentCounts';
import { hasCountedShape, selectSpellings } from './sqlite/barcodes';
import * as clear from './sqlite/clear';
import { readItem } from './sqlite/items';
import { selectCounts } from './sqlite/journal';
import { selectLedger } from './sqlite/ledger';
import { selectForExport, selectPage, selectSummary } from './sqlite/listings';
import * as places from './sqlite/places';
import { selectById } from './sqlite/records';
import * as writes from './writes';

/** Where new records get their id, and writes their time. */
export interface IdsAndTime {
  uuid(): string;
  now(): string;
}

type Work<T> = (write: writes.Write) => Promise<T>;

export function createRepository(
  { run }: Pick<Database, 'run'>,
  { uuid, now }: IdsAndTime,
): CountRepository {
  const revision = createStore(0);
  /** No number is given twice, even if its write fails. */
  let lastSeq: number | undefined;
  /** What the last lookup read. It holds until the next write, so Done need not read it again. */
  let lookedUp: (Pick<Count, 'barcode' | 'location'> & { item: Item }) | undefined;

  function transact<T>(work: Work<T>): Promise<T> {
    return run(async (sql) => {
      lastSeq ??= (await selectLedger(sql)).writes;
      const write = { sql, seq: ++lastSeq, at: now(), uuid };
      const numbering = `UPDATE ledger SET writes = ${write.seq}`;
      return inTransaction(sql, () => work(write), numbering).finally(() => (lookedUp = undefined));
    });
  }

  /** A change to the counts, which readers are told of. */
  async function change<T>(work: Work<T>): Promise<T> {
    const result = await transact(work);
    revision.set(revision.get() + 1);
    return result;
  }

  async function lookUp(sql: Sql, barcode: string, location: Count['location']): Promise<Item> {
    lookedUp = { barcode, location, item: await readItem(sql, barcode, [location]) };
    return lookedUp.item;
  }

  return {
    revision,
    get: (id) => run((sql) => selectById(sql, id)),
    find: (barcode, location) =>
      run(async (sql) => inOverwriteOrder(await lookUp(sql, barcode, location), barcode, location)),
    spellings: (...barcodes) => run((sql) => selectSpellings(sql, barcodes)),
    hasCountedShape: (code) => run((sql) => hasCountedShape(sql, code)),
    summary: (location) => run((sql) => selectSummary(sql, location)),
    page: (query, location, offset) => run((sql) => selectPage(sql, query, location, offset)),
    exportRows: (location, take) => run((sql) => selectForExport(sql, location, take)),

    place: (location) => run((sql) => places.selectPlace(sql, location)),
    locations: () => run(places.selectLocations),
    recentLocations: () => run(places.selectRecentLocations),
    recentPlaces: () => run(places.selectRecentPlaces),
    rememberLocation: (name) => transact(({ sql, at }) => places.putRecentLocation(sql, name, at)),

    recentCounts: () => run(listRecentCounts),
    lastCount: () => run(lastCount),
    planMove: (counts, to) => run((sql) => planMove(sql, counts, to)),

    upsert: (count, corrects) =>
      change(async (write) => {
        const { barcode, location } = count;
        const isLookedUp = lookedUp?.barcode === barcode && lookedUp.location === location;
        const item = isLookedUp ? lookedUp!.item : await lookUp(write.sql, barcode, location);
        return writes.saveCount(write, count, item, corrects);
      }),
    undo: (count) => change((write) => writes.undoChange(write, count)),
    redo: (count) => change((write) => writes.redoChange(write, count)),
    move: (counts, to) => change((write) => writes.moveCounts(write, counts, to)),
    edit: (id, edit, replacing) => change((write) => writes.editRecord(write, id, edit, replacing)),
    delete: (id) => change((write) => writes.deleteRecord(write, id)),

    clearAll: () => change(({ sql }) => clear.deleteEverything(sql)),
    wipeDeleted: () => run(clear.wipeDeleted),
    isClearUnfinished: () => run(clear.isClearUnfinished),
    markClearFinished: () => transact(({ sql }) => clear.markClearFinished(sql)),

    ledger: () => run(selectLedger),
    trimJournal: () =>
      run(async (sql) => {
        if (await trimJournal(sql)) lookedUp = undefined;
      }),
    checkEverything: () =>
      run(async (sql) => {
        await selectForExport(sql, 'all', () => {});
        await selectCounts(sql);
        await places.selectLocations(sql);
      }),
  };
}
