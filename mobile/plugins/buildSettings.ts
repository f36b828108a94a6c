import type { EmbeddedConfig } from '../src/app/appConfig';
import type { GatewayUuids } from '../src/services/gateway/TruckGateway';

/** The Nordic UART Service and its TX characteristic. */
const DEFAULT_SERVICE_UUID = '6e400001-b5a3-f393-e0a9-e50e24dcca9e';
const DEFAULT_CHARACTERISTIC_UUID = '6e400003-b5a3-f393-e0a9-e50e24dcca9e';

/** A 16-bit or 128-bit Bluetooth UUID. */
const UUID_PATTERN = /^([0-9a-f]{4}|[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12})$/i;

type Environment = Record<string, string | undefined>;

interface BuildSettings {
  isDevelopment: boolean;
  /** Empty only in a development build, whose entry point may bring its own. */
  apiUrl: string;
  buildNumber: number;
  gatewayUuids: GatewayUuids;
  androidMapsKey: string | undefined;
  iosMapsKey: string | undefined;
}

/** A blank variable counts as unset. */
function readVariable(environment: Environment, name: string): string | undefined {
  return environment[name]?.trim() || undefined;
}

function readIsDevelopment(environment: Environment): boolean {
  const variant = readVariable(environment, 'APP_VARIANT')?.toLowerCase() ?? 'production';
  if (variant !== 'production' && variant !== 'development') {
    throw new Error(`APP_VARIANT must be "production" or "development", got "${variant}"`);
  }
  // Expo sets NODE_ENV for every release bundle, which catches a variant left behind in .env.
  if (variant === 'development' && environment.NODE_ENV === 'production') {
    throw new Error('APP_VARIANT must be "production" or unset for a release, got "development"');
  }
  return variant === 'development';
}

function readApiUrl(environment: Environment, isDevelopment: boolean): string {
  const text = readVariable(environment, 'API_URL');
  if (text === undefined) {
    if (isDevelopment) return '';
    throw new Error(
      'API_URL must be set for a production build, such as https://fleet.example.com',
    );
  }

  const url = URL.parse(text);
  const isAllowed = url?.protocol === 'https:' || (isDevelopment && url?.protocol === 'http:');
  if (url && (url.username || url.password || url.search || url.hash)) {
    throw new Error('API_URL must not contain credentials, a query or a fragment');
  }
  if (!isAllowed) throw new Error(`API_URL must be an https:// URL, got "${text}"`);
  return url.origin + url.pathname.replace(/\/$/, '');
}

function readBuildNumber(environment: Environment): number {
  const text = readVariable(environment, 'BUILD_NUMBER') ?? '1';
  if (!/^[1-9]\d{0,8}$/.test(text)) {
    throw new Error(`BUILD_NUMBER must be an integer from 1 to 999999999, got "${text}"`);
  }
  return Number(text);
}

function readUuid(environment: Environment, name: string): string | undefined {
  const text = readVariable(environment, name);
  if (text !== undefined && !UUID_PATTERN.test(text)) {
    throw new Error(
      `${name} must be a UUID such as ffe0 or ${DEFAULT_SERVICE_UUID}, got "${text}"`,
    );
  }
  return text?.toLowerCase();
}

/** Throws if a variable is invalid. A build is for production unless APP_VARIANT says otherwise. */
export function readBuildSettings(environment: Environment): BuildSettings {
  const isDevelopment = readIsDevelopment(environment);
  return {
    isDevelopment,
    apiUrl: readApiUrl(environment, isDevelopment),
    buildNumber: readBuildNumber(environment),
    gatewayUuids: {
      serviceUuid: readUuid(environment, 'GATEWAY_SERVICE_UUID') ?? DEFAULT_SERVICE_UUID,
      characteristicUuid:
        readUuid(environment, 'GATEWAY_CHARACTERISTIC_UUID') ?? DEFAULT_CHARACTERISTIC_UUID,
    },
    androidMapsKey: readVariable(environment, 'GOOGLE_MAPS_ANDROID_API_KEY'),
    iosMapsKey: readVariable(environment, 'GOOGLE_MAPS_IOS_API_KEY'),
  };
}

export function buildEmbeddedConfig(settings: BuildSettings): EmbeddedConfig {
  return {
    apiUrl: settings.apiUrl,
    gatewayUuids: settings.gatewayUuids,
    hasAndroidMapsKey: settings.androidMapsKey !== undefined,
    hasIosMapsKey: settings.iosMapsKey !== undefined,
  };
}
