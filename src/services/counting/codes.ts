import { isValidGtin } from '@/core/barcode/gtin';
import { checkTypedLabel, noteOn, type Label } from '@/core/barcode/label';
import { hasDigits } from '@/core/counting/entry';
import { entriesIn, type Layer } from '@/core/counting/layers';
import type { Checked } from '@/core/problem';
import { sameLocation } from '@/core/records/location';
import { attempt } from '@/core/storage/storageError';
import { printable } from '@/core/text';

import type { Loop, Typing } from './loop';
import type { Places } from './places';
import type { Sheet } from './sheet';

/** A code typed by hand on the Scanner is given up after this long, once its keys have stopped. */
const ABANDONED_MS = 2400;

/** Where a code goes, be it from the camera, a scanner or a person. */
export interface Codes {
  /** Takes back the change of location that a code has just made, and opens it as an item. */
  countShelfLabel(): void;
  /** `mayBeTyped` is for keys that came slowly enough to be a person's. */
  scanned(reading: Checked<Label>, mayBeTyped?: boolean): unknown;
  typedOnScanner(layer: Layer<'scan' | 'recent'>, typing: Typing): void;
  typedInPrompt(layer: Layer<'type-barcode'>, typing: Typing): void;
}

const isMistyped = (label: Label): boolean => noteOn(label) === 'check-digit';

export function createCodes(loop: Loop, sheet: Sheet, places: Places): Codes {
  async function takeAsPlace(label: Label): Promise<void> {
    const counted = await attempt(() => loop.repository.spellings(label.barcode));
    if (loop.layers.get().length === 0) return;
    if (!counted.ok || counted.value.includes(label.barcode)) return sheet.open(label);

    // A second pull of the trigger must not hide where the Counter was.
    const told = loop.notice.get();
    const isRepeat = told?.kind === 'new-place' && sameLocation(places.current(), label.barcode);
    loop.tell({ kind: 'new-place', label, before: isRepeat ? told.before : places.current() });
    places.makeCurrent(label.barcode);
    loop.close('type-barcode');
    // Digits that have been entered stay with their own item and location.
    const open = loop.inFront('quantity')?.open;
    if (open && !hasDigits(open) && !open.corrects)
      sheet.redirect(open, { location: places.current() });
    loop.vibrate('changed');
  }

  function abandonLater(layer: Layer<'scan' | 'recent'>): void {
    loop.clock.after(ABANDONED_MS, () => {
      if (!loop.layers.get().includes(layer)) return;
      if (loop.reader.isGathering()) return abandonLater(layer);
      loop.layers.set(loop.layers.get().map((l) => (l === layer ? { ...layer, text: '' } : l)));
      if (printable(layer.text) !== '') loop.warn({ kind: 'code-abandoned', typed: layer.text });
    });
  }

  return {
    countShelfLabel() {
      const taken = loop.notice.get();
      if (taken?.kind !== 'new-place') return;
      places.makeCurrent(taken.before);
      sheet.open(taken.label);
    },
    scanned(reading, mayBeTyped = false) {
      if (!reading.ok) return loop.warn(reading.problem);
      const label = reading.value;
      if (!isValidGtin(label.barcode) && places.isKnown(label.barcode)) return takeAsPlace(label);
      sheet.open(label, { warns: mayBeTyped && isMistyped(label) });
    },
    typedOnScanner({ name, text: before }, { applyTo, confirms }) {
      const text = applyTo(before);
      const layer = { name, text: confirms ? '' : text };
      loop.show(layer);
      if (!confirms) return abandonLater(layer);
      if (printable(text) === '') return;
      const label = checkTypedLabel(text);
      if (label.ok) sheet.open(label.value, { warns: isMistyped(label.value) });
      else loop.warn(label.problem);
    },
    typedInPrompt(layer, { applyTo, confirms }) {
      const text = applyTo(layer.text);
      const label = checkTypedLabel(text);
      if (!confirms || !label.ok) {
        if (confirms) loop.vibrate('warning');
        const problem = !label.ok && (confirms || text !== '') ? label.problem : null;
        return loop.show({ ...layer, text, problem });
      }
      loop.judge.startAfresh();
      loop.close('type-barcode');
      const edited = entriesIn(loop.layers.get()).at(-1);
      const warns = isMistyped(label.value);
      if (edited) sheet.redirect(edited, { label: label.value }, warns);
      else sheet.open(label.value, { warns });
    },
  };
}
