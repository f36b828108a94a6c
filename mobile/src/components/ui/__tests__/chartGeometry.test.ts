import fc from 'fast-check';

import { buildLinePath, getAxisRange } from '../chartGeometry';

it.each([
  [[0, 66], { min: 0, max: 80 }],
  [[0, 100], { min: 0, max: 100 }],
  [[0, 1_704], { min: 0, max: 1_800 }],
  [[185.2, 206.6], { min: 180, max: 220 }],
  [[-12, 3], { min: -12, max: 4 }],
  [[0], { min: 0, max: 2 }],
])('rounds the axis of %j to %j', (values, expected) => {
  expect(getAxisRange(values)).toEqual(expected);
});

it('keeps every value on the axis', () => {
  const value = fc.integer({ min: -600, max: 210_000_000 }).map((tenths) => tenths / 10);

  fc.assert(
    fc.property(fc.array(value, { minLength: 1 }), (values) => {
      const { min, max } = getAxisRange(values);

      expect(values.filter((value) => value < min || value > max)).toEqual([]);
    }),
    { seed: 1 },
  );
});

it('draws the highest value at the top', () => {
  expect(buildLinePath([0, 10], { min: 0, max: 10 }, 100, 50)).toBe('M0.0 50.0h0.1L100.0 0.0');
});

it('starts a new segment after a gap', () => {
  expect(buildLinePath([0, null, 5], { min: 0, max: 10 }, 100, 50)).toBe(
    'M0.0 50.0h0.1M100.0 25.0h0.1',
  );
});
