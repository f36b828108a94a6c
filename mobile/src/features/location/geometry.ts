import type { Position } from '@/lib/position';
import { roundTo } from '@/lib/roundTo';

const EARTH_RADIUS_KM = 6_371.0088;

export const RADIANS_PER_DEGREE = Math.PI / 180;

export const KM_PER_DEGREE = EARTH_RADIUS_KM * RADIANS_PER_DEGREE;

/** Five decimals of a degree are about 1 m. */
const COORDINATE_DECIMALS = 5;

/** Returns the great-circle distance, by the haversine formula. */
export function getDistanceKm(from: Position, to: Position): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lonSine = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const lonScale = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = Math.min(1, latSine ** 2 + lonScale * lonSine ** 2);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
}

export function roundPosition({ lat, lon }: Position): Position {
  return { lat: roundTo(lat, COORDINATE_DECIMALS), lon: roundTo(lon, COORDINATE_DECIMALS) };
}

export function isSamePosition(first: Position, second: Position): boolean {
  return first.lat === second.lat && first.lon === second.lon;
}
