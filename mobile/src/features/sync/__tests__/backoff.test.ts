import { AxiosError } from 'axios';
import { DRIVER_WITH_TRUCK } from '@dev/seedData';

import { revokeTokens } from '@/features/auth/__tests__/authFixtures';
import { appForegrounded } from '@/features/device/deviceSlice';
import { DAY_MS, HOUR_MS } from '@/lib/time';

import { failWithNetworkError, startWithReadings } from './SyncTestApp';

const FAULT_FRAME = { rpm: 600, dtc: [{ spn: 100, fmi: 3, sa: 0, oc: 1 }] };

function failWithServerError() {
  return { status: 503 };
}

function failWithRetryAfter() {
  return { status: 429, headers: { 'retry-after': '90' } };
}

function failWithTimeout() {
  throw new AxiosError('timeout of 15000ms exceeded', AxiosError.ETIMEDOUT);
}

/** Returns an app whose last `failureCount` uploads have just failed. 8 failures cost 10 min. */
async function startInBackoff(failureCount, handler = failWithServerError) {
  const { app } = await startWithReadings(2);
  app.overrideUploads(handler);
  for (let index = 0; index < failureCount; index += 1) await app.syncNow();
  app.server.requestedPaths.length = 0;
  return app;
}

it.each([
  ['no response', 'network', failWithNetworkError],
  ['a timeout', 'timeout', failWithTimeout],
  ['a 503', 'server', failWithServerError],
  ['a 429', 'rateLimited', failWithRetryAfter],
  [
    'a 400 for the whole batch',
    'refused',
    () => ({ status: 400, data: { error: { code: 'invalid_request', message: '' } } }),
  ],
  ['a 200 HTML page', 'unexpectedResponse', () => ({ status: 200, data: '<html>Log in</html>' })],
])('leaves the batch pending after %s', async (_name, reason, handler) => {
  const app = await startInBackoff(1, handler);

  expect(app.syncState).toMatchObject({ pendingCount: 2, failedCount: 0, backoff: { reason } });
});

it('counts the attempts of each item', async () => {
  const app = await startInBackoff(3);

  expect(app.getRows('SELECT attempts FROM sync_queue')).toEqual([
    { attempts: 3 },
    { attempts: 3 },
  ]);
});

it('doubles the delay up to 10 min, however many readings arrive', async () => {
  const requestTimesMs = [];
  const app = await startInBackoff(1, () => {
    requestTimesMs.push(Date.now());
    return failWithServerError();
  });

  await app.sendFrames(1_900, { spd: 0, rpm: 600 });

  const delaysSec = requestTimesMs
    .slice(1)
    .map((timeMs, index) => (timeMs - requestTimesMs[index]) / 1_000);
  expect(delaysSec).toEqual([5, 10, 20, 40, 80, 160, 320, 600, 600]);
});

it('starts from 5 s again after a success', async () => {
  const app = await startInBackoff(8);
  app.restoreUploads();
  await app.syncNow();
  app.overrideUploads(failWithServerError);

  await app.syncNow();

  expect(app.syncState.backoff.delayMs).toBe(5_000);
});

it('starts from 5 s again if the first request on a regained network fails', async () => {
  const app = await startInBackoff(0, failWithNetworkError);
  await app.setOnline(false);
  await app.advanceTime(HOUR_MS);

  await app.setOnline(true);

  expect(app.syncState.backoff.delayMs).toBe(5_000);
});

describe('after a restart', () => {
  it.each([
    ['does not retry before', 499_000, 0],
    ['retries at', 500_000, 1],
  ])('%s the end of the stored delay', async (_name, durationMs, expectedCount) => {
    const app = await startInBackoff(8);
    await app.advanceTime(100_000);

    await app.restart();
    await app.advanceTime(durationMs);

    expect(app.uploadCount).toBe(expectedCount);
  });

  it('continues doubling the delay', async () => {
    const app = await startInBackoff(3);

    await app.restart();
    await app.advanceTime(20_000);

    expect(app.syncState.backoff.delayMs).toBe(40_000);
  });

  it('retries at once if the network returned while the app was not running', async () => {
    const { app } = await startWithReadings(2);
    await app.setOnline(false);
    await app.advanceTime(HOUR_MS);
    app.kill();
    await app.setOnline(true);

    await app.start();

    expect(app.uploadedItems).toHaveLength(2);
  });
});

it('uploads at once at the sign-in after an expired session', async () => {
  const { app } = await startWithReadings(2);
  revokeTokens(app);
  await app.advanceTime(30_000);

  await app.signIn(DRIVER_WITH_TRUCK);

  expect(app.uploadedItems).toHaveLength(2);
});

