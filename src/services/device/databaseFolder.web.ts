import { deleteDatabaseAsync } from 'expo-sqlite';

export async function listMarkers(): Promise<string[]> {
  const names: string[] = [];
  for await (const name of (await navigator.storage.getDirectory()).keys()) names.push(name);
  return names;
}

export async function addMarker(name: string): Promise<void> {
  await (await navigator.storage.getDirectory()).getFileHandle(name, { create: true });
}

export async function removeDatabase(name: string): Promise<void> {
  for (const suffix of ['-journal', '']) await deleteDatabaseAsync(name + suffix);
}
