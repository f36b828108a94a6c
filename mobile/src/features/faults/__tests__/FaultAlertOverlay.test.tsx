import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { signOutRequested } from '@/features/auth/authSlice';
import {
  permissionSetupClosed,
  permissionSetupOpened,
} from '@/features/permissions/permissionsSlice';
import { DRIVER_WITH_TRUCK } from '@dev/seedData';
import { RenderedApp } from '@tests/support/RenderedApp';

import { CRITICAL_DTC, INFO_DTC, OTHER_CRITICAL_DTC, WARNING_DTC } from './faultFixtures';

const CRITICAL_ALERT = 'Critical, Oil pressure is very low, Stop as soon as it is safe';
const NOTIFICATION_ID = 'fault:100:1:truck-4411';
const DETAIL_LABEL = 'Code, SPN 100 · FMI 1';

let app;

beforeEach(async () => {
  app = await new RenderedApp().start();
});

function isAlertShown() {
  return screen.queryByRole('button', { name: 'Dismiss alert' }) !== null;
}

function getOverlay() {
  let element = screen.getByRole('button', { name: 'Dismiss alert' });
  while (StyleSheet.flatten(element.props.style)?.position !== 'absolute') element = element.parent;
  return element;
}

describe('the on-screen alert', () => {
  it('names the most severe new fault on any tab', async () => {
    await app.openTab('Profile');

    await app.sendFrame({ dtc: [INFO_DTC, CRITICAL_DTC, WARNING_DTC] });

    expect(
      screen.getByRole('button', { name: `${CRITICAL_ALERT}, And 2 more faults` }),
    ).toBeOnTheScreen();
  });

  it('is announced to a screen reader once', async () => {
    await app.sendFrames(1, { dtc: [] });
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();

    await app.sendFrames(3, { dtc: [CRITICAL_DTC] });

    expect(announce.mock.calls).toEqual([[CRITICAL_ALERT]]);
  });

  it('stays dismissed while the fault is reported', async () => {
    await app.sendFrames(1, { dtc: [CRITICAL_DTC] });

    await app.pressButton('Dismiss alert');
    await app.sendFrames(2, { dtc: [CRITICAL_DTC] });

    expect(isAlertShown()).toBe(false);
  });

  it.each([
    ['warning', false, WARNING_DTC],
    ['critical fault', true, CRITICAL_DTC],
  ])('of a %s is shown after 10 s: %s', async (_name, isShown, dtc) => {
    await app.sendFrames(10, { dtc: [dtc] });

    expect(isAlertShown()).toBe(isShown);
  });

  it.each([
    ['dismissed', 'Dismiss alert'],
    ['opened', /^Critical, Oil pressure is very low/],
  ])('names a second critical fault once the first is %s', async (_action, buttonName) => {
    await app.sendFrame({ dtc: [CRITICAL_DTC, OTHER_CRITICAL_DTC] });

    await app.pressButton(buttonName);

    expect(
      screen.getByRole('button', { name: /^Critical, Engine is overheating/ }),
    ).toBeOnTheScreen();
  });

  it('moves to the bottom while Fault detail is open', async () => {
    await app.sendFrame({ dtc: [CRITICAL_DTC, OTHER_CRITICAL_DTC] });

    await app.pressButton(/^Critical, Oil pressure is very low/);

    expect(StyleSheet.flatten(getOverlay().props.style)).toHaveProperty('bottom');
  });

  it('returns to the top while the permission sheet is open', async () => {
    await app.sendFrame({ dtc: [CRITICAL_DTC, OTHER_CRITICAL_DTC] });
    await app.pressButton(/^Critical, Oil pressure is very low/);

    await app.dispatch(permissionSetupOpened());

    expect(StyleSheet.flatten(getOverlay().props.style)).toHaveProperty('top');
  });

  it('waits for the foreground', async () => {
    await app.changeServices(({ device }) => device.isForeground.emit(false));
    await app.sendFrames(12, { dtc: [WARNING_DTC] });

    await app.changeServices(({ device }) => device.isForeground.emit(true));

    expect(isAlertShown()).toBe(true);
  });

  it('offers Settings while notifications are denied', async () => {
    app.services.notifications.permission.status = 'denied';
    await app.restart();
    await app.sendFrame({ dtc: [CRITICAL_DTC] });

    await app.pressButton('Settings');

    expect(app.services.device.settingsOpenCount).toBe(1);
  });

  it('leads to the system prompt if the driver skipped it', async () => {
    app.services.notifications.permission.status = 'undetermined';
    await app.restart();
    await app.dispatch(permissionSetupClosed());
    await app.sendFrames(1, { dtc: [CRITICAL_DTC] });

    await app.pressButton('Turn on');
    await app.pressButton('Continue');

    expect(app.services.notifications.permission.status).toBe('granted');
  });
});

describe('a notification tap', () => {
  beforeEach(() => app.sendFrame({ dtc: [CRITICAL_DTC] }));

  it('opens its fault', async () => {
    await app.changeServices(({ notifications }) => notifications.taps.emit(NOTIFICATION_ID));

    expect(screen.getByLabelText(DETAIL_LABEL)).toBeOnTheScreen();
  });

  it('removes the on-screen alert of its fault', async () => {
    await app.changeServices(({ notifications }) => notifications.taps.emit(NOTIFICATION_ID));

    expect(isAlertShown()).toBe(false);
  });

  it('leaves no warning alert over its critical fault', async () => {
    await app.sendFrame({ dtc: [CRITICAL_DTC, WARNING_DTC] });

    await app.changeServices(({ notifications }) => notifications.taps.emit(NOTIFICATION_ID));

    expect(isAlertShown()).toBe(false);
  });

  it('opens its fault from a cold start', async () => {
    app.services.notifications.launchNotificationId = NOTIFICATION_ID;

    await app.restart();

    expect(screen.getByLabelText(DETAIL_LABEL)).toBeOnTheScreen();
  });

  it('opens its fault once the driver has signed in', async () => {
    await app.dispatch(signOutRequested());
    app.services.notifications.launchNotificationId = NOTIFICATION_ID;

    await app.signIn(DRIVER_WITH_TRUCK);

    expect(screen.getByLabelText(DETAIL_LABEL)).toBeOnTheScreen();
  });

  it('opens the Faults tab if its fault is not stored', async () => {
    await app.changeServices(({ notifications }) => notifications.taps.emit('fault:96:3:truck-2'));

    expect(screen.getByRole('header', { name: 'Faults' })).toBeOnTheScreen();
  });
});
