import { entryOf, type VibrationKind } from '@/core/counting/phase';
import { createKeyReader, type PadKey } from '@/core/input/keys';
import { partOf, type Watchable } from '@/core/store';
import type { CountRepository } from '@/repositories/countRepository';
import { createCounting, type Counting } from '@/services/counting/counting';
import { createKeyField, type KeyField } from '@/services/keyField';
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

export interface CountingRig extends Counting {
  clock: ManualClock;
  settings: SettingsStore;
  vibrations: VibrationKind[];
  /** Lets time pass, and storage answer meanwhile. */
  wait(ms?: number): Promise<void>;
  /** Plays lines of a key script, each followed by `restMs`. */
  play(steps: string[], restMs?: number): Promise<void>;
}

const PAD_KEYS: Record<string, PadKey> = { Done: 'enter', Backspace: 'backspace' };

/** The count loop with an open Scanner and its three fields, but no screens. */
export async function createCountingRig(
  repository: CountRepository,
  storage = createKeyValueStorage(),
): Promise<CountingRig> {
  const clock = createManualClock();
  const vibrations: VibrationKind[] = [];
  const settings = await loadSettings(storage);
  const counting = createCounting({
    repository,
    settings,
    clock,
    vibrate: (v) => vibrations.push(v),
  });
  const { session } = counting;
  const reader = createKeyReader(clock);
  const fieldOf = (value: Watchable<string>): KeyField =>
    createKeyField({ reader, clock, value, receiver: session.takeKeys, mayMissText: false });
  const hidden = fieldOf(session.partialCode);
  const fields: Record<string, KeyField> = {
    quantity: fieldOf(partOf(session.phase, (phase) => entryOf(phase)?.typed ?? '')),
    typing: fieldOf(partOf(session.phase, (phase) => ('text' in phase ? phase.text : ''))),
  };
  const focused = (): KeyField => fields[session.phase.get().name] ?? hidden;
  const buttons: Record<string, () => void> = {
    Cancel: session.back,
    'Type Barcode': session.openTyping,
    'Keep editing': session.keepEditing,
    'Count it instead': session.countScannedInstead,
  };

  async function wait(ms = 0): Promise<void> {
    for (let left = ms; left >= 0; left -= 50) {
      clock.advance(Math.min(left, 50));
      await new Promise((resolve) => setImmediate(resolve));
    }
  }

  async function play(steps: string[], restMs = STEP_GAP_MS): Promise<void> {
    for (const step of steps.map(readStep)) {
      for (const name of 'taps' in step ? step.taps : []) {
        (buttons[name] ?? (() => focused().tap(PAD_KEYS[name] ?? { text: name })))();
        await wait(150);
      }
      for (const key of 'keys' in step ? step.keys : []) {
        if (key === '\b') focused().changed(focused().text.get().slice(0, -1), clock.now());
        else focused().add(key, clock.now());
        await wait('gapMs' in step ? step.gapMs : 0);
      }
      await wait(restMs);
    }
  }

  session.enter();
  return { ...counting, clock, settings, vibrations, wait, play };
}
