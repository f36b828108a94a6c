import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { RenderedApp } from '@tests/support/RenderedApp';

let app;

describe('with Bluetooth off', () => {
  beforeEach(async () => {
    app = new RenderedApp();
    app.services.gateway.bluetoothState.emit('off');
    await app.start();
  });

  it('names the problem', () => {
    expect(screen.getByText('Bluetooth is off')).toBeVisible();
  });

  it('opens the Bluetooth settings', async () => {
    await app.pressButton('Settings');

    expect(app.services.gateway.settingsOpenCount).toBe(1);
  });

  it('disappears when Bluetooth comes back', async () => {
    await app.changeServices(({ gateway }) => gateway.bluetoothState.emit('on'));

    expect(screen.queryByText('Bluetooth is off')).toBeNull();
  });
});

describe('with the permission denied', () => {
  beforeEach(async () => {
    app = new RenderedApp();
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
    app.services.gateway.permission.status = 'denied';
    await app.start();
  });

  it('names the problem', () => {
    expect(screen.getByText('Bluetooth permission denied')).toBeVisible();
  });

  it("names the permission as the phone's Settings app does", () => {
    const expectedText = Platform.select({
      ios: /Allow Bluetooth/,
      android: /Allow Nearby devices/,
    });

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it("opens the app's settings", async () => {
    await app.pressButton('Settings');

    expect(app.services.device.settingsOpenCount).toBe(1);
  });

  it('recovers when the driver returns with the permission granted', async () => {
    app.services.gateway.permission.status = 'granted';

    await app.changeServices(({ device }) => device.isForeground.emit(true));

    expect(screen.queryByText('Bluetooth permission denied')).toBeNull();
    expect(app.services.gateway.isConnected).toBe(true);
  });
});
