import { noteAfter } from '@/core/storage/loss';
import type { RescueReport } from '@/core/storage/outcomes';
import { openDatabase, type Database } from '@/db/database';
import { emptyLog, withPreparedStatements, type Sql } from '@/db/sql';
import { rescueInto } from '@/repositories/sqlite/rescue';
import {
  addMarker,
  connectTo,
  listMarkers,
  removeDatabase,
} from '@/services/device/databaseFolder';
import type { SettingsStore } from '@/services/settingsStore';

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

/** Closing a file writes its log into it. So even a damaged file stays open, until it is removed. */
const connections = new Map<number, Sql>();

async function connect(generation: number): Promise<Sql> {
  const sql =
    connections.get(generation) ?? withPreparedStatements(await connectTo(fileOf(generation)));
  connections.set(generation, sql);
  return sql;
}

async function disconnect(generation: number): Promise<void> {
  const sql = connections.get(generation);
  connections.delete(generation);
  await sql?.close().catch(() => {});
}

async function remove(generation: number): Promise<void> {
  await disconnect(generation);
  await removeDatabase(fileOf(generation));
}

export async function closeFiles(): Promise<void> {
  await Promise.all([...connections.keys()].map(disconnect));
}

export async function openCurrentDatabase(): Promise<Database> {
  return openDatabase(await connect(await generationInUse()));
}

/** Until the last step the file in use is the same, so this can be tried again. */
export async function rescueDatabase(settings: SettingsStore): Promise<RescueReport> {
  const generation = await generationInUse();
  await remove(generation + 1);
  const fresh = await openDatabase(await connect(generation + 1));
  const report = await rescueInto(fresh, await connect(generation), settings.get().witness);
  await fresh.run(emptyLog);
  const loss = noteAfter(report.loss, settings.get().loss);
  const noted = await settings.change({ loss });
  if (report.loss && !noted.ok && noted.error.fault === 'full') throw noted.error;
  await addMarker(MARKER + (generation + 1));
  return { ...report, loss };
}

export async function removeDamagedFiles(): Promise<void> {
  const inUse = await generationInUse();
  for (let generation = 0; generation < inUse; generation++) await remove(generation);
}
