import { mkdirSync } from 'node:fs';

import { Platform } from 'react-native';

import { createScratch } from '@/testing/scratch';

const storage = createScratch();

export const PIXELS_PER_POINT = 3;

const INSETS = Platform.select({
  android: { top: 24, right: 0, bottom: 24, left: 0 },
  ios: { top: 47, right: 0, bottom: 34, left: 0 },
});

/** What the native modules see and do in a test. `setup.ts` connects them to it. */
export const phone = { folder: storage.folder, wipe: storage.remove };

export function resetPhone() {
  mkdirSync(phone.folder, { recursive: true });
  Object.assign(phone, {
    /** Changed by `setScreen`. */
    screen: { width: 390, height: 844, fontScale: 1, insets: INSETS },
    lastTouch: null,
    isActive: true,
    permission: 'granted',
    answerToRequest: 'granted',
    canAskAgain: false,
    cameraSilent: false,
    camera: null,
    cameraStarts: 0,
    /** Each run of the motor, as `{ at, ms }`. */
    pulses: [],
    hapticsFail: false,
    awake: false,
    diskFull: false,
    /** Android writes what fits, and says nothing. */
    writesShort: false,
    undeletable: false,
    cannotCreateFiles: false,
    /** Null if the Counter backs out of the picker. */
    pickedFolder: null,
    /** The text input with the native focus, the view of another control, or null. */
    focus: null,
    focusCommands: [],
    keyboardShown: false,
    /** How many requests for the focus will fail without a word. */
    focusFailures: 0,
    strayKeys: [],
    /** Awaited before each statement, to delay or fail it. */
    beforeSql: async () => {},
    shared: [],
  });
}
