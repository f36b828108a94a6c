// Lets this file import TypeScript modules and config plugins.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { ANDROID_PERMISSIONS, BLOCKED_ANDROID_PERMISSIONS } from './plugins/androidPermissions';
import { buildEmbeddedConfig, readBuildSettings } from './plugins/buildSettings';
import { LIGHT_COLORS } from './src/theme/colors';

const APP_IDENTIFIER = 'com.cabsight.driver';
const NOTIFICATION_ICON = './assets/notification-icon.png';

const settings = readBuildSettings(process.env);

const config: ExpoConfig = {
  name: 'Cabsight',
  slug: 'cabsight',
  scheme: 'cabsight',
  version,
  platforms: ['android', 'ios'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: LIGHT_COLORS.primary,
  android: {
    package: APP_IDENTIFIER,
    versionCode: settings.buildNumber,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: LIGHT_COLORS.primary,
    },
    allowBackup: false,
    permissions: ANDROID_PERMISSIONS,
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
  },
  ios: {
    bundleIdentifier: APP_IDENTIFIER,
    buildNumber: String(settings.buildNumber),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: {
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: settings.isDevelopment,
      },
    },
  },
  plugins: [
    // Plugins edit a native file in reverse order, so the local ones come first to edit it last.
    './plugins/withTruckLink.ts',
    './plugins/withoutAndroidBackup.ts',
    './plugins/withoutBackgroundFetch.ts',
    './plugins/withoutCleartextTraffic.ts',
    [
      'react-native-ble-plx',
      {
        isBackgroundEnabled: true,
        modes: ['central'],
        neverForLocation: true,
        bluetoothAlwaysPermission:
          'Cabsight connects to your truck over Bluetooth to read its gauges and engine faults.',
      },
    ],
    [
      'expo-location',
      {
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        isIosBackgroundLocationEnabled: true,
        androidForegroundServiceIcon: NOTIFICATION_ICON,
        locationWhenInUsePermission:
          'Cabsight records your route during a trip and shares it with your fleet.',
        locationAlwaysAndWhenInUsePermission:
          'Cabsight records your route during a trip and shares it with your fleet, also with the screen off or another app in front.',
        locationAlwaysPermission: false,
        // expo-location links Core Motion, and the App Store requires a text for each linked API.
        motionUsagePermission: 'Cabsight does not read your motion or fitness activity.',
      },
    ],
    ['expo-notifications', { icon: NOTIFICATION_ICON, color: LIGHT_COLORS.primary }],
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 96, backgroundColor: LIGHT_COLORS.header },
    ],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: settings.androidMapsKey,
        iosGoogleMapsApiKey: settings.iosMapsKey,
      },
    ],
    ['expo-dev-client', { addGeneratedScheme: settings.isDevelopment }],
    'expo-localization',
    'expo-sqlite',
    'expo-task-manager',
  ],
  extra: buildEmbeddedConfig(settings),
};

export default config;