describe('with the clock set back a day', () => {
  it('retries within a second', async () => {
    const app = await startInBackoff(8);

    jest.setSystemTime(Date.now() - DAY_MS);
    await app.advanceTime(1_000);

    expect(app.uploadCount).toBe(1);
  });

  it('backs off again after that retry', async () => {
    const app = await startInBackoff(8);

    jest.setSystemTime(Date.now() - DAY_MS);
    await app.advanceTime(600_000);

    expect(app.uploadCount).toBe(1);
  });

  it('retries at the next start', async () => {
    const app = await startInBackoff(8);
    app.kill();

    jest.setSystemTime(Date.now() - DAY_MS);
    await app.start();

    expect(app.uploadCount).toBe(1);
  });
});

it('retries on a gateway event while timers are frozen', async () => {
  const app = await startInBackoff(8);

  jest.setSystemTime(Date.now() + 600_000);
  await app.sendFrame({ rpm: 600 });

  expect(app.uploadCount).toBe(1);
});

async function regainNetwork(app) {
  await app.setOnline(false);
  await app.setOnline(true);
}

describe('triggers', () => {
  it.each([
    ['Sync now', (app) => app.syncNow()],
    ['foreground', (app) => app.dispatch(appForegrounded())],
    ['a regained network', regainNetwork],
  ])('retries at once on %s', async (_name, fireTrigger) => {
    const app = await startInBackoff(8);

    await fireTrigger(app);

    expect(app.uploadCount).toBe(1);
  });

  it('retries at once if the network was regained during the failing upload', async () => {
    const { app } = await startWithReadings(2);
    const sendResponse = app.holdNextResponse();
    await app.syncNow();
    await regainNetwork(app);

    await sendResponse(failWithServerError());

    expect(app.syncState.pendingCount).toBe(0);
  });

  it('retries at once for a new fault 30 s after the last attempt', async () => {
    const app = await startInBackoff(8);
    await app.advanceTime(30_000);

    await app.sendFrame(FAULT_FRAME);

    expect(app.uploadCount).toBe(1);
  });

  it.each([
    ['every 30 s after no response', failWithNetworkError, 2],
    ['never after a 503', failWithServerError, 0],
  ])(
    'retries %s while the cellular generation keeps changing',
    async (_name, handler, expectedCount) => {
      const app = await startInBackoff(8, handler);

      for (let elapsedSec = 0; elapsedSec < 60; elapsedSec += 1) {
        await app.setOnline(true);
        await app.advanceTime(1_000);
      }

      expect(app.uploadCount).toBe(expectedCount);
    },
  );
});

describe('Retry-After', () => {
  it.each([
    ['90', 90_000],
    ['1', 5_000],
    ['86400', 600_000],
  ])('of %s s delays the retry by %i ms', async (seconds, expectedDelayMs) => {
    const app = await startInBackoff(1, () => ({
      status: 429,
      headers: { 'retry-after': seconds },
    }));

    expect(app.syncState.backoff.delayMs).toBe(expectedDelayMs);
  });

  it.each([
    ['foreground', (app) => app.dispatch(appForegrounded())],
    ['a regained network', regainNetwork],
    ['a new fault', (app) => app.sendFrame(FAULT_FRAME)],
  ])('is not shortened by %s', async (_name, fireTrigger) => {
    const app = await startInBackoff(1, failWithRetryAfter);

    await fireTrigger(app);
    await app.advanceTime(89_000);

    expect(app.uploadCount).toBe(0);
  });
});

describe('when SQLite cannot record an accepted batch', () => {
  async function startWithFailedWrite() {
    jest.spyOn(console, 'error').mockImplementation();
    const { app } = await startWithReadings(500);
    app.sqliteFile.exec(
      `CREATE TRIGGER disk_full BEFORE DELETE ON sync_queue
       BEGIN SELECT RAISE(ROLLBACK, 'database or disk is full'); END`,
    );
    await app.syncNow();
    return app;
  }

  it('backs off', async () => {
    const app = await startWithFailedWrite();

    await app.advanceTime(60_000);

    expect(app.uploadCount).toBe(4);
  });

  it('drains once writes succeed again', async () => {
    const app = await startWithFailedWrite();

    app.sqliteFile.exec('DROP TRIGGER disk_full');
    await app.advanceTime(5_000);

    expect(app.syncState.pendingCount).toBe(0);
  });
});
