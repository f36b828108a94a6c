import type { Frame } from '@/features/link/frames/frame';

import { getActivity, getFreshValue, isShutDown, isStationary, type Activity } from './activity';
import { applyOdometer } from './distance';
import { countActivity, countDistance } from './driveTime';
import type { TripProgress } from './tripProgress';

function isSignOfActivity(
  previousActivity: Activity,
  activity: Activity,
  hasRpm: boolean,
): boolean {
  // The frame that first reports a shutdown still belongs to the trip.
  if (isShutDown(activity)) return !isShutDown(previousActivity);
  // An RPM stays fresh for 10 s after its last frame, which must not postpone the end.
  if (activity === 'idling' && previousActivity === 'idling') return hasRpm;
  return activity !== 'outage';
}

/** Adds one frame's speed, RPM and odometer to the trip. Each of them may be missing. */
export function applyMetrics(progress: TripProgress, metrics: Frame['metrics']): TripProgress {
  const { speedKph, rpm, odometerKm } = metrics;
  if (speedKph === undefined && rpm === undefined && odometerKm === undefined) return progress;

  const { nowMs } = progress;
  const samples = { ...progress.samples };
  if (speedKph !== undefined) samples.speedKph = { value: speedKph, timestampMs: nowMs };
  if (rpm !== undefined) samples.rpm = { value: rpm, timestampMs: nowMs };
  const previousActivity = getActivity(progress.samples, nowMs);
  const activity = getActivity(samples, nowMs);

  let { distance, driveTime, topSpeedKph, lastActiveAtMs } = progress;
  if (odometerKm !== undefined) {
    const odometer = { value: odometerKm, timestampMs: nowMs };
    distance = applyOdometer(distance, odometer, isStationary(activity));
  }

  const stepKm = distance.odometerKm - progress.distance.odometerKm;
  const untimedKm = stepKm - progress.distance.pendingGpsKm;
  if (untimedKm > 0 && getFreshValue(progress.samples.speedKph, nowMs) === null) {
    driveTime = countDistance(driveTime, untimedKm, nowMs);
  }
  if (speedKph !== undefined) {
    driveTime = countActivity(driveTime, previousActivity, nowMs);
    topSpeedKph = Math.max(topSpeedKph ?? 0, speedKph);
  }
  if (stepKm > 0 || isSignOfActivity(previousActivity, activity, rpm !== undefined)) {
    lastActiveAtMs = nowMs;
  }

  return { ...progress, samples, distance, driveTime, topSpeedKph, lastActiveAtMs };
}
