import { getGaugeSizes } from '../gaugeSizes';

it.each([
  [390, 844, 'large', 'regular'],
  [844, 390, 'large', 'regular'],
  [375, 1_180, 'large', 'regular'],
  [1_180, 820, 'large', 'large'],
  [820, 1_180, 'extraLarge', 'extraLarge'],
])('sizes the tiles of a %d x %d window', (width, height, headerSize, gridSize) => {
  expect(getGaugeSizes({ width, height })).toEqual({ headerSize, gridSize });
});
