import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { RenderedApp } from '@tests/support/RenderedApp';

let app;

beforeEach(async () => {
  app = await new RenderedApp().start();
  await app.sendFrame({ rpm: 650 });
});

async function cutGatewayPower(durationMs) {
  await app.changeServices(({ gateway }) => gateway.setPowered(false));
  await app.advanceTime(durationMs);
}

describe('the badge', () => {
  it.each([
    ['Connected', 0],
    ['Reconnecting, Attempt 3', 7_000],
    ['Disconnected, Last data 10:00 AM', 120_000],
  ])('reads "%s" %i ms after the last frame', async (expectedText, durationMs) => {
    await cutGatewayPower(durationMs);

    expect(screen.getByRole('button', { name: `Truck connection: ${expectedText}` })).toBeVisible();
  });

  it.each(['Faults', 'Profile'])('announces each status once on the %s tab', async (tabName) => {
    await app.openTab(tabName);
    AccessibilityInfo.announceForAccessibility.mockClear();

    await cutGatewayPower(120_000);

    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
      ['Truck connection: Reconnecting'],
      ['Truck connection: Disconnected'],
    ]);
  });
});

describe('the support sheet', () => {
  it.each(['GW-4411', 'Today, 10:00 AM', 'Your phone cannot find the truck'])(
    'shows "%s" during an outage',
    async (expectedText) => {
      await cutGatewayPower(20_000);

      await app.pressButton(/^Truck connection/);

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  it('explains a connection that is open but silent', async () => {
    await app.advanceTime(5_000);

    await app.pressButton(/^Truck connection/);

    expect(screen.getByText('The truck is not sending data')).toBeOnTheScreen();
  });

  it('reconnects on Retry', async () => {
    await cutGatewayPower(20_000);
    app.services.gateway.setPowered(true);
    await app.pressButton(/^Truck connection/);

    await app.pressButton('Retry');

    expect(app.services.gateway.isConnected).toBe(true);
  });

  it('offers Settings instead of Retry while Bluetooth is off', async () => {
    await app.changeServices(({ gateway }) => gateway.bluetoothState.emit('off'));

    await app.pressButton(/^Truck connection/);

    expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });
});
