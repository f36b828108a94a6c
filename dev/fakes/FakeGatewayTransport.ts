import type { Unsubscribe } from '@/lib/subscription';
import type { BluetoothState, GatewayEvent, TruckGateway } from '@/services/gateway/TruckGateway';

import { Emitter, ValueEmitter } from './Emitter';
import { FakePermission } from './FakePermission';

/** A gateway that accepts a connection at once and sends only what it is given. */
export class FakeGatewayTransport implements TruckGateway {
  readonly permission = new FakePermission();
  readonly bluetoothState = new ValueEmitter<BluetoothState>('on');
  readonly events = new Emitter<GatewayEvent>();
  /** The `gatewayId` of each connection attempt. */
  readonly attemptedGatewayIds: string[] = [];
  settingsOpenCount = 0;
  /** Whether an attempt waits for an unpowered gateway, as a real one does, or fails at once. */
  holdsAttempts = false;
  private isPowered = true;

  get isConnected(): boolean {
    return this.events.listenerCount > 0;
  }

  watchBluetoothState(listener: (state: BluetoothState) => void): Unsubscribe {
    return this.bluetoothState.subscribe(listener);
  }

  async openBluetoothSettings(): Promise<void> {
    this.settingsOpenCount += 1;
  }

  openConnection(gatewayId: string, listener: (event: GatewayEvent) => void): Unsubscribe {
    this.attemptedGatewayIds.push(gatewayId);
    const unsubscribe = this.events.subscribe(listener);
    if (this.isPowered) listener({ type: 'opened' });
    else if (!this.holdsAttempts) listener({ type: 'closed', reason: 'notFound' });
    return unsubscribe;
  }

  setPowered(isPowered: boolean): void {
    this.isPowered = isPowered;
    this.events.emit(isPowered ? { type: 'opened' } : { type: 'closed', reason: 'dropped' });
  }

  /** Sends one notification. */
  sendText(text: string): void {
    this.events.emit({ type: 'data', bytes: new TextEncoder().encode(text) });
  }
}
