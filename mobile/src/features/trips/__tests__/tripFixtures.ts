import { DRIVER_WITH_TRUCK, SEED_TRUCK } from '@dev/seedData';
import { START_TIME_MS, TestApp } from '@tests/support/TestApp';
import { insertRows } from '@tests/sync/storedRecords';

import { buildPosition } from '../rules/__tests__/TestRecorder';

/** Goes offline once the assignment has been read. */
export async function startOfflineApp() {
  const app = await new TestApp().start();
  app.services.network.isOnline.emit(false);
  return app;
}

export async function sendFix(app, fields) {
  app.services.location.sendFix({
    timestampMs: Date.now(),
    accuracyM: 8,
    speedKph: null,
    ...fields,
  });
  await app.advanceTime(0);
}

/** Sends the frames of a truck that has driven north at 20 m a second since the test began. */
export async function driveTruck(app, durationSec, { hasPosition = false } = {}) {
  await app.sendFrames(durationSec, () => {
    const traveledKm = (Date.now() - START_TIME_MS) / 50_000;
    return {
      spd: 72,
      rpm: 1_400,
      odo: 1_000 + traveledKm,
      ...(hasPosition && buildPosition(traveledKm)),
    };
  });
}

/** Stores an ended trip of 1 h and 100 miles, unless `fields` says otherwise. */
export function insertTripAt(app, startTime, fields = {}) {
  const startedAt = new Date(startTime).getTime();
  const row = {
    id: `trip-${startedAt}`,
    driverId: DRIVER_WITH_TRUCK.id,
    truckId: SEED_TRUCK.id,
    state: 'ended',
    startedAt,
    endedAt: startedAt + 3_600_000,
    distanceKm: 160.9344,
    durationSec: 3_600,
    movingSec: 3_000,
    idlingSec: 300,
    revision: 1,
    ...fields,
  };
  insertRows(app.sqliteFile, 'trips', [row]);
  return row.id;
}
