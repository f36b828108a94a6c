import { TestApp } from '@tests/support/TestApp';

import { assignmentCheckRequested } from '@/features/assignment/assignmentSlice';
import { CRITICAL_DTC } from '@/features/faults/__tests__/faultFixtures';
import { selectPendingCount } from '@/features/sync/syncSlice';
import { selectLatestSamples } from '@/features/telemetry/telemetrySlice';

import { selectWriteFailure } from '../storageSlice';

const IDLE_FRAME = { spd: 0, rpm: 600 };

beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation();
});

/** Records offline, in a file that cannot grow, until SQLite reports SQLITE_FULL. */
async function startWithFullDisk() {
  const app = await new TestApp().start();
  app.services.network.isOnline.emit(false);
  app.sqliteFile.pragma('max_page_count = 1');
  await app.sendFrames(600, IDLE_FRAME);
  return app;
}

async function startWithNewerSchema() {
  const app = await new TestApp().start();
  app.sqliteFile.pragma('user_version = 999');
  await app.restart();
  return app;
}

describe.each([
  ['a full disk', 'unwritable', startWithFullDisk],
  ['a file from a newer release', 'newerSchema', startWithNewerSchema],
])('with %s', (_name, expectedFailure, startApp) => {
  it('reports the failure', async () => {
    const app = await startApp();

    expect(app.selectState(selectWriteFailure)).toBe(expectedFailure);
  });

  it('keeps the dashboard live', async () => {
    const app = await startApp();

    await app.sendFrames(2, { rpm: 1_450 });

    expect(app.selectState(selectLatestSamples).rpm.value).toBe(1_450);
  });

  it('alerts to a new fault', async () => {
    const app = await startApp();
    const showNotification = jest.spyOn(app.services.notifications, 'showNotification');

    await app.sendFrame({ dtc: [CRITICAL_DTC] });

    expect(showNotification.mock.calls[0][0].title).toContain('Oil pressure is very low');
  });
});

it('stores no reading without its queue item on a full disk', async () => {
  const app = await startWithFullDisk();

  const readings = app.getRows('SELECT id FROM readings ORDER BY id');

  expect(app.getRows('SELECT entityId AS id FROM sync_queue ORDER BY 1')).toEqual(readings);
  expect(app.selectState(selectPendingCount)).toBe(readings.length);
});

it('clears the failure once the disk has space again', async () => {
  const app = await startWithFullDisk();

  app.sqliteFile.pragma('max_page_count = 100000');
  await app.sendFrames(5, IDLE_FRAME);

  expect(app.selectState(selectWriteFailure)).toBeNull();
});

it.each([
  ['keeps', 20_000, 'unwritable'],
  ['clears', 30_000, null],
])('%s the failure when a row is rewritten %i ms after it', async (_name, delayMs, expected) => {
  const app = await new TestApp().start();
  app.sqliteFile.exec(
    `CREATE TRIGGER disk_full BEFORE INSERT ON readings
     BEGIN SELECT RAISE(ROLLBACK, 'database or disk is full'); END`,
  );
  await app.sendFrame(IDLE_FRAME);
  await app.advanceTime(delayMs);

  await app.dispatch(assignmentCheckRequested());

  expect(app.selectState(selectWriteFailure)).toBe(expected);
});

it('changes no byte of a file from a newer release', async () => {
  const app = await new TestApp().start();
  await app.sendFrames(10, IDLE_FRAME);
  app.sqliteFile.pragma('user_version = 999');
  const originalBytes = app.sqliteFile.serialize();

  await app.restart();
  await app.sendFrames(60, IDLE_FRAME);

  expect(app.sqliteFile.serialize().equals(originalBytes)).toBe(true);
});
