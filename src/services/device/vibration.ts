import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

import type { Buzz } from '@/core/entry';

/** One, two and three pulses. */
const HAPTICS: Record<Buzz, () => Promise<void>> = {
  'new-item': () => impactAsync(ImpactFeedbackStyle.Heavy),
  'known-item': () => notificationAsync(NotificationFeedbackType.Warning),
  warning: () => notificationAsync(NotificationFeedbackType.Error),
};

/** Android alternates waits and pulses. */
const ANDROID_PATTERNS: Record<Buzz, number[]> = {
  'new-item': [0, 40],
  'known-item': [0, 40, 90, 40],
  warning: [0, 120, 60, 120, 60, 120],
};

/** An iOS pulse has a fixed length of 400 ms, and each number is the wait before one. */
const IOS_PATTERNS: Record<Buzz, number[]> = {
  'new-item': [0],
  'known-item': [0, 500],
  warning: [0, 500, 500],
};

export function vibrate(kind: Buzz): void {
  if (Platform.OS === 'ios') {
    // Haptics are silent there while the camera runs, and a pattern under way blocks the next.
    Vibration.cancel();
    Vibration.vibrate(IOS_PATTERNS[kind]);
  } else {
    HAPTICS[kind]().catch(() => Vibration.vibrate(ANDROID_PATTERNS[kind]));
  }
}
