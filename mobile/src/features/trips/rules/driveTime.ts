import { HOUR_MS } from '@/lib/time';

import type { Activity } from './activity';

/** Without speed data, a stretch covered more slowly than this is taken to include a stop. */
const MIN_AVERAGE_SPEED_KPH = 30;

export interface DriveTime {
  movingMs: number;
  idlingMs: number;
  /** Time before this is already counted, as moving, idling or neither. */
  countedUntilMs: number;
}

/** Counts the time up to `nowMs` as `activity`. */
export function countActivity(driveTime: DriveTime, activity: Activity, nowMs: number): DriveTime {
  const elapsedMs = nowMs - driveTime.countedUntilMs;
  return {
    movingMs: driveTime.movingMs + (activity === 'moving' ? elapsedMs : 0),
    idlingMs: driveTime.idlingMs + (activity === 'idling' ? elapsedMs : 0),
    countedUntilMs: nowMs,
  };
}

/** Estimates the moving time of `distanceKm`, driven by `untilMs` with no speed reported. */
export function countDistance(
  driveTime: DriveTime,
  distanceKm: number,
  untilMs: number,
): DriveTime {
  const elapsedMs = untilMs - driveTime.countedUntilMs;
  if (elapsedMs <= 0) return driveTime;

  const maxMovingMs = (distanceKm / MIN_AVERAGE_SPEED_KPH) * HOUR_MS;
  return {
    ...driveTime,
    movingMs: driveTime.movingMs + Math.min(elapsedMs, maxMovingMs),
    countedUntilMs: untilMs,
  };
}
