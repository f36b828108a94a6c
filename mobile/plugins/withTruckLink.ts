import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

type AndroidManifest = AndroidConfig.Manifest.AndroidManifest;

const SERVICE_NAME = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';

/** Android 12 (API level 31) replaced these with BLUETOOTH_SCAN and BLUETOOTH_CONNECT. */
const LEGACY_PERMISSIONS = ['android.permission.BLUETOOTH', 'android.permission.BLUETOOTH_ADMIN'];

/** The library declares its service without a type, which Android 14 refuses to start. */
function declareForegroundService(androidManifest: AndroidManifest): void {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(androidManifest);
  const otherServices = (application.service ?? []).filter(
    (service) => service.$['android:name'] !== SERVICE_NAME,
  );
  const attributes = {
    'android:name': SERVICE_NAME,
    'android:exported': 'false',
    'android:foregroundServiceType': 'connectedDevice',
  } as const;
  application.service = [...otherServices, { $: attributes }];
}

function correctPermissionRanges({ manifest }: AndroidManifest): void {
  // With `neverForLocation`, react-native-ble-plx repeats the location permissions here, limited
  // to API level 30. GPS needs them on every version, as expo-location declares them.
  Object.assign(manifest, { 'uses-permission-sdk-23': [] });

  for (const { $: attributes } of manifest['uses-permission'] ?? []) {
    if (LEGACY_PERMISSIONS.includes(attributes['android:name'])) {
      Object.assign(attributes, { 'android:maxSdkVersion': '30' });
    }
  }
}

/** Completes the Android manifest for the Bluetooth link and its foreground service. */
const withTruckLink: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    declareForegroundService(manifestConfig.modResults);
    correctPermissionRanges(manifestConfig.modResults);
    return manifestConfig;
  });

export default withTruckLink;
