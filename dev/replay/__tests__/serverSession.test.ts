import { FakeApiServer } from '../../fakes/FakeApiServer';
import { ReplayApp } from '../ReplayApp';
import { readReport } from '../report';
import { drainQueue, signIn } from '../serverSession';

const START_TIME_MS = Date.parse('2026-05-02T10:00:00Z');
const credentials = { fleetId: 'northstar', username: 'driver1', password: 'cabsight-dev' };

let server;
let app;

beforeEach(() => {
  server = new FakeApiServer();
  app = new ReplayApp({ baseURL: 'https://fleet.test', adapter: server.adapter }, START_TIME_MS);
  jest.spyOn(app, 'waitRealTime').mockResolvedValue();
});

afterEach(() => app.stop());

async function queueReading() {
  await signIn(app, credentials);
  await app.applyEvent({ timestampMs: START_TIME_MS, chunk: '{"gw":"GW-4411","spd":5}' });
}

function failRequests(path, failureCount, response = { status: 503 }) {
  let requestCount = 0;
  server.overrides.set(path, (request) => {
    requestCount += 1;
    return requestCount <= failureCount ? response : server.handleRequest(request);
  });
}

it.each(['/auth/login', '/me'])('signs in after %s fails 5 times', async (path) => {
  failRequests(path, 5);

  await queueReading();

  expect(readReport(app).readingCount).toBe(1);
});

it('reports a sign-in that fails 6 times', async () => {
  failRequests('/auth/login', 6);

  await expect(signIn(app, credentials)).rejects.toThrow('the server reported an internal error');
});

it('does not retry a wrong password', async () => {
  await Promise.allSettled([signIn(app, { ...credentials, password: 'wrong' })]);

  expect(server.requestedPaths).toEqual(['/auth/login']);
});

it('reports a refused sign-in', async () => {
  await expect(signIn(app, { ...credentials, password: 'wrong' })).rejects.toThrow(
    'Sign-in as "driver1" of fleet "northstar" failed: invalid credentials',
  );
});

it('reports a driver without a truck', async () => {
  await expect(signIn(app, { ...credentials, username: 'driver2' })).rejects.toThrow(
    'Driver "driver2" of fleet "northstar" has no assigned truck',
  );
});

it('retries a failed upload until the queue is empty', async () => {
  await queueReading();
  failRequests('/sync/batch', 50);
  const log = jest.fn();

  await drainQueue(app, log);

  expect(log).toHaveBeenCalledTimes(50);
  expect(readReport(app).pendingCount).toBe(0);
});

it('doubles the delay between uploads up to 30 s', async () => {
  await queueReading();
  failRequests('/sync/batch', 9);

  await drainQueue(app, jest.fn());

  const delaysMs = app.waitRealTime.mock.calls.flat();
  expect(delaysMs).toEqual([250, 500, 1_000, 2_000, 4_000, 8_000, 16_000, 30_000, 30_000]);
});

it("waits for the server's Retry-After", async () => {
  await queueReading();
  failRequests('/sync/batch', 1, { status: 429, headers: { 'retry-after': '90' } });

  await drainQueue(app, jest.fn());

  expect(app.waitRealTime.mock.calls).toEqual([[90_000]]);
});

it('stops draining when the server ends the session', async () => {
  await queueReading();
  server.accessTokens.clear();
  server.refreshTokens.clear();

  await expect(drainQueue(app, jest.fn())).rejects.toThrow("The server ended the driver's session");
});
