import { SEED_TRUCK } from '@dev/seedData';
import { TestApp } from '@tests/support/TestApp';

import { assignTruck } from '@/features/assignment/__tests__/assignmentFixtures';

import { selectActiveFaults } from '../faultsSlice';
import { faultShareRequested } from '../history/faultHistorySlice';
import { CRITICAL_DTC } from './faultFixtures';

let app;

beforeEach(async () => {
  app = await new TestApp().start();
});

async function getSharedLines(fault = app.selectState(selectActiveFaults)[0]) {
  await app.dispatch(faultShareRequested(fault));
  return app.services.device.sharedTexts.value[0].split('\n');
}

it('shares the full report of an active fault', async () => {
  await app.sendFrame({ odo: 412305.4, lat: 41.5, lon: -95.5, dtc: [CRITICAL_DTC] });
  await app.advanceTime(120_000);
  await app.sendFrame({ odo: 412306.5, lat: 41.51, lon: -95.5, dtc: [CRITICAL_DTC] });

  expect(await getSharedLines()).toEqual([
    'Unit 4411: Oil pressure is very low',
    'Status: Critical · Active',
    'Code: SPN 100 · FMI 1',
    'Reported by: Engine',
    'VIN: 1XKYD49X0NJ004411',
    'First seen: Sat, May 2, 10:00 AM (UTC)',
    'Odometer: 256,194.7 mi',
    'Position when it started: 41.50000, -95.50000',
    'Latest position: 41.51000, -95.50000 on Sat, May 2, 10:02 AM (UTC)',
  ]);
});

it('says which values are not available', async () => {
  await app.sendFrame({ dtc: [CRITICAL_DTC] });

  expect((await getSharedLines()).slice(-2)).toEqual([
    'Odometer: not available',
    'Position when it started: not available',
  ]);
});

it('shares the latest odometer if the fault preceded the first value', async () => {
  await app.sendFrames(1, { dtc: [CRITICAL_DTC] });
  await app.sendFrame({ odo: 412305.4 });

  expect(await getSharedLines()).toContain('Odometer: 256,194.7 mi');
});

it('names the fault’s own truck after an assignment change', async () => {
  await app.sendFrame({ dtc: [CRITICAL_DTC] });
  const [fault] = app.selectState(selectActiveFaults);
  const newTruck = { ...SEED_TRUCK, id: 'truck-2', unitNumber: '2' };
  await assignTruck(app, newTruck);

  expect((await getSharedLines(fault)).slice(0, 2)).toEqual([
    'Unit 4411: Oil pressure is very low',
    'Status: Critical · Active when last seen',
  ]);
});
