/**
 * Where a view is on the screen, after scrolling and transforms. A rotation leaves a box as it is.
 *
 * Both phones: LayoutableShadowNode.cpp, and `measure` in DOM.cpp.
 */
import { isModal, viewOfRef } from './views';

export const isScrollView = (view) => /ScrollView$/.test(view.type);

export const contains = (box, { x, y }) =>
  x >= box.x && x < box.x + box.width && y >= box.y && y < box.y + box.height;

/** How far a scroll view can go. */
export function scrollRange(view) {
  const content = view.children.at(-1).frame;
  const { horizontal } = view.props;
  return {
    x: horizontal ? Math.max(0, content.width - view.frame.width) : 0,
    y: horizontal ? 0 : Math.max(0, content.height - view.frame.height),
  };
}

/** A scroll view whose content has shrunk goes back by as much. */
export function scrollOffset(view) {
  if (!isScrollView(view)) return view.scrolled;
  const range = scrollRange(view);
  const within = (axis) => Math.max(0, Math.min(view.scrolled[axis], range[axis]));
  return { x: within('x'), y: within('y') };
}

const pointsOf = (length, whole) =>
  typeof length === 'string' ? (parseFloat(length) / 100) * whole : length;

/** Takes a box from inside a view to the view's parent. */
function toParent(box, { frame, style }) {
  if (typeof style.transform === 'string') throw new Error('Give a transform as an array');
  let { x, y, width, height } = box;
  // The last transform is applied first, about the view's centre.
  for (const step of [...(style.transform ?? [])].reverse()) {
    const { scale = 1, scaleX = scale, scaleY = scale, translateX = 0, translateY = 0 } = step;
    if (step.matrix) throw new Error("The tests' layout has no matrix transforms");
    x = frame.width / 2 + (x - frame.width / 2) * scaleX + pointsOf(translateX, frame.width);
    y = frame.height / 2 + (y - frame.height / 2) * scaleY + pointsOf(translateY, frame.height);
    width *= scaleX;
    height *= scaleY;
  }
  return { x: x + frame.x, y: y + frame.y, width, height };
}

export function boxOf(view) {
  let box = { x: 0, y: 0, width: view.frame.width, height: view.frame.height };
  // A Modal is a window of its own.
  for (let inner = view; inner.parent && !isModal(inner); inner = inner.parent) {
    box = toParent(box, inner);
    const offset = scrollOffset(inner.parent);
    box.x -= offset.x;
    box.y -= offset.y;
  }
  // A negative scale mirrors a box.
  return {
    x: box.x + Math.min(0, box.width),
    y: box.y + Math.min(0, box.height),
    width: Math.abs(box.width),
    height: Math.abs(box.height),
  };
}

/** For the prototypes of what refs hold. As in Fabric, they answer at once, or never. */
export const measuring = {
  measure(tell) {
    const view = viewOfRef(this);
    if (!view) return;
    const { x, y, width, height } = boxOf(view);
    tell(view.frame.x, view.frame.y, width, height, x, y);
  },
  measureInWindow(tell) {
    this.measure((_x, _y, width, height, x, y) => tell(x, y, width, height));
  },
};
