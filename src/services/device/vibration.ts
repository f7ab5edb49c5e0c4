import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

import type { VibrationKind } from '@/core/counting/notice';

/** One and two pulses. Android's haptic for an error is faint, so a warning has none. */
const ANDROID_HAPTICS: Partial<Record<VibrationKind, () => Promise<void>>> = {
  'new-item': () => impactAsync(ImpactFeedbackStyle.Heavy),
  'known-item': () => notificationAsync(NotificationFeedbackType.Warning),
};

/** Waits and pulses in turn, in milliseconds. */
const ANDROID_PATTERNS: Record<VibrationKind, number[]> = {
  'new-item': [0, 40],
  'known-item': [0, 40, 90, 40],
  changed: [0, 250, 400, 250],
  warning: [0, 200, 80, 200, 80, 200],
};

/** When each pulse after the first starts. iOS has one kind of pulse, of about 400 ms. */
const IOS_LATER_PULSES: Record<VibrationKind, number[]> = {
  'new-item': [],
  'known-item': [500],
  changed: [1000],
  warning: [500, 1000],
};

/** From a warning's first pulse to the end of its last. */
const WARNING_MS = Platform.OS === 'ios' ? 1400 : 760;

/** Resolves once the vibration has begun. A browser does as Android does. */
async function playOnAndroid(kind: VibrationKind): Promise<void> {
  const playPattern = (): void => Vibration.vibrate(ANDROID_PATTERNS[kind]);
  const haptic = ANDROID_HAPTICS[kind];
  if (haptic) await haptic().catch(playPattern);
  else playPattern();
}

/** Each vibration replaces the one under way, except that a warning gives way only to a new warning. */
export function createVibrator(): (kind: VibrationKind) => void {
  let iosTimers: ReturnType<typeof setTimeout>[] = [];
  let warningEndsAt = 0;
  let lastBegun = Promise.resolve();

  /**
   * Haptics are silent while the camera runs. React Native's patterns cannot be replaced, since
   * `cancel()` leaves a timer that ends the next one, so the pulses are timed here.
   */
  function playOnIos(kind: VibrationKind): void {
    const pulse = (): void => Vibration.vibrate();
    iosTimers.forEach(clearTimeout);
    iosTimers = IOS_LATER_PULSES[kind].map((ms) => setTimeout(pulse, ms));
    pulse();
  }

  async function play(kind: VibrationKind): Promise<void> {
    if (kind === 'warning') warningEndsAt = performance.now() + WARNING_MS;
    else if (performance.now() < warningEndsAt) return;

    if (Platform.OS === 'ios') playOnIos(kind);
    else await playOnAndroid(kind);
  }

  // Each waits for the last to begin: a haptic has a thread of its own, and could land on a warning.
  return (kind) => {
    lastBegun = lastBegun.then(() => play(kind)).catch(() => {});
  };
}

export const vibrate = createVibrator();
