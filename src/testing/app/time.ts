import { act } from '@testing-library/react-native';

import { FRAME_MS } from './native/bridge';
import { dropFocusWithNoRoom } from './native/textInput';
import { layOut } from './native/views';
import { tellInsets, tellKeyboard } from './native/window';

/** Long enough for a tap to arrive, and for the focus and the routes to follow it. */
const SETTLE_MS = 12 * FRAME_MS;

/** What the phone does after React has committed. */
function drawFrame() {
  const root = layOut();
  if (!root) return;
  dropFocusWithNoRoom();
  tellInsets(root);
  tellKeyboard();
}

/** Lets time pass. What each timer sets off is drawn before the next one runs. */
export async function wait(ms = SETTLE_MS) {
  let isOver = false;
  setTimeout(() => (isOver = true), ms);
  await act(() => jest.advanceTimersByTimeAsync(0));
  drawFrame();
  while (!isOver) {
    await act(() => jest.advanceTimersToNextTimerAsync());
    drawFrame();
  }
}
