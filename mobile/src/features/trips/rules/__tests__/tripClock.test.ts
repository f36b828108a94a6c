import { START_TIME_MS, TestRecorder } from './TestRecorder';

describe.each([
  ['back a minute', -60_000],
  ['back a day', -86_400_000],
])('with the clock set %s while driving', (_title, changeMs) => {
  it.each(['frame', 'tick'])('keeps the totals if a %s comes first', (firstEvent) => {
    const recorder = new TestRecorder().driveTruck(100, { hasFixes: true });

    recorder.nowMs += changeMs;
    if (firstEvent === 'tick') recorder.applyEvent('tick');
    recorder.driveTruck(101, { hasFixes: true }).applyEvent('end');

    expect(recorder.endedTrips).toMatchObject([
      { endedAt: START_TIME_MS + 201_000, durationSec: 201, distanceKm: 4 },
    ]);
  });

  it('continues storing points in order', () => {
    const recorder = new TestRecorder()
      .applyEvent('start')
      .driveTruck(15, { speedKph: 18, hasFixes: true });

    recorder.nowMs += changeMs;
    recorder.driveTruck(16, { speedKph: 18, hasFixes: true });

    expect(recorder.points.map((point) => point.ts - START_TIME_MS)).toEqual([
      0, 10_000, 20_000, 30_000,
    ]);
  });
});

it('counts a suspension in which the truck kept driving', () => {
  const recorder = new TestRecorder().driveTruck(100);

  recorder.nowMs += 600_000;
  recorder.traveledKm += 12;
  recorder.applyEvent('tick').driveTruck(1);

  expect(recorder.activeTrip).toMatchObject({ durationSec: 701, distanceKm: 14 });
});

it.each([
  ['an hour', 3_600_000, [4.02]],
  ['a day', 86_400_000, [2, 2]],
])('keeps the distance when the clock is set forward %s', (_title, changeMs, expectedKm) => {
  const recorder = new TestRecorder().driveTruck(101, { hasFixes: true });

  recorder.nowMs += changeMs;
  recorder.driveTruck(101, { hasFixes: true }).applyEvent('end');

  expect(recorder.endedTrips.map((trip) => trip.distanceKm)).toEqual(expectedKm);
});

it('ends a trip whose link failed 100 m before an overnight suspension', () => {
  const recorder = new TestRecorder().driveTruck(101);

  recorder.nowMs += 36_000_000;
  recorder.sendFrame({ odometerKm: 1_002.1 });

  expect(recorder.endedTrips).toMatchObject([{ durationSec: 100 }]);
});

it('keeps the 15 min deadline when the clock is set back', () => {
  const recorder = new TestRecorder()
    .driveTruck(100)
    .sendFrame({ speedKph: 0, rpm: 0 })
    .advanceSeconds(600);

  recorder.nowMs -= 3_600_000;

  expect(recorder.advanceSeconds(301).endedTrips).toMatchObject([{ durationSec: 100 }]);
});

it('does not overlap the previous trip after the clock was set back an hour', () => {
  const recorder = new TestRecorder().driveTruck(100).applyEvent('end');

  recorder.nowMs -= 3_600_000;

  expect(recorder.driveTruck(40).activeTrip).toMatchObject({
    startedAt: START_TIME_MS + 100_000,
    durationSec: 40,
  });
});

it('dates a trip by the phone again after a clock that was a day ahead is corrected', () => {
  const recorder = new TestRecorder().driveTruck(100).applyEvent('end');

  recorder.nowMs = START_TIME_MS - 86_400_000;

  expect(recorder.driveTruck(40).activeTrip.startedAt).toBe(START_TIME_MS - 86_400_000);
});
