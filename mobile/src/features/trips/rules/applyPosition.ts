import { METRIC_RANGES } from '@cabsight/contract';

import type { TimedPosition } from '@/features/location/truckPosition';
import type { Position } from '@/lib/position';

import { getActivity, getFreshValue, isDrivingSpeed } from './activity';
import { applyGpsSegment } from './distance';
import { countActivity, countDistance } from './driveTime';
import { POINT_INTERVAL_MS, samplePoint } from './pointSampling';
import { extendTrack, type Motion } from './track';
import type { TripProgress } from './tripProgress';

interface PositionUpdate {
  progress: TripProgress;
  /** Where the truck is, or null if the reported position was rejected. */
  position: Position | null;
}

/**
 * False before the trip, and once the truck is parked: the phone then moves with the driver, and
 * the gateway only by drift, on a ferry or in tow.
 */
export function acceptsPositionAt(progress: TripProgress, phoneTimeMs: number): boolean {
  const { samples, nowMs, startedAtMs, lastActiveAtMs } = progress;
  const timestampMs = phoneTimeMs + progress.clockOffsetMs;
  // The first fix after tracking starts is the receiver's cached one, which can be of any age.
  if (timestampMs < startedAtMs - POINT_INTERVAL_MS) return false;
  return timestampMs <= lastActiveAtMs || getActivity(samples, nowMs) !== 'parked';
}

/** A low GPS speed proves nothing: drift has a speed, and Android reports 0 for "unknown". */
function getMotion(gatewaySpeedKph: number | null, gpsSpeedKph: number | null): Motion {
  if (gatewaySpeedKph !== null) return gatewaySpeedKph > 0 ? 'moving' : 'stopped';
  return isDrivingSpeed(gpsSpeedKph) ? 'moving' : 'unknown';
}

/** Returns the highest speed that the gateway's data supports, which in a link outage is 0. */
function getMaxSpeedKph({ samples, nowMs }: TripProgress, gatewaySpeedKph: number | null): number {
  if (gatewaySpeedKph !== null) return gatewaySpeedKph;
  return getActivity(samples, nowMs) === 'outage' ? 0 : METRIC_RANGES.speedKph.max;
}

/** Adds a position of the phone or the gateway to the trip. Its timestamp is in phone time. */
export function applyPosition(
  progress: TripProgress,
  reported: TimedPosition,
  gpsSpeedKph: number | null,
): PositionUpdate {
  const timestampMs = Math.max(reported.timestampMs + progress.clockOffsetMs, progress.startedAtMs);
  const gatewaySpeedKph = getFreshValue(progress.samples.speedKph, timestampMs);
  const { track, isAccepted, segment } = extendTrack(
    progress.track,
    { lat: reported.lat, lon: reported.lon, timestampMs },
    getMotion(gatewaySpeedKph, gpsSpeedKph),
  );
  const next = { ...progress, track };
  if (!isAccepted) return { progress: next, position: null };

  if (segment) {
    const maxSpeedKph = getMaxSpeedKph(progress, gatewaySpeedKph);
    next.distance = applyGpsSegment(next.distance, segment, maxSpeedKph);
  }
  // After a last speed of 8 km/h or less, the gateway's silence means that the truck is parked.
  const isDriving = gatewaySpeedKph === null || isDrivingSpeed(gatewaySpeedKph);
  if (segment && isDriving && timestampMs > next.driveTime.countedUntilMs) {
    next.driveTime =
      gatewaySpeedKph === null
        ? countDistance(next.driveTime, segment.lengthKm, timestampMs)
        : countActivity(next.driveTime, 'moving', timestampMs);
    next.lastActiveAtMs = Math.max(next.lastActiveAtMs, timestampMs);
  }

  // The wait for an automatic end is not part of the trip, so it gets no points.
  const isActive = timestampMs - next.lastActiveAtMs < POINT_INTERVAL_MS;
  const point = samplePoint(next.lastPoint, track.position, gatewaySpeedKph ?? gpsSpeedKph);
  if (point && (isActive || !next.lastPoint)) {
    next.lastPoint = point;
    next.newPoints = [...next.newPoints, point];
  }
  return { progress: next, position: track.position };
}
