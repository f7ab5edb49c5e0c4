/**
 * Hands touch events to the views' props. The test renderer has no event system, so this does the
 * job of ResponderEventPlugin in ReactFabric-dev.js: one view is the responder until no finger is
 * left on it.
 */
import { lineOf, refOf } from './views';

let responder = null;

export const forgetResponder = () => void (responder = null);

function call(view, handler, event) {
  return view.props[handler]?.({ ...event, currentTarget: refOf(view) });
}

/** Down from the root to capture, and then up again. */
const bothPhases = (line, handler) => [
  ...[...line].reverse().map((view) => [view, `${handler}Capture`]),
  ...line.map((view) => [view, handler]),
];

function negotiate(question, target, event) {
  // Only a view around the responder can take its place.
  const line = lineOf(target).filter(
    (view) => !responder || lineOf(responder.parent).includes(view),
  );
  const [taker] = bothPhases(line, question).find(([view, name]) => call(view, name, event)) ?? [];
  if (!taker) return;
  call(taker, 'onResponderGrant', event);
  if (responder) {
    const yields = call(responder, 'onResponderTerminationRequest', event) ?? true;
    if (!yields) return call(taker, 'onResponderReject', event);
    call(responder, 'onResponderTerminate', event);
  }
  responder = taker;
}

function tellResponder(phase, event, targetsStillDown) {
  const isHeld = targetsStillDown.some((target) => lineOf(target).includes(responder));
  const view = responder;
  call(view, phase === 'Cancel' ? 'onResponderEnd' : `onResponder${phase}`, event);
  if (phase === 'Cancel' || (phase === 'End' && !isHeld)) {
    responder = null;
    call(view, phase === 'Cancel' ? 'onResponderTerminate' : 'onResponderRelease', event);
  }
}

/** `phase` is Start, Move, End or Cancel. */
export function dispatchTouch(phase, target, nativeEvent, targetsStillDown) {
  let isStopped = false;
  const event = {
    nativeEvent,
    timeStamp: nativeEvent.timestamp,
    target: refOf(target),
    persist() {},
    preventDefault() {},
    stopPropagation: () => void (isStopped = true),
  };
  if (!responder?.isAttached) responder = null;
  if (target.isAttached && (phase === 'Start' || phase === 'Move')) {
    negotiate(`on${phase}ShouldSetResponder`, target, event);
  }
  if (responder) tellResponder(phase, event, targetsStillDown);
  if (!target.isAttached) return;
  for (const [view, handler] of bothPhases(lineOf(target), `onTouch${phase}`)) {
    if (!isStopped) call(view, handler, event);
  }
}
