import { START_TIME_MS, TestRecorder } from './TestRecorder';

it('starts no trip after 29 s above 8 km/h', () => {
  expect(new TestRecorder().driveTruck(30).activeTrip).toBeNull();
});

it('starts no trip at exactly 8 km/h', () => {
  expect(new TestRecorder().driveTruck(120, { speedKph: 8 }).activeTrip).toBeNull();
});

it('dates an automatic trip from the first frame of its run', () => {
  const recorder = new TestRecorder().driveTruck(10, { speedKph: 0 }).driveTruck(31);

  expect(recorder.activeTrip).toMatchObject({
    startedAt: START_TIME_MS + 10_000,
    startOdometerKm: 1_000,
    distanceKm: 0.6,
  });
});

it('starts no trip for repeated yard moves of 25 s', () => {
  const recorder = new TestRecorder().driveTruck(25).driveTruck(1, { speedKph: 0 }).driveTruck(25);

  expect(recorder.activeTrip).toBeNull();
});

it('keeps a run through frames that carry no speed', () => {
  const getMetrics = (elapsedSec) => (elapsedSec % 3 === 0 ? {} : { speedKph: undefined });

  expect(new TestRecorder().driveTruck(31, { getMetrics }).activeTrip.startedAt).toBe(
    START_TIME_MS,
  );
});

it('interrupts a run when a frame follows a suspension without a tick', () => {
  const recorder = new TestRecorder().driveTruck(20);

  recorder.nowMs += 60_000;
  recorder.driveTruck(1);

  expect(recorder.activeTrip).toBeNull();
});

it('starts from the latest odometer value if the first frame of the run has none', () => {
  const recorder = new TestRecorder()
    .sendFrame({ speedKph: 5, odometerKm: 999.99 })
    .sendFrame({ speedKph: 9 });

  expect(recorder.driveTruck(31).activeTrip.startOdometerKm).toBe(999.99);
});

it("keeps the gateway's positions of the run", () => {
  const recorder = new TestRecorder().driveTruck(31, { speedKph: 18, hasGatewayPosition: true });

  expect(recorder.points.map((point) => point.ts - START_TIME_MS)).toEqual([
    0, 10_000, 20_000, 30_000,
  ]);
});

it('outputs no points for an interrupted run', () => {
  const recorder = new TestRecorder()
    .driveTruck(25, { hasGatewayPosition: true })
    .driveTruck(1, { speedKph: 0 });

  expect(recorder.points).toEqual([]);
});

it('keeps the distance of a run in which the driver taps Start trip', () => {
  const recorder = new TestRecorder().driveTruck(21).applyEvent('start');

  expect(recorder.activeTrip).toMatchObject({ startedAt: START_TIME_MS, distanceKm: 0.4 });
});

it('ignores Start trip during a trip', () => {
  const recorder = new TestRecorder().driveTruck(51).applyEvent('start');

  expect(recorder.activeTrip).toMatchObject({ startedAt: START_TIME_MS, distanceKm: 1 });
});

it('waits 30 s again after End trip on a moving truck', () => {
  expect(new TestRecorder().driveTruck(60).applyEvent('end').driveTruck(30).activeTrip).toBeNull();
});

it('starts the next trip of a moving truck where the last one ended', () => {
  const recorder = new TestRecorder().driveTruck(60).applyEvent('end').driveTruck(31);

  expect(recorder.activeTrip.startedAt).toBe(START_TIME_MS + 60_000);
});
