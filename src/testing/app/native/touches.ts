/**
 * Fingers on the screen, for React Native's own Pressable and Pressability.js.
 *
 * The test renderer has no event system, so this also does the job of ResponderEventPlugin in
 * ReactFabric-dev.js: one view is the responder until no finger is left on it.
 *
 * iOS (RCTSurfaceTouchHandler.mm) sends each finger to the view under it. Android
 * (JSTouchDispatcher.kt) sends every finger to the view under the first one, until all are lifted.
 */
import { Platform } from 'react-native';

let fingers = [];
let responder = null;

export function liftAllFingers() {
  fingers = [];
  responder = null;
}

function viewsAround(element) {
  const views = [];
  for (let view = element; view; view = view.parent) {
    if (typeof view.type === 'string') views.push(view);
  }
  return views;
}

function touchEvent({ touch }) {
  const view = { measure() {} };
  return {
    nativeEvent: { ...touch, changedTouches: [touch], touches: fingers.map((f) => f.touch) },
    timeStamp: performance.now(),
    target: view,
    currentTarget: view,
    persist() {},
    preventDefault() {},
    stopPropagation() {},
  };
}

/**
 * Puts a finger on an element, and returns the way to lift it. Nothing is laid out here, so a test
 * that cares gives the finger's `place`.
 */
export function touchDown(element, place = {}) {
  const views = Platform.OS === 'android' && fingers[0] ? fingers[0].views : viewsAround(element);
  const identifier = Math.max(-1, ...fingers.map((f) => f.touch.identifier)) + 1;
  const finger = { views, touch: { identifier, pageX: 0, pageY: 0, ...place } };
  fingers.push(finger);

  const start = touchEvent(finger);
  if (!responder) {
    responder = views.find((view) => view.props.onStartShouldSetResponder?.(start));
    responder?.props.onResponderGrant?.(start);
  }
  views.forEach((view) => view.props.onTouchStart?.(start));

  return function lift() {
    fingers = fingers.filter((other) => other !== finger);
    const end = touchEvent(finger);
    if (responder && !fingers.some((other) => other.views.includes(responder))) {
      responder.props.onResponderRelease?.(end);
      responder = null;
    }
    views.forEach((view) => view.props.onTouchEnd?.(end));
  };
}
