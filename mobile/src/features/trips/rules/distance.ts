import { METRIC_RANGES } from '@cabsight/contract';

import type { Sample } from '@/features/telemetry/samples';
import { HOUR_MS } from '@/lib/time';

import type { DistanceSource } from '../trip';

/** The coarsest odometers count in steps of this size. */
const ODOMETER_TOLERANCE_KM = 1;

/** An odometer step shorter than this share of the GPS distance did not cover the same stretch. */
const MIN_ODOMETER_SHARE = 0.5;

/** Less GPS distance than this, as before the first odometer value, does not make a trip `mixed`. */
const MIN_MIXED_GPS_KM = 0.1;

export interface Distance {
  startOdometerKm: number | null;
  /** The value that the next odometer step is measured from, and when the truck was there. */
  odometerBaseline: Sample | null;
  /** The sum of the plausible odometer steps. */
  odometerKm: number;
  /** GPS distance on earlier stretches that the odometer missed. */
  gpsKm: number;
  /** GPS distance since `odometerAdvancedAtMs`. The next odometer step may replace it. */
  pendingGpsKm: number;
  odometerAdvancedAtMs: number;
}

export const INITIAL_DISTANCE: Distance = {
  startOdometerKm: null,
  odometerBaseline: null,
  odometerKm: 0,
  gpsKm: 0,
  pendingGpsKm: 0,
  odometerAdvancedAtMs: 0,
};

export function getMaxPlausibleKm(elapsedMs: number): number {
  return (METRIC_RANGES.speedKph.max * elapsedMs) / HOUR_MS;
}

function getCountedPendingGpsKm({ odometerBaseline, pendingGpsKm }: Distance): number {
  return odometerBaseline === null || pendingGpsKm > ODOMETER_TOLERANCE_KM ? pendingGpsKm : 0;
}

function addOdometerStep(distance: Distance, odometer: Sample, stepKm: number): Distance {
  const pendingGpsKm = getCountedPendingGpsKm(distance);
  const missedKm = stepKm < pendingGpsKm * MIN_ODOMETER_SHARE ? pendingGpsKm - stepKm : 0;
  return {
    startOdometerKm: distance.startOdometerKm ?? odometer.value,
    odometerBaseline: odometer,
    odometerKm: distance.odometerKm + stepKm,
    gpsKm: distance.gpsKm + missedKm,
    pendingGpsKm: 0,
    odometerAdvancedAtMs: odometer.timestampMs,
  };
}

export function applyOdometer(distance: Distance, odometer: Sample, isStopped: boolean): Distance {
  const baseline = distance.odometerBaseline;
  if (!baseline) return addOdometerStep(distance, odometer, 0);

  const stepKm = odometer.value - baseline.value;
  const elapsedMs = odometer.timestampMs - baseline.timestampMs;
  const maxStepKm = getMaxPlausibleKm(elapsedMs) + ODOMETER_TOLERANCE_KM;
  if (stepKm <= -ODOMETER_TOLERANCE_KM || stepKm > maxStepKm) {
    return { ...distance, odometerBaseline: odometer };
  }
  if (stepKm > 0) return addOdometerStep(distance, odometer, stepKm);
  if (!isStopped) return distance;

  // Time at a standstill must not make a later jump plausible.
  return { ...distance, odometerBaseline: { ...baseline, timestampMs: odometer.timestampMs } };
}

export interface GpsSegment {
  lengthKm: number;
  fromMs: number;
  toMs: number;
}

/** Adds the part of `segment` that follows the odometer's last step, so nothing counts twice. */
export function applyGpsSegment(distance: Distance, segment: GpsSegment): Distance {
  const uncoveredMs = segment.toMs - Math.max(segment.fromMs, distance.odometerAdvancedAtMs);
  if (uncoveredMs <= 0) return distance;

  const uncoveredKm = (segment.lengthKm * uncoveredMs) / (segment.toMs - segment.fromMs);
  return { ...distance, pendingGpsKm: distance.pendingGpsKm + uncoveredKm };
}

export function getTotalKm(distance: Distance): number {
  return distance.odometerKm + distance.gpsKm + getCountedPendingGpsKm(distance);
}

export function getDistanceSource(distance: Distance): DistanceSource | null {
  const gpsKm = distance.gpsKm + getCountedPendingGpsKm(distance);
  if (distance.odometerKm > 0) return gpsKm >= MIN_MIXED_GPS_KM ? 'mixed' : 'odometer';
  if (gpsKm > 0) return 'gps';
  return distance.odometerBaseline ? 'odometer' : null;
}
