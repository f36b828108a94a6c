import { AppState, Platform } from 'react-native';

/** Follows expo-location's LocationModule.kt and LocationModule.swift, including what they throw. */
export class FakeLocationModule {
  foregroundStatus = 'granted';
  backgroundStatus = 'granted';
  isPrecise = true;
  hasServicesEnabled = true;
  /** The options of the registered task. A task outlives the process. */
  taskOptions = null;
  startCount = 0;

  async getForegroundPermissionsAsync() {
    const details =
      Platform.OS === 'ios'
        ? { ios: { accuracy: this.isPrecise ? 'full' : 'reduced' } }
        : { android: { accuracy: this.isPrecise ? 'fine' : 'coarse' } };
    return {
      status: this.foregroundStatus,
      granted: this.foregroundStatus === 'granted',
      ...details,
    };
  }

  async getBackgroundPermissionsAsync() {
    return { status: this.backgroundStatus, granted: this.backgroundStatus === 'granted' };
  }

  async requestBackgroundPermissionsAsync() {
    this.backgroundStatus = 'granted';
    return this.getBackgroundPermissionsAsync();
  }

  async hasServicesEnabledAsync() {
    return this.hasServicesEnabled;
  }

  async hasStartedLocationUpdatesAsync() {
    return this.taskOptions !== null;
  }

  async startLocationUpdatesAsync(_taskName, options) {
    if (this.foregroundStatus !== 'granted') throw new Error('Location permission is missing');
    if (Platform.OS === 'ios' && !this.hasServicesEnabled)
      throw new Error('Location services are disabled');
    if (Platform.OS === 'android') {
      if (options.foregroundService && AppState.currentState !== 'active') {
        throw new Error('A foreground service cannot start in the background');
      }
      if (!options.foregroundService && this.backgroundStatus !== 'granted') {
        throw new Error('Background location permission is missing');
      }
    }
    this.taskOptions = options;
    this.startCount += 1;
  }

  async stopLocationUpdatesAsync() {
    if (!this.taskOptions) throw new Error('The task is not registered');
    this.taskOptions = null;
  }
}
