import * as argon2 from '@node-rs/argon2';

import { buildDriver, PASSWORD } from '../../__tests__/support/builders';
import { database } from '../../__tests__/support/testApp';
import { createFleetWithDriver } from '../../__tests__/support/testFleet';

jest.mock('@node-rs/argon2', () => {
  const { hash, verify } = jest.requireActual('@node-rs/argon2');
  return { hash: jest.fn(hash), verify: jest.fn(verify) };
});

const REFUSED_LOGINS = [
  ['an unknown fleet', { fleetId: 'unknown-fleet' }],
  ['an unknown username', { username: 'unknown' }],
  ['a wrong password', { password: 'wrong' }],
  ['a password in another letter case', { password: 'Correct horse' }],
  ['a password with a trailing space', { password: 'correct horse ' }],
  ['an inactive driver', { username: 'user2' }],
  ['a driver with no password', { username: 'user3' }],
];

let fleet;
let driver;

beforeAll(async () => {
  ({ fleet, driver } = await createFleetWithDriver());
  await fleet.put(
    '/fleet/drivers/driver-2',
    buildDriver(2, { password: PASSWORD, isActive: false }),
  );
  await fleet.put('/fleet/drivers/driver-3', buildDriver(3));
  await fleet.put(
    '/fleet/drivers/driver-4',
    buildDriver(4, { username: 'Émile', password: PASSWORD }),
  );
});

it('returns the tokens with the driver id', async () => {
  const { body } = await fleet.logIn();

  expect(body).toEqual({
    accessToken: expect.any(String),
    refreshToken: expect.any(String),
    driverId: 'driver-1',
  });
});

it('forbids caching the tokens', async () => {
  const { headers } = await fleet.logIn();

  expect(headers.get('Cache-Control')).toBe('no-store');
});

it('ignores letter case and surrounding spaces in the fleet id', async () => {
  const { status } = await fleet.logIn({ fleetId: ` ${fleet.id.toUpperCase()} ` });

  expect(status).toBe(200);
});

it.each([' émile ', 'ÉMILE', 'E\u0301mile'])(
  'matches the username Émile to "%s"',
  async (username) => {
    const { body } = await fleet.logIn({ username });

    expect(body.driverId).toBe('driver-4');
  },
);

it.each(REFUSED_LOGINS)('gives %s the common refusal', async (_, overrides) => {
  const { status, body } = await fleet.logIn(overrides);

  expect(status).toBe(401);
  expect(body).toEqual({
    error: { code: 'invalid_credentials', message: 'fleetId, username or password is incorrect' },
  });
});

it.each(REFUSED_LOGINS)('spends one password hash on %s', async (_, overrides) => {
  jest.clearAllMocks();

  await fleet.logIn(overrides);

  expect([...argon2.hash.mock.calls, ...argon2.verify.mock.calls]).toHaveLength(1);
});

it('stores a password as an Argon2id hash', async () => {
  const { rows } = await database.query(
    `SELECT password_hash FROM drivers WHERE fleet_id = $1 AND id = 'driver-1'`,
    [fleet.id],
  );

  expect(rows[0].password_hash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
});

it.each([
  [
    'a refresh token',
    'SELECT FROM sessions WHERE token_hash = sha256($1)',
    () => driver.refreshToken,
  ],
  ['an API key', 'SELECT FROM api_keys WHERE key_hash = sha256($1)', () => fleet.apiKey],
])('stores %s as a SHA-256 hash', async (_, statement, getSecret) => {
  const { rowCount } = await database.query(statement, [Buffer.from(getSecret())]);

  expect(rowCount).toBe(1);
});
