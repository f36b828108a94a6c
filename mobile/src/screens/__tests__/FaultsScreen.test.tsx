import { fireEvent, screen } from '@testing-library/react-native';
import { SEED_TRUCK } from '@dev/seedData';
import { RenderedApp } from '@tests/support/RenderedApp';

import { assignTruck } from '@/features/assignment/__tests__/assignmentFixtures';
import {
  CRITICAL_DTC,
  INFO_DTC,
  insertClearedFaults,
  WARNING_DTC,
} from '@/features/faults/__tests__/faultFixtures';
import { selectClearedFaults } from '@/features/faults/history/faultHistorySlice';

let app;

beforeEach(async () => {
  app = await new RenderedApp().start();
});

function getRows() {
  return screen.queryAllByRole('button', { name: /SPN \d+/ });
}

function getRowLabels() {
  return getRows().map((row) => row.props.accessibilityLabel);
}

it('shows the empty state', async () => {
  await app.openTab('Faults');

  expect(screen.getByText('No engine faults detected')).toBeOnTheScreen();
});

it('lists active faults by severity, then cleared faults', async () => {
  await app.openTab('Faults');
  await app.sendFrames(1, { dtc: [WARNING_DTC] });

  await app.sendFrames(60, { dtc: [INFO_DTC, CRITICAL_DTC] });

  expect(getRowLabels()).toEqual([
    'Oil pressure is very low, Critical, Today, 10:00 AM, SPN 100 · FMI 1',
    'Fuel gauge may be wrong, Info, Today, 10:00 AM, SPN 96 · FMI 3',
    'Exhaust filter is clogging, Warning, Cleared, Today, 10:00 AM, SPN 3251 · FMI 16',
  ]);
});

it('opens from the Dashboard banner, which names the most severe fault', async () => {
  await app.sendFrame({ dtc: [INFO_DTC, CRITICAL_DTC] });

  await app.pressButton('Oil pressure is very low, 2 active faults');

  expect(getRows()).toHaveLength(2);
});

it('dates a fault Yesterday after midnight', async () => {
  await app.sendFrame({ dtc: [INFO_DTC] });
  await app.openTab('Faults');

  jest.setSystemTime(Date.parse('2026-05-03T00:00:00Z'));
  await app.advanceTime(1_000);

  expect(getRowLabels()).toEqual([
    'Fuel gauge may be wrong, Info, Yesterday, 10:00 AM, SPN 96 · FMI 3',
  ]);
});

it('reads the next page at the end of the list', async () => {
  insertClearedFaults(app, 120);
  await app.openTab('Faults');

  fireEvent(getRows()[0], 'endReached');
  await app.advanceTime(0);

  expect(app.selectState(selectClearedFaults)).toHaveLength(100);
});

it('shows only the new truck’s faults after an assignment change', async () => {
  insertClearedFaults(app, 2, 'truck-2');
  await app.sendFrame({ dtc: [INFO_DTC] });
  await app.openTab('Faults');

  await assignTruck(app, { ...SEED_TRUCK, id: 'truck-2' });
  await app.advanceTime(0);

  expect(getRows()).toHaveLength(2);
});

it('offers Settings while notifications are denied', async () => {
  app.services.notifications.permission.status = 'denied';
  await app.restart();
  await app.openTab('Faults');

  await app.pressButton('Settings');

  expect(app.services.device.settingsOpenCount).toBe(1);
});

describe('when cleared faults cannot be read', () => {
  beforeEach(async () => {
    jest.spyOn(console, 'error').mockImplementation();
    insertClearedFaults(app, 2);
    await app.sendFrame({ dtc: [INFO_DTC] });
    app.sqliteFile.exec('ALTER TABLE faults RENAME TO unreadable_faults');
    await app.openTab('Faults');
  });

  it('still lists the active faults', () => {
    expect(getRows()).toHaveLength(1);
  });

  it('lists them after Retry', async () => {
    app.sqliteFile.exec('ALTER TABLE unreadable_faults RENAME TO faults');

    await app.pressButton('Retry');

    expect(getRows()).toHaveLength(3);
  });
});
