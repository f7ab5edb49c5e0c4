import { createContext, use } from 'react';
import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

const light = {
  page: '#F5F6F9',
  card: '#FFFFFF',
  well: '#EAEEF4',
  line: '#DCE1E9',
  fieldLine: '#7C8898',
  ink: '#11161D',
  muted: '#556170',
  accent: '#1F5FDC',
  link: '#1F5FDC',
  accentWash: '#E5EDFD',
  onAccent: '#FFFFFF',
  danger: '#B92E16',
  dangerWash: '#FDECE8',
  onDanger: '#FFFFFF',
  caution: '#FFD15C',
  onCaution: '#3A2700',
  success: '#17753F',
  onSuccess: '#FFFFFF',
  knob: '#FFFFFF',
};

export type Palette = typeof light;
export type Tone = keyof Palette;

const dark: Palette = {
  ...light,
  page: '#0F1116',
  card: '#191D25',
  well: '#272E39',
  line: '#2F3742',
  fieldLine: '#6F7C8D',
  ink: '#F2F4F8',
  muted: '#A3AEBC',
  accent: '#7AA7FF',
  link: '#7AA7FF',
  accentWash: '#1B2A47',
  onAccent: '#0A1222',
  danger: '#FF8A78',
  dangerWash: '#3A1D18',
  onDanger: '#240904',
  success: '#5FD38D',
  onSuccess: '#06200F',
};

export const palettes = { light, dark };

/** Over the camera there is one look, and its cards are dark enough to be read on a white label. */
const camera: Palette = {
  ...light,
  page: '#07090C',
  card: 'rgba(0,0,0,0.74)',
  well: 'rgba(255,255,255,0.18)',
  line: 'rgba(255,255,255,0.16)',
  ink: '#FFFFFF',
  muted: '#E4E8EE',
  link: '#FFFFFF',
};

export const BACKDROP = 'rgba(0,0,0,0.45)';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const corner = { control: 12, card: 16, sheet: 24, round: 999 };
export const target = { control: 48, key: 56 };
export const PRESSED_OPACITY = 0.6;

export const typeScale = {
  quantity: { fontSize: 44, fontWeight: '700' },
  figure: { fontSize: 34, fontWeight: '700' },
  key: { fontSize: 26, fontWeight: '700' },
  code: { fontSize: 24, fontWeight: '700' },
  title: { fontSize: 21, fontWeight: '700' },
  prompt: { fontSize: 19 },
  strong: { fontSize: 16, fontWeight: '700' },
  body: { fontSize: 16 },
  message: { fontSize: 15, fontWeight: '700' },
  note: { fontSize: 14 },
  tag: { fontSize: 14, fontWeight: '700' },
  small: { fontSize: 13 },
  label: { fontSize: 13, fontWeight: '600', letterSpacing: 0.4, textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;

export type TextSize = keyof typeof typeScale;

/** How far text follows the phone's text size. `pinned` is for what must keep its place. */
export const textGrowth = { usual: 2, pinned: 1.25 };

export const layout = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  grow: { flexGrow: 1 },
  centred: { alignItems: 'center' },
  shrink: { minWidth: 0, flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrap: { flexDirection: 'row', alignItems: 'center', flexWrap: 'wrap', gap: space.sm },
  stack: { gap: space.sm },
  tight: { gap: space.xs },
  centredText: { textAlign: 'center' },
  /** Above its parent's top edge, where it covers nothing and no browser can scroll to it. */
  offScreen: { position: 'absolute', left: 0, right: 0, bottom: '100%' },
});

/** A palette, with a ready style for each colour, so that drawing makes no style of its own. */
interface Look {
  palette: Palette;
  ink: Record<Tone, TextStyle>;
  ground: Record<Tone, Pick<ViewStyle, 'backgroundColor'>>;
}

function lookOf(palette: Palette): Look {
  const each = (property: string): Record<Tone, object> =>
    StyleSheet.create(
      Object.fromEntries(
        Object.entries(palette).map(([tone, colour]) => [tone, { [property]: colour }]),
      ),
    ) as Record<Tone, object>;
  return { palette, ink: each('color'), ground: each('backgroundColor') };
}

export const looks = { light: lookOf(light), dark: lookOf(dark), camera: lookOf(camera) };

export const LookContext = createContext(looks.light);

export const useLook = (): Look => use(LookContext);
export const usePalette = (): Palette => useLook().palette;
