import type { FaultCode } from './formatFrame';
import type { DrivingMode } from './truckSimulation';

export interface TruckControls {
  mode: DrivingMode;
  faultCodes: FaultCode[];
  hasWarningReadings: boolean;
  isGatewayOn: boolean;
  hasPosition: boolean;
  isBluetoothOn: boolean;
}

export interface PhoneControls {
  isOnline: boolean;
  isLocationAllowed: boolean;
  areNotificationsAllowed: boolean;
  isForeground: boolean;
}

export type Controls = TruckControls & PhoneControls;

export const DEFAULT_CONTROLS: Controls = {
  mode: 'drive',
  faultCodes: [],
  hasWarningReadings: false,
  isGatewayOn: true,
  hasPosition: false,
  isBluetoothOn: true,
  isOnline: true,
  isLocationAllowed: true,
  areNotificationsAllowed: true,
  isForeground: true,
};
