import { screen } from '@testing-library/react-native';

import { RenderedApp } from '@tests/support/RenderedApp';

let app;

beforeEach(async () => {
  app = new RenderedApp();
  app.services.gateway.permission.status = 'undetermined';
  app.services.location.foregroundPermission.status = 'undetermined';
  await app.start();
});

it('explains only the permissions that are still to be asked', () => {
  expect(
    screen.getByText('Connects to your truck to read its gauges and faults.'),
  ).toBeOnTheScreen();
  expect(screen.getByText(/Records your route .* your fleet/)).toBeOnTheScreen();
  expect(screen.queryByText('Notifications')).toBeNull();
});

it('shows the system prompt on Continue', async () => {
  await app.pressButton('Continue');

  expect(app.services.gateway.permission.requestCount).toBe(1);
});

it('closes once the system has asked', async () => {
  await app.pressButton('Continue');

  expect(screen.queryByText('Before you drive')).toBeNull();
});

it('asks for nothing when it is dismissed', async () => {
  await app.pressButton('Close');

  expect(app.services.gateway.permission.requestCount).toBe(0);
});

it('opens again from the banner', async () => {
  await app.pressButton('Close');

  await app.pressButton('Set up');

  expect(screen.getByText('Before you drive')).toBeOnTheScreen();
});
