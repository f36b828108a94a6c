import { createLogger } from '../logger';
import { buildReading, PASSWORD } from './support/builders';
import { OPERATIONS } from './support/operations';
import { createTestApp, database, sendRequest } from './support/testApp';
import { createFleetWithDriver } from './support/testFleet';

describe('errors', () => {
  it.each([
    ['an unknown path', 'GET', '/unknown', {}, 404, 'not_found'],
    ['an unsupported method', 'GET', '/auth/login', {}, 405, 'method_not_allowed'],
    ['malformed JSON', 'POST', '/auth/login', { rawBody: '{"a":' }, 400, 'invalid_request'],
    ['an empty body', 'POST', '/auth/login', {}, 400, 'invalid_request'],
    [
      'a form body',
      'POST',
      '/auth/login',
      { rawBody: 'a=1', headers: { 'Content-Type': 'application/x-www-form-urlencoded' } },
      415,
      'unsupported_media_type',
    ],
    [
      'a body over 16 KiB',
      'POST',
      '/auth/login',
      { rawBody: ' '.repeat(16_385) },
      413,
      'body_too_large',
    ],
  ])('answers %s in the error shape', async (_, method, path, options, status, code) => {
    const response = await sendRequest(method, path, options);

    expect(response.status).toBe(status);
    expect(response.body).toEqual({ error: { code, message: expect.any(String) } });
  });

  it('lists the supported methods in a 405', async () => {
    const response = await sendRequest('DELETE', '/auth/login');

    expect(response.headers.get('Allow')).toBe('POST');
  });
});

describe('GET /openapi.json', () => {
  it('lists the path of every operation', async () => {
    const { body } = await sendRequest('GET', '/openapi.json');

    expect(Object.keys(body.paths)).toEqual(OPERATIONS.map(({ path }) => path));
  });

  it('carries the limits of the validating schemas', async () => {
    const { body } = await sendRequest('GET', '/openapi.json');

    const { schema } = body.paths['/sync/batch'].post.requestBody.content['application/json'];
    expect(schema.properties.items.maxItems).toBe(200);
  });

  it('has no pattern that ends in regular expression flags', async () => {
    const { text } = await sendRequest('GET', '/openapi.json');

    expect(text).not.toMatch(/"pattern":"[^"]*\/[a-z]+"/);
  });

  it('does not let a listed reading be null', async () => {
    const { body } = await sendRequest('GET', '/openapi.json');

    expect(body.components.schemas.Reading.type).toBe('object');
  });
});

describe('request log', () => {
  function createLoggedApp(overrides = {}) {
    const lines: string[] = [];
    const logger = createLogger('debug', { write: (line) => lines.push(line) });
    return { lines, sendLoggedRequest: createTestApp({ logger, ...overrides }) };
  }

  it('records a request with its caller', async () => {
    const { fleet, driver } = await createFleetWithDriver();
    const { lines, sendLoggedRequest } = createLoggedApp();

    await sendLoggedRequest('GET', '/me', { token: driver.accessToken });

    expect(lines.map((line) => JSON.parse(line))).toMatchObject([
      { method: 'GET', path: '/me', status: 200, fleetId: fleet.id, driverId: 'driver-1' },
    ]);
  });

  it('holds no secret or position', async () => {
    const { fleet } = await createFleetWithDriver();
    const { lines, sendLoggedRequest } = createLoggedApp();
    const items = [buildReading({ lat: 12.3456 }), buildReading({ lat: 912.3456 })];

    const login = await sendLoggedRequest('POST', '/auth/login', { body: fleet.buildLogin() });
    const { accessToken, refreshToken } = login.body;
    await sendLoggedRequest('POST', '/sync/batch', { token: accessToken, body: { items } });
    await sendLoggedRequest('POST', '/auth/refresh', { body: { refreshToken } });
    await sendLoggedRequest('GET', `/fleet/trips?from=${fleet.apiKey}`, { token: fleet.apiKey });

    for (const secret of [PASSWORD, accessToken, refreshToken, fleet.apiKey, '12.3456']) {
      expect(lines.join()).not.toContain(secret);
    }
  });

  describe('after an unexpected database error', () => {
    // PostgreSQL quotes the offending JSON in the error's `where` field.
    const failingDatabase = { query: () => database.query(`SELECT '{"lat":12.3456,'::jsonb`) };

    it('records the error without the values that caused it', async () => {
      const { lines, sendLoggedRequest } = createLoggedApp({ database: failingDatabase });

      await sendLoggedRequest('GET', '/health');

      expect(JSON.parse(lines[0]!).err.code).toBe('22P02');
      expect(lines[0]).not.toContain('12.3456');
    });

    it('keeps the cause from the client', async () => {
      const { sendLoggedRequest } = createLoggedApp({ database: failingDatabase });

      const { body } = await sendLoggedRequest('GET', '/health');

      expect(body).toEqual({ error: { code: 'internal_error', message: 'Internal server error' } });
    });
  });
});
