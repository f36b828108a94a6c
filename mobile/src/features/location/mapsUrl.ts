import type { Position } from '@/lib/position';
import type { DeviceService } from '@/services/device/DeviceService';

import { roundPosition } from './geometry';

/** Returns a URL that drops a pin in the default maps app. No locale affects its numbers. */
export function buildMapsUrl(platform: DeviceService['platform'], position: Position): string {
  const { lat, lon } = roundPosition(position);
  const coordinates = `${lat},${lon}`;
  return platform === 'ios'
    ? `maps:?ll=${coordinates}&q=${coordinates}`
    : `geo:${coordinates}?q=${coordinates}`;
}
