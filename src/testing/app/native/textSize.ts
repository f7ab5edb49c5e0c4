/**
 * The size of text, by estimate: the widths are near Roboto's and San Francisco's, not theirs.
 *
 * Android: TextLayoutManager.kt. iOS: RCTTextLayoutManager.mm. Nesting: BaseTextShadowNode.cpp.
 */
import { Platform, StyleSheet } from 'react-native';

import { phone } from '../phone';

/** In ems. The first pattern that matches counts. */
const WIDTHS = [
  [/[\p{M}\p{Cf}\n]/u, 0],
  [/[\sijlI.,:;'’!|·]/, 0.25],
  [/[frt()[\]/\-"“”*]/, 0.34],
  [/[mwMW@%—…]/, 0.85],
  [/\d/, Platform.select({ android: 0.56, ios: 0.59 })],
  [/\p{Lu}/u, 0.64],
  [/[\u2e80-\u{10ffff}]/u, 1],
  [/[^]/, 0.54],
];
const FACE_WIDTH = Platform.select({ android: 1, ios: 1.03 });
const BOLD_WIDTH = 1.05;
const LINE_HEIGHT = Platform.select({ android: 1.17, ios: 1.19 });
/** Android's `includeFontPadding`, which a text has once, whatever its lines. */
const FONT_PADDING = Platform.select({ android: 0.16, ios: 0 });

const INHERITED = ['fontSize', 'fontWeight', 'lineHeight', 'letterSpacing', 'textTransform'];

/** A nested text takes from the one around it whatever it does not set. */
function fontOf(props, around = {}) {
  const style = StyleSheet.flatten(props.style) ?? {};
  const font = {
    allowFontScaling: props.allowFontScaling ?? around.allowFontScaling,
    maxFontSizeMultiplier: props.maxFontSizeMultiplier ?? around.maxFontSizeMultiplier,
  };
  for (const name of INHERITED) font[name] = style[name] ?? around[name];
  return font;
}

function runsOf(instance, around) {
  if (instance.tag === 'TEXT') return [{ text: instance.text, font: around }];
  if (instance.type !== 'Text') throw new Error("The tests' layout has no views inside text");
  const font = fontOf(instance.props, around);
  return instance.children.flatMap((child) => runsOf(child, font));
}

/** All that the size of a Text or a TextInput depends on. */
export function paragraphOf(instance) {
  const { props } = instance;
  const { fontScale } = phone.screen;
  if (instance.type === 'TextInput') {
    const runs = [{ text: props.text || props.placeholder || ' ', font: fontOf(props) }];
    return { runs, fontScale, mostLines: props.multiline ? props.numberOfLines : 1 };
  }
  const leastScale = props.adjustsFontSizeToFit ? (props.minimumFontScale ?? 0.25) : 1;
  return { runs: runsOf(instance), fontScale, mostLines: props.numberOfLines, leastScale };
}

function scaleOf({ allowFontScaling, maxFontSizeMultiplier }, fontScale) {
  if (allowFontScaling === false) return 1;
  return maxFontSizeMultiplier >= 1 ? Math.min(fontScale, maxFontSizeMultiplier) : fontScale;
}

function glyphsOf({ text, font }, fontScale, shrink) {
  const scale = scaleOf(font, fontScale) * shrink;
  const size = (font.fontSize ?? 14) * scale;
  const isBold = font.fontWeight === 'bold' || font.fontWeight >= 600;
  const em = size * FACE_WIDTH * (isBold ? BOLD_WIDTH : 1);
  const shown = font.textTransform === 'uppercase' ? text.toUpperCase() : text;
  return [...shown].map((char) => ({
    char,
    width: em * WIDTHS.find(([pattern]) => pattern.test(char))[1] + (font.letterSpacing ?? 0),
    height: font.lineHeight ? font.lineHeight * scale : size * LINE_HEIGHT,
    padding: font.lineHeight ? 0 : size * FONT_PADDING,
  }));
}

const widthOf = (glyphs) => glyphs.reduce((sum, glyph) => sum + glyph.width, 0);
const largest = (numbers) => Math.max(0, ...numbers);

/** Breaks after a space or a hyphen, and inside a word only if it fills a line by itself. */
function breakLines(glyphs, room) {
  const lines = [[]];
  for (const glyph of glyphs) {
    const line = lines.at(-1);
    const overflows = line.length > 0 && widthOf(line) + glyph.width > room + 0.01;
    if (overflows && !/\s/.test(glyph.char)) {
      const wordStart = line.findLastIndex(({ char }) => char === ' ' || char === '-') + 1;
      lines.push(wordStart > 0 ? line.splice(wordStart) : []);
    }
    lines.at(-1).push(glyph);
    if (glyph.char === '\n') lines.push([]);
  }
  return lines;
}

function measure({ runs, fontScale, mostLines, leastScale = 1 }, room, shrink = 1) {
  const glyphs = runs.flatMap((run) => glyphsOf(run, fontScale, shrink));
  const lines = breakLines(glyphs, room);
  const shown = lines.slice(0, mostLines || Infinity);
  if (shown.length < lines.length && shrink - 0.05 >= leastScale) {
    return measure({ runs, fontScale, mostLines, leastScale }, room, shrink - 0.05);
  }
  const hasWrapped = lines.length > breakLines(glyphs, Infinity).length;
  const heights = shown.map((line) => largest(line.map((glyph) => glyph.height)));
  return {
    breaksWord: shown.slice(0, -1).some((line) => !/[\s-]/.test(line.at(-1).char)),
    width: hasWrapped ? room : Math.min(room, largest(lines.map(widthOf))),
    height: heights.reduce((a, b) => a + b) + largest(glyphs.map((glyph) => glyph.padding)),
  };
}

const sizes = new Map();

/** `paragraph` is JSON, so that it can be compared and looked up. `room` may be Infinity. */
export function sizeOfText(paragraph, room) {
  const key = `${room} ${paragraph}`;
  if (!sizes.has(key)) sizes.set(key, measure(JSON.parse(paragraph), room));
  return sizes.get(key);
}
