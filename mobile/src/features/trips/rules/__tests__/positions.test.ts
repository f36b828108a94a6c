import { buildPosition, createStartedRecorder, omitOdometer, START_TIME_MS } from './TestRecorder';

const GPS_ONLY = { getMetrics: omitOdometer, hasFixes: true };

it.each([
  ['at 0,0', { lat: 0, lon: 0 }],
  ['with an accuracy of 101 m', { accuracyM: 101 }],
  ['with an invalid latitude', { lat: NaN }],
  ['cached an hour before the trip', { timestampMs: START_TIME_MS - 3_600_000 }],
])('drops a fix %s', (_title, fields) => {
  expect(createStartedRecorder().sendFix(fields).points).toEqual([]);
});

it('adds no distance for a fix that implies over 200 km/h', () => {
  const recorder = createStartedRecorder().driveTruck(26, GPS_ONLY);

  recorder.traveledKm += 55;

  expect(recorder.driveTruck(26, GPS_ONLY).activeTrip.distanceKm).toBeCloseTo(1, 2);
});

it('adds no point for a fix that implies over 200 km/h', () => {
  expect(
    createStartedRecorder().driveTruck(1, GPS_ONLY).sendFix(buildPosition(55)).points,
  ).toHaveLength(1);
});

it('adds no distance at speed 0, however far the fixes drift', () => {
  const recorder = createStartedRecorder();

  recorder.driveTruck(600, {
    hasFixes: true,
    getMetrics: () => ({ speedKph: 0, odometerKm: undefined }),
  });

  expect(recorder.activeTrip.distanceKm).toBe(0);
});

it('does not count the drift at speed 0 when the truck drives off', () => {
  const getMetrics = () => ({ speedKph: 0, odometerKm: undefined });
  const recorder = createStartedRecorder().driveTruck(80, {
    speedKph: 3.6,
    hasFixes: true,
    getMetrics,
  });

  expect(recorder.driveTruck(26, GPS_ONLY).activeTrip.distanceKm).toBeCloseTo(0.5, 2);
});

it("ignores the gateway's positions while a parked truck is on a ferry", () => {
  const recorder = createStartedRecorder().driveTruck(5, { speedKph: 0, hasGatewayPosition: true });

  recorder.advanceSeconds(
    900,
    () => recorder.sendFrame({}, buildPosition(recorder.traveledKm)),
    30,
  );

  expect(recorder.endedTrips).toMatchObject([{ distanceKm: 0, durationSec: 4 }]);
});

it('holds the position while the driver walks around an idling truck', () => {
  const recorder = createStartedRecorder();

  recorder.driveTruck(40, {
    speedKph: 5,
    hasFixes: true,
    getMetrics: () => ({ speedKph: 0, odometerKm: 1_000 }),
  });

  expect(recorder.state.truckPosition).toEqual({
    lat: 41,
    lon: -96,
    timestampMs: START_TIME_MS + 39_000,
    source: 'phone',
  });
});

it('measures the last meters of slow traffic with no reported speed', () => {
  const recorder = createStartedRecorder();

  recorder.advanceSeconds(301, () => recorder.sendFix(), 3);

  expect(recorder.activeTrip.distanceKm).toBe(0.25);
});

it('adds no drift after a truck with no reported speed has stopped', () => {
  const recorder = createStartedRecorder();
  recorder.advanceSeconds(26, () => recorder.sendFix(), 72);

  recorder.advanceSeconds(600, (elapsedSec) =>
    recorder.sendFix(buildPosition(elapsedSec % 2 === 0 ? 0.48 : 0.52)),
  );

  expect(recorder.activeTrip.distanceKm).toBe(0.5);
});

it('ignores a driver who leaves a parked truck by car', () => {
  const recorder = createStartedRecorder()
    .driveTruck(5, { speedKph: 0, hasFixes: true })
    .advanceSeconds(10);

  recorder.driveTruck(600, { hasLink: false, hasFixes: true });

  expect([
    recorder.activeTrip.distanceKm,
    recorder.points.length,
    recorder.state.truckPosition.lat,
  ]).toEqual([0, 1, 41]);
});

it('counts a late batch of fixes from before the truck was parked', () => {
  const recorder = createStartedRecorder().driveTruck(100, { getMetrics: omitOdometer });
  recorder.sendFrame({ speedKph: 0 }).advanceSeconds(60);

  for (let elapsedSec = 0; elapsedSec <= 50; elapsedSec += 1) {
    recorder.sendFix({
      ...buildPosition(elapsedSec * 0.02),
      timestampMs: START_TIME_MS + elapsedSec * 1_000,
      speedKph: 72,
    });
  }

  expect(recorder.activeTrip.distanceKm).toBe(1);
});

it('ignores a fix that is older than the one before it', () => {
  const recorder = createStartedRecorder().driveTruck(26, GPS_ONLY);

  recorder.sendFix({ ...buildPosition(0.48), timestampMs: START_TIME_MS + 24_000 });

  expect(recorder.activeTrip.distanceKm).toBe(0.5);
});

it('counts each stretch once while the position source alternates', () => {
  const gatewayOnly = { getMetrics: omitOdometer, hasGatewayPosition: true };
  const both = { ...gatewayOnly, hasFixes: true };

  const recorder = createStartedRecorder()
    .driveTruck(50, both)
    .driveTruck(50, gatewayOnly)
    .driveTruck(51, both);

  expect(recorder.activeTrip.distanceKm).toBe(3);
});

it("returns to the phone although each fix is older than the gateway's last position", () => {
  const recorder = createStartedRecorder().driveTruck(20, { hasGatewayPosition: true });

  recorder
    .sendFrame({ speedKph: 72 }, buildPosition(0.4))
    .sendFix({ timestampMs: recorder.nowMs - 500 });

  expect(recorder.state.truckPosition.source).toBe('phone');
});

it('measures a 10 Hz gateway whose position changes every 5 s', () => {
  const recorder = createStartedRecorder();

  for (let frameIndex = 0; frameIndex <= 500; frameIndex += 1) {
    recorder.sendFrame({ speedKph: 72 }, buildPosition(Math.floor(frameIndex / 50) * 0.1));
    recorder.nowMs += 100;
  }

  expect(recorder.activeTrip.distanceKm).toBe(1);
});
