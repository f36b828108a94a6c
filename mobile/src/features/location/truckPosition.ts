import type { Frame } from '@/features/link/frame';
import { isStale } from '@/features/telemetry/samples';
import type { Position } from '@/lib/position';
import type { GpsFix } from '@/services/location/LocationService';

import { roundPosition } from './geometry';

const MAX_ACCURACY_M = 100;

export interface TimedPosition extends Position {
  timestampMs: number;
}

export interface TruckPosition extends TimedPosition {
  source: 'phone' | 'gateway';
}

/** A receiver with no satellite lock reports 0,0. */
function isValidPosition({ lat, lon }: Position): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0);
}

export function isUsableFix(fix: GpsFix): boolean {
  return isValidPosition(fix) && (fix.accuracyM === null || fix.accuracyM <= MAX_ACCURACY_M);
}

/** Returns the position in `frame`, or null if it has none or `current` is a fresh phone fix. */
export function getGatewayPosition(
  current: TruckPosition | null,
  { position, receivedAtMs }: Frame,
): TruckPosition | null {
  if (!position || !isValidPosition(position)) return null;
  if (current?.source === 'phone' && !isStale(current.timestampMs, receivedAtMs)) return null;
  return { ...roundPosition(position), timestampMs: receivedAtMs, source: 'gateway' };
}
