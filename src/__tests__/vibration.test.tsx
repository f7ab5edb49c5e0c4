import * as Haptics from 'expo-haptics';
import { Vibration } from 'react-native';

import { vibrate } from '@/services/device/vibration';
import { on } from '@/testing/app/counter';

const KINDS = ['new-item', 'known-item', 'warning'];

test('each kind of vibration feels different', () => {
  const feels = KINDS.map((kind) => {
    jest.clearAllMocks();
    vibrate(kind);
    const ways = [Haptics.impactAsync, Haptics.notificationAsync, Vibration.vibrate];
    return JSON.stringify(ways.map((way) => way.mock.calls));
  });
  expect(new Set(feels).size).toBe(KINDS.length);
});

on('android', () => {
  test('plain vibration stands in where haptics fail', async () => {
    Haptics.notificationAsync.mockRejectedValueOnce(new Error('No haptics'));
    vibrate('new-item');
    vibrate('known-item');
    await Promise.resolve();
    expect(Haptics.impactAsync).toHaveBeenCalledTimes(1);
    expect(Vibration.vibrate.mock.calls).toEqual([[[0, 40, 90, 40]]]);
  });

  test('a warning runs the motor at full strength, for longer than any haptic', () => {
    vibrate('warning');
    const pulses = Vibration.vibrate.mock.calls[0][0].filter((_, i) => i % 2 === 1);
    expect(Math.min(...pulses)).toBeGreaterThan(100);
    expect(Haptics.notificationAsync).not.toHaveBeenCalled();
  });
});
