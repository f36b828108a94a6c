import { signOutRequested } from '@/features/auth/authSlice';
import { DRIVER_WITH_TRUCK, DRIVER_WITHOUT_TRUCK } from '@dev/seedData';
import { TestApp } from '@tests/support/TestApp';

import {
  permissionSetupAccepted,
  selectPermissions,
  selectPermissionSetupStep,
} from '../permissionsSlice';

function getFakePermissions({ services }) {
  const { gateway, notifications, location } = services;
  return [
    gateway.permission,
    notifications.permission,
    location.foregroundPermission,
    location.backgroundPermission,
  ];
}

function getRequestCounts(app) {
  return getFakePermissions(app).map(({ requestCount }) => requestCount);
}

function startFirstLaunch(driver = DRIVER_WITH_TRUCK) {
  const app = new TestApp({ driver });
  for (const permission of getFakePermissions(app)) permission.status = 'undetermined';
  return app.start();
}

describe('statuses', () => {
  it('follow a change made in Settings', async () => {
    const app = await new TestApp().start();
    app.services.notifications.permission.status = 'denied';

    app.services.device.isForeground.emit(true);
    await app.advanceTime(0);

    expect(app.selectState(selectPermissions).notifications).toBe('denied');
  });

  it('are read even if one of them fails', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    const app = new TestApp();
    app.services.notifications.permission.getStatus = () => Promise.reject(new Error('Failed'));

    await app.start();

    expect(app.selectState(selectPermissions)).toEqual({
      bluetooth: 'granted',
      location: 'granted',
      backgroundLocation: 'granted',
    });
  });
});

describe('setup', () => {
  it('explains before any system prompt', async () => {
    const app = await startFirstLaunch();

    expect(app.selectState(selectPermissionSetupStep)).toBe('explaining');
    expect(getRequestCounts(app)).toEqual([0, 0, 0, 0]);
  });

  it('precedes any use of Bluetooth, which would make iOS prompt', async () => {
    const { gateway } = (await startFirstLaunch()).services;

    expect(gateway.bluetoothState.listenerCount).toBe(0);
    expect(gateway.attemptedGatewayIds).toEqual([]);
  });

  it.each([
    ['before sign-in', null],
    ['without a truck', DRIVER_WITHOUT_TRUCK],
  ])('stays closed %s', async (_name, driver) => {
    const app = await startFirstLaunch(driver);

    expect(app.selectState(selectPermissionSetupStep)).toBe('closed');
  });

  it('requests everything but background location', async () => {
    const app = await startFirstLaunch();

    await app.dispatch(permissionSetupAccepted());

    expect(app.selectState(selectPermissions)).toEqual({
      bluetooth: 'granted',
      notifications: 'granted',
      location: 'granted',
      backgroundLocation: 'undetermined',
    });
  });

  it('starts the link although location is denied', async () => {
    const app = await startFirstLaunch();
    app.services.location.foregroundPermission.promptResult = 'denied';

    await app.dispatch(permissionSetupAccepted());

    expect(app.services.gateway.isConnected).toBe(true);
  });

  it('shows no prompt while the app is in the background', async () => {
    const app = await startFirstLaunch();
    app.services.device.isForeground.emit(false);

    await app.dispatch(permissionSetupAccepted());

    expect(getRequestCounts(app)).toEqual([0, 0, 0, 0]);
  });

  it('does not return after a denial', async () => {
    const app = await startFirstLaunch();
    app.services.gateway.permission.promptResult = 'denied';
    await app.dispatch(permissionSetupAccepted());

    await app.restart();

    expect(app.selectState(selectPermissionSetupStep)).toBe('closed');
  });

  it('closes when the session ends', async () => {
    const app = await startFirstLaunch();

    await app.dispatch(signOutRequested());

    expect(app.selectState(selectPermissionSetupStep)).toBe('closed');
  });
});
