/**
 * The native half of a scroll view, under React Native's own ScrollView.js. It jumps, with no
 * animation, and a finger that moves does not drag it.
 *
 * Android: ReactScrollView.java. iOS: RCTScrollViewComponentView.mm.
 */
import { scrollOffset } from './boxes';
import { emit, nextFrame } from './bridge';
import { viewOfRef } from './views';

export function scrollTo(view, offset) {
  view.scrolled = offset;
  view.scrolled = scrollOffset(view);
  emit(view, 'onScroll', {
    contentOffset: view.scrolled,
    contentSize: view.children.at(-1).frame,
    layoutMeasurement: view.frame,
  });
}

function command(ref, offset) {
  nextFrame(() => {
    const view = viewOfRef(ref);
    if (view) scrollTo(view, offset);
  });
}

export const scrollCommandsModule = {
  __esModule: true,
  default: {
    scrollTo: (ref, x, y) => command(ref, { x, y }),
    scrollToEnd: (ref) => command(ref, { x: Infinity, y: Infinity }),
    flashScrollIndicators() {},
  },
};
