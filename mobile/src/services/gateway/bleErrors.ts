import { BleAndroidErrorCode, BleATTErrorCode, BleError, BleErrorCode } from 'react-native-ble-plx';

import type { CloseReason } from './TruckGateway';

/** iOS also answers the successful cancellation of a pending connect with `OperationCancelled`. */
const ALREADY_DISCONNECTED_CODES = [
  BleErrorCode.DeviceNotConnected,
  BleErrorCode.OperationCancelled,
  BleErrorCode.BluetoothPoweredOff,
  BleErrorCode.BluetoothResetting,
];

/** Whether a failure of `cancelDeviceConnection` means that no connection is left. */
export function isAlreadyDisconnected(error: unknown): boolean {
  return error instanceof BleError && ALREADY_DISCONNECTED_CODES.includes(error.errorCode);
}

export function isUnknownDevice(error: unknown): boolean {
  return error instanceof BleError && error.errorCode === BleErrorCode.DeviceNotFound;
}

export function isPairingRefused(error: BleError | null): boolean {
  return (
    error?.attErrorCode === BleATTErrorCode.InsufficientAuthentication ||
    error?.attErrorCode === BleATTErrorCode.InsufficientEncryption ||
    error?.androidErrorCode === BleAndroidErrorCode.AuthFail
  );
}

export function getCloseReason(error: unknown): CloseReason {
  const errorCode = error instanceof BleError ? error.errorCode : null;
  if (errorCode === BleErrorCode.LocationServicesDisabled) return 'locationOff';
  return errorCode === BleErrorCode.DeviceDisconnected ? 'dropped' : 'connectFailed';
}
