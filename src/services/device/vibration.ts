import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

import type { VibrationKind } from '@/core/counting/notice';

/** One and two pulses. Android's haptic for an error is its faintest, so a warning has none. */
const HAPTICS: Partial<Record<VibrationKind, () => Promise<void>>> = {
  'new-item': () => impactAsync(ImpactFeedbackStyle.Heavy),
  'known-item': () => notificationAsync(NotificationFeedbackType.Warning),
};

/** Android alternates waits and pulses, at the motor's full strength. */
const ANDROID_PATTERNS: Record<VibrationKind, number[]> = {
  'new-item': [0, 40],
  'known-item': [0, 40, 90, 40],
  changed: [0, 250, 400, 250],
  warning: [0, 200, 80, 200, 80, 200],
};

/** An iOS pulse has a fixed length of 400 ms, and each number is the wait before one. */
const IOS_PATTERNS: Record<VibrationKind, number[]> = {
  'new-item': [0],
  'known-item': [0, 500],
  changed: [0, 1000],
  warning: [0, 500, 500],
};

export function vibrate(kind: VibrationKind): void {
  if (Platform.OS === 'ios') {
    // Haptics are silent there while the camera runs, and a pattern under way blocks the next.
    Vibration.cancel();
    Vibration.vibrate(IOS_PATTERNS[kind]);
    return;
  }
  const plainly = (): void => Vibration.vibrate(ANDROID_PATTERNS[kind]);
  const haptic = HAPTICS[kind];
  if (haptic) haptic().catch(plainly);
  else plainly();
}
