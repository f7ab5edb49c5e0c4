import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import { act, renderRouter, screen } from 'expo-router/testing-library';
import { AccessibilityInfo, AppState, BackHandler, Platform } from 'react-native';

import { vibrate } from '@/services/device/vibration';
import { closeStocktake, openStocktake } from '@/services/stocktake';
import { readStep, STEP_GAP_MS } from '@/testing/keyScript';
import { writeStockFile } from '@/testing/stockFile';

import { inputNamed, focusedView, pressKey } from './native/textInput';
import { layOut, mount, viewOfRef } from './native/views';
import { tellDimensions } from './native/window';
import { phone } from './phone';
import { nameOf } from './reach';
import { press, pressView } from './thumb';
import { wait } from './time';

export { layoutFaults } from './layoutFaults';
export { boxOf, press, scrollToEnd, tapAt, touch, touchAt } from './thumb';
export { wait } from './time';

// The router's mock of Reanimated lacks this hook.
jest.requireMock('react-native-reanimated').useReducedMotion = () => false;

export const EAN = '5012345678900';

/** For what only one of the phones does. */
export const on = (platform, declareTests) =>
  Platform.OS === platform && describe(platform, declareTests);

const backHandlers = new Set();
BackHandler.addEventListener = (_, handler) => {
  backHandlers.add(handler);
  return { remove: () => backHandlers.delete(handler) };
};

const appStateListeners = new Set();
AppState.addEventListener = (_, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
};

export function databaseFile(name = 'stocktake.db') {
  mkdirSync(join(phone.folder, 'SQLite'), { recursive: true });
  return join(phone.folder, 'SQLite', name);
}
export const seed = (counts, until) => writeStockFile(databaseFile(), counts, until);

let app;
export const path = () => app.getPathname();

export async function launch(initialUrl = '/') {
  app = renderRouter('./app', { initialUrl });
  mount(app);
  await wait();
}

/** Changes any of `width`, `height`, `fontScale` and `insets`, before the launch or after it. */
export async function setScreen(changes) {
  phone.screen = { ...phone.screen, ...changes };
  act(tellDimensions);
  if (layOut()) await wait();
}

export async function restart(meanwhile = () => {}) {
  app.unmount();
  await closeStocktake();
  await meanwhile();
  await launch();
}

export const button = (name) => screen.getAllByRole(/^(button|tab)$/, { name }).at(-1);
export const field = (name, includeHiddenElements = false) =>
  screen.getAllByLabelText(name, { includeHiddenElements }).at(-1);
export const shows = (text) => screen.queryAllByText(text).length > 0;
export const spoken = () =>
  AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([text]) => text);
/** How many warnings have begun. `phone.pulses` has what the motor did. */
export const warnings = () => vibrate.mock.calls.filter(([kind]) => kind === 'warning').length;
export const rows = () => screen.queryAllByTestId('record-row');
export const stored = async () => (await openStocktake()).repository.page('', 'all', 0);

/** The name of the control that has the keyboard's focus. */
export const focused = () => focusedView() && nameOf(focusedView());

export const tap = (name, restMs) => press(button(name), restMs);
export const goTo = (name) => tap(new RegExp(`^${name}$`));
export const toggle = (name) => press(screen.getByRole('switch', { name }));

export const focusOn = (name) => pressView(viewOfRef(inputNamed(name)));

/** A tap on a field, and a paste over its text. */
export async function fill(name, text) {
  await focusOn(name);
  inputNamed(name).pasteOver(text);
  await wait(200);
}

/** Plays lines of a key script, each followed by `restMs`. */
export async function play(steps, restMs = STEP_GAP_MS) {
  for (const { taps, keys } of steps.map(readStep)) {
    for (const name of taps) await tap(name);
    for (const { key, afterMs } of keys) {
      if (afterMs > 0) await wait(afterMs);
      pressKey(key);
    }
    await wait(restMs);
  }
}

/** Holds back each statement that matches, until the returned function is called. */
export function holdSql(pattern) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  phone.beforeSql = (source) => pattern.test(source) && released;
  return () => {
    release();
    return wait();
  };
}

export async function chooseLocation(location) {
  await play([`keys ${location || '⌫'}`], 200);
  await tap('Continue');
}

export async function start(location = '') {
  await tap('Start Counting');
  await chooseLocation(location);
}

/** Holds a label in front of the camera. */
export async function show(data, { type = 'ean13', ms = 200, ...more } = {}) {
  for (let time = 0; time < ms; time += 50) {
    // A hand is never quite still, so no two reads have the same corners.
    phone.camera?.read({ type, data, cornerPoints: [{ x: Date.now() % 997, y: 0 }], ...more });
    await wait(50);
  }
  await wait();
}

/** Shows a label that has been out of view for a while. */
export async function scan(data = EAN, options = {}) {
  await wait(1500);
  await show(data, options);
}

export async function finish(quantity) {
  for (const digit of String(quantity)) await tap(digit);
  await tap('Done');
}

export async function typeBarcode(barcode) {
  await tap('Type Barcode');
  await play([`keys ${barcode}`], 200);
  await tap('Continue');
}

export async function review() {
  await tap('Close');
  await goTo('Review');
}

export async function androidBack() {
  act(() => void [...backHandlers].reverse().some((handler) => handler()));
  await wait();
}

export function setAppState(status) {
  phone.isActive = status === 'active';
  AppState.currentState = status;
  act(() => [...appStateListeners].forEach((listener) => listener(status)));
}

export async function leaveAndReturn(meanwhile = () => {}) {
  setAppState('background');
  phone.camera?.pause();
  meanwhile();
  await wait(60_000);
  setAppState('active');
  if (!phone.cameraSilent) phone.camera?.open();
  await wait();
}
