import { METRIC_RANGES } from '@cabsight/contract';

import type { Sample } from '@/features/telemetry/samples';
import { HOUR_MS } from '@/lib/time';

import type { DistanceSource } from '../trip';

/** The coarsest odometers count in steps of this size. */
const ODOMETER_TOLERANCE_KM = 1;

/** An odometer step below this share of `confirmedGpsKm` did not cover the same stretch. */
const MIN_ODOMETER_SHARE = 0.5;

/** Less GPS distance than this, as before the first odometer value, does not make a trip `mixed`. */
const MIN_MIXED_GPS_KM = 0.1;

export interface Distance {
  startOdometerKm: number | null;
  /** The value that the last plausible step reached. */
  endOdometerKm: number | null;
  /** The value that the next odometer step is measured from, and when the truck was there. */
  odometerBaseline: Sample | null;
  /** The sum of the plausible odometer steps. */
  odometerKm: number;
  /** GPS distance on earlier stretches that the odometer missed. */
  gpsKm: number;
  /** GPS distance since `odometerAdvancedAtMs`. The next odometer step may replace it. */
  pendingGpsKm: number;
  /** The part of `pendingGpsKm` that cannot be GPS noise or a phone that left the truck. */
  confirmedGpsKm: number;
  odometerAdvancedAtMs: number;
  /** The odometer steps since the last GPS segment. */
  odometerSinceSegmentKm: number;
}

export const INITIAL_DISTANCE: Distance = {
  startOdometerKm: null,
  endOdometerKm: null,
  odometerBaseline: null,
  odometerKm: 0,
  gpsKm: 0,
  pendingGpsKm: 0,
  confirmedGpsKm: 0,
  odometerAdvancedAtMs: 0,
  odometerSinceSegmentKm: 0,
};

export function getMaxPlausibleKm(elapsedMs: number): number {
  return (METRIC_RANGES.speedKph.max * elapsedMs) / HOUR_MS;
}

function getCountedPendingGpsKm({ odometerBaseline, pendingGpsKm }: Distance): number {
  return odometerBaseline === null || pendingGpsKm > ODOMETER_TOLERANCE_KM ? pendingGpsKm : 0;
}

function addOdometerStep(distance: Distance, odometer: Sample, stepKm: number): Distance {
  const baseline = distance.odometerBaseline;
  const hasMissedStretch = !baseline || stepKm < distance.confirmedGpsKm * MIN_ODOMETER_SHARE;
  const missedKm = hasMissedStretch ? Math.max(0, getCountedPendingGpsKm(distance) - stepKm) : 0;
  // Until the first step, the start value may be a glitch that the baseline has since replaced.
  const isFirstStep = distance.odometerKm === 0;
  return {
    startOdometerKm: isFirstStep ? (baseline ?? odometer).value : distance.startOdometerKm,
    endOdometerKm: odometer.value,
    odometerBaseline: odometer,
    odometerKm: distance.odometerKm + stepKm,
    gpsKm: distance.gpsKm + missedKm,
    pendingGpsKm: 0,
    confirmedGpsKm: 0,
    odometerAdvancedAtMs: odometer.timestampMs,
    odometerSinceSegmentKm: distance.odometerSinceSegmentKm + stepKm,
  };
}

export function applyOdometer(distance: Distance, odometer: Sample, isStopped: boolean): Distance {
  const baseline = distance.odometerBaseline;
  if (!baseline) return addOdometerStep(distance, odometer, 0);

  const stepKm = odometer.value - baseline.value;
  const elapsedMs = odometer.timestampMs - baseline.timestampMs;
  const maxStepKm = getMaxPlausibleKm(elapsedMs) + ODOMETER_TOLERANCE_KM;
  if (stepKm <= -ODOMETER_TOLERANCE_KM || stepKm > maxStepKm) {
    // No later step can cover the stretch before the new baseline.
    return { ...distance, odometerBaseline: odometer, confirmedGpsKm: distance.pendingGpsKm };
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

/** Adds what the odometer has not covered. `maxSpeedKph` is the most that the gateway confirms. */
export function applyGpsSegment(
  distance: Distance,
  segment: GpsSegment,
  maxSpeedKph: number,
): Distance {
  const { lengthKm, fromMs, toMs } = segment;
  const uncoveredMs = Math.max(0, toMs - Math.max(fromMs, distance.odometerAdvancedAtMs));
  const proratedKm = (lengthKm * uncoveredMs) / (toMs - fromMs);
  // Prorating by time overstates a segment that ends with a stop.
  const coveredKm = fromMs < distance.odometerAdvancedAtMs ? distance.odometerSinceSegmentKm : 0;
  const uncoveredKm = Math.max(0, Math.min(proratedKm, lengthKm - coveredKm));
  const confirmedKm = Math.min(uncoveredKm, (maxSpeedKph * uncoveredMs) / HOUR_MS);
  return {
    ...distance,
    pendingGpsKm: distance.pendingGpsKm + uncoveredKm,
    confirmedGpsKm: distance.confirmedGpsKm + confirmedKm,
    odometerSinceSegmentKm: 0,
  };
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
