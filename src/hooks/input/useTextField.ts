import { useEffect, useEffectEvent, useState } from 'react';

import { applyEdit } from '@/core/input/fieldText';
import { hasSuffix, type Line } from '@/core/input/lines';
import { createStore } from '@/core/store';
import { printable } from '@/core/text';
import { useStocktake } from '@/providers/StocktakeProvider';
import type { FieldBinding } from '@/ui/components/Field';
import { useWatchable } from '@/ui/useWatchable';

import { useKeyField } from './useKeyField';

interface TextFieldOptions {
  initial?: string;
  focus: 'free' | 'held-with-keyboard';
  /** With this, a scan leaves the text as it was. Without it, a scan replaces the text. */
  onRefusedScan?(code: string): void;
  /** Enter, or the suffix of a scan. */
  onSubmit(by: 'person' | 'scan'): void;
}

export interface TextField {
  binding: FieldBinding;
  /** Leaves out keys that may yet turn out to be a scan, so that those draw only the field. */
  text: string;
}

/** A field outside the count loop, which keeps its own text. */
export function useTextField({
  initial = '',
  focus,
  onRefusedScan,
  onSubmit,
}: TextFieldOptions): TextField {
  const { judge, session } = useStocktake();
  const [text] = useState(() => createStore(initial));
  const [lines] = useState(() => createStore<Line | null>(null));

  const take = useEffectEvent((line: Line) => {
    const verdict = judge.verdictOn(line, { kind: 'field', text: text.get() });
    if (verdict.is === 'typing') {
      text.set(applyEdit(text.get(), line));
      judge.startAfresh();
      if (line.ending === 'enter') onSubmit('person');
    } else if (verdict.is === 'scan' && onRefusedScan) {
      onRefusedScan(printable(verdict.code));
    } else if (verdict.is === 'scan') {
      text.set(verdict.code);
      if (hasSuffix(line)) onSubmit('scan');
    }
  });
  useEffect(() => lines.subscribe(() => take(lines.get()!)), [lines]);

  const mayBeScan = (typed: string): boolean => typed.length > 1 || session.keys.hasScanner.get();
  const owner = { text, take: lines.set, needsWholeLine: onRefusedScan && mayBeScan };
  return { binding: useKeyField(owner, focus), text: useWatchable(text) };
}
