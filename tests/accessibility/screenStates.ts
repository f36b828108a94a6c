import { screen } from '@testing-library/react-native';
import { DRIVER_WITHOUT_TRUCK } from '@dev/seedData';
import { RenderedApp } from '@tests/support/RenderedApp';

import { CRITICAL_DTC, INFO_DTC, WARNING_DTC } from '@/features/faults/__tests__/faultFixtures';

async function startTrip(app) {
  await app.openTab('Trip');
  await app.pressButton('Start trip');
  await app.sendFrames(3, (elapsedSec) => ({
    spd: 90,
    odo: 1_000 + elapsedSec / 40,
    lat: 41.25 + elapsedSec / 5_000,
    lon: -95.93,
  }));
}

async function openTripHistory(app) {
  await startTrip(app);
  await app.pressButton('End trip');
  await app.pressButton('Trip history');
}

async function openFaults(app) {
  await app.sendFrames(1, { rpm: 1_400, oilP: 60, dtc: [CRITICAL_DTC, WARNING_DTC, INFO_DTC] });
  while (screen.queryByRole('button', { name: 'Dismiss alert' })) {
    await app.pressButton('Dismiss alert');
    await app.advanceTime(1_000);
  }
  await app.openTab('Faults');
}

/** Every screen and sheet. `text` proves that `openScreen` reached it. */
export const SCREEN_STATES = [
  {
    name: 'Sign-in with errors',
    text: 'Enter your password',
    driver: null,
    openScreen: (app) => app.pressButton('Sign in'),
  },
  {
    name: 'the forgot password sheet',
    text: 'Contact your fleet',
    driver: null,
    openScreen: (app) => app.pressButton('Forgot password'),
  },
  { name: 'Assignment check', text: 'No truck assigned to you yet', driver: DRIVER_WITHOUT_TRUCK },
  {
    name: 'the permission sheet',
    text: 'Before you drive',
    configureServices: ({ gateway }) => {
      gateway.permission.status = 'undetermined';
    },
  },
  { name: 'Dashboard with no data', text: 'Waiting for the truck' },
  {
    name: 'Dashboard with warnings beside stale values',
    text: 'Very hot',
    openScreen: async (app) => {
      await app.sendFrames(1, { spd: 60, fuel: 50 });
      await app.sendFrames(11, { rpm: 1_400, def: 9, clt: 110 });
    },
  },
  {
    name: 'Dashboard with Bluetooth off',
    text: 'Bluetooth is off',
    configureServices: ({ gateway }) => gateway.bluetoothState.emit('off'),
  },
  {
    name: 'the connection sheet',
    text: 'Truck connection',
    openScreen: (app) => app.pressButton(/^Truck connection/),
  },
  {
    name: 'the chart sheet',
    text: 'Last hour',
    openScreen: async (app) => {
      await app.sendFrames(6, { clt: 110 });
      await app.pressButton(/^Coolant/);
    },
  },
  {
    name: 'a critical fault alert',
    text: 'See what to do',
    openScreen: (app) => app.sendFrame({ dtc: [CRITICAL_DTC] }),
  },
  {
    name: 'a warning fault alert',
    text: /Have it checked today/,
    openScreen: (app) => app.sendFrame({ dtc: [WARNING_DTC] }),
  },
  { name: 'Trip with no trip', text: 'No active trip', openScreen: (app) => app.openTab('Trip') },
  { name: 'an active Trip', text: 'End trip', openScreen: startTrip },
  {
    name: 'Trip with location denied',
    text: /^Location off/,
    configureServices: ({ location }) => {
      location.foregroundPermission.status = 'denied';
    },
    openScreen: startTrip,
  },
  {
    name: 'the background location sheet',
    text: 'Record your whole route',
    configureServices: ({ location }) => {
      location.backgroundPermission.status = 'undetermined';
    },
    openScreen: startTrip,
  },
  { name: 'Trip history', text: 'Last 7 days', openScreen: openTripHistory },
  {
    name: 'Trip detail',
    text: 'Top speed',
    openScreen: async (app) => {
      await openTripHistory(app);
      await app.pressButton(/miles/);
    },
  },
  {
    name: 'Faults with no fault',
    text: 'No engine faults detected',
    openScreen: (app) => app.openTab('Faults'),
  },
  { name: 'Faults', text: 'Fuel gauge may be wrong', openScreen: openFaults },
  {
    name: 'Fault detail',
    text: 'What to do',
    openScreen: async (app) => {
      await openFaults(app);
      await app.pressButton(/Oil pressure is very low/);
    },
  },
  { name: 'Profile', text: 'Sync now', openScreen: (app) => app.openTab('Profile') },
  {
    name: 'the sign-out sheet',
    text: 'Sign out anyway',
    openScreen: async (app) => {
      await startTrip(app);
      await app.openTab('Profile');
      await app.pressButton('Sign out');
    },
  },
];

export async function openScreenState({ driver, configureServices, openScreen, text }) {
  const app = new RenderedApp({ driver });
  configureServices?.(app.services);
  await app.start();
  await openScreen?.(app);
  expect(screen.getByText(text)).toBeOnTheScreen();
}
