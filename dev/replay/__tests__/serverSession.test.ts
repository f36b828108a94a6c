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
});

afterEach(() => app.stop());

async function queueReading() {
  await signIn(app, credentials);
  await app.applyEvent({ timestampMs: START_TIME_MS, chunk: '{"gw":"GW-4411","spd":5}' });
}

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
  server.overrides.set('/sync/batch', () => ({ status: 503 }));
  const log = jest.fn(() => server.overrides.clear());

  await drainQueue(app, log);

  expect(log).toHaveBeenCalledTimes(1);
  expect(readReport(app).pendingCount).toBe(0);
});

it('stops draining when the server ends the session', async () => {
  await queueReading();
  server.accessTokens.clear();
  server.refreshTokens.clear();

  await expect(drainQueue(app, jest.fn())).rejects.toThrow("The server ended the driver's session");
});
