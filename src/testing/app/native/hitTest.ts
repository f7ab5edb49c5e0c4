/**
 * The view that a touch goes to.
 *
 * Android: TouchTargetHelper.kt, with the props that ReactViewManager.kt and BaseViewManager.java set.
 * iOS: `hitTest` and `betterHitTest` in RCTViewComponentView.mm.
 */
import { Platform } from 'react-native';

import { boxOf, contains, isScrollView } from './boxes';
import { clips, nativeChildren, pointerEventsOf, topWindow } from './mounting';
import { layOut } from './views';

export const isDisabled = ({ props }) =>
  Boolean(props['aria-disabled'] ?? props.accessibilityState?.disabled);

const android = {
  /** Opacity plays no part. A view from another library has no setter for `pointerEvents`. */
  pointerEvents(view, asIfEnabled) {
    const asked = view.type === 'View' || isScrollView(view) ? pointerEventsOf(view) : 'auto';
    if (!isDisabled(view) || view === asIfEnabled) return asked;
    return { auto: 'box-none', 'box-only': 'none' }[asked] ?? asked;
  },
  hitSlop: (view) => (view.type === 'View' ? view.props.hitSlop : 0),
};

const ios = {
  pointerEvents: (view) => (view.style.opacity < 0.01 ? 'none' : pointerEventsOf(view)),
  hitSlop: (view) => view.props.hitSlop,
};

const rules = Platform.select({ android, ios });

/** A view's box with its `hitSlop`. */
export function touchBoxOf(view) {
  const slop = rules.hitSlop(view) ?? 0;
  const [top, right, bottom, left] = ['top', 'right', 'bottom', 'left'].map((side) =>
    typeof slop === 'number' ? slop : (slop[side] ?? 0),
  );
  const { x, y, width, height } = boxOf(view);
  return { x: x - left, y: y - top, width: width + left + right, height: height + top + bottom };
}

function search(view, point, asIfEnabled) {
  const pointerEvents = rules.pointerEvents(view, asIfEnabled);
  if (pointerEvents === 'none') return null;
  const isInside = contains(touchBoxOf(view), point);
  if (pointerEvents !== 'box-only' && (isInside || !clips(view))) {
    for (const child of nativeChildren(view).reverse()) {
      const hit = search(child, point, asIfEnabled);
      if (hit) return hit;
    }
  }
  return isInside && pointerEvents !== 'box-none' ? view : null;
}

/** Android's touches pass through a disabled view. `asIfEnabled` is one that is to stop them. */
export function hitTest(point, asIfEnabled) {
  const window = topWindow(layOut());
  return search(window, point, asIfEnabled) ?? window;
}
