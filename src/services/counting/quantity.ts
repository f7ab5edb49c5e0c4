import { hasDigits, refused, type Entry } from '@/core/counting/entry';
import { entriesIn, SCANNER } from '@/core/counting/layers';
import { checkQuantity } from '@/core/records/quantity';

import type { Loop, Typing } from './loop';
import type { Places } from './places';
import type { ProgressTracker } from './progress';
import type { Sheet } from './sheet';

/** What a person's keys do on the sheet: they edit the open item's quantity, and Done saves. */
export function createQuantityTyping(
  loop: Loop,
  sheet: Sheet,
  places: Places,
  progress: ProgressTracker,
): (open: Entry, typing: Typing) => unknown {
  /** Gives null once it is saved, and otherwise what to show on the entry. */
  async function save(entry: Entry): Promise<Partial<Entry> | null> {
    const { label, location, corrects } = entry;
    const quantity = checkQuantity(entry.text);
    if (!quantity.ok) return refused(entry, quantity.problem);
    if (entry.lookup.status !== 'answered') return {};

    const count = { ...label, location, quantity: quantity.value };
    const saved = await loop.write(() => loop.repository.upsert(count, corrects?.id));
    if (!saved.ok) return { refusal: { kind: 'save-failed', error: saved.error } };
    if (corrects) await loop.write(() => places.follow(corrects, location));
    progress.note(saved.value, 'saved');
    return null;
  }

  /** Saves the waiting items in order, and then the open one if it has digits. */
  async function confirm(): Promise<void> {
    await loop.write(sheet.lookedUp);
    const all = entriesIn(loop.layers.get());
    for (const entry of all.some(hasDigits) ? all.filter(hasDigits) : all.slice(-1)) {
      const setback = await save(entry);
      if (setback) {
        loop.vibrate('warning');
        sheet.update(entry, setback);
        return sheet.bringToFront(entry);
      }
      sheet.drop(entry);
    }
    if (loop.inFront('recent')) loop.show(SCANNER);
    if (loop.inFront('scan')) loop.judge.startAfresh();
  }

  return (open, { applyTo, tapped, confirms }) => {
    const text = applyTo(open.text);
    // The Counter had confirmed that quantity, so further digits were meant for another item.
    const joinsUnsaved = open.refusal?.kind === 'save-failed' && text.length > open.text.length;
    if (joinsUnsaved) return loop.vibrate('warning');
    if (text !== open.text) sheet.update(open, { text, tapped, refusal: null });
    if (confirms) return confirm();
  };
}
