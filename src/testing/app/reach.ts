/** What a Counter can see and touch, in the terms of the controls rather than of the views. */
import { boxOf, contains, isScrollView, scrollOffset } from './native/boxes';
import { hitTest } from './native/hitTest';
import { isModal, lineOf } from './native/views';
import { keyboardTop } from './native/window';
import { phone } from './phone';

const CONTROL_ROLE = /^(button|switch|tab|radio|checkbox|link|menuitem)$/;

const roleOf = ({ type, props }) =>
  type === 'TextInput' ? 'field' : (props.role ?? props.accessibilityRole);

export const isControl = (view) => view.type === 'TextInput' || CONTROL_ROLE.test(roleOf(view));

const textsOf = (instance) => instance.text ?? instance.children.flatMap(textsOf);

export function nameOf({ props, instance, type }) {
  const label = props['aria-label'] ?? props.accessibilityLabel;
  return label ?? textsOf(instance).join(type === 'Text' ? '' : ' ');
}

export function describeView(view) {
  const { x, y, width, height } = boxOf(view);
  const name = isControl(view) || view.type === 'Text' ? nameOf(view) : view.props.testID;
  const kind = isControl(view) ? roleOf(view) : (view.type ?? 'root');
  const [left, top, across, down] = [x, y, width, height].map(Math.round);
  return `${kind}${name ? ` "${name}"` : ''} (${across}x${down} at ${left},${top})`;
}

export const centreOf = (box) => ({ x: box.x + box.width / 2, y: box.y + box.height / 2 });

/** Why a touch at this point would not reach the view. Null if it would. */
export function obstacleAt(point, view) {
  if (!contains({ x: 0, y: 0, ...phone.screen }, point)) return 'is off the screen';
  if (point.y >= keyboardTop()) return 'is under the keyboard';
  const hit = hitTest(point, view);
  const control = lineOf(hit).find(isControl);
  const reaches = isControl(view) ? control === view : lineOf(hit).includes(view);
  return reaches ? null : `loses the touch to ${describeView(control ?? hit)}`;
}

export function scrollViewsAround(view) {
  const line = lineOf(view.parent);
  const modal = line.findIndex(isModal);
  return line
    .slice(0, modal < 0 ? line.length : modal)
    .filter((around) => isScrollView(around) && around.props.scrollEnabled !== false);
}

/** Brings a point as near as it goes to the middle of what shows of each scroll view around it. */
export function scrollToPoint(view, pointOf, scroll) {
  for (const scrollView of scrollViewsAround(view)) {
    const box = boxOf(scrollView);
    const middle = centreOf({ ...box, height: Math.min(box.height, keyboardTop() - box.y) });
    const point = pointOf(boxOf(view));
    const { x, y } = scrollOffset(scrollView);
    scroll(scrollView, { x: x + point.x - middle.x, y: y + point.y - middle.y });
  }
}
