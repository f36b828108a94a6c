import { buildDriver, buildMixedItems, buildTruck } from './support/builders';
import { buildValidBody, fillPath, OPERATIONS } from './support/operations';
import { database, sendRequest } from './support/testApp';
import { createFleetWithDriver } from './support/testFleet';

const PROTECTED_OPERATIONS = OPERATIONS.filter((operation) => operation.credential);
const ENTITIES = ['reading', 'trip', 'tripPoint', 'fault'];

const items = buildMixedItems();
let target;
let initialRows;

/** Reads the fleet's rows from every table that has a fleet_id column. */
async function readAllRows(fleetId) {
  const tables = await database.query(
    `SELECT table_name FROM information_schema.columns WHERE column_name = 'fleet_id'`,
  );
  const rowsByTable = {};
  for (const { table_name: table } of tables.rows) {
    const statement = `SELECT * FROM ${table} WHERE fleet_id = $1 ORDER BY 2`;
    rowsByTable[table] = (await database.query(statement, [fleetId])).rows;
  }
  return rowsByTable;
}

/** Calls the operation with the target fleet's ids; a feed once for each entity. */
function callOperation({ method, path }, token) {
  const ids = { truckId: 'truck-1', driverId: 'driver-1', tripId: items[1].id };
  const paths = new Set(ENTITIES.map((entity) => fillPath(path, { ...ids, entity })));
  const newerItems = items.map((item) => ({ ...item, payload: { ...item.payload, revision: 9 } }));
  const body = path === '/sync/batch' ? { items: newerItems } : buildValidBody(path, '');
  return Promise.all([...paths].map((url) => sendRequest(method, url, { token, body })));
}

/** Makes another fleet's API key or refresh token name the target's row. */
function forgeCredential(targetCredential, ownCredential) {
  return [...targetCredential.split('.').slice(0, 2), ownCredential.split('.')[2]].join('.');
}

beforeAll(async () => {
  target = await createFleetWithDriver();
  await target.fleet.put('/fleet/trucks/truck-1', buildTruck(1, { model: 'Confidential' }));
  await target.fleet.put('/fleet/drivers/driver-1', buildDriver(1, { driverCode: 'Confidential' }));
  await target.driver.uploadItems(items);
  initialRows = await readAllRows(target.fleet.id);
});

afterEach(async () => {
  expect(await readAllRows(target.fleet.id)).toEqual(initialRows);
});

it('gives the target fleet a row in every table', () => {
  expect(Object.values(initialRows).map((rows) => rows.length)).toEqual(Array(11).fill(1));
});

it('needs no bearer credential only for sign-in and the health check', () => {
  const publicOperations = OPERATIONS.filter((operation) => !operation.credential);

  expect(publicOperations.map(({ path }) => path)).toEqual([
    '/auth/login',
    '/auth/refresh',
    '/auth/logout',
    '/health',
  ]);
});

describe.each(PROTECTED_OPERATIONS)('$method $path', (operation) => {
  const isFleetRoute = operation.credential === 'apiKey';

  async function expectUnauthorized(token) {
    for (const response of await callOperation(operation, token)) {
      expect(response.status).toBe(401);
      expect(response.body).toEqual({
        error: { code: 'unauthorized', message: expect.any(String) },
      });
    }
  }

  it('refuses a request with no credential', () => expectUnauthorized(undefined));

  it("refuses the other API's credential", () =>
    expectUnauthorized(isFleetRoute ? target.driver.accessToken : target.fleet.apiKey));

  it('refuses a refresh token', () => expectUnauthorized(target.driver.refreshToken));

  it("refuses the fleet's credential with another fleet's secret", async () => {
    const other = await createFleetWithDriver();

    await expectUnauthorized(
      isFleetRoute
        ? forgeCredential(target.fleet.apiKey, other.fleet.apiKey)
        : forgeCredential(target.driver.accessToken, other.driver.accessToken),
    );
  });

  it('reveals nothing to another fleet that uses the same ids', async () => {
    const other = await createFleetWithDriver();
    // These two responses echo the ids that the caller sent.
    const recordIds = /batch|tripId/.test(operation.path) ? [] : items.map((item) => item.id);

    const responses = await callOperation(
      operation,
      isFleetRoute ? other.fleet.apiKey : other.driver.accessToken,
    );

    for (const response of responses) {
      expect(response.status).toBe(operation.path.includes('{tripId}') ? 404 : 200);
      expect(response.text).not.toMatch(
        new RegExp([target.fleet.id, 'Confidential', ...recordIds].join('|')),
      );
    }
  });
});

describe.each([
  ['/auth/refresh', 401],
  ['/auth/logout', 204],
])('POST %s', (path, expectedStatus) => {
  it.each([
    ['an API key', () => target.fleet.apiKey],
    ['an access token', () => target.driver.accessToken],
    [
      "another fleet's secret",
      (other) => forgeCredential(target.driver.refreshToken, other.driver.refreshToken),
    ],
  ])('opens no session with %s', async (_, getToken) => {
    const refreshToken = getToken(await createFleetWithDriver());

    const response = await sendRequest('POST', path, { body: { refreshToken } });

    expect(response.status).toBe(expectedStatus);
  });
});

it("refuses a sign-in with the password of another fleet's driver", async () => {
  const other = await createFleetWithDriver();
  await other.fleet.put('/fleet/drivers/driver-1', buildDriver(1, { password: 'other password' }));

  const response = await target.fleet.logIn({ password: 'other password' });

  expect(response.status).toBe(401);
});
