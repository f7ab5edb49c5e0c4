import { lookalikeAmong, possibleLookalikes } from '@/core/barcode/lookalike';
import type { Entry, Lookup } from '@/core/counting/entry';
import { sameLocation } from '@/core/records/location';
import type { CountRepository } from '@/repositories/countRepository';

/** What saving an entry would overwrite or give back, and what it may be a second spelling of. */
export async function lookUp(repository: CountRepository, entry: Entry): Promise<Lookup> {
  const { label, location, corrects } = entry;
  const alike = possibleLookalikes(label.barcode).map(({ barcode }) => barcode);
  const isMoving = corrects && !sameLocation(corrects.shown.location, location);
  try {
    const [records, counted, [move]] = await Promise.all([
      repository.find(label.barcode, location),
      repository.spellings(...alike),
      isMoving ? repository.planMove([corrects], location) : [],
    ]);
    const lookalike = records.length === 0 ? lookalikeAmong(counted, label.barcode) : null;
    return { status: 'answered', records, lookalike, givesBack: move?.givesBack ?? null };
  } catch {
    return { status: 'failed' };
  }
}
