import type { Caption } from '@/core/counting/notice';
import type { LineReader } from '@/core/input/lines';
import { createStore, type Watchable } from '@/core/store';

import type { Loop } from './loop';

/** A typed key shows after this long, so that a scanner's keys are not drawn one by one. */
const ECHO_MS = 40;

/** What the Scanner has to say: the code that is being typed, or else the notice. */
export function watchCaption(loop: Loop, reader: LineReader): Watchable<Caption> {
  const caption = createStore<Caption>(null);
  let cancelEcho: (() => void) | undefined;

  function update(): void {
    caption.set(loop.inFront('scan') ? reader.text() || loop.notice.get() : null);
  }
  loop.layers.subscribe(update);
  loop.notice.subscribe(update);
  reader.subscribe(() => {
    cancelEcho?.();
    cancelEcho = loop.clock.after(ECHO_MS, update);
  });
  return caption;
}
