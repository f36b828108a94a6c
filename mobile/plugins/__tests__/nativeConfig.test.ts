import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

const MOBILE_DIRECTORY = path.join(__dirname, '../..');
const ROOT_DIRECTORY = path.join(MOBILE_DIRECTORY, '..');

/** Runs the config plugins as a native build does, and returns the files that they generate. */
function generateNativeConfig(variables) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: MOBILE_DIRECTORY,
      env: { PATH: process.env.PATH, EXPO_OFFLINE: '1', EXPO_NO_DOTENV: '1', ...variables },
      encoding: 'utf8',
      stdio: 'pipe',
    },
  );
  return JSON.parse(output)._internal.modResults;
}

/** Gradle merges each library's manifest into the app's. */
function readLibraryManifests() {
  const lockfile = JSON.parse(readFileSync(path.join(ROOT_DIRECTORY, 'package-lock.json'), 'utf8'));
  return Object.keys(lockfile.packages)
    .map((directory) =>
      path.join(ROOT_DIRECTORY, directory, 'android/src/main/AndroidManifest.xml'),
    )
    .filter(existsSync)
    .map((filePath) => readFileSync(filePath, 'utf8'))
    .join('\n');
}

let manifest;
let ios;

beforeAll(() => {
  const config = generateNativeConfig({
    API_URL: 'https://fleet.example.com',
    GOOGLE_MAPS_ANDROID_API_KEY: 'android-key',
    GOOGLE_MAPS_IOS_API_KEY: 'ios-key',
  });
  manifest = config.android.manifest.manifest;
  ios = config.ios;
});

function getPermissions() {
  const elements = [...manifest['uses-permission'], ...manifest['uses-permission-sdk-23']];
  return elements.map(({ $: attributes }) => ({
    name: attributes['android:name'].replace('android.permission.', ''),
    isBlocked: attributes['tools:node'] === 'remove',
    maxSdkVersion: attributes['android:maxSdkVersion'],
    flags: attributes['android:usesPermissionFlags'],
  }));
}

it('refuses to configure a build without an API URL', () => {
  expect(() => generateNativeConfig({})).toThrow('Command failed');
});

describe('the Android manifest of a release', () => {
  it('requests exactly the permissions that the app uses', () => {
    const names = getPermissions()
      .filter(({ isBlocked }) => !isBlocked)
      .map(({ name }) => name);

    expect(names.sort()).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'BLUETOOTH',
      'BLUETOOTH_ADMIN',
      'BLUETOOTH_CONNECT',
      'BLUETOOTH_SCAN',
      'CHANGE_NETWORK_STATE',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_CONNECTED_DEVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  it("requests or blocks every permission in a library's manifest", () => {
    const pattern = /<uses-permission[^>]*android:name="(?:android\.permission\.)?([^"]+)"/g;
    const libraryNames = [...readLibraryManifests().matchAll(pattern)].map((match) => match[1]);

    expect(libraryNames).toContain('ACCESS_WIFI_STATE');
    expect(getPermissions().map(({ name }) => name)).toEqual(expect.arrayContaining(libraryNames));
  });

  it('limits only the legacy Bluetooth permissions to Android 11', () => {
    expect(getPermissions().filter(({ maxSdkVersion }) => maxSdkVersion)).toMatchObject([
      { name: 'BLUETOOTH', maxSdkVersion: '30' },
      { name: 'BLUETOOTH_ADMIN', maxSdkVersion: '30' },
    ]);
  });

  it('lets the app scan with location denied', () => {
    const scanPermission = getPermissions().find(({ name }) => name === 'BLUETOOTH_SCAN');

    expect(scanPermission.flags).toBe('neverForLocation');
  });

  it("gives the link's service the connectedDevice type", () => {
    expect(manifest.application[0].service.map((service) => service.$)).toEqual([
      {
        'android:name': 'com.asterinet.react.bgactions.RNBackgroundActionsTask',
        'android:exported': 'false',
        'android:foregroundServiceType': 'connectedDevice',
      },
    ]);
  });

  it('inherits a service of the location type', () => {
    expect(readLibraryManifests()).toMatch(
      /LocationTaskService"[^>]*android:foregroundServiceType="location"/,
    );
  });

  it.each([
    ['android:usesCleartextTraffic', 'false'],
    ['android:allowBackup', 'false'],
    ['android:dataExtractionRules', '@xml/data_extraction_rules'],
  ])('sets %s to %s', (attribute, expectedValue) => {
    expect(manifest.application[0].$[attribute]).toBe(expectedValue);
  });

  it('holds the Maps key', () => {
    expect(manifest.application[0]['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'android-key' },
    });
  });
});

describe('the iOS configuration of a release', () => {
  it('declares exactly the background modes that the app uses', () => {
    expect(ios.infoPlist.UIBackgroundModes.sort()).toEqual(['bluetooth-central', 'location']);
  });

  it('has exactly the expected purpose strings', () => {
    const entries = Object.entries(ios.infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );

    expect(Object.fromEntries(entries)).toEqual({
      NSBluetoothAlwaysUsageDescription: expect.stringContaining('connects to your truck'),
      NSLocationWhenInUseUsageDescription: expect.stringContaining('shares it with your fleet'),
      NSLocationAlwaysAndWhenInUseUsageDescription: expect.stringContaining('with the screen off'),
      NSMotionUsageDescription: expect.stringContaining('does not read'),
      // expo-dev-client's Xcode build phase removes this one from a release.
      NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
    });
  });

  it('allows no cleartext traffic', () => {
    expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });

  it('is entitled to time-sensitive notifications', () => {
    expect(ios.entitlements['com.apple.developer.usernotifications.time-sensitive']).toBe(true);
  });

  it('holds the Maps key', () => {
    expect(ios.infoPlist.GMSApiKey).toBe('ios-key');
  });
});
