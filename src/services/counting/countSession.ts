import type { Label } from '@/core/barcode/label';
import type { Entry } from '@/core/counting/entry';
import { SCANNER, type Layer, type LayerName } from '@/core/counting/layers';
import type { Caption } from '@/core/counting/notice';
import type { Progress } from '@/core/counting/progress';
import { createTapGate, type TapGate } from '@/core/input/taps';
import type { LabelPicker } from '@/core/labelPicker';
import type { RecentCount } from '@/core/records/journal';
import type { Location } from '@/core/records/location';
import { createStore, type Watchable } from '@/core/store';

import { attachCamera } from './camera';
import { watchCaption } from './caption';
import { createCodes } from './codes';
import { createLoopKeys, type LoopKeys } from './keys';
import { createLocationPrompt } from './locationPrompt';
import { createLoop, type Loop, type LoopParts, type StepResult } from './loop';
import { createMending } from './mending';
import { createPlaces } from './places';
import { trackProgress } from './progress';
import { createQuantityTyping } from './quantity';
import { createSheet } from './sheet';
import { createShelves } from './shelves';

/** The count loop, free of any screen. A call that does not fit the layer in front does nothing. */
export interface CountSession extends Pick<Loop, 'notice' | 'writing' | 'vibrate'> {
  layers: Watchable<Layer[]>;
  progress: Watchable<Progress>;
  caption: Watchable<Caption>;
  keys: LoopKeys;
  tapGate: TapGate;
  camera: Pick<LabelPicker, 'see' | 'hint'>;
  /** A hardware scanner is in use, so what the camera sees was not aimed at. */
  isCameraPaused: Watchable<boolean>;
  /** Whether Type Barcode uses the system's keyboard, for as long as the loop is open. */
  typesLetters: Watchable<boolean>;

  /** The name that the prompt starts with when the loop is next entered. */
  proposeLocation(name: Location): void;
  enter(first: 'location' | 'scan'): void;
  leave(): void;
  /** Closes the layer in front, or drops the open item. With a name, only if that layer is in front. */
  back(from?: LayerName): void;

  resumeCamera(): void;
  /** A label that the camera would not open by itself. */
  openLabel(label: Label): void;
  /** Takes the offer of the shelf that the camera saw. */
  goToShelf(): void;
  /** Opens the label in the notice as an item after all. */
  countShelfLabel(): void;
  warnNoItem(): void;
  /** From the sheet, it starts with the open item's barcode. */
  openTyping(): void;
  showLetters(): void;
  showKeypad(text: string): void;
  submitBarcode(text: string): void;
  /** A tap on Cancel can wait for a scan to end, so it names the item that it was meant for. */
  cancel(entry: Entry): void;
  /** Looks the open item up again, as another barcode if one is given. */
  lookUpAgain(barcode?: string): void;
  openLocation(): void;
  submitLocation(text: string, by: 'enter' | 'continue'): void;
  chooseLocation(name: string): void;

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
  const shelves = createShelves(loop, sheet, places);
  const codes = createCodes(loop, sheet, shelves);
  const prompt = createLocationPrompt(loop, sheet, places);
  const mending = createMending(loop, places, progress);
  const typeQuantity = createQuantityTyping(loop, sheet, places, progress);
  const { keys, reader } = createLoopKeys(loop, { sheet, shelves, codes, typeQuantity });
  const typesLetters = createStore(false);
  const openEntry = (): Entry | undefined => loop.inFront('quantity')?.open;
  let proposed: Location | undefined;

  /** A button's action. It is a step, needs one of some layers in front, and is off during a write. */
  function on<Args extends unknown[]>(
    names: LayerName[] | 'any',
    act: (...args: Args) => StepResult,
  ) {
    return (...args: Args): void => {
      if (loop.writing.get() !== 'no') return;
      loop.runStep(() => (names === 'any' || names.some(loop.inFront) ? act(...args) : undefined));
    };
  }

  return {
    layers: loop.layers,
    notice: loop.notice,
    writing: loop.writing,
    vibrate: loop.vibrate,
    isCameraPaused: loop.isCameraPaused,
    caption: watchCaption(loop, reader),
    camera: attachCamera(loop, reader, on(['scan'], codes.seen)),
    tapGate: createTapGate(reader),
    progress,
    keys,
    typesLetters,

    proposeLocation: (name) => void (proposed = name),
    enter(first) {
      loop.tell(null);
      loop.isCameraPaused.set(false);
      void progress.restart();
      void places.restart();
      if (first === 'scan') loop.show(SCANNER);
      else prompt.open(proposed === undefined ? places.current() : proposed);
      proposed = undefined;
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

    resumeCamera: () => loop.isCameraPaused.set(false),
    openLabel: on(['scan'], (label: Label) => codes.seen({ ok: true, value: label })),
    goToShelf: on(['scan'], () => {
      const offer = loop.notice.get();
      if (offer?.kind === 'shelf-seen') shelves.goTo(offer.label);
    }),
    countShelfLabel: on(['scan', 'recent', 'quantity'], () => {
      const label = shelves.takeBack();
      if (label) sheet.open(label);
    }),
    warnNoItem: on(['scan'], () => loop.warn({ kind: 'scan-first' })),
    openTyping: on(['scan', 'quantity'], () => {
      loop.tell(null);
      loop.show({ name: 'type-barcode', text: openEntry()?.label.barcode ?? '', problem: null });
    }),
    showLetters: on(['type-barcode'], () => typesLetters.set(true)),
    showKeypad: on(['type-barcode'], (text: string) => {
      codes.typedInPrompt({ text, confirms: false });
      typesLetters.set(false);
    }),
    submitBarcode: on(['type-barcode'], (text: string) =>
      codes.typedInPrompt({ text, confirms: true }),
    ),
    cancel: on(['quantity'], sheet.drop),
    lookUpAgain: on(['quantity'], (barcode?: string) => {
      const open = openEntry()!;
      sheet.redirect(open, { label: { ...open.label, barcode: barcode ?? open.label.barcode } });
    }),
    openLocation: on(['scan', 'quantity'], () => {
      const open = openEntry();
      prompt.open(open ? open.location : places.current());
    }),
    submitLocation: on(['location'], prompt.submit),
    chooseLocation: on(['location'], prompt.choose),

    openRecent: on(['scan'], () => {
      loop.tell(null);
      loop.show({ name: 'recent', text: '' });
    }),
    countAgain: on(['scan', 'recent'], (count: RecentCount) =>
      sheet.open({ barcode: count.barcode, format: count.format }, { corrects: count }),
    ),
    undo: on(['scan', 'recent'], mending.undo),
    redo: on(['scan', 'recent'], mending.redo),
    openMove: on(['recent'], (counts: RecentCount[]) =>
      prompt.open(counts[0]?.shown.location ?? null, counts),
    ),
    move: on(['move'], mending.move),
  };
}
