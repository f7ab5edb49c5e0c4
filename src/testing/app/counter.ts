import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { AccessibilityInfo, AppState, BackHandler } from 'react-native';

import { closeStocktake, openStocktake } from '@/services/stocktake';
import { readStep, STEP_GAP_MS } from '@/testing/keyScript';
import { writeStockFile } from '@/testing/stockFile';

import { phone } from './phone';
import { inputNamed, pressKey } from './textInput';

// The router's mock of Reanimated lacks this hook.
jest.requireMock('react-native-reanimated').useReducedMotion = () => false;

export const EAN = '5012345678900';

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

/** Lets time pass, and then lets what it set off be drawn. */
export async function wait(ms = 0) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
  await act(() => jest.advanceTimersByTimeAsync(0));
}

let app;
export const path = () => app.getPathname();

export async function launch(initialUrl = '/') {
  app = renderRouter('./app', { initialUrl });
  await wait();
}

export async function restart(meanwhile = () => {}) {
  app.unmount();
  await closeStocktake();
  await meanwhile();
  await launch();
}

export const button = (name) => screen.getAllByRole('button', { name }).at(-1);
export const field = (name, includeHiddenElements = false) =>
  screen.getAllByLabelText(name, { includeHiddenElements }).at(-1);
export const shows = (text) => screen.queryAllByText(text).length > 0;
export const spoken = () =>
  AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([text]) => text);
export const rows = () => screen.queryAllByTestId('record-row');
export const stored = async () => (await openStocktake()).repository.page('', 'all', 0);

export async function press(element) {
  fireEvent.press(element);
  await wait();
}

export const tap = (name) => press(button(name));
export const goTo = (name) => tap(new RegExp(`^${name}$`));
export const toggle = (name) => press(screen.getByRole('switch', { name }));

/** A paste over the field's text. */
export async function fill(name, text) {
  act(() => inputNamed(name).edit(() => text));
  await wait(200);
}

export async function focusOn(name) {
  inputNamed(name).touch();
  await wait();
}

/** Plays lines of a key script, each followed by `restMs`. */
export async function play(steps, restMs = STEP_GAP_MS) {
  for (const { taps = [], keys = [], gapMs } of steps.map(readStep)) {
    for (const name of taps) await tap(name);
    for (const key of keys) {
      act(() => void pressKey(key));
      await wait(gapMs);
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
  await fill('Location', location);
  await tap('Continue');
}

export async function start(location = '') {
  await tap('Start Counting');
  await chooseLocation(location);
}

/** Holds a label in front of the camera. */
export async function show(data, { type = 'ean13', ms = 200, ...more } = {}) {
  for (let time = 0; time < ms; time += 50) {
    act(() => phone.camera?.onBarcodeScanned({ type, data, ...more }));
    await wait(50);
  }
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
  await fill('Barcode', barcode);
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

export async function leaveAndReturn(meanwhile = () => {}) {
  act(() => [...appStateListeners].forEach((listener) => listener('background')));
  meanwhile();
  await wait(60_000);
  act(() => [...appStateListeners].forEach((listener) => listener('active')));
  await wait();
}
