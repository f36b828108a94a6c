import simplify from 'simplify-js';

import { isSamePosition } from '@/features/location/geometry';
import type { Position } from '@/lib/position';

/** Much longer polylines crash native maps. */
export const MAX_ROUTE_LENGTH = 1_000;

/** Leaves room to append, so that the route is simplified once in hundreds of points. */
const SIMPLIFIED_ROUTE_LENGTH = 700;

/** About 5 m. */
const INITIAL_TOLERANCE_DEGREES = 0.00005;

function simplifyRoute(route: Position[]): Position[] {
  let points = route.map(({ lat, lon }) => ({ x: lon, y: lat }));
  let tolerance = INITIAL_TOLERANCE_DEGREES;
  while (points.length > SIMPLIFIED_ROUTE_LENGTH) {
    points = simplify(points, tolerance);
    tolerance *= 2;
  }
  return points.map(({ x, y }) => ({ lat: y, lon: x }));
}

/** Appends `positions` to the map's route, which stays within `MAX_ROUTE_LENGTH`. */
export function extendRoute(route: Position[], positions: Position[]): Position[] {
  const extendedRoute = route.slice();
  for (const { lat, lon } of positions) {
    const lastPosition = extendedRoute.at(-1);
    if (!lastPosition || !isSamePosition(lastPosition, { lat, lon })) {
      extendedRoute.push({ lat, lon });
    }
  }
  return extendedRoute.length > MAX_ROUTE_LENGTH ? simplifyRoute(extendedRoute) : extendedRoute;
}
