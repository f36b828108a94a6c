import { Platform } from 'react-native';

const ANDROID_12_API_LEVEL = 31;

/** Before Android 12, the location permission is the one that allows a Bluetooth scan. */
export function needsLocationToScan(): boolean {
  return Platform.OS === 'android' && Platform.Version < ANDROID_12_API_LEVEL;
}
