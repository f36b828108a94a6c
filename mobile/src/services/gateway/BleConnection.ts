import { toByteArray } from 'base64-js';
import { ScanMode, type BleManager, type Subscription } from 'react-native-ble-plx';

import { logError } from '@/lib/logError';

import { readPhoneValue, writePhoneValue } from '../phoneStorage';
import {
  getCloseReason,
  isAlreadyDisconnected,
  isPairingRefused,
  isUnknownDevice,
} from './bleErrors';
import type { CloseReason, ConnectMode, GatewayListener, GatewayUuids } from './TruckGateway';

const MAX_MTU = 517;

interface ConnectionTarget extends GatewayUuids {
  gatewayId: string;
  mode: ConnectMode;
}

/** A device id is the gateway's MAC address on Android, and a UUID of the phone's own on iOS. */
function getDeviceIdKey(gatewayId: string): string {
  return `bluetooth.deviceId.${gatewayId}`;
}

/** One attempt to find a gateway, connect to it and receive its notifications. */
export class BleConnection {
  private isClosed = false;
  private isScanning = false;
  private deviceId: string | null = null;
  private readonly subscriptions: Subscription[] = [];
  private release: Promise<void> | undefined;

  constructor(
    private readonly manager: BleManager,
    private readonly target: ConnectionTarget,
    private readonly listener: GatewayListener,
  ) {}

  /** Starts once the previous attempt is released. A failure goes to the listener. */
  async openAfter(previousRelease: Promise<void> | undefined): Promise<void> {
    try {
      await previousRelease;
      if (this.isClosed) return;

      const hasConnected = await this.tryStoredDeviceId();
      if (hasConnected || this.isClosed) return;

      const deviceId = await this.scanForGateway();
      if (this.isClosed) return;

      await this.connectToGateway(deviceId);
    } catch (error) {
      this.reportClosed(getCloseReason(error));
    }
  }

  /** Ends the attempt at any stage, and resolves once the radio is released. Never rejects. */
  close(): Promise<void> {
    this.isClosed = true;
    this.release ??= this.releaseResources().catch((error: unknown) => {
      if (!isAlreadyDisconnected(error)) logError('Closing the gateway connection failed', error);
    });
    return this.release;
  }

  /** Resolves to false if the gateway must be found by a scan. */
  private async tryStoredDeviceId(): Promise<boolean> {
    const { gatewayId, mode } = this.target;
    const deviceId = mode === 'scan' ? null : readPhoneValue(getDeviceIdKey(gatewayId));
    if (deviceId === null) return false;
    try {
      await this.connectToGateway(deviceId);
      return true;
    } catch (error) {
      // iOS refuses an id that it has forgotten, or that came in a backup of another iPhone.
      if (isUnknownDevice(error)) return false;
      throw error;
    }
  }

  private async scanForGateway(): Promise<string> {
    const { gatewayId, serviceUuid, mode } = this.target;
    const scanMode = mode === 'pending' ? ScanMode.LowPower : ScanMode.LowLatency;

    this.isScanning = true;
    const deviceId = await new Promise<string>((resolve, reject) => {
      this.manager
        .startDeviceScan([serviceUuid], { scanMode }, (error, device) => {
          if (error) reject(error);
          // `name` may be the system's cached name, so the advertised one comes first.
          else if (device && (device.localName ?? device.name) === gatewayId) resolve(device.id);
        })
        .catch(reject);
    });
    await this.stopScan();
    writePhoneValue(getDeviceIdKey(gatewayId), deviceId);
    return deviceId;
  }

  private async stopScan(): Promise<void> {
    if (!this.isScanning) return;
    this.isScanning = false;
    await this.manager.stopDeviceScan();
  }

  private async connectToGateway(deviceId: string): Promise<void> {
    this.deviceId = deviceId;
    // An iOS connect never times out. `autoConnect` gives an Android one the same behaviour.
    await this.manager.connectToDevice(deviceId, { autoConnect: this.target.mode === 'pending' });
    if (this.isClosed) return;

    this.subscriptions.push(
      this.manager.onDeviceDisconnected(deviceId, () => this.reportClosed('dropped')),
    );
    this.listener({ type: 'opened' });

    await this.tryRaiseMtu(deviceId);
    if (this.isClosed) return;

    await this.manager.discoverAllServicesAndCharacteristicsForDevice(deviceId);
    if (this.isClosed) return;

    this.subscriptions.push(this.subscribeToFrames(deviceId));
  }

  /** A separate request, since as a connect option a refusal fails the connection. iOS ignores it. */
  private async tryRaiseMtu(deviceId: string): Promise<void> {
    try {
      await this.manager.requestMTUForDevice(deviceId, MAX_MTU);
    } catch {
      // Frames then arrive in 20-byte notifications, which decode just as well.
    }
  }

  private subscribeToFrames(deviceId: string): Subscription {
    return this.manager.monitorCharacteristicForDevice(
      deviceId,
      this.target.serviceUuid,
      this.target.characteristicUuid,
      (error, characteristic) => {
        // After a refused pairing the connection stays open and silent. Reconnecting at once
        // would show the pairing prompt in a loop.
        if (this.isClosed || isPairingRefused(error)) return;
        if (error) {
          this.reportClosed(getCloseReason(error));
        } else if (characteristic?.value) {
          this.listener({ type: 'data', bytes: toByteArray(characteristic.value) });
        }
      },
    );
  }

  private reportClosed(reason: CloseReason): void {
    if (this.isClosed) return;
    void this.close();
    this.listener({ type: 'closed', reason });
  }

  private async releaseResources(): Promise<void> {
    for (const subscription of this.subscriptions) subscription.remove();
    await this.stopScan();
    if (this.deviceId === null) return;

    // On Android, `connectToDevice` makes this same native call before it connects. Waiting for
    // it keeps the cancellation from overtaking a connect that has only just been requested.
    await this.manager.isDeviceConnected(this.deviceId);
    await this.manager.cancelDeviceConnection(this.deviceId);
  }
}
