/**
 * Which of the laid-out views a phone really has on its screen, and in what order.
 *
 * Both phones: ViewShadowNode.cpp and sliceChildShadowNodeViewPairs.cpp.
 * react-native-screens: ScreenStack.kt and ScreenContainer.kt; RNSScreenStack.mm and RNSScreenContainer.mm.
 */
import { Platform } from 'react-native';

import { isModal } from './views';

const isAndroid = Platform.OS === 'android';

const TOUCH_HANDLER = /^on(Touch|Pointer|Responder|Click|(Start|Move)ShouldSetResponder)/;
const isColour = (colour) => Boolean(colour) && colour !== 'transparent';

export const pointerEventsOf = ({ props, style }) =>
  style.pointerEvents ?? props.pointerEvents ?? 'auto';
export const clips = ({ style }) => style.overflow === 'hidden' || style.overflow === 'scroll';
export const isHiddenFromReaders = ({ props }) =>
  props['aria-hidden'] ||
  props.accessibilityElementsHidden ||
  props.importantForAccessibility === 'no-hide-descendants';

/** Otherwise its children are moved up, to lie beside it. */
function keepsItsChildren(view) {
  const { type, props, style } = view;
  return (
    type !== 'View' ||
    props.collapsable === false ||
    view.parent.props.collapsableChildren === false ||
    ['none', 'box-only'].includes(pointerEventsOf(view)) ||
    (props.id ?? props.nativeID) ||
    props.accessible ||
    props.accessibilityViewIsModal ||
    (props.importantForAccessibility ?? 'auto') !== 'auto' ||
    isHiddenFromReaders(view) ||
    props.removeClippedSubviews ||
    (style.opacity ?? 1) !== 1 ||
    style.transform?.length > 0 ||
    style.zIndex !== undefined ||
    clips(view) ||
    isColour(style.shadowColor) ||
    (isAndroid && style.elevation) ||
    Object.keys(props).some((name) => props[name] && TOUCH_HANDLER.test(name))
  );
}

/** Otherwise it only lays its children out, and no native view is made for it. */
export function isNativeView(view) {
  const { props, style } = view;
  return Boolean(
    keepsItsChildren(view) ||
    isColour(style.backgroundColor) ||
    Object.keys(style).some((name) => /^border.*Width$/.test(name)) ||
    style.boxShadow ||
    style.outlineWidth ||
    props.testID ||
    (isAndroid && (props.focusable || props.tabIndex === 0)),
  );
}

const isSeeThrough = (screen) => /transparentModal|formSheet/i.test(screen.props.stackPresentation);

/** A stack shows its top screen, and what that one lets through. Tabs show their active screen. */
export function shownChildren({ type, children }) {
  const shown = children.filter(
    (child) =>
      child.style.display !== 'none' &&
      child.props.activityState !== 0 &&
      child.type !== 'RNSScreenStackHeaderConfig',
  );
  if (type !== 'RNSScreenStack') return shown;
  const lowest = shown.findLastIndex((screen) => !isSeeThrough(screen));
  return shown.slice(Math.max(0, lowest));
}

export const shownViews = (view) => [view, ...shownChildren(view).flatMap(shownViews)];

/** The last Modal, or else the root. */
export const topWindow = (root) => shownViews(root).findLast(isModal) ?? root;

function flatten(view) {
  if (keepsItsChildren(view)) return [view];
  const children = shownChildren(view).flatMap(flatten);
  return isNativeView(view) ? [view, ...children] : children;
}

/** From back to front. */
export function nativeChildren(view) {
  if (view.parent && !keepsItsChildren(view)) return [];
  const depthOf = ({ style }) => style.zIndex ?? 0;
  return shownChildren(view)
    .flatMap(flatten)
    .sort((a, b) => depthOf(a) - depthOf(b));
}
