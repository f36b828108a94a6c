import { SEED_TRUCK } from '@dev/seedData';
import { START_TIME_MS } from '@tests/support/TestApp';

import { dispatchAssignment } from '@/features/assignment/__tests__/assignmentFixtures';
import { signOutRequested } from '@/features/auth/authSlice';

import { selectActiveTrip, selectRoute, tripEndRequested, tripStartRequested } from '../tripsSlice';
import { driveTruck, insertTripAt, startOfflineApp } from './tripFixtures';

const TRIPS_SQL = 'SELECT * FROM trips ORDER BY rowid';

it('stores an ended trip with its totals', async () => {
  const app = await startOfflineApp();
  await driveTruck(app, 51);

  await app.dispatch(tripEndRequested());

  expect(app.getRows(TRIPS_SQL)).toMatchObject([
    {
      driverId: 'driver-1',
      truckId: 'truck-4411',
      state: 'ended',
      startedAt: START_TIME_MS,
      endedAt: START_TIME_MS + 51_000,
      startOdometerKm: 1_000,
      endOdometerKm: 1_001,
      distanceKm: 1,
      distanceSource: 'odometer',
      durationSec: 51,
      movingSec: 50,
      idlingSec: 0,
      topSpeedKph: 72,
    },
  ]);
});

it('queues an active trip once a minute', async () => {
  const app = await startOfflineApp();
  await app.dispatch(tripStartRequested());
  app.sqliteFile.exec('DELETE FROM sync_queue');
  const queueSql = "SELECT * FROM sync_queue WHERE entity = 'trip'";

  await driveTruck(app, 59);
  expect(app.getRows(queueSql)).toHaveLength(0);

  await driveTruck(app, 1);
  expect(app.getRows(queueSql)).toHaveLength(1);
});

it('writes a trip every 5 s under a 10 Hz gateway', async () => {
  const app = await startOfflineApp();
  await driveTruck(app, 40);
  const [{ revision }] = app.getRows(TRIPS_SQL);

  for (let frameIndex = 0; frameIndex < 200; frameIndex += 1) {
    await app.sendFrame({ spd: 72, odo: 1_000.8 + frameIndex * 0.002 });
    await app.advanceTime(100);
  }

  expect(app.getRows(TRIPS_SQL)[0].revision - revision).toBe(4);
});

describe('going to the background', () => {
  async function sendToBackground(app) {
    app.services.device.isForeground.emit(false);
    await app.advanceTime(0);
  }

  it("writes the trip's latest totals", async () => {
    const app = await startOfflineApp();
    await driveTruck(app, 54);

    await sendToBackground(app);

    expect(app.getRows(TRIPS_SQL)).toMatchObject([{ distanceKm: 1.06, durationSec: 54 }]);
  });

  it("writes the trip's latest points", async () => {
    const app = await startOfflineApp();
    await driveTruck(app, 43, { hasPosition: true });

    await sendToBackground(app);

    expect(app.getRows('SELECT * FROM trip_points')).toHaveLength(9);
  });

  it('queues the trip', async () => {
    const app = await startOfflineApp();
    await driveTruck(app, 54);
    app.sqliteFile.exec('DELETE FROM sync_queue');

    await sendToBackground(app);

    expect(app.getRows('SELECT entity FROM sync_queue')).toEqual([{ entity: 'trip' }]);
  });

  it('writes a frame that arrived during an earlier write', async () => {
    const app = await startOfflineApp();
    app.runtime.store.dispatch(tripStartRequested());
    app.services.gateway.sendText(JSON.stringify({ gw: SEED_TRUCK.gatewayId, spd: 5 }));

    await sendToBackground(app);

    expect(app.getRows(TRIPS_SQL)).toMatchObject([{ topSpeedKph: 5 }]);
  });

  it('writes no checkpoint between trips', async () => {
    const app = await startOfflineApp();

    await sendToBackground(app);

    expect(app.getRows("SELECT * FROM key_values WHERE key LIKE 'tripRecorder:%'")).toEqual([]);
  });
});

