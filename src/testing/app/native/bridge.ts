/** Commands and events cross between JavaScript and the main thread this much later. */
export const FRAME_MS = 16;

export const nextFrame = (task) => setTimeout(task, FRAME_MS);

/** An event is stamped when it is sent. EventTarget.cpp drops it if its view has gone by then. */
export function emit(view, handler, nativeEvent = {}) {
  const event = { nativeEvent, timeStamp: performance.now(), persist() {}, preventDefault() {} };
  nextFrame(() => view.isAttached && view.props[handler]?.(event));
}
