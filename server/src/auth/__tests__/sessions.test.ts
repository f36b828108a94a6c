import { buildDriver, PASSWORD } from '../../__tests__/support/builders';
import { createTestApp, database, sendRequest } from '../../__tests__/support/testApp';
import { createFleetWithDriver } from '../../__tests__/support/testFleet';
import { createSession, findActiveAccount } from '../queries';

let fleet;
let driver;

beforeEach(async () => {
  ({ fleet, driver } = await createFleetWithDriver());
});

afterEach(() => jest.restoreAllMocks());

function refreshSession(refreshToken) {
  return sendRequest('POST', '/auth/refresh', { body: { refreshToken } });
}

function logOut(refreshToken) {
  return sendRequest('POST', '/auth/logout', { body: { refreshToken } });
}

function updateDriver(overrides) {
  return fleet.put('/fleet/drivers/driver-1', buildDriver(1, overrides));
}

function ageSessions(interval) {
  return database.query(
    'UPDATE sessions SET expires_at = expires_at - $2::interval WHERE fleet_id = $1',
    [fleet.id, interval],
  );
}

describe('an access token', () => {
  it.each([
    [14, 200],
    [16, 401],
  ])('is answered after %i minutes with %i', async (minutes, status) => {
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + minutes * 60_000);

    expect((await driver.getProfile()).status).toBe(status);
  });

  it('is refused by a server with another secret', async () => {
    const sendToOtherServer = createTestApp({ jwtSecret: 'x'.repeat(32) });

    expect((await sendToOtherServer('GET', '/me', { token: driver.accessToken })).status).toBe(401);
  });

  it('is refused with no signature', async () => {
    const header = Buffer.from('{"alg":"none","typ":"JWT"}').toString('base64url');
    const token = `${header}.${driver.accessToken.split('.')[1]}.`;

    expect((await sendRequest('GET', '/me', { token })).status).toBe(401);
  });
});

describe('a refresh', () => {
  it('returns a working access token', async () => {
    const { body } = await refreshSession(driver.refreshToken);

    expect((await sendRequest('GET', '/me', { token: body.accessToken })).status).toBe(200);
  });

  it('can be repeated after a lost response', async () => {
    await refreshSession(driver.refreshToken);

    const { body } = await refreshSession(driver.refreshToken);

    expect((await refreshSession(body.refreshToken)).status).toBe(200);
  });

  it('gives concurrent requests the same refresh token', async () => {
    const [first, second] = await Promise.all(
      [1, 2].map(() => refreshSession(driver.refreshToken)),
    );

    expect(first.status).toBe(200);
    expect(second.body.refreshToken).toBe(first.body.refreshToken);
  });

  it('refuses a token whose successor has been used', async () => {
    const { body } = await refreshSession(driver.refreshToken);
    await refreshSession(body.refreshToken);

    const response = await refreshSession(driver.refreshToken);

    expect(response).toMatchObject({
      status: 401,
      body: { error: { code: 'invalid_refresh_token' } },
    });
  });

  it('refuses a token that was unused for over 60 days', async () => {
    await ageSessions('60 days 2 hours');

    expect((await refreshSession(driver.refreshToken)).status).toBe(401);
  });

  it('starts the 60 days again', async () => {
    await ageSessions('59 days');
    const { body } = await refreshSession(driver.refreshToken);
    await ageSessions('59 days');

    expect((await refreshSession(body.refreshToken)).status).toBe(200);
  });
});

it.each([
  ['a sign-out', () => logOut(driver.refreshToken)],
  [
    'a sign-out with the previous token',
    () => refreshSession(driver.refreshToken).then(() => logOut(driver.refreshToken)),
  ],
  ['a new password', () => updateDriver({ password: 'a new password' })],
  ['deactivation', () => updateDriver({ isActive: false })],
  [
    'a deactivation that was undone',
    () => updateDriver({ isActive: false }).then(() => updateDriver({ isActive: true })),
  ],
])('revokes both tokens after %s', async (_, endSession) => {
  await endSession();

  expect((await driver.getProfile()).status).toBe(401);
  expect((await refreshSession(driver.refreshToken)).status).toBe(401);
});

it.each([
  ['a new display name', () => updateDriver({ displayName: 'Renamed' })],
  ['an update with the same password', () => updateDriver({ password: PASSWORD })],
  ['a sign-out on another phone', async () => logOut((await fleet.logIn()).body.refreshToken)],
])('keeps the session after %s', async (_, makeChange) => {
  await makeChange();

  expect((await driver.getProfile()).status).toBe(200);
});

it('creates no session from a password check that a password change overtook', async () => {
  const account = await findActiveAccount(database, fleet.id, 'user1');
  await updateDriver({ password: 'a new password' });

  expect(await createSession(database, account!)).toBeNull();
});
