/** A value that can be watched for changes. */
export interface Watchable<T> {
  get(): T;
  subscribe(listener: () => void): () => void;
}

export interface Store<T> extends Watchable<T> {
  set(value: T): void;
}

export function createStore<T>(initial: T): Store<T> {
  let current = initial;
  const listeners = new Set<() => void>();
  return {
    get: () => current,
    set(value) {
      if (Object.is(value, current)) return;
      current = value;
      [...listeners].forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

/** A part of a watchable value. Its listeners hear of every change to the whole. */
export function partOf<T, Part>(whole: Watchable<T>, pick: (value: T) => Part): Watchable<Part> {
  return { get: () => pick(whole.get()), subscribe: whole.subscribe };
}
