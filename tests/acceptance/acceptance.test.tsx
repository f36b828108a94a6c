import { screen, within } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DRIVER_WITH_TRUCK, DRIVER_WITHOUT_TRUCK } from '@dev/seedData';
import { setUpTestServer } from '@tests/support/TestServer';

import { AcceptanceApp } from './AcceptanceApp';

// The first test also transpiles React Native's lazily loaded modules.
jest.setTimeout(180_000);

const KM_PER_DEGREE_LATITUDE = 111;
const IDLE_FRAME = { spd: 0, rpm: 650, odo: 412_305, dtc: [] };
const CLOGGED_FILTER_FRAME = { ...IDLE_FRAME, dtc: [{ spn: 3251, fmi: 0, sa: 0, oc: 2 }] };

/** Each tile's label, its frame field, a value, and that value's text. */
const TILES = [
  ['Speed', 'spd', 82, '82'],
  ['RPM', 'rpm', 1450, '1,450'],
  ['Fuel', 'fuel', 61.2, '61'],
  ['DEF', 'def', 74, '74'],
  ['Engine load', 'load', 38, '38'],
  ['Coolant temperature', 'clt', 88, '88'],
  ['Oil temperature', 'oilT', 97, '97'],
  ['Intake temperature', 'iat', 41, '41'],
  ['Oil pressure', 'oilP', 310, '310'],
  ['Boost pressure', 'boost', 140, '140'],
  ['Air brake pressure', 'air', 820, '820'],
  ['Odometer', 'odo', 412_305.4, '412,305.4'],
  ['Engine hours', 'hrs', 9_120.6, '9,120.6'],
];

const server = setUpTestServer();
let app;

beforeEach(() => {
  app = new AcceptanceApp(server);
});

async function startSignedIn() {
  await app.start();
  await app.signIn(DRIVER_WITH_TRUCK);
}

async function startConnected() {
  await startSignedIn();
  await app.sendFrames(3, IDLE_FRAME);
  expect(screen.getByText('Connected')).toBeOnTheScreen();
}

function sendFix(lat) {
  const fix = { lat, lon: -95.9345, timestampMs: Date.now(), accuracyM: 5, speedKph: null };
  return app.changeServices(({ location }) => location.sendFix(fix));
}

/** Sends a frame and a fix for each second of a drive due north at 60 km/h. */
async function simulateDrive(fromSec, toSec) {
  for (let elapsedSec = fromSec; elapsedSec <= toSec; elapsedSec += 1) {
    const distanceKm = elapsedSec / 60;
    if (elapsedSec > 0) await app.advanceTime(1_000);
    await app.sendFrame({ spd: 60, rpm: 1_300, odo: IDLE_FRAME.odo + distanceKm });
    await sendFix(41.2565 + distanceKm / KM_PER_DEGREE_LATITUDE);
  }
}

