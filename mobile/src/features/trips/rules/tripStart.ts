import { HOUR_MS } from '@/lib/time';

import { getFreshValue, isDrivingSpeed } from './activity';
import { applyOdometer, INITIAL_DISTANCE } from './distance';
import type { TripProgress } from './tripProgress';

/** A run is an uninterrupted period above `DRIVING_SPEED_KPH`. One this long starts a trip. */
const RUN_DURATION_MS = 30_000;

/** A previous trip that ended further in the future than this was dated by a wrong clock. */
const MAX_START_SHIFT_MS = 2 * HOUR_MS;

/** Begins an unconfirmed trip. After the clock was set back, it starts where the last one ended. */
export function createProgress(
  phoneTimeMs: number,
  lastEndedAtMs: number,
  odometerKm: number | null,
): TripProgress {
  const overlapMs = lastEndedAtMs - phoneTimeMs;
  const clockOffsetMs = overlapMs > 0 && overlapMs <= MAX_START_SHIFT_MS ? overlapMs : 0;
  const nowMs = phoneTimeMs + clockOffsetMs;
  return {
    isConfirmed: false,
    startedAtMs: nowMs,
    nowMs,
    clockOffsetMs,
    lastActiveAtMs: nowMs,
    samples: {},
    topSpeedKph: null,
    distance:
      odometerKm === null
        ? INITIAL_DISTANCE
        : applyOdometer(INITIAL_DISTANCE, { value: odometerKm, timestampMs: nowMs }, false),
    driveTime: { movingMs: 0, idlingMs: 0, countedUntilMs: nowMs },
    track: null,
    lastPoint: null,
    newPoints: [],
  };
}

/** A frame without a speed does not interrupt a run; a speed that has gone stale does. */
export function isRunInterrupted({ isConfirmed, samples, nowMs }: TripProgress): boolean {
  return !isConfirmed && !isDrivingSpeed(getFreshValue(samples.speedKph, nowMs));
}

/** Confirms a run that has lasted 30 s, and returns null for one that is interrupted. */
export function evaluateRun(progress: TripProgress): TripProgress | null {
  if (progress.isConfirmed) return progress;

  const speed = progress.samples.speedKph;
  if (!speed || isRunInterrupted(progress)) return null;
  return { ...progress, isConfirmed: speed.timestampMs - progress.startedAtMs >= RUN_DURATION_MS };
}
