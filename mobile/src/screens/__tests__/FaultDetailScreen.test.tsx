import { screen } from '@testing-library/react-native';

import { CRITICAL_DTC, insertClearedFaults } from '@/features/faults/__tests__/faultFixtures';
import { describeFault } from '@/features/faults/descriptions/describeFault';
import { tapResolved } from '@/features/faults/faultsSlice';
import { SEED_TRUCK } from '@dev/seedData';
import { RenderedApp } from '@tests/support/RenderedApp';

const READINGS = { oilP: 62, rpm: 1420, clt: 94, fuel: 61, odo: 412305.4 };

let app;

beforeEach(async () => {
  app = await new RenderedApp().start();
});

describe('for an active fault', () => {
  beforeEach(async () => {
    await app.sendFrames(1, { ...READINGS, dtc: [{ ...CRITICAL_DTC, oc: 2 }] });
    await app.pressButton(/^Critical, Oil pressure is very low/);
  });

  it.each([
    ['first step', 'Pull over as soon as it is safe, then shut the engine off.'],
    [
      'remaining advice',
      'It may lose power or shut itself down first, which makes the steering heavy. Restart only to get out of danger, and call your fleet.',
    ],
    ['explanation', describeFault(100, 1).explanation],
    ['stop lamp rule', /^A red stop lamp on your dash always means stop/],
  ])('shows the %s', (_name, text) => {
    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('shows the fault’s fields', () => {
    const rows = screen.getAllByLabelText(/^(Code|Reported by|Occurrences|\w+ seen),/);

    expect(rows.map((row) => row.props.accessibilityLabel)).toEqual([
      'Code, SPN 100 · FMI 1',
      'Reported by, Engine',
      'Occurrences, 2',
      'First seen, Today, 10:00 AM',
      'Last seen, Today, 10:00 AM',
    ]);
  });

  it('updates Last seen', async () => {
    jest.setSystemTime(Date.parse('2026-05-02T10:03:00Z'));

    await app.sendFrame({ dtc: [{ ...CRITICAL_DTC, oc: 2 }] });

    expect(screen.getByLabelText('Last seen, Today, 10:03 AM')).toBeOnTheScreen();
  });

  it('keeps the readings from when the fault started', async () => {
    await app.sendFrames(2, { oilP: 10, dtc: [CRITICAL_DTC] });

    expect(screen.getByLabelText('Oil pressure, 9 PSI')).toBeOnTheScreen();
  });

  it('shows the other readings on request', async () => {
    await app.pressButton('Show all');

    expect(screen.getByLabelText('Fuel, 61%')).toBeOnTheScreen();
  });

  it('shows that the fault cleared', async () => {
    await app.sendFrames(60, { dtc: [] });

    expect(screen.getByText('Critical · Cleared')).toBeOnTheScreen();
  });

  it('opens one share sheet for a double tap', async () => {
    const shareText = jest.spyOn(app.services.device, 'shareText');

    await app.pressButton('Share with your fleet');
    await app.pressButton('Share with your fleet');

    expect(shareText).toHaveBeenCalledTimes(1);
  });

  it('says so if the share sheet does not open', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    jest.spyOn(app.services.device, 'shareText').mockRejectedValue(new Error('No activity'));

    await app.pressButton('Share with your fleet');

    expect(screen.getByText('Sharing did not open. Try again.')).toBeOnTheScreen();
  });
});

it('names the fleet as the reporter of a push-only fault', async () => {
  await app.changeServices(({ push }) => push.sendCriticalFault(SEED_TRUCK.id));

  await app.pressButton(/^Critical, Oil pressure is very low/);

  expect(screen.getByLabelText('Reported by, Your fleet')).toBeOnTheScreen();
});

it('advises pulling over for a pushed fault that the table does not know', async () => {
  const message = { truckId: SEED_TRUCK.id, spn: 520_200, fmi: 31 };
  await app.changeServices(({ push }) => push.messages.emit(message));

  await app.pressButton(/^Critical, Unrecognized engine fault/);

  expect(screen.getByText(/^Pull over as soon as it is safe/)).toBeOnTheScreen();
});

it('says so if the fault is no longer stored', async () => {
  await app.dispatch(tapResolved({ faultId: 'pruned' }));
  await app.advanceTime(0);

  expect(screen.getByText('This fault is no longer on this phone')).toBeOnTheScreen();
});

it('shows a stored fault after Retry if the first read failed', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  insertClearedFaults(app, 1);
  app.sqliteFile.exec('ALTER TABLE faults RENAME TO unreadable_faults');
  await app.dispatch(tapResolved({ faultId: 'cleared-0' }));
  await app.advanceTime(0);
  app.sqliteFile.exec('ALTER TABLE unreadable_faults RENAME TO faults');

  await app.pressButton('Retry');

  expect(screen.getByText('Report this code to your fleet')).toBeOnTheScreen();
});