it('1. refuses wrong credentials on Sign-in', async () => {
  await app.start();

  await app.signIn(DRIVER_WITH_TRUCK, 'wrong-password');

  expect(screen.getByText('Invalid credentials')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeEnabled();
});

it('2. tells a driver that no truck is assigned', async () => {
  await app.start();

  await app.signIn(DRIVER_WITHOUT_TRUCK);

  expect(screen.getByText('No truck assigned to you yet')).toBeOnTheScreen();
});

it('3. updates every metric on the Dashboard within 2 s', async () => {
  await startSignedIn();
  await app.sendFrames(3, Object.fromEntries(TILES.map(([, field, value]) => [field, value - 1])));

  await app.sendFrames(2, Object.fromEntries(TILES.map(([, field, value]) => [field, value])));

  for (const [label, , , expectedText] of TILES) {
    const tile = screen.getByRole('button', { name: new RegExp(`^${label},`) });
    expect(within(tile).getByText(expectedText)).toBeOnTheScreen();
  }
});

describe('4. after the gateway stops', () => {
  beforeEach(async () => {
    await startConnected();
    await app.changeServices(({ gateway }) => gateway.setPowered(false));
    await app.advanceTime(6_000);
  });

  it('shows Reconnecting within 6 s', () => {
    expect(screen.getByText('Reconnecting')).toBeOnTheScreen();
  });

  it('returns to Connected by itself when the gateway restarts', async () => {
    await app.changeServices(({ gateway }) => gateway.setPowered(true));

    await app.sendFrames(5, IDLE_FRAME);

    expect(screen.getByText('Connected')).toBeOnTheScreen();
  });
});

describe('5. after 35 s at 60 km/h', () => {
  beforeEach(async () => {
    await startSignedIn();
    await app.openTab('Trip');
    expect(screen.getByText('No active trip')).toBeOnTheScreen();
    await simulateDrive(0, 35);
  });

  it('has an active trip', () => {
    expect(screen.getByRole('button', { name: 'End trip' })).toBeOnTheScreen();
  });

  it('adds distance as the odometer advances', async () => {
    expect(screen.getByLabelText(/^Distance, 0\.6 k/)).toBeOnTheScreen();

    await simulateDrive(36, 60);

    expect(screen.getByLabelText(/^Distance, 1\.0 k/)).toBeOnTheScreen();
  });
});

it('6. lists an ended trip in Trip history with its totals', async () => {
  await startSignedIn();
  await simulateDrive(0, 120);
  await app.openTab('Trip');

  await app.pressButton('End trip');
  await app.pressButton(/^Trip history/);

  const row = within(screen.getByRole('button', { name: /10:00 – 10:02/ }));
  expect(row.getByText('2.0 km')).toBeOnTheScreen();
  expect(row.getByText('10:00 – 10:02 · 2m')).toBeOnTheScreen();
});

it('7. opens the maps app at the current coordinates', async () => {
  await startSignedIn();
  await app.openTab('Trip');
  await app.pressButton('Start trip');
  await sendFix(41.2555);
  await app.advanceTime(10_000);
  await sendFix(41.2565);
  await app.advanceTime(1_000);

  await app.pressButton('Open in Maps');

  expect(app.services.device.openedUrls.value).toEqual([
    Platform.select({
      android: 'geo:41.2565,-95.9345?q=41.2565,-95.9345',
      ios: 'maps:?ll=41.2565,-95.9345&q=41.2565,-95.9345',
    }),
  ]);
});

describe('8. on a trip with location denied', () => {
  beforeEach(async () => {
    app.services.location.foregroundPermission.status = 'denied';
    app.services.location.backgroundPermission.status = 'denied';
    await startSignedIn();
    await app.openTab('Trip');
    await app.pressButton('Start trip');
  });

  it('records the odometer distance', async () => {
    await simulateDrive(0, 30);

    expect(screen.getByLabelText(/^Distance, 0\.5 k/)).toBeOnTheScreen();
  });

  it('shows the Location off notice', () => {
    expect(screen.getByText('Location off – enable in Settings')).toBeOnTheScreen();
  });
});

describe('9. after SPN 3251 FMI 0', () => {
  beforeEach(async () => {
    await startConnected();
    await app.openTab('Faults');
    await app.sendFrames(1, CLOGGED_FILTER_FRAME);
  });

  it('lists an active fault in plain language', () => {
    const name = 'Exhaust filter is badly clogged, Critical, Today, 10:00, SPN 3251 · FMI 0';
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  it('shows an alert in the app', () => {
    const name = /^Critical, Exhaust filter is badly clogged/;
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  it('fires one notification', () => {
    expect(app.services.notifications.shown.value).toMatchObject([
      {
        channel: 'criticalFault',
        title: expect.stringContaining('Exhaust filter is badly clogged'),
      },
    ]);
  });

  it('keeps the fault active after 59 s without it', async () => {
    await app.sendFrames(59, IDLE_FRAME);

    const name = /^Exhaust filter is badly clogged, Critical, Today/;
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  it('clears the fault after 60 s without it', async () => {
    await app.sendFrames(60, IDLE_FRAME);

    const name = /^Exhaust filter is badly clogged, Critical, Cleared/;
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });
});

it('10. shows an unknown SPN as an unrecognized fault', async () => {
  await startConnected();
  await app.openTab('Faults');

  await app.sendFrames(1, { ...IDLE_FRAME, dtc: [{ spn: 520_999, fmi: 2, sa: 0, oc: 1 }] });

  const name = /^Unrecognized engine fault, .*SPN 520999/;
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

it('11. uploads 2 minutes recorded in airplane mode once online', async () => {
  await server.getRows('TRUNCATE readings, trip_points, trips');
  await startSignedIn();
  await app.changeServices(({ network }) => network.isOnline.emit(false));
  await app.openTab('Trip');
  await app.pressButton('Start trip');
  await app.openTab('Profile');
  await simulateDrive(0, 120);
  expect(screen.getByLabelText('Pending items, 47')).toBeOnTheScreen();

  await app.changeServices(({ network }) => network.isOnline.emit(true));

  expect(screen.getByLabelText('Pending items, 0')).toBeOnTheScreen();
  expect(await server.getRows('SELECT id FROM readings')).toHaveLength(25);
  expect(await server.getRows('SELECT seq FROM trip_points')).toHaveLength(21);
  expect(await server.getRows('SELECT state, distance_km FROM trips')).toEqual([
    { state: 'active', distance_km: 2 },
  ]);
});

it('12. warns of 5 unsynced items on Sign out', async () => {
  await startSignedIn();
  await app.changeServices(({ network }) => network.isOnline.emit(false));
  await app.sendFrames(25, IDLE_FRAME);
  await app.openTab('Profile');
  expect(screen.getByLabelText('Pending items, 5')).toBeOnTheScreen();

  await app.pressButton('Sign out');

  expect(screen.getByText('5 unsynced items')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign out anyway' })).toBeOnTheScreen();
});
