import { buildPosition, createStartedRecorder, START_TIME_MS, TestRecorder } from './TestRecorder';

const ENGINE_OFF = { speedKph: 0, getMetrics: () => ({ rpm: 0 }) };

function createDrivingRecorder() {
  return new TestRecorder().driveTruck(100, { hasFixes: true });
}

it('keeps a trip for 14 min 59 s with the engine off', () => {
  expect(createDrivingRecorder().driveTruck(899, ENGINE_OFF).endedTrips).toEqual([]);
});

it.each([0, undefined])('dates the end from the start of 15 min at speed 0 with RPM %s', (rpm) => {
  const recorder = createDrivingRecorder().sendFrame({ rpm: 0 });

  recorder.driveTruck(900, { speedKph: 0, getMetrics: () => ({ rpm }) });

  expect(recorder.endedTrips).toMatchObject([
    { endedAt: START_TIME_MS + 100_000, durationSec: 100 },
  ]);
});

it('dates the end from the last RPM if frames go on at speed 0 without one', () => {
  const recorder = createDrivingRecorder().driveTruck(21, { speedKph: 0 });

  recorder.advanceSeconds(899, () => recorder.sendFrame({ speedKph: 0 }));

  expect(recorder.endedTrips).toMatchObject([{ durationSec: 120, idlingSec: 20 }]);
});

it('keeps a trip through 3 h of idling', () => {
  expect(createDrivingRecorder().driveTruck(10_800, { speedKph: 0 }).endedTrips).toEqual([]);
});

it('counts the 15 min again after the engine was restarted', () => {
  const recorder = createDrivingRecorder()
    .driveTruck(600, ENGINE_OFF)
    .driveTruck(5, { speedKph: 0 });

  expect(recorder.driveTruck(600, ENGINE_OFF).endedTrips).toEqual([]);
});

it.each([0, 8])('ends at the last frame when the gateway loses power at %d km/h', (speedKph) => {
  const recorder = createDrivingRecorder().driveTruck(11, { speedKph }).advanceSeconds(900);

  expect(recorder.endedTrips).toMatchObject([{ durationSec: 110 }]);
});

it('counts frames without engine data as silence', () => {
  const recorder = createDrivingRecorder().driveTruck(1, { speedKph: 0 });

  recorder.advanceSeconds(900, () => recorder.sendFrame({}));

  expect(recorder.endedTrips).toMatchObject([{ durationSec: 100 }]);
});

it('keeps a trip whose engine runs after the speed sensor failed at a stop', () => {
  const recorder = createDrivingRecorder().driveTruck(1, { speedKph: 0 });

  recorder.advanceSeconds(1_000, () => recorder.sendFrame({ rpm: 1_400 }));

  expect(recorder.endedTrips).toEqual([]);
});

it('keeps a trip whose truck moved during a silence that began at a stop', () => {
  const recorder = createDrivingRecorder().driveTruck(1, { speedKph: 0 });

  recorder.driveTruck(600, { hasLink: false }).driveTruck(600, ENGINE_OFF);

  expect(recorder.activeTrip.distanceKm).toBe(14);
});

it('keeps a trip through 3 h of link outage while GPS shows movement', () => {
  const recorder = createDrivingRecorder().driveTruck(10_800, { hasLink: false, hasFixes: true });

  expect(recorder.endedTrips).toEqual([]);
});

it('ends a link outage at the last movement, 2 h after it', () => {
  const recorder = createDrivingRecorder().driveTruck(201, { hasLink: false, hasFixes: true });

  expect(recorder.advanceSeconds(7_198).endedTrips).toEqual([]);
  expect(recorder.advanceSeconds(1).endedTrips).toMatchObject([{ durationSec: 300 }]);
});

it('does not count GPS drift as movement on a trip with no frames', () => {
  const recorder = createStartedRecorder();

  recorder.advanceSeconds(7_200, (elapsedSec) =>
    recorder.sendFix(buildPosition((elapsedSec % 2) * 0.04)),
  );

  expect(recorder.endedTrips).toMatchObject([{ distanceKm: 0, durationSec: 0 }]);
});

it('ends a manual trip on a truck whose engine stays off', () => {
  expect(createStartedRecorder().driveTruck(900, ENGINE_OFF).endedTrips).toMatchObject([
    { durationSec: 0 },
  ]);
});

it("ends yesterday's trip before it applies this morning's first frame", () => {
  const recorder = createDrivingRecorder().driveTruck(1, { speedKph: 0 });

  recorder.nowMs += 36_000_000;
  recorder.sendFrame({ speedKph: 20, rpm: 1_400, odometerKm: 1_002.5 });

  expect(recorder.endedTrips).toMatchObject([{ durationSec: 100, distanceKm: 2 }]);
});

it('ignores End trip with no active trip', () => {
  expect(new TestRecorder().driveTruck(10).applyEvent('end').endedTrips).toEqual([]);
});
