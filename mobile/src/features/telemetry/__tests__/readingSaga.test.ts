import { START_TIME_MS, TestApp } from '@tests/support/TestApp';

import { ALL_METRIC_FIELDS } from '@/features/link/__tests__/frameFixtures';

let app;

beforeEach(async () => {
  app = await new TestApp().start();
});

function getReadingOffsetsMs() {
  return app.getRows('SELECT ts FROM readings ORDER BY rowid').map(({ ts }) => ts - START_TIME_MS);
}

function getLastReading() {
  return app.getRows('SELECT * FROM readings ORDER BY ts').at(-1);
}

it('stores each metric in its own column', async () => {
  await app.sendFrame(ALL_METRIC_FIELDS);

  expect(getLastReading()).toMatchObject({
    speedKph: 82.5,
    rpm: 1450,
    fuelPct: 61.2,
    defPct: 74,
    engineLoadPct: 38,
    coolantC: 88,
    oilTempC: 97,
    intakeC: 41,
    oilKpa: 310,
    boostKpa: 140,
    airBrakeKpa: 820,
    odometerKm: 412305.4,
    engineHours: 9120.6,
  });
});

it.each([1_000, 100])('stores a reading every 5 s from a frame every %d ms', async (intervalMs) => {
  for (let elapsedMs = 0; elapsedMs < 12_000; elapsedMs += intervalMs) {
    await app.sendFrame({ spd: 60 });
    await app.advanceTime(intervalMs);
  }

  expect(getReadingOffsetsMs()).toEqual([0, 5_000, 10_000]);
});

it('stores nothing while no frame arrives', async () => {
  await app.sendFrame({ spd: 60 });

  await app.advanceTime(30_000);

  expect(getReadingOffsetsMs()).toEqual([0]);
});

it('stores nothing for frames without engine data', async () => {
  await app.sendFrames(10, {});

  expect(getReadingOffsetsMs()).toEqual([]);
});

it('keeps storing readings after the clock is set back', async () => {
  await app.sendFrame({ spd: 60 });
  jest.setSystemTime(START_TIME_MS - 60_000);

  await app.sendFrames(6, { spd: 60 });

  expect(getReadingOffsetsMs()).toEqual([0, -60_000, -55_000]);
});

it.each([
  [10, 9120.6],
  [15, null],
])('stores engine hours that are %d s old as %s', async (ageSec, expected) => {
  await app.sendFrames(1, { hrs: 9120.6 });

  await app.sendFrames(ageSec, { spd: 60 });

  expect(getLastReading().engineHours).toBe(expected);
});

it.each([
  [10, { lat: 41.25, lon: -95.93 }],
  [15, { lat: null, lon: null }],
])('stores a position that is %d s old as %j', async (ageSec, expected) => {
  await app.sendFrames(1, { spd: 60, lat: 41.25, lon: -95.93 });

  await app.sendFrames(ageSec, { spd: 60 });

  expect(getLastReading()).toMatchObject(expected);
});
