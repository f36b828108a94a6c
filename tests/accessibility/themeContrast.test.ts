import { DARK_COLORS, HEADER_COLORS, LIGHT_COLORS, TONE_COLORS } from '@/theme/colors';

import { getContrastRatio } from './contrastRatio';

const TEXT_COLORS = [
  'text',
  'textSecondary',
  'textStale',
  'primary',
  'success',
  'warning',
  'danger',
  'info',
];

const COLOR_PAIRS = [
  ...['background', 'surface', 'surfaceMuted'].flatMap((background) =>
    TEXT_COLORS.map((text) => [text, background]),
  ),
  ...Object.values(TONE_COLORS).flatMap(({ foreground, background }) =>
    [foreground, 'text', 'primary'].map((text) => [text, background]),
  ),
  ...['primary', 'warning', 'danger'].map((background) => ['onPrimary', background]),
];

it.each([
  ['#000000', 21],
  ['#777777', 4.48],
])('measures %s on white as %d:1', (color, expected) => {
  expect(getContrastRatio(color, '#FFFFFF')).toBeCloseTo(expected);
});

it.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
  ['header', HEADER_COLORS],
])('holds each pair of the %s colors to 4.5:1', (_name, colors) => {
  const failingPairs = COLOR_PAIRS.filter(
    ([text, background]) => getContrastRatio(colors[text], colors[background]) < 4.5,
  );

  expect(failingPairs).toEqual([]);
});
