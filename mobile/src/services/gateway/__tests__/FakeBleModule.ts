import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

/** The values of the library's BleErrorCode, which cannot load before this module is installed. */
export const ERROR_CODES = {
  operationCancelled: 2,
  bluetoothPoweredOff: 102,
  deviceDisconnected: 201,
  deviceNotFound: 204,
  deviceNotConnected: 205,
  mtuChangeFailed: 206,
  characteristicNotFound: 404,
  notifyChangeFailed: 403,
  locationServicesDisabled: 601,
};

function buildNativeError(errorCode, details = {}) {
  return new Error(JSON.stringify({ errorCode, ...details }));
}

/**
 * The native half of react-native-ble-plx, after its BleModule.java and BleModule.swift.
 * The library's real BleManager runs on top of it.
 */
class FakeBleModule {
  ScanEvent = 'ScanEvent';
  ReadEvent = 'ReadEvent';
  StateChangeEvent = 'StateChangeEvent';
  RestoreStateEvent = 'RestoreStateEvent';
  DisconnectionEvent = 'DisconnectionEvent';

  resetRadio() {
    this.bluetoothState = 'PoweredOn';
    this.restoreIdentifier = undefined;
    this.scannedUuids = null;
    this.mtu = 23;
    /** The pending and open connections, by device id. */
    this.connections = new Map();
    /** The characteristic subscriptions, by transaction id. */
    this.monitors = new Map();
  }

  /** Counts everything that an ended attempt must not leave behind. */
  get resourceCount() {
    const listenerCount =
      DeviceEventEmitter.listenerCount(this.ScanEvent) +
      DeviceEventEmitter.listenerCount(this.ReadEvent) +
      DeviceEventEmitter.listenerCount(this.DisconnectionEvent);
    return listenerCount + this.connections.size + this.monitors.size + (this.scannedUuids ? 1 : 0);
  }

  // What the radio and the gateways do.

  advertiseDevice(device) {
    if (this.scannedUuids) DeviceEventEmitter.emit(this.ScanEvent, [null, device]);
  }

  failScan(errorCode) {
    DeviceEventEmitter.emit(this.ScanEvent, [buildNativeError(errorCode).message, null]);
  }

  acceptConnection(id) {
    const connection = this.connections.get(id);
    connection.isOpen = true;
    connection.resolve({ id });
  }

  dropConnection(id, errorCode = ERROR_CODES.deviceDisconnected) {
    this.connections.get(id).reject(buildNativeError(errorCode));
    this.connections.delete(id);
    this.failMonitors(errorCode);
    DeviceEventEmitter.emit(this.DisconnectionEvent, [null, { id }]);
  }

  failMonitors(errorCode, details?) {
    for (const { reject } of this.monitors.values()) reject(buildNativeError(errorCode, details));
    this.monitors.clear();
  }

  /** Sends `text` in notifications of the size that the MTU allows. */
  sendText(text) {
    const bytes = Buffer.from(text);
    const packetSize = this.mtu - 3;
    for (let offset = 0; offset < bytes.length; offset += packetSize) {
      const value = bytes.toString('base64', offset, offset + packetSize);
      for (const transactionId of this.monitors.keys()) {
        DeviceEventEmitter.emit(this.ReadEvent, [null, { value }, transactionId]);
      }
    }
  }

  setBluetoothState(state) {
    this.bluetoothState = state;
    DeviceEventEmitter.emit(this.StateChangeEvent, state);
    for (const id of this.connections.keys())
      this.dropConnection(id, ERROR_CODES.bluetoothPoweredOff);
  }

  // What BleManager calls.

  addListener() {}

  removeListeners() {}

  createClient(restoreIdentifier) {
    this.restoreIdentifier = restoreIdentifier;
  }

  async destroyClient() {}

  async state() {
    return this.bluetoothState;
  }

  async startDeviceScan(uuids) {
    this.scannedUuids = uuids;
  }

  async stopDeviceScan() {
    this.scannedUuids = null;
  }

  async isDeviceConnected(id) {
    return this.connections.get(id)?.isOpen ?? false;
  }

  connectToDevice(id, options) {
    return new Promise((resolve, reject) => {
      this.connections.set(id, { options, isOpen: false, resolve, reject });
    });
  }

  async cancelDeviceConnection(id) {
    const connection = this.connections.get(id);
    if (connection) this.dropConnection(id, ERROR_CODES.operationCancelled);
    if (Platform.OS === 'ios' && !connection?.isOpen)
      throw buildNativeError(ERROR_CODES.operationCancelled);
    if (!connection) throw buildNativeError(ERROR_CODES.deviceNotConnected);
    return { id };
  }

  async requestMTUForDevice(id, mtu) {
    this.mtu = Platform.OS === 'ios' ? 185 : mtu;
    return { id };
  }

  async discoverAllServicesAndCharacteristicsForDevice(id) {
    const connection = this.connections.get(id);
    if (!connection?.isOpen) throw buildNativeError(ERROR_CODES.deviceNotConnected);
    connection.isDiscovered = true;
    return { id };
  }

  async servicesForDevice() {
    return [];
  }

  async monitorCharacteristicForDevice(id, serviceUuid, characteristicUuid, transactionId) {
    if (!this.connections.get(id)?.isDiscovered)
      throw buildNativeError(ERROR_CODES.characteristicNotFound);
    await new Promise((_resolve, reject) => {
      this.monitors.set(transactionId, { serviceUuid, characteristicUuid, reject });
    });
  }

  async cancelTransaction(transactionId) {
    this.monitors.get(transactionId)?.reject(buildNativeError(ERROR_CODES.operationCancelled));
    this.monitors.delete(transactionId);
  }
}

export const bleModule = new FakeBleModule();

NativeModules.BlePlx = bleModule;
