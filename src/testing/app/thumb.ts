/** The Counter's thumb. It goes to a place on the screen, and the phone decides what is touched. */
import { DOUBLE_TAP_MS } from '@/core/input/taps';

import * as boxes from './native/boxes';
import { shownViews } from './native/mounting';
import { scrollTo } from './native/scrollView';
import { touchDown } from './native/touches';
import { layOut, viewOf } from './native/views';
import { keyboardTop } from './native/window';
import { phone } from './phone';
import { centreOf, describeView, obstacleAt, scrollToPoint, scrollViewsAround } from './reach';
import { wait } from './time';

/** Two taps nearer than this could be taken for a double tap. */
const SAME_PLACE = 44;

function shown(view) {
  if (view && shownViews(layOut()).includes(view)) return view;
  throw new Error(`${view?.isAttached ? describeView(view) : 'The element'} is not on show`);
}

/** Where an element is on the screen, in points. */
export const boxOf = (element) => boxes.boxOf(shown(viewOf(element)));

/** The centre of a view, once it has been scrolled into reach. */
async function aimAt(view) {
  const centre = () => centreOf(boxes.boxOf(shown(view)));
  if (obstacleAt(centre(), view) && scrollViewsAround(view).length > 0) {
    scrollToPoint(view, centreOf, scrollTo);
    await wait();
  }
  const obstacle = obstacleAt(centre(), view);
  if (obstacle) throw new Error(`${describeView(view)} ${obstacle}`);
  return centre();
}

/** Puts a finger down, and returns it: it can `slideTo(x, y)`, `lift()`, `cancel()` or `vanish()`. */
export function touchAt(x, y) {
  if (!boxes.contains({ x: 0, y: 0, width: phone.screen.width, height: keyboardTop() }, { x, y })) {
    throw new Error(`${x},${y} is off the screen, or on the keyboard`);
  }
  phone.lastTouch = { x, y, at: performance.now() };
  return touchDown({ x, y });
}

/** The same, on the centre of an element. It fails if the touch would reach anything else. */
export async function touch(element) {
  const { x, y } = await aimAt(viewOf(element));
  return touchAt(x, y);
}

/** A blind tap, at once, on whatever is there. */
export async function tapAt(x, y, restMs) {
  touchAt(x, y).lift();
  await wait(restMs);
}

/** A person looks at what a tap has brought before tapping the same place again. */
async function lookFirst(view) {
  const last = phone.lastTouch;
  const { x, y } = await aimAt(view);
  if (!last || Math.hypot(x - last.x, y - last.y) > SAME_PLACE) return;
  const msLeft = last.at + DOUBLE_TAP_MS - performance.now();
  if (msLeft >= 0) await wait(msLeft + 1);
}

export async function pressView(view, restMs) {
  if (restMs === undefined) await lookFirst(view);
  const { x, y } = await aimAt(view);
  await tapAt(x, y, restMs);
}

/** Taps an element. A test that gives `restMs` sets the pace itself, and so can double-tap. */
export const press = (element, restMs) => pressView(viewOf(element), restMs);

/** Flicks a list to the end of the rows that it has, once it has had time to draw them. */
export async function scrollToEnd(element) {
  await wait(1000);
  const list = shown(viewOf(element));
  // A flick is several events. A list takes events that are far apart as a sign that it is slow.
  for (const offset of [list.scrolled, { x: Infinity, y: Infinity }]) scrollTo(list, offset);
  await wait();
}
