import { join } from 'node:path';

import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { AppState, BackHandler } from 'react-native';

import { closeStocktake, openStocktake } from '@/services/stocktake';
import { writeStockFile } from '@/testing/stockFile';

import { phone } from './phone';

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

export const databaseFile = () => join(phone.folder, 'stocktake.db');
export const seed = (counts) => writeStockFile(databaseFile(), counts);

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
  meanwhile();
  await launch();
}

export const button = (name) => screen.getAllByRole('button', { name }).at(-1);
export const field = (name) => screen.getByLabelText(name);
export const shows = (text) => screen.queryAllByText(text).length > 0;
export const rows = () => screen.queryAllByTestId('record-row');
export const stored = async () => (await openStocktake()).repository.page('', 'all', 0);

export async function press(element) {
  fireEvent.press(element);
  await wait();
}

export const tap = (name) => press(button(name));
export const goTo = (name) => press(screen.getByRole('tab', { name }));
export const toggle = (name) => press(screen.getByRole('switch', { name }));

export async function fill(name, text) {
  fireEvent.changeText(field(name), text);
  await wait();
}

export function enter(name) {
  const input = field(name);
  fireEvent(input, 'submitEditing', { nativeEvent: { text: input.props.value } });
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
export async function show(data, { type = 'ean13', ms = 150, ...more } = {}) {
  for (let time = 0; time < ms; time += 50) {
    act(() => phone.camera.onBarcodeScanned({ type, data, ...more }));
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
