import { hasDigits, type Entry } from '@/core/counting/entry';
import { SCANNER, targetOf, textAfter } from '@/core/counting/layers';
import { editByPadKey, type PadKey } from '@/core/input/fieldText';
import type { Judged } from '@/core/input/judge';
import { hasSuffix, MACHINE_MS, WHOLE_PAUSE_MS, type Line } from '@/core/input/line';
import { createLineReader, type LineReader } from '@/core/input/lines';
import type { Watchable } from '@/core/store';

import type { Codes } from './codes';
import type { Loop, StepResult, Typing } from './loop';
import type { Sheet } from './sheet';
import type { Shelves } from './shelves';

/** The keys of the loop's one field, and of the keypad. */
export interface LoopKeys extends Pick<LineReader, 'edit' | 'add' | 'expectsSuffix'> {
  /** What the field shows, with the keys that have not been judged yet. */
  text: Watchable<string>;
  press(key: PadKey): void;
  /** A prompt's own field has just taken an Enter. The LF of a CR LF may land in this one. */
  notePromptEnter(): void;
}

interface Takers {
  sheet: Sheet;
  shelves: Shelves;
  codes: Codes;
  typeQuantity(open: Entry, typing: Typing): StepResult;
}

const mayBeTyped = ({ pace }: Line): boolean => (pace ?? Infinity) > MACHINE_MS;

/** Judges each line in a step of its own, and hands it to the layer in front. */
export function createLoopKeys(
  loop: Loop,
  { sheet, shelves, codes, typeQuantity }: Takers,
): { keys: LoopKeys; reader: LineReader } {
  const { layers, judge } = loop;
  const target = () => targetOf(layers.get());

  const reader = createLineReader(loop.clock, {
    textAfter: (edit) => (edit ? textAfter(layers.get(), edit) : target().text),
    tapWaits() {
      if (!judge.hasSeenScanner()) return 'never';
      // The start of a scan would spoil the digits that Done is about to save.
      return target().kind === 'tapped-quantity' ? 'for-silence' : 'briefly';
    },
    completesScan: judge.completesScan,
    take: (line) => loop.runStep(() => take(line)),
  });

  function type(typing: Typing): StepResult {
    const top = layers.get().at(-1);
    if (top?.name === 'quantity') return typeQuantity(top.open, typing);
    if (top?.name === 'type-barcode') return codes.typedInPrompt(typing);
    if (top?.name !== 'scan' && top?.name !== 'recent') return;
    if (!typing.tapped) return codes.typedOnScanner(top.name, typing, reader.isGathering);
    const typed = typing.text.slice(top.text.length);
    if (typed !== '') loop.warn({ kind: 'tapped-too-late', typed });
  }

  /** Takes back what the start of a scan did when it passed for a line of its own. */
  function takeBack({ line, wasTyping, target: before }: Judged): void {
    const open = loop.inFront('quantity')?.open;
    if (wasTyping) {
      if (open?.text.endsWith(line.typed)) sheet.update(open, { text: before.text });
    } else if (!shelves.takeBack() && open && !hasDigits(open)) sheet.drop(open);
  }

  function take(line: Line): StepResult {
    if (layers.get().length === 0) return;
    if (loop.inFront('location') || loop.inFront('move')) {
      if (line.typed !== '') loop.warn({ kind: 'not-counted', typed: line.typed });
      return;
    }
    const verdict = judge.verdictOn(line, target());
    switch (verdict.is) {
      case 'scan': {
        if (verdict.head) takeBack(verdict.head);
        if (loop.inFront('scan')?.text) loop.show(SCANNER);
        loop.isCameraPaused.set(true);
        const wasCut = verdict.head !== undefined && line.typed !== '';
        return codes.scanned(verdict.line.typed, { mayBeTyped: mayBeTyped(verdict.line), wasCut });
      }
      case 'typing': {
        const confirms = loop.inFront('quantity') ? line.ending === 'enter' : hasSuffix(line);
        if (line.to === line.from && !line.typed && !confirms) return;
        return type({ text: textAfter(layers.get(), line), confirms });
      }
      case 'rest-of-pull':
        if (mayBeTyped(line)) loop.vibrate('warning');
        if (!loop.notice.get()) loop.tell({ kind: 'rest-of-pull', typed: line.typed });
    }
  }

  function press(key: PadKey): StepResult {
    const text = textAfter(layers.get(), editByPadKey(target().text, key));
    return type({ text, tapped: true, confirms: key === 'enter' });
  }

  function subscribe(listener: () => void): () => void {
    const stops = [reader.subscribe(listener), layers.subscribe(listener)];
    return () => stops.forEach((stop) => stop());
  }

  let promptEnterAt = -Infinity;
  function add(characters: string, at: number): void {
    const isEcho = at - promptEnterAt <= WHOLE_PAUSE_MS && !reader.isGathering();
    if (characters !== '\r' || !isEcho) reader.add(characters, at);
  }

  const { edit, expectsSuffix } = reader;
  const keys: LoopKeys = {
    edit,
    add,
    expectsSuffix,
    text: { get: reader.text, subscribe },
    press: (key) => loop.runStep(() => press(key)),
    notePromptEnter: () => void (promptEnterAt = loop.clock.now()),
  };
  return { keys, reader };
}
