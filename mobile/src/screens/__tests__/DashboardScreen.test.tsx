import { screen, within } from '@testing-library/react-native';
import { RenderedApp } from '@tests/support/RenderedApp';

import { ALL_METRIC_FIELDS } from '@/features/link/__tests__/frameFixtures';
import { LIGHT_COLORS } from '@/theme/colors';

let app;

beforeEach(async () => {
  app = await new RenderedApp().start();
});

function getTile(label) {
  return within(screen.getByRole('button', { name: new RegExp(`^${label},`) }));
}

it('reads each of the 13 tiles as one phrase', async () => {
  await app.sendFrames(1, { ...ALL_METRIC_FIELDS, iat: undefined });

  const tiles = screen.getAllByHintText('Shows the last hour');

  expect(tiles.map((tile) => tile.props.accessibilityLabel)).toEqual([
    'Speed, 51 miles per hour',
    'RPM, 1,450 revolutions per minute',
    'Fuel, 61 percent',
    'DEF, 74 percent',
    'Engine load, 38 percent',
    'Coolant temperature, 190 degrees Fahrenheit',
    'Oil temperature, 207 degrees Fahrenheit',
    'Intake temperature, No data',
    'Oil pressure, 45 PSI',
    'Boost pressure, 20 PSI',
    'Air brake pressure, 119 PSI',
    'Odometer, 256,194.7 miles',
    'Engine hours, 9,120.6 hours',
  ]);
});

it('shows the unit number', () => {
  expect(screen.getByRole('header', { name: 'Unit 4411' })).toBeOnTheScreen();
});

it('shows a dash for a missing value', () => {
  expect(getTile('Fuel').getByText('—')).toBeOnTheScreen();
});

it('shows the time of the last frame that had the value', async () => {
  await app.sendFrames(3, { fuel: 61 });
  await app.sendFrames(3, { spd: 60 });

  expect(getTile('Fuel').getByText('10:00:02')).toBeOnTheScreen();
});

it('greys out a value older than 10 s', async () => {
  await app.sendFrame({ fuel: 61 });

  await app.advanceTime(11_000);

  expect(getTile('Fuel').getByText('61')).toHaveStyle({ color: LIGHT_COLORS.textStale });
});

it('tells a screen reader that a value is stale', async () => {
  await app.sendFrame({ fuel: 61 });

  await app.advanceTime(11_000);

  const name = 'Fuel, 61 percent, out of date, last updated at 10:00 AM';
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

it.each([
  ['DEF', 'Low', { def: 9 }],
  ['DEF', 'Very low', { def: 3 }],
  ['Coolant temperature', 'Hot', { clt: 104 }],
  ['Coolant temperature', 'Very hot', { clt: 110 }],
])('marks %s as "%s" at %j', async (label, word, frame) => {
  await app.sendFrames(11, frame);

  expect(getTile(label).getByText(word)).toBeOnTheScreen();
});

it('says what to do before the first reading', () => {
  expect(screen.getByText('Turn the ignition on to see readings.')).toBeOnTheScreen();
});

it('drops that advice after the first reading', async () => {
  await app.sendFrames(1, { spd: 0 });

  expect(screen.queryByText('Turn the ignition on to see readings.')).toBeNull();
});

it('follows a change of the region of the phone', async () => {
  const { device } = app.services;
  device.locale = { ...device.locale, regionCode: 'CA' };
  await app.advanceTime(60_000);

  await app.sendFrames(1, { spd: 90 });

  expect(screen.getByRole('button', { name: 'Speed, 90 kilometers per hour' })).toBeOnTheScreen();
});
