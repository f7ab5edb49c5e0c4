/**
 * The keys that were added to the end of a field, or null if it was edited some other way.
 * `earlier` holds each text that the field may have had before.
 */
export function addedKeys(text: string, earlier: string[]): string | null {
  const bases = earlier.filter((base) => text.length > base.length && text.startsWith(base));
  return bases.length === 0 ? null : text.slice(Math.max(...bases.map((base) => base.length)));
}
