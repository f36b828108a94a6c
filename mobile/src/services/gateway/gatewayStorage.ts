import Storage from 'expo-sqlite/kv-store';

import { logError } from '@/lib/logError';

// These values describe the phone, not a driver, so they are kept outside the driver's database.
const PERMISSION_ASKED_KEY = 'bluetooth.permissionAsked';
const DEVICE_ID_KEY_PREFIX = 'bluetooth.deviceId.';

/** Storage failures are only logged, because the link must also work on a full disk. */
function readItem(key: string): string | null {
  try {
    return Storage.getItemSync(key);
  } catch (error) {
    logError(`Reading "${key}" failed`, error);
    return null;
  }
}

function writeItem(key: string, value: string): void {
  try {
    Storage.setItemSync(key, value);
  } catch (error) {
    logError(`Writing "${key}" failed`, error);
  }
}

/** Returns the gateway's MAC address on Android, or the UUID that iOS gave it. */
export function loadDeviceId(gatewayId: string): string | null {
  return readItem(DEVICE_ID_KEY_PREFIX + gatewayId);
}

export function saveDeviceId(gatewayId: string, deviceId: string): void {
  writeItem(DEVICE_ID_KEY_PREFIX + gatewayId, deviceId);
}

export function wasPermissionAsked(): boolean {
  return readItem(PERMISSION_ASKED_KEY) !== null;
}

export function markPermissionAsked(): void {
  writeItem(PERMISSION_ASKED_KEY, 'true');
}
