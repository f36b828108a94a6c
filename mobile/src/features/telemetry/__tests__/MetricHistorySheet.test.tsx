import { screen } from '@testing-library/react-native';
import { RenderedApp } from '@tests/support/RenderedApp';

import { CRITICAL_DTC } from '@/features/faults/__tests__/faultFixtures';

let app;

beforeEach(async () => {
  app = await new RenderedApp().start();
  await app.sendFrames(5, { clt: 80 });
  await app.sendFrames(1, { clt: 90 });
});

async function openChartWithFailingRead() {
  jest.spyOn(console, 'error').mockImplementation();
  app.sqliteFile.exec('ALTER TABLE readings RENAME TO renamed_readings');
  await app.pressButton(/^Coolant/);
  app.sqliteFile.exec('ALTER TABLE renamed_readings RENAME TO readings');
}

it('charts the last hour of a tapped tile', async () => {
  await app.pressButton(/^Coolant/);

  expect(screen.getByRole('image')).toHaveAccessibleName(
    'Coolant temperature from 9:00 AM to 10:00 AM, between 176 and 194 degrees Fahrenheit',
  );
});

it('adds new readings to an open chart', async () => {
  await app.pressButton(/^Coolant/);

  await app.sendFrames(5, { clt: 100 });

  expect(screen.getByLabelText('Highest, 212 °F')).toBeOnTheScreen();
});

it('explains a metric that has no readings', async () => {
  await app.pressButton(/^Fuel/);

  expect(screen.getByText('No readings in the last hour')).toBeOnTheScreen();
});

it('shows a failed read', async () => {
  await openChartWithFailingRead();

  expect(screen.getByText('Could not load the last hour')).toBeOnTheScreen();
});

it('reads again on Retry', async () => {
  await openChartWithFailingRead();

  await app.pressButton('Retry');

  expect(screen.getByLabelText('Lowest, 176 °F')).toBeOnTheScreen();
});

it('closes when a fault alert opens another screen', async () => {
  await app.pressButton(/^Coolant/);
  await app.sendFrame({ dtc: [CRITICAL_DTC] });

  await app.pressElement(screen.getByText('See what to do'));

  expect(screen.queryByText('Last hour')).toBeNull();
});
