import { Platform } from 'react-native';

import { vibrate } from '@/services/device/vibration';
import { on } from '@/testing/app/counter';
import { phone } from '@/testing/app/phone';

const KINDS = ['new-item', 'known-item', 'changed', 'warning'];
const OTHERS = KINDS.filter((kind) => kind !== 'warning');

/** When each pulse starts and ends, in milliseconds. */
const FELT = Platform.select({
  android: {
    'new-item': '0-60',
    'known-item': '0-40 160-220',
    changed: '0-250 650-900',
    warning: '0-200 280-480 560-760',
  },
  ios: {
    'new-item': '0-400',
    'known-item': '0-400 500-900',
    changed: '0-400 1000-1400',
    warning: '0-400 500-900 1000-1400',
  },
});
const WARNING_MS = Platform.select({ android: 760, ios: 1400 });
const GAPS = [0, 1, 100, 300, 499, 501, 700, 999, 1001, 1300];

jest.useFakeTimers();

/** Asks for vibrations, with a number for each wait between them, and lets the motor stop. */
async function play(...steps) {
  phone.pulses = [];
  for (const step of steps) {
    if (typeof step === 'string') vibrate(step);
    else if (step > 0) await jest.advanceTimersByTimeAsync(step);
  }
  await jest.advanceTimersByTimeAsync(5000);
  return phone.pulses;
}

const timed = (pulses) =>
  pulses.map(({ at, ms }) => `${at - pulses[0].at}-${at - pulses[0].at + ms}`).join(' ');

test.each(KINDS)('%s has a feel of its own', async (kind) => {
  expect(timed(await play(kind))).toBe(FELT[kind]);
});

test.each(KINDS)('a warning is whole however soon it follows %s', async (kind) => {
  for (const gap of GAPS) {
    const askedAt = performance.now() + gap;
    const pulses = await play(kind, gap, 'warning');
    const lastThree = pulses.slice(-3);
    expect([gap, timed(lastThree)]).toEqual([gap, FELT.warning]);
    expect(lastThree[0].at - askedAt).toBeGreaterThanOrEqual(0);
    expect(lastThree[0].at - askedAt).toBeLessThan(50);
  }
});

test.each(OTHERS)('%s is left out while a warning lasts, and only then', async (kind) => {
  for (const gap of GAPS.filter((ms) => ms < WARNING_MS)) {
    expect([gap, timed(await play('warning', gap, kind))]).toEqual([gap, FELT.warning]);
  }
  const pulses = await play('warning', WARNING_MS, kind);
  expect([timed(pulses.slice(0, 3)), timed(pulses.slice(3))]).toEqual([FELT.warning, FELT[kind]]);
});

test('a scan takes the place of what is left of a change', async () => {
  expect(await play('changed', 500, 'new-item')).toHaveLength(2);
});

on('android', () => {
  beforeEach(() => void (phone.hapticsFail = true));

  test('plain vibration stands in where haptics fail', async () => {
    expect(timed(await play('new-item'))).toBe('0-40');
    expect(timed(await play('known-item'))).toBe('0-40 130-170');
  });

  test('what stands in for a haptic does not cut a warning short', async () => {
    expect(timed((await play('new-item', 'warning')).slice(-3))).toBe(FELT.warning);
  });
});
