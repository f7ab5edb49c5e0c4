import { ANY_DIGIT, ANY_LETTER, shapeOf, SHORT_NUMBER } from '@/core/records/shape';
import { fold } from '@/core/text';
import { readColumn, type Sql } from '@/db/sql';

export function selectSpellings(sql: Sql, barcodes: string[]): Promise<string[]> {
  return readColumn(
    sql,
    'SELECT DISTINCT barcode FROM records WHERE barcode_folded IN (SELECT value FROM json_each(?))',
    [JSON.stringify(barcodes.map(fold))],
  );
}

const CANDIDATES_AT_ONCE = 100;

/** For each sign in a shape: its GLOB, and two characters between which all that it stands for lie. */
const SIGNS: Record<string, { glob: string; above: string; below: string }> = {
  [ANY_LETTER]: { glob: '[a-z]', above: '`', below: '{' },
  [ANY_DIGIT]: { glob: '[0-9]', above: '/', below: ':' },
  [SHORT_NUMBER]: { glob: '[0-9]*', above: '/', below: ':' },
};

/** GLOB cannot say "one or two digits", so it only finds candidates. */
export async function hasCountedShape(sql: Sql, code: string): Promise<boolean> {
  const shape = shapeOf(code);
  const parts = [...shape];
  const firstSign = parts.find((part) => SIGNS[part]);
  if (!firstSign) return (await selectSpellings(sql, [code])).length > 0;

  const start = shape.slice(0, shape.indexOf(firstSign));
  const { above, below } = SIGNS[firstSign]!;
  const glob = parts.map((part) => SIGNS[part]?.glob ?? part.replace(/[*?[]/, '[$&]')).join('');
  const longest = parts.length + parts.filter((part) => part === SHORT_NUMBER).length;
  for (let after: string | undefined = start + above; after !== undefined;) {
    const candidates: string[] = await readColumn(
      sql,
      `SELECT DISTINCT barcode_folded FROM records WHERE barcode_folded > ? AND barcode_folded < ?
       AND length(barcode_folded) <= ? AND +barcode_folded GLOB ?
       ORDER BY 1 LIMIT ${CANDIDATES_AT_ONCE}`,
      [after, start + below, longest, glob],
    );
    if (candidates.some((candidate) => shapeOf(candidate) === shape)) return true;
    after = candidates[CANDIDATES_AT_ONCE - 1];
  }
  return false;
}
