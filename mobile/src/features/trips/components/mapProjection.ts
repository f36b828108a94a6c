import { KM_PER_DEGREE, RADIANS_PER_DEGREE } from '@/features/location/geometry';
import type { Position } from '@/lib/position';

/** About 500 m, so that a single position or a move across a yard does not fill the map. */
const MIN_SPAN_DEGREES = 0.005;

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

interface Bounds {
  center: Position;
  latSpan: number;
  lonSpan: number;
}

interface Projection {
  pointsPerKm: number;
  projectPosition: (position: Position) => Point;
}

/** `positions` must not be empty. */
export function getBounds(positions: Position[]): Bounds {
  const lats = positions.map(({ lat }) => lat);
  const lons = positions.map(({ lon }) => lon);
  const [south, north] = [Math.min(...lats), Math.max(...lats)];
  const [west, east] = [Math.min(...lons), Math.max(...lons)];
  return {
    center: { lat: (south + north) / 2, lon: (west + east) / 2 },
    latSpan: Math.max(north - south, MIN_SPAN_DEGREES),
    lonSpan: Math.max(east - west, MIN_SPAN_DEGREES),
  };
}

/** Adds `marginKm` to each side of `bounds`. */
export function expandBounds({ center, latSpan, lonSpan }: Bounds, marginKm: number): Bounds {
  const addedDegrees = (2 * marginKm) / KM_PER_DEGREE;
  return {
    center,
    latSpan: latSpan + addedDegrees,
    lonSpan: lonSpan + addedDegrees / Math.cos(center.lat * RADIANS_PER_DEGREE),
  };
}

/** Fits `bounds` inside `size` less `padding`, with north up and one scale on both axes. */
export function createProjection(bounds: Bounds, size: Size, padding: number): Projection {
  const { center, latSpan, lonSpan } = bounds;
  const lonScale = Math.cos(center.lat * RADIANS_PER_DEGREE);
  const pointsPerDegree = Math.min(
    Math.max(size.width - 2 * padding, padding) / (lonSpan * lonScale),
    Math.max(size.height - 2 * padding, padding) / latSpan,
  );
  return {
    pointsPerKm: pointsPerDegree / KM_PER_DEGREE,
    projectPosition: ({ lat, lon }) => ({
      x: size.width / 2 + (lon - center.lon) * lonScale * pointsPerDegree,
      y: size.height / 2 - (lat - center.lat) * pointsPerDegree,
    }),
  };
}

/** Returns the largest of 0.1, 0.2, 0.5, 1, 2, 5, 10 and so on that is at most `maxValue`. */
export function getScaleValue(maxValue: number): number {
  const magnitude = Math.max(0.1, 10 ** Math.floor(Math.log10(maxValue)));
  return magnitude * ([5, 2].find((factor) => factor * magnitude <= maxValue) ?? 1);
}
