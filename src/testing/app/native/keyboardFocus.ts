/**
 * Which views can have the keyboard's focus, and where a Tab takes it. The order is the tree's;
 * a phone may also go by where the views lie.
 *
 * Android: ReactViewManager.kt (`setFocusable`, `setAccessible`) and ReactEditText.kt.
 */
import { Platform } from 'react-native';

import { nextFrame } from './bridge';
import { isDisabled } from './hitTest';
import { isNativeView, shownViews, topWindow } from './mounting';
import { layOut, lineOf, refOf } from './views';

const hasArea = ({ frame }) => frame.width > 0 && frame.height > 0;

/**
 * Android gives no focus to a view with no area. That a parent with none does the same is not
 * confirmed, so the worse is assumed.
 */
export function hasRoomForFocus(view) {
  if (Platform.OS !== 'android' || !view) return true;
  return lineOf(view).every((around) => hasArea(around) || !isNativeView(around));
}

const isBehindScreen = (view) =>
  view.parent?.type === 'RNSScreenStack' && view !== view.parent.children.at(-1);

export function isStop(view) {
  const { type, props } = view;
  if (!hasArea(view) || isDisabled(view) || lineOf(view).some(isBehindScreen)) return false;
  if (!hasRoomForFocus(view)) return false;
  if (type === 'TextInput') return props.editable !== false;
  if (type !== 'View') return false;
  if (props.tabIndex !== undefined) return props.tabIndex === 0;
  return Boolean(props.focusable ?? props.accessible);
}

/** After the last stop comes the first. */
export function nextStop(view) {
  const views = shownViews(topWindow(layOut()));
  const after = views.indexOf(view) + 1;
  return [...views.slice(after), ...views.slice(0, after)].find(isStop);
}

/** Android's Enter on a focused view is a click, with no place. */
export function click(view) {
  const ref = refOf(view);
  const event = { nativeEvent: {}, timeStamp: performance.now(), target: ref, currentTarget: ref };
  nextFrame(() => view.isAttached && view.props.onClick?.(event));
}
