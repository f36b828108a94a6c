import { screen } from '@testing-library/react-native';

import { selectAuthStatus } from '@/features/auth/authSlice';
import { tripStartRequested } from '@/features/trips/tripsSlice';

import { RenderedApp } from '@tests/support/RenderedApp';
import { insertReadings } from '@tests/sync/storedRecords';

async function openProfile({ pendingCount = 0 } = {}) {
  const app = await new RenderedApp().start();
  await app.openTab('Profile');
  await app.sendFrames(pendingCount * 5, { rpm: 600 });
  return app;
}

it('signs out at once when everything is synced', async () => {
  const app = await openProfile();

  await app.pressButton('Sign out');

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

it.each([
  [1, '1 unsynced item'],
  [5, '5 unsynced items'],
])('warns of %i pending with "%s"', async (pendingCount, expectedText) => {
  const app = await openProfile({ pendingCount });

  await app.pressButton('Sign out');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('includes failed items in the warning', async () => {
  const app = await openProfile({ pendingCount: 2 });
  const [id] = insertReadings(app.sqliteFile, 1);
  const rejected = [{ id, status: 400, code: 'invalid_item', message: '' }];
  app.server.overrides.set('/sync/batch', () => ({
    status: 200,
    data: { accepted: [], rejected },
  }));
  await app.pressButton('Sync now');

  await app.pressButton('Sign out');

  expect(screen.getByText('3 unsynced items')).toBeOnTheScreen();
});

it.each([
  ['Cancel', 'signedIn'],
  ['Sync first', 'signedIn'],
  ['Sign out anyway', 'signedOut'],
])('after %s, the driver is %s', async (buttonName, expectedStatus) => {
  const app = await openProfile({ pendingCount: 2 });
  await app.pressButton('Sign out');

  await app.pressButton(buttonName);

  expect(app.selectState(selectAuthStatus)).toBe(expectedStatus);
});

it('replaces the warning once Sync first has succeeded', async () => {
  const app = await openProfile({ pendingCount: 2 });
  await app.pressButton('Sign out');

  await app.pressButton('Sync first');

  expect(screen.queryByText(/unsynced/)).toBeNull();
  expect(screen.getByText('Everything is synced')).toBeOnTheScreen();
});

it('says why Sync first has failed', async () => {
  const app = await openProfile({ pendingCount: 2 });
  app.server.overrides.set('/sync/batch', () => ({ status: 503 }));
  await app.pressButton('Sign out');

  await app.pressButton('Sync first');

  expect(screen.getByText('Your fleet’s server has a problem')).toBeOnTheScreen();
});

it('says that an active trip will end', async () => {
  const app = await openProfile();
  await app.dispatch(tripStartRequested());

  await app.pressButton('Sign out');

  expect(screen.getByText('Your trip will end')).toBeOnTheScreen();
});

it('is busy during the last upload', async () => {
  const app = await openProfile({ pendingCount: 1 });
  app.server.overrides.set('/sync/batch', () => new Promise(() => {}));
  await app.pressButton('Sign out');

  await app.pressButton('Sign out anyway');

  expect(screen.getByRole('button', { name: 'Sign out' })).toBeBusy();
});
