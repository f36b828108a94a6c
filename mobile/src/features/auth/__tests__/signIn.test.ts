import { selectAssignedTruck } from '@/features/assignment/assignmentSlice';

import { DRIVER_WITH_TRUCK } from '@dev/seedData';
import { TestApp } from '@tests/support/TestApp';
import { selectAuth, selectAuthStatus, signInRequested, signOutRequested } from '../authSlice';

const CREDENTIALS = { fleetId: 'northstar', username: 'driver1', password: 'cabsight-dev' };

function startSignedOut() {
  return new TestApp({ driver: null }).start();
}

it('starts signed out without a stored session', async () => {
  const app = await startSignedOut();

  expect(app.selectState(selectAuthStatus)).toBe('signedOut');
});

it('loads the assigned truck after sign-in', async () => {
  const app = await startSignedOut();

  await app.signIn(DRIVER_WITH_TRUCK);

  expect(app.selectState(selectAssignedTruck).unitNumber).toBe('4411');
});

it('stays signed in after a restart', async () => {
  const app = await startSignedOut();
  await app.signIn(DRIVER_WITH_TRUCK);

  await app.restart();

  expect(app.selectState(selectAuthStatus)).toBe('signedIn');
});

it('reports a wrong password as unauthorized', async () => {
  const app = await startSignedOut();

  await app.signIn(DRIVER_WITH_TRUCK, 'wrong');

  expect(app.selectState(selectAuth).signInFailure.kind).toBe('unauthorized');
});

it('reports the Retry-After of a throttled sign-in', async () => {
  const app = await startSignedOut();
  app.server.overrides.set('/auth/login', () => ({
    status: 429,
    headers: { 'retry-after': '90' },
  }));

  await app.signIn(DRIVER_WITH_TRUCK);

  expect(app.selectState(selectAuth).signInFailure).toEqual({
    kind: 'rateLimited',
    retryAfterSec: 90,
  });
});

it('sends one request for a double tap', async () => {
  const app = await startSignedOut();

  app.runtime.store.dispatch(signInRequested(CREDENTIALS));
  await app.dispatch(signInRequested(CREDENTIALS));

  expect(app.server.requestedPaths.filter((path) => path === '/auth/login')).toHaveLength(1);
});

it('opens the same database for a fleet ID in another letter case', async () => {
  const app = await new TestApp().start();
  await app.dispatch(signOutRequested());

  await app.dispatch(signInRequested({ ...CREDENTIALS, fleetId: 'NorthStar' }));

  expect(app.services.sqlDriver.files.size).toBe(1);
});
