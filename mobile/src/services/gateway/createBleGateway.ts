import { Linking, Platform } from 'react-native';
import { BleManager, State } from 'react-native-ble-plx';

import { BleConnection } from './BleConnection';
import { createBluetoothPermission } from './createBluetoothPermission';
import type { BluetoothState, GatewayUuids, TruckGateway } from './TruckGateway';

const BLUETOOTH_STATES: Record<State, BluetoothState> = {
  [State.Unknown]: 'unknown',
  [State.Resetting]: 'unknown',
  [State.Unsupported]: 'unsupported',
  [State.Unauthorized]: 'unauthorized',
  [State.PoweredOff]: 'off',
  [State.PoweredOn]: 'on',
};

function createManager(): BleManager {
  return new BleManager({
    // With this, iOS keeps the connection of an app that it terminates, and relaunches the app.
    restoreStateIdentifier: 'com.cabsight.driver.gateway',
    // Connecting to the stored device id takes over a restored connection, so nothing is left to do.
    restoreStateFunction: () => {},
  });
}

/** iOS has no public link to its Bluetooth page, so it gets the app's page of Settings. */
function openBluetoothSettings(): Promise<void> {
  return Platform.OS === 'android'
    ? Linking.sendIntent('android.settings.BLUETOOTH_SETTINGS')
    : Linking.openSettings();
}

export function createBleGateway(uuids: GatewayUuids): TruckGateway {
  let manager: BleManager | undefined;
  let lastConnection: BleConnection | undefined;

  // Creating the manager shows the iOS permission prompt, so it waits for its first use.
  function getManager(): BleManager {
    manager ??= createManager();
    return manager;
  }

  return {
    permission: createBluetoothPermission(getManager),

    watchBluetoothState(listener) {
      const subscription = getManager().onStateChange(
        (state) => listener(BLUETOOTH_STATES[state]),
        true,
      );
      return () => subscription.remove();
    },

    openBluetoothSettings,

    openConnection(gatewayId, listener, mode) {
      const connection = new BleConnection(getManager(), { ...uuids, gatewayId, mode }, listener);
      void connection.openAfter(lastConnection?.close());
      lastConnection = connection;
      return () => void connection.close();
    },
  };
}
