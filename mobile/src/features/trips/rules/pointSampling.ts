import { METRIC_RANGES } from '@cabsight/contract';

import { getDistanceKm } from '@/features/location/geometry';
import type { TimedPosition } from '@/features/location/truckPosition';
import { roundTo } from '@/lib/roundTo';

import type { RoutePoint } from '../trip';

export const POINT_INTERVAL_MS = 10_000;
const POINT_SPACING_KM = 0.1;

function isPointDue(lastPoint: RoutePoint, position: TimedPosition): boolean {
  return (
    position.timestampMs - lastPoint.ts >= POINT_INTERVAL_MS ||
    getDistanceKm(lastPoint, position) >= POINT_SPACING_KM
  );
}

/** Returns the point to store for `position`, or null if none is due. */
export function samplePoint(
  lastPoint: RoutePoint | null,
  position: TimedPosition,
  speedKph: number | null,
): RoutePoint | null {
  if (lastPoint && !isPointDue(lastPoint, position)) return null;

  const { min, max } = METRIC_RANGES.speedKph;
  const isSpeedPlausible = speedKph !== null && speedKph >= min && speedKph <= max;
  return {
    seq: lastPoint ? lastPoint.seq + 1 : 0,
    ts: position.timestampMs,
    lat: position.lat,
    lon: position.lon,
    speedKph: isSpeedPlausible ? roundTo(speedKph, 1) : null,
  };
}
