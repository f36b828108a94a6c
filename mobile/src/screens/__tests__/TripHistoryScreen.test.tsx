import { screen } from '@testing-library/react-native';
import { RenderedApp } from '@tests/support/RenderedApp';

import { driveTruck, insertTripAt } from '@/features/trips/__tests__/tripFixtures';

let app;

beforeEach(async () => {
  app = await new RenderedApp().start();
  await app.openTab('Trip');
});

it('shows "No trips yet" without trips', async () => {
  await app.pressButton('Trip history');

  expect(screen.getByText('No trips yet')).toBeOnTheScreen();
});

describe('with stored trips', () => {
  beforeEach(async () => {
    for (const day of ['05-02T06', '05-01T06', '05-01T12', '04-25T06'])
      insertTripAt(app, `2026-${day}:00:00Z`);
    await app.pressButton('Trip history');
  });

  it("shows each day's totals", () => {
    expect(
      screen.getByRole('header', { name: 'Yesterday, 200.0 miles, 2h 00m' }),
    ).toBeOnTheScreen();
  });

  it('shows the totals of the last 7 days', () => {
    expect(screen.getByLabelText('Last 7 days, 300.0 miles, 3 trips, 3h 00m')).toBeOnTheScreen();
  });

  it('explains a trip that was pruned before it was opened', async () => {
    app.sqliteFile.exec('DELETE FROM trips');

    await app.pressButton('100.0 miles, 1h 00m, 12:00 PM – 1:00 PM');

    expect(screen.getByText('This trip is no longer on this phone')).toBeOnTheScreen();
  });
});

it('reads the trips again at Retry', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  app.sqliteFile.exec('ALTER TABLE trips RENAME TO unreadable_trips');
  await app.pressButton('Trip history');
  app.sqliteFile.exec('ALTER TABLE unreadable_trips RENAME TO trips');

  await app.pressButton('Retry');

  expect(screen.getByText('No trips yet')).toBeOnTheScreen();
});

describe('the detail of a recorded trip', () => {
  beforeEach(async () => {
    await app.sendFrames(1, { dtc: [{ spn: 96, fmi: 3 }] });
    await app.pressButton('Start trip');
    await app.sendFrame({ dtc: [{ spn: 3251, fmi: 16 }] });
    await driveTruck(app, 16);
    await app.sendFrames(10, { spd: 0, rpm: 650 });
    await app.pressButton('End trip');
    await app.pressButton('Trip history');
    await app.pressButton(/^0.2 miles, 26s/);
  });

  it('shows the totals', () => {
    for (const label of [
      'Distance, 0.2 miles, From the odometer',
      'Moving, 16s',
      'Idling, 9s',
      'Top speed, 45 mph',
      'Start odometer, 621.4 mi',
      'End odometer, 621.6 mi',
    ]) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  it('charts the speed', () => {
    expect(screen.getByLabelText(/Speed.*10:00 AM.*45 miles per hour/)).toBeOnTheScreen();
  });

  it('lists only the faults raised on the trip', () => {
    expect(screen.getByRole('button', { name: /SPN/ })).toHaveTextContent(
      /Exhaust filter is clogging/,
    );
  });
});
