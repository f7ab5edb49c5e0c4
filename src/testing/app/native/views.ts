/**
 * The views that React has rendered, laid out. Each has its `type`, `props`, flat `style`, `parent`,
 * `children`, and a `frame` inside its parent. Only what has changed is laid out again.
 *
 * Both phones: ShadowTree.cpp and YogaLayoutableShadowNode.cpp. A Modal: ModalHostViewShadowNode.cpp.
 */
import { StyleSheet } from 'react-native';
import { MeasureMode } from 'yoga-layout/load';

import { phone } from '../phone';
import { emit } from './bridge';
import { paragraphOf, sizeOfText } from './textSize';
import { createNode, setStyle } from './yoga';

const HOLDS_TEXT = new Set(['Text', 'TextInput']);

export const isModal = ({ type }) => type === 'RCTModalHostView';

/** From the test renderer's host instance to its view. */
const views = new WeakMap();
let container = null;
let laidOutFor = null;

/** The size that a native view has of itself. */
function ownStyle(view) {
  const { type, props } = view;
  const { width, height } = phone.screen;
  if (type === undefined) return { width, height };
  if (isModal(view)) return { position: 'absolute', width, height };
  if (/Switch$/.test(type)) return { width: 51, height: 31 };
  if (type === 'RNCSafeAreaView') throw new Error("The tests' layout has no SafeAreaView");
  if (type !== 'ActivityIndicator') return {};
  const size = { small: 20, large: 36 }[props.size ?? 'small'] ?? props.size;
  return { minWidth: size, minHeight: size };
}

function createView(instance) {
  const node = createNode();
  const view = { instance, type: instance.type, node, children: [], isAttached: true };
  view.scrolled = { x: 0, y: 0 };
  if (HOLDS_TEXT.has(view.type)) {
    node.setMeasureFunc((width, mode) =>
      sizeOfText(view.paragraph, mode === MeasureMode.Undefined ? Infinity : width),
    );
  }
  views.set(instance, view);
  return view;
}

function destroy(view) {
  view.children.forEach(destroy);
  view.isAttached = false;
  view.node.free();
  views.delete(view.instance);
}

function updateText(view) {
  const paragraph = JSON.stringify(paragraphOf(view.instance));
  if (paragraph !== view.paragraph) view.node.markDirty();
  view.paragraph = paragraph;
}

function updateChildren(view, children) {
  const earlier = view.children;
  if (children.length === earlier.length && children.every((c, i) => c === earlier[i])) return;
  for (const child of earlier) view.node.removeChild(child.node);
  earlier.filter((child) => !children.includes(child)).forEach(destroy);
  children.forEach((child, i) => {
    child.parent = view;
    view.node.insertChild(child.node, i);
  });
  view.children = children;
}

function update(instance, isNewScreen) {
  const view = views.get(instance) ?? createView(instance);
  const props = instance.props ?? view.props ?? {};
  const hasChanged = isNewScreen || props !== view.props || instance.isHidden !== view.isSuspended;
  if (hasChanged) {
    view.props = props;
    view.isSuspended = instance.isHidden;
    view.style = { ...ownStyle(view), ...StyleSheet.flatten(props.style) };
    if (view.isSuspended) view.style.display = 'none';
    setStyle(view.node, view.style);
  }
  if (!HOLDS_TEXT.has(view.type)) {
    if (instance.children.some((child) => child.tag === 'TEXT')) {
      throw new Error('Text strings must be rendered within a <Text> component');
    }
    updateChildren(
      view,
      instance.children.map((child) => update(child, isNewScreen)),
    );
  } else if (hasChanged || typeof props.children === 'object') {
    // A component inside a text can change while the text's own props stay.
    updateText(view);
  }
  return view;
}

function readFrames(view) {
  if (view.frame && !view.node.hasNewLayout()) return;
  view.node.markLayoutSeen();
  const { left: x, top: y, width, height } = view.node.getComputedLayout();
  const frame = { x, y, width, height };
  if (Object.keys(frame).some((key) => frame[key] !== view.frame?.[key])) {
    view.frame = frame;
    if (view.props.onLayout) emit(view, 'onLayout', { layout: frame });
  }
  view.children.forEach(readFrames);
}

/** Brings the views up to date with React's last commit, and returns the root, if there is one. */
export function layOut() {
  if (!container) return null;
  const root = update(container, laidOutFor !== phone.screen);
  laidOutFor = phone.screen;
  if (root.node.isDirty() || !root.frame) {
    root.node.calculateLayout(undefined, undefined);
    readFrames(root);
  }
  return root;
}

/** Puts what Testing Library has rendered on the screen, in place of what was there. */
export function mount(rendered) {
  if (views.has(container)) destroy(views.get(container));
  let fiber = rendered?.UNSAFE_root._fiber;
  while (fiber?.return) fiber = fiber.return;
  container = fiber?.stateNode.containerInfo ?? null;
}

function viewOfFiber(fiber) {
  while (fiber && typeof fiber.type !== 'string') fiber = fiber.child;
  layOut();
  return views.get(fiber?.stateNode);
}

/** The view of an element that a query has found. A text inside another has none. */
export const viewOf = (element) => viewOfFiber(element._fiber);

/** Under Jest, a ref to a native view holds the class instance that renders it. */
export const viewOfRef = (ref) => viewOfFiber(ref._reactInternals);
export const refOf = (view) => view.instance.internalInstanceHandle?.return?.stateNode;

/** The view, its parent, and so on to the root. */
export const lineOf = (view) => (view ? [view, ...lineOf(view.parent)] : []);
