/**
 * What the phone tells the app of its screen and its keyboard. The keyboard lies over the app, as
 * it does on iOS and on an edge-to-edge Android.
 *
 * Android: DeviceInfoModule.kt, ReactRootView.java and SafeAreaProvider.kt.
 * iOS: RCTDeviceInfo.mm, RCTKeyboardObserver.mm and RNCSafeAreaProviderComponentView.mm.
 */
import { DeviceEventEmitter, Dimensions, Keyboard, Platform } from 'react-native';

import { phone, PIXELS_PER_POINT } from '../phone';
import { emit, nextFrame } from './bridge';

const KEYBOARD_SHARE_OF_SCREEN = 0.4;

/** The screen's bottom edge while no keyboard shows. */
export const keyboardTop = () =>
  Math.round(phone.screen.height * (phone.keyboardShown ? 1 - KEYBOARD_SHARE_OF_SCREEN : 1));

export function tellDimensions() {
  const { width, height, fontScale } = phone.screen;
  const size = { width, height, fontScale, scale: PIXELS_PER_POINT };
  Dimensions.set({ window: size, screen: size });
}

/** Only the outermost provider is told. It fills the screen. */
export function tellInsets(view) {
  if (view.type !== 'RNCSafeAreaProvider') return view.children.forEach(tellInsets);
  if (view.toldOf === phone.screen) return;
  view.toldOf = phone.screen;
  emit(view, 'onInsetsChange', { insets: phone.screen.insets, frame: view.frame });
}

let toldTop = null;

function sendKeyboardEvents(top) {
  const { width, height } = phone.screen;
  const screenY = top ?? height;
  const event = { endCoordinates: { screenX: 0, screenY, width, height: height - screenY } };
  for (const tense of Platform.select({ android: ['Did'], ios: ['Will', 'Did'] })) {
    DeviceEventEmitter.emit(`keyboard${tense}${top === null ? 'Hide' : 'Show'}`, event);
  }
}

export function tellKeyboard() {
  const top = phone.keyboardShown ? keyboardTop() : null;
  if (top !== toldTop) nextFrame(() => sendKeyboardEvents(top));
  toldTop = top;
}

export function resetWindow() {
  toldTop = null;
  if (Keyboard.isVisible()) sendKeyboardEvents(null);
  tellDimensions();
}
