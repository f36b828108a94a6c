import type { Unsubscribe } from '@/lib/subscription';

import type { Permission } from '../permission';

export type BluetoothState = 'unknown' | 'on' | 'off' | 'unauthorized' | 'unsupported';

export type GatewayEvent =
  | { type: 'opened' }
  /** One notification. It may hold part of a frame, or several frames. */
  | { type: 'data'; bytes: Uint8Array }
  /** The attempt failed or the connection dropped. No event follows. */
  | { type: 'closed'; reason: 'notFound' | 'connectFailed' | 'dropped' };

/** The Bluetooth LE link to the in-cab gateway. */
export interface TruckGateway {
  permission: Permission;
  /** Reports the current state, then each change. */
  watchBluetoothState(listener: (state: BluetoothState) => void): Unsubscribe;
  openBluetoothSettings(): Promise<void>;
  /** Makes one connection attempt. The returned function ends it at any stage. */
  openConnection(gatewayId: string, listener: (event: GatewayEvent) => void): Unsubscribe;
}

/** The GATT service that a gateway advertises, and its characteristic that notifies frames. */
export interface GatewayUuids {
  serviceUuid: string;
  characteristicUuid: string;
}
