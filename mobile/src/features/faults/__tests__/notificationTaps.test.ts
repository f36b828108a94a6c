import { TestApp } from '@tests/support/TestApp';

import { selectPendingTap } from '../faultsSlice';
import { CRITICAL_DTC, getFaultRows, insertClearedFaults } from './faultFixtures';

let app;

beforeEach(async () => {
  app = await new TestApp().start();
});

async function tapNotification(notificationId) {
  app.services.notifications.taps.emit(notificationId);
  await app.advanceTime(0);
}

it('resolves the tap that launched the app', async () => {
  await app.sendFrame({ dtc: [CRITICAL_DTC] });
  app.services.notifications.launchNotificationId = 'fault:100:1:truck-4411';

  await app.restart();

  expect(app.selectState(selectPendingTap)).toEqual({ faultId: getFaultRows(app)[0].id });
});

it('resolves a tap to the latest event of a cleared pair', async () => {
  for (let eventIndex = 0; eventIndex < 2; eventIndex += 1) {
    await app.sendFrames(1, { dtc: [CRITICAL_DTC] });
    await app.sendFrames(60, { dtc: [] });
  }

  await tapNotification('fault:100:1:truck-4411');

  expect(app.selectState(selectPendingTap)).toEqual({ faultId: getFaultRows(app)[1].id });
});

it('resolves a tap for a previous truck whose id contains a colon', async () => {
  insertClearedFaults(app, 1, 'yard:7');

  await tapNotification('fault:520200:31:yard:7');

  expect(app.selectState(selectPendingTap)).toEqual({ faultId: 'cleared-0' });
});

it('resolves a tap to null if its fault is not stored', async () => {
  await tapNotification('fault:100:1:truck-4411');

  expect(app.selectState(selectPendingTap)).toEqual({ faultId: null });
});

it('ignores a tap on another kind of notification', async () => {
  await tapNotification('assignment');

  expect(app.selectState(selectPendingTap)).toBeNull();
});
