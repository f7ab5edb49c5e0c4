import { hasDigits, refused, type Entry } from '@/core/counting/entry';
import { entriesIn, SCANNER } from '@/core/counting/layers';
import { checkQuantity } from '@/core/records/quantity';

import type { Loop, StepResult, Typing } from './loop';
import type { Places } from './places';
import type { ProgressTracker } from './progress';
import type { Sheet } from './sheet';

/** What a person's keys do on the sheet: they edit the open item's quantity, and Done saves. */
export function createQuantityTyping(
  loop: Loop,
  sheet: Sheet,
  places: Places,
  progress: ProgressTracker,
): (open: Entry, typing: Typing) => StepResult {
  const entries = (): Entry[] => entriesIn(loop.layers.get());

  /** Gives null once it is saved, and otherwise what to show on the entry. */
  async function save(entry: Entry): Promise<Partial<Entry> | null> {
    const { label, location, corrects } = entry;
    if (entry.badCode) return {};
    const quantity = checkQuantity(entry.text);
    if (!quantity.ok) return refused(entry, quantity.problem);
    if (entry.lookup.status !== 'answered') return {};

    const count = { ...label, location, quantity: quantity.value };
    const saved = await loop.write(() => loop.repository.upsert(count, corrects?.id));
    if (!saved.ok) return { refusal: { kind: 'save-failed', error: saved.error } };
    progress.note(saved.value, 'saved');
    return null;
  }

  /** Saves the waiting items in order, and then the open one if it has digits. */
  async function confirm(): Promise<void> {
    if (entries().some(({ lookup }) => lookup.status === 'pending'))
      await loop.write(sheet.lookedUp);
    const filled = entries().filter((entry) => hasDigits(entry) || entry.badCode);
    for (const entry of filled.length > 0 ? filled : entries()) {
      const setback = await save(entry);
      if (setback) {
        loop.vibrate('warning');
        sheet.update(entry, setback);
        return sheet.bringToFront(entry);
      }
      if (entries().length === 1) loop.show(SCANNER);
      else sheet.drop(entry);
      if (entry.corrects) await places.follow(entry.corrects, entry.location);
    }
    if (loop.inFront('scan')) loop.judge.startAfresh();
  }

  return (open, { text, tapped = false, confirms }) => {
    // The Counter had confirmed that quantity, so further digits were meant for another item.
    const joinsUnsaved = open.refusal?.kind === 'save-failed' && text.length > open.text.length;
    if (joinsUnsaved && !open.interrupted) return loop.vibrate('warning');
    const isEdit = text !== open.text || !confirms;
    if (isEdit) sheet.update(open, { text, tapped, interrupted: false, refusal: null });
    if (confirms) return confirm();
  };
}
