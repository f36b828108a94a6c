import { DRIVER_WITH_TRUCK } from '@dev/seedData';
import { TestApp } from '@tests/support/TestApp';
import { AxiosError } from 'axios';

import {
  assignmentCheckRequested,
  selectAssignedTruck,
  selectAssignment,
} from '@/features/assignment/assignmentSlice';

import { selectAuth, selectAuthStatus } from '../authSlice';
import { expireSession, revokeTokens } from './authFixtures';

async function startWithExpiredAccessToken() {
  const app = await new TestApp().start();
  app.server.accessTokens.clear();
  return app;
}

describe('refresh', () => {
  it('stores the new tokens', async () => {
    const app = await startWithExpiredAccessToken();

    await app.dispatch(assignmentCheckRequested());

    expect(app.services.tokenStorage.session.tokens).toEqual({
      accessToken: 'access-2',
      refreshToken: 'refresh-2',
    });
  });

  it('succeeds at the next request after its response is lost', async () => {
    const app = await startWithExpiredAccessToken();
    app.server.overrides.set('/auth/refresh', (request) => {
      app.server.handleRequest(request);
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    });
    await app.dispatch(assignmentCheckRequested());
    app.server.overrides.clear();

    await app.dispatch(assignmentCheckRequested());

    expect(app.selectState(selectAssignment)).toMatchObject({
      isChecking: false,
      checkFailure: null,
    });
  });

  it.each([
    ['a 500', { status: 500 }],
    ['a 429', { status: 429 }],
    ['a 200 HTML page', { status: 200, data: '<html>Welcome</html>' }],
    ['a 401 HTML page', { status: 401, data: '<html>Log in to Wi-Fi</html>' }],
  ])('keeps the session when it is answered with %s', async (_name, response) => {
    const app = await startWithExpiredAccessToken();
    app.server.overrides.set('/auth/refresh', () => response);

    await app.dispatch(assignmentCheckRequested());

    expect(app.selectState(selectAuthStatus)).toBe('signedIn');
  });
});

describe('an expired session', () => {
  it('leads to Sign-in', async () => {
    const app = await new TestApp().start();

    await expireSession(app);

    expect(app.selectState(selectAuthStatus)).toBe('signedOut');
  });

  it('keeps the account for Sign-in across a restart', async () => {
    const app = await new TestApp().start();
    await expireSession(app);

    await app.restart();

    expect(app.selectState(selectAuth).expiredAccount).toMatchObject({
      fleetId: 'northstar',
      username: 'driver1',
    });
  });

  it('notifies the driver', async () => {
    const app = await new TestApp().start();

    await expireSession(app);

    expect(app.services.notifications.shown.value).toMatchObject([
      { title: 'Cabsight has stopped recording' },
    ]);
  });

  it('has its notification dismissed at the next sign-in', async () => {
    const app = await new TestApp().start();
    await expireSession(app);

    await app.signIn(DRIVER_WITH_TRUCK);

    expect(app.services.notifications.dismissedIds).toEqual(['session-expired']);
  });

  it('uploads its queue after the same driver signs in again', async () => {
    const app = await new TestApp().start();
    app.services.network.isOnline.emit(false);
    await app.sendFrames(10, { rpm: 650 });
    revokeTokens(app);
    app.services.network.isOnline.emit(true);
    await app.advanceTime(0);

    await app.signIn(DRIVER_WITH_TRUCK);
    await app.advanceTime(60_000);

    expect(app.server.batches.flatMap((batch) => batch.items)).toHaveLength(2);
  });
});

describe('a keychain that is locked at start', () => {
  async function startWithLockedKeychain() {
    jest.spyOn(console, 'error').mockImplementation();
    const app = new TestApp();
    app.services.tokenStorage.isLocked = true;
    return app.start();
  }

  it('resumes the session once it is unlocked', async () => {
    const app = await startWithLockedKeychain();

    app.services.tokenStorage.isLocked = false;
    await app.advanceTime(5_000);

    expect(app.selectState(selectAuthStatus)).toBe('signedIn');
  });

  it('still lets the driver sign in', async () => {
    const app = await startWithLockedKeychain();

    await app.signIn(DRIVER_WITH_TRUCK);

    expect(app.selectState(selectAuthStatus)).toBe('signedIn');
  });
});

it('starts offline from the stored assignment', async () => {
  const app = await new TestApp().start();
  app.services.network.isOnline.emit(false);

  await app.restart();

  expect(app.selectState(selectAssignedTruck).gatewayId).toBe('GW-4411');
});
