import { selectAuthStatus, signOutRequested } from '@/features/auth/authSlice';
import { tripEndRequested, tripStartRequested } from '@/features/trips/tripsSlice';

import { DRIVER_WITH_TRUCK, DRIVER_WITHOUT_TRUCK } from '@dev/seedData';
import { failWithNetworkError, startWithReadings, SyncTestApp } from './SyncTestApp';

describe('a trip that ends during its own upload', () => {
  async function endTripDuringUpload() {
    const app = await new SyncTestApp().start();
    const sendResponse = app.holdNextResponse();
    await app.dispatch(tripStartRequested());
    await app.dispatch(tripEndRequested());
    return { app, sendResponse };
  }

  it('is uploaded again, as ended', async () => {
    const { app, sendResponse } = await endTripDuringUpload();

    await sendResponse();

    expect(app.uploadedItems.map((item) => item.payload)).toMatchObject([
      { state: 'active', revision: 1 },
      { state: 'ended', revision: 2 },
    ]);
  });

  it('stays unsynced until its last revision is accepted', async () => {
    const { app, sendResponse } = await endTripDuringUpload();
    app.overrideUploads(failWithNetworkError);

    await sendResponse();

    expect(app.getRows('SELECT synced FROM trips')).toEqual([{ synced: 0 }]);
    expect(app.syncState.pendingCount).toBe(1);
  });

  it('is not marked failed by the rejection of its older revision', async () => {
    const { app, sendResponse } = await endTripDuringUpload();
    const rejection = {
      id: app.uploadedItems[0].id,
      status: 400,
      code: 'invalid_item',
      message: '',
    };

    await sendResponse({ status: 200, data: { accepted: [], rejected: [rejection] } });

    expect(app.getRows('SELECT state, synced FROM trips')).toEqual([{ state: 'ended', synced: 1 }]);
  });
});

it('leaves a trip unsynced if it was written, but not queued, during its upload', async () => {
  const app = await new SyncTestApp().start();
  const sendResponse = app.holdNextResponse();
  await app.dispatch(tripStartRequested());
  await app.sendFrames(12, (elapsedSec) => ({ spd: 90, odo: 1_000 + elapsedSec / 40 }));

  await sendResponse();

  expect(app.getRows('SELECT synced FROM trips')).toEqual([{ synced: 0 }]);
});

describe('sign-out during an upload', () => {
  async function signOutDuringUpload() {
    const { app } = await startWithReadings(450);
    const sendResponse = app.holdNextResponse();
    await app.syncNow();
    await app.dispatch(signOutRequested());
    return { app, sendResponse };
  }

  it('does not wait for the response', async () => {
    const { app } = await signOutDuringUpload();

    expect(app.selectState(selectAuthStatus)).toBe('signedOut');
  });

  it("leaves the rest for that driver's next sign-in", async () => {
    const { app, sendResponse } = await signOutDuringUpload();
    await sendResponse();

    await app.signIn(DRIVER_WITH_TRUCK);

    expect(new Set(app.uploadedItems.map((item) => item.id)).size).toBe(450);
    expect(app.syncState.pendingCount).toBe(0);
  });

  it("keeps the late response out of the next driver's state", async () => {
    const { app, sendResponse } = await signOutDuringUpload();
    await app.signIn(DRIVER_WITHOUT_TRUCK);

    await sendResponse();

    expect(app.syncState).toMatchObject({ pendingCount: 0, lastSyncAtMs: null, isSyncing: false });
  });

  it("never retries the batch with the next driver's token", async () => {
    const { app, sendResponse } = await signOutDuringUpload();
    await app.signIn(DRIVER_WITHOUT_TRUCK);

    await sendResponse({ status: 401, data: { error: { code: 'unauthorized', message: '' } } });
    await app.advanceTime(60_000);

    expect(app.server.batches.map((batch) => batch.driverId)).not.toContain('driver-2');
    expect(app.selectState(selectAuthStatus)).toBe('signedIn');
  });
});

describe('the last upload at sign-out', () => {
  it('tells the fleet that the trip has ended', async () => {
    const app = await new SyncTestApp().start();
    await app.dispatch(tripStartRequested());

    await app.dispatch(signOutRequested());

    expect(app.uploadedItems.at(-1).payload.state).toBe('ended');
  });

  it('delays sign-out by 3 s at most', async () => {
    const { app } = await startWithReadings(1);
    app.holdNextResponse();

    await app.dispatch(signOutRequested());
    await app.advanceTime(3_000);

    expect(app.selectState(selectAuthStatus)).toBe('signedOut');
  });

  it('does not stop sign-out by failing', async () => {
    const { app } = await startWithReadings(1);
    app.overrideUploads(failWithNetworkError);

    await app.dispatch(signOutRequested());

    expect(app.selectState(selectAuthStatus)).toBe('signedOut');
  });

  it('is not attempted offline', async () => {
    const { app } = await startWithReadings(1);
    await app.setOnline(false);

    await app.dispatch(signOutRequested());

    expect(app.getRows('SELECT attempts FROM sync_queue')).toEqual([{ attempts: 0 }]);
  });
});
