import { DRIVER_WITH_TRUCK, DRIVER_WITHOUT_TRUCK, SEED_TRUCK } from '@dev/seedData';
import { TestApp } from '@tests/support/TestApp';

import { CRITICAL_DTC } from '@/features/faults/__tests__/faultFixtures';
import { selectActiveFaultCount } from '@/features/faults/faultsSlice';
import { selectPendingCount } from '@/features/sync/syncSlice';
import { selectLatestSamples } from '@/features/telemetry/telemetrySlice';
import { tripStartRequested } from '@/features/trips/tripsSlice';

import { selectAuthStatus, signOutRequested } from '../authSlice';

describe('sign-out', () => {
  it('deletes the stored session', async () => {
    const app = await new TestApp().start();

    await app.dispatch(signOutRequested());

    expect(app.services.tokenStorage.session).toBeNull();
  });

  it('revokes the refresh token', async () => {
    const app = await new TestApp().start();

    await app.dispatch(signOutRequested());

    expect(app.server.refreshTokens.size).toBe(0);
  });

  it('works offline', async () => {
    const app = await new TestApp().start();
    app.services.network.isOnline.emit(false);

    await app.dispatch(signOutRequested());

    expect(app.selectState(selectAuthStatus)).toBe('signedOut');
  });

  it('uploads the active trip as ended', async () => {
    const app = await new TestApp().start();
    await app.dispatch(tripStartRequested());
    await app.sendFrames(10, { spd: 60 });

    await app.dispatch(signOutRequested());

    const items = app.server.batches.flatMap((batch) => batch.items);
    expect(items.findLast((item) => item.entity === 'trip').payload.state).toBe('ended');
  });

  it('closes the gateway connection', async () => {
    const app = await new TestApp().start();
    await app.sendFrame({ rpm: 650 });

    await app.dispatch(signOutRequested());

    expect(app.services.gateway.isConnected).toBe(false);
  });

  it('stops location tracking', async () => {
    const app = await new TestApp().start();
    await app.dispatch(tripStartRequested());

    await app.dispatch(signOutRequested());

    expect(app.services.location.isTracking).toBe(false);
  });
});

describe('a second driver on the same phone', () => {
  /** The first driver leaves two readings and one fault unsynced; the second has the same truck. */
  async function switchDrivers() {
    const app = await new TestApp().start();
    app.services.network.isOnline.emit(false);
    await app.sendFrames(10, { rpm: 650, dtc: [CRITICAL_DTC] });
    await app.dispatch(signOutRequested());

    app.services.network.isOnline.emit(true);
    app.server.trucksByDriverId.set(DRIVER_WITHOUT_TRUCK.id, SEED_TRUCK);
    await app.signIn(DRIVER_WITHOUT_TRUCK);
    await app.advanceTime(60_000);
    return app;
  }

  it.each([
    ['readings', selectLatestSamples, {}],
    ['faults', selectActiveFaultCount, 0],
    ['pending items', selectPendingCount, 0],
  ])("sees none of the first driver's %s", async (_name, selector, expected) => {
    const app = await switchDrivers();

    expect(app.selectState(selector)).toEqual(expected);
  });

  it("uploads none of the first driver's data", async () => {
    const app = await switchDrivers();

    expect(app.server.batches).toEqual([]);
  });

  it("leaves the first driver's data to upload under that driver", async () => {
    const app = await switchDrivers();
    await app.dispatch(signOutRequested());

    await app.signIn(DRIVER_WITH_TRUCK);

    expect(app.server.batches).toMatchObject([{ driverId: 'driver-1', items: { length: 3 } }]);
  });
});
