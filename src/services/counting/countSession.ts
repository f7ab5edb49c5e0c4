import type { Label } from '@/core/barcode/label';
import type { Entry } from '@/core/counting/entry';
import { SCANNER, type Layer, type LayerName } from '@/core/counting/layers';
import type { Caption, Progress } from '@/core/counting/notice';
import type { LabelPicker } from '@/core/labelPicker';
import type { RecentCount } from '@/core/records/journal';
import { createStore, type Store, type Watchable } from '@/core/store';

import { attachCamera } from './camera';
import { watchCaption } from './caption';
import { createCodes } from './codes';
import { createLoopKeys, type LoopKeys } from './keys';
import { createLocationPrompt } from './locationPrompt';
import { createLoop, type Loop, type LoopParts } from './loop';
import { createMending } from './mending';
import { createPlaces } from './places';
import { trackProgress } from './progress';
import { createQuantityTyping } from './quantity';
import { createSheet } from './sheet';

/** The count loop, free of any screen. A call that does not fit the layer in front does nothing. */
export interface CountSession extends Pick<Loop, 'notice' | 'writing' | 'vibrate'> {
  layers: Watchable<Layer[]>;
  progress: Watchable<Progress>;
  caption: Watchable<Caption>;
  keys: LoopKeys;
  camera: Pick<LabelPicker, 'see' | 'hint'>;
  /** Whether Type Barcode uses the system's keyboard, for as long as the loop is open. */
  typesLetters: Store<boolean>;

  enter(first: 'location' | 'scan'): void;
  leave(): void;
  /** Closes the layer in front, or drops the open item. With a name, only if that layer is in front. */
  back(from?: LayerName): void;

  /** A label that the camera would not open by itself. */
  openLabel(label: Label): void;
  countShelfLabel(): void;
  /** From the sheet, it starts with the open item's barcode. */
  openTyping(): void;
  /** A tap on Cancel can wait for a scan to end, so it names the item that it was meant for. */
  cancel(entry: Entry): void;
  /** Looks the open item up again, as another barcode if one is given. */
  lookUpAgain(barcode?: string): void;
  openLocation(): void;
  chooseLocation(name: string): void;
  /** Continue, in a prompt. */
  submit(): void;

  openRecent(): void;
  countAgain(count: RecentCount): void;
  undo(count: RecentCount): void;
  redo(count: RecentCount): void;
  openMove(counts: RecentCount[]): void;
  move(): void;
}

export function createCountSession(parts: LoopParts): CountSession {
  const loop = createLoop(parts);
  const progress = trackProgress(loop);
  const places = createPlaces(loop, progress);
  const sheet = createSheet(loop);
  const codes = createCodes(loop, sheet, places);
  const prompt = createLocationPrompt(loop, sheet, places);
  const mending = createMending(loop, places, progress);
  const typeQuantity = createQuantityTyping(loop, sheet, places, progress);
  const keys = createLoopKeys(loop, { sheet, codes, prompt, typeQuantity });
  const typesLetters = createStore(false);
  const openEntry = (): Entry | undefined => loop.inFront('quantity')?.open;

  /** A button's action. It takes its turn, needs one of some layers in front, and is off during a write. */
  function on<Args extends unknown[]>(
    names: LayerName[] | 'any',
    action: (...args: Args) => unknown,
  ) {
    return (...args: Args): void => {
      if (loop.writing.get() !== 'no') return;
      loop.inTurn(() => (names === 'any' || names.some(loop.inFront)) && action(...args));
    };
  }

  return {
    layers: loop.layers,
    notice: loop.notice,
    writing: loop.writing,
    vibrate: loop.vibrate,
    caption: watchCaption(loop, keys),
    camera: attachCamera(loop, on(['scan'], codes.scanned)),
    progress,
    keys,
    typesLetters,

    enter(first) {
      loop.tell(null);
      void progress.restart();
      void places.restart();
      if (first === 'location') prompt.open();
      else loop.show(SCANNER);
    },
    leave() {
      loop.layers.set([]);
      typesLetters.set(false);
    },
    back: on('any', (from?: LayerName) => {
      const top = loop.layers.get().slice(1).at(-1);
      if (!top || top.name !== (from ?? top.name)) return;
      if (top.name === 'quantity') sheet.drop(top.open);
      else loop.close(top.name);
    }),

    openLabel: on(['scan'], (label: Label) => codes.scanned({ ok: true, value: label })),
    countShelfLabel: on(['scan', 'quantity'], codes.countShelfLabel),
    openTyping: on(['scan', 'quantity'], () => {
      loop.tell(null);
      loop.show({ name: 'type-barcode', text: openEntry()?.label.barcode ?? '', problem: null });
    }),
    cancel: on(['quantity'], sheet.drop),
    lookUpAgain: on(['quantity'], (barcode?: string) => {
      const open = openEntry();
      if (open)
        sheet.redirect(open, { label: { ...open.label, barcode: barcode ?? open.label.barcode } });
    }),
    openLocation: on(['scan', 'quantity'], () => prompt.open()),
    chooseLocation: on(['location'], prompt.choose),
    submit: on(['location', 'type-barcode'], () => keys.press('enter')),

    openRecent: on(['scan'], () => {
      loop.tell(null);
      loop.show({ name: 'recent', text: '' });
    }),
    countAgain: on(['scan', 'recent'], (count: RecentCount) =>
      sheet.open({ barcode: count.barcode, format: count.format }, { corrects: count }),
    ),
    undo: on(['scan', 'recent'], mending.undo),
    redo: on(['scan', 'recent'], mending.redo),
    openMove: on(['recent'], prompt.open),
    move: on(['move'], mending.move),
  };
}
