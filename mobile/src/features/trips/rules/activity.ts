import { isStale, type Sample, type Samples } from '@/features/telemetry/samples';

/** Above this speed a truck is driving; at or below it, it is maneuvering or parked. */
const DRIVING_SPEED_KPH = 8;

/**
 * - `moving`, `idling`, `engineOff`: the gateway reports a speed.
 * - `running`: it reports a running engine but no speed.
 * - `parked`: it went silent at a low speed, as it does at key-off.
 * - `outage`: it went silent while driving, or has never reported a speed.
 */
export type Activity = 'moving' | 'idling' | 'engineOff' | 'running' | 'parked' | 'outage';

export type EngineSamples = Pick<Samples, 'speedKph' | 'rpm'>;

export function getFreshValue(sample: Sample | undefined, nowMs: number): number | null {
  return sample && !isStale(sample.timestampMs, nowMs) ? sample.value : null;
}

export function isDrivingSpeed(speedKph: number | null | undefined): boolean {
  return (speedKph ?? 0) > DRIVING_SPEED_KPH;
}

export function getActivity(samples: EngineSamples, nowMs: number): Activity {
  const speedKph = getFreshValue(samples.speedKph, nowMs);
  const isEngineRunning = (getFreshValue(samples.rpm, nowMs) ?? 0) > 0;

  if (speedKph === 0) return isEngineRunning ? 'idling' : 'engineOff';
  if (speedKph !== null) return 'moving';
  if (isEngineRunning) return 'running';
  return samples.speedKph && !isDrivingSpeed(samples.speedKph.value) ? 'parked' : 'outage';
}

export function isShutDown(activity: Activity): boolean {
  return activity === 'engineOff' || activity === 'parked';
}

export function isStationary(activity: Activity): boolean {
  return activity === 'idling' || isShutDown(activity);
}
