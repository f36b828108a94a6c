import { roundTo } from '@/lib/roundTo';
import { SECOND_MS } from '@/lib/time';

import type { RoutePoint, TripTotals } from '../trip';
import type { EngineSamples } from './activity';
import { getDistanceSource, getTotalKm, type Distance } from './distance';
import type { DriveTime } from './driveTime';
import type { Track } from './track';

/** The running measurements of one trip. Its timestamps are in trip time: see tripClock.ts. */
export interface TripProgress {
  /** False during the 30 s run that may become an automatic trip. */
  isConfirmed: boolean;
  startedAtMs: number;
  /** The time of the latest event. */
  nowMs: number;
  /** Trip time minus phone time. */
  clockOffsetMs: number;
  /** The last sign of movement or of a running engine. An automatic end is dated from it. */
  lastActiveAtMs: number;
  samples: EngineSamples;
  topSpeedKph: number | null;
  distance: Distance;
  driveTime: DriveTime;
  track: Track | null;
  lastPoint: RoutePoint | null;
  /** Points that have not been output yet. They accumulate until the trip is confirmed. */
  newPoints: RoutePoint[];
}

export function getActiveTotals(progress: TripProgress): TripTotals {
  const { distance, driveTime, topSpeedKph } = progress;
  const durationMs = progress.nowMs - progress.startedAtMs;
  // Idling is counted until the last RPM goes stale, which can be after an automatic end.
  const idlingMs = Math.min(driveTime.idlingMs, Math.max(0, durationMs - driveTime.movingMs));
  return {
    startedAt: progress.startedAtMs,
    endedAt: null,
    startOdometerKm: distance.startOdometerKm,
    endOdometerKm: distance.endOdometerKm,
    distanceKm: roundTo(getTotalKm(distance), 3),
    distanceSource: getDistanceSource(distance),
    durationSec: Math.floor(durationMs / SECOND_MS),
    movingSec: Math.floor(driveTime.movingMs / SECOND_MS),
    idlingSec: Math.floor(idlingMs / SECOND_MS),
    topSpeedKph: topSpeedKph === null ? null : roundTo(topSpeedKph, 1),
  };
}

export function getEndedTotals(progress: TripProgress, endedAtMs: number): TripTotals {
  return { ...getActiveTotals({ ...progress, nowMs: endedAtMs }), endedAt: endedAtMs };
}
