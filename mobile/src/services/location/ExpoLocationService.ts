import { Mutex } from 'async-mutex';
import * as Location from 'expo-location';
import { AppState } from 'react-native';

import { formatMessage } from '@/i18n';

import type { Permission } from '../permission';
import type { LocationService, TrackingStatus } from './LocationService';
import { LOCATION_TASK_NAME, watchTaskFixes } from './locationTask';

function buildTaskOptions(isForeground: boolean): Location.LocationTaskOptions {
  const options: Location.LocationTaskOptions = {
    accuracy: Location.Accuracy.High,
    activityType: Location.ActivityType.AutomotiveNavigation,
    // The system combines these two with "and", so the trip rules sample the points instead.
    timeInterval: 1_000,
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
  };
  // Android refuses to start a foreground service from the background. iOS ignores the option.
  if (isForeground) {
    options.foregroundService = {
      notificationTitle: formatMessage('trips.trackingNotification.title'),
      notificationBody: formatMessage('trips.trackingNotification.body'),
    };
  }
  return options;
}

export class ExpoLocationService implements LocationService {
  readonly foregroundPermission: Permission = {
    getStatus: async () => (await Location.getForegroundPermissionsAsync()).status,
    request: async () => (await Location.requestForegroundPermissionsAsync()).status,
  };
  readonly backgroundPermission: Permission = {
    getStatus: async () => (await Location.getBackgroundPermissionsAsync()).status,
    request: async () => (await Location.requestBackgroundPermissionsAsync()).status,
  };
  readonly watchFixes = watchTaskFixes;

  /** Keeps a stop from overtaking the start before it. */
  private readonly mutex = new Mutex();
  /** The app's state when this process started the task; null if it has not. */
  private startedIn: 'foreground' | 'background' | null = null;

  startTracking(): Promise<TrackingStatus> {
    return this.mutex.runExclusive(async () => {
      const permission = await Location.getForegroundPermissionsAsync();
      if (!permission.granted || !(await Location.hasServicesEnabledAsync())) {
        // Android registers a task without a provider or permission, but never runs it.
        this.startedIn = null;
        return permission.granted ? 'servicesOff' : 'denied';
      }
      if (!(await this.startTask())) return 'deferred';

      const { android, ios } = permission;
      return android?.accuracy === 'coarse' || ios?.accuracy === 'reduced'
        ? 'approximate'
        : 'precise';
    });
  }

  stopTracking(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      this.startedIn = null;
      if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME)) {
        await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
      }
    });
  }

  /**
   * Resolves to whether the task is running. One that was started in the background is started again
   * in the foreground, because Android throttles it until it has its foreground service.
   */
  private async startTask(): Promise<boolean> {
    const isForeground = AppState.currentState === 'active';
    const appState = isForeground ? 'foreground' : 'background';
    if (this.startedIn === 'foreground' || this.startedIn === appState) return true;
    if (!isForeground && (await this.backgroundPermission.getStatus()) !== 'granted') return false;

    await Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, buildTaskOptions(isForeground));
    this.startedIn = appState;
    return true;
  }
}
