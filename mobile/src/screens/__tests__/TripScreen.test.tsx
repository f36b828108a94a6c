import { fireEvent, screen } from '@testing-library/react-native';
import { RenderedApp } from '@tests/support/RenderedApp';
import { Platform } from 'react-native';

import { driveTruck } from '@/features/trips/__tests__/tripFixtures';

async function openTripTab(configureServices = undefined) {
  const app = new RenderedApp();
  configureServices?.(app.services);
  await app.start();
  await app.openTab('Trip');
  return app;
}

async function startTripWithFix(app) {
  await app.pressButton('Start trip');
  await app.changeServices(({ location }) =>
    location.sendFix({
      lat: 41.25652,
      lon: -95.93451,
      timestampMs: Date.now(),
      accuracyM: 8,
      speedKph: 0,
    }),
  );
}

it('shows the live totals of a trip', async () => {
  const app = await openTripTab();
  await app.pressButton('Start trip');

  await driveTruck(app, 9);

  expect(screen.getByLabelText('Distance, 0.1 miles, Started 10:00 AM')).toBeOnTheScreen();
  expect(screen.getByLabelText('Duration, 9s, Moving 8s')).toBeOnTheScreen();
});

it('keeps the trip after a double tap on Start trip', async () => {
  const app = await openTripTab();

  await app.pressButton('Start trip');
  await app.advanceTime(300);
  await app.pressButton('End trip');

  expect(app.getRows('SELECT state FROM trips')).toEqual([{ state: 'active' }]);
});

it('starts no second trip after a double tap on End trip', async () => {
  const app = await openTripTab();
  await app.pressButton('Start trip');
  await app.advanceTime(1_000);

  await app.pressButton('End trip');
  await app.advanceTime(300);
  await app.pressButton('Start trip');

  expect(app.getRows('SELECT state FROM trips')).toEqual([{ state: 'ended' }]);
});

it.each(['en-US', 'de-DE'])('opens the maps app with decimal points in %s', async (languageTag) => {
  const app = await openTripTab(({ device }) => {
    device.locale = { ...device.locale, languageTag, regionCode: languageTag.slice(3) };
  });
  await startTripWithFix(app);

  await app.pressButton('Open in Maps');

  expect(app.services.device.openedUrls.value).toEqual([
    Platform.select({
      android: 'geo:41.25652,-95.93451?q=41.25652,-95.93451',
      ios: 'maps:?ll=41.25652,-95.93451&q=41.25652,-95.93451',
    }),
  ]);
});

it('says so if no maps app opens', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const app = await openTripTab(({ device }) =>
    jest.spyOn(device, 'openUrl').mockRejectedValue(new Error('No handler')),
  );
  await startTripWithFix(app);

  await app.pressButton('Open in Maps');

  expect(
    screen.getByText('No maps app opened. Install one, or use the coordinates.'),
  ).toBeOnTheScreen();
});

it('shows the last known position with its time after a trip', async () => {
  const app = await openTripTab();
  await startTripWithFix(app);
  await app.advanceTime(1_000);

  await app.pressButton('End trip');

  expect(screen.getByText('41.25652, -95.93451')).toBeOnTheScreen();
  expect(screen.getByText('Today, 10:00 AM')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open in Maps' })).toBeEnabled();
});

it("draws the map's scale in the driver's unit", async () => {
  await startTripWithFix(await openTripTab());

  fireEvent(screen.getByRole('image', { name: 'Route map' }), 'layout', {
    nativeEvent: { layout: { width: 350, height: 300 } },
  });

  expect(screen.getByText('0.1 mi')).toBeOnTheScreen();
});

it.each([
  [
    'denied',
    (location) => (location.foregroundPermission.status = 'denied'),
    'Location off – enable in Settings',
  ],
  [
    'switched off',
    (location) => (location.hasServicesEnabled = false),
    'Turn on Location for the whole phone.',
  ],
  ['approximate', (location) => (location.isPrecise = false), 'Precise location is off'],
])('shows a notice if location is %s', async (_title, configureLocation, expectedText) => {
  const app = await openTripTab(({ location }) => configureLocation(location));

  await app.pressButton('Start trip');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('disables Open in Maps if location is denied', async () => {
  const app = await openTripTab(
    ({ location }) => (location.foregroundPermission.status = 'denied'),
  );

  await app.sendFrame({ lat: 41, lon: -96 });

  expect(screen.getByRole('button', { name: 'Open in Maps' })).toBeDisabled();
});

it('offers the system prompt if location was never requested', async () => {
  const app = await openTripTab();
  await app.changeServices(({ location, device }) => {
    location.foregroundPermission.status = 'undetermined';
    device.isForeground.emit(true);
  });
  await app.pressButton('Close');
  await app.pressButton('Start trip');

  await app.pressButton('Allow location');

  expect(app.services.location.isTracking).toBe(true);
});

it('requests background location at Continue in the explanation', async () => {
  const app = await openTripTab(
    ({ location }) => (location.backgroundPermission.status = 'undetermined'),
  );
  await app.pressButton('Start trip');

  await app.pressButton('Continue');

  expect(app.services.location.backgroundPermission.status).toBe('granted');
});

it('says that nothing is recorded if the trips cannot be read', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const app = await openTripTab();
  app.sqliteFile.exec('DROP TABLE trips');

  await app.restart();
  await app.openTab('Trip');

  expect(screen.getByText('Trips are not being recorded')).toBeOnTheScreen();
});
