/**
 * The motor, under React Native's own Vibration.js and expo-haptics' own functions.
 *
 * Android: VibrationModule.kt and HapticsModule.kt. iOS: RCTVibration.mm.
 */
import { Platform } from 'react-native';

import { phone } from '../phone';
import { nextFrame } from './bridge';

const IOS_PULSE_MS = 400;

/** HapticsImpactType.kt and HapticsNotificationType.kt. */
const HAPTIC_PATTERNS = { heavy: [0, 60], warning: [0, 40, 120, 60] };

/** Android plays waits and pulses in turn, in place of whatever is under way. */
function playOnAndroid(pattern) {
  const now = performance.now();
  phone.pulses = phone.pulses
    .filter(({ at }) => at < now)
    .map(({ at, ms }) => ({ at, ms: Math.min(ms, now - at) }));
  let at = now;
  pattern.forEach((ms, i) => {
    if (i % 2 === 1) phone.pulses.push({ at, ms });
    at += ms;
  });
}

function missingOnIos() {
  throw new Error('This has no iOS implementation');
}

const android = {
  vibrate: (ms) => playOnAndroid([0, ms]),
  vibrateByPattern: playOnAndroid,
  cancel: () => playOnAndroid([]),
};

/** iOS has one pulse, whatever length is asked for, and nothing stops it. */
const ios = {
  vibrate: () => void phone.pulses.push({ at: performance.now(), ms: IOS_PULSE_MS }),
  vibrateByPattern: missingOnIos,
  cancel: missingOnIos,
};

export const vibrationModule = { __esModule: true, default: Platform.select({ android, ios }) };

/**
 * Haptics have a thread of their own, so a pattern that was asked for later can overtake one.
 * On iOS they are silent while the camera runs.
 */
async function playHaptic(name) {
  await new Promise(nextFrame);
  if (phone.hapticsFail) throw new Error('The haptic could not be played');
  if (Platform.OS === 'android') playOnAndroid(HAPTIC_PATTERNS[name]);
}

export const hapticsModule = { impactAsync: playHaptic, notificationAsync: playHaptic };
