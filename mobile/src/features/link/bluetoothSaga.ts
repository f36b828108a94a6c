import { call, select, take, takeLeading, type SagaGenerator } from 'typed-redux-saga';

import { permissionsRead } from '@/features/permissions/permissionsSlice';
import { dispatchEvents } from '@/lib/dispatchEvents';
import { logError } from '@/lib/logError';
import type { TruckGateway } from '@/services/gateway/TruckGateway';

import { selectHasBluetoothPermission } from './linkSelectors';
import { bluetoothSettingsRequested, bluetoothStateChanged } from './linkSlice';

function* openBluetoothSettings(gateway: TruckGateway): SagaGenerator<void> {
  try {
    yield* call(() => gateway.openBluetoothSettings());
  } catch (error) {
    logError('Opening the Bluetooth settings failed', error);
  }
}

/** Follows the state of the phone's Bluetooth, from the moment that the app may use it. */
export function* watchBluetooth(gateway: TruckGateway): SagaGenerator<void> {
  yield* takeLeading(bluetoothSettingsRequested.type, openBluetoothSettings, gateway);

  while (!(yield* select(selectHasBluetoothPermission))) {
    yield* take(permissionsRead.type);
  }
  yield* dispatchEvents((emit) =>
    gateway.watchBluetoothState((state) => emit(bluetoothStateChanged(state))),
  );
}
