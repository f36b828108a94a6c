import { insertFault, insertPoints, insertTrip } from '@tests/sync/storedRecords';
import { startWithReadings, SyncTestApp } from './SyncTestApp';

const IDLE_FRAME = { spd: 0, rpm: 600 };
const FAULT_FRAME = { ...IDLE_FRAME, dtc: [{ spn: 100, fmi: 3, sa: 0, oc: 1 }] };

describe('payloads', () => {
  it('sends every field of a reading', async () => {
    const { app, readingIds } = await startWithReadings(1);

    await app.syncNow();

    expect(app.uploadedItems).toEqual([
      {
        entity: 'reading',
        id: readingIds[0],
        payload: {
          truckId: 'truck-4411',
          ts: '2026-05-02T10:00:00.000Z',
          speedKph: 82.5,
          rpm: 1450,
          fuelPct: 61.2,
          defPct: 74,
          engineLoadPct: 38,
          coolantC: 88,
          oilTempC: 97,
          intakeC: 41,
          oilKpa: 310,
          boostKpa: 140,
          airBrakeKpa: 820,
          odometerKm: 412305.4,
          engineHours: 9120.6,
          lat: 41.25652,
          lon: -95.93451,
        },
      },
    ]);
  });

  it('sends a point under the id <tripId>:<seq>', async () => {
    const app = await new SyncTestApp().start();
    const tripId = insertTrip(app.sqliteFile, { synced: 1 });
    insertPoints(app.sqliteFile, tripId, 12);

    await app.syncNow();

    expect(app.uploadedItems.at(-1)).toEqual({
      entity: 'tripPoint',
      id: `${tripId}:11`,
      payload: {
        tripId,
        seq: 11,
        ts: '2026-05-02T10:00:00.000Z',
        lat: 41.25652,
        lon: -95.93451,
        speedKph: 82.5,
      },
    });
  });

  it('sends no local-only column of a fault', async () => {
    const app = await new SyncTestApp().start();
    insertFault(app.sqliteFile, { state: 'active', clearedAt: null, freezeFrameJson: '{}' });

    await app.syncNow();

    expect(app.uploadedItems[0].payload).toEqual({
      truckId: 'truck-4411',
      spn: 3251,
      fmi: 16,
      sourceAddress: 0,
      state: 'active',
      firstSeen: '2026-05-02T09:50:00.000Z',
      lastSeen: '2026-05-02T10:00:00.000Z',
      clearedAt: null,
      occurrences: 2,
      revision: 12,
    });
  });
});

describe('accepted items', () => {
  it.each(['readings', 'trips', 'faults'])('marks %s synced', async (table) => {
    const { app } = await startWithReadings(1);
    insertTrip(app.sqliteFile);
    insertFault(app.sqliteFile);

    await app.syncNow();

    expect(app.getRows(`SELECT synced FROM ${table}`)).toEqual([{ synced: 1 }]);
  });

  it('does not send an item twice', async () => {
    const { app } = await startWithReadings(3);

    await app.advanceTime(120_000);

    expect(app.uploadedItems).toHaveLength(3);
  });

  it('keeps the last sync time across a restart', async () => {
    const { app } = await startWithReadings(1);
    await app.advanceTime(45_000);

    await app.restart();

    expect(app.syncState.lastSyncAtMs).toBe(Date.parse('2026-05-02T10:00:30Z'));
  });
});

describe('pending count', () => {
  it('grows with each reading', async () => {
    const app = await new SyncTestApp().start();

    await app.sendFrames(11, IDLE_FRAME);

    expect(app.syncState.pendingCount).toBe(3);
  });

  it('is restored at an offline start', async () => {
    const { app } = await startWithReadings(5);
    await app.setOnline(false);

    await app.restart();

    expect(app.syncState.pendingCount).toBe(5);
  });
});

describe('timing', () => {
  it('uploads readings every 30 s', async () => {
    const app = await new SyncTestApp().start();

    await app.sendFrames(119, IDLE_FRAME);

    expect(app.server.batches.map((batch) => batch.items.length)).toEqual([6, 6, 6]);
  });

  it('uploads on gateway events while timers are frozen', async () => {
    const app = await new SyncTestApp().start();

    for (let elapsedSec = 0; elapsedSec <= 60; elapsedSec += 1) {
      await app.sendFrame(IDLE_FRAME);
      jest.setSystemTime(Date.now() + 1_000);
    }

    expect(app.uploadCount).toBe(2);
  });

  it('uploads a new fault at once', async () => {
    const app = await new SyncTestApp().start();

    await app.sendFrame(FAULT_FRAME);

    expect(app.uploadedItems[0]).toMatchObject({ entity: 'fault', payload: { spn: 100 } });
  });

  it('uploads a stored queue at start', async () => {
    const { app } = await startWithReadings(2);

    await app.restart();

    expect(app.uploadedItems).toHaveLength(2);
  });

  it('sends no request while the queue is empty', async () => {
    const app = await new SyncTestApp().start();

    await app.advanceTime(120_000);

    expect(app.uploadCount).toBe(0);
  });

  it('updates the last sync time on Sync now with an empty queue', async () => {
    const app = await new SyncTestApp().start();

    await app.syncNow();

    expect(app.syncState.lastSyncAtMs).toBe(Date.parse('2026-05-02T10:00:00Z'));
  });

  it('does not upload early when the kind of connection changes', async () => {
    const { app } = await startWithReadings(1);

    await app.setOnline(true);

    expect(app.uploadCount).toBe(0);
  });

  it('starts no second upload during the first', async () => {
    const { app } = await startWithReadings(1);
    app.holdNextResponse();
    await app.syncNow();

    await app.syncNow();

    expect(app.uploadCount).toBe(1);
  });

  it('uploads a fault raised during an upload as soon as that ends', async () => {
    const { app } = await startWithReadings(1);
    const sendResponse = app.holdNextResponse();
    await app.syncNow();
    await app.sendFrame(FAULT_FRAME);

    await sendResponse();

    expect(app.server.batches[1].items[0].entity).toBe('fault');
  });
});

describe('backlog', () => {
  it('drains in batches of 200 without a pause', async () => {
    const { app } = await startWithReadings(250);
    insertPoints(app.sqliteFile, insertTrip(app.sqliteFile), 250);

    await app.syncNow();

    expect(app.server.batches.map((batch) => batch.items.length)).toEqual([200, 200, 101]);
  });

  it('sends faults, then trips, ahead of older items', async () => {
    const { app } = await startWithReadings(300);
    insertTrip(app.sqliteFile);
    insertFault(app.sqliteFile);

    await app.syncNow();

    const entities = app.uploadedItems.slice(0, 3).map((item) => item.entity);
    expect(entities).toEqual(['fault', 'trip', 'reading']);
  });

  it('sends the newest reading with the oldest ones', async () => {
    const { app, readingIds } = await startWithReadings(500);

    await app.syncNow();

    const ids = app.server.batches[0].items.map((item) => item.id);
    expect(ids).toEqual([...readingIds.slice(0, 199), readingIds[499]]);
  });

  it('gives the last slot of a batch to the newest reading', async () => {
    const { app, readingIds } = await startWithReadings(5);
    for (let index = 0; index < 199; index += 1) insertFault(app.sqliteFile);

    await app.syncNow();

    expect(app.server.batches[0].items.slice(199).map((item) => item.id)).toEqual([readingIds[4]]);
  });
});
