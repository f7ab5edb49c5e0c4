import type { VibrationKind } from '@/core/counting/notice';
import type { PadKey } from '@/core/input/fieldText';
import type { CountRepository } from '@/repositories/countRepository';
import { createCountSession, type CountSession } from '@/services/counting/countSession';
import { loadSettings, type KeyValueStorage, type SettingsStore } from '@/services/settingsStore';

import { readStep, STEP_GAP_MS } from './keyScript';
import { createManualClock, type ManualClock } from './manualClock';

export function createKeyValueStorage(entries: Record<string, string> = {}): KeyValueStorage {
  const values = new Map(Object.entries(entries));
  return {
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null] as const),
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

export interface CountingRig {
  session: CountSession;
  clock: ManualClock;
  settings: SettingsStore;
  vibrations: VibrationKind[];
  /** What the loop's field shows. */
  text(): string;
  /** Lets time pass, and storage answer meanwhile. */
  wait(ms?: number): Promise<void>;
  /** Plays lines of a key script, each followed by `restMs`. */
  play(steps: string[], restMs?: number): Promise<void>;
  /** Names a place at the Location prompt. */
  goTo(name: string): Promise<void>;
}

const PAD_KEYS: Record<string, PadKey> = {
  Done: 'enter',
  Continue: 'enter',
  Backspace: 'backspace',
  Times: { text: '×' },
  Plus: { text: '+' },
};

const TAP_GAP_MS = 150;

const storageAnswers = (): Promise<void> => new Promise((resolve) => setImmediate(resolve));

/** The count loop with an open Scanner, but no screens. */
export async function createCountingRig(
  repository: CountRepository,
  storage = createKeyValueStorage(),
): Promise<CountingRig> {
  const clock = createManualClock();
  const settings = await loadSettings(storage);
  const vibrations: VibrationKind[] = [];
  const vibrate = (kind: VibrationKind): void => void vibrations.push(kind);
  const session = createCountSession({ repository, settings, clock, vibrate });
  const { keys } = session;

  /** What a button does, as it is drawn now. */
  function actionOf(name: string): () => void {
    const top = session.layers.get().at(-1);
    const buttons: Record<string, () => void> = {
      Cancel: () => (top?.name === 'quantity' ? session.cancel(top.open) : session.back(top?.name)),
      'Type Barcode': session.openTyping,
      'Change Location': session.openLocation,
    };
    return buttons[name] ?? (() => keys.press(PAD_KEYS[name] ?? { text: name }));
  }

  async function wait(ms = 0): Promise<void> {
    const end = clock.now() + ms;
    await storageAnswers();
    while (clock.runNextBy(end)) await storageAnswers();
  }

  async function play(steps: string[], restMs = STEP_GAP_MS): Promise<void> {
    for (const step of steps.map(readStep)) {
      for (const [i, name] of step.taps.entries()) {
        if (i > 0) await wait(TAP_GAP_MS);
        session.tapGate(actionOf(name));
      }
      for (const { key, afterMs } of step.keys) {
        await wait(afterMs);
        keys.add(key, clock.now());
      }
      await wait(restMs);
    }
  }

  async function goTo(name: string): Promise<void> {
    session.openLocation();
    session.chooseLocation(name);
    await wait();
  }

  session.enter('scan');
  return { session, clock, settings, vibrations, text: keys.text.get, wait, play, goTo };
}
