import type { RefObject } from 'react';
import type { GestureResponderEvent, View } from 'react-native';

import { createStore, type Store } from '@/core/store';

type Key = RefObject<View | null>;
type Press = (event: GestureResponderEvent) => void;

export interface Fingers {
  /** What the keys have in common, for the guard against double taps. */
  surface: Store<string>;
  /** Returns the way to take the key out again. */
  add(key: Key, press: Press): () => void;
  down(key: Key, event: GestureResponderEvent): void;
  up(event: GestureResponderEvent): void;
  /** Whether a press that Pressable reports now is one of theirs, and so has been counted. */
  areDown(): boolean;
}

/** Presses a key for each finger as it lands. Pressable follows only one finger at a time. */
export function createFingers(): Fingers {
  const keys = new Map<Key, Press>();
  let firstKey: Key | null = null;

  function pressKeyUnder(event: GestureResponderEvent): void {
    const { pageX, pageY } = event.nativeEvent.changedTouches[0] ?? event.nativeEvent;
    for (const [key, press] of keys) {
      key.current?.measure((_x, _y, width, height, left, top) => {
        const [x, y] = [pageX - left, pageY - top];
        if (x >= 0 && x < width && y >= 0 && y < height) press(event);
      });
    }
  }

  return {
    surface: createStore(''),
    add(key, press) {
      keys.set(key, press);
      return () => void keys.delete(key);
    },
    down(key, event) {
      const isFirst = event.nativeEvent.touches.length <= 1;
      // Android sends every finger to the view under the first one.
      if (!isFirst && key === firstKey) return pressKeyUnder(event);
      if (isFirst || !firstKey) firstKey = key;
      keys.get(key)?.(event);
    },
    up(event) {
      // A browser would follow the touch with a click.
      if (event.cancelable) event.preventDefault();
      if (event.nativeEvent.touches.length === 0) firstKey = null;
    },
    areDown: () => firstKey !== null,
  };
}
