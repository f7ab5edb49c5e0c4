import { useCallback, useLayoutEffect, useRef, useState } from 'react';

import { applyRun, isScan, type KeyRun } from '@/core/input/keys';
import { createStore } from '@/core/store';
import { printable } from '@/core/text';
import { useStoreValue } from '@/hooks/data/useStoreValue';
import type { FieldBinding } from '@/ui/components/Field';

import { useKeyField } from './useKeyField';

interface TextFieldOptions {
  initial?: string;
  focus: 'held' | 'free';
  /** With this, a scan leaves the text as it was. Without it, a scan replaces the text. */
  onRefusedScan?(code: string): void;
  /** Enter, the end of a scan, or a button that taps 'enter'. */
  onSubmit?(text: string, by: 'person' | 'scan'): void;
}

export interface TextField {
  binding: FieldBinding;
  /** Leaves out keys that may yet turn out to be a scan, so that those draw only the field. */
  text: string;
  /** The same, without waiting for a render. */
  read(): string;
}

/** A key field that keeps its own text. */
export function useTextField(options: TextFieldOptions): TextField {
  const [value] = useState(() => createStore(options.initial ?? ''));
  const latest = useRef(options);
  useLayoutEffect(() => void (latest.current = options));

  const receiver = useCallback(
    (run: KeyRun) => {
      const { onRefusedScan, onSubmit } = latest.current;
      const scanned = isScan(run, 'field');
      if (run.isRestOfScan) return;
      if (scanned && onRefusedScan) return onRefusedScan(printable(run.text));
      value.set(scanned ? run.text : applyRun(value.get(), run));
      if (scanned || run.ending === 'enter') onSubmit?.(value.get(), scanned ? 'scan' : 'person');
    },
    [value],
  );
  const binding = useKeyField(value, receiver, options.focus);

  return {
    binding,
    text: useStoreValue(value, (text) => text),
    read: value.get,
  };
}
