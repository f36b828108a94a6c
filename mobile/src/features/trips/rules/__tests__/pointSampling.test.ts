import { createStartedRecorder, START_TIME_MS } from './TestRecorder';

it.each([
  [0, [0, 10, 20]],
  [18, [0, 10, 20]],
  [54, [0, 7, 14]],
  [108, [0, 4, 8, 12, 16, 20]],
])('at %d km/h stores points at seconds %j', (speedKph, expectedSeconds) => {
  const { points } = createStartedRecorder().driveTruck(21, { speedKph, hasFixes: true });

  expect(points.map((point) => (point.ts - START_TIME_MS) / 1_000)).toEqual(expectedSeconds);
});

it('stores no further points while the engine is off', () => {
  const recorder = createStartedRecorder().driveTruck(600, {
    speedKph: 0,
    hasFixes: true,
    getMetrics: () => ({ rpm: 0 }),
  });

  expect(recorder.points).toHaveLength(1);
});

it('rounds the values of a point', () => {
  const recorder = createStartedRecorder().advanceSeconds(1);

  recorder.sendFix({
    lat: 41.2565249,
    lon: -95.9345051,
    speedKph: 82.4567,
    timestampMs: START_TIME_MS + 500.7,
  });

  expect(recorder.points).toEqual([
    { seq: 0, ts: START_TIME_MS + 501, lat: 41.25652, lon: -95.93451, speedKph: 82.5 },
  ]);
});

it('stores no GPS speed that the server would reject', () => {
  expect(createStartedRecorder().sendFix({ speedKph: 340 }).points[0].speedKph).toBeNull();
});

it('dates a fix from the future at its receipt', () => {
  expect(
    createStartedRecorder().sendFix({ timestampMs: START_TIME_MS + 60_000 }).points[0].ts,
  ).toBe(START_TIME_MS);
});
