import { DRIVER_WITH_TRUCK, SEED_TRUCK } from '@dev/seedData';
import { TestApp } from '@tests/support/TestApp';

import { INFO_DTC } from '@/features/faults/__tests__/faultFixtures';
import { selectActiveFaultCount } from '@/features/faults/faultsSlice';
import { selectTruckPosition } from '@/features/location/locationSlice';
import { syncRequested } from '@/features/sync/syncSlice';
import { selectLatestSamples } from '@/features/telemetry/telemetrySlice';
import { selectActiveTrip, tripStartRequested } from '@/features/trips/tripsSlice';

import { selectAssignedTruck } from '../assignmentSlice';
import { assignTruck } from './assignmentFixtures';

const OTHER_TRUCK = { ...SEED_TRUCK, id: 'truck-5120', unitNumber: '5120', gatewayId: 'GW-5120' };

async function startOnTrip() {
  const app = await new TestApp().start();
  await app.dispatch(tripStartRequested());
  await app.sendFrame({ spd: 60, lat: 41.2, lon: -95.9, dtc: [INFO_DTC] });
  return app;
}

it.each([
  ['on foreground', (app) => app.services.device.isForeground.emit(true)],
  ['on Sync now', (app) => app.dispatch(syncRequested())],
  ['on connecting to the truck', (app) => app.sendFrame({ rpm: 650 })],
  ['on regaining the network', (app) => app.services.network.isOnline.emit(true)],
  ['after 5 min', (app) => app.advanceTime(300_000)],
])('reads the assignment %s', async (_name, triggerCheck) => {
  const app = await new TestApp().start();
  app.server.trucksByDriverId.set(DRIVER_WITH_TRUCK.id, OTHER_TRUCK);

  await triggerCheck(app);
  await app.advanceTime(0);

  expect(app.selectState(selectAssignedTruck).unitNumber).toBe('5120');
});

it('retries a failed first check after 10 s', async () => {
  const app = new TestApp();
  app.server.overrides.set('/me', () => ({ status: 503 }));
  await app.start();
  app.server.overrides.clear();

  await app.advanceTime(10_000);

  expect(app.selectState(selectAssignedTruck).unitNumber).toBe('4411');
});

it('makes no second check within 5 min of a successful one', async () => {
  const app = await new TestApp().start();

  await app.advanceTime(299_000);

  expect(app.server.requestedPaths).toEqual(['/me']);
});

it('keeps the connection when the assignment is unchanged', async () => {
  const app = await startOnTrip();

  await assignTruck(app, SEED_TRUCK);

  expect(app.services.gateway.attemptedGatewayIds).toEqual(['GW-4411']);
});

describe('a new truck', () => {
  it('connects to its gateway', async () => {
    const app = await startOnTrip();

    await assignTruck(app, OTHER_TRUCK);

    expect(app.services.gateway.attemptedGatewayIds).toEqual(['GW-4411', 'GW-5120']);
  });

  it('ends the active trip', async () => {
    const app = await startOnTrip();

    await assignTruck(app, OTHER_TRUCK);

    expect(app.getRows('SELECT state FROM trips')).toEqual([{ state: 'ended' }]);
  });

  it('notifies the driver', async () => {
    const app = await startOnTrip();

    await assignTruck(app, OTHER_TRUCK);

    expect(app.services.notifications.shown.value.at(-1).body).toBe(
      'Your fleet assigned you Unit 5120.',
    );
  });

  it.each([
    ['readings', selectLatestSamples, {}],
    ['faults', selectActiveFaultCount, 0],
    ['trip', selectActiveTrip, null],
    ['position', selectTruckPosition, null],
  ])("does not show the old truck's %s", async (_name, selector, expected) => {
    const app = await startOnTrip();

    await assignTruck(app, OTHER_TRUCK);

    expect(app.selectState(selector)).toEqual(expected);
  });

  it("lets the old truck's queued readings upload", async () => {
    const app = await startOnTrip();
    app.server.overrides.set('/sync/batch', () => ({ status: 503 }));
    await app.sendFrames(10, { spd: 60 });
    await assignTruck(app, OTHER_TRUCK);
    app.server.overrides.clear();

    await app.dispatch(syncRequested());

    expect(app.getRows('SELECT DISTINCT truckId, synced FROM readings')).toEqual([
      { truckId: 'truck-4411', synced: 1 },
    ]);
  });
});

describe('a new gateway id on the same truck', () => {
  it('reconnects', async () => {
    const app = await startOnTrip();

    await assignTruck(app, { ...SEED_TRUCK, gatewayId: 'GW-9000' });

    expect(app.services.gateway.attemptedGatewayIds).toEqual(['GW-4411', 'GW-9000']);
  });

  it('keeps the trip active', async () => {
    const app = await startOnTrip();

    await assignTruck(app, { ...SEED_TRUCK, gatewayId: 'GW-9000' });

    expect(app.getRows('SELECT state FROM trips')).toEqual([{ state: 'active' }]);
  });
});

describe('a removed assignment', () => {
  it('disconnects', async () => {
    const app = await startOnTrip();

    await assignTruck(app, null);

    expect(app.services.gateway.isConnected).toBe(false);
  });

  it('notifies the driver', async () => {
    const app = await startOnTrip();

    await assignTruck(app, null);

    expect(app.services.notifications.shown.value.at(-1).title).toBe('You no longer have a truck');
  });
});

it('resumes recording offline after the truck saga fails', async () => {
  const app = await new TestApp().start();
  jest.spyOn(console, 'error').mockImplementation();
  const unsubscribe = app.runtime.store.subscribe(() => {
    if (app.selectState(selectAssignedTruck).id !== OTHER_TRUCK.id) return;
    unsubscribe();
    throw new Error('A store subscriber failed');
  });
  await assignTruck(app, OTHER_TRUCK);
  app.services.network.isOnline.emit(false);

  await app.advanceTime(5_000);
  await app.sendFrame({ gw: OTHER_TRUCK.gatewayId, rpm: 650 });

  expect(app.getRows('SELECT truckId FROM readings')).toEqual([{ truckId: 'truck-5120' }]);
});
