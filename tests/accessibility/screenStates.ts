import { screen } from '@testing-library/react-native';

import { DRIVER_WITHOUT_TRUCK } from '@dev/seedData';
import { RenderedApp } from '@tests/support/RenderedApp';

const CRITICAL_CODE = { spn: 100, fmi: 1, sa: 0, oc: 1 };
const WARNING_CODE = { spn: 3251, fmi: 16, sa: 0, oc: 1 };
const INFO_CODE = { spn: 96, fmi: 3, sa: 0, oc: 1 };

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
  await app.sendFrames(1, { rpm: 1_400, oilP: 60, dtc: [CRITICAL_CODE, WARNING_CODE, INFO_CODE] });
  while (screen.queryByRole('button', { name: 'Dismiss alert' })) {
    await app.pressButton('Dismiss alert');
    await app.advanceTime(1_000);
  }
  await app.openTab('Faults');
}

/** Every screen and sheet. `text` proves that `open` reached it. */
export const SCREEN_STATES = [
  {
    name: 'Sign-in with errors',
    text: 'Enter your password',
    driver: null,
    open: (app) => app.pressButton('Sign in'),
  },
  {
    name: 'the forgot password sheet',
    text: 'Contact your fleet',
    driver: null,
    open: (app) => app.pressButton('Forgot password'),
  },
  { name: 'Assignment check', text: 'No truck assigned to you yet', driver: DRIVER_WITHOUT_TRUCK },
  {
    name: 'the permission sheet',
    text: 'Before you drive',
    prepare: ({ gateway }) => {
      gateway.permission.status = 'undetermined';
    },
  },
  { name: 'Dashboard with no data', text: 'Waiting for the truck' },
  {
    name: 'Dashboard with warnings and stale values',
    text: 'Very hot',
    open: async (app) => {
      await app.sendFrames(1, { spd: 60, fuel: 50 });
      await app.sendFrames(11, { rpm: 1_400, def: 9, clt: 110 });
    },
  },
  {
    name: 'Dashboard with Bluetooth off',
    text: 'Bluetooth is off',
    prepare: ({ gateway }) => gateway.bluetoothState.emit('off'),
  },
  {
    name: 'the connection sheet',
    text: 'Truck connection',
    open: (app) => app.pressButton(/^Truck connection/),
  },
  {
    name: 'the chart sheet',
    text: 'Last hour',
    open: async (app) => {
      await app.sendFrames(6, { clt: 110 });
      await app.pressButton(/^Coolant/);
    },
  },
  {
    name: 'a critical fault alert',
    text: 'See what to do',
    open: (app) => app.sendFrame({ dtc: [CRITICAL_CODE] }),
  },
  {
    name: 'a warning fault alert',
    text: /Have it checked today/,
    open: (app) => app.sendFrame({ dtc: [WARNING_CODE] }),
  },
  { name: 'Trip with no trip', text: 'No active trip', open: (app) => app.openTab('Trip') },
  { name: 'an active Trip', text: 'End trip', open: startTrip },
  {
    name: 'Trip with location denied',
    text: /^Location off/,
    prepare: ({ location }) => {
      location.foregroundPermission.status = 'denied';
    },
    open: startTrip,
  },
  {
    name: 'the background location sheet',
    text: 'Record your whole route',
    prepare: ({ location }) => {
      location.backgroundPermission.status = 'undetermined';
    },
    open: startTrip,
  },
  { name: 'Trip history', text: 'Last 7 days', open: openTripHistory },
  {
    name: 'Trip detail',
    text: 'Top speed',
    open: async (app) => {
      await openTripHistory(app);
      await app.pressButton(/miles/);
    },
  },
  {
    name: 'Faults with no fault',
    text: 'No engine faults detected',
    open: (app) => app.openTab('Faults'),
  },
  { name: 'Faults', text: 'Fuel gauge may be wrong', open: openFaults },
  {
    name: 'Fault detail',
    text: 'What to do',
    open: async (app) => {
      await openFaults(app);
      await app.pressButton(/Oil pressure is very low/);
    },
  },
  { name: 'Profile', text: 'Sync now', open: (app) => app.openTab('Profile') },
  {
    name: 'the sign-out sheet',
    text: 'Sign out anyway',
    open: async (app) => {
      await startTrip(app);
      await app.openTab('Profile');
      await app.pressButton('Sign out');
    },
  },
];

export async function openScreenState({ driver, prepare, open, text }) {
  const app = new RenderedApp({ driver });
  prepare?.(app.services);
  await app.start();
  await open?.(app);
  expect(screen.getByText(text)).toBeOnTheScreen();
}
