import { tripEndRequested, tripStartRequested } from '@/features/trips/tripsSlice';
import { DAY_MS, HOUR_MS } from '@/lib/time';

import { insertPoints, insertReadings, insertTrip } from '@tests/sync/storedRecords';
import { startWithReadings, SyncTestApp } from './SyncTestApp';

describe('a rejected item', () => {
  async function startWithRejectedReading() {
    const { app, readingIds } = await startWithReadings(450);
    app.answerUploads({ rejectedIds: [readingIds[0]] });
    await app.syncNow();
    return app;
  }

  it('does not block the rest', async () => {
    const app = await startWithRejectedReading();

    expect(app.syncState).toMatchObject({ pendingCount: 0, failedCount: 1, backoff: null });
  });

  it('is kept, unsynced, with its rejection code', async () => {
    const app = await startWithRejectedReading();

    const rows = app.getRows(
      'SELECT synced, rejectionCode FROM sync_queue JOIN readings ON readings.id = entityId',
    );
    expect(rows).toEqual([{ synced: 0, rejectionCode: 'invalid_item' }]);
  });

  it('is not sent again by itself', async () => {
    const app = await startWithRejectedReading();

    await app.restart();
    await app.advanceTime(HOUR_MS);

    expect(app.uploadedItems).toHaveLength(450);
  });

  it('is still counted after a restart', async () => {
    const app = await startWithRejectedReading();

    await app.restart();

    expect(app.syncState.failedCount).toBe(1);
  });

  it('is retried by Sync now', async () => {
    const app = await startWithRejectedReading();
    app.restoreUploads();

    await app.syncNow();

    expect(app.syncState).toMatchObject({ pendingCount: 0, failedCount: 0 });
  });

  it('is retried when its record changes', async () => {
    const app = await new SyncTestApp().start();
    await app.setOnline(false);
    await app.dispatch(tripStartRequested());
    app.answerUploads({ rejectedIds: [app.getRows('SELECT id FROM trips')[0].id] });
    await app.setOnline(true);
    app.restoreUploads();

    await app.dispatch(tripEndRequested());

    expect(app.uploadedItems.map((item) => item.payload.state)).toEqual(['active', 'ended']);
    expect(app.syncState).toMatchObject({ pendingCount: 0, failedCount: 0 });
  });
});

describe('the points of a rejected trip', () => {
  async function startWithRejectedTrip() {
    const app = await new SyncTestApp().start();
    const tripId = insertTrip(app.sqliteFile);
    const pointIds = insertPoints(app.sqliteFile, tripId, 450);
    app.answerUploads({ rejectedIds: [tripId], unansweredIds: pointIds });
    return app;
  }

  it('are sent only once', async () => {
    const app = await startWithRejectedTrip();

    await app.advanceTime(HOUR_MS);

    expect(app.uploadedItems).toHaveLength(451);
  });

  it('do not block the points of the next trip', async () => {
    const app = await startWithRejectedTrip();
    insertPoints(app.sqliteFile, insertTrip(app.sqliteFile), 300);

    await app.syncNow();

    expect(app.syncState).toMatchObject({ pendingCount: 450, failedCount: 1 });
  });

  it('upload as soon as the trip is accepted', async () => {
    const app = await startWithRejectedTrip();
    await app.syncNow();
    app.restoreUploads();

    await app.syncNow();

    expect(app.syncState).toMatchObject({ pendingCount: 0, failedCount: 0 });
  });
});

describe('an id in neither list', () => {
  async function startWithUnansweredReadings(count) {
    const { app, readingIds } = await startWithReadings(count);
    app.answerUploads({ unansweredIds: readingIds });
    await app.syncNow();
    return app;
  }

  it('stays pending', async () => {
    const app = await startWithUnansweredReadings(450);

    expect(app.syncState).toMatchObject({ pendingCount: 450, failedCount: 0, isSyncing: false });
  });

  it('backs off to one attempt in 10 min', async () => {
    const app = await startWithUnansweredReadings(1);
    await app.advanceTime(HOUR_MS);
    app.server.batches.length = 0;

    await app.advanceTime(HOUR_MS);

    expect(app.uploadedItems).toHaveLength(6);
  });

  it('does not delay newer items', async () => {
    const app = await startWithUnansweredReadings(450);
    insertReadings(app.sqliteFile, 300);

    await app.advanceTime(30_000);

    expect(app.syncState.pendingCount).toBe(450);
  });

  it('drains without a pause once the server answers', async () => {
    const app = await startWithUnansweredReadings(450);
    app.restoreUploads();

    await app.advanceTime(30_000);

    expect(app.syncState.pendingCount).toBe(0);
  });

  it('is retried after the clock is set back a day', async () => {
    const app = await startWithUnansweredReadings(1);
    app.restoreUploads();

    jest.setSystemTime(Date.now() - DAY_MS);
    await app.advanceTime(1_000);

    expect(app.syncState.pendingCount).toBe(0);
  });
});
