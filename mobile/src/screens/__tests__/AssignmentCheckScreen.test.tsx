import { DRIVER_WITHOUT_TRUCK, SEED_TRUCK } from '@dev/seedData';
import { screen } from '@testing-library/react-native';
import { RenderedApp } from '@tests/support/RenderedApp';

import { assignTruck } from '@/features/assignment/__tests__/assignmentFixtures';

it('shows progress until the server answers', async () => {
  const app = new RenderedApp();
  app.server.overrides.set('/me', () => new Promise(() => {}));

  await app.start();

  expect(screen.getByText('Finding your truck…')).toBeOnTheScreen();
});

it('shows "No connection" if the first check fails offline', async () => {
  const app = new RenderedApp();
  app.services.network.isOnline.emit(false);

  await app.start();

  expect(screen.getByText('No connection')).toBeOnTheScreen();
});

it('leads to the Dashboard when Retry finds a truck', async () => {
  const app = await new RenderedApp({ driver: DRIVER_WITHOUT_TRUCK }).start();
  app.server.trucksByDriverId.set(DRIVER_WITHOUT_TRUCK.id, SEED_TRUCK);

  await app.pressButton('Retry');

  expect(screen.getByText('Unit 4411')).toBeOnTheScreen();
});

it('lets a driver with no truck sign out', async () => {
  const app = await new RenderedApp({ driver: DRIVER_WITHOUT_TRUCK }).start();

  await app.pressButton('Sign out');

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

it.each([
  ['No truck assigned to you yet', null],
  ['Your fleet assigned you Unit 5120.', { ...SEED_TRUCK, id: 'truck-5120', unitNumber: '5120' }],
])('shows "%s" after that assignment change', async (expectedText, truck) => {
  const app = await new RenderedApp().start();

  await assignTruck(app, truck);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
