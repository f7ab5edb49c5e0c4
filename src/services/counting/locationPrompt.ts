import { withoutScannerMarks } from '@/core/barcode/label';
import { entriesIn, SCANNER } from '@/core/counting/layers';
import type { Problem } from '@/core/problem';
import type { RecentCount } from '@/core/records/journal';
import { checkLocation, sameLocation, type Location } from '@/core/records/location';
import { doubtAboutLocation } from '@/core/records/shelf';
import { attempt } from '@/core/storage/storageError';
import { printable } from '@/core/text';

import type { Loop, StepResult } from './loop';
import type { Places } from './places';
import type { Sheet } from './sheet';

/** Asks where to count, where the open item lies, or where some counts belong. */
export interface LocationPrompt {
  open(from: Location, moving?: RecentCount[]): void;
  /** Takes a name, unless it may be the barcode of an item. */
  submit(text: string, by: 'enter' | 'continue'): Promise<void>;
  /** Takes a name with no further question. */
  choose(name: string): StepResult;
}

export function createLocationPrompt(loop: Loop, sheet: Sheet, places: Places): LocationPrompt {
  const { repository } = loop;

  function refuse(name: string, problem: Problem): void {
    const prompt = loop.inFront('location');
    if (!prompt) return;
    loop.vibrate('warning');
    loop.show({ ...prompt, refusal: { name, problem } });
  }

  async function planMove(moving: RecentCount[], to: Location): Promise<void> {
    if (moving.some(({ shown }) => sameLocation(shown.location, to))) {
      return refuse(to ?? '', { kind: 'location-unchanged' });
    }
    const moves = await loop.write(() => repository.planMove(moving, to));
    if (!moves.ok) return loop.warn({ kind: 'move-failed', error: moves.error });
    if (!loop.inFront('location')) return;
    loop.close('location');
    loop.show({ name: 'move', moves: moves.value, to });
  }

  function choose(name: string): StepResult {
    const prompt = loop.inFront('location');
    if (!prompt) return;
    const checked = checkLocation(name);
    if (!checked.ok) return refuse(name, checked.problem);
    const location = checked.value;
    if (prompt.moving.length > 0) return planMove(prompt.moving, location);

    const beneath = loop.layers.get().slice(0, -1);
    const open = entriesIn(beneath).at(-1);
    // A count that is being corrected moves only with Done.
    if (!open?.corrects) places.makeCurrent(location);
    loop.layers.set(beneath.length > 0 ? beneath : [SCANNER]);
    if (!open) return;
    const isShelfLabel = !open.corrects && sameLocation(open.label.barcode, location);
    if (isShelfLabel) sheet.drop(open);
    else sheet.redirect(open, { location });
  }

  return {
    choose,
    open(from, moving = []) {
      loop.tell(null);
      loop.show({ name: 'location', from, refusal: null, moving });
    },
    async submit(text, by) {
      const checked = checkLocation(withoutScannerMarks(text.trim()));
      if (!checked.ok || checked.value === null) return choose(printable(text));
      const name = checked.value;
      const doubt = doubtAboutLocation(name, by, places.known());
      if (doubt) return refuse(name, doubt);
      const items = await attempt(() => repository.spellings(name));
      const isItem = items.ok && items.value.includes(name);
      return isItem ? refuse(name, { kind: 'location-is-code', typed: name }) : choose(name);
    },
  };
}
