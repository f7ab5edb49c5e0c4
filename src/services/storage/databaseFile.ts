import { openDatabaseAsync } from 'expo-sqlite';

import type { RescueReport } from '@/core/storage/outcomes';
import { openDatabase, type Database } from '@/db/database';
import { withPreparedStatements, type Connection } from '@/db/sql';
import { rescueInto } from '@/repositories/sqlite/rescue';
import { addMarker, listMarkers, removeDatabase } from '@/services/device/databaseFolder';

/**
 * Each rescue makes a new generation of the file, and leaves the damaged one where it is. An empty
 * marker, made in one step once the copy is whole, puts a generation in use.
 */
const MARKER = 'in-use-';

const fileOf = (generation: number): string =>
  generation === 0 ? 'stocktake.db' : `stocktake-${generation}.db`;

async function generationInUse(): Promise<number> {
  const markers = (await listMarkers()).filter((name) => name.startsWith(MARKER));
  return Math.max(0, ...markers.map((name) => Number(name.slice(MARKER.length))));
}

/** Without its own connection, Android shares a handle that garbage collection can close. */
const connect = (generation: number): Promise<Connection> =>
  openDatabaseAsync(fileOf(generation), { useNewConnection: true });

export async function openCurrentDatabase(): Promise<Database> {
  return openDatabase(await connect(await generationInUse()));
}

/** The file in use must be closed. Until the last step nothing has changed, so it can be tried again. */
export async function rescueDatabase(): Promise<RescueReport> {
  const generation = await generationInUse();
  await removeDatabase(fileOf(generation + 1));
  const damaged = withPreparedStatements(await connect(generation));
  try {
    const fresh = await openDatabase(await connect(generation + 1));
    const report = await rescueInto(fresh, damaged).finally(fresh.close);
    await addMarker(MARKER + (generation + 1));
    return report;
  } finally {
    await damaged.close().catch(() => {});
  }
}

export async function removeDamagedFiles(): Promise<void> {
  const inUse = await generationInUse();
  for (let generation = 0; generation < inUse; generation++)
    await removeDatabase(fileOf(generation));
}
