import type { Unsubscribe } from '@/lib/subscription';

import type { Permission } from '../permission';

export type BluetoothState = 'unknown' | 'on' | 'off' | 'unauthorized' | 'unsupported';

/** `locationOff`: before Android 12, a scan needs the phone's Location switch on. */
export type CloseReason = 'notFound' | 'locationOff' | 'connectFailed' | 'dropped';

export type GatewayEvent =
  | { type: 'opened' }
  /** One notification. It may hold part of a frame, or several frames. */
  | { type: 'data'; bytes: Uint8Array }
  /** The attempt failed or the connection dropped. No event follows. */
  | { type: 'closed'; reason: CloseReason };

export type GatewayListener = (event: GatewayEvent) => void;

/**
 * How an attempt reaches a gateway that the phone has found before. An unknown one needs a scan.
 * - `direct` connects to the stored device id.
 * - `pending` does too, and the operating system waits for the gateway without a timeout.
 * - `scan` looks for the gateway again, in case its hardware was replaced.
 */
export type ConnectMode = 'direct' | 'pending' | 'scan';

/** The GATT service that a gateway advertises, and its characteristic that notifies frames. */
export interface GatewayUuids {
  serviceUuid: string;
  characteristicUuid: string;
}

/** The Bluetooth LE link to the in-cab gateway. */
export interface TruckGateway {
  permission: Permission;
  /** Reports the current state, then each change. Needs the permission, or iOS prompts for it. */
  watchBluetoothState(listener: (state: BluetoothState) => void): Unsubscribe;
  openBluetoothSettings(): Promise<void>;
  /** Makes one connection attempt. The returned function ends it at any stage. */
  openConnection(gatewayId: string, listener: GatewayListener, mode: ConnectMode): Unsubscribe;
}
