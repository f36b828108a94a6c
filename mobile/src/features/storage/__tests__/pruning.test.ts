import { AxiosError } from 'axios';

import { DAY_MS, HOUR_MS } from '@/lib/time';

import { START_TIME_MS, TestApp } from '@tests/support/TestApp';
import { insertFault, insertPoints, insertReadings, insertTrip } from '@tests/sync/storedRecords';

const EXPIRED_MS = START_TIME_MS - 31 * DAY_MS;
const RECENT_MS = START_TIME_MS - 29 * DAY_MS;

/** Restarts the app with the given rows, against a server that accepts no upload. */
async function startWithRows(insertRows) {
  const app = await new TestApp().start();
  app.server.overrides.set('/sync/batch', () => ({ status: 503 }));
  insertRows(app.sqliteFile);
  await app.restart();
  return app;
}

function countRows(app, table) {
  return app.getRows(`SELECT COUNT(*) AS count FROM ${table}`)[0].count;
}

function insertTripWithPoints(file, { endedAt, isTripSynced = true, arePointsSynced = true }) {
  const tripId = insertTrip(file, { endedAt, synced: Number(isTripSynced) });
  insertPoints(file, tripId, 1_200, { lastAtMs: endedAt, synced: Number(arePointsSynced) });
}

it.each([
  ['readings', (file) => insertReadings(file, 1_200, { lastAtMs: EXPIRED_MS, synced: 1 })],
  ['trips', (file) => insertTripWithPoints(file, { endedAt: EXPIRED_MS })],
  ['trip_points', (file) => insertTripWithPoints(file, { endedAt: EXPIRED_MS })],
  ['faults', (file) => insertFault(file, { lastSeen: EXPIRED_MS, synced: 1 })],
])('removes synced %s after 31 days', async (table, insertRows) => {
  const app = await startWithRows(insertRows);

  await app.advanceTime(5_000);

  expect(countRows(app, table)).toBe(0);
});

it.each([
  [
    'a reading after 29 days',
    'readings',
    (file) => insertReadings(file, 1, { lastAtMs: RECENT_MS, synced: 1 }),
  ],
  ['an unsynced reading', 'readings', (file) => insertReadings(file, 1, { lastAtMs: EXPIRED_MS })],
  [
    'a fault that cleared 29 days ago',
    'faults',
    (file) => insertFault(file, { firstSeen: EXPIRED_MS, lastSeen: RECENT_MS, synced: 1 }),
  ],
  ['an unsynced fault', 'faults', (file) => insertFault(file, { lastSeen: EXPIRED_MS })],
  [
    'an active fault',
    'faults',
    (file) =>
      insertFault(file, { lastSeen: EXPIRED_MS, state: 'active', clearedAt: null, synced: 1 }),
  ],
])('keeps %s', async (_name, table, insertRows) => {
  const app = await startWithRows(insertRows);

  await app.advanceTime(5_000);

  expect(countRows(app, table)).toBe(1);
});

it.each([
  ['that ended 29 days ago', { endedAt: RECENT_MS }],
  ['that is unsynced', { endedAt: EXPIRED_MS, isTripSynced: false }],
  ['with queued points', { endedAt: EXPIRED_MS, arePointsSynced: false }],
])('keeps all of a trip %s', async (_name, options) => {
  const app = await startWithRows((file) => insertTripWithPoints(file, options));

  await app.advanceTime(5_000);

  expect([countRows(app, 'trips'), countRows(app, 'trip_points')]).toEqual([1, 1_200]);
});

it('keeps the old points of an active trip', async () => {
  const app = await new TestApp().start();
  const trip = { state: 'active', startedAt: EXPIRED_MS, endedAt: null, synced: 1 };
  const tripId = insertTrip(app.sqliteFile, trip);
  insertPoints(app.sqliteFile, tripId, 3, { lastAtMs: EXPIRED_MS, synced: 1 });

  await app.advanceTime(5_000);

  expect(countRows(app, 'trip_points')).toBe(3);
});

it('removes 500 readings in one step', async () => {
  const app = await startWithRows((file) =>
    insertReadings(file, 1_200, { lastAtMs: EXPIRED_MS, synced: 1 }),
  );

  await app.advanceTime(250);

  expect(countRows(app, 'readings')).toBe(700);
});

it('removes a reading that expires while the app runs', async () => {
  const lastAtMs = START_TIME_MS - 30 * DAY_MS + HOUR_MS / 2;
  const app = await startWithRows((file) => insertReadings(file, 1, { lastAtMs, synced: 1 }));

  await app.advanceTime(1.5 * HOUR_MS);

  expect(countRows(app, 'readings')).toBe(0);
});

it('removes nothing while a clock set years ahead fails the TLS handshake', async () => {
  const app = await startWithRows((file) => insertReadings(file, 1, { synced: 1 }));
  app.server.overrides.set('/me', () => Promise.reject(new AxiosError('Network Error')));

  jest.setSystemTime(Date.parse('2036-05-02T10:00:00Z'));
  await app.advanceTime(1.5 * HOUR_MS);

  expect(countRows(app, 'readings')).toBe(1);
});
