import { tripPayloadSchema, tripPointPayloadSchema } from '@cabsight/contract';
import fc from 'fast-check';

import { buildPosition } from '../rules/__tests__/TestRecorder';
import { tripEndRequested, tripStartRequested } from '../tripsSlice';
import { sendFix, startOfflineApp } from './tripFixtures';

const PARAMETERS = { seed: 4411, numRuns: 10 };

const usuallyTrue = fc.constantFrom(true, true, true, false);

/** A stretch of driving at one speed, then an optional button press and an optional suspension. */
const STRETCH_FIELDS = {
  durationSec: fc.integer({ min: 2, max: 60 }),
  speedKph: fc.constantFrom(0, 0, 5, 30, 72, 110),
  rpm: fc.constantFrom(0, 650, 1_400, undefined),
  hasLink: usuallyTrue,
  hasFixes: fc.boolean(),
  hasGatewayPosition: fc.boolean(),
  restartSec: fc.nat(40),
  button: fc.constantFrom(null, null, null, tripStartRequested, tripEndRequested),
  suspensionSec: fc.constantFrom(0, 0, 0, 0, 20, 1_000, 8_000),
};

const BAD_INPUT_FIELDS = {
  odometerErrorKm: fc.constantFrom(0, 0, -0.5, -900, 400_000, NaN),
  positionErrorKm: fc.constantFrom(0, 0, 0.03, 55),
  fixAgeMs: fc.constantFrom(0, 0, 700.5, 90_000, -5_000),
};

async function playSecond(app, stretch, traveledKm) {
  const {
    speedKph,
    rpm,
    odometerErrorKm = 0,
    positionErrorKm = 0,
    fixAgeMs = 0,
    hasOdometer = true,
  } = stretch;
  const position = buildPosition(traveledKm + positionErrorKm);
  const odo = hasOdometer ? 1_000 + traveledKm + odometerErrorKm : undefined;
  if (stretch.hasLink)
    await app.sendFrame({ spd: speedKph, rpm, odo, ...(stretch.hasGatewayPosition && position) });
  if (stretch.hasFixes)
    await sendFix(app, { ...position, speedKph, timestampMs: Date.now() - fixAgeMs });
  await app.advanceTime(1_000);
}

/** Plays `stretches` through the real sagas, and returns what SQLite holds afterwards. */
async function recordStretches(stretches) {
  const app = await startOfflineApp();
  let traveledKm = 0;
  for (const stretch of stretches) {
    for (let elapsedSec = 0; elapsedSec < stretch.durationSec; elapsedSec += 1) {
      if (elapsedSec === stretch.restartSec) await app.restart();
      await playSecond(app, stretch, traveledKm);
      traveledKm += stretch.speedKph / 3_600;
    }
    if (stretch.button) await app.dispatch(stretch.button());
    jest.setSystemTime(Date.now() + stretch.suspensionSec * 1_000 + (stretch.clockChangeMs ?? 0));
    traveledKm += (stretch.speedKph * stretch.suspensionSec) / 3_600;
  }
  const activeTripCount = app.getRows("SELECT id FROM trips WHERE state = 'active'").length;
  await app.dispatch(tripEndRequested());
  app.kill();
  const trips = app.getRows('SELECT * FROM trips ORDER BY rowid');
  return { trips, activeTripCount, traveledKm, points: app.getRows('SELECT * FROM trip_points') };
}

function assertProperty(fields, checkStretches) {
  const stretches = fc.array(fc.record({ ...STRETCH_FIELDS, ...fields }), {
    minLength: 4,
    maxLength: 10,
  });
  return fc.assert(fc.asyncProperty(stretches, checkStretches), PARAMETERS);
}

function formatTimestamp(timestampMs) {
  return new Date(timestampMs).toISOString();
}

it('never has two trips at one time', () => {
  const clockChangeMs = fc.constantFrom(0, 0, 0, -1_500, -600_000);
  return assertProperty({ ...BAD_INPUT_FIELDS, clockChangeMs }, async (stretches) => {
    const { trips, activeTripCount } = await recordStretches(stretches);

    const boundaries = trips.flatMap((trip) => [trip.startedAt, trip.endedAt]);
    expect(boundaries).toEqual([...boundaries].sort((first, second) => first - second));
    expect(activeTripCount).toBeLessThanOrEqual(1);
  });
});

it('stores only values that the server accepts, so none is negative', () => {
  const clockChangeMs = fc.constantFrom(0, 0, -1_500, -86_400_000, 86_400_000);
  return assertProperty({ ...BAD_INPUT_FIELDS, clockChangeMs }, async (stretches) => {
    const { trips, points } = await recordStretches(stretches);

    for (const { startedAt, endedAt, ...trip } of trips) {
      const payload = {
        ...trip,
        startedAt: formatTimestamp(startedAt),
        endedAt: formatTimestamp(endedAt),
      };
      expect(tripPayloadSchema.safeParse(payload).error).toBeUndefined();
      expect(trip.movingSec + trip.idlingSec).toBeLessThanOrEqual(trip.durationSec);
    }
    for (const point of points) {
      expect(
        tripPointPayloadSchema.safeParse({ ...point, ts: formatTimestamp(point.ts) }).error,
      ).toBeUndefined();
    }
  });
});

it('never counts more distance than the truck drove', () => {
  const { odometerErrorKm } = BAD_INPUT_FIELDS;
  return assertProperty(
    { odometerErrorKm: odometerErrorKm.filter((errorKm) => errorKm !== -0.5) },
    async (stretches) => {
      const { trips, traveledKm } = await recordStretches(stretches);

      expect(trips.reduce((sum, trip) => sum + trip.distanceKm, 0)).toBeLessThan(traveledKm + 0.01);
    },
  );
});

// A restart within 5 s of a trip's last data loses those seconds: see tripRecording.test.ts.
it('measures the same distances regardless of restarts', () =>
  assertProperty(
    { restartSec: fc.integer({ min: 5, max: 40 }), hasOdometer: usuallyTrue },
    async (stretches) => {
      const restarted = await recordStretches(stretches);
      const uninterrupted = await recordStretches(
        stretches.map((stretch) => ({ ...stretch, restartSec: null })),
      );

      expect(restarted.trips.map((trip) => trip.distanceKm)).toEqual(
        uninterrupted.trips.map((trip) => expect.closeTo(trip.distanceKm, 2)),
      );
    },
  ));
