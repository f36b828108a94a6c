import { buildDriver, PASSWORD } from '../../__tests__/support/builders';
import { createTestApp, database } from '../../__tests__/support/testApp';
import { createFleetWithDriver } from '../../__tests__/support/testFleet';
import { createLoginThrottle } from '../loginThrottle';

let fleet;

beforeEach(async () => {
  ({ fleet } = await createFleetWithDriver());
});

afterEach(() => jest.restoreAllMocks());

function runConcurrently(count, operation) {
  return Promise.all(Array.from({ length: count }, (_, index) => operation(index)));
}

function failLogins(count, overrides = {}, options = {}) {
  return runConcurrently(count, () => fleet.logIn({ password: 'wrong', ...overrides }, options));
}

function putPassword(password) {
  return fleet.put('/fleet/drivers/driver-1', buildDriver(1, { password }));
}

it.each([
  [9, 200],
  [10, 429],
])('answers the right password after %i failures with %i', async (failureCount, status) => {
  await failLogins(failureCount);

  expect((await fleet.logIn()).status).toBe(status);
});

it('gives the seconds left of the 15 minutes in Retry-After', async () => {
  const clock = jest.spyOn(Date, 'now').mockReturnValue(1_800_000_000_000);
  await failLogins(10);
  clock.mockReturnValue(1_800_000_060_000);

  const { headers } = await fleet.logIn();

  expect(headers.get('Retry-After')).toBe('840');
});

it('allows a sign-in again after 15 minutes', async () => {
  await failLogins(10);
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 900_000);

  expect((await fleet.logIn()).status).toBe(200);
});

it('forgets the failures after a sign-in', async () => {
  await failLogins(9);
  await fleet.logIn();
  await failLogins(1);

  expect((await fleet.logIn()).status).toBe(200);
});

it('does not count successful sign-ins', async () => {
  const responses = await runConcurrently(12, () => fleet.logIn());

  expect(responses.map(({ status }) => status)).toEqual(Array(12).fill(200));
});

it('counts failures across server instances', async () => {
  await failLogins(10);

  const { status } = await createTestApp()('POST', '/auth/login', { body: fleet.buildLogin() });

  expect(status).toBe(429);
});

it('counts every spelling of a username together', async () => {
  await failLogins(10, { username: ' USER1' });

  expect((await fleet.logIn()).status).toBe(429);
});

it('throttles an unknown username like a known one', async () => {
  await failLogins(10, { username: 'unknown' });

  expect((await fleet.logIn({ username: 'unknown' })).status).toBe(429);
});

it('refuses the right password at the end of a burst of guesses', async () => {
  const [, response] = await Promise.all([failLogins(60), fleet.logIn()]);

  expect(response.status).toBe(429);
});

it("lets a driver sign in after colleagues' failures at the same address", async () => {
  await runConcurrently(4, (index) => failLogins(10, { username: `colleague${index}` }));

  expect((await fleet.logIn()).status).toBe(200);
});

it("lets a driver sign in after someone else's guesses from another address", async () => {
  await failLogins(10, {}, { address: '198.51.100.7' });

  expect((await fleet.logIn()).status).toBe(200);
});

it('throttles an account after 30 failures from different addresses', async () => {
  await runConcurrently(30, (index) => failLogins(1, {}, { address: `198.51.100.${index}` }));

  expect((await fleet.logIn()).status).toBe(429);
});

it.each([
  ["the driver's address", ['192.0.2.1']],
  ['three other addresses', ['198.51.100.1', '198.51.100.2', '198.51.100.3']],
])('accepts a new password at once after 10 failures from %s', async (_, addresses) => {
  await Promise.all(addresses.map((address) => failLogins(10, {}, { address })));

  await putPassword('a new password');

  expect((await fleet.logIn({ password: 'a new password' })).status).toBe(200);
});

it('keeps the failures when the fleet repeats the same password', async () => {
  await failLogins(10);

  await putPassword(PASSWORD);

  expect((await fleet.logIn()).status).toBe(429);
});

it('throttles an address after 2,000 failures for different usernames', async () => {
  await database.runTransaction(async (transaction) => {
    const throttle = createLoginThrottle(transaction);
    for (let index = 0; index < 2_000; index += 1) {
      await throttle.recordFailure({
        fleetId: fleet.id.toLowerCase(),
        username: `guess${index}`,
        storedPasswordHash: null,
        address: '192.0.2.1',
      });
    }
  });

  expect((await fleet.logIn()).status).toBe(429);
});

it.each([
  ['ignores X-Forwarded-For with no proxy', false, '203.0.113.2', 429],
  ["ignores a client's own X-Forwarded-For entry", true, '203.0.113.2, 203.0.113.1', 429],
  ["takes the address from the proxy's X-Forwarded-For entry", true, '203.0.113.2', 200],
])('%s', async (_, isBehindProxy, forwardedFor, expectedStatus) => {
  const sendRequest = createTestApp({ isBehindProxy });
  await runConcurrently(10, () =>
    sendRequest('POST', '/auth/login', {
      body: fleet.buildLogin({ password: 'wrong' }),
      headers: { 'X-Forwarded-For': '203.0.113.1' },
    }),
  );

  const { status } = await sendRequest('POST', '/auth/login', {
    body: fleet.buildLogin(),
    headers: { 'X-Forwarded-For': forwardedFor },
  });

  expect(status).toBe(expectedStatus);
});
