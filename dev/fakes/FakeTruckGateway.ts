import { formatFrame, type FrameOptions } from '../simulator/formatFrame';
import { stepTruck, type DrivingMode, type TruckState } from '../simulator/truckSimulation';
import { FakeGatewayTransport } from './FakeGatewayTransport';

/** The payload of one notification at Bluetooth LE's default MTU. */
const PACKET_SIZE_BYTES = 20;

/** The gateway of a simulated truck. It answers to whichever gateway id the app connects to. */
export class FakeTruckGateway extends FakeGatewayTransport {
  constructor(public truck: TruckState) {
    super();
  }

  /** Advances the truck by one second, and sends its frame if the app is connected. */
  simulateSecond(mode: DrivingMode, options?: Partial<FrameOptions>): void {
    this.truck = stepTruck(this.truck, mode);

    const gatewayId = this.attemptedGatewayIds.at(-1);
    if (gatewayId === undefined || this.bluetoothState.value !== 'on') return;

    const frame = formatFrame(this.truck, { gatewayId, timestampMs: Date.now(), ...options });
    const bytes = new TextEncoder().encode(frame);
    for (let offset = 0; offset < bytes.length; offset += PACKET_SIZE_BYTES) {
      this.events.emit({ type: 'data', bytes: bytes.slice(offset, offset + PACKET_SIZE_BYTES) });
    }
  }
}
