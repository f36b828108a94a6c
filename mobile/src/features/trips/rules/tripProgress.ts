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
  /** The phone time just after a forward jump that is not yet explained. */
  clockJumpedAtMs: number | null;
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
  return {
    startedAt: progress.startedAtMs,
    endedAt: null,
    startOdometerKm: distance.startOdometerKm,
    endOdometerKm: distance.odometerBaseline?.value ?? null,
    distanceKm: roundTo(getTotalKm(distance), 3),
    distanceSource: getDistanceSource(distance),
    durationSec: Math.floor((progress.nowMs - progress.startedAtMs) / SECOND_MS),
    movingSec: Math.floor(driveTime.movingMs / SECOND_MS),
    idlingSec: Math.floor(driveTime.idlingMs / SECOND_MS),
    topSpeedKph: topSpeedKph === null ? null : roundTo(topSpeedKph, 1),
  };
}

export function getEndedTotals(progress: TripProgress, endedAtMs: number): TripTotals {
  return { ...getActiveTotals({ ...progress, nowMs: endedAtMs }), endedAt: endedAtMs };
}
