import type { Clock } from '@/core/clock';
import { covered, type Layer, type LayerName } from '@/core/counting/layers';
import type { Notice, VibrationKind } from '@/core/counting/notice';
import { createJudge, type Judge } from '@/core/input/judge';
import { attempt, type Attempt } from '@/core/storage/storageError';
import { createStore, type Store, type Watchable } from '@/core/store';
import type { CountRepository } from '@/repositories/countRepository';
import type { SettingsStore } from '@/services/settingsStore';

/** Long enough to read. A failure of storage, or a new location, stays until something else happens. */
const NOTICE_MS = 5000;
const OFFER_MS = 10_000;
/** Most writes are over sooner than this, and showing the wait would only slow them. */
const NOTICEABLE_MS = 400;

/** What the count loop is built on. */
export interface LoopParts {
  repository: CountRepository;
  settings: SettingsStore;
  clock: Clock;
  vibrate(kind: VibrationKind): void;
}

/** A person's keys, from the keypad or a keyboard. */
export interface Typing {
  /** The text as they leave it. */
  text: string;
  /** They are the keypad's. */
  tapped?: boolean;
  /** It ends with Enter, Done or Continue. */
  confirms: boolean;
}

/** A promise if the step waits for storage. Whoever calls such a step hands that promise on. */
export type StepResult = Promise<void> | void;

/** The state that the parts of the count loop share. */
export interface Loop extends LoopParts {
  judge: Judge;
  isCameraPaused: Store<boolean>;
  layers: Store<Layer[]>;
  /** The top layer, if it has this name. */
  inFront<Name extends LayerName>(name: Name): Layer<Name> | undefined;
  /** Puts a layer on top. If it is in the stack already, whatever lies over it goes. */
  show(layer: Layer): void;
  /** Takes off a layer, and whatever lies over it. */
  close(name: LayerName): void;

  notice: Watchable<Notice | null>;
  tell(notice: Notice | null): void;
  /** Tells, with the warning vibration. */
  warn(notice: Notice): void;

  /** Steps run one at a time, so keys that come during a save go to whatever follows it. */
  runStep(step: () => StepResult): void;
  writing: Watchable<'no' | 'yes' | 'slowly'>;
  /** Storage work that the Counter waits for, and that it is too late to cancel. */
  write<T>(work: () => Promise<T>): Promise<Attempt<T>>;
}

/** Runs a step at once, unless an earlier one has given a promise that is still to settle. */
function createStepQueue(): Loop['runStep'] {
  const steps: (() => StepResult)[] = [];
  let isBusy = false;

  function runSteps(): void {
    while (!isBusy && steps.length > 0) {
      const result = steps.shift()?.();
      if (!result) continue;
      isBusy = true;
      void result.finally(() => {
        isBusy = false;
        runSteps();
      });
    }
  }

  return (step) => {
    steps.push(step);
    runSteps();
  };
}

export function createLoop(parts: LoopParts): Loop {
  const { clock, settings } = parts;
  const layers = createStore<Layer[]>([]);
  const notice = createStore<Notice | null>(null);
  const writing = createStore<'no' | 'yes' | 'slowly'>('no');
  let cancelExpiry: (() => void) | undefined;

  function beneath(name: LayerName): Layer[] {
    const index = layers.get().findIndex((layer) => layer.name === name);
    return index === -1 ? layers.get() : layers.get().slice(0, index);
  }

  function vibrate(kind: VibrationKind): void {
    if (settings.get().vibrateOnScan) parts.vibrate(kind);
  }

  function tell(next: Notice | null): void {
    cancelExpiry?.();
    notice.set(next);
    if (!next || 'error' in next || next.kind === 'new-place') return;
    const lifetime = next.kind === 'shelf-seen' ? OFFER_MS : NOTICE_MS;
    cancelExpiry = clock.after(lifetime, () => notice.set(null));
  }

  return {
    ...parts,
    vibrate,
    judge: createJudge(),
    isCameraPaused: createStore(false),
    layers,
    inFront<Name extends LayerName>(name: Name) {
      const top = layers.get().at(-1);
      return top?.name === name ? (top as Layer<Name>) : undefined;
    },
    show: (layer) => layers.set([...beneath(layer.name).map(covered), layer]),
    close: (name) => layers.set(beneath(name)),
    notice,
    tell,
    warn(next) {
      vibrate('warning');
      tell(next);
    },
    runStep: createStepQueue(),
    writing,
    async write(work) {
      writing.set('yes');
      const cancel = clock.after(NOTICEABLE_MS, () => writing.set('slowly'));
      const outcome = await attempt(work);
      cancel();
      writing.set('no');
      return outcome;
    },
  };
}
