import type { Label } from '@/core/barcode/label';
import { hasDigits } from '@/core/counting/entry';
import { entriesIn } from '@/core/counting/layers';
import { sameLocation } from '@/core/records/location';
import { isShelfLabel, mayBeShelfLabel } from '@/core/records/shelf';
import { attempt } from '@/core/storage/storageError';

import type { Loop } from './loop';
import type { Places } from './places';
import type { Sheet } from './sheet';

/** What a shelf's label does. */
export interface Shelves {
  /** False for ordinary stock, which need not wait for `isLabel`. */
  mayBeLabel(code: string): boolean;
  isLabel(code: string): Promise<boolean>;
  offer(label: Label): void;
  goTo(label: Label, warns?: boolean): void;
  /** Takes back what the label in the notice did, and gives that label. */
  takeBack(): Label | undefined;
}

export function createShelves(loop: Loop, sheet: Sheet, places: Places): Shelves {
  const { repository } = loop;

  /** Digits that have been entered stay with their own item and location. */
  function settleSheet(): void {
    const last = loop.inFront('quantity')?.open;
    if (last && (last.badCode || (last.corrects && !hasDigits(last)))) sheet.drop(last);
    const open = loop.inFront('quantity')?.open;
    if (open && hasDigits(open)) sheet.update(open, { interrupted: true });
    else if (open) sheet.redirect(open, { location: places.current() });
  }

  return {
    mayBeLabel: (code) => mayBeShelfLabel(code, places.known()),
    async isLabel(code) {
      const read = await attempt(() =>
        Promise.all([repository.spellings(code), repository.hasCountedShape(code)]),
      );
      if (!read.ok) return false;
      const [spellings, shape] = read.value;
      const items = [...spellings, ...entriesIn(loop.layers.get()).map((e) => e.label.barcode)];
      return isShelfLabel(code, places.known(), { code: items.includes(code), shape });
    },
    offer(label) {
      if (!sameLocation(label.barcode, places.current())) loop.tell({ kind: 'shelf-seen', label });
    },
    goTo(label, warns) {
      // A second pull of the trigger must not hide where the Counter was.
      const told = loop.notice.get();
      const isRepeat = told?.kind === 'new-place' && sameLocation(places.current(), label.barcode);
      loop.tell({ kind: 'new-place', label, before: isRepeat ? told.before : places.current() });
      places.makeCurrent(label.barcode);
      settleSheet();
      loop.vibrate(warns ? 'warning' : 'changed');
    },
    takeBack() {
      const told = loop.notice.get();
      if (told?.kind !== 'new-place' && told?.kind !== 'shelf-seen') return undefined;
      if (told.kind === 'new-place') places.makeCurrent(told.before);
      loop.tell(null);
      return told.label;
    },
  };
}
