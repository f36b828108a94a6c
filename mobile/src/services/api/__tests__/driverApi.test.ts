import { FakeApiServer } from '@dev/fakes/FakeApiServer';
import { DRIVER_WITH_TRUCK } from '@dev/seedData';
import { AxiosError } from 'axios';

import { createDriverApi } from '../driverApi';
import { SessionTokens } from '../SessionTokens';

const ERROR_BODY = { error: { code: 'any', message: 'Any message' } };

let server;
let api;

beforeEach(() => {
  server = new FakeApiServer();
  const config = { baseURL: 'https://fleet.test', adapter: server.adapter };
  const { tokens } = server.createSession(DRIVER_WITH_TRUCK);
  api = createDriverApi(config, new SessionTokens(config, tokens, () => {}));
});

async function captureUploadRequest() {
  const handler = jest.fn((request) => server.handleRequest(request));
  server.overrides.set('/sync/batch', handler);
  await api.uploadBatch([]);
  return handler.mock.lastCall[0];
}

it('shares one refresh between concurrent 401s', async () => {
  server.accessTokens.clear();

  await Promise.all([api.getProfile(), api.uploadBatch([]), api.getProfile()]);

  expect(server.requestedPaths.filter((path) => path === '/auth/refresh')).toHaveLength(1);
});

it('retries a request only once after a refresh', async () => {
  server.overrides.set('/me', () => ({ status: 401, data: ERROR_BODY }));

  await Promise.allSettled([api.getProfile()]);

  expect(server.requestedPaths).toEqual(['/me', '/auth/refresh', '/me']);
});

it('sends the same body when it retries after a refresh', async () => {
  server.accessTokens.clear();

  const request = await captureUploadRequest();

  expect(request.data).toBe('{"items":[]}');
});

it('asks React Native to gzip an upload', async () => {
  const request = await captureUploadRequest();

  expect(request.headers['Content-Encoding']).toBe('gzip');
});

it('sets a timeout of 15 s', async () => {
  const request = await captureUploadRequest();

  expect(request.timeout).toBe(15_000);
});

it.each([
  [{ status: 200, data: '<html></html>' }, 'unexpectedResponse'],
  [{ status: 403, data: '<html></html>' }, 'unexpectedResponse'],
  [{ status: 511, data: '<html></html>' }, 'unexpectedResponse'],
  [{ status: 400, data: ERROR_BODY }, 'refused'],
  [{ status: 429, data: ERROR_BODY }, 'rateLimited'],
  [{ status: 502, data: '<html></html>' }, 'server'],
])('classifies the response %j as %s', async (response, kind) => {
  server.overrides.set('/me', () => response);

  await expect(api.getProfile()).rejects.toMatchObject({ kind });
});

it.each([
  ['ERR_NETWORK', 'network'],
  ['ETIMEDOUT', 'timeout'],
])('classifies the axios error %s as %s', async (code, kind) => {
  server.overrides.set('/me', () => Promise.reject(new AxiosError('Failed', code)));

  await expect(api.getProfile()).rejects.toMatchObject({ kind });
});