describe('after a restart', () => {
  it('continues the trip with the distance driven meanwhile', async () => {
    const app = await startOfflineApp();
    await driveTruck(app, 43);

    app.kill();
    await app.advanceTime(107_000);
    await app.start();
    await driveTruck(app, 1);

    expect(app.selectState(selectActiveTrip)).toMatchObject({
      startedAt: START_TIME_MS,
      distanceKm: 3,
    });
  });

  it('lacks only the seconds since the last checkpoint if no more data comes', async () => {
    const app = await startOfflineApp();
    await driveTruck(app, 54);

    await app.restart();
    await app.dispatch(tripEndRequested());

    expect(app.getRows(TRIPS_SQL)).toMatchObject([{ distanceKm: 0.98 }]);
  });

  it('continues a 30 s run', async () => {
    const app = await startOfflineApp();
    await driveTruck(app, 18);

    await app.restart();
    await driveTruck(app, 13);

    expect(app.selectState(selectActiveTrip)).toMatchObject({ startedAt: START_TIME_MS });
  });

  it('shows the stored route', async () => {
    const app = await startOfflineApp();
    await driveTruck(app, 40, { hasPosition: true });
    const route = app.selectState(selectRoute);

    await app.restart();

    expect(route).toHaveLength(8);
    expect(app.selectState(selectRoute)).toEqual(route);
  });

  it('ends a trip of three days ago at its last movement', async () => {
    const app = await startOfflineApp();
    await driveTruck(app, 51);
    await app.advanceTime(5_000);

    app.kill();
    jest.setSystemTime(START_TIME_MS + 259_200_000);
    await app.start();

    expect(app.getRows(TRIPS_SQL)).toMatchObject([
      { state: 'ended', durationSec: 50, distanceKm: 1 },
    ]);
  });

  it('ends the active trip of another truck', async () => {
    const app = await startOfflineApp();
    insertTripAt(app, '2026-05-02T08:00:00Z', {
      truckId: 'truck-9',
      state: 'active',
      endedAt: null,
    });

    await app.restart();

    expect(app.getRows(TRIPS_SQL)).toMatchObject([
      { state: 'ended', endedAt: Date.parse('2026-05-02T09:00:00Z') },
    ]);
  });
});

it.each([
  ['sign-out', (app) => app.dispatch(signOutRequested())],
  ['a change of truck', (app) => dispatchAssignment(app, { ...SEED_TRUCK, id: 'truck-9' })],
])('ends the trip with its latest totals at %s', async (_title, interruptTrip) => {
  const app = await startOfflineApp();
  await driveTruck(app, 53);

  await interruptTrip(app);

  expect(app.getRows(TRIPS_SQL)).toMatchObject([
    { state: 'ended', endedAt: START_TIME_MS + 53_000, distanceKm: 1.04 },
  ]);
});

it('does not resume an ended trip when its truck is assigned again', async () => {
  const app = await startOfflineApp();
  await driveTruck(app, 40);

  await dispatchAssignment(app, null);
  await dispatchAssignment(app, SEED_TRUCK);
  await app.advanceTime(1_000);

  expect(app.selectState(selectActiveTrip)).toBeNull();
});

it('keeps measuring while a write has not finished', async () => {
  const app = await startOfflineApp();
  app.services.sqlDriver.killConnections();

  await driveTruck(app, 51);

  expect(app.selectState(selectActiveTrip).distanceKm).toBe(1);
});

describe('with a full disk', () => {
  async function startAppWithFullDisk() {
    jest.spyOn(console, 'error').mockImplementation();
    const app = await startOfflineApp();
    app.sqliteFile.pragma('query_only = ON');
    return app;
  }

  it('keeps measuring the trip', async () => {
    const app = await startAppWithFullDisk();

    await driveTruck(app, 51);

    expect(app.selectState(selectActiveTrip).distanceKm).toBe(1);
  });

  it('stores everything once there is space again', async () => {
    const app = await startAppWithFullDisk();
    await driveTruck(app, 40, { hasPosition: true });
    await app.dispatch(tripEndRequested());
    await driveTruck(app, 40, { hasPosition: true });

    app.sqliteFile.pragma('query_only = OFF');
    await app.advanceTime(5_000);

    expect(
      app.getRows(
        'SELECT state, (SELECT count(*) FROM trip_points WHERE tripId = id) AS pointCount FROM trips ORDER BY rowid',
      ),
    ).toEqual([
      { state: 'ended', pointCount: 8 },
      { state: 'active', pointCount: 8 },
    ]);
  });
});
