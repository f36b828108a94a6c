import { DRIVER_WITHOUT_TRUCK } from '@dev/seedData';
import { TestApp } from '@tests/support/TestApp';

import { assignmentCheckRequested, selectProfile } from '@/features/assignment/assignmentSlice';
import { Database } from '@/services/database/Database';

import { selectAuthStatus, signOutRequested } from '../authSlice';

function createDelay(durationMs) {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** The server handles each request for `path` at once, and its response takes 10 s. */
function delayResponses(app, path) {
  app.server.overrides.set(path, async (request) => {
    const response = app.server.handleRequest(request);
    await createDelay(10_000);
    return response;
  });
}

async function startRefresh(app) {
  app.server.accessTokens.clear();
  await app.dispatch(assignmentCheckRequested());
}

it('signs out while refreshed tokens are being stored', async () => {
  const app = await new TestApp().start();
  jest.spyOn(app.services.tokenStorage, 'saveSession').mockReturnValue(createDelay(100));
  await startRefresh(app);

  await app.dispatch(signOutRequested());
  await app.advanceTime(100);

  expect(app.selectState(selectAuthStatus)).toBe('signedOut');
});

it('signs out if the database fails to close', async () => {
  const app = await new TestApp().start();
  jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(Database.prototype, 'close').mockRejectedValueOnce(new Error('disk I/O error'));

  await app.dispatch(signOutRequested());

  expect(app.selectState(selectAuthStatus)).toBe('signedOut');
});

it("keeps the next driver's stored session when the previous driver's refresh ends", async () => {
  const app = await new TestApp().start();
  delayResponses(app, '/auth/refresh');
  await startRefresh(app);
  await app.dispatch(signOutRequested());
  await app.signIn(DRIVER_WITHOUT_TRUCK);

  await app.advanceTime(10_000);

  expect(app.services.tokenStorage.session.account.driverId).toBe('driver-2');
});

describe('a keychain that is unlocked during a sign-in', () => {
  async function unlockDuringSignIn(password?) {
    jest.spyOn(console, 'error').mockImplementation();
    const app = new TestApp();
    app.services.tokenStorage.isLocked = true;
    await app.start();
    delayResponses(app, '/auth/login');

    await app.signIn(DRIVER_WITHOUT_TRUCK, password);
    app.services.tokenStorage.isLocked = false;
    await app.advanceTime(10_000);
    return app;
  }

  it('starts the session of the driver who signed in', async () => {
    const app = await unlockDuringSignIn();

    expect(app.selectState(selectProfile).driver.id).toBe('driver-2');
  });

  it('resumes the stored session if the sign-in fails', async () => {
    const app = await unlockDuringSignIn('wrong password');

    expect(app.selectState(selectProfile).driver.id).toBe('driver-1');
  });
});
