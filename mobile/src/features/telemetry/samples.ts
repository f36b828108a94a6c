import { METRIC_NAMES, type MetricName, type Metrics } from '@cabsight/contract';

import type { Frame } from '@/features/link/frames/frame';

const STALE_AFTER_MS = 10_000;

export interface Sample {
  value: number;
  timestampMs: number;
}

/** Each metric's latest sample. Frames are partial, so the samples differ in age. */
export type Samples = Partial<Record<MetricName, Sample>>;

/** A timestamp in the future, left by a clock that was set back, is stale too. */
export function isStale(timestampMs: number, nowMs: number): boolean {
  return Math.abs(nowMs - timestampMs) > STALE_AFTER_MS;
}

/** Returns each metric's latest value, or null where that is stale or missing. */
export function getCurrentMetrics(samples: Samples, nowMs: number): Metrics {
  const metrics = {} as Metrics;
  for (const name of METRIC_NAMES) {
    const sample = samples[name];
    metrics[name] = sample && !isStale(sample.timestampMs, nowMs) ? sample.value : null;
  }
  return metrics;
}

export function addFrameSamples(samples: Samples, { metrics, receivedAtMs }: Frame): Samples {
  const nextSamples = { ...samples };
  for (const name of METRIC_NAMES) {
    const value = metrics[name];
    if (value !== undefined) nextSamples[name] = { value, timestampMs: receivedAtMs };
  }
  return nextSamples;
}
