import { looks, palettes } from '@/ui/theme';

function luminance(hex) {
  const [r, g, b] = hex.match(/\w\w/g).map((pair) => {
    const share = parseInt(pair, 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(a, b) {
  const [dim, bright] = [luminance(a), luminance(b)].sort((x, y) => x - y);
  return (bright + 0.05) / (dim + 0.05);
}

const PAIRS = [
  ...['ink', 'muted', 'accent', 'link', 'danger'].flatMap((ink) =>
    ['page', 'card', 'well'].map((ground) => [ink, ground, 4.5]),
  ),
  ['accent', 'accentWash', 4.5],
  ['danger', 'dangerWash', 4.5],
  ['onAccent', 'accent', 4.5],
  ['onDanger', 'danger', 4.5],
  ['onCaution', 'caution', 4.5],
  ['onSuccess', 'success', 4.5],
  ['success', 'card', 4.5],
  ['ink', 'accentWash', 4.5],
  ['fieldLine', 'card', 3],
];

describe.each(Object.entries(palettes))('%s', (_, palette) => {
  test.each(PAIRS)('%s on %s has a contrast of %d', (ink, ground, least) => {
    expect(contrast(palette[ink], palette[ground])).toBeGreaterThanOrEqual(least);
  });
});

test.each(['ink', 'muted', 'link'])(
  'over a white label, the camera’s %s has a contrast of 4.5',
  (ink) => {
    const { palette } = looks.camera;
    const cover = Number(/[\d.]+(?=\))/.exec(palette.card));
    const grey = Math.round(255 * (1 - cover)).toString(16);
    expect(contrast(palette[ink], grey.repeat(3))).toBeGreaterThanOrEqual(4.5);
  },
);
