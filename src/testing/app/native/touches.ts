/**
 * Fingers on the screen, for React Native's own Pressable and ScrollView.
 *
 * iOS (RCTSurfaceTouchHandler.mm) sends each finger to the view under it. Android
 * (JSTouchDispatcher.kt) sends every finger to the view under the first one, until all are lifted.
 */
import { Platform } from 'react-native';

import { boxOf } from './boxes';
import { nextFrame } from './bridge';
import { hitTest } from './hitTest';
import { dispatchTouch, forgetResponder } from './responder';
import { layOut, refOf } from './views';

let fingers = [];

export function liftAllFingers() {
  fingers = [];
  forgetResponder();
}

function touchOf({ identifier, point, origin }) {
  return {
    identifier,
    pageX: point.x,
    pageY: point.y,
    locationX: point.x - origin.x,
    locationY: point.y - origin.y,
    timestamp: performance.now(),
  };
}

function send(phase, changed) {
  const changedTouches = changed.map(touchOf);
  const touches = fingers.map(touchOf);
  const targets = fingers.map((finger) => finger.target);
  changed.forEach(({ target }, i) => {
    nextFrame(() => {
      layOut();
      dispatchTouch(phase, target, { ...changedTouches[i], changedTouches, touches }, targets);
    });
  });
}

function freeIdentifier(identifier = 0) {
  const isTaken = fingers.some((finger) => finger.identifier === identifier);
  return isTaken ? freeIdentifier(identifier + 1) : identifier;
}

/** Puts a finger on the screen. JavaScript hears of each thing that it does a frame later. */
export function touchDown(point) {
  const target = Platform.OS === 'android' && fingers[0] ? fingers[0].target : hitTest(point);
  const finger = { identifier: freeIdentifier(), point, target, origin: boxOf(target) };
  const leave = () => void (fingers = fingers.filter((other) => other !== finger));
  fingers.push(finger);
  send('Start', [finger]);

  return {
    slideTo(x, y) {
      finger.point = { x, y };
      send('Move', [finger]);
    },
    lift() {
      leave();
      send('End', [finger]);
      // A native field takes the focus from a tap, whatever JavaScript does.
      if (target.type === 'TextInput' && target.props.editable !== false) {
        refOf(target).takeFocus({ selects: true });
      }
    },
    /** The system takes every finger for a gesture of its own, such as Android's Back swipe. */
    cancel() {
      send('Cancel', fingers.splice(0));
    },
    /** The finger leaves, and the app is never told. */
    vanish: leave,
  };
}
