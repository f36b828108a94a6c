import type { Unsubscribe } from '@/lib/subscription';
import type { ConnectMode, GatewayEvent, TruckGateway } from '@/services/gateway/TruckGateway';

import { FrameDecoder } from './frames/FrameDecoder';
import { parseFrame } from './frames/parseFrame';
import type { LinkEvent } from './rules/linkRules';

/** Makes one connection attempt. It has its own decoder, so no frame spans two connections. */
export function openFrameStream(
  gateway: TruckGateway,
  gatewayId: string,
  mode: ConnectMode,
  listener: (event: LinkEvent) => void,
): Unsubscribe {
  const decoder = new FrameDecoder();

  function handleGatewayEvent(event: GatewayEvent): void {
    if (event.type !== 'data') {
      listener(event);
      return;
    }
    for (const fields of decoder.decodeBytes(event.bytes)) {
      const frame = parseFrame(fields, gatewayId, Date.now());
      listener(frame ? { type: 'frame', frame } : { type: 'foreignFrame' });
    }
  }

  return gateway.openConnection(gatewayId, handleGatewayEvent, mode);
}
