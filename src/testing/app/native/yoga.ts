/**
 * Styles as Yoga takes them.
 *
 * Both phones: YogaStylableProps.cpp and YogaLayoutableShadowNode.cpp. Text runs left to right.
 */
import nativeStyles from 'react-native/Libraries/Components/View/ReactNativeStyleAttributes';
import {
  Align,
  BoxSizing,
  Display,
  Edge,
  Errata,
  FlexDirection,
  Gutter,
  Justify,
  loadYoga,
  Overflow,
  PositionType,
  Wrap,
} from 'yoga-layout/load';

import { PIXELS_PER_POINT } from '../phone';

let engine;
let config;

export async function startYoga() {
  engine = await loadYoga();
  config = engine.Config.create();
  config.setErrata(Errata.All);
  config.setPointScaleFactor(PIXELS_PER_POINT);
}

export const createNode = () => engine.Node.create(config);

const capital = (word) => word[0].toUpperCase() + word.slice(1);

/** For a style whose values are words: 'flex-start' is Yoga's `FlexStart`. */
const word = (setter, choices) => (node, value) => {
  const name = value === 'nowrap' ? 'NoWrap' : value.split('-').map(capital).join('');
  if (!(name in choices)) throw new Error(`The tests' layout does not know the value "${value}"`);
  node[setter](choices[name]);
};

const SETTERS = {
  alignContent: word('setAlignContent', Align),
  alignItems: word('setAlignItems', Align),
  alignSelf: word('setAlignSelf', Align),
  boxSizing: word('setBoxSizing', BoxSizing),
  display: word('setDisplay', Display),
  flexDirection: word('setFlexDirection', FlexDirection),
  flexWrap: word('setFlexWrap', Wrap),
  justifyContent: word('setJustifyContent', Justify),
  overflow: word('setOverflow', Overflow),
  position: word('setPositionType', PositionType),
  gap: (node, value) => node.setGap(Gutter.All, value),
  rowGap: (node, value) => node.setGap(Gutter.Row, value),
  columnGap: (node, value) => node.setGap(Gutter.Column, value),
  aspectRatio(node, value) {
    const [width, height = 1] = String(value).split('/');
    node.setAspectRatio(width / height);
  },
};

for (const name of ['flex', 'flexGrow', 'flexShrink', 'flexBasis', 'width', 'height']) {
  SETTERS[name] = (node, value) => node[`set${capital(name)}`](value);
}
for (const name of ['minWidth', 'minHeight', 'maxWidth', 'maxHeight']) {
  SETTERS[name] = (node, value) => value !== 'auto' && node[`set${capital(name)}`](value);
}

const SIDES = ['Top', 'Bottom', 'Left', 'Right', 'Start', 'End'];
const PHYSICAL_EDGES = Object.fromEntries(SIDES.map((side) => [side, Edge[side]]));
const LOGICAL_EDGES = {
  '': Edge.All,
  Horizontal: Edge.Horizontal,
  Vertical: Edge.Vertical,
  Inline: Edge.Horizontal,
  InlineStart: Edge.Start,
  InlineEnd: Edge.End,
  Block: Edge.Vertical,
  BlockStart: Edge.Top,
  BlockEnd: Edge.Bottom,
};

const offset = (edge) => (node, value) =>
  value === 'auto' ? node.setPositionAuto(edge) : node.setPosition(edge, value);

for (const [name, edge] of Object.entries({ ...PHYSICAL_EDGES, ...LOGICAL_EDGES })) {
  SETTERS[`margin${name}`] = (node, value) => node.setMargin(edge, value);
  SETTERS[`padding${name}`] = (node, value) => node.setPadding(edge, value);
  SETTERS[`border${name}Width`] = (node, value) => node.setBorder(edge, value);
  SETTERS[name in PHYSICAL_EDGES ? name.toLowerCase() : `inset${name}`] = offset(edge);
}

/** Styles that move no box in Yoga. The sizes of text, transforms and touches are dealt with apart. */
const NOT_FOR_YOGA = new RegExp(
  'color|radius|shadow|background|^(font|text|outline|transform|border(Style|Curve)|opacity|' +
    'elevation|zIndex|pointerEvents|cursor|userSelect|filter|mixBlendMode|isolation|lineHeight|' +
    'letterSpacing|includeFontPadding|verticalAlign|writingDirection|backface|resizeMode|objectFit)',
  'i',
);

function layoutStyles(style) {
  // A phone never hears of a style that is only for browsers.
  const entries = Object.entries(style).filter(([name, value]) => {
    return name in nativeStyles && value != null && !NOT_FOR_YOGA.test(name);
  });
  const unknown = entries.find(([name]) => !(name in SETTERS));
  if (unknown) throw new Error(`The tests' layout does not know the style "${unknown[0]}"`);
  return entries;
}

const styledNodes = new Map();

/** Yoga lays a node out again only if this changes its style. */
export function setStyle(node, style) {
  const entries = layoutStyles(style);
  const key = JSON.stringify(entries);
  if (!styledNodes.has(key)) {
    const styled = createNode();
    for (const [name, value] of entries) SETTERS[name](styled, value);
    styledNodes.set(key, styled);
  }
  node.copyStyle(styledNodes.get(key));
}
