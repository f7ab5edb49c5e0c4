import * as Haptics from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

import { vibrate } from '@/services/device/vibration';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(() => Promise.reject(new Error('No haptics'))),
}));

test('Android uses haptics, and plain vibration where they fail', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const plain = jest.spyOn(Vibration, 'vibrate').mockImplementation(() => {});
  vibrate('new-item');
  vibrate('known-item');
  await Promise.resolve();
  platform.restore();
  expect(Haptics.impactAsync).toHaveBeenCalledTimes(1);
  expect(plain.mock.calls).toEqual([[[0, 40, 90, 40]]]);
});
