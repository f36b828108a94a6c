import { DRIVER_WITHOUT_TRUCK, SEED_TRUCK } from '@dev/seedData';
import { TestApp } from '@tests/support/TestApp';

import { dispatchAssignment } from '@/features/assignment/__tests__/assignmentFixtures';
import { signOutRequested } from '@/features/auth/authSlice';

async function returnToForeground(app) {
  app.services.device.isForeground.emit(true);
  await app.advanceTime(0);
}

it('starts with a notification that names the truck', async () => {
  const app = await new TestApp().start();

  expect(app.services.background.notification.title).toBe('Monitoring truck 4411');
});

it('does not start without a truck', async () => {
  const app = await new TestApp({ driver: DRIVER_WITHOUT_TRUCK }).start();

  expect(app.services.background.notification).toBeNull();
});

it.each([
  ['on iOS', ({ device }) => (device.platform = 'ios')],
  ['in the background', ({ device }) => device.isForeground.emit(false)],
  ['without the Bluetooth permission', ({ gateway }) => (gateway.permission.status = 'denied')],
])('does not start %s', async (_name, configureServices) => {
  const app = new TestApp();
  configureServices(app.services);

  await app.start();

  expect(app.services.background.notification).toBeNull();
});

it('starts when the driver returns from granting Bluetooth in Settings', async () => {
  const app = new TestApp();
  app.services.gateway.permission.status = 'denied';
  await app.start();

  app.services.gateway.permission.status = 'granted';
  await returnToForeground(app);

  expect(app.services.background.notification.title).toBe('Monitoring truck 4411');
});

it('retries a failed start on the next return to the foreground', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const app = new TestApp();
  const start = jest
    .spyOn(app.services.background, 'start')
    .mockRejectedValue(new Error('Refused'));
  await app.start();

  start.mockRestore();
  await returnToForeground(app);

  expect(app.services.background.notification.title).toBe('Monitoring truck 4411');
});

it.each([
  ['Monitoring truck 5000', { ...SEED_TRUCK, id: 'truck-5000', unitNumber: '5000' }],
  ['Waiting for a truck', null],
])('changes to "%s" in the background without a restart', async (expectedTitle, truck) => {
  const app = await new TestApp().start();
  const stop = jest.spyOn(app.services.background, 'stop');
  app.services.device.isForeground.emit(false);

  await dispatchAssignment(app, truck);

  expect(app.services.background.notification.title).toBe(expectedTitle);
  expect(stop).not.toHaveBeenCalled();
});

it('keeps the retry schedule in effect in the background', async () => {
  const app = await new TestApp().start();
  app.services.device.isForeground.emit(false);

  app.services.gateway.setPowered(false);
  await app.advanceTime(15_000);

  expect(app.services.gateway.attemptedGatewayIds).toHaveLength(5);
});

it('stops at sign-out', async () => {
  const app = await new TestApp().start();

  await app.dispatch(signOutRequested());

  expect(app.services.background.notification).toBeNull();
});
