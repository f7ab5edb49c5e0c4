import { locationKey, MAX_RECENT_LOCATIONS, type Location } from '@/core/records/location';
import type { Place } from '@/core/records/totals';
import { assertSound } from '@/db/integrity';
import { readColumn, type Sql } from '@/db/sql';

export async function selectPlace(sql: Sql, location: Location): Promise<Place> {
  const [place] = await sql.query<Place>(
    'SELECT name, items, units FROM places WHERE location_key = ?',
    [locationKey(location)],
  );
  return place ?? { name: location, items: 0, units: 0 };
}

export async function selectLocations(sql: Sql): Promise<Location[]> {
  const rows = await sql.query<{ key: string; name: Location }>(
    'SELECT location_key AS key, name FROM places ORDER BY 1',
  );
  assertSound(
    rows.every(({ key, name }) => locationKey(name) === key),
    'A place has another name',
  );
  return rows.map(({ name }) => name);
}

export const selectRecentLocations = (sql: Sql): Promise<string[]> =>
  readColumn(sql, 'SELECT name FROM recent_locations ORDER BY seq DESC');

export async function putPlace(sql: Sql, { name, items, units }: Place): Promise<void> {
  const key = locationKey(name);
  if (items === 0) await sql.query('DELETE FROM places WHERE location_key = ?', [key]);
  else await sql.query('REPLACE INTO places VALUES (?, ?, ?, ?)', [key, name, items, units]);
}

export async function putRecentLocation(sql: Sql, name: string, usedAt: string): Promise<void> {
  await sql.query(
    'REPLACE INTO recent_locations (location_key, name, last_used_at) VALUES (?, ?, ?)',
    [locationKey(name), name, usedAt],
  );
  await sql.query(
    `DELETE FROM recent_locations WHERE seq NOT IN
     (SELECT seq FROM recent_locations ORDER BY seq DESC LIMIT ${MAX_RECENT_LOCATIONS})`,
  );
}

export function selectRecentPlaces(sql: Sql): Promise<Place[]> {
  return sql.query(
    `SELECT coalesce(places.name, recent.name) AS name,
       coalesce(items, 0) AS items, coalesce(units, 0) AS units
     FROM recent_locations AS recent LEFT JOIN places USING (location_key) ORDER BY seq DESC`,
  );
}
