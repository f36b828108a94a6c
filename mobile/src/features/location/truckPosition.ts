import type { Frame } from '@/features/link/frames/frame';
import { isStale } from '@/features/telemetry/samples';
import type { Position } from '@/lib/position';
import { SECOND_MS } from '@/lib/time';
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

/** A phone fix holds while it is fresh. A gateway position holds for its second, to bound renders. */
function isPositionHeld({ source, timestampMs }: TruckPosition, nowMs: number): boolean {
  if (source === 'phone') return !isStale(timestampMs, nowMs);
  return Math.floor(timestampMs / SECOND_MS) === Math.floor(nowMs / SECOND_MS);
}

/** Returns the position in `frame`, or null if it has none that should replace `current`. */
export function getGatewayPosition(
  current: TruckPosition | null,
  { position, receivedAtMs }: Frame,
): TruckPosition | null {
  if (!position || !isValidPosition(position)) return null;
  if (current && isPositionHeld(current, receivedAtMs)) return null;
  return { ...roundPosition(position), timestampMs: receivedAtMs, source: 'gateway' };
}
