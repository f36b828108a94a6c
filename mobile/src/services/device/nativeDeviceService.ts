import Constants from 'expo-constants';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getCalendars, getLocales } from 'expo-localization';
import { AppState, Linking, Platform, Share } from 'react-native';

import type { DeviceService } from './DeviceService';

const KEEP_AWAKE_TAG = 'trip';

export const nativeDeviceService: DeviceService = {
  platform: Platform.OS === 'ios' ? 'ios' : 'android',

  appVersion: Constants.expoConfig?.version ?? '',

  getLocaleSettings() {
    const [{ languageTag, regionCode }] = getLocales();
    const [{ uses24hourClock, timeZone }] = getCalendars();
    return {
      languageTag,
      regionCode,
      uses24HourClock: uses24hourClock ?? false,
      timeZone: timeZone ?? 'UTC',
    };
  },

  watchForeground(listener) {
    listener(AppState.currentState === 'active');
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },

  setKeepAwake: (isEnabled) =>
    isEnabled ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG),

  openUrl: (url) => Linking.openURL(url),

  openAppSettings: () => Linking.openSettings(),

  async shareText(message) {
    await Share.share({ message });
  },
};
