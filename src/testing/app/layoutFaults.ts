import { Edge } from 'yoga-layout/load';

import { boxOf, isScrollView } from './native/boxes';
import { touchBoxOf } from './native/hitTest';
import { isStop } from './native/keyboardFocus';
import {
  isHiddenFromReaders,
  isNativeView,
  nativeChildren,
  shownChildren,
  shownViews,
  topWindow,
} from './native/mounting';
import { sizeOfText } from './native/textSize';
import { layOut, lineOf } from './native/views';
import { phone } from './phone';
import {
  centreOf,
  describeView,
  isControl,
  obstacleAt,
  scrollToPoint,
  scrollViewsAround,
} from './reach';

const LEAST_TARGET = 44;
/** How far inside a corner a control is tried. */
const CORNER = 3;
/** Boxes are rounded to whole pixels. */
const ROUNDING = 1;
/** As a share of the screen's width. */
const SLIVER = 0.3;

const isUnseen = (view) => lineOf(view).some(({ style }) => style.opacity === 0);
const isDialog = ({ props }) => props['aria-modal'] || props.accessibilityViewIsModal;

function viewsInFront(view) {
  if (isHiddenFromReaders(view)) return [];
  const children = shownChildren(view);
  const front = view.type === 'RNSScreenStack' ? children.at(-1) : children.findLast(isDialog);
  return [view, ...(front ? [front] : children).flatMap(viewsInFront)];
}

/** A field that only catches keys is not for a thumb, and a backdrop is meant to lie under things. */
function isForThumb(view) {
  if (!isControl(view) || view.props.accessibilityLabel === 'Hardware scanner input') return false;
  const { width, height } = boxOf(view);
  return width < phone.screen.width || height < phone.screen.height;
}

const corner = (across, down) => (box) => ({
  x: box.x + CORNER + across * (box.width - 2 * CORNER),
  y: box.y + CORNER + down * (box.height - 2 * CORNER),
});
const CENTRE_AND_CORNERS = [centreOf, corner(0, 0), corner(1, 0), corner(0, 1), corner(1, 1)];

/** The middle of what a control shares with each other one, as a place on that control. */
function overlaps(control, others) {
  const a = boxOf(control);
  return others.flatMap((other) => {
    const b = boxOf(other);
    const [x, y] = [Math.max(a.x, b.x), Math.max(a.y, b.y)];
    const width = Math.min(a.x + a.width, b.x + b.width) - x;
    const height = Math.min(a.y + a.height, b.y + b.height) - y;
    if (other === control || width <= ROUNDING || height <= ROUNDING) return [];
    return (box) => centreOf({ x: x - a.x + box.x, y: y - a.y + box.y, width, height });
  });
}

function faultAt(control, pointOf) {
  const point = pointOf(boxOf(control));
  const { height, insets } = phone.screen;
  const isUnderBar = point.y < insets.top || point.y > height - insets.bottom;
  return obstacleAt(point, control) ?? (isUnderBar ? 'is under a system bar' : null);
}

/** Scrolls only to look: the app hears nothing, and everything is put back. */
function faultAfterScrolling(control, pointOf) {
  const before = scrollViewsAround(control).map((view) => [view, view.scrolled]);
  const scroll = (view, offset) => void (view.scrolled = offset);
  scrollToPoint(control, pointOf, scroll);
  const fault = faultAt(control, pointOf);
  before.forEach(([view, offset]) => scroll(view, offset));
  return fault;
}

function controlFault(control, controls) {
  for (const pointOf of [...CENTRE_AND_CORNERS, ...overlaps(control, controls)]) {
    const fault = faultAt(control, pointOf) && faultAfterScrolling(control, pointOf);
    if (fault) return fault;
  }
  const { width, height } = touchBoxOf(control);
  return Math.min(width, height) < LEAST_TARGET - 0.5 ? `is under ${LEAST_TARGET} points` : null;
}

/** A row that fails to wrap leaves its text a sliver. A long code in a wide box may break anywhere. */
function isSqueezed({ frame, node, paragraph }) {
  const padding = node.getComputedPadding(Edge.Left) + node.getComputedPadding(Edge.Right);
  const room = frame.width - padding + ROUNDING;
  return frame.width < phone.screen.width * SLIVER && sizeOfText(paragraph, room).breaksWord;
}

function textFault(text) {
  if (isSqueezed(text)) return 'is so narrow that a word breaks';
  const box = boxOf(text);
  const sticksOutOf = ({ x, width }) =>
    box.x < x - ROUNDING || box.x + box.width > x + width + ROUNDING;
  let isPlacedFreely = false;
  for (const view of lineOf(text)) {
    if (isScrollView(view) && view.props.horizontal) return null;
    if (!isPlacedFreely && sticksOutOf(boxOf(view))) return `overflows ${describeView(view)}`;
    isPlacedFreely ||= view.style.position === 'absolute';
  }
  return sticksOutOf({ x: 0, width: phone.screen.width }) ? 'overflows the screen' : null;
}

/** A screen reader names a stop by its label, or else by the text that is inside it natively. */
function isNamelessStop(view) {
  const { type, props } = view;
  if (type !== 'View' || !isStop(view) || !isNativeView(view)) return false;
  return !(props['aria-label'] ?? props.accessibilityLabel) && nativeChildren(view).length === 0;
}

/**
 * What is wrong with the screen as it shows now, a sentence for each fault: controls in front that
 * a thumb cannot reach all over, even by scrolling, or that are too small; Tab stops with no
 * name; and text that sticks out sideways or is squeezed.
 */
export function layoutFaults() {
  const window = topWindow(layOut());
  const controls = viewsInFront(window).filter(isForThumb);
  const texts = shownViews(window).filter((view) => view.type === 'Text' && !isUnseen(view));
  return [
    ...controls.map((control) => [control, controlFault(control, controls)]),
    ...viewsInFront(window).map((view) => [view, isNamelessStop(view) && 'is a nameless Tab stop']),
    ...texts.map((text) => [text, textFault(text)]),
  ]
    .filter(([, fault]) => fault)
    .map(([view, fault]) => `${describeView(view)} ${fault}`);
}
