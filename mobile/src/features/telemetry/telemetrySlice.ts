import type { MetricName } from '@cabsight/contract';
import type { Action } from '@reduxjs/toolkit';

import { truckReleased } from '@/features/assignment/assignmentSlice';
import { clockTicked } from '@/features/clock/clockActions';
import { frameReceived } from '@/features/link/linkSlice';

import {
  INITIAL_DASHBOARD_STATE,
  sampleDashboard,
  type DashboardState,
  type Gauge,
} from './dashboardSampling';
import { addFrameSamples, type Samples } from './samples';

interface TelemetryState {
  /** Changes with every frame. */
  latestSamples: Samples;
  /** Changes once a second, whatever the gateway's frame rate. */
  dashboard: DashboardState;
}

interface StateWithTelemetry {
  telemetry: TelemetryState;
}

const initialState: TelemetryState = { latestSamples: {}, dashboard: INITIAL_DASHBOARD_STATE };

function reducer(state: TelemetryState = initialState, action: Action): TelemetryState {
  const { latestSamples, dashboard } = state;
  if (frameReceived.match(action)) {
    return { latestSamples: addFrameSamples(latestSamples, action.payload), dashboard };
  }
  if (clockTicked.match(action)) {
    return {
      latestSamples,
      dashboard: sampleDashboard(dashboard, latestSamples, action.payload.nowMs),
    };
  }
  return truckReleased.match(action) ? initialState : state;
}

/** A plain reducer: it runs for every frame, where `createSlice`'s Immer drafts are too slow. */
export const telemetrySlice = { reducerPath: 'telemetry', reducer } as const;

export function selectLatestSamples(state: StateWithTelemetry): Samples {
  return state.telemetry.latestSamples;
}

/** Returns null until the truck has sent `metric`. */
export function selectGauge(state: StateWithTelemetry, metric: MetricName): Gauge | null {
  return state.telemetry.dashboard.gauges[metric] ?? null;
}

export function selectHasGauges(state: StateWithTelemetry): boolean {
  return Object.keys(state.telemetry.dashboard.gauges).length > 0;
}
