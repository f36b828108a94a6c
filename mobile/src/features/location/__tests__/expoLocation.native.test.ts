import { DRIVER_WITHOUT_TRUCK } from '@dev/seedData';
import { TestApp } from '@tests/support/TestApp';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';

import { driveTruck } from '@/features/trips/__tests__/tripFixtures';
import {
  selectActiveTrip,
  tripEndRequested,
  tripStartRequested,
} from '@/features/trips/tripsSlice';
import { FakeLocationModule } from '@/services/location/__tests__/FakeLocationModule';
import { ExpoLocationService } from '@/services/location/ExpoLocationService';

import { explanationAnswered, selectTrackingStatus } from '../locationSlice';

jest.mock('expo-location');
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const [[, runTask]] = jest.mocked(defineTask).mock.calls;

let app;
let nativeModule;

async function setForeground(isForeground) {
  AppState.currentState = isForeground ? 'active' : 'background';
  app.services.device.isForeground.emit(isForeground);
  await app.advanceTime(0);
}

async function startApp({ isForeground = true, driver = undefined, ...moduleFields }) {
  nativeModule = Object.assign(new FakeLocationModule(), moduleFields);
  for (const name of Object.getOwnPropertyNames(FakeLocationModule.prototype)) {
    if (name.endsWith('Async'))
      jest
        .spyOn(Location, name as 'hasServicesEnabledAsync')
        .mockImplementation(nativeModule[name].bind(nativeModule));
  }
  app = new TestApp({ driver });
  app.services.location = new ExpoLocationService();
  await setForeground(isForeground);
  await app.start();
}

async function deliverLocation() {
  const coords = { latitude: 41, longitude: -96, accuracy: 5, speed: 20 };
  runTask({
    data: { locations: [{ coords, timestamp: Date.now() }] },
    error: null,
    executionInfo: null,
  });
  await app.advanceTime(0);
}

describe.each([
  ['always', {}, 'precise', 'precise'],
  ['while using', { backgroundStatus: 'denied' }, 'precise', 'deferred'],
  ['approximate', { isPrecise: false }, 'approximate', 'approximate'],
  [
    'not asked',
    { foregroundStatus: 'undetermined', backgroundStatus: 'undetermined' },
    'denied',
    'denied',
  ],
  ['denied', { foregroundStatus: 'denied', backgroundStatus: 'denied' }, 'denied', 'denied'],
  ['switched off', { hasServicesEnabled: false }, 'servicesOff', 'servicesOff'],
])('with location %s', (_title, moduleFields, foregroundStatus, backgroundStatus) => {
  it.each([
    ['foreground', foregroundStatus],
    ['background', backgroundStatus],
  ])('records a trip that starts in the %s, with tracking %s', async (appState, expectedStatus) => {
    await startApp({ isForeground: appState === 'foreground', ...moduleFields });

    await driveTruck(app, 31);

    expect(app.selectState(selectActiveTrip).distanceKm).toBe(0.6);
    expect(app.selectState(selectTrackingStatus)).toBe(expectedStatus);
    expect(nativeModule.taskOptions !== null).toBe(
      ['precise', 'approximate'].includes(expectedStatus),
    );
  });
});

describe('during a trip', () => {
  async function startTrip(options) {
    await startApp(options);
    await app.dispatch(tripStartRequested());
  }

  it("stores the task's locations as points", async () => {
    await startTrip({ isForeground: false });

    await deliverLocation();

    expect(app.getRows('SELECT lat, lon, speedKph FROM trip_points')).toEqual([
      { lat: 41, lon: -96, speedKph: 72 },
    ]);
  });

  it.each(['granted', 'denied'])(
    'starts the foreground service once the app opens (background: %s)',
    async (backgroundStatus) => {
      await startTrip({ isForeground: false, backgroundStatus });

      await setForeground(true);

      expect(nativeModule.taskOptions).toMatchObject({
        foregroundService: { notificationTitle: 'Recording your trip' },
        pausesUpdatesAutomatically: false,
      });
    },
  );

  it('leaves a task that was started in the foreground running', async () => {
    await startTrip({ backgroundStatus: 'denied' });

    await setForeground(false);
    await app.advanceTime(60_000);

    expect([nativeModule.startCount, app.selectState(selectTrackingStatus)]).toEqual([
      1,
      'precise',
    ]);
  });

  it('starts within 15 s of location being switched on', async () => {
    await startTrip({ hasServicesEnabled: false });

    nativeModule.hasServicesEnabled = true;
    await app.advanceTime(15_000);

    expect(nativeModule.startCount).toBe(1);
  });

  it('keeps the trip when the permission is revoked', async () => {
    await startTrip({});

    nativeModule.foregroundStatus = 'denied';
    await driveTruck(app, 16);

    expect([
      app.selectState(selectTrackingStatus),
      app.selectState(selectActiveTrip).distanceKm,
    ]).toEqual(['denied', 0.3]);
  });

  it('requests background location after the explanation', async () => {
    await startTrip({ backgroundStatus: 'undetermined' });

    await app.dispatch(explanationAnswered({ isAccepted: true }));

    expect(nativeModule.backgroundStatus).toBe('granted');
  });

  it('stops the task when the trip ends', async () => {
    await startTrip({});

    await app.dispatch(tripEndRequested());

    expect(nativeModule.taskOptions).toBeNull();
  });
});

describe('a task left by a killed process', () => {
  it('stops at launch if no trip is active', async () => {
    await startApp({ taskOptions: {} });

    expect(nativeModule.taskOptions).toBeNull();
  });

  it('stops at launch if the driver has no truck', async () => {
    await startApp({ taskOptions: {}, driver: DRIVER_WITHOUT_TRUCK });

    expect(nativeModule.taskOptions).toBeNull();
  });

  it('stops after 30 s if no driver is signed in', async () => {
    await startApp({ taskOptions: {}, driver: null });
    await deliverLocation();
    expect(nativeModule.taskOptions).not.toBeNull();

    await app.advanceTime(30_000);
    await deliverLocation();

    expect(nativeModule.taskOptions).toBeNull();
  });
});
