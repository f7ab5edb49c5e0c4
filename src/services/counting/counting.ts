import type { Clock } from '@/core/clock';
import type { Buzz } from '@/core/entry';
import { createLabelPicker } from '@/core/labelPicker';
import { sameLocation, type Location } from '@/core/location';
import type { Placement, ScanEvent } from '@/core/scan';
import type { CountRepository } from '@/repositories/countRepository';
import type { SettingsStore } from '@/services/settingsStore';

import { createCountSession, type CountSession } from './countSession';
import { createKeyInput, type KeyInput } from './keyInput';

export interface CountingParts {
  repository: CountRepository;
  settings: SettingsStore;
  clock: Clock;
  vibrate(kind: Buzz): void;
}

/** The count session, joined to its two sources of barcodes and to the current location. */
export interface Counting {
  session: CountSession;
  keys: KeyInput;
  see(event: ScanEvent, placement: Placement): void;
  /** Whether the Scanner is the topmost screen. */
  setWatching(watching: boolean): void;
  changeLocation(location: Location): void;
}

export function createCounting({ repository, settings, clock, vibrate }: CountingParts): Counting {
  const session = createCountSession({
    repository,
    currentLocation: () => settings.get().lastLocation,
    buzz: (kind) => settings.get().vibrateOnScan && vibrate(kind),
  });
  const keys = createKeyInput(session, clock);
  const picker = createLabelPicker(clock, session.offer);
  let watching = false;

  function steerPicker(): void {
    const { entry, active } = session.state.get();
    // A sheet that opened halfway through a hardware scan would take its tail as the quantity.
    const busy = entry !== null || keys.partialCode.get() !== '';
    if (watching && !busy) picker.resume();
    else picker.pause(entry?.label.barcode);
    if (!active) picker.forget();
  }
  session.state.subscribe(steerPicker);
  keys.partialCode.subscribe(steerPicker);

  return {
    session,
    keys,
    see: picker.see,
    setWatching(value) {
      watching = value;
      steerPicker();
    },
    changeLocation(location) {
      if (!sameLocation(location, settings.get().lastLocation)) picker.forget();
      session.relocate(location);
      // Both are conveniences. A full disk is reported when a count is saved.
      settings.change({ lastLocation: location });
      if (location !== null) repository.rememberLocation(location).catch(() => {});
    },
  };
}
