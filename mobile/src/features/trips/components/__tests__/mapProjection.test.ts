import { createProjection, expandBounds, getBounds, getScaleValue } from '../mapProjection';

const SIZE = { width: 300, height: 200 };

it('fits a route inside the padding, north up, with longitude halved at 60 degrees', () => {
  const route = [
    { lat: 59.5, lon: 10 },
    { lat: 60.5, lon: 11 },
  ];

  const { projectPosition } = createProjection(getBounds(route), SIZE, 20);

  expect(route.map(projectPosition)).toEqual([
    { x: expect.closeTo(110), y: 180 },
    { x: expect.closeTo(190), y: 20 },
  ]);
});

it('adds twice as many degrees of longitude as of latitude at 60 degrees', () => {
  const bounds = { center: { lat: 60, lon: 10 }, latSpan: 1, lonSpan: 1 };

  expect(expandBounds(bounds, 11.12)).toMatchObject({
    latSpan: expect.closeTo(1.2),
    lonSpan: expect.closeTo(1.4),
  });
});

it('centers a single position', () => {
  const position = { lat: 41, lon: -96 };

  expect(createProjection(getBounds([position]), SIZE, 20).projectPosition(position)).toEqual({
    x: 150,
    y: 100,
  });
});

it.each([
  [0.04, 0.1],
  [0.3, 0.2],
  [1.9, 1],
  [73, 50],
])('rounds a scale of %d to %d', (maxValue, expected) => {
  expect(getScaleValue(maxValue)).toBe(expected);
});
