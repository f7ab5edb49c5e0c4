import type { RefObject } from 'react';
import type { GestureResponderEvent, View } from 'react-native';

import type { Tap } from '@/core/input/taps';
import { createStore, type Store } from '@/core/store';
import { space, target } from '@/ui/theme';

/** A finger that has slid this far was not typing. */
const SLIDE = target.key;

/** Half the gap between keys. A finger there presses the nearer one. */
export const KEY_REACH = space.sm / 2;

type Key = RefObject<View | null>;
type Press = (tap: Tap) => void;

interface Finger extends Omit<Tap, 'surface'> {
  id: string;
}

export interface Fingers {
  /** What the keys have in common, for the guard against double taps. */
  surface: Store<string>;
  /** Returns the way to take the key out again. */
  add(key: Key, press: Press): () => void;
  land(key: Key, event: GestureResponderEvent): void;
  lift(event: GestureResponderEvent): void;
  cancel(): void;
  /** While they are, the presses that Pressable reports are theirs, and are not counted again. */
  areDown(): boolean;
  /** Whether another finger has landed since this key's did, so that it is no long press. */
  hasLetGoOf(key: Key): boolean;
}

/** iOS lists every finger that changed in one frame, in the event of each one's view. */
function fingerOf({ nativeEvent, timeStamp }: GestureResponderEvent): Finger {
  const { changedTouches } = nativeEvent;
  const own = Array.from(changedTouches).find((touch) => touch.target === nativeEvent.target);
  const { identifier, pageX, pageY } = own ?? changedTouches[0] ?? nativeEvent;
  return { id: identifier, x: pageX, y: pageY, at: timeStamp };
}

/**
 * As on a system keyboard, a key acts when its finger lifts, or when the next finger lands.
 * Pressable alone follows one finger at a time, and would lose a digit when thumbs overlap.
 */
export function createFingers(): Fingers {
  const surface = createStore('');
  const keys = new Map<Key, Press>();
  let firstKey: Key | null = null;
  /** The key that has yet to act, and where its finger landed. */
  let held: { key: Key; finger: Finger } | null = null;

  function press(key: Key, finger: Finger): void {
    keys.get(key)?.({ ...finger, surface: surface.get() });
  }

  function holdKeyUnder(finger: Finger): void {
    for (const key of keys.keys()) {
      key.current?.measure((_x, _y, width, height, left, top) => {
        const isAcross = finger.x >= left - KEY_REACH && finger.x < left + width + KEY_REACH;
        const isDown = finger.y >= top - KEY_REACH && finger.y < top + height + KEY_REACH;
        if (isAcross && isDown) held = { key, finger };
      });
    }
  }

  return {
    surface,
    add(key, onPress) {
      keys.set(key, onPress);
      return () => void keys.delete(key);
    },
    land(key, event) {
      const finger = fingerOf(event);
      const earlier = held;
      held = null;
      // A finger that is alone ends any earlier touch whose end never came, and that does nothing.
      const isAlone = event.nativeEvent.touches.length <= 1;
      if (earlier && !isAlone) press(earlier.key, { ...earlier.finger, at: finger.at });

      // Android sends every finger to the view under the first one.
      if (!isAlone && key === firstKey) holdKeyUnder(finger);
      else held = { key, finger };
      if (isAlone || !firstKey) firstKey = key;
    },
    lift(event) {
      // A browser would follow the touch with a click.
      if (event.cancelable) event.preventDefault();
      if (event.nativeEvent.touches.length === 0) firstKey = null;
      const finger = fingerOf(event);
      if (held?.finger.id !== finger.id) return;
      const { key, finger: landing } = held;
      held = null;
      if (Math.hypot(finger.x - landing.x, finger.y - landing.y) <= SLIDE) press(key, finger);
    },
    cancel() {
      held = null;
      firstKey = null;
    },
    areDown: () => firstKey !== null,
    hasLetGoOf: (key) => firstKey !== null && held?.key !== key,
  };
}
