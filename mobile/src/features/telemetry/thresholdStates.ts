import type { Metrics } from '@cabsight/contract';

import { getCurrentMetrics, type Samples } from './samples';
import { THRESHOLDS, type Threshold } from './thresholds';

/** Short, so that a tile does not read "Fuel 90%, Low" after a fill-up. */
const CLEAR_HOLD_MS = 5_000;

export interface ThresholdState {
  threshold: Threshold;
  isRaised: boolean;
  /** The time of the first sample in the current run of samples that contradict `isRaised`. */
  pendingSinceMs: number | null;
}

export const INITIAL_THRESHOLD_STATES: ThresholdState[] = THRESHOLDS.map((threshold) => ({
  threshold,
  isRaised: false,
  pendingSinceMs: null,
}));

function contradictsState({ threshold, isRaised }: ThresholdState, value: number): boolean {
  const { direction, raiseAt, clearAt } = threshold;
  if (direction === 'low') return isRaised ? value >= clearAt : value <= raiseAt;
  return isRaised ? value <= clearAt : value >= raiseAt;
}

function updateThresholdState(
  state: ThresholdState,
  samples: Samples,
  metrics: Metrics,
): ThresholdState {
  const { threshold, isRaised } = state;
  const sample = samples[threshold.metric];
  const isCurrent = metrics[threshold.metric] !== null;
  const isApplicable = threshold.appliesTo?.(metrics, isRaised) ?? true;

  if (!sample || !isCurrent || !isApplicable)
    return { threshold, isRaised: false, pendingSinceMs: null };
  if (!contradictsState(state, sample.value)) return { threshold, isRaised, pendingSinceMs: null };

  // The hold is measured between samples, so one bad sample followed by silence raises nothing.
  const pendingSinceMs = state.pendingSinceMs ?? sample.timestampMs;
  const holdMs = isRaised ? CLEAR_HOLD_MS : threshold.holdMs;
  if (sample.timestampMs - pendingSinceMs < holdMs) return { threshold, isRaised, pendingSinceMs };
  return { threshold, isRaised: !isRaised, pendingSinceMs: null };
}

export function updateThresholdStates(
  states: ThresholdState[],
  samples: Samples,
  nowMs: number,
): ThresholdState[] {
  const metrics = getCurrentMetrics(samples, nowMs);
  return states.map((state) => updateThresholdState(state, samples, metrics));
}
