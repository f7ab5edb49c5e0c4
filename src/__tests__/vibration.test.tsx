import * as Haptics from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

import { vibrate } from '@/services/device/vibration';

test('Android uses haptics, and plain vibration where they fail', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const plain = jest.spyOn(Vibration, 'vibrate').mockImplementation(() => {});
  Haptics.notificationAsync.mockRejectedValueOnce(new Error('No haptics'));
  vibrate('new-item');
  vibrate('known-item');
  await Promise.resolve();
  platform.restore();
  expect(Haptics.impactAsync).toHaveBeenCalledTimes(1);
  expect(plain.mock.calls).toEqual([[[0, 40, 90, 40]]]);
});

test('on Android a warning runs the motor at full strength, for longer than any haptic', () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const plain = jest.spyOn(Vibration, 'vibrate').mockImplementation(() => {});
  vibrate('warning');
  platform.restore();
  const pulses = plain.mock.calls[0][0].filter((_, i) => i % 2 === 1);
  expect(Math.min(...pulses)).toBeGreaterThan(100);
  expect(Haptics.notificationAsync).not.toHaveBeenCalled();
});
