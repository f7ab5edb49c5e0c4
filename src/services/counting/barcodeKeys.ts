import { checkTypedLabel, type Label } from '@/core/barcode/label';
import type { Phase } from '@/core/counting/phase';
import { ABANDONED_MS, applyRun, isScan, type KeyRun } from '@/core/input/keys';
import { createStore, type Watchable } from '@/core/store';
import { printable } from '@/core/text';

import type { SessionParts } from './parts';

/** Keys that spell a barcode: on the Scanner itself, or in Type Barcode. */
export interface BarcodeKeys {
  /** What a person has typed on the Scanner so far. */
  partialCode: Watchable<string>;
  onScanner(run: KeyRun): void;
  inPrompt(typing: Extract<Phase, { name: 'typing' }>, run: KeyRun): void;
}

export function createBarcodeKeys(
  { phase, clock, tell, warn, vibrate }: SessionParts,
  open: (label: Label, opening?: { typed: string }) => void,
): BarcodeKeys {
  const partialCode = createStore('');
  let cancelExpiry: (() => void) | undefined;

  function setPartialCode(typed: string): void {
    cancelExpiry?.();
    partialCode.set(typed);
    if (typed === '') return;
    cancelExpiry = clock.after(ABANDONED_MS, () => {
      partialCode.set('');
      if (printable(typed) !== '') tell({ kind: 'code-abandoned', typed });
    });
  }
  phase.subscribe(() => setPartialCode(''));

  return {
    partialCode,
    onScanner(run) {
      if (run.isRestOfScan) return;
      if (run.source === 'keypad') {
        if (run.added) warn({ kind: 'tapped-too-late', typed: run.added });
        return;
      }
      const scanned = isScan(run, 'scanner');
      const code = scanned ? run.text : applyRun(partialCode.get(), run);
      const isWhole = scanned || run.ending !== null;
      setPartialCode(isWhole ? '' : code);
      if (!isWhole || printable(code) === '') return;
      const label = checkTypedLabel(code);
      if (label.ok) open(label.value);
      else warn(label.problem);
    },
    inPrompt(typing, run) {
      if (run.isRestOfScan) return;
      const scanned = isScan(run, 'field');
      const text = scanned ? run.text : applyRun(typing.text, run);
      const label = checkTypedLabel(text);
      const isWhole = scanned || run.ending === 'enter';
      if (isWhole && label.ok) return open(label.value, { typed: typing.quantity });
      if (isWhole) vibrate('warning');
      phase.set({
        ...typing,
        text,
        problem: !label.ok && (isWhole || text !== '') ? label.problem : null,
      });
    },
  };
}
