import { METRIC_NAMES, type MetricName } from '@cabsight/contract';

import { isStale, type Sample, type Samples } from './samples';
import type { Threshold } from './thresholds';
import {
  INITIAL_THRESHOLD_STATES,
  updateThresholdStates,
  type ThresholdState,
} from './thresholdStates';

/** What one tile shows. */
export interface Gauge {
  sample: Sample;
  isStale: boolean;
  warning: Threshold | null;
}

export interface DashboardState {
  gauges: Partial<Record<MetricName, Gauge>>;
  thresholdStates: ThresholdState[];
  sampledAtMs: number;
}

export const INITIAL_DASHBOARD_STATE: DashboardState = {
  gauges: {},
  thresholdStates: INITIAL_THRESHOLD_STATES,
  sampledAtMs: 0,
};

function isSameGauge(first: Gauge, second: Gauge): boolean {
  return (
    first.sample === second.sample &&
    first.isStale === second.isStale &&
    first.warning === second.warning
  );
}

/** A gauge that has not changed keeps its identity, so its tile does not render. */
export function sampleDashboard(
  state: DashboardState,
  samples: Samples,
  nowMs: number,
): DashboardState {
  // A suspension or a clock change interrupts every hold time.
  const previousStates = isStale(state.sampledAtMs, nowMs)
    ? INITIAL_THRESHOLD_STATES
    : state.thresholdStates;
  const thresholdStates = updateThresholdStates(previousStates, samples, nowMs);
  const warnings = thresholdStates
    .filter(({ isRaised }) => isRaised)
    .map(({ threshold }) => threshold);

  const gauges: DashboardState['gauges'] = {};
  for (const name of METRIC_NAMES) {
    const sample = samples[name];
    if (!sample) continue;
    const previousGauge = state.gauges[name];
    const gauge: Gauge = {
      sample,
      isStale: isStale(sample.timestampMs, nowMs),
      warning: warnings.find(({ metric }) => metric === name) ?? null,
    };
    gauges[name] = previousGauge && isSameGauge(previousGauge, gauge) ? previousGauge : gauge;
  }
  return { gauges, thresholdStates, sampledAtMs: nowMs };
}
