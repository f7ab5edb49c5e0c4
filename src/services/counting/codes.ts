import { checkTypedLabel, noteOn, type Label } from '@/core/barcode/label';
import { entriesIn, type Layer } from '@/core/counting/layers';
import type { Checked } from '@/core/problem';
import { printable } from '@/core/text';

import type { Loop, StepResult, Typing } from './loop';
import type { Sheet } from './sheet';
import type { Shelves } from './shelves';

/** A code typed by hand on the Scanner is given up after this long, once its keys have stopped. */
const ABANDONED_MS = 2400;

interface Doubts {
  /** Its keys came slowly enough to be a person's. */
  mayBeTyped: boolean;
  /** It came in two lines. */
  wasCut: boolean;
}

/** Where a code goes, be it from the camera, a scanner or a person. */
export interface Codes {
  seen(reading: Checked<Label>): Promise<void>;
  scanned(code: string, doubts: Doubts): Promise<void>;
  typedOnScanner(name: 'scan' | 'recent', typing: Typing, hasMoreKeys: () => boolean): StepResult;
  typedInPrompt(typing: Typing): void;
}

const isMistyped = (label: Label): boolean => noteOn(label) === 'check-digit';
/** Typed on the Scanner, this is the quantity of an item whose scan was missed. */
const isLikelyQuantity = ({ barcode }: Label): boolean => /^\d{1,2}$/.test(barcode);

export function createCodes(loop: Loop, sheet: Sheet, shelves: Shelves): Codes {
  function openTyped(label: Label): void {
    if (isLikelyQuantity(label)) loop.warn({ kind: 'scan-first' });
    else sheet.open(label, { warns: isMistyped(label) });
  }

  /** Beside a scanner it may be a shelf's label that stalled. That is not certain, so it warns. */
  async function enteredOnScanner(label: Label): Promise<void> {
    const { barcode } = label;
    const mayBeScan = loop.judge.hasSeenScanner() && !isLikelyQuantity(label);
    const isShelf = mayBeScan && shelves.mayBeLabel(barcode) && (await shelves.isLabel(barcode));
    if (loop.layers.get().length === 0) return;
    if (isShelf) shelves.goTo(label, true);
    else openTyped(label);
  }

  function abandonLater(layer: Layer<'scan' | 'recent'>, hasMoreKeys: () => boolean): void {
    loop.clock.after(ABANDONED_MS, () => {
      if (loop.inFront(layer.name) !== layer) return;
      if (hasMoreKeys()) return abandonLater(layer, hasMoreKeys);
      loop.show({ ...layer, text: '' });
      if (printable(layer.text) !== '') loop.warn({ kind: 'code-abandoned', typed: layer.text });
    });
  }

  function typedInPrompt({ text, confirms }: Typing): void {
    const label = checkTypedLabel(text);
    if (!confirms || !label.ok) {
      if (confirms) loop.vibrate('warning');
      const problem = !label.ok && (confirms || text !== '') ? label.problem : null;
      return loop.show({ name: 'type-barcode', text, problem });
    }
    loop.judge.startAfresh();
    loop.close('type-barcode');
    const edited = entriesIn(loop.layers.get()).at(-1);
    const warns = isMistyped(label.value);
    if (edited) sheet.redirect(edited, { label: label.value, badCode: null }, warns);
    else sheet.open(label.value, { warns });
  }

  return {
    typedInPrompt,
    async seen(reading) {
      if (!reading.ok) return loop.warn(reading.problem);
      const { barcode } = reading.value;
      const isShelf = shelves.mayBeLabel(barcode) && (await shelves.isLabel(barcode));
      if (!loop.inFront('scan')) return;
      if (isShelf) shelves.offer(reading.value);
      else sheet.open(reading.value);
    },
    async scanned(code, { mayBeTyped, wasCut }) {
      const reading = checkTypedLabel(code);
      if (!reading.ok) {
        if (loop.inFront('quantity')) return sheet.openRefused(code, reading.problem);
        if (loop.inFront('type-barcode')) return typedInPrompt({ text: code, confirms: true });
        return loop.warn(reading.problem);
      }
      loop.close('type-barcode');
      const label = reading.value;
      const isShelf = shelves.mayBeLabel(label.barcode) && (await shelves.isLabel(label.barcode));
      if (loop.layers.get().length === 0) return;
      if (isShelf) {
        // On the sheet, a quantity or the end of a stalled scan can pass for the number of a bin.
        shelves.goTo(label, wasCut || loop.inFront('quantity') !== undefined);
      } else if (wasCut) {
        sheet.open(label, { warns: true });
        loop.tell({ kind: 'scan-cut' });
      } else if (mayBeTyped) openTyped(label);
      else sheet.open(label);
    },
    typedOnScanner(name, { text, confirms }, hasMoreKeys) {
      const layer = { name, text: confirms ? '' : text };
      loop.show(layer);
      if (!confirms) return abandonLater(layer, hasMoreKeys);
      if (printable(text) === '') return;
      const label = checkTypedLabel(text);
      return label.ok ? enteredOnScanner(label.value) : loop.warn(label.problem);
    },
  };
}
