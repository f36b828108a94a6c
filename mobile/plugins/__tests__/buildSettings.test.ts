import { buildEmbeddedConfig, readBuildSettings } from '../buildSettings';

const API_URL = 'https://fleet.example.com';

it.each([
  [{}, 'API_URL must be set for a production build'],
  [{ API_URL: ' ' }, 'API_URL must be set for a production build'],
  [{ API_URL: 'http://fleet.test' }, 'API_URL must be an https:// URL, got "http://fleet.test"'],
  [{ API_URL: 'fleet.test' }, 'API_URL must be an https:// URL, got "fleet.test"'],
  [{ API_URL: 'https://user:secret@fleet.test' }, 'API_URL must not contain credentials'],
  [{ APP_VARIANT: 'staging' }, 'APP_VARIANT must be "production" or "development", got "staging"'],
  [{ APP_VARIANT: 'development', NODE_ENV: 'production' }, 'or unset for a release'],
  [{ API_URL, BUILD_NUMBER: '1.2' }, 'BUILD_NUMBER must be an integer'],
  [{ API_URL, GATEWAY_SERVICE_UUID: 'uart' }, 'GATEWAY_SERVICE_UUID must be a UUID'],
])('refuses %j', (environment, expectedMessage) => {
  expect(() => readBuildSettings(environment)).toThrow(expectedMessage);
});

it.each([
  [' HTTPS://Fleet.Example.com/ ', 'https://fleet.example.com'],
  ['https://fleet.example.com:8443/api/', 'https://fleet.example.com:8443/api'],
])('normalizes the API URL "%s"', (text, expectedUrl) => {
  expect(readBuildSettings({ API_URL: text }).apiUrl).toBe(expectedUrl);
});

it('allows an HTTP API URL in a development build', () => {
  const settings = readBuildSettings({ APP_VARIANT: 'development', API_URL: 'http://localhost' });

  expect(settings.apiUrl).toBe('http://localhost');
});

it('defaults to the Nordic UART Service', () => {
  expect(readBuildSettings({ API_URL }).gatewayUuids).toEqual({
    serviceUuid: '6e400001-b5a3-f393-e0a9-e50e24dcca9e',
    characteristicUuid: '6e400003-b5a3-f393-e0a9-e50e24dcca9e',
  });
});

it("accepts a vendor's 16-bit UUIDs", () => {
  const settings = readBuildSettings({
    API_URL,
    GATEWAY_SERVICE_UUID: 'FFE0',
    GATEWAY_CHARACTERISTIC_UUID: 'FFE1',
  });

  expect(settings.gatewayUuids).toEqual({ serviceUuid: 'ffe0', characteristicUuid: 'ffe1' });
});

it('tells the app which platforms have a Maps key', () => {
  const settings = readBuildSettings({ API_URL, GOOGLE_MAPS_ANDROID_API_KEY: 'key' });

  expect(buildEmbeddedConfig(settings)).toMatchObject({
    hasAndroidMapsKey: true,
    hasIosMapsKey: false,
  });
});
