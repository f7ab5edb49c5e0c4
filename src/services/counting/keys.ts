import { checkTypedLabel } from '@/core/barcode/label';
import type { Entry } from '@/core/counting/entry';
import { targetOf } from '@/core/counting/layers';
import { applyEdit, applyPadKey, type PadKey } from '@/core/input/fieldText';
import { hasSuffix, type KeyOwner, type Line } from '@/core/input/lines';
import { MACHINE_MS } from '@/core/input/scanOrTyping';
import { createStore, partOf, type Watchable } from '@/core/store';

import type { Codes } from './codes';
import type { LocationPrompt } from './locationPrompt';
import type { Loop, Typing } from './loop';
import type { Sheet } from './sheet';

/** Every key of the count loop, from any of its fields or from the keypad. */
export interface LoopKeys extends KeyOwner {
  press(key: PadKey): void;
  /** Whether a hardware scanner has been used since the app started. */
  hasScanner: Watchable<boolean>;
}

interface Takers {
  sheet: Sheet;
  codes: Codes;
  prompt: LocationPrompt;
  typeQuantity(open: Entry, typing: Typing): unknown;
}

/** Judges each line when its turn comes, and hands it to the layer in front. */
export function createLoopKeys(
  loop: Loop,
  { sheet, codes, prompt, typeQuantity }: Takers,
): LoopKeys {
  const { layers } = loop;
  const hasScanner = createStore(false);

  function type(typing: Typing): unknown {
    const top = layers.get().at(-1);
    switch (top?.name) {
      case 'quantity':
        return typeQuantity(top.open, typing);
      case 'type-barcode':
        return codes.typedInPrompt(top, typing);
      case 'location':
        return prompt.typed(top, typing);
      case 'scan':
      case 'recent': {
        if (!typing.tapped) return codes.typedOnScanner(top, typing);
        const typed = typing.applyTo('');
        return typed !== '' && loop.warn({ kind: 'tapped-too-late', typed });
      }
    }
  }

  function scan(code: string, line: Line): unknown {
    const top = layers.get().at(-1);
    const reading = checkTypedLabel(code);
    hasScanner.set(true);
    switch (top?.name) {
      case undefined:
        return loop.warn({ kind: 'not-started' });
      case 'move':
        return loop.warn({ kind: 'scan-ignored', typed: code });
      case 'location':
        return prompt.scanned(top, reading.ok ? reading.value.barcode : code, hasSuffix(line));
      case 'type-barcode':
        if (!reading.ok) return type({ applyTo: () => code, tapped: false, confirms: true });
        if (hasSuffix(line)) loop.judge.startAfresh();
        loop.close('type-barcode');
    }
    return codes.scanned(reading, mayBeTyped(line));
  }

  function take(line: Line): unknown {
    const verdict = loop.judge.verdictOn(line, targetOf(layers.get()));
    switch (verdict.is) {
      case 'scan':
        return scan(verdict.code, line);
      case 'typing': {
        const takesCode = targetOf(layers.get()).kind === 'scanner' || loop.inFront('type-barcode');
        const confirms = takesCode ? hasSuffix(line) : line.ending === 'enter';
        return type({ applyTo: (text) => applyEdit(text, line), tapped: false, confirms });
      }
      case 'rest-of-pull':
        if (mayBeTyped(line)) loop.vibrate('warning');
        return loop.notice.get() ?? loop.tell({ kind: 'rest-of-pull', typed: line.typed });
      case 'tail': {
        const open = loop.inFront('quantity')?.open;
        if (open?.label.barcode === verdict.head) sheet.drop(open);
        return loop.warn({ kind: 'scan-cut' });
      }
      case 'late-suffix':
        return;
    }
  }

  return {
    text: partOf(layers, (all) => targetOf(all).text),
    hasScanner,
    needsWholeLine: () => targetOf(layers.get()).kind === 'tapped-quantity',
    typingReplacesText: () => loop.inFront('location')?.problem?.kind === 'location-is-code',
    take: (line) => loop.inTurn(() => take(line)),
    press: (key) =>
      loop.inTurn(() =>
        type({
          applyTo: (text) => applyPadKey(text, key),
          tapped: true,
          confirms: key === 'enter',
        }),
      ),
  };
}

const mayBeTyped = ({ pace }: Line): boolean => (pace ?? Infinity) > MACHINE_MS;
